import { memoize, once } from 'es-toolkit';
import { getDataDirectory, LANGUAGE_RULES } from './languageRules.js';
import { createTermIndex } from './matching/termIndex.js';
import { readTable, splitTags, splitTerms } from './readTable.js';

const MIN_KANA_SPELLING_LENGTH = 3;

const getEuropeanRows = once(() => readTable('european.tsv'));

const getEnglishEntries = once(() =>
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
  const sharedRows = LANGUAGE_RULES[language].isEuropean
    ? getEuropeanRows().map((row) => ({ terms: row[language], english: splitTerms(row.en)[0] }))
    : [];
  const rows = [...readTable(`${getDataDirectory(language)}/words.tsv`), ...sharedRows];
  return rows.map((row) => createEntry(row, language, false));
});

const readDishEntries = (language) =>
  readTable(`${getDataDirectory(language)}/dishes.tsv`).map((row) =>
    createEntry(row, language, true),
  );

const listVocabulary = (language) => [
  ...(language === 'en' ? getEnglishEntries() : []),
  ...getWordEntries(language),
];

/** The English terms in which every gloss is written. */
export const getTermIndex = once(() => createTermIndex(getEnglishEntries(), 'en'));

/** The English loanwords and dish names that need an explanation. */
export const getLoanwordIndex = once(() =>
  createTermIndex([...getWordEntries('en'), ...readDishEntries('en')], 'en'),
);

/** The words of `language` without its named dishes, for a word-by-word reading. */
export const getWordIndex = memoize((language) =>
  createTermIndex(listVocabulary(language), language),
);

/** The named dishes and the words of `language`. */
export const getFullIndex = memoize((language) =>
  createTermIndex([...listVocabulary(language), ...readDishEntries(language)], language),
);

/** The rows of european.tsv by their English terms. */
export const getEuropeanIndex = once(() =>
  createTermIndex(
    getEuropeanRows().map((row) => ({ terms: splitTerms(row.en), translations: row })),
    'en',
  ),
);

export const getHeadingIndex = once(() =>
  createTermIndex(
    readTable('en/headings.tsv').map((row) => ({ ...row, terms: splitTerms(row.terms) })),
    'en',
  ),
);
