const UNITS = 'first second third fourth fifth sixth seventh eighth ninth'.split(' ');
const TEENS =
  'eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth'.split(
    ' ',
  );

/** English ordinals from 1 to 31. */
const ORDINAL_WORDS = [
  ...UNITS,
  'tenth',
  ...TEENS,
  'twentieth',
  ...UNITS.map((unit) => `twenty-${unit}`),
  'thirtieth',
  'thirty-first',
];

export const ORDINAL_PATTERN_SOURCE = ORDINAL_WORDS.join('|').replaceAll('-', '[- ]');

export const parseOrdinalWord = (word) =>
  ORDINAL_WORDS.indexOf(word.toLowerCase().replace(' ', '-')) + 1;
