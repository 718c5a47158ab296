import {
  addDuration,
  formatIsoDate,
  formatLongDate,
  getNextOccurrence,
} from '../../common/dates/calendar.js';
import { getTextAfter } from '../text/mentions.js';
import { RECURRENCE_PATTERN } from '../vocabulary/dateRoles.js';

const MONTH_FIRST_REGIONS = ['US', 'PH', 'PR', 'GU', 'AS', 'VI', 'MP', 'FM', 'MH'];
const US_ADDRESS_PATTERN =
  /\p{L}(?:, ?[A-Z]{2}|, [A-Z][a-z]+(?: [A-Z][a-z]+)?),? \d{5}(?:-\d{4})?(?![ \d]*[\p{L}\d])|United States/u;
const DAY_FIRST_COUNTRY_PATTERN =
  /[£€₹]|\b(?:GBP|EUR|INR|ABN|IBAN)\b|\b[A-Z]{1,2}\d\d? \d[A-Z]{2}\b|\w\.(?:uk|ie|au|nz|za)\b/;
const FUTURE_ROLES = [
  'due',
  'reply',
  'notice',
  'deadline',
  'discount',
  'debit',
  'appointment',
  'priceChange',
  'renewal',
  'end',
];

const isMonthFirstDate = ({ text, month }) => Number.parseInt(text, 10) === month;

/** Decides how to read 03/04/2027: by the document's own dates, language, country, then `region`. */
const inferDateOrder = (mentions, { text, language, region }) => {
  const evidence = mentions.filter(
    ({ isNumeric, isAmbiguous, day, month }) => isNumeric && !isAmbiguous && day !== month,
  );
  if (evidence.length > 0) {
    const monthFirstCount = evidence.filter(isMonthFirstDate).length;
    return {
      isMonthFirst: monthFirstCount > evidence.length / 2,
      isCertain: [0, evidence.length].includes(monthFirstCount),
    };
  }
  if (/\bmm[/.-]dd\b/i.test(text)) return { isMonthFirst: true, isCertain: true };
  if (/\bdd[/.-]mm\b/i.test(text)) return { isMonthFirst: false, isCertain: true };

  const hasUsAddress = US_ADDRESS_PATTERN.test(text);
  if (language !== 'en') return { isMonthFirst: false, isCertain: !hasUsAddress };
  if (hasUsAddress !== DAY_FIRST_COUNTRY_PATTERN.test(text))
    return { isMonthFirst: hasUsAddress, isCertain: true };
  return {
    isMonthFirst: region ? MONTH_FIRST_REGIONS.includes(region) : text.includes('$'),
    isCertain: false,
  };
};

const resolveFullDate = (mention, { isMonthFirst, isCertain }) => {
  const { year, month, day, isAmbiguous } = mention;
  const date = formatIsoDate(
    isAmbiguous && isMonthFirst ? { year, month: day, day: month } : mention,
  );
  return { ...mention, date, lowConfidence: isAmbiguous && !isCertain };
};

/** Returns the earliest date that a yearless mention can denote, with its explanation. */
const findYearReference = (mention, { rangeEnd, issueDate, capturedOn }) => {
  if (mention.isRangeStart && rangeEnd) {
    return {
      earliestDate: addDuration(rangeEnd, { years: -1, days: 1 }),
      origin: 'the end of the period',
    };
  }
  if (!FUTURE_ROLES.includes(mention.role) || RECURRENCE_PATTERN.test(getTextAfter(mention, 20)))
    return null;
  if (issueDate) {
    // A reminder can name a deadline that has just passed.
    return {
      earliestDate: addDuration(issueDate, { months: -2 }),
      origin: `the document’s date, ${formatLongDate(issueDate)}`,
    };
  }
  if (!capturedOn) return null;
  return {
    earliestDate: addDuration(capturedOn, { months: -2 }),
    origin: 'the day of capture',
    lowConfidence: true,
  };
};

const resolveYearlessDate = (mention, references) => {
  const reference = findYearReference(mention, references);
  if (!reference) return mention;
  return {
    ...mention,
    date: getNextOccurrence(mention, reference.earliestDate),
    computedFrom: `Year taken from ${reference.origin}`,
    lowConfidence: reference.lowConfidence,
  };
};

/** Adds the ISO `date` to each classified mention, and drops those that denote no single day. */
export const resolveDates = (mentions, document) => {
  const order = inferDateOrder(mentions, document);
  const dates = mentions.map((mention) =>
    mention.year ? resolveFullDate(mention, order) : mention,
  );
  const issueDate = dates.find(({ role, date }) => role === 'issued' && date)?.date;
  // The day of capture says nothing about a document whose own dates are years older.
  const captureYear = Number(document.capturedOn.slice(0, 4));
  const isCurrent =
    dates.every(({ year }) => !year) || dates.some(({ year }) => year >= captureYear - 1);
  const capturedOn = isCurrent ? document.capturedOn : null;
  return dates
    .map((mention, index) =>
      mention.date
        ? mention
        : resolveYearlessDate(mention, { rangeEnd: dates[index + 1]?.date, issueDate, capturedOn }),
    )
    .filter(({ date }) => date);
};
