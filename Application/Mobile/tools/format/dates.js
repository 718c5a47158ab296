import { DateTime, Duration } from 'luxon';

const SECONDS_PER_HOUR = 3600;

/** Formats an ISO date or timestamp in the device's locale and time zone. */
export const formatDate = (isoDate) => DateTime.fromISO(isoDate).toLocaleString(DateTime.DATE_MED);

export const formatDuration = (seconds) =>
  Duration.fromObject({ seconds: Math.floor(seconds) }).toFormat(
    seconds < SECONDS_PER_HOUR ? 'm:ss' : 'h:mm:ss',
  );
