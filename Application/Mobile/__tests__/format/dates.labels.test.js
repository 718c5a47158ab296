import { Settings } from 'luxon';
import {
  formatDate,
  formatDuration,
  formatLocalDateTime,
  formatRelativeDate,
} from '../../tools/format/dates';

afterEach(() => {
  Settings.defaultZone = 'system';
  jest.restoreAllMocks();
});

test.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])('a date keeps its day in %s', (timeZone) => {
  Settings.defaultZone = timeZone;

  expect(formatDate('2027-03-15')).toMatch(/\b15\b/);
});

test('a date keeps its day when the engine’s cached UTC offset is outdated', () => {
  const systemOffset = new Date().getTimezoneOffset();
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(systemOffset - 5 * 60);

  expect(formatDate('2027-03-15')).toMatch(/\b15\b/);
});

test('a timestamp is formatted in the given time zone', () => {
  expect(formatLocalDateTime('2027-03-19T00:00:00.000Z', 'Asia/Tokyo')).toMatch(/9[:.]00/);
});

test.each([
  ['2027-03-27', 'today'],
  ['2027-03-28', 'tomorrow'],
  ['2027-04-06', 'in 10 days'],
  ['2027-09-27', 'in 6 months'],
  ['2029-03-27', 'in 2 years'],
])('%s is "%s" on 2027-03-27, the day before a clock change', (date, expectedLabel) => {
  Settings.defaultZone = 'Europe/Lisbon';

  expect(formatRelativeDate(date, '2027-03-27')).toBe(expectedLabel);
});

test.each([
  [0, '0:00'],
  [65.9, '1:05'],
  [3723, '1:02:03'],
])('%d seconds read "%s"', (seconds, expectedLabel) => {
  expect(formatDuration(seconds)).toBe(expectedLabel);
});
