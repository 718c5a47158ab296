import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { describeDish } from '../../cards/menu/lexicon/describeDish.js';
import { findAllergenNames } from '../../cards/menu/lexicon/findAllergenNames.js';

const describeName = (language, name, context) => describeDish({ name, language, ...context });

describe('printed and likely allergens', () => {
  test('marks a named ingredient as printed and a usual one as likely', () => {
    const { allergens, printedAllergens } = describeName('en', 'Tuna pizza');
    assert.deepEqual(
      { allergens, printedAllergens },
      { allergens: ['gluten', 'fish', 'milk'], printedAllergens: ['fish'] },
    );
  });

  test('does not mark an ingredient of the explanation as printed', () => {
    const { allergens, printedAllergens } = describeName('es', 'Ajoblanco');
    assert.ok(allergens.includes('nuts'));
    assert.deepEqual(printedAllergens, []);
  });

  test('marks an ingredient inside a named dish as printed', () => {
    assert.deepEqual(describeName('zh', '龙井虾仁').printedAllergens, ['crustaceans']);
  });

  test('reads the description', () => {
    const dish = describeName('de', 'Feldsalat', { description: 'mit Walnüssen und Ziegenkäse' });
    assert.deepEqual(dish.printedAllergens, ['milk', 'nuts']);
  });

  test('expects flour on fried fish', () => {
    assert.deepEqual(describeName('el', 'Γαύρος τηγανητός').allergens, ['gluten', 'fish']);
  });

  test('takes the kind of dish from the heading', () => {
    const dish = describeName('it', 'Zorblax', { heading: 'Le nostre pizze' });
    assert.deepEqual(dish.allergens, ['gluten', 'milk']);
  });

  test("adds a cuisine's seasoning to a savoury dish", () => {
    assert.ok(describeName('th', 'หมูทอด').allergens.includes('fish'));
  });

  test("adds no cuisine's seasoning to a drink", () => {
    assert.deepEqual(describeName('zh', '西瓜汁').allergens, []);
  });
});

describe('allergens that only seem present', () => {
  for (const [language, name, allergen] of [
    ['en', 'Spinach with nutmeg', 'nuts'],
    ['en', 'Roast butternut squash', 'milk'],
    ['en', 'Grilled eggplant', 'eggs'],
    ['en', 'Rice in coconut milk', 'milk'],
    ['en', 'Peanut butter', 'milk'],
    ['en', 'Oyster mushrooms', 'molluscs'],
    ['en', 'Water chestnuts', 'nuts'],
    ['en', 'Buckwheat', 'gluten'],
    ['en', 'Ginger beer', 'gluten'],
    ['en', 'Gluten-free pasta', 'gluten'],
    ['en', 'Brownie (gluten free)', 'gluten'],
    ['en', 'Vegan burger with cheese', 'milk'],
    ['fr', 'Salade sans noix', 'nuts'],
    ['fr', 'Sorbet noix de coco', 'nuts'],
    ['fr', 'Noix de Saint-Jacques', 'nuts'],
    ['de', 'Salat ohne Käse', 'milk'],
    ['de', 'Spinat mit Muskatnuss', 'nuts'],
    ['de', 'Glutenfreie Nudeln', 'gluten'],
    ['it', 'Pizza senza glutine', 'gluten'],
    ['tr', 'Hindistan cevizi', 'nuts'],
    ['zh', '鱼香豆腐', 'fish'],
    ['zh', '牛油果', 'milk'],
  ]) {
    test(`finds no ${allergen} in ${name}`, () => {
      assert.ok(!describeName(language, name).allergens.includes(allergen));
    });
  }
});

describe('claims that must not hide an allergen', () => {
  for (const [name, description, allergen] of [
    ['Pizza', 'gluten-free on request', 'gluten'],
    ['Pizza (gluten-free option)', null, 'gluten'],
    ['Pizza', 'gluten-free +2', 'gluten'],
    ['Pizza, not gluten-free', null, 'gluten'],
    ['Lasagne', 'with gluten-free bread', 'gluten'],
    ['Pancakes with vegan bacon', null, 'eggs'],
    ['Vegan or classic pizza', null, 'milk'],
    ['Lactose-free cheese', null, 'milk'],
    ['Salad without onion, with walnuts', null, 'nuts'],
    ['No. 5 Prawns', null, 'crustaceans'],
    ['No 5 Prawns', null, 'crustaceans'],
    ['No-bake cheesecake', null, 'milk'],
    ['Vegetarian noodles', 'in oyster sauce', 'molluscs'],
  ]) {
    test(`finds ${allergen} in ${[name, description].filter(Boolean).join(': ')}`, () => {
      assert.ok(describeName('en', name, { description }).allergens.includes(allergen));
    });
  }
});

describe('diet conflicts', () => {
  for (const [language, name, expected] of [
    ['en', 'Steamed broccoli', []],
    ['en', 'Vegan sausage', []],
    ['en', 'Figs with honey', ['vegan']],
    ['en', 'Vegetarian lasagne', ['vegan']],
    ['en', 'Steak & veg', ['vegetarian', 'vegan']],
    ['en', 'Chicken sausage', ['vegetarian', 'vegan']],
    ['en', 'Chicken bacon wrap', ['vegetarian', 'vegan', 'noPork']],
    ['de', 'Putenschnitzel', ['vegetarian', 'vegan']],
    ['tr', 'Izgara köfte', ['vegetarian', 'vegan']],
    ['it', 'Penne alla carbonara', ['vegetarian', 'vegan', 'noPork']],
    ['zh', '芹菜炒肉', ['vegetarian', 'vegan', 'noPork']],
    ['vi', 'Sườn cháy', ['vegetarian', 'vegan', 'noPork']],
  ]) {
    test(`${name} rules out ${expected.join(', ') || 'no diet'}`, () => {
      assert.deepEqual(describeName(language, name).dietConflicts, expected);
    });
  }
});

describe('findAllergenNames', () => {
  for (const [language, text, expected] of [
    ['de', 'Glutenhaltiges Getreide', ['gluten']],
    ['de', 'Eier und Eierzeugnisse', ['eggs']],
    ['de', 'Schalenfrüchte', ['nuts']],
    ['de', 'mit Farbstoff', []],
    ['es', 'Frutos de cáscara', ['nuts']],
    ['fr', 'Anhydride sulfureux et sulfites', ['sulphites']],
    ['it', 'Semi di sesamo', ['sesame']],
    ['nl', 'Weekdieren', ['molluscs']],
    ['ja', '小麦・卵・乳', ['gluten', 'eggs', 'milk']],
    ['en', 'Contains dairy, soya', ['soy', 'milk']],
    ['en', 'Gluten-free', []],
  ]) {
    test(`reads ${text}`, () => assert.deepEqual(findAllergenNames(text, language), expected));
  }
});
