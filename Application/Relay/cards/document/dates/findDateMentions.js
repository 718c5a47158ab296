import { findDates, parseNumericDayAndMonth } from '../../common/dates/findDates.js';
import { foldPreservingIndexes } from '../../common/foldText.js';
import { findMentions } from '../text/mentions.js';
import { YEARLESS_DATE_PREFIX } from '../vocabulary/dateRoles.js';

// 15/02 or 15.02.
const YEARLESS_DATE_PATTERN = new RegExp(
  String.raw`(?<=\b(?:${YEARLESS_DATE_PREFIX}):? )(?:\d\d?/\d\d(?![\d/%])|\d\d?\.\d\d?\.(?! ?\d))`,
  'g',
);

const findYearlessNumericDates = (text) =>
  [...foldPreservingIndexes(text).matchAll(YEARLESS_DATE_PATTERN)].map(
    ({ 0: matchedText, index }) => {
      const [first, second] = matchedText.split(/\D/).map(Number);
      return { index, text: matchedText, year: null, ...parseNumericDayAndMonth(first, second) };
    },
  );

export const findDateMentions = (sentences) =>
  findMentions(sentences, (text) =>
    [...findDates(text), ...findYearlessNumericDates(text)].sort(
      (first, second) => first.index - second.index,
    ),
  );
