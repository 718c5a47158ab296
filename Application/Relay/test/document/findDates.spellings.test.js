import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addBusinessDays, addDuration, formatIsoDate } from '../../cards/common/dates/calendar.js';
import { findDates } from '../../cards/common/dates/findDates.js';

const findIsoDates = (text) => findDates(text).map(formatIsoDate);

const SPELLINGS = [
  '2027-03-21',
  '21.03.2027',
  '21.03.27',
  '3/21/2027',
  '21-3-2027',
  '21-Mar-27',
  '21 Mar 27',
  '21/O3/2O27',
  'date 20270321',
  'bis 21.3.27',
  'Mar-21-2027',
  'March 21st, 2027',
  'MARCH 21 , 2027',
  'March 212027',
  'the 21st day of March, 2027',
  'the twenty-first day of March 2027',
  '21. März 2027',
  '21 de marzo del 2027',
  '2027年3月21日',
];

for (const spelling of SPELLINGS) {
  test(`parses "${spelling}"`, () => {
    assert.deepEqual(findIsoDates(`Due ${spelling}.`), ['2027-03-21']);
  });
}

const NON_DATES = [
  '30 February 2027',
  '31/04/2027',
  'page 1/2',
  'clause 5 may apply',
  '2 out of 3',
  'sort code 20-11-12',
  'INV-2027-01-0042',
  'version 1.2.3',
  '1.234,56',
  'March 2027',
];

for (const text of NON_DATES) {
  test(`finds no date in "${text}"`, () => {
    assert.deepEqual(findDates(text), []);
  });
}

test('parses every date that Intl formats in a supported language', () => {
  const dates = fc.date({
    min: new Date('1990-01-01'),
    max: new Date('2059-12-31'),
    noInvalidDate: true,
  });
  const locales = fc.constantFrom('en-US', 'en-GB', 'de', 'fr', 'es', 'it', 'pt', 'nl');
  fc.assert(
    fc.property(
      dates,
      locales,
      fc.constantFrom('medium', 'long', 'full'),
      (date, locale, dateStyle) => {
        const text = date.toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
        assert.deepEqual(findIsoDates(text), [date.toISOString().slice(0, 10)]);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('adding a month to 31 January gives the last day of February', () => {
  assert.equal(addDuration('2027-01-31', { months: 1 }), '2027-02-28');
});

test('business days skip the weekend', () => {
  assert.equal(addBusinessDays('2027-01-08', 2), '2027-01-12');
});
