const MONTH_FIRST_REGIONS = ['US', 'PH', 'PR', 'GU', 'AS', 'VI', 'MP', 'FM', 'MH'];

const US_STATE = String.raw`,? ?(?<!\p{L})[A-Z]{2}|, [A-Z][a-z]{1,14}(?: [A-Z][a-z]{1,14})?`;
const US_ZIP_CODE = String.raw`\d{5}(?:-\d{4})?(?! ?[\p{L}\d])`;
const US_PHONE_NUMBER = String.raw`\([2-9]\d\d\) ?\d{3}-\d{4}`;
const US_EVIDENCE_PATTERN = new RegExp(
  String.raw`\p{L}(?:${US_STATE})(?<!NO|ID|PO),? ${US_ZIP_CODE}|${US_PHONE_NUMBER}|United States`,
  'u',
);

const UK_POSTCODE = String.raw`\b[A-Z]{1,2}\d\d? \d[A-Z]{2}\b`;
const DAY_FIRST_EVIDENCE_PATTERN = new RegExp(
  String.raw`[£€₹]|\b(?:GBP|EUR|INR|Rs|GSTIN|ABN|IBAN)\b|${UK_POSTCODE}|\w\.(?:uk|ie|au|nz|za)\b`,
);

const isMonthFirstDate = ({ text, month }) => Number.parseInt(text, 10) === month;

const inferFromDates = (mentions) => {
  const evidence = mentions.filter(
    ({ isNumeric, isAmbiguous, day, month }) => isNumeric && !isAmbiguous && day !== month,
  );
  if (evidence.length === 0) return null;
  const monthFirstCount = evidence.filter(isMonthFirstDate).length;
  return {
    isMonthFirst: monthFirstCount > evidence.length / 2,
    isCertain: monthFirstCount === 0 || monthFirstCount === evidence.length,
  };
};

const inferFromFormatHint = (text) => {
  const hint = text.match(/\b(?:mm[/.-]dd|dd[/.-]mm)\b/i)?.[0];
  return hint ? { isMonthFirst: /^m/i.test(hint), isCertain: true } : null;
};

const inferFromCountry = ({ text, language }) => {
  const hasUsEvidence = US_EVIDENCE_PATTERN.test(text);
  if (language !== 'en') return { isMonthFirst: false, isCertain: !hasUsEvidence };
  return hasUsEvidence === DAY_FIRST_EVIDENCE_PATTERN.test(text)
    ? null
    : { isMonthFirst: hasUsEvidence, isCertain: true };
};

const inferFromRegion = ({ text, region }) => ({
  isMonthFirst: region ? MONTH_FIRST_REGIONS.includes(region) : text.includes('$'),
  isCertain: false,
});

/** Decides how to read 03/04/2027. Returns `{isMonthFirst, isCertain}`. */
export const inferDateOrder = (mentions, document) =>
  inferFromDates(mentions) ??
  inferFromFormatHint(document.text) ??
  inferFromCountry(document) ??
  inferFromRegion(document);
