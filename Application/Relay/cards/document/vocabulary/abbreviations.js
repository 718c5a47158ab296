const ABBREVIATIONS = [
  'inc corp co ltd no nos nr num ref acct mr mrs ms dr st ave apt tel art sec approx vs rs pvt pty min max',
  'bzw ca ggf inkl zzgl gem abs str vom kd sr sra dna dña avda dott sig egr prot mme dhr mevr incl excl',
  'jan feb mar apr jun jul aug sep sept oct okt nov dec dez',
]
  .join(' ')
  .replaceAll(' ', '|');

/** Matches text after which a period does not end a sentence: initials and ordinals too. */
export const ABBREVIATION_PATTERN = new RegExp(
  String.raw`(?:(?<![\p{L}\d])(?:${ABBREVIATIONS}|\p{L})|(?<![\d.,/$£€-]|\d )\d\d?)$`,
  'iu',
);
