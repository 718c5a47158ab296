import { getHeadingIndex } from './loadLexicon.js';
import { matchWords } from './matching/matchWords.js';
import { parseTerms } from './parseEnglish.js';
import { countLetters, tokenizeRuns } from './tokenizeText.js';

const MAX_HEADING_LENGTH = 80;

const isSubject = (entry) => entry?.kind === 'section' || entry?.kind === 'food';

// A food directly before another subject names a dish: "chicken soup", "lamb chops".
const namesDish = (entries) =>
  entries
    .filter(({ kind }) => kind !== 'qualifier')
    .some((entry, index, all) => {
      const next = all[index + 1];
      return entry.kind === 'food' && Boolean(next?.category) && entry.text !== next.text;
    });

// "Grilled dishes" is a title, whereas "grilled fish" is not.
const hasStrayMethod = (entries) =>
  entries.some(({ kind }) => kind === 'method') &&
  !entries.some(({ kind, category }) => kind === 'section' && !category);

const translateWordByWord = (text, language) =>
  tokenizeRuns(text, language)
    .map((run) =>
      run.language === 'en'
        ? run.text
        : run.tokens.map((token) => token.entry?.english ?? token.text).join(' '),
    )
    .join(', ');

const matchHeadingEntries = (english) => {
  const tokens = matchWords(english, [getHeadingIndex()], { isApproximate: true }).filter(
    ({ text, entry }) => entry || countLetters(text) > 0,
  );
  if (!tokens.every(({ entry }) => entry)) return undefined;
  return tokens.map(({ text, entry }) => ({ ...entry, text: text.toLowerCase() }));
};

/**
 * Returns `{category, isHouseSpecial, isAlsoDish}` when the whole of `text` is a section title,
 * and null otherwise. `isAlsoDish` marks a title that could be ordered too, such as "Coffee".
 */
export const recognizeHeading = (text, language) => {
  if (text.length > MAX_HEADING_LENGTH) return null;
  const english = translateWordByWord(text, language);
  const entries = matchHeadingEntries(english) ?? matchHeadingEntries(text) ?? [];
  const subjects = entries.filter(isSubject);
  if (subjects.length === 0 || namesDish(entries) || hasStrayMethod(entries)) return null;
  return {
    category: subjects.find(({ category }) => category)?.category ?? null,
    isHouseSpecial: parseTerms(english).some(({ role }) => role === 'house'),
    isAlsoDish: subjects.every(({ kind }) => kind === 'food'),
  };
};
