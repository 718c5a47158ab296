const ABBREVIATED_LEGAL_FORMS = String.raw`Inc|INC|Corp|CORP|(?:Pvt\.? |Pty\.? |Pte\.? )?Ltd|LTD|Ltda|LTDA|Lda`;
const PLAIN_LEGAL_FORMS = [
  'Corporation|CORPORATION|Incorporated|INCORPORATED|Limited|LIMITED|LLC|LLP|LP|National Association|NATIONAL ASSOCIATION|PLC|plc',
  String.raw`g?GmbH(?: & Co\.? KG)?|mbH|AG|KG|OHG|VVaG|GbR|UG|eG|SE`,
  'SARL|SASU?|EURL|SA|BV|NV|BVBA|Srl|SRL|SpA',
].join('|');
const DOTTED_LEGAL_FORMS = [
  String.raw`L\.L\.[CP]|L\.P|N\.A|P\.C|e\.[KV]|a\.G|[BN]\.V|V\.O\.F`,
  String.raw`S\.A\. (?:de|DE) C\.V|S\.A\.R\.L|S\.[AL](?:\.[US])?|S\.[rR]\.[lLI]|S\.[pP]\.A|S\.n\.c|S\.a\.s`,
].join('|');

// The sources in this file are case-sensitive, for printed text.
export const LEGAL_FORM = String.raw`(?:${ABBREVIATED_LEGAL_FORMS}|${DOTTED_LEGAL_FORMS})\b\.?|(?:${PLAIN_LEGAL_FORMS})\b`;

// "eHarvest", "d'Or" and "3M".
const WORD_PREFIX = String.raw`(?:\p{Ll}[-'’]?|\d{1,3}-?)?`;
const WORD_BODY = String.raw`\p{Lu}(?:[\p{L}\d&'’-]|\.(?=\p{L})){0,40}`;
const ABBREVIATION_PERIOD = String.raw`(?<=(?<!\p{L})(?:\p{Lu}|Co|CO|St|Mr|Mrs|Ms|Dr))\.`;
const WORD = `${WORD_PREFIX}${WORD_BODY}(?:${ABBREVIATION_PERIOD})?`;

// "And" joins two words of one name only directly before the legal form.
const AND_BEFORE_LEGAL_FORM = `and(?= ${WORD},? (?:${LEGAL_FORM}))`;
const PARTICLES = '&|of|of the|for the|de|des|de la|del|della|di|dos?|das?|du|van|von|der|für|voor';
const NEXT_WORD = ` (?:(?:${AND_BEFORE_LEGAL_FORM}|${PARTICLES}) )?(?!${LEGAL_FORM})${WORD}`;

/** A run of capitalized words, with the legal form that may end it. */
export const PROPER_NAME = String.raw`(?<![\p{L}\d])${WORD}(?:${NEXT_WORD}){0,9}(?:,? ?(?:${LEGAL_FORM}))?`;

export const STREET_ADDRESS = String.raw`\d{1,5},? ${PROPER_NAME}\.?(?:,? (?:${PROPER_NAME}|#?\d{1,5}[A-Z]?\b)){0,6}`;

export const PERSONAL_TITLE_PATTERN =
  /^(?:M[rs]|Mrs|Miss|MRS?|M(?=\.)|Mme|Madame|Monsieur|Herrn?|Frau|Sra?|Dña|Sig|Egr|Gentile|Exm[oa]|Mevrouw|De heer|Dhr)(?![\p{L}&])/u;
