import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MENU_LANGUAGES, TARGET_LANGUAGES } from '@pocketcue/contract/languages.js';
import { isSubset } from 'es-toolkit';
import fc from 'fast-check';
import { buildOrderPhrase } from '../../cards/menu/lexicon/buildOrderPhrase.js';
import { describeDish } from '../../cards/menu/lexicon/describeDish.js';
import { getDataDirectory } from '../../cards/menu/lexicon/languageRules.js';
import { readTable, splitTerms } from '../../cards/menu/lexicon/readTable.js';

const OPTIONS = { seed: 7, numRuns: 500 };
const SEPARATORS = ['', ' ', ' ', ', ', ' (', ') ', ' & ', ' / ', '-', ' de ', ' with ', ' no '];

const createDishArbitrary = (language) => {
  const terms = [
    ...['words', 'dishes'].flatMap((name) =>
      readTable(`${getDataDirectory(language)}/${name}.tsv`),
    ),
    ...readTable('european.tsv').map((row) => ({ terms: row[language] })),
  ].flatMap((row) => splitTerms(row.terms));
  const term = fc.nat(terms.length - 1).map((index) => terms[index]);
  const word = fc.oneof(term, term, term, fc.string({ unit: 'grapheme', maxLength: 4 }));
  const text = fc
    .array(fc.tuple(word, fc.constantFrom(...SEPARATORS)), { maxLength: 6 })
    .map((pairs) => pairs.flat().join('').trim());
  return fc.record({
    name: text.filter(Boolean),
    description: fc.option(text),
    heading: fc.option(text),
    language: fc.constant(language),
    targetLanguage: fc.constantFrom(...TARGET_LANGUAGES),
  });
};

const dishArbitrary = fc.oneof(...MENU_LANGUAGES.map(createDishArbitrary));

const assertForAllDishes = (predicate) => fc.assert(fc.property(dishArbitrary, predicate), OPTIONS);

test('any name has a translation', () => {
  assertForAllDishes((dish) => /^(?!.*undefined).*\S/s.test(describeDish(dish).translatedName));
});

test('printed allergens are among the allergens', () => {
  assertForAllDishes((dish) => {
    const { allergens, printedAllergens } = describeDish(dish);
    return isSubset(allergens, printedAllergens);
  });
});

test('the food share is a fraction', () => {
  assertForAllDishes((dish) => {
    const { foodShare } = describeDish(dish);
    return foodShare >= 0 && foodShare <= 1;
  });
});

test('a transliteration has only Latin letters', () => {
  assertForAllDishes(
    (dish) => !/(?!\p{sc=Latin})\p{L}/u.test(buildOrderPhrase(dish).phraseTranslit ?? ''),
  );
});

test('the end of a very long description is read', () => {
  const description = `${'filet de '.repeat(5000)}homard`;
  const { allergens } = describeDish({ name: 'Zorblax', description, language: 'fr' });
  assert.deepEqual(allergens, ['crustaceans']);
});
