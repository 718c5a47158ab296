import { foldPreservingIndexes } from '../foldText.js';
import { formatIsoDate } from './calendar.js';
import { MONTH_NUMBERS, MONTH_PATTERN_SOURCE } from './monthNames.js';
import { ORDINAL_PATTERN_SOURCE, parseOrdinalWord } from './ordinals.js';

const LEAP_YEAR = 2000;
const MONTH_COUNT = 12;
const TWO_DIGIT_YEAR_PIVOT = 60;

const MONTH_NAME = `(?<monthName>${MONTH_PATTERN_SOURCE})(?![a-z])\\.?`;
const DAY = String.raw`(?<day>\d{1,2})(?!\d)(?: ?(?:st|nd|rd|th|er)(?![a-z])|\.?[o°](?![a-z]))?`;
const FULL_YEAR = String.raw`(?:19|20)\d\d`;
const YEAR = `(?<year>${FULL_YEAR})`;
const OPTIONAL_YEAR = String.raw`(?: ?[,.]? ?(?:del? ?|of )?${YEAR}(?!\d|[.,]\d\d\b))?`;
// A date is neither part of a longer reference nor of an amount.
const NUMBER_START = String.raw`(?<!\d|\d[./,])`;
const NUMBER_END = String.raw`(?!\d|[./,]\d)`;
const WORD_START = '(?<![a-z])';

// Keyed by an example, in priority order: a pattern cannot claim text that an earlier one matched.
const DATE_PATTERNS = Object.values({
  '2027-03-21': String.raw`(?<![\da-z]-?|\d[./])${YEAR}(?<separator>[-/.])(?<month>\d\d?)\k<separator>(?<day>\d\d?)(?!\d|[-/.]\d)`,
  '2027年3月21日': String.raw`${YEAR} ?[年년] ?(?<month>\d\d?) ?[月월] ?(?<day>\d\d?) ?[日일]`,
  '21.3.2027': String.raw`${NUMBER_START}(?<first>\d\d?) ?(?<separator>[/.]) ?(?<second>\d\d?) ?\k<separator> ?${YEAR}${NUMBER_END}`,
  '21/3/27': String.raw`${NUMBER_START}(?<first>\d\d?)/(?<second>\d\d?)/(?<year>\d\d)${NUMBER_END}`,
  '21.03.27': String.raw`${NUMBER_START}(?<first>\d\d)\.(?<second>\d\d)\.(?<year>\d\d)${NUMBER_END}`,
  'zum 21.3.27': String.raw`(?<=\b(?:am|bis|vom|zum|datum:?) )(?<first>\d\d?)\.(?<second>\d\d?)\.(?<year>\d\d)${NUMBER_END}`,
  'Date 20270321': String.raw`(?<=(?:date|datum):? )${YEAR}(?<month>\d\d)(?<day>\d\d)${NUMBER_END}`,
  '21-3-2027': String.raw`(?<!\d|\w-)(?<first>\d\d?)-(?<second>\d\d?)-${YEAR}(?!-?\d)`,
  '21-03-27': String.raw`(?<!\d|\w-|sort ?code\W{0,3})(?<first>\d\d)-(?<second>\d\d)-(?<year>\d\d)(?!-?\d)`,
  '21-Mar-27': String.raw`${NUMBER_START}${DAY}[-/]${MONTH_NAME}[-/](?<year>${FULL_YEAR}|\d\d)(?!\d)`,
  'Mar-21-2027': String.raw`${WORD_START}${MONTH_NAME}[-/]${DAY}[-/]${YEAR}(?!\d)`,
  'March 21, 2027': String.raw`${WORD_START}${MONTH_NAME} ?${DAY} ?[,.]? ?${YEAR}(?!\d)`,
  // OCR can drop the space between the day and the year.
  'March 212027': String.raw`${WORD_START}${MONTH_NAME} (?<day>\d\d?)${YEAR}${NUMBER_END}`,
  '21 Mar 27': String.raw`${NUMBER_START}${DAY} ?(?=[a-z]{3}[ \d])${MONTH_NAME} ?'?(?<year>[0-3]\d)(?![\d%a-z]|[.,:/]\d)`,
  '21st day of March': String.raw`${NUMBER_START}${DAY}\.? ?(?:day ?of ?|of |de ?)?${MONTH_NAME}${OPTIONAL_YEAR}`,
  'twenty-first of March': String.raw`(?<![a-z-])(?<ordinal>${ORDINAL_PATTERN_SOURCE}) (?:\(\w{3,4}\) )?(?:day )?of ${MONTH_NAME}${OPTIONAL_YEAR}`,
  'March the 21st': String.raw`${WORD_START}${MONTH_NAME} (?:the )?${DAY}(?![.,:/]\d|[%a-z])${OPTIONAL_YEAR}`,
}).map((source) => new RegExp(source, 'g'));

// OCR and typists confuse the letter O with zero.
const MISREAD_ZERO_PATTERN = /(?<=\d)o(?=[/.-]?\d)|(?<=^|[ /.-])o(?=\d[/.-]\d)/g;

// Without a year these are usually ordinary words: "clause 5 may apply", "2 out of 3".
const HOMOGRAPH_PATTERN = /\b(may|march|[Ss]et|SET|[Oo]ut|OUT|ago|[Gg]en|[Mm]ag)\b/;

const expandYear = (digits) => {
  if (digits.length === 4) return Number(digits);
  return Number(digits) + (Number(digits) < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
};

/** Reads two numbers as day and month, unless only the opposite order is possible. */
export const parseNumericDayAndMonth = (first, second) => {
  const [day, month] = second > MONTH_COUNT ? [second, first] : [first, second];
  return { day, month, isNumeric: true, isAmbiguous: day <= MONTH_COUNT && day !== month };
};

const parseDayAndMonth = ({ first, second, day, ordinal, month, monthName }) => {
  if (first) return parseNumericDayAndMonth(Number(first), Number(second));
  return {
    day: ordinal ? parseOrdinalWord(ordinal) : Number(day),
    month: MONTH_NUMBERS.get(monthName) ?? Number(month),
    isNumeric: false,
    isAmbiguous: false,
  };
};

const isValidDate = ({ year, month, day, text }) =>
  formatIsoDate({ year: year ?? LEAP_YEAR, month, day }) !== null &&
  (year !== null || !HOMOGRAPH_PATTERN.test(text));

/**
 * Returns the absolute dates in `text`, in order, as
 * `{index, text, year, month, day, isNumeric, isAmbiguous}`. `year` is null when not printed. An
 * ambiguous date such as 03/04/2027 is returned day first.
 */
export const findDates = (text) => {
  const dates = [];
  let unclaimedText = foldPreservingIndexes(text).replace(MISREAD_ZERO_PATTERN, '0');
  for (const pattern of DATE_PATTERNS) {
    if (unclaimedText.search(pattern) === -1) continue;
    for (const { 0: matchedText, index, groups } of unclaimedText.matchAll(pattern)) {
      dates.push({
        index,
        text: text.slice(index, index + matchedText.length),
        year: groups.year ? expandYear(groups.year) : null,
        ...parseDayAndMonth(groups),
      });
    }
    unclaimedText = unclaimedText.replace(pattern, (matchedText) => '|'.repeat(matchedText.length));
  }
  return dates.filter(isValidDate).sort((first, second) => first.index - second.index);
};
