import { deleteAllData, deleteCapture } from '../../tools/db/deletion';
import { removeItem, setTaskDone, updateItem } from '../../tools/db/itemStore';
import { clearReminder, listReminders } from '../../tools/db/reminderStore';
import { updateSettings } from '../../tools/db/settingsStore';
import { setReminder } from '../../tools/queue/reconcileReminders';
import { addDays } from '../../tools/rules/calendarDates';
import { device } from '../support/device';
import { advanceTime, setUpQueue } from './support/queueHarness';
import { seedCapture } from './support/seedCapture';

// The simulation starts at 12:00 on 10 March 2027 in Lisbon, which is then at UTC.
const app = setUpQueue();

const createTask = async (dueDate) => {
  const result = { title: 'Standup', actionItems: [{ text: 'Send the budget', dueDate }] };
  const card = await seedCapture(app.services, { type: 'meeting', result });
  return { captureId: card.id, listName: 'actionItems', itemId: card.actionItems[0].id };
};

const listFireTimes = async () => {
  await advanceTime(0);
  return [...device.notifications.values()].map(({ trigger }) => trigger.date.toISOString());
};

describe('a reminder for a task due on 20 March', () => {
  let task;

  beforeEach(async () => {
    task = await createTask('2027-03-20');
    await setReminder(app.services, task);
  });

  const editTask = (changes) => updateItem(app.services, { ...task, changes });

  test('fires at 09:00 the day before and names the task and its date', async () => {
    expect(await listFireTimes()).toEqual(['2027-03-19T09:00:00.000Z']);
    expect([...device.notifications.values()][0].content).toMatchObject({
      title: 'Send the budget',
      body: 'Saturday 20 March · Standup',
    });
  });

  test('is not duplicated by setting it again', async () => {
    await setReminder(app.services, task);

    expect(await listFireTimes()).toHaveLength(1);
  });

  test.each([
    ['clearing it', () => clearReminder(app.services, task)],
    ['completing the task', () => setTaskDone(app.services, { ...task, done: true })],
    ['removing the task', () => removeItem(app.services, task)],
    ['removing the due date', () => editTask({ dueDate: null })],
    ['a due date in the past', () => editTask({ dueDate: '2027-03-09' })],
    ['deleting the capture', () => deleteCapture(app.services, task)],
    ['deleting all data', () => deleteAllData(app.services)],
  ])('is cancelled by %s', async (description, applyChange) => {
    await applyChange();

    expect(await listFireTimes()).toEqual([]);
  });

  test('is restored by undoing the completion of the task', async () => {
    await setTaskDone(app.services, { ...task, done: true });
    await advanceTime(0);
    await setTaskDone(app.services, { ...task, done: false });

    expect(await listFireTimes()).toEqual(['2027-03-19T09:00:00.000Z']);
  });

  test('is scheduled again once per launch, although the system still lists it', async () => {
    await advanceTime(0);
    app.restart();
    const scheduleSpy = jest.spyOn(app.services.reminders, 'schedule');
    await advanceTime(0);
    await app.enterForeground();

    expect(scheduleSpy).toHaveBeenCalledTimes(1);
  });

  test('moves with the due date', async () => {
    await editTask({ dueDate: '2027-03-25' });

    expect(await listFireTimes()).toEqual(['2027-03-24T09:00:00.000Z']);
  });

  test('moves with the reminder hour', async () => {
    await updateSettings(app.services, { reminderHour: 18 });

    expect(await listFireTimes()).toEqual(['2027-03-19T18:00:00.000Z']);
  });

  test('moves with the time zone', async () => {
    device.locale.timeZone = 'Asia/Tokyo';
    await app.enterForeground();

    expect(await listFireTimes()).toEqual(['2027-03-19T00:00:00.000Z']);
  });

  test('shows the edited text', async () => {
    await editTask({ text: 'Send the forecast' });
    await advanceTime(0);

    expect([...device.notifications.values()][0].content.title).toBe('Send the forecast');
  });

  test('is not scheduled again after it has fired', async () => {
    jest.setSystemTime(new Date('2027-03-19T10:00:00Z'));
    device.notifications.clear();
    await updateSettings(app.services, { reminderHour: 18 });

    expect(await listFireTimes()).toEqual([]);
  });

  test('is not cancelled while the system is late in delivering it', async () => {
    jest.setSystemTime(new Date('2027-03-19T09:05:00Z'));
    await app.enterForeground();

    expect(await listFireTimes()).toHaveLength(1);
  });

  test('reports a tap that launched the app once', async () => {
    await device.tapNotification([...device.notifications.keys()][0]);
    const listener = jest.fn();
    app.services.reminders.subscribeToOpen(listener);
    app.services.reminders.subscribeToOpen(listener);

    expect(listener.mock.calls).toEqual([[task.captureId]]);
  });
});

test('a task without a due date is announced on the picked date', async () => {
  await setReminder(app.services, { ...(await createTask(null)), date: '2027-03-15' });

  expect(await listFireTimes()).toEqual(['2027-03-15T09:00:00.000Z']);
});

test('after the hour on the due date, the reminder can be set for one hour later', async () => {
  const task = await createTask('2027-03-10');
  expect((await setReminder(app.services, task)).outcome).toBe('pastTime');

  await setReminder(app.services, { ...task, inOneHour: true });
  expect(await listFireTimes()).toEqual(['2027-03-10T13:00:00.000Z']);
});

test('a past date is rejected without a permission prompt', async () => {
  const { outcome } = await setReminder(app.services, await createTask('2027-03-09'));

  expect([outcome, device.permissions.notifications]).toEqual(['pastDate', 'undetermined']);
});

test('nothing is stored when permission is denied', async () => {
  device.permissions.notifications = 'denied';
  const { outcome } = await setReminder(app.services, await createTask('2027-03-20'));

  expect(outcome).toBe('denied');
  expect(await listReminders(app.services, new Date())).toEqual([]);
});

test('only the soonest 60 are scheduled, and the next follows when one has fired', async () => {
  for (let dayCount = 60; dayCount >= 0; dayCount -= 1) {
    await setReminder(app.services, await createTask(addDays('2027-11-02', dayCount)));
  }
  const lastTime = '2027-12-31T09:00:00.000Z';
  expect(await listFireTimes()).toHaveLength(60);
  expect(await listFireTimes()).not.toContain(lastTime);

  jest.setSystemTime(new Date('2027-11-01T10:00:00Z'));
  await app.enterForeground();
  expect(await listFireTimes()).toContain(lastTime);
});
