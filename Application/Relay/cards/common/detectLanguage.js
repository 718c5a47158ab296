import { maxBy, partition, sumBy } from 'es-toolkit';
import { franc } from 'franc';
import { countMatches } from './countMatches.js';
import { foldText } from './foldText.js';
import { LANGUAGE_MARKERS } from './languageMarkers.js';

const DEFAULT_LANGUAGE = 'en';
const MAX_SAMPLE_LENGTH = 20_000;

// A bilingual page is in its local language; the English is the translation. These are the least
// amounts of another script, and of evidence for another language, that make a page bilingual.
const MIN_SCRIPT_TO_LATIN_RATIO = 0.25;
const MIN_LOCAL_TO_ENGLISH_RATIO = 0.4;

const MIN_KANA_SHARE = 0.08;
const MIN_MARKER_SCORE = 1.5;
const SINGLE_LETTER_WEIGHT = 0.25;
const SPELLING_WEIGHT = 0.5;
// Trigram statistics are unreliable on less text than this.
const MIN_TRIGRAM_TEXT_LENGTH = 300;

// `weight` is the number of Latin letters that one character is worth.
const SCRIPTS = [
  { language: 'zh', pattern: /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/gu, weight: 3 },
  { language: 'ko', pattern: /\p{sc=Hangul}/gu, weight: 3 },
  { language: 'th', pattern: /\p{sc=Thai}/gu, weight: 1 },
  // Greek letters that stand alone are mathematics.
  { language: 'el', pattern: /\p{sc=Greek}{3}/gu, weight: 3.5 },
];

const LANGUAGES_BY_ISO_639_3 = {
  deu: 'de',
  eng: 'en',
  fra: 'fr',
  ind: 'id',
  ita: 'it',
  nld: 'nl',
  por: 'pt',
  spa: 'es',
  tur: 'tr',
};

const MARKERS = Object.entries(LANGUAGE_MARKERS).map(([language, { spelling, words }]) => ({
  language,
  spelling,
  words: new Set(words.split(/\s+/)),
}));

const findBest = (candidates) => maxBy(candidates, ({ score }) => score);

const isJapanese = (text) =>
  countMatches(text, /[\p{sc=Hiragana}\p{sc=Katakana}円丼]/gu) >
  MIN_KANA_SHARE * countMatches(text, /\p{sc=Han}/gu);

const detectByScript = (text) => {
  const { language, score } = findBest(
    SCRIPTS.map((script) => ({
      ...script,
      score: script.weight * countMatches(text, script.pattern),
    })),
  );
  if (score <= MIN_SCRIPT_TO_LATIN_RATIO * countMatches(text, /\p{sc=Latin}/gu)) return null;
  return language === 'zh' && isJapanese(text) ? 'ja' : language;
};

const countWords = (text) => {
  const counts = new Map();
  for (const word of text.toLowerCase().match(/\p{sc=Latin}+/gu) ?? []) {
    counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return [...counts].map(([word, count]) => ({ word, folded: foldText(word), count }));
};

const scoreMarkers = (wordCounts, { spelling, words }) =>
  sumBy(wordCounts, ({ word, folded, count }) => {
    // The square root keeps one word that is repeated on every row from deciding alone.
    const weight = Math.sqrt(count);
    if (words.has(folded)) return word.length > 1 ? weight : SINGLE_LETTER_WEIGHT;
    return spelling.test(word) ? SPELLING_WEIGHT * weight : 0;
  });

const detectByMarkers = (text) => {
  const wordCounts = countWords(text);
  const scores = MARKERS.map((markers) => ({
    ...markers,
    score: scoreMarkers(wordCounts, markers),
  }));
  const [[english], others] = partition(scores, ({ language }) => language === 'en');
  const local = findBest(others);
  const minLocalScore = MIN_MARKER_SCORE + MIN_LOCAL_TO_ENGLISH_RATIO * english.score;
  if (local.score >= minLocalScore) return local.language;
  return english.score >= MIN_MARKER_SCORE ? 'en' : null;
};

const detectByTrigrams = (text) =>
  LANGUAGES_BY_ISO_639_3[
    franc(text, { only: Object.keys(LANGUAGES_BY_ISO_639_3), minLength: MIN_TRIGRAM_TEXT_LENGTH })
  ];

/** Returns the ISO 639-1 code of the supported language that best matches `text`. */
export const detectLanguage = (text) => {
  const sample = text.slice(0, MAX_SAMPLE_LENGTH).normalize('NFC');
  return (
    detectByScript(sample) ??
    detectByMarkers(sample) ??
    detectByTrigrams(sample) ??
    DEFAULT_LANGUAGE
  );
};
