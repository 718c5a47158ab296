import { compileCue } from '../text/cues.js';

/** Case-sensitive, for printed text. */
export const LEGAL_FORM = String.raw`(?:Inc|INC|Corp|CORP|Ltd|LTD|Ltda|Lda)\b\.?|(?:Corporation|CORPORATION|Limited|LIMITED|LLC|LLP|PLC|plc|GmbH(?: & Co\.? KG)?|AG|KG|SE|SARL|SAS|EURL|SA|BV|NV|LP|Srl|SpA)\b|(?:L\.L\.C|L\.P|N\.A|[BN]\.V|S\.[AL](?:\.[US])?|S\.[rR]\.[lL]|S\.[pP]\.A|e\.V|a\.G)\b\.?`;

export const ORGANIZATION_CUE = compileCue(
  'bank|group|company|council|court|department|office of|agency|authority|university|school|hospital|clinic|insurance|utilities|energy|water|services?|association|(city|county) of',
  '*versicherung*|stadtwerke|finanzamt|*kasse|*gericht|*verwaltung|banque|mutuelle|assurances?|mairie|caisse|banco|seguros|ayuntamiento|agencia|banca|comune|agenzia|camara|gemeente|belastingdienst',
);

export const RECIPIENT_CUE = compileCue(
  '(bill(ed)?|ship|sold|invoice|service|deliver) to|^to|attn|attention|^(customer|client)(?! service)|dear|^mrs?|^ms',
  'herrn?|frau|*empfanger|*anschrift|kaufer|adresse de|factur(e|er|ar) a|destinat*|^cliente|^para|spett|(factuur|aflever)adres|t\\.a\\.v',
);

export const SENDER_CUE = compileCue(
  "payable to|remit to|sold by|issued by|^from|provider|supplier|seller|vendor|verkaufer|lieferant|absender|emetteur|a l'ordre de|a nombre de|emisor|fornitore|t\\.n\\.v",
);

/** Each word for "between", with the conjunction that separates the parties in its languages. */
export const PARTY_CONJUNCTIONS = {
  between: 'and',
  among: 'and',
  zwischen: 'und',
  entre: 'et|y|e',
  tra: 'e',
  tussen: 'en',
};

export const PREAMBLE_CUE = compileCue('by and (between|among)|(made|entered into)~between');

export const PARTY_ROLE_RULES = [
  {
    label: 'Landlord',
    cue: compileCue('landlord|lessor|vermieter*|bailleur|arrendador*|locatore|senhorio|verhuurder'),
  },
  {
    label: 'Tenant',
    cue: compileCue(
      'tenants?|lessee|residents?|mieter*|locataire|arrendatari[oa]|conduttore|inquilino|huurder',
    ),
  },
  { label: 'Employer', cue: compileCue('employer|arbeitgeber|employeur|empleador|werkgever') },
  {
    label: 'Employee',
    cue: compileCue('employee|executive|arbeitnehmer*|salarie|trabajador|werknemer'),
  },
  {
    label: 'Seller',
    cue: compileCue('seller|vendor|verkaufer|vendeur|vendedor|venditore|verkoper'),
  },
  { label: 'Buyer', cue: compileCue('buyer|purchaser|kaufer|acheteur|comprador|acquirente|koper') },
  {
    label: 'Provider',
    cue: compileCue(
      'provider|supplier|contractor|consultant|auftragnehmer|prestataire|proveedor|fornitore',
    ),
  },
  { label: 'Customer', cue: compileCue('customer|cliente?|kunde|auftraggeber') },
  {
    label: 'Creditor',
    cue: compileCue('creditor|lender|glaubiger|creancier|acreedor|creditore|credor|schuldeiser'),
  },
];
