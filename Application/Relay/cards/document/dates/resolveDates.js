import {
  addDuration,
  formatIsoDate,
  formatLongDate,
  getNextOccurrence,
} from '../../common/dates/calendar.js';
import { hasCue } from '../text/cues.js';
import { getTextAfter, getTextBefore } from '../text/mentions.js';
import { FUTURE_DATE_LABELS, RECURRENCE_CUE, WEEKDAY_CUE } from '../vocabulary/dateRoles.js';
import { inferDateOrder } from './dateOrder.js';

// A reminder can name a deadline that has just passed.
const OVERDUE_WINDOW = { months: -2 };
const LONGEST_RANGE = { years: -1, days: 1 };

const applyDateOrder = (mention, { isMonthFirst, isCertain }) => {
  if (!mention.isAmbiguous) return mention;
  const [day, month] = isMonthFirst ? [mention.month, mention.day] : [mention.day, mention.month];
  return { ...mention, day, month, lowConfidence: !isCertain };
};

/** Returns the date from which yearless deadlines are counted, with its explanation, or null. */
const findYearReference = (dates, { capturedOn }) => {
  const issueDate = dates.find(({ role }) => role === 'issued')?.date;
  if (issueDate) {
    return {
      earliestDate: addDuration(issueDate, OVERDUE_WINDOW),
      origin: `the document’s date, ${formatLongDate(issueDate)}`,
    };
  }
  // The day of capture says nothing about a document whose own dates are years older.
  const previousYear = Number.parseInt(capturedOn, 10) - 1;
  const years = dates.map(({ year }) => year).filter(Boolean);
  if (years.length > 0 && years.every((year) => year < previousYear)) return null;
  return {
    earliestDate: addDuration(capturedOn, OVERDUE_WINDOW),
    origin: 'the day of capture',
    lowConfidence: true,
  };
};

const isSingleFutureDay = (mention, { isContract }) =>
  // In a contract, a day without a year recurs annually.
  !isContract &&
  !hasCue(getTextAfter(mention), RECURRENCE_CUE) &&
  (mention.role in FUTURE_DATE_LABELS || hasCue(getTextBefore(mention), WEEKDAY_CUE));

const inferYear = (mention, { earliestDate, origin, lowConfidence }) => ({
  ...mention,
  date: getNextOccurrence(mention, earliestDate),
  computedFrom: `Year taken from ${origin}`,
  lowConfidence: mention.lowConfidence || lowConfidence,
});

/** Adds the ISO `date` to each classified mention, and drops those that denote no single day. */
export const resolveDates = (mentions, document) => {
  const order = inferDateOrder(mentions, document);
  const dates = mentions
    .map((mention) => applyDateOrder(mention, order))
    .map((mention) => ({ ...mention, date: mention.year && formatIsoDate(mention) }));
  const yearReference = findYearReference(dates, document);

  const resolveYearlessDate = (mention, nextDate) => {
    if (mention.isRangeStart && nextDate) {
      const earliestDate = addDuration(nextDate, LONGEST_RANGE);
      return inferYear(mention, { earliestDate, origin: 'the end of the period' });
    }
    return yearReference && isSingleFutureDay(mention, document)
      ? inferYear(mention, yearReference)
      : mention;
  };
  return dates
    .map((mention, index) =>
      mention.date ? mention : resolveYearlessDate(mention, dates[index + 1]?.date),
    )
    .filter(({ date }) => date);
};
