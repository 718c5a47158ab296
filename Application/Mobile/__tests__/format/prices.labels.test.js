import { formatPrice } from '../../tools/format/prices';

test.each([
  ['12.50', 'EUR', '12.50 EUR'],
  ['1200', 'JPY', '1200 JPY'],
  ['1250000', 'VND', '1\u202F250\u202F000 VND'],
  ['10000.125', null, '10\u202F000.125'],
  [null, 'EUR', null],
])('price %s in %s reads %s', (price, currency, expectedLabel) => {
  expect(formatPrice({ price, currency })).toBe(expectedLabel);
});
