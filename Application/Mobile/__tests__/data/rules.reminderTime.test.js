import { computeReminderTime } from '../../tools/rules/reminderTime';

const BASIS = { date: '2027-03-20', isPickedDate: false, hour: 9, timeZone: 'UTC' };

const computeTime = (now, changes) => computeReminderTime({ ...BASIS, ...changes }, new Date(now));

test.each([
  ['the day before', '2027-03-10T12:00Z', 'scheduled', '2027-03-19T09:00:00.000Z'],
  ['on the day once that has passed', '2027-03-19T09:00Z', 'scheduled', '2027-03-20T09:00:00.000Z'],
  ['at no time once both have passed', '2027-03-20T09:01Z', 'pastTime', null],
  ['at no time for a past date', '2027-03-21T00:00Z', 'pastDate', null],
])('a deadline is announced %s', (description, now, outcome, fireAt) => {
  expect(computeTime(now)).toEqual({ outcome, fireAt });
});

test('a picked date is the day of the reminder itself', () => {
  const { fireAt } = computeTime('2027-03-10T12:00Z', { isPickedDate: true });

  expect(fireAt).toBe('2027-03-20T09:00:00.000Z');
});

test.each([
  ['Pacific/Pago_Pago', '2027-03-20', '2027-03-19T20:00:00.000Z'],
  ['Pacific/Kiritimati', '2027-03-20', '2027-03-18T19:00:00.000Z'],
  // Daylight saving time starts on 14 March.
  ['America/New_York', '2027-03-14', '2027-03-13T14:00:00.000Z'],
  ['America/New_York', '2027-03-15', '2027-03-14T13:00:00.000Z'],
])('the hour is local to %s for a deadline on %s', (timeZone, date, expectedTime) => {
  expect(computeTime('2027-03-10T12:00Z', { timeZone, date }).fireAt).toBe(expectedTime);
});

test('a date is past by the local calendar', () => {
  const now = '2027-03-20T12:00Z';

  expect(computeTime(now, { timeZone: 'Pacific/Kiritimati' }).outcome).toBe('pastDate');
  expect(computeTime(now, { timeZone: 'Pacific/Pago_Pago' }).outcome).toBe('scheduled');
});
