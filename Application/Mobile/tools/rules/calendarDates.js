import { DateTime } from 'luxon';

/** Returns the calendar date (YYYY-MM-DD) of the Date `instant` in the IANA `timeZone`. */
export const getLocalDate = (instant, timeZone) =>
  DateTime.fromJSDate(instant, { zone: timeZone }).toISODate();

export const addDays = (date, dayCount) =>
  DateTime.fromISO(date, { zone: 'utc' }).plus({ days: dayCount }).toISODate();

/** Returns the Date at which clocks in `timeZone` show `hour` o'clock on `date`. */
export const getInstantAtHour = (date, hour, timeZone) =>
  DateTime.fromISO(date, { zone: timeZone }).set({ hour }).toJSDate();
