import { getDataDirectory, LANGUAGE_RULES } from './languageRules.js';
import { createTermIndex } from './matching/termIndex.js';
import { memoize } from './memoize.js';
import { readTable, splitTags, splitTerms } from './readTable.js';

const MIN_KANA_SPELLING_LENGTH = 3;

export const getEuropeanRows = memoize(() => readTable('european.tsv'));

const getEnglishEntries = memoize(() =>
  readTable('en/terms.tsv').flatMap((row) => {
    const facts = {
      role: row.role,
      contains: splitTags(row.contains),
      usually: splitTags(row.usually),
    };
    return splitTerms(row.terms).map((term) => ({
      ...facts,
      language: 'en',
      terms: [term],
      english: term,
    }));
  }),
);

const createEntry = ({ terms, english, usually, reading }, language, isSpeciality) => {
  // Any Japanese word may be printed in kana, but short readings have too many homophones.
  const isSpelling = language === 'ja' && reading.length >= MIN_KANA_SPELLING_LENGTH;
  return {
    language,
    terms: isSpelling ? [...splitTerms(terms), reading] : splitTerms(terms),
    english: english === '-' ? '' : english,
    usually: splitTags(usually),
    reading,
    isSpeciality,
  };
};

const getWordEntries = memoize((language) => {
  if (language === 'en') return getEnglishEntries();
  const sharedRows = LANGUAGE_RULES[language].isEuropean
    ? getEuropeanRows().map((row) => ({ terms: row[language], english: splitTerms(row.en)[0] }))
    : [];
  return [...readTable(`${getDataDirectory(language)}/words.tsv`), ...sharedRows].map((row) =>
    createEntry(row, language, false),
  );
});

const readDishEntries = (language) =>
  readTable(`${getDataDirectory(language)}/dishes.tsv`).map((row) =>
    createEntry(row, language, true),
  );

/** The words of `language` without its named dishes, for a word-by-word reading. */
export const getWordIndex = memoize((language) =>
  createTermIndex(getWordEntries(language), language),
);

/** The words and named dishes of `language`. */
export const getFullIndex = memoize((language) =>
  createTermIndex([...getWordEntries(language), ...readDishEntries(language)], language),
);

export const getHeadingIndex = memoize(() =>
  createTermIndex(
    readTable('en/headings.tsv').map((row) => ({ ...row, terms: splitTerms(row.terms) })),
    'en',
  ),
);
