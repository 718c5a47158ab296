import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { TARGET_LANGUAGES } from '@pocketcue/contract/languages.js';
import { describeDish } from '../../cards/menu/lexicon/describeDish.js';

const translateName = (language, name, targetLanguage = 'en') =>
  describeDish({ name, language, targetLanguage }).translatedName;

const testTranslations = (cases) => {
  for (const [title, language, name, expected] of cases) {
    test(title, () => assert.equal(translateName(language, name), expected));
  }
};

describe('word order', () => {
  testTranslations([
    ['reverses a genitive', 'fr', 'Filet de bar grillé', 'Grilled sea bass fillet'],
    ['puts a flavour before its dish', 'it', 'Risotto ai funghi', 'Mushroom risotto'],
    ['puts a garnish after the meat', 'fr', 'Lapin aux olives', 'Rabbit with olives'],
    [
      'keeps a method with its noun',
      'es',
      'Pollo con verduras asadas',
      'Chicken with roast vegetables',
    ],
    ['leads with a Chinese verb', 'zh', '芦笋炒虾仁', 'Stir-fried shrimp with asparagus'],
    ['moves a Chinese shape before its noun', 'zh', '鸭丝', 'Shredded duck'],
    ['moves a final Japanese method', 'ja', 'ほっけの塩焼き', 'Salt-grilled Atka mackerel'],
    ['shares a head between nouns', 'ja', 'たことトマトのサラダ', 'Octopus and tomato salad'],
    ['reads Korean', 'ko', '연어구이', 'Grilled salmon'],
    ['reads Thai', 'th', 'ข้าวผัดปู', 'Crab fried rice'],
    ['reads Vietnamese', 'vi', 'Mực xào gừng', 'Stir-fried squid with ginger'],
    ['reads Indonesian', 'id', 'Bebek bakar', 'Grilled duck'],
    ['reads Malay', 'ms', 'Sup ketam', 'Crab soup'],
    ['reads Greek capitals', 'el', 'ΧΤΑΠΟΔΙ ΣΧΑΡΑΣ', 'Grilled octopus'],
    ['appends a complement', 'pt', 'Sopa do dia', 'Soup of the day'],
    ['does not make a drink of a flavouring', 'fr', 'Poire au vin rouge', 'Pear with red wine'],
    ['explains a named dish', 'pt', 'Caldo verde', 'Kale and potato soup with chorizo'],
    ['states a repeated noun once', 'fr', 'Pavé de rumsteck', 'Rump steak'],
  ]);
});

describe('matching', () => {
  testTranslations([
    ['splits a German compound', 'de', 'Kürbiscremesuppe', 'Pumpkin cream soup'],
    ['removes a linking element', 'nl', 'Uiensoep', 'Onion soup'],
    ['keeps the unknown part of a compound', 'de', 'Räubersalat', 'Räuber salad'],
    ['removes Turkish suffixes', 'tr', 'Mantarlı Tavuk Çorbası', 'Mushroom and chicken soup'],
    ['undoes a Turkish consonant change', 'tr', 'Patlıcan Kebabı', 'Eggplant kebab'],
    ['keeps a short stem whole', 'es', 'Boquerones fritos', 'Fried anchovies'],
    ['removes a Dutch diminutive', 'nl', 'Sliptongetjes', 'Sole'],
    ['ignores missing accents', 'fr', 'PUREE DE CELERI', 'Celery purée'],
    ['reads an umlaut spelled with e', 'de', 'Haehnchen', 'Chicken'],
    ['prefers the word with the printed marks', 'vi', 'Kem dứa', 'Pineapple ice cream'],
    ['reads traditional characters', 'zh', '紅燒鴨麵', 'Red-braised duck noodles'],
    ['prefers the longer first term', 'zh', '牛肉丝', 'Shredded beef'],
    ['repairs an inserted space', 'de', 'Kartof feln', 'Potatoes'],
    ['ignores spaces between characters', 'zh', '羊 肉 汤', 'Lamb soup'],
    ['treats katakana as hiragana', 'ja', 'エビ', 'Shrimp'],
    ['reads a final term', 'ja', 'バニラアイス', 'Vanilla ice cream'],
    ['reads the same term elsewhere', 'ja', 'アイスミルク', 'Iced milk'],
    ['finds no short word inside an unknown one', 'ja', 'メイカーズ', 'メイカーズ'],
    ['repairs confused letters', 'it', 'P0llo arr0sto', 'Roast chicken'],
    ['repairs a dropped letter', 'es', 'Mejilones', 'Mussels'],
    ['repairs a dropped space', 'fr', 'Saumonfumé', 'Smoked salmon'],
    [
      'repairs one character of a named dish',
      'zh',
      '蚂蚁上村',
      'Glass noodles with spicy minced pork',
    ],
    ['keeps an unknown word', 'it', 'Zuppa Zorblax', 'Zorblax soup'],
    ['keeps an unknown name', 'fr', 'Le petit Zorblax Quux', 'Le petit Zorblax Quux'],
  ]);
});

describe('mixed languages', () => {
  testTranslations([
    ['keeps an English name', 'en', "Mom's BIG Burger", "Mom's BIG Burger"],
    ['keeps an English name on another menu', 'de', 'Chicken Wings', 'Chicken Wings'],
    ['translates a foreign name on an English menu', 'en', 'Branzino al forno', 'Baked sea bass'],
    ['explains loanwords', 'en', 'Lamb Korma', 'Lamb Korma (mild creamy lamb curry)'],
    ['prefers a printed translation', 'zh', '羊肉汤 Winter Lamb Broth', 'Winter Lamb Broth'],
    ['states a bilingual name once', 'tr', 'Domates Çorbası / Tomato Soup', 'Tomato soup'],
  ]);
});

describe('target languages', () => {
  const EXPECTED_NAMES = {
    en: ['Tomato and egg soup', 'Steamed sea bass with ginger'],
    fr: ['Soupe de tomate et œuf', 'Bar (à la vapeur) avec gingembre'],
    de: ['Suppe mit Tomate und Ei', 'Wolfsbarsch (gedämpft) mit Ingwer'],
    es: ['Sopa de tomate y huevo', 'Lubina (al vapor) con jengibre'],
    it: ['Zuppa di pomodoro e uovo', 'Branzino (al vapore) con zenzero'],
    pt: ['Sopa de tomate e ovo', 'Robalo (a vapor) com gengibre'],
    nl: ['Soep met tomaat en ei', 'Zeebaars (gestoomd) met gember'],
  };

  for (const target of TARGET_LANGUAGES) {
    test(`translates into ${target}`, () => {
      assert.deepEqual(
        [translateName('zh', '番茄鸡蛋汤', target), translateName('th', 'ปลากะพงนึ่งขิง', target)],
        EXPECTED_NAMES[target],
      );
    });
  }

  test('elides a French preposition', () => {
    assert.equal(translateName('en', 'Rack of lamb', 'fr'), "Carré d'agneau");
  });

  test('keeps a name that is already in the target language', () => {
    assert.equal(translateName('fr', 'Coq au vin', 'fr'), 'Coq au vin');
  });

  test('uses English for any other target', () => {
    assert.equal(translateName('de', 'Lachs', 'sv'), 'Salmon');
  });
});
