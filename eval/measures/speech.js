import { foldText } from '@pocketcue/relay/cards/common/foldText.js';
import { distance } from 'fastest-levenshtein';
import { computePercent, foldForComparison } from './common.js';

const FILLERS = new Set(['ah', 'eh', 'er', 'erm', 'hm', 'hmm', 'mhm', 'mm', 'uh', 'um']);
const UNSPACED_LANGUAGES = new Set(['ja', 'th', 'zh']);
const MAX_FAITHFUL_ERROR_RATE = 0.5;

// Numbers are not normalized: "1455" for a reference's "fourteen fifty-five" is three errors.
const splitIntoWords = (text) =>
  foldText(text)
    .split(/[\s\p{Pd}]+/u)
    .map(foldForComparison)
    .filter((word) => word && !FILLERS.has(word));

const splitIntoCharacters = (text) => [...foldForComparison(text)];

/** Edit distance between two token lists, computed on strings of one character per token. */
const countErrors = (expectedTokens, actualTokens) => {
  const distinctTokens = [...new Set([...expectedTokens, ...actualTokens])];
  const codes = new Map(distinctTokens.map((token, index) => [token, String.fromCharCode(index)]));
  const encodeTokens = (tokens) => tokens.map((token) => codes.get(token)).join('');
  return distance(encodeTokens(expectedTokens), encodeTokens(actualTokens));
};

export const countCase = (expected, result) => {
  const splitText = UNSPACED_LANGUAGES.has(expected.language)
    ? splitIntoCharacters
    : splitIntoWords;
  const expectedTokens = splitText(expected.text);
  const errorCount = countErrors(expectedTokens, splitText(result?.transcript ?? ''));
  if (expected.language === 'en') return { wordCount: expectedTokens.length, errorCount };

  const isHallucination =
    Boolean(result?.transcript) && errorCount > MAX_FAITHFUL_ERROR_RATE * expectedTokens.length;
  return { nonEnglishCount: 1, hallucinationCount: Number(isHallucination) };
};

export const computeMeasures = (counters) => ({
  wordErrorRate: computePercent(counters.errorCount, counters.wordCount),
  hallucinationRate: computePercent(counters.hallucinationCount, counters.nonEnglishCount),
});
