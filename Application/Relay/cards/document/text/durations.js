import { foldPreservingIndexes } from '../../common/foldText.js';
import { BUSINESS_DAY_WORDS, DURATION_UNITS, NUMBER_WORDS } from '../vocabulary/durations.js';

const NUMBERS_BY_WORD = new Map(
  Object.entries(NUMBER_WORDS).flatMap(([number, words]) =>
    words.split(' ').map((word) => [word, Number(number)]),
  ),
);
const WORD = [...NUMBERS_BY_WORD.keys()].map((word) => word.replaceAll('-', '[- ]')).join('|');
// The lookbehind rejects the tail of a compound number that NUMBER_WORDS does not list.
const COUNT_IN_WORDS = String.raw`(?<![a-z]|(?:ty|hundred|hundred and)[- ])(?<word>${WORD})(?![a-z])(?: ?\(\d{1,3}\))?`;
const COUNT_IN_DIGITS = String.raw`\(?(?<!\d[.,/]?)(?<digits>\d{1,3})\)?(?: \([a-z -]{3,30}\))?`;
const LEADING_QUALIFIER = `(?:or more|calendar|kalender|full|consecutive|clear|contract|${BUSINESS_DAY_WORDS}) ?`;
const TRAILING_QUALIFIER = ` (?:${BUSINESS_DAY_WORDS})(?![a-z])`;
const UNIT = Object.entries(DURATION_UNITS)
  .map(([unit, words]) => `(?<${unit}>${words})`)
  .join('|');

const DURATION_PATTERN = new RegExp(
  `(?:${COUNT_IN_WORDS}|${COUNT_IN_DIGITS})[- ]?(?:${LEADING_QUALIFIER})?(?:${UNIT})(?![a-z])(?:${TRAILING_QUALIFIER})?`,
  'g',
);
const BUSINESS_DAY_PATTERN = new RegExp(BUSINESS_DAY_WORDS);

/** Returns periods such as "thirty (30) days" as `{index, text, count, unit, isBusinessDays}`. */
export const findDurations = (text) =>
  [...foldPreservingIndexes(text).matchAll(DURATION_PATTERN)].map(
    ({ 0: matchedText, index, groups }) => ({
      index,
      text: text.slice(index, index + matchedText.length),
      count: groups.digits
        ? Number(groups.digits)
        : NUMBERS_BY_WORD.get(groups.word.replaceAll(' ', '-')),
      unit: Object.keys(DURATION_UNITS).find((unit) => groups[unit]),
      isBusinessDays: Boolean(groups.days) && BUSINESS_DAY_PATTERN.test(matchedText),
    }),
  );

export const formatDuration = ({ count, unit, isBusinessDays }) =>
  `${count} ${isBusinessDays ? 'working ' : ''}${count === 1 ? unit.slice(0, -1) : unit}`;
