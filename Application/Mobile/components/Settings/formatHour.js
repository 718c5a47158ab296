import { DateTime } from 'luxon';

// In UTC, because a local day can lack an hour when daylight saving time starts.
export const formatHour = (hour) =>
  DateTime.fromObject({ hour }, { zone: 'utc' }).toLocaleString(DateTime.TIME_SIMPLE);
