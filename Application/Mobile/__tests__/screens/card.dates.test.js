import { screen, waitFor } from '@testing-library/react-native';
import { device } from '../support/device';
import { press } from '../support/user';
import { getDateFromToday, openCard } from './support/launch';

const HOUR_MS = 3_600_000;

const openPolicy = (daysFromToday, settings) => {
  const keyDates = [{ label: 'Renewal', date: getDateFromToday(daysFromToday) }];
  return openCard({ type: 'document', result: { title: 'Policy', keyDates }, settings });
};

const findReminderTime = async ({ services }) => {
  await screen.findByText(/^Reminder set for/);
  const [{ fireAt }] = await services.reminders.listScheduled();
  return fireAt;
};

test('a reminder is removed after confirmation', async () => {
  await openPolicy(10);
  await press('Set reminder: Renewal');
  await waitFor(() => expect(device.notifications.size).toBe(1));

  await press('Remove reminder: Renewal');
  await device.answerAlert('Remove');

  await screen.findByRole('button', { name: 'Set reminder: Renewal' });
  await waitFor(() => expect(device.notifications.size).toBe(0));
});

test('a denied permission links to the system settings', async () => {
  device.permissions.notifications = 'denied';
  await openPolicy(10);

  await press('Set reminder: Renewal');
  const { title } = await device.answerAlert('Open Settings');

  expect(title).toBe('Enable notifications in Settings');
  await waitFor(() => expect(device.openedUrls).toEqual(['app-settings:']));
});

test('once the reminder hour has passed, it offers one hour from now', async () => {
  const context = await openPolicy(0, { reminderHour: 0 });
  const requestedAt = Date.now();

  await press('Set reminder: Renewal');
  await device.answerAlert('In one hour');

  expect(((await findReminderTime(context)) - requestedAt) / HOUR_MS).toBeCloseTo(1, 1);
});

test('dates are listed soonest first, with past dates last', async () => {
  const keyDates = [-5, 40, 3].map((days) => ({
    label: `Day ${days}`,
    date: getDateFromToday(days),
  }));

  await openCard({ type: 'document', result: { title: 'Policy', keyDates } });

  expect(screen.getAllByText(/^Day /).map(({ props }) => props.children)).toEqual([
    'Day 3',
    'Day 40',
    'Day -5',
  ]);
});

test('a past date is labelled and offers no reminder', async () => {
  await openPolicy(-1);

  expect(screen.getByRole('button', { name: 'Renewal' })).toHaveTextContent(/Past/);
  expect(screen.queryByRole('button', { name: 'Set reminder: Renewal' })).not.toBeOnTheScreen();
});

test('an overdue task explains why it gets no reminder', async () => {
  const actionItems = [{ text: 'Order chairs', dueDate: getDateFromToday(-1) }];
  await openCard({ type: 'meeting', result: { title: 'Stand-up', actionItems } });

  await press('Set reminder: Order chairs');

  expect(await screen.findByText(/^That date has passed/)).toBeOnTheScreen();
  expect(device.notifications.size).toBe(0);
});

test('a task without a due date is reminded on the picked day', async () => {
  const context = await openCard({ type: 'meeting' });
  const pickedDate = getDateFromToday(4);

  await press('Set reminder: Book the venue');
  await device.pickDate(pickedDate);

  expect((await findReminderTime(context)).toISOString()).toContain(pickedDate);
});
