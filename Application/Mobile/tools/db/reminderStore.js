import { UserFacingError } from '../rules/errors';
import { ITEM_LISTS } from '../rules/items';
import {
  computeReminderTime,
  getTimeInOneHour,
  moveReminderToHour,
  NO_REMINDER,
} from '../rules/reminderTime';
import { runInTransaction, withConnection } from './connection';
import { queryRows, requireRow, updateRows } from './rows';
import { getSettings } from './settingsStore';

export const getReminderSettings = async (services) => ({
  hour: (await getSettings(services)).reminderHour,
  timeZone: services.locale.getTimeZone(),
});

// A completed task keeps its reminder columns, so that undoing the completion restores it.
const queryReminders = (connection, after) =>
  queryRows(
    connection,
    `SELECT reminders.*, captures.title AS captureTitle FROM (
       SELECT 'actionItems' AS listName, id, captureId, text, reminderId, reminderAt, reminderBasis
       FROM actionItems WHERE reminderAt > ? AND NOT done
       UNION ALL
       SELECT 'keyDates', id, captureId, label, reminderId, reminderAt, reminderBasis
       FROM keyDates WHERE reminderAt > ?
     ) AS reminders CROSS JOIN captures ON captures.id = captureId ORDER BY reminderAt, reminderId`,
    [after.toISOString(), after.toISOString()],
  );

/** Returns the items whose reminder time is later than the Date `after`, soonest first. */
export const listReminders = ({ database }, after) =>
  withConnection(database, (connection) => queryReminders(connection, after));

const listMoves = async (connection, reminderSettings, now) =>
  (await queryReminders(connection, now))
    .map((item) => ({ item, changes: moveReminderToHour(item, reminderSettings, now) }))
    .filter(({ changes }) => changes);

/** Moves pending reminders that were computed for another reminder hour or time zone. */
export const moveOutdatedReminders = async (services, now) => {
  const reminderSettings = await getReminderSettings(services);
  await runInTransaction(services.database, async (transaction) => {
    for (const { item, changes } of await listMoves(transaction, reminderSettings, now)) {
      await updateRows(transaction, item.listName, { id: item.id }, changes);
    }
  });
};

const planReminder = async (services, connection, { listName, itemId, date, inOneHour }) => {
  const item = await requireRow(connection, listName, itemId);
  const deadline = item[ITEM_LISTS[listName].dateField];
  if (item.done) throw new UserFacingError('This task is already done.');
  if (!deadline && !date) throw new UserFacingError('Choose a date for the reminder.');

  const now = new Date();
  const reminderBasis = {
    date: date ?? deadline,
    isPickedDate: Boolean(date) && date !== deadline,
    ...(await getReminderSettings(services)),
  };
  const time = computeReminderTime(reminderBasis, now);
  return inOneHour && time.outcome !== 'pastDate'
    ? { outcome: 'scheduled', fireAt: getTimeInOneHour(now), reminderBasis }
    : { ...time, reminderBasis };
};

/** Stores an item's reminder and returns `{ outcome, fireAt }`; reconciliation schedules it. */
export const saveReminder = async (services, request) => {
  const { database, reminders, createId } = services;
  const preview = await withConnection(database, (connection) =>
    planReminder(services, connection, request),
  );
  if (preview.fireAt && !(await reminders.requestPermission())) {
    return { outcome: 'denied', fireAt: null };
  }
  // Planned again, because the permission prompt may have been open for a long time.
  return runInTransaction(database, async (transaction) => {
    const { outcome, fireAt, reminderBasis } = await planReminder(services, transaction, request);
    if (fireAt) {
      const changes = { reminderId: createId(), reminderAt: fireAt, reminderBasis };
      await updateRows(transaction, request.listName, { id: request.itemId }, changes);
    }
    return { outcome, fireAt };
  });
};

export const clearReminder = ({ database }, { listName, itemId }) =>
  runInTransaction(database, (transaction) =>
    updateRows(transaction, listName, { id: itemId }, NO_REMINDER),
  );
