import {
  CARDINAL,
  CENTURY,
  COMPOUND_ORDINAL,
  COUNTED_NOUN,
  DECADE,
  DIGIT,
  HOUR,
  MEASURE,
  MONTH,
  NUMBERED_NOUN,
  ORDINAL,
  parseNumberWords,
  TWO_DIGITS,
  UNIT,
} from './numberWords.js';

const MIN_VALUE_IN_DIGITS = 10;
const MIN_GROUPED_VALUE = 2100;
const ORDINAL_SUFFIXES = { one: 'st', two: 'nd', few: 'rd', other: 'th' };
const ORDINAL_RULES = new Intl.PluralRules('en', { type: 'ordinal' });

const PAIR = `(?:${TWO_DIGITS}|oh? ${UNIT})`;
const NO_NOUN_FOLLOWS = `(?![ -](?:${UNIT}|${MEASURE}|${COUNTED_NOUN}))`;
// "May" and "march" after these words are verbs.
const MONTH_NAME = `(?<!\\b(?:i|you|he|she|it|we|they|will) (?=ma))${MONTH}`;
const AMOUNT = String.raw`(?<![\d.,$])(\d[\d,.]{0,20}(?<=\d)(?: [mb]illion)?)`;

// Values that can be years get no thousands separator.
const formatCardinal = (phrase) => {
  const value = parseNumberWords(phrase);
  return value.toLocaleString('en-US', { useGrouping: value >= MIN_GROUPED_VALUE });
};

const formatOrdinal = (phrase) => {
  const value = parseNumberWords(phrase);
  return value + ORDINAL_SUFFIXES[ORDINAL_RULES.select(value)];
};

const formatDigits = (phrase) => phrase.trim().split(' ').map(parseNumberWords).join('');

const formatPair = (phrase) => String(parseNumberWords(phrase)).padStart(2, '0');

const formatYear = (century, year) => formatCardinal(century) + formatPair(year);

const formatSpokenTime = (hour, minutes) =>
  formatCardinal(hour) + (minutes ? `:${formatPair(minutes)}` : '');

/** Each rule is a pattern and a function of its groups. Earlier rules take precedence. */
const RULES = [
  [
    '(?<=(?:thousand|million) )(too?|for)(?= hundred)',
    (homophone) => (homophone === 'for' ? 'four' : 'two'),
  ],
  [
    String.raw`(${HOUR})(?:[ -](${PAIR}))? ([ap])(?:\. ?m\.|[ .]m\b|m\b(?! i\b))`,
    (hour, minutes, period) => `${formatSpokenTime(hour, minutes)} ${period.toLowerCase()}m`,
  ],
  [`(${HOUR})(?= o'clock)`, formatCardinal],
  [
    String.raw`(?<=\b(?:at|by|until|till|before|after|from|to) )(${HOUR})[ -](fifteen|thirty|forty[ -]five)\b${NO_NOUN_FOLLOWS}`,
    formatSpokenTime,
  ],
  [
    `(${CARDINAL}) point((?: ${DIGIT}){1,8})`,
    (whole, decimals) => `${formatCardinal(whole)}.${formatDigits(decimals)}`,
  ],
  [`(${CARDINAL}) and a half(?= ${MEASURE})`, (whole) => `${formatCardinal(whole)}.5`],
  [`(?!oh )(${DIGIT}(?: ${DIGIT}){3,15})`, formatDigits],
  [`(?<=${MONTH_NAME} (?:the )?)(${ORDINAL})`, formatOrdinal],
  [`(${ORDINAL})(?= of ${MONTH})`, formatOrdinal],
  [String.raw`(?<=\b(?:by|on|until|before) the )(${ORDINAL})(?=[.,?]|$)`, formatOrdinal],
  [`(?<!\\ba )(${COMPOUND_ORDINAL})`, formatOrdinal],
  [`(${CENTURY}) (${DECADE})`, (century, decade) => `${formatYear(century, decade)}s`],
  [`(${CENTURY})[ -](${PAIR})(?! ${TWO_DIGITS})${NO_NOUN_FOLLOWS}`, formatYear],
  // The model writes a comma where the speaker draws breath.
  [
    String.raw`(?<=\b(?:year|in|since) )(${CENTURY}), (${PAIR})${NO_NOUN_FOLLOWS}(?!,? or )`,
    formatYear,
  ],
  [
    `(${CARDINAL})(?! million ${CARDINAL})(?=(?: (?:to|or) ${CARDINAL})? ${MEASURE})`,
    formatCardinal,
  ],
  [`(?<=\\b(?:${NUMBERED_NOUN}|${MONTH_NAME}) )(${CARDINAL})`, formatCardinal],
  [
    `(${CARDINAL})`,
    (phrase) => (parseNumberWords(phrase) < MIN_VALUE_IN_DIGITS ? phrase : formatCardinal(phrase)),
  ],
  [String.raw`${AMOUNT} per ?cent\b`, (amount) => `${amount}%`],
  [
    String.raw`${AMOUNT} dollars?\b(?:,? (?:and )?(\d\d?) cents?\b)?`,
    (amount, cents) => (cents ? `$${amount}.${cents.padStart(2, '0')}` : `$${amount}`),
  ],
  // The model learned "to-day" from old books.
  [String.raw`(to)(?:-| (?=morrow))(day|night|morrow)\b`, (prefix, word) => prefix + word],
  // Short words before a full stop may be abbreviations.
  [String.raw`(?<=[a-z]{4}[.?!] )([a-z])`, (initial) => initial.toUpperCase()],
].map(([source, format]) => ({ pattern: new RegExp(`\\b${source}`, 'gi'), format }));

/** Inverse text normalization: writes spoken numbers, dates, times and amounts in digits. */
export const normalizeTranscript = (text) =>
  RULES.reduce(
    // The replacer's arguments are the match, its groups, its offset and the whole text.
    (result, { pattern, format }) =>
      result.replace(pattern, (...match) => format(...match.slice(1, -2))),
    text,
  );
