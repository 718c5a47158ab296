import { LANGUAGE_RULES } from '../languageRules.js';
import { splitCompound, splitPartialCompound } from './splitCompound.js';
import { getWordKeys, joinKeys } from './termIndex.js';

const MAX_FRAGMENT_COUNT = 2;
const MAX_WORD_LENGTH = 40;
const MIN_CERTAIN_COMPOUND_LENGTH = 10;
const WORD_OR_PUNCTUATION =
  /(?<word>(?:\d[.,/](?=\d)|[\p{L}\p{M}\p{N}%])+)|[,;:.!()[\]/&+|·•、。・【】–—]|(?<=\s)-(?=\s)/gu;
const ENGLISH_BY_PUNCTUATION = {
  '&': 'and',
  '+': 'and',
  '/': '/',
  '(': '(',
  '[': '(',
  '【': '(',
  ')': ')',
  ']': ')',
  '】': ')',
};

/** Returns the longest term that starts at word `start`, as `{entry, length}`. */
const findLongestTerm = (wordKeys, start, index) => {
  const isKnown = ({ folded }) => index.folded.has(folded);
  let match;
  let keys;
  for (let length = 1; start + length <= wordKeys.length; length += 1) {
    const nextKeys = wordKeys[start + length - 1];
    if (!nextKeys || (length > MAX_FRAGMENT_COUNT && !index.stemPrefixes.has(keys.stem))) break;
    keys = keys ? joinKeys(keys, nextKeys) : nextKeys;
    const inflected = index.stems.get(keys.stem);
    // OCR may split a word in two, but two known words stay apart: "poire au" is not "poireau".
    if (!inflected && length > 1 && [wordKeys[start], nextKeys].every(isKnown)) continue;
    const uninflected = index.exact.get(keys.exact) ?? index.folded.get(keys.folded);
    const entry = uninflected ?? inflected;
    if (entry) match = { entry, length, isInflected: !uninflected };
  }
  return match;
};

const selectBetterMatch = (best, match) => {
  if (!best || !match) return best ?? match;
  if (match.length !== best.length) return match.length > best.length ? match : best;
  return best.isInflected && !match.isInflected ? match : best;
};

// One word that shares only its stem with a term that needs a phrase to translate may be unrelated.
const isUncertainInflection = ({ entry, length, isInflected }) =>
  isInflected && length === 1 && entry.english?.includes(' ');

const matchApproximately = (text, index) => {
  const { folded } = getWordKeys(text, index.language);
  const createTokens = (entry) => entry && [{ text, entry, isUncertain: true }];
  return (
    createTokens(index.findByShape(folded)) ??
    splitCompound(text, index) ??
    createTokens(index.findWithinOneEdit(folded)) ??
    splitPartialCompound(text, index)
  );
};

const matchUnlistedWord = (text, index, isApproximate) => {
  const { hasCompounds } = LANGUAGE_RULES[index.language];
  const mayMatch = isApproximate || (hasCompounds && text.length >= MIN_CERTAIN_COMPOUND_LENGTH);
  if (!mayMatch || text.length > MAX_WORD_LENGTH) return [{ text }];
  const tokens = (isApproximate ? matchApproximately : splitCompound)(text, index) ?? [{ text }];
  if (!hasCompounds) return tokens;
  return tokens.map((token, partIndex) => ({ ...token, continuesCompound: partIndex > 0 }));
};

/**
 * Splits space-separated `text` into `{text, entry}` tokens; an unknown span has no entry. The
 * longest term of any of `indexes` wins, and only the first index is searched approximately.
 */
export const matchWords = (text, indexes, { isApproximate = false } = {}) => {
  const pieces = [...text.matchAll(WORD_OR_PUNCTUATION)];
  const words = pieces.map((piece) => (piece[0] === '&' ? 'and' : piece.groups.word));
  const wordKeysByIndex = indexes.map(({ language }) =>
    words.map((word) => word && getWordKeys(word, language)),
  );
  const sliceText = (first, last) =>
    text.slice(pieces[first].index, pieces[last].index + pieces[last][0].length);

  const tokens = [];
  let unknownStart = null;
  for (let start = 0; start < pieces.length;) {
    const [pieceText] = pieces[start];
    const match = indexes
      .map((index, position) => findLongestTerm(wordKeysByIndex[position], start, index))
      .reduce(selectBetterMatch);

    let nextTokens = [{ text: pieceText }];
    if (match) {
      const text = sliceText(start, start + match.length - 1);
      nextTokens = [{ text, entry: match.entry, isUncertain: isUncertainInflection(match) }];
    } else if (!pieces[start].groups.word) {
      const english = ENGLISH_BY_PUNCTUATION[pieceText] ?? ',';
      const role = english === 'and' ? 'conjunction' : 'punctuation';
      nextTokens = [{ text: pieceText, entry: { english, role, contains: [], usually: [] } }];
    } else {
      nextTokens = matchUnlistedWord(pieceText, indexes[0], isApproximate);
    }

    const isUnknown = nextTokens.every(({ entry }) => !entry);
    if (isUnknown && unknownStart !== null) tokens.at(-1).text = sliceText(unknownStart, start);
    else tokens.push(...nextTokens);
    unknownStart = isUnknown ? (unknownStart ?? start) : null;
    start += match?.length ?? 1;
  }
  return tokens;
};
