import { DateTime, Duration } from 'luxon';
import { formatCount } from './text';

const SECONDS_PER_HOUR = 3600;
const DAYS_PER_YEAR = 365;
const DAYS_PER_MONTH = DAYS_PER_YEAR / 12;
const MAX_EXACT_DAY_COUNT = 60;

/** Formats an ISO date or timestamp in the device's locale and time zone. */
export const formatDate = (isoDate) => DateTime.fromISO(isoDate).toLocaleString(DateTime.DATE_MED);

export const formatDateTime = (isoTimestamp) =>
  DateTime.fromISO(isoTimestamp).toLocaleString({ ...DateTime.DATETIME_MED, year: undefined });

export const formatDateRange = (startDate, endDate) => {
  if (startDate && endDate) return `${formatDate(startDate)} – ${formatDate(endDate)}`;
  if (startDate) return `From ${formatDate(startDate)}`;
  return endDate ? `Until ${formatDate(endDate)}` : null;
};

export const formatDayAndMonth = (isoDate) => {
  const date = DateTime.fromISO(isoDate);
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
  const parseDate = (date) => DateTime.fromISO(date, { zone: 'utc' });
  const dayCount = parseDate(isoDate).diff(parseDate(today), 'days').days;
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  return `in ${formatDayCount(dayCount)}`;
};

export const formatDuration = (seconds) =>
  Duration.fromObject({ seconds: Math.floor(seconds) }).toFormat(
    seconds < SECONDS_PER_HOUR ? 'm:ss' : 'h:mm:ss',
  );
