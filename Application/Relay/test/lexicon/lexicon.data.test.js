import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ALLERGENS } from '@pocketcue/contract/dietary.js';
import { MENU_LANGUAGES } from '@pocketcue/contract/languages.js';
import { difference, uniq } from 'es-toolkit';
import { getDataDirectory } from '../../cards/menu/lexicon/languageRules.js';
import { simplifyChinese } from '../../cards/menu/lexicon/matching/keys.js';
import { readTable, splitTags, splitTerms } from '../../cards/menu/lexicon/readTable.js';

const TAGS = [...ALLERGENS, 'meat', 'pork', 'honey', 'chilli'];

const readRows = (directory) =>
  ['words', 'dishes'].flatMap((name) => readTable(`${directory}/${name}.tsv`));

const listTerms = (rows) => rows.flatMap(({ terms }) => splitTerms(terms));

const findDuplicates = (terms) =>
  terms.toSorted().filter((term, index, all) => term === all[index + 1]);

const findUnknownTags = (rows) =>
  difference(
    rows.flatMap(({ contains, usually }) => [contains, usually].flatMap(splitTags)),
    TAGS,
  );

describe('English terms', () => {
  const rows = readTable('en/terms.tsv');

  test('are listed once', () => assert.deepEqual(findDuplicates(listTerms(rows)), []));

  test('use known tags', () => assert.deepEqual(findUnknownTags(rows), []));
});

for (const directory of uniq(MENU_LANGUAGES.map(getDataDirectory))) {
  describe(`data/${directory}`, () => {
    const rows = readRows(directory);

    test('lists each term once', () => assert.deepEqual(findDuplicates(listTerms(rows)), []));

    test('uses known tags', () => assert.deepEqual(findUnknownTags(rows), []));

    test('glosses every row', () =>
      assert.deepEqual(
        rows.filter((row) => !row.english),
        [],
      ));
  });
}

test('every European row is complete', () => {
  assert.deepEqual(
    readTable('european.tsv').filter((row) => !Object.values(row).every(Boolean)),
    [],
  );
});

test('Chinese terms are simplified', () => {
  assert.deepEqual(
    listTerms(readRows('zh')).filter((term) => simplifyChinese(term) !== term),
    [],
  );
});

test('every term in kanji or Thai has a reading', () => {
  const needsReading = ({ terms, reading }) => !reading && /[\p{sc=Han}\p{sc=Thai}]/u.test(terms);
  assert.deepEqual([...readRows('ja'), ...readRows('th')].filter(needsReading), []);
});
