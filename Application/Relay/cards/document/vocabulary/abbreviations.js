const ABBREVIATIONS = [
  'inc corp co ltd no nos nr num ref acct mr mrs ms dr st ave apt tel art sec approx vs',
  'bzw ca ggf inkl zzgl gem abs str vom kd sr sra dott sig mme incl excl',
  'jan feb mar apr jun jul aug sep sept oct nov dec',
]
  .join(' ')
  .replaceAll(' ', '|');

/** Matches text after which a period does not end a sentence: initials and ordinals too. */
export const ABBREVIATION_PATTERN = new RegExp(
  String.raw`(?:(?<![\p{L}\d])(?:${ABBREVIATIONS}|\p{L})|(?<![\d.,/$£€-]|\d )\d\d?)$`,
  'iu',
);
