import { DateTime } from 'luxon';
import { findDates, parseNumericDayAndMonth } from '../../common/dates/findDates.js';
import { MONTH_NUMBERS, MONTH_PATTERN_SOURCE } from '../../common/dates/monthNames.js';
import { foldPreservingIndexes } from '../../common/foldText.js';
import { findMentions } from '../text/mentions.js';
import { YEARLESS_DATE_PREFIX } from '../vocabulary/dateRoles.js';

// 15/02 or 15.02.
const YEARLESS_DATE_PATTERN = new RegExp(
  String.raw`(?<=\b(?:${YEARLESS_DATE_PREFIX}):? )(?:\d\d?/\d\d(?![\d/%])|\d\d?\.\d\d?\.(?! ?\d))`,
  'g',
);

const MONTH_END_PATTERN = new RegExp(
  String.raw`\b(?:end of|ende|fin|fine|eind) (?<monthName>${MONTH_PATTERN_SOURCE}),? (?<year>20\d\d)\b`,
  'g',
);

const findYearlessNumericDates = (text) =>
  [...foldPreservingIndexes(text).matchAll(YEARLESS_DATE_PATTERN)].map(
    ({ 0: matchedText, index }) => {
      const [first, second] = matchedText.split(/\D/).map(Number);
      return { index, text: matchedText, year: null, ...parseNumericDayAndMonth(first, second) };
    },
  );

const findMonthEnds = (text) =>
  [...foldPreservingIndexes(text).matchAll(MONTH_END_PATTERN)].map(
    ({ 0: matchedText, index, groups }) => {
      const [year, month] = [Number(groups.year), MONTH_NUMBERS.get(groups.monthName)];
      return { index, text: matchedText, year, month, day: DateTime.utc(year, month).daysInMonth };
    },
  );

/** Returns the printed dates, including the short forms that only paperwork uses. */
export const findDateMentions = (sentences) =>
  findMentions(sentences, (text) =>
    [...findDates(text), ...findYearlessNumericDates(text), ...findMonthEnds(text)].sort(
      (first, second) => first.index - second.index,
    ),
  );
