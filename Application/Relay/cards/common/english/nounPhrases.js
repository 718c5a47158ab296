import { NON_CLASSIFYING_ADJECTIVES, VAGUE_NOUNS } from './functionWords.js';

const MAX_NOUN_PHRASE_TOKEN_COUNT = 4;

export const isCapitalized = ({ text }) => /^\p{Lu}\p{Ll}/u.test(text);

const isNominal = ({ partOfSpeech, word }) =>
  (partOfSpeech === 'noun' || partOfSpeech === 'adjective') &&
  !NON_CLASSIFYING_ADJECTIVES.has(word);

/** Joins "Treaty" and "Ghent" around "of", since half a name is no term. */
const joinNameParts = (phrases, tokens) => {
  const joined = [];
  for (const phrase of phrases) {
    const previous = joined.at(-1);
    const isSameName =
      previous?.end === phrase.start - 1 &&
      tokens[previous.end].word === 'of' &&
      [tokens[previous.end - 1], tokens[phrase.start]].every(isCapitalized);
    if (isSameName) previous.end = phrase.end;
    else joined.push(phrase);
  }
  return joined;
};

/** True for a noun that identifies something, as opposed to "thing" or "Friday". */
export const isSpecificNoun = ({ partOfSpeech, word, tags }) =>
  partOfSpeech === 'noun' &&
  word.length > 1 &&
  !VAGUE_NOUNS.has(word) &&
  (!tags.has('Date') || word === 'minutes');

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
  return joinNameParts(phrases, tokens);
};
