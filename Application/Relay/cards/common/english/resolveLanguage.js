import { detectLanguage } from '../detectLanguage.js';
import { isCommonWord } from './lexicon.js';

const SAMPLE_LENGTH = 20_000;
const MIN_ENGLISH_LETTER_SHARE = 0.5;

const countLetters = (words) => words.join('').length;

/**
 * Returns the one language whose grammar applies to `pages`. Trigram detection mistakes terse
 * English notes for other languages, so the share of everyday English words decides first.
 */
export const resolveLanguage = (pages) => {
  const sample = pages
    .flatMap(({ lines }) => lines.map(({ text }) => text))
    .join('\n')
    .slice(0, SAMPLE_LENGTH);
  const words = sample.toLowerCase().match(/\p{L}{2,}/gu) ?? [];
  const isEnglish =
    countLetters(words.filter(isCommonWord)) >= MIN_ENGLISH_LETTER_SHARE * countLetters(words);
  return isEnglish ? 'en' : detectLanguage(sample);
};
