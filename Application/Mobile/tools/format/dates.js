import { DateTime, Duration } from 'luxon';
import { formatCount } from './text';

const SECONDS_PER_HOUR = 3600;
const DAYS_PER_YEAR = 365;
const DAYS_PER_MONTH = DAYS_PER_YEAR / 12;
const MAX_EXACT_DAY_COUNT = 60;

// Every function names its time zone. Hermes caches the system's UTC offset until the app restarts
// but its Intl does not, so after a flight the system zone could shift a date by a day.
const parseDate = (isoDate) => DateTime.fromISO(isoDate, { zone: 'utc' });

export const formatDate = (isoDate) => parseDate(isoDate).toLocaleString(DateTime.DATE_MED);

export const formatLocalDate = (isoTimestamp, timeZone) =>
  DateTime.fromISO(isoTimestamp, { zone: timeZone }).toLocaleString(DateTime.DATE_MED);

export const formatLocalDateTime = (isoTimestamp, timeZone) =>
  DateTime.fromISO(isoTimestamp, { zone: timeZone }).toLocaleString({
    ...DateTime.DATETIME_MED,
    year: undefined,
  });

export const formatDateRange = (startDate, endDate) => {
  if (startDate && endDate) return `${formatDate(startDate)} – ${formatDate(endDate)}`;
  if (startDate) return `From ${formatDate(startDate)}`;
  return endDate ? `Until ${formatDate(endDate)}` : null;
};

export const formatDayAndMonth = (isoDate) => {
  const date = parseDate(isoDate);
  return { day: String(date.day), month: date.toLocaleString({ month: 'short' }) };
};

export const formatDayCount = (dayCount) => {
  if (dayCount <= MAX_EXACT_DAY_COUNT) return formatCount(dayCount, 'day');
  if (dayCount < 2 * DAYS_PER_YEAR)
    return formatCount(Math.round(dayCount / DAYS_PER_MONTH), 'month');
  return formatCount(Math.round((dayCount / DAYS_PER_YEAR) * 10) / 10, 'year');
};

/** Describes `isoDate`, which is not before `today`: "tomorrow", "in 3 days". */
export const formatRelativeDate = (isoDate, today) => {
  const dayCount = parseDate(isoDate).diff(parseDate(today), 'days').days;
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  return `in ${formatDayCount(dayCount)}`;
};

export const formatDuration = (seconds) =>
  Duration.fromObject({ seconds: Math.floor(seconds) }).toFormat(
    seconds < SECONDS_PER_HOUR ? 'm:ss' : 'h:mm:ss',
  );
