import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildFromLines, buildFromText, getFieldByName, getPrices } from './menuFixtures.js';

const getNames = (card) => Object.keys(getPrices(card)).sort();

test('leaves out headings, addresses, hours and small print', () => {
  const card = buildFromText([
    '14 Harbour Street',
    'Open daily 11am - 10pm',
    '',
    'Starters',
    'Leek Soup   5.50',
    '',
    'Mains',
    'Lamb Stew   16.50',
    '',
    'Delivery   2.50',
    'Please tell us about allergies',
  ]);
  assert.deepEqual(getNames(card), ['Lamb Stew', 'Leek Soup']);
});

test('does not read opening hours as prices', () => {
  const card = buildFromText([
    'Erwtensoep   6,50',
    'Bitterballen   7,50',
    '',
    'Keuken 12.00 - 21.30',
  ]);
  assert.deepEqual(getNames(card), ['Bitterballen', 'Erwtensoep']);
});

test('recognizes an unknown heading by its size', () => {
  const card = buildFromLines([
    [50, 60, 'Out Of The Blue', { size: 30 }],
    [50, 100, 'Crab Cakes 8.25'],
    [50, 130, 'Grilled Trout 14.00'],
    [50, 160, 'Fried Squid 9.50'],
  ]);
  assert.deepEqual(getNames(card), ['Crab Cakes', 'Fried Squid', 'Grilled Trout']);
});

test('reads smaller text below a name as its description', () => {
  const card = buildFromLines([
    [50, 100, 'Roast Duck 18.00'],
    [50, 124, 'Plum Sauce', { size: 15 }],
    [50, 170, 'Lamb Stew 16.50'],
  ]);
  assert.deepEqual(getFieldByName(card, 'description'), {
    'Roast Duck': 'Plum Sauce',
    'Lamb Stew': null,
  });
});

test('joins a name that wraps onto a second line', () => {
  const card = buildFromLines([
    [50, 100, 'Leek Soup'],
    [330, 100, '5.50'],
    [50, 150, 'Slow Roasted Pork Belly'],
    [330, 150, '15.00'],
    [50, 173, 'Sandwich'],
    [50, 223, 'Lamb Stew'],
    [330, 223, '16.50'],
  ]);
  assert.equal(getPrices(card)['Slow Roasted Pork Belly Sandwich'], '15.00');
});

for (const text of [
  'ROAST DUCK with plums and cabbage',
  'ROAST DUCK – with plums and cabbage',
  'ROAST DUCK: with plums and cabbage',
]) {
  test(`separates the name from the description in "${text}"`, () => {
    assert.deepEqual(getFieldByName(buildFromText([`${text} $18`]), 'description'), {
      'ROAST DUCK': 'with plums and cabbage',
    });
  });
}

for (const text of [
  '12. Lamb Stew',
  'B4 Lamb Stew',
  '• Lamb Stew',
  'Lamb Stew (GF)',
  'Lamb Stew GF DF',
  'Lamb Stew A,C,G',
]) {
  test(`removes the markers from "${text}"`, () => {
    assert.deepEqual(getNames(buildFromText([`${text}   $16`])), ['Lamb Stew']);
  });
}

test('removes unpunctuated item numbers that form a sequence', () => {
  const names = ['Beef Pie', 'Crab Cakes', 'Lamb Stew', 'Leek Soup', 'Plum Tart'];
  assert.deepEqual(
    getNames(buildFromText(names.map((name, row) => `${row + 31} ${name}   $9`))),
    names,
  );
});

test('keeps a quantity at the start of a name', () => {
  assert.deepEqual(getNames(buildFromText(['6 Oysters   $15'])), ['6 Oysters']);
});

test('finds the dishes of a menu without prices', () => {
  const card = buildFromText([
    'Entrées',
    'Velouté de potiron',
    'Terrine de lapin',
    '',
    'Desserts',
    'Tarte aux poires',
    'Mousse au citron',
  ]);
  assert.deepEqual(getNames(card), [
    'Mousse au citron',
    'Tarte aux poires',
    'Terrine de lapin',
    'Velouté de potiron',
  ]);
});

test('splits a paragraph of drinks', () => {
  const card = buildFromText(['DRINKS', 'Cola, Ginger Ale, Mint Tea, Pear Juice']);
  assert.deepEqual(getNames(card), ['Cola', 'Ginger Ale', 'Mint Tea', 'Pear Juice']);
});

test('writes a Traditional Chinese menu in one script', () => {
  const card = buildFromLines(
    [
      [50, 100, '鹽酥雞 70元'],
      [50, 140, '虱目鱼湯 90元'],
    ],
    'zh',
  );
  assert.deepEqual(getNames(card), ['虱目魚湯', '鹽酥雞']);
});

const BILINGUAL_LAYOUTS = {
  'below the name': [
    'ผัดซีอิ๊วหมู   70',
    'Fried noodles with pork',
    'แกงเขียวหวานไก่   90',
    'Green curry with chicken',
  ],
  'above the name': [
    'Fried noodles with pork   70',
    'ผัดซีอิ๊วหมู',
    'Green curry with chicken   90',
    'แกงเขียวหวานไก่',
  ],
  'after the name': [
    'ผัดซีอิ๊วหมู Fried noodles with pork   70',
    'แกงเขียวหวานไก่ Green curry with chicken   90',
  ],
  'before the name': [
    'Fried noodles with pork ผัดซีอิ๊วหมู   70',
    'Green curry with chicken แกงเขียวหวานไก่   90',
  ],
  'in a second column': [
    'ผัดซีอิ๊วหมู       Fried noodles with pork    70',
    'แกงเขียวหวานไก่    Green curry with chicken   90',
  ],
};

for (const [position, rows] of Object.entries(BILINGUAL_LAYOUTS)) {
  test(`uses the English that is printed ${position}`, () => {
    const { dishes } = buildFromText(rows, { sourceLanguage: 'th' });
    assert.deepEqual(
      dishes
        .map(({ price, originalName, translatedName }) => [price, originalName, translatedName])
        .sort(),
      [
        ['70', 'ผัดซีอิ๊วหมู', 'Fried noodles with pork'],
        ['90', 'แกงเขียวหวานไก่', 'Green curry with chicken'],
      ],
    );
  });
}

test('reads a column of descriptions between the names and the prices', () => {
  const card = buildFromText([
    'MARINARA    pomodoro, aglio, origano      6,00',
    'DIAVOLA     pomodoro, salame piccante     8,50',
  ]);
  assert.deepEqual(getPrices(card), { MARINARA: '6.00', DIAVOLA: '8.50' });
});

test('reads across a column of quantities', () => {
  const card = buildFromText([
    'Apfelschorle    0,4 l    3,80',
    'Weizenbier      Glas     4,60',
    'Rinderfilet     (200 g)  24,00',
  ]);
  assert.deepEqual(getPrices(card), {
    Apfelschorle: '3.80',
    Weizenbier: '4.60',
    Rinderfilet: '24.00',
  });
});
