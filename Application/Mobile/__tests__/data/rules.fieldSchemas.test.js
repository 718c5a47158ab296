import * as fc from 'fast-check';
import { parseField } from '../../tools/rules/fieldSchemas';

test.each([
  ['12.50', 'EUR', '12.50'],
  [' 12,5 ', 'EUR', '12.5'],
  ['12,-', 'EUR', '12'],
  ['€ 12,50', 'EUR', '12.50'],
  ['1.234,56', 'EUR', '1234.56'],
  ['1,234.56', 'USD', '1234.56'],
  ['1\u202f234,56', 'EUR', '1234.56'],
  ['1’234.50', 'CHF', '1234.50'],
  ['１，２００', 'JPY', '1200'],
  ['35.000', 'VND', '35000'],
  ['1.250', ' kwd', '1.250'],
  ['', 'EUR', null],
])('the price %j in %s is stored as %j', (input, currency, value) => {
  expect(parseField('dishes', 'price', input, { currency })).toEqual({ value });
});

test.each([
  ['dishes', 'currency', ' eur ', 'EUR'],
  ['dishes', 'rank', '2', 2],
  ['actionItems', 'owner', '  ', null],
  ['trip', 'name', ' Lisbon ', 'Lisbon'],
  ['keyDates', 'date', '2028-02-29', '2028-02-29'],
])('%s.%s reads %j as %j', (recordName, fieldName, input, value) => {
  expect(parseField(recordName, fieldName, input)).toEqual({ value });
});

test.each([
  ['dishes', 'price', 'market price', 'Enter a price'],
  ['dishes', 'price', '-5', 'Enter a price'],
  ['dishes', 'price', '1,2,3', 'Enter a price'],
  ['dishes', 'currency', 'euro', 'three-letter code'],
  ['dishes', 'rank', '0', 'whole number'],
  ['keyDates', 'date', '2027-02-30', 'Enter a date'],
  ['capture', 'title', ' ', 'can’t be empty'],
  ['trip', 'name', 'x'.repeat(61), '60 characters'],
  ['actionItems', 'text', 'x'.repeat(201), '200 characters'],
  ['quizQuestions', 'options', ['a', 'b', '', 'd'], 'can’t be empty'],
  ['quizQuestions', 'correctIndex', 4, 'correct answer'],
])('%s.%s rejects invalid input (%#)', (recordName, fieldName, input, message) => {
  expect(parseField(recordName, fieldName, input).error).toMatch(message);
});

test('an accepted price has exactly the digits that were typed', () => {
  const inputArbitrary = fc.string({ unit: fc.constantFrom(..."0123456789.,' -€") });
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { value } = parseField('dishes', 'price', input);
      return !value || value.replace('.', '') === input.replace(/\D/g, '');
    }),
    { seed: 1, numRuns: 2000 },
  );
});
