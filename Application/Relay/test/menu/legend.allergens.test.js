import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildFromPages,
  buildFromText,
  createPage,
  getFieldByName,
  getPrices,
} from './menuFixtures.js';

const LETTER_LEGEND = ['', '', 'A = Gluten, L = Sellerie, M = Senf'];
const NUMBER_LEGEND = ['', '', '1. Glutine', '7. Latte', '9. Sedano', '10. Senape'];

const getPrintedAllergens = (card) => getFieldByName(card, 'printedAllergens');

for (const codes of ['(L, M)', 'L,M', '[l/m]']) {
  test(`resolves the codes "${codes}" through the legend`, () => {
    const card = buildFromText([`Rindergulasch ${codes}   14,50`, ...LETTER_LEGEND]);
    assert.deepEqual(getPrintedAllergens(card), { Rindergulasch: ['celery', 'mustard'] });
  });
}

test('tells two numeric codes from the price after them', () => {
  const [dish] = buildFromText(['Pollo arrosto 7,9   12,00', ...NUMBER_LEGEND]).dishes;
  assert.deepEqual([dish.price, dish.printedAllergens], ['12.00', ['milk', 'celery']]);
});

test('keeps a price that looks like two codes', () => {
  assert.deepEqual(getPrices(buildFromText(['Pollo arrosto 9,10', ...NUMBER_LEGEND])), {
    'Pollo arrosto': '9.10',
  });
});

test('resolves codes that are printed apart from the name', () => {
  const card = buildFromText(['Rindergulasch    L, M    14,50', ...LETTER_LEGEND]);
  assert.deepEqual(getPrintedAllergens(card), { Rindergulasch: ['celery', 'mustard'] });
});

test('uses a legend from another page', () => {
  const card = buildFromPages([
    createPage([[50, 100, 'Lamb Stew (N) 16.50']]),
    createPage([[50, 900, '(N) contains nuts']], { pageNumber: 2 }),
  ]);
  assert.deepEqual(getPrintedAllergens(card), { 'Lamb Stew': ['nuts'] });
});

test('does not guess the meaning of codes without a legend', () => {
  assert.deepEqual(getPrintedAllergens(buildFromText(['Rindergulasch (L, M)   14,50'])), {
    Rindergulasch: [],
  });
});

test('does not take numbered dishes for a legend', () => {
  const card = buildFromText([
    '1. Gluten Steak   9.00',
    '2. Fish Soup   7.00',
    '3. Egg Salad   6.00',
    '4. Lamb Chops (2)   15.00',
  ]);
  assert.deepEqual(getPrintedAllergens(card)['Lamb Chops (2)'], []);
});

test('a legend allergen rules out a diet', () => {
  const [dish] = buildFromText(['Verdure grigliate (7)   8,00', ...NUMBER_LEGEND]).dishes;
  assert.deepEqual(dish.dietConflicts, ['vegan']);
});

test('reads an allergen list below a dish', () => {
  const card = buildFromText(['Lamb Stew   16.50', 'Allergens: celery, mustard']);
  assert.deepEqual(getPrintedAllergens(card), { 'Lamb Stew': ['celery', 'mustard'] });
});

test('resolves a labelled list of codes below a dish', () => {
  const card = buildFromText(['Rindergulasch   14,50', 'Allergene: L, M', ...LETTER_LEGEND]);
  assert.deepEqual(getPrintedAllergens(card), { Rindergulasch: ['celery', 'mustard'] });
});

test('does not attribute the legend itself to the dish above it', () => {
  const card = buildFromText(['Rindergulasch   14,50', 'Allergene: A = Gluten, L = Sellerie']);
  assert.deepEqual(getPrintedAllergens(card), { Rindergulasch: [] });
});

test("applies a section's note to each of its dishes", () => {
  const { dishes } = buildFromText([
    'MAINS',
    'All served with sesame rice',
    '',
    'Lamb Stew   16.50',
    'Roast Duck   18.00',
  ]);
  assert.deepEqual(
    dishes.map(({ allergens }) => allergens.includes('sesame')),
    [true, true],
  );
});

test('an approximately matched word gives a likely allergen, not a printed one', () => {
  const [dish] = buildFromText(['Lamb with walmuts   16.50']).dishes;
  assert.deepEqual([dish.allergens, dish.printedAllergens], [['nuts'], []]);
});
