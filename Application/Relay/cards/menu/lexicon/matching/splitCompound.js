import { LANGUAGE_RULES } from '../languageRules.js';
import { getWordKeys } from './termIndex.js';

const MIN_COMPOUND_PART_LENGTH = 3;
// Other languages only join words where OCR drops a space, so a split needs more evidence.
const MIN_JOINED_WORD_LENGTH = 4;
const MIN_PARTIAL_MATCH_LENGTH = 5;
const MIN_UNKNOWN_PART_LENGTH = 3;

// The stem lookup also removes linking elements: "Schweins-", "Rinder-", "kippen-".
const findPart = (text, index) => {
  const keys = getWordKeys(text, index.language);
  const entry = index.exact.get(keys.exact) ?? index.folded.get(keys.folded);
  if (entry || text.length < MIN_JOINED_WORD_LENGTH) return entry;
  return index.stems.get(keys.stem);
};

/** Element N holds the fewest known parts that spell `word` from offset N on, or undefined. */
const splitSuffixes = (word, index) => {
  const { hasCompounds } = LANGUAGE_RULES[index.language];
  const minLength = hasCompounds ? MIN_COMPOUND_PART_LENGTH : MIN_JOINED_WORD_LENGTH;
  const splits = [];
  splits[word.length] = [];
  for (let start = word.length - minLength; start >= 0; start -= 1) {
    for (let end = word.length; end >= start + minLength; end -= 1) {
      if (!splits[end] || splits[start]?.length <= splits[end].length + 1) continue;
      const text = word.slice(start, end);
      const entry = findPart(text, index);
      if (entry) splits[start] = [{ text, entry }, ...splits[end]];
    }
  }
  return splits;
};

/** Splits `word` into known parts, or returns undefined. */
export const splitCompound = (word, index) => splitSuffixes(word, index)[0];

/** Splits `word` into an unknown part and a known beginning or end, or returns undefined. */
export const splitPartialCompound = (word, index) => {
  if (!LANGUAGE_RULES[index.language].hasCompounds) return undefined;
  const suffixSplits = splitSuffixes(word, index);
  const maxLength = word.length - MIN_UNKNOWN_PART_LENGTH;
  for (let length = maxLength; length >= MIN_PARTIAL_MATCH_LENGTH; length -= 1) {
    const parts = suffixSplits[word.length - length];
    if (parts?.[0].text.length >= MIN_JOINED_WORD_LENGTH) {
      return [{ text: word.slice(0, -length) }, ...parts];
    }
    const entry = findPart(word.slice(0, length), index);
    if (entry) return [{ text: word.slice(0, length), entry }, { text: word.slice(length) }];
  }
  return undefined;
};
