import assert from 'node:assert/strict';
import { test } from 'node:test';
import { priceSchema } from '@pocketcue/contract/fields.js';
import fc from 'fast-check';
import { findLinePrices } from '../../cards/menu/layout/findLinePrices.js';
import { normalizeText } from '../../cards/menu/layout/normalizeText.js';
import { inferConvention } from '../../cards/menu/prices/inferConvention.js';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 };

const readPrices = (text, { otherLines = [], language = 'en' } = {}) => {
  const texts = [text, ...otherLines].map(normalizeText);
  return findLinePrices(texts[0], inferConvention(texts, language)).map(({ price, currency }) => [
    price,
    currency,
  ]);
};

const NOTATIONS = [
  ['1.234,56', '1234.56', null],
  ['1,234.56', '1234.56', null],
  ['12,-', '12', null],
  ['12€50', '12.50', 'EUR'],
  ['€. 9,00', '9.00', 'EUR'],
  ['35k', '35000', null],
  ['2.5k', '2500', null],
  ['35 Kč', '35', 'CZK'],
  ['1 250 Kč', '1250', 'CZK'],
  ['35.000₫', '35000', 'VND'],
  ['Rp. 25.000', '25000', 'IDR'],
  ['Rp 25rb', '25000', 'IDR'],
  ['RM8.50', '8.50', 'MYR'],
  ['R$ 24,90', '24.90', 'BRL'],
  ["CHF 1'250.50", '1250.50', 'CHF'],
  ['80 บาท', '80', 'THB'],
  ['1,200円', '1200', 'JPY'],
  ['９８０円', '980', 'JPY'],
  ['八五〇円', '850', 'JPY'],
  ['千二百円', '1200', 'JPY'],
  ['1.2만원', '12000', 'KRW'],
  ['1.250 KWD', '1.250', 'KWD'],
  ['$.75', '0.75', null],
  ['£4.5O', '4.50', 'GBP'],
];

for (const [text, price, currency] of NOTATIONS) {
  test(`parses "${text}" as ${price} ${currency ?? 'without a currency'}`, () => {
    assert.deepEqual(readPrices(text), [[price, currency]]);
  });
}

const NON_PRICES = [
  'Steak 250 g',
  'Salad 587 kcal',
  'Lager 0,5 l',
  'Stout 4.2%',
  'Rioja Reserva 2018',
  'Dumplings (6)',
  'Chicken 1/2',
  'Open 11:30',
  'Call 555-010-2345',
  'with bacon +2.00',
  'Schnitzel 1,3,7',
];

for (const text of NON_PRICES) {
  test(`finds no price in "${text}"`, () => {
    assert.deepEqual(readPrices(text, { otherLines: ['Soup 7', 'Pie 12'] }), []);
  });
}

test('gives a market price no amount', () => {
  assert.deepEqual(readPrices('Lobster market price'), [[null, null]]);
});

test('reads each symbol with the amount that follows it', () => {
  assert.deepEqual(readPrices('£5 £7'), [
    ['5', 'GBP'],
    ['7', 'GBP'],
  ]);
});

test('reads each symbol with the amount that precedes it', () => {
  assert.deepEqual(readPrices('5 € 7 €'), [
    ['5', 'EUR'],
    ['7', 'EUR'],
  ]);
});

const PAGE_CONVENTIONS = [
  ['a bare dollar sign has no currency', '$9', [], 'en', ['9', null]],
  ['an address settles a dollar sign', '$9', ['Salem, OR 97301'], 'en', ['9', 'USD']],
  ['a note settles a dollar sign', '$9', ['All prices in SGD'], 'en', ['9', 'SGD']],
  ['a bare yen sign has no currency', '¥900', [], 'en', ['900', null]],
  ['Japanese settles a yen sign', '¥900', [], 'ja', ['900', 'JPY']],
  ['Simplified Chinese settles a yen sign', '¥18', ['鸡汤'], 'zh', ['18', 'CNY']],
  ['Traditional Chinese leaves 元 open', '80元', ['雞湯'], 'zh', ['80', null]],
  ["an unmarked price takes the page's currency", '4,50', ['6,00 €'], 'de', ['4.50', 'EUR']],
  ['a Korean board omits thousands', '4.5', ['5.0'], 'ko', ['4500', null]],
  ['a Korean page in full won is not scaled', '500', ['8,000', '9,000'], 'ko', ['500', null]],
  ['a Vietnamese page in dollars is not scaled', '$12', ['$9'], 'vi', ['12', null]],
];

for (const [title, text, otherLines, language, expected] of PAGE_CONVENTIONS) {
  test(title, () => assert.deepEqual(readPrices(text, { otherLines, language }), [expected]));
}

test('a number in a name is not a price on a page of decimal prices', () => {
  const otherLines = ['Soup 7.50', 'Pie 12.00', 'Tea 2.50'];
  assert.deepEqual(readPrices('Chicken 65', { otherLines }), []);
});

test('recovers any amount that Intl formats as euros', () => {
  const locales = fc.constantFrom('en-IE', 'de-DE', 'it-IT', 'nl-NL', 'el-GR', 'tr-TR');
  const property = fc.property(fc.integer({ min: 1, max: 9_999_999 }), locales, (cents, locale) => {
    const text = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }).format(
      cents / 100,
    );
    assert.deepEqual(readPrices(`Soup ${text}`), [[(cents / 100).toFixed(2), 'EUR']]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('returns only valid decimal strings for arbitrary text', () => {
  const unit = fc.constantFrom(...'0019.,-/ €$k円元万만〇五百()a', '000', '999');
  const property = fc.property(fc.string({ unit, maxLength: 40, size: 'max' }), (text) =>
    readPrices(text, { language: 'ko' }).every(([price]) => priceSchema.safeParse(price).success),
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
