import { getMode } from './collections.js';
import { guessMenuLanguage } from './lexicon/guessMenuLanguage.js';

export const NON_LATIN_LANGUAGES = ['el', 'ja', 'ko', 'th', 'zh'];
const NON_ENGLISH_CURRENCIES = ['BRL', 'CHF', 'EUR', 'IDR', 'MXN', 'MYR', 'TRY', 'VND'];

/** The script identifies the non-Latin languages. Food vocabulary separates the others. */
export const detectMenuLanguage = (pages) => {
  const pageLanguage = getMode(pages.map(({ language }) => language));
  if (NON_LATIN_LANGUAGES.includes(pageLanguage)) return pageLanguage;

  const texts = pages.flatMap(({ lines }) => lines.map(({ text }) => text));
  return guessMenuLanguage(texts) ?? pageLanguage;
};

/**
 * English descriptions can outweigh the local names. Where the currency shows that the restaurant is
 * not in an English-speaking country, the names alone decide.
 */
export const refineMenuLanguage = (language, items) => {
  const isAbroad = items.some(({ currency }) => NON_ENGLISH_CURRENCIES.includes(currency));
  if (language !== 'en' || !isAbroad) return language;
  return guessMenuLanguage(items.map(({ name }) => name)) ?? language;
};
