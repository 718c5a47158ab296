import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { guessMenuLanguage } from '../../cards/menu/lexicon/guessMenuLanguage.js';
import { measureFoodShare } from '../../cards/menu/lexicon/measureFoodShare.js';
import { recognizeHeading } from '../../cards/menu/lexicon/recognizeHeading.js';

describe('recognizeHeading', () => {
  for (const [language, text, expected] of [
    ['en', 'SOUPS & SALADS', 'soup'],
    ['en', 'From the Grill', 'main'],
    ['en', 'Appetlzers', 'starter'],
    ['fr', 'Nos entrées froides', 'starter'],
    ['fr', 'Vins rouges', 'alcohol'],
    ['de', 'Alkoholfreie Getränke', 'softDrink'],
    ['de', 'Nudelgerichte', 'main'],
    ['es', 'Postres caseros', 'dessert'],
    ['it', 'Secondi di pesce', 'main'],
    ['pt', 'Pratos de carne', 'main'],
    ['nl', 'Bijgerechten', 'side'],
    ['tr', 'ÇORBALAR', 'soup'],
    ['el', 'ΟΡΕΚΤΙΚΑ', 'starter'],
    ['zh', '海鲜类', 'main'],
    ['zh', '凉菜 Cold Dishes', 'starter'],
    ['ja', 'お飲み物', 'softDrink'],
    ['ko', '주류', 'alcohol'],
    ['th', 'ของหวาน', 'dessert'],
    ['vi', 'Món khai vị', 'starter'],
    ['vi', 'Các món nướng', null],
    ['id', 'Aneka Minuman', 'softDrink'],
  ]) {
    test(`gives ${text} the category ${expected}`, () => {
      assert.equal(recognizeHeading(text, language).category, expected);
    });
  }

  for (const [language, text] of [
    ['en', 'Chicken Soup'],
    ['en', 'Grilled Fish'],
    ['en', 'Lamb Chops'],
    ['en', 'Main Street'],
    ['fr', 'Soupe de poisson'],
    ['zh', '牛肉面'],
  ]) {
    test(`rejects ${text}`, () => assert.equal(recognizeHeading(text, language), null));
  }

  test('marks a title that can also be ordered', () => {
    assert.equal(recognizeHeading('Coffee', 'en').isAlsoDish, true);
  });

  test('marks a section of house specials', () => {
    assert.equal(recognizeHeading("Chef's Specials", 'en').isHouseSpecial, true);
  });
});

describe('measureFoodShare', () => {
  test('is 1 for a dish', () => assert.equal(measureFoodShare('Truite aux amandes', 'fr'), 1));

  test('is 0 for an address', () => assert.equal(measureFoodShare('12 avenue Foch', 'fr'), 0));

  test('is 0 for adjectives', () => assert.equal(measureFoodShare('Little Green House', 'en'), 0));
});

describe('guessMenuLanguage', () => {
  for (const [expected, lines] of [
    ['en', ['Spaghetti with clams', 'Mushroom risotto', 'Roast chicken', 'Tiramisu']],
    ['fr', ['Truite aux amandes', 'Lapin à la moutarde']],
    ['de', ['Forelle mit Mandeln', 'Linsensuppe']],
    ['nl', ['Kabeljauw met prei', 'Eend met kersen']],
    ['es', ['Trucha con almendras', 'Conejo al ajillo']],
    ['pt', ['Truta com amêndoas', 'Coelho grelhado']],
    ['it', ['Trota alle mandorle', 'Coniglio al forno']],
    ['tr', ['Kuzu pirzola', 'Domates çorbası']],
    ['vi', ['Mực xào gừng', 'Cơm chiên trứng']],
    ['id', ['Bebek goreng', 'Cumi bakar', 'Es jeruk']],
    ['ms', ['Itik goreng', 'Sotong bakar', 'Limau ais']],
    [null, ['Zorblax 12', 'Quux 14']],
  ]) {
    test(`guesses ${expected}`, () => assert.equal(guessMenuLanguage(lines), expected));
  }

  test('counts compounds as evidence', () => {
    assert.equal(guessMenuLanguage(['Linsensuppe', 'Gurkensalat']), 'de');
  });

  test('prefers the local language of a bilingual menu', () => {
    const lines = ['Coelho grelhado', 'Grilled rabbit with herbs', 'Polvo assado', 'Roast octopus'];
    assert.equal(guessMenuLanguage(lines), 'pt');
  });
});
