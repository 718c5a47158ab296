import { VAGUE_NOUNS } from './functionWords.js';

const MAX_NOUN_PHRASE_TOKEN_COUNT = 4;

const isNominal = ({ partOfSpeech }) => partOfSpeech === 'noun' || partOfSpeech === 'adjective';

/** True for a noun that identifies something, as opposed to "thing" or "Friday". */
export const isSpecificNoun = ({ partOfSpeech, word, tags }) =>
  partOfSpeech === 'noun' && word.length > 1 && !VAGUE_NOUNS.has(word) && !tags.has('Date');

/** Returns `{start, end}` for each run of modifiers and nouns that ends in a specific noun. */
export const findNounPhrases = (tokens) => {
  const phrases = [];
  let start = 0;
  for (const [index, token] of tokens.entries()) {
    const next = tokens[index + 1];
    if (!isNominal(token)) {
      start = index + 1;
    } else if (!next || !isNominal(next) || /[^']/.test(token.suffix) || next.prefix) {
      const length = tokens.slice(start, index + 1).findLastIndex(isSpecificNoun) + 1;
      const end = start + length;
      if (length > 0)
        phrases.push({ start: Math.max(start, end - MAX_NOUN_PHRASE_TOKEN_COUNT), end });
      start = index + 1;
    }
  }
  return phrases;
};
