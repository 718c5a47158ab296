import nlp from 'compromise/two';
import { correctTags } from './correctTags.js';
import * as functionWords from './functionWords.js';
import { isCommonWord } from './lexicon.js';
import { tokenize } from './tokenize.js';

// The tagger's time grows faster than the length of a sentence.
const MAX_BATCH_TOKEN_COUNT = 100;

const CLOSED_CLASSES = [
  ['determiner', functionWords.DETERMINERS],
  ['pronoun', functionWords.PRONOUNS],
  ['auxiliary', functionWords.AUXILIARIES],
  ['preposition', functionWords.PREPOSITIONS],
  ['particle', functionWords.PARTICLES],
  ['coordinator', functionWords.COORDINATORS],
  ['subordinator', functionWords.SUBORDINATORS],
  ['interjection', functionWords.INTERJECTIONS],
  ['adverb', functionWords.createWordSet('not now then also well maybe again too less else')],
];
const OPEN_CLASSES = [
  ['number', 'Value'],
  ['verb', 'Verb'],
  ['adjective', 'Adjective'],
  ['adverb', 'Adverb'],
  ['interjection', 'Expression'],
];

const getPartOfSpeech = ({ text, word }, tags, previousToken) => {
  if (!/[\p{L}\p{N}]/u.test(text)) return 'symbol';
  if (/^[-+<>~$€£]?\d[\d.,]*%?$/.test(text)) return 'number';
  if (['US', 'IT', 'WHO'].includes(text)) return 'noun';
  if (
    /^ok(ay)?$/.test(word) &&
    functionWords.AUXILIARIES.has(previousToken?.word) &&
    !previousToken.suffix
  )
    return 'adjective';
  const closedClass = CLOSED_CLASSES.find(([, words]) => words.has(word));
  if (closedClass) return closedClass[0];

  return OPEN_CLASSES.find(([, tag]) => tags.has(tag))?.[0] ?? 'noun';
};

const tagBatch = (tokens) => {
  // Without inner punctuation, each token is exactly one term for the tagger.
  const words = tokens.map(({ text }) => text.replace(/'s$|[^\p{L}\p{N}]/gu, '') || 'and');
  const sentence = words.map(
    (word, index) => word + (/[,;:]/.test(tokens[index].suffix) ? ',' : ''),
  );
  const terms = nlp(sentence.join(' '))
    .termList()
    .filter((term) => term.text);
  return tokens.map((token, index) => {
    const tags = terms[index]?.tags ?? new Set();
    return { ...token, tags, partOfSpeech: getPartOfSpeech(token, tags, tokens[index - 1]) };
  });
};

/** Adds a coarse `partOfSpeech` and the tagger's set of `tags` to the tokens of one sentence. */
export const tagTokens = (tokens) => {
  const taggedTokens = [];
  for (let start = 0; start < tokens.length; start += MAX_BATCH_TOKEN_COUNT) {
    taggedTokens.push(...tagBatch(tokens.slice(start, start + MAX_BATCH_TOKEN_COUNT)));
  }
  return correctTags(taggedTokens);
};

export const tagText = (text) => tagTokens(tokenize(text));

export const isFiniteVerb = ({ partOfSpeech, tags, word }, index, tokens) => {
  if (tokens[index - 1]?.word === 'to') return false;
  if (partOfSpeech === 'auxiliary') return !word.startsWith('be');
  return partOfSpeech === 'verb' && !tags.has('Gerund');
};

/** True for a capitalized word that is a known given name or surname, or no English word at all. */
export const isPersonName = ({ text, word, tags, partOfSpeech }) =>
  /^\p{Lu}\p{Ll}[\p{L}-]*$/u.test(text) &&
  !tags.has('Date') &&
  partOfSpeech !== 'interjection' &&
  (tags.has('Person') || !isCommonWord(word));
