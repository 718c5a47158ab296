import { getMode } from './collections.js';
import { guessMenuLanguage } from './lexicon/guessMenuLanguage.js';

export const NON_LATIN_LANGUAGES = ['el', 'ja', 'ko', 'th', 'zh'];

/** The script identifies the non-Latin languages. Food vocabulary separates the others. */
export const detectMenuLanguage = (pages) => {
  const pageLanguage = getMode(pages.map(({ language }) => language));
  if (NON_LATIN_LANGUAGES.includes(pageLanguage)) return pageLanguage;

  const texts = pages.flatMap(({ lines }) => lines.map(({ text }) => text));
  return guessMenuLanguage(texts) ?? pageLanguage;
};
