import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  buildFromLines,
  buildFromPages,
  buildFromText,
  createPage,
  getFieldByName,
} from './menuFixtures.js';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 150 };
const SPANISH_MENU = [
  'Agua mineral   2,00 €',
  'Patatas fritas   3,50 €',
  'Pollo asado   11,00 €',
  'Paella valenciana   16,00 €',
  'Merluza a la plancha   14,00 €',
];
const LONG_MENU = ['Grilled', 'Fried', 'Roast', 'Smoked', 'Steamed'].flatMap((method) =>
  ['Duck', 'Trout', 'Lamb', 'Pork', 'Cod', 'Tofu', 'Squid', 'Beef'].map(
    (food) => `${method} ${food}   $12`,
  ),
);

test('ranks a local dish first and a soft drink last', () => {
  const names = buildFromText(SPANISH_MENU).dishes.map(({ originalName }) => originalName);
  assert.deepEqual([names[0], names.at(-1)], ['Paella valenciana', 'Agua mineral']);
});

test('ranks a house dish above a similar one', () => {
  const { dishes } = buildFromText(['Lamb Stew   $16', "Chef's Signature Lamb Stew   $18"]);
  assert.equal(dishes[0].originalName, "Chef's Signature Lamb Stew");
});

test('calls only the cheapest main dish the cheapest', () => {
  const dishes = buildFromText(SPANISH_MENU).dishes.filter(({ reason }) =>
    /The cheapest/.test(reason),
  );
  assert.deepEqual(
    dishes.map(({ originalName }) => originalName),
    ['Pollo asado'],
  );
});

test('gives similar dishes different reasons', () => {
  const { dishes } = buildFromText(["Ann's Burger   $9", "Bob's Burger   $9", "Cy's Burger   $9"]);
  assert.equal(new Set(dishes.map(({ reason }) => reason)).size, 3);
});

test('keeps the dishes after the best 30 in otherDishes', () => {
  const { dishes, otherDishes } = buildFromText(LONG_MENU);
  assert.deepEqual([dishes.length, otherDishes.length], [30, 10]);
});

test('detects the language from the dishes', () => {
  assert.equal(buildFromText(SPANISH_MENU).menuLanguage, 'es');
});

test('detects the local language under English descriptions', () => {
  const card = buildFromText([
    'Coniglio alla cacciatora   € 14',
    'rabbit stewed with tomatoes, olives, onions and white wine',
    'Zuppa di ceci   € 8',
    'chickpea soup with rosemary, garlic and toasted bread',
  ]);
  assert.equal(card.menuLanguage, 'it');
});

test('prefers the language that the user names', () => {
  assert.equal(buildFromText(SPANISH_MENU, { sourceLanguage: 'pt' }).menuLanguage, 'pt');
});

test("uses the restaurant's name as the title", () => {
  const card = buildFromLines([
    [50, 20, 'The Blue Anchor', { size: 44 }],
    [50, 120, 'Mains', { size: 30 }],
    [50, 170, 'Lamb Stew 16.50'],
  ]);
  assert.equal(card.title, 'The Blue Anchor');
});

test('falls back to a title that names the language', () => {
  assert.equal(buildFromText(SPANISH_MENU).title, 'Spanish menu');
});

test('lists a dish once, with its first page, when photos overlap', () => {
  const card = buildFromPages([
    createPage([[50, 100, 'Lamb Stew 16.50']]),
    createPage(
      [
        [50, 100, 'Lamb Stew 16.50'],
        [50, 140, 'Plum Tart 6.00'],
      ],
      { pageNumber: 2 },
    ),
  ]);
  assert.deepEqual(
    card.dishes.map(({ source }) => source.page),
    [1, 2],
  );
});

test("a dish's source box covers its name and its price", () => {
  const { box } = buildFromLines([
    [50, 100, 'Lamb Stew'],
    [600, 100, '16.50'],
  ]).dishes[0].source;
  assert.ok(box.x === 0.05 && box.x + box.width > 0.6);
});

test("a pasted dish's source is its offset in the text", () => {
  const { offset } = getFieldByName(buildFromText(SPANISH_MENU), 'source')['Pollo asado'];
  assert.equal(offset, SPANISH_MENU.join('\n').indexOf('Pollo asado'));
});

const OTHER_PAGES = {
  'an invoice': [
    'Invoice 2041',
    'Web hosting   $120.00',
    'Domain renewal   $15.00',
    'Total   $135.00',
  ],
  'a letter that mentions food': [
    'Dear Sam,',
    'We had a lovely time at the lake last week.',
    'The fish soup was the best part of it.',
    '',
    'See you soon',
  ],
  'empty text': [''],
};

for (const [title, rows] of Object.entries(OTHER_PAGES)) {
  test(`rejects ${title} as not a menu`, () => {
    assert.throws(() => buildFromText(rows), { code: 'no_items', message: /not look like a menu/ });
  });
}

const fragmentText = fc.string({
  unit: fc.constantFrom(
    'Lamb Stew',
    'soup',
    'DESSERTS',
    ' with ',
    '牛肉面',
    'ข้าว',
    '12',
    '4.50',
    '$',
    '元',
    '(',
    ')',
    ' ',
    '   ',
    '...',
    ',',
    '-',
    'A = Gluten',
    'Large',
    '😀',
  ),
  minLength: 1,
  maxLength: 6,
});

const assertValidOrRejected = (buildCard) => {
  try {
    assert.equal(buildCard().droppedItemCount, 0);
  } catch (error) {
    if (error.code !== 'no_items') throw error;
  }
};

test('arbitrary text gives a valid card or no_items', () => {
  const rows = fc.array(fc.oneof(fragmentText, fc.string({ unit: 'grapheme' })));
  fc.assert(
    fc.property(rows, (texts) => assertValidOrRejected(() => buildFromText(texts))),
    PROPERTY_OPTIONS,
  );
});

test('an arbitrary layout gives a valid card or no_items', () => {
  const coordinate = fc.integer({ min: 0, max: 300 });
  const fields = fc.record({ size: fc.integer({ min: 1, max: 60 }), isVertical: fc.boolean() });
  const layouts = fc.array(fc.tuple(coordinate, coordinate, fragmentText, fields));
  const property = fc.property(layouts, fc.constantFrom('en', 'zh', 'th'), (lines, language) =>
    assertValidOrRejected(() => buildFromLines(lines, language)),
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
