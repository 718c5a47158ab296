import { isHouseTerm } from './hasHouseMarker.js';
import { getHeadingIndex } from './loadLexicon.js';
import { matchWords } from './matching/matchWords.js';
import { parseTerms } from './parseEnglish.js';
import { countLetters, tokenizeRuns } from './tokenizeText.js';

const MAX_HEADING_LENGTH = 80;

const isSubject = (entry) => entry?.kind === 'section' || entry?.kind === 'food';

// Two foods with no "and" between them name a dish: "chicken soup".
const hasAdjacentFoods = (entries) =>
  entries
    .filter(({ kind }) => kind !== 'qualifier')
    .some(
      (entry, index, all) =>
        isSubject(entry) &&
        isSubject(all[index + 1]) &&
        entry.text !== all[index + 1].text &&
        [entry, all[index + 1]].every(({ category }) => category) &&
        [entry, all[index + 1]].some(({ kind }) => kind === 'food'),
    );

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
  if (subjects.length === 0 || hasAdjacentFoods(entries)) return null;
  return {
    category: subjects.find(({ category }) => category)?.category ?? null,
    isHouseSpecial: parseTerms(english).some(isHouseTerm),
    isAlsoDish: subjects.every(({ kind }) => kind === 'food'),
  };
};
