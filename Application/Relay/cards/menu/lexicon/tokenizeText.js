import { sumBy } from 'es-toolkit';
import { getDataDirectory, LATIN_SCRIPT_LANGUAGES } from './languageRules.js';
import { getFullIndex } from './loadLexicon.js';
import { matchCharacters } from './matching/matchCharacters.js';
import { matchWords } from './matching/matchWords.js';
import { parseGloss } from './parseEnglish.js';
import { FUNCTION_ROLES } from './roles.js';

const MIN_NATIVE_SHARE = 0.6;
const MIN_FOREIGN_SHARE = 0.8;
const MIN_FOREIGN_TERM_LENGTH = 5;

const CJK = '\\p{Script=Han}\\p{Script=Hiragana}\\p{Script=Katakana}ー〆';
const UNSPACED_RUN = new RegExp(
  `(${[CJK, '\\p{Script=Hangul}', '\\p{Script=Thai}']
    .map((script) => `[${script}][${script} ]*`)
    .join('|')})`,
  'u',
);

export const countLetters = (text) => text.match(/\p{L}/gu)?.length ?? 0;

export const getRole = ({ entry }) => (entry ? parseGloss(entry.english).role : 'unknown');

const isContentToken = (token) => !FUNCTION_ROLES.includes(getRole(token));

export const countTokenLetters = (tokens) => sumBy(tokens, ({ text }) => countLetters(text));

/** Returns the share of the letters of `tokens`, function words aside, that the lexicon knows. */
export const computeKnownShare = (tokens) => {
  const contentTokens = tokens.filter(isContentToken);
  const knownLetterCount = countTokenLetters(contentTokens.filter(({ entry }) => entry));
  return knownLetterCount && knownLetterCount / countTokenLetters(contentTokens);
};

const selectUnspacedLanguage = (run, menuLanguage) => {
  if (/\p{Script=Hangul}/u.test(run)) return 'ko';
  if (/\p{Script=Thai}/u.test(run)) return 'th';
  if (menuLanguage === 'ja' || menuLanguage === 'zh') return menuLanguage;
  return /[ぁ-ヶ]/.test(run) ? 'ja' : 'zh';
};

const selectSpacedLanguage = (run, menuLanguage) => {
  if (/\p{Script=Greek}/u.test(run)) return 'el';
  const directory = getDataDirectory(menuLanguage);
  return LATIN_SCRIPT_LANGUAGES.find((code) => getDataDirectory(code) === directory) ?? 'en';
};

// English loanwords appear on menus in every language.
const matchWithLoanwords = (text, language, getIndex) =>
  matchWords(text, [...new Set([language, 'en'])].map(getIndex), { isApproximate: true });

const isConvincing = (tokens) =>
  computeKnownShare(tokens) >= MIN_FOREIGN_SHARE &&
  tokens.some(({ text, entry }) => entry && text.length >= MIN_FOREIGN_TERM_LENGTH);

/** Reads `text` in the menu's language, unless another language explains it clearly better. */
const readSpacedRun = (text, menuLanguage) => {
  const language = selectSpacedLanguage(text, menuLanguage);
  const tokens = matchWithLoanwords(text, language, getFullIndex);
  const readIn = (code) => ({
    text,
    language: code,
    tokens: matchWords(text, [getFullIndex(code)]),
  });

  const knownShare = computeKnownShare(tokens);
  const mayBeEnglish =
    language !== 'en' &&
    tokens.some(({ entry }) => entry?.language === 'en') &&
    !tokens.some(({ entry }) => entry?.language === language && entry.isSpeciality);
  if (mayBeEnglish) {
    const englishRun = readIn('en');
    if (knownShare > 0 && computeKnownShare(englishRun.tokens) >= knownShare) return englishRun;
  }
  if (knownShare < MIN_NATIVE_SHARE && countLetters(text) >= MIN_FOREIGN_TERM_LENGTH) {
    for (const code of LATIN_SCRIPT_LANGUAGES.filter((other) => other !== language)) {
      const run = readIn(code);
      if (isConvincing(run.tokens)) return run;
    }
  }
  return { text, language, tokens };
};

const readUnspacedRun = (text, menuLanguage) => {
  const language = selectUnspacedLanguage(text, menuLanguage);
  const tokens = matchCharacters(text, getFullIndex(language));
  return { text, language, tokens, isUnspaced: true };
};

// NFKC splits the Thai vowel sara am, which the data files hold composed.
const normalizeText = (text) => text.normalize('NFKC').replaceAll('\u0e4d\u0e32', '\u0e33');

/** Splits `text` by script into `{text, language, tokens}` runs. */
export const tokenizeRuns = (text, menuLanguage) =>
  normalizeText(text)
    .split(UNSPACED_RUN)
    .flatMap((run, index) => {
      if (!run.trim()) return [];
      return index % 2 ? readUnspacedRun(run, menuLanguage) : readSpacedRun(run, menuLanguage);
    });

export const tokenizeText = (text, menuLanguage) =>
  tokenizeRuns(text, menuLanguage).flatMap(({ tokens }) => tokens);

/** Tokenizes `text` like `run`, against the index that `getIndex` returns for its language. */
export const retokenizeText = (text, { language, isUnspaced }, getIndex) =>
  isUnspaced
    ? matchCharacters(text, getIndex(language))
    : matchWithLoanwords(text, language, getIndex);
