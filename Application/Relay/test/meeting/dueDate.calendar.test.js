import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { findDueDate } from '../../cards/meeting/findDueDate.js';
import { CAPTURED_ON } from '../support/cardInputs.js';

const findDeadline = (phrase, capturedOn = CAPTURED_ON) =>
  findDueDate(`Send the notes ${phrase}`, { capturedOn, language: 'en' });

for (const [phrase, expected] of Object.entries({
  tonight: '2027-03-03',
  'tomorrow morning': '2027-03-04',
  'by end of day tomorrow': '2027-03-04',
  'the day after tomorrow': '2027-03-05',
  'by Friday': '2027-03-05',
  'by 5 pm on Friday': '2027-03-05',
  'on Wednesday': '2027-03-10',
  'next Friday': '2027-03-12',
  'by Monday next week': '2027-03-08',
  'by the end of the week': '2027-03-05',
  'by the end of next month': '2027-04-30',
  'in two weeks': '2027-03-17',
  'within 3 working days': '2027-03-08',
  'by the 2nd': '2027-04-02',
  'by Friday the 19th': '2027-03-19',
  'by Friday, March 19th': '2027-03-19',
  'by the 10th of January': '2028-01-10',
})) {
  test(`resolves "${phrase}" and removes it from the task`, () => {
    const { dueDate, remainingText } = findDeadline(phrase);
    assert.deepEqual([dueDate, remainingText], [expected, 'Send the notes']);
  });
}

for (const phrase of [
  'from Monday',
  'from the call on Monday',
  'from last Friday',
  "for Friday's workshop",
  'every Tuesday',
  'next week',
  'in a day or two',
  'on Monday or Tuesday',
  'by February 30',
  'by 03/04/2027',
]) {
  test(`finds no deadline in "${phrase}"`, () => {
    assert.equal(findDeadline(phrase), null);
  });
}

test('explains a date that it computed', () => {
  assert.equal(findDeadline('by Friday').computedFrom, '“by Friday”, counted from 3 March 2027');
});

test('explains nothing for a date stated in full', () => {
  assert.equal(findDeadline('by 9 April 2027').computedFrom, null);
});

test('skips a month that lacks the stated day', () => {
  assert.equal(findDeadline('by the 30th', '2027-02-10').dueDate, '2027-03-30');
});

test('resolves a weekday to that weekday within the next seven days, from any day', () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.integer({ min: 1, max: 7 }), (startDays, days) => {
      const start = DateTime.utc(2026, 1, 1, { locale: 'en' }).plus({ days: startDays });
      const expected = start.plus({ days });
      assert.equal(
        findDeadline(`by ${expected.weekdayLong}`, start.toISODate()).dueDate,
        expected.toISODate(),
      );
    }),
    { seed: 8 },
  );
});
