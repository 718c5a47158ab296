import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { describeDish } from '../../cards/menu/lexicon/describeDish.js';

describe('category', () => {
  for (const [title, dish, expected] of [
    ['follows the last noun', { name: 'Beer battered cod' }, 'main'],
    ['ignores a garnish', { name: 'Pear tart with red wine' }, 'dessert'],
    ['treats a pancake with meat as a main', { name: 'Pancake with ham' }, 'main'],
    ['treats a plain staple as a side', { name: 'Steamed rice' }, 'side'],
    ['follows the heading', { name: 'Grilled prawns', heading: 'Starters' }, 'starter'],
    ['keeps a drink under a food heading', { name: 'Lemonade', heading: 'Mains' }, 'softDrink'],
    ['is null for an unknown name', { name: 'Zorblax' }, null],
  ]) {
    test(title, () => assert.equal(describeDish({ ...dish, language: 'en' }).category, expected));
  }
});

describe('reasons', () => {
  test('a named dish is a speciality on its own menu', () => {
    assert.equal(describeDish({ name: 'Cassoulet', language: 'fr' }).isLocalSpeciality, true);
  });

  test('a named dish is no speciality abroad', () => {
    assert.equal(describeDish({ name: 'Cassoulet', language: 'de' }).isLocalSpeciality, false);
  });

  test('a marker in the name makes a house special', () => {
    assert.equal(describeDish({ name: '招牌鸭', language: 'zh' }).isHouseSpecial, true);
  });

  test('a marker in the heading makes a house special', () => {
    const dish = { name: 'Merluza', heading: 'Especialidades de la casa', language: 'es' };
    assert.equal(describeDish(dish).isHouseSpecial, true);
  });

  test('the protein leads the main ingredients', () => {
    const { mainIngredients } = describeDish({ name: 'Leek and salmon pie', language: 'en' });
    assert.deepEqual(mainIngredients, ['salmon', 'leek']);
  });

  test("a garnish's method is not the dish's", () => {
    const dish = { name: 'Trout with roast potatoes', language: 'en' };
    assert.equal(describeDish(dish).cookingMethod, null);
  });

  test('chilli makes a dish spicy', () => {
    assert.equal(describeDish({ name: 'Gà xào ớt', language: 'vi' }).isSpicy, true);
  });
});
