import { createWordSet, MODALS } from './functionWords.js';
import { canBeNoun, isIrregularPast } from './lexicon.js';

// Determiners that are never pronouns, so that no verb follows them.
const NOUN_MARKERS = createWordSet('a an the my your our their its every');
const PLURAL_NOUN_GOVERNORS = createWordSet('are were of many few several two three four five');
const BARE_INFINITIVE_GOVERNORS = new Set([
  ...MODALS,
  ...createWordSet('let make makes help helps do does did and'),
]);

const followsNounMarker = (tokens, index) => {
  const previous = tokens[index - 1];
  return (
    previous?.suffix === '' &&
    (NOUN_MARKERS.has(previous.word) || (previous.word === 'some' && index > 1))
  );
};

const isModifying = (tokens, index) =>
  !/[.;:?!]/.test(tokens[index].suffix) &&
  !/^(next|today|tomorrow)$/.test(tokens[index + 1]?.word) &&
  ['noun', 'adjective', 'number', 'coordinator'].includes(tokens[index + 1]?.partOfSpeech);

const followsNoun = (tokens, index) =>
  tokens[index - 1]?.partOfSpeech === 'noun' && !tokens[index - 1].suffix;

const isCertainVerb = (token) =>
  Boolean(token) && (/^(are|were|have)$/.test(token.word) || isIrregularPast(token.word));

// In order. Each rule changes a token's part of speech `from` one `to` another.
const CORRECTIONS = [
  // "the revised budget"
  { from: 'verb', to: 'adjective', applies: followsNounMarker },
  // "a variable", "the executive"
  {
    from: 'adjective',
    to: 'noun',
    applies: (tokens, index) => followsNounMarker(tokens, index) && !isModifying(tokens, index),
  },
  // "Ana's pull request"
  {
    from: 'verb',
    to: 'noun',
    applies: (tokens, index) =>
      followsNoun(tokens, index) &&
      tokens[index - 1].word.endsWith("'s") &&
      tokens[index].tags.has('Infinitive'),
  },
  // Only "the minutes" are a document; other minutes are an amount of time.
  {
    from: 'noun',
    to: 'number',
    applies: (tokens, index) =>
      tokens[index].word === 'minutes' &&
      !/^(the|our|meeting|draft)$|'s$/.test(tokens[index - 1]?.word),
  },
  // "load testing is", "about load testing."
  {
    from: 'verb',
    to: 'noun',
    applies: (tokens, index) =>
      tokens[index].tags.has('Gerund') &&
      followsNoun(tokens, index) &&
      !followsNounMarker(tokens, index - 1) &&
      !tokens[index - 1].tags.has('Plural') &&
      (tokens[index].suffix !== '' || tokens[index + 1]?.partOfSpeech === 'auxiliary'),
  },
  // "two more headsets", "are just proteins"
  {
    from: 'verb',
    to: 'noun',
    applies: (tokens, index) => {
      const governor = tokens[index - (tokens[index - 1]?.partOfSpeech === 'adverb' ? 2 : 1)];
      return (
        /[^s]s$/.test(tokens[index].word) &&
        governor?.suffix === '' &&
        PLURAL_NOUN_GOVERNORS.has(governor.word)
      );
    },
  },
  // "House prices fell" is no imperative.
  {
    from: 'verb',
    to: 'noun',
    applies: (tokens, index) =>
      index === 0 &&
      canBeNoun(tokens[0].word) &&
      /[^s]s$/.test(tokens[1]?.word) &&
      isCertainVerb(tokens[2]),
  },
  // "the water cycle": a verb would agree with the singular noun before it.
  {
    from: 'verb',
    to: 'noun',
    applies: (tokens, index) =>
      followsNoun(tokens, index) &&
      !/[sai]$/.test(tokens[index - 1].word) &&
      !tokens[index - 1].tags.has('Plural') &&
      tokens[index].tags.has('Infinitive') &&
      canBeNoun(tokens[index].word) &&
      tokens[index + 1]?.partOfSpeech !== 'determiner' &&
      !tokens
        .slice(Math.max(0, index - 4), index)
        .some(({ word }) => BARE_INFINITIVE_GOVERNORS.has(word)),
  },
  // "bread prices rose", "test results are"
  {
    from: 'verb',
    to: 'noun',
    applies: (tokens, index) =>
      followsNoun(tokens, index) &&
      canBeNoun(tokens[index].word) &&
      !tokens[index].suffix &&
      isCertainVerb(tokens[index + 1]),
  },
  {
    from: 'noun',
    to: 'verb',
    applies: (tokens, index) =>
      followsNoun(tokens, index) &&
      tokens[index - 1].word.endsWith('s') &&
      !tokens[index - 1].word.endsWith("'s") &&
      isIrregularPast(tokens[index].word),
  },
];

/** Corrects the tagger where English grammar rules its choice out. */
export const correctTags = (taggedTokens) =>
  CORRECTIONS.reduce(
    (tokens, { from, to, applies }) =>
      tokens.map((token, index) =>
        token.partOfSpeech === from && applies(tokens, index)
          ? { ...token, partOfSpeech: to }
          : token,
      ),
    taggedTokens,
  );
