import { dropRightWhile } from 'es-toolkit';
import { NON_CLASSIFYING_ADJECTIVES, VAGUE_NOUNS } from '../../common/english/functionWords.js';
import { isSpecificNoun } from '../../common/english/nounPhrases.js';
import { isFiniteVerb } from '../../common/english/tagTokens.js';
import { countMatchedTokens, joinWords } from '../../common/english/tokenize.js';
import { countContentWords, isSituated, removeDiscourseMarkers } from './clauses.js';
import { createDefinitionFact, MAX_TERM_TOKEN_COUNT, removeArticle } from './parseDefinition.js';

const MIN_DESCRIPTION_WORD_COUNT = 3;
// At this length a noun phrase can do with fewer content words.
const LONG_DESCRIPTION_TOKEN_COUNT = 6;
const MAX_DESCRIPTION_TOKEN_COUNT = 45;
const DESCRIPTION_OPENING_TOKEN_COUNT = 8;
// "When prices fall", "swelling of a joint".
const SHORT_DESCRIPTION_PATTERN =
  /^(whatever \S+|(when|what) (?!it |you |we )\S+|(the |an? )?(?!all|one|some|both)\S+ of|(each|every) \S+ in) \S/;
const TERM_PARTS_OF_SPEECH = ['noun', 'adjective'];

export const removeQuotes = (tokens) =>
  tokens.map((token) => ({ ...token, prefix: '', suffix: '' }));

/** Returns the term that `tokens` start with, or null. */
export const takeTerm = (tokens) => {
  const end = tokens.findIndex(
    ({ partOfSpeech, word, tags, prefix }, index) =>
      index > 0 &&
      (tokens[index - 1].suffix ||
        prefix === '(' ||
        !(
          TERM_PARTS_OF_SPEECH.includes(partOfSpeech) ||
          word === 'of' ||
          (tags.has('Verb') && index === tokens.length - 1)
        )),
  );
  const term = removeQuotes(end < 0 ? tokens : tokens.slice(0, end));
  const words = removeArticle(term);
  const isTerm =
    words.length > 0 &&
    term.length <= MAX_TERM_TOKEN_COUNT &&
    [words[0], words.at(-1)].every(({ partOfSpeech }) =>
      [...TERM_PARTS_OF_SPEECH, 'verb'].includes(partOfSpeech),
    );
  return isTerm ? term : null;
};

/** True when all of `tokens` could name a concept, unlike "a big problem" or "very nice". */
export const isConceptName = (tokens) => {
  const head = tokens.at(-1);
  return (
    takeTerm(tokens)?.length === tokens.length &&
    (isSpecificNoun(head) || (head.partOfSpeech === 'verb' && head.word.endsWith('ing'))) &&
    !tokens.some(({ word }) => NON_CLASSIFYING_ADJECTIVES.has(word) || VAGUE_NOUNS.has(word))
  );
};

const isDescriptive = (tokens) => {
  const minWordCount =
    MIN_DESCRIPTION_WORD_COUNT -
    (tokens.length >= LONG_DESCRIPTION_TOKEN_COUNT && !tokens.some(isFiniteVerb) ? 1 : 0);
  const hasContent =
    SHORT_DESCRIPTION_PATTERN.test(joinWords(tokens)) ||
    (countContentWords(tokens) >= minWordCount && tokens.some(isSpecificNoun));
  return (
    hasContent &&
    tokens.length <= MAX_DESCRIPTION_TOKEN_COUNT &&
    !tokens.at(-1).suffix.includes('?') &&
    !isSituated(tokens.slice(0, DESCRIPTION_OPENING_TOKEN_COUNT))
  );
};

// What follows a dash late in a spoken description is a digression.
const trimDescription = (tokens) => {
  const dashIndex = tokens.findIndex(
    ({ suffix, partOfSpeech }, index) =>
      index >= DESCRIPTION_OPENING_TOKEN_COUNT &&
      suffix.includes('–') &&
      partOfSpeech !== 'preposition',
  );
  const description = tokens.slice(
    countMatchedTokens(tokens, /^there (is|are) (?!not?\b)/),
    dashIndex + 1 || undefined,
  );
  return dropRightWhile(description, ({ word }) => word === 'into');
};

/** Defines `term` by the first of `candidates` that describes something without naming it. */
export const createNamingFact = (term, candidates, score) => {
  const modifier = removeArticle(term)[0].word;
  const description = candidates
    .map(removeDiscourseMarkers)
    .map(trimDescription)
    .find(isDescriptive);
  // "Found by Golgi" says where the Golgi body got its name, not what it is.
  const isCircular = description && joinWords(description).endsWith(` by ${modifier}`);
  return description && !isCircular
    ? createDefinitionFact({ term: removeQuotes(term), description, score })
    : null;
};
