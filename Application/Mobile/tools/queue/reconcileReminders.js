import { DateTime } from 'luxon';
import { listReminders, moveOutdatedReminders, saveReminder } from '../db/reminderStore';
import { runExclusively } from '../db/runExclusively';

// iOS keeps at most 64 pending notifications. Later ones are scheduled as earlier ones fire.
const MAX_SCHEDULED_COUNT = 60;
// Android delivers inexact alarms late, so a reminder this recently due is not cancelled.
const DELIVERY_GRACE_MS = 24 * 60 * 60 * 1000;

// Force-stopping the app on Android clears its alarms, yet expo-notifications still lists them.
// The first pass of each process therefore schedules every reminder again.
const reconciledServices = new WeakSet();

const formatBody = ({ captureTitle, reminderBasis }) => {
  if (reminderBasis.isPickedDate) return captureTitle;
  const date = DateTime.fromISO(reminderBasis.date, { zone: 'utc', locale: 'en' });
  return `${date.toFormat('cccc d MMMM')} · ${captureTitle}`;
};

const buildNotification = (item) => ({
  id: item.reminderId,
  fireAt: new Date(item.reminderAt),
  title: item.text,
  body: formatBody(item),
  captureId: item.captureId,
});

const getFingerprint = ({ id, fireAt, title, body }) => JSON.stringify([id, fireAt, title, body]);

/** Makes the system's scheduled notifications match the reminders in the database. */
export const reconcileReminders = (services) =>
  runExclusively(services.reminders, async () => {
    const { reminders } = services;
    const now = new Date();
    await moveOutdatedReminders(services, now);
    const items = await listReminders(services, new Date(now - DELIVERY_GRACE_MS));
    const notifications = items.map(buildNotification);
    const recentlyDue = notifications.filter(({ fireAt }) => fireAt <= now);
    const upcoming = notifications
      .filter(({ fireAt }) => fireAt > now)
      .slice(0, MAX_SCHEDULED_COUNT);

    const scheduled = await reminders.listScheduled();
    const expectedIds = new Set([...recentlyDue, ...upcoming].map(({ id }) => id));
    for (const { id } of scheduled) {
      if (!expectedIds.has(id)) await reminders.cancel(id);
    }

    const isFirstPass = !reconciledServices.has(reminders);
    const scheduledFingerprints = new Set(isFirstPass ? [] : scheduled.map(getFingerprint));
    for (const notification of upcoming) {
      if (scheduledFingerprints.has(getFingerprint(notification))) continue;
      const { id, fireAt, title, body, captureId } = notification;
      if ((await reminders.schedule(id, fireAt, title, { body, captureId })) === 'denied') return;
    }
    reconciledServices.add(reminders);
  });

/** Sets an item's reminder, and resolves `{ outcome, fireAt }` once the system has it. */
export const setReminder = async (services, request) => {
  const result = await saveReminder(services, request);
  await reconcileReminders(services);
  return result;
};
