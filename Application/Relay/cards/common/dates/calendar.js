import { DateTime } from 'luxon';

const FRIDAY = 5;

// UTC has no daylight saving, so results are independent of the host's time zone.
export const parseIsoDate = (isoDate) => DateTime.fromISO(isoDate, { zone: 'utc', locale: 'en' });

/** Returns `YYYY-MM-DD`, or null when the calendar has no such day. */
export const formatIsoDate = ({ year, month, day }) => DateTime.utc(year, month, day).toISODate();

export const formatLongDate = (isoDate) => parseIsoDate(isoDate).toFormat('d MMMM yyyy');

/** `duration` is `{days, weeks, months, years}`; negative counts subtract. */
export const addDuration = (isoDate, duration) => parseIsoDate(isoDate).plus(duration).toISODate();

/** Counts Monday to Friday and ignores public holidays. A negative `count` subtracts. */
export const addBusinessDays = (isoDate, count) => {
  let date = parseIsoDate(isoDate);
  let remainingCount = Math.abs(count);
  while (remainingCount > 0) {
    date = date.plus({ days: Math.sign(count) });
    if (date.weekday <= FRIDAY) remainingCount -= 1;
  }
  return date.toISODate();
};

/** Returns the first such day within a year on or after `isoDate`, or null. */
export const getNextOccurrence = ({ month, day }, isoDate) => {
  const { year } = parseIsoDate(isoDate);
  const candidates = [year, year + 1].map((candidateYear) =>
    formatIsoDate({ year: candidateYear, month, day }),
  );
  return candidates.find((date) => date !== null && date >= isoDate) ?? null;
};
