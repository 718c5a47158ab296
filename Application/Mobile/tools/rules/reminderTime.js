import { addDays, getInstantAtHour, getLocalDate } from './calendarDates';

const HOUR_MS = 60 * 60 * 1000;

export const NO_REMINDER = { reminderId: null, reminderAt: null, reminderBasis: null };

// A reminder's `basis` is what its time was computed from: { date, isPickedDate, hour, timeZone }.

export const getTimeInOneHour = (now) => new Date(now.getTime() + HOUR_MS).toISOString();

/**
 * A deadline is announced the day before, or on the day when that time has passed. A date that
 * the user picked is the day of the reminder itself.
 */
export const computeReminderTime = ({ date, isPickedDate, hour, timeZone }, now) => {
  if (date < getLocalDate(now, timeZone)) return { outcome: 'pastDate', fireAt: null };
  const fireAt = (isPickedDate ? [date] : [addDays(date, -1), date])
    .map((candidateDate) => getInstantAtHour(candidateDate, hour, timeZone))
    .find((instant) => instant > now);
  return fireAt
    ? { outcome: 'scheduled', fireAt: fireAt.toISOString() }
    : { outcome: 'pastTime', fireAt: null };
};

/** Returns the changes to an item's reminder after its deadline changes to `date`. */
export const moveReminderToDate = (date, { hour, timeZone }, now) => {
  if (date === null) return NO_REMINDER;
  const reminderBasis = { date, isPickedDate: false, hour, timeZone };
  const { outcome, fireAt } = computeReminderTime(reminderBasis, now);
  if (outcome === 'pastDate') return NO_REMINDER;
  return { reminderAt: fireAt ?? getTimeInOneHour(now), reminderBasis };
};

/** Returns the changes to a pending reminder after `hour` or `timeZone` changes, or null. */
export const moveReminderToHour = (item, { hour, timeZone }, now) => {
  if (item.reminderBasis.hour === hour && item.reminderBasis.timeZone === timeZone) return null;
  const reminderBasis = { ...item.reminderBasis, hour, timeZone };
  // When the new time has already passed, the old one still delivers the reminder.
  const reminderAt = computeReminderTime(reminderBasis, now).fireAt ?? item.reminderAt;
  return { reminderAt, reminderBasis };
};
