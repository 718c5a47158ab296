import {
  ARTICLES,
  COPULAS,
  FILLER_ADVERBS,
  NOMINATIVE_PRONOUNS,
  NON_FINAL_WORDS,
  QUESTION_WORDS,
} from '../../common/english/functionWords.js';
import { isSpecificNoun } from '../../common/english/nounPhrases.js';
import { isFiniteVerb } from '../../common/english/tagTokens.js';
import { joinWords } from '../../common/english/tokenize.js';
import { TRAILING_PHRASE_PATTERN } from '../vocabulary/verbs.js';

const PREFERRED_TOKEN_COUNT = 20;
const MAX_TOKEN_COUNT = 24;
const DANGLING_PARTS_OF_SPEECH = ['coordinator', 'subordinator', 'interjection', 'symbol'];
const ABANDONED_ENDING_PATTERN = / (an?|the)$|^(that|which) (is|are)$/;

const shortenPhrase = (tokens) => {
  if (tokens.length <= MAX_TOKEN_COUNT) return tokens;
  const end = tokens
    .slice(0, MAX_TOKEN_COUNT)
    .findLastIndex(
      (token, index) =>
        index <= PREFERRED_TOKEN_COUNT &&
        token.partOfSpeech === 'noun' &&
        tokens[index + 1].partOfSpeech !== 'noun' &&
        tokens[index + 1].word !== 'of',
    );
  return tokens.slice(0, end < 0 ? PREFERRED_TOKEN_COUNT : end + 1);
};

const trimPhraseEnd = (tokens) => {
  const [trailingPhrase] = joinWords(tokens).match(TRAILING_PHRASE_PATTERN) ?? [];
  if (trailingPhrase) return trimPhraseEnd(tokens.slice(0, 1 - trailingPhrase.split(' ').length));

  const { word, partOfSpeech } = tokens.at(-1);
  if (ARTICLES.has(word) && tokens.length > 2 && tokens.at(-2).partOfSpeech === 'preposition')
    return trimPhraseEnd(tokens.slice(0, -2));
  const isDangling =
    NON_FINAL_WORDS.has(word) ||
    NOMINATIVE_PRONOUNS.has(word) ||
    (COPULAS.has(word) && !tokens.some((token) => QUESTION_WORDS.has(token.word))) ||
    DANGLING_PARTS_OF_SPEECH.includes(partOfSpeech) ||
    (word === 'that' && tokens.at(-2)?.partOfSpeech === 'noun' && tokens.length > 2);
  return isDangling && tokens.length > 1 ? trimPhraseEnd(tokens.slice(0, -1)) : tokens;
};

/** Drops the middle of "check the map and make one that is and print it". */
const removeAbandonedConjunct = (tokens) => {
  const end = tokens.findIndex(
    ({ word }, index) =>
      word === 'and' && ABANDONED_ENDING_PATTERN.test(joinWords(tokens.slice(index - 2, index))),
  );
  const start = tokens.findLastIndex(({ word }, index) => index < end && word === 'and');
  return start > 0 ? tokens.toSpliced(start, end - start) : tokens;
};

const isStrayLetter = ({ text }) => /^[b-z]$/.test(text);

// On a checklist, the "you" of "send you the file" would mean the reader.
const isDispensableRecipient = (tokens, index) =>
  index === 1 &&
  /^(send|email|forward|give) you (the|an?|my|our|some|that|those)$/.test(
    joinWords(tokens.slice(0, 3)),
  );

// "The folder thing"
const isHedgingNoun = (tokens, index) =>
  index > 1 && /^thingy?$/.test(tokens[index].word) && isSpecificNoun(tokens[index - 1]);

// "What we need to look at is the budget"
const isCleftCopula = (tokens, index) =>
  index === 2 && tokens[index].word === 'is' && tokens[1].partOfSpeech === 'preposition';

const isDispensable = (token, index, tokens) =>
  index > 0 &&
  (FILLER_ADVERBS.has(token.word) ||
    token.word === 'actual' ||
    isHedgingNoun(tokens, index) ||
    isCleftCopula(tokens, index) ||
    isStrayLetter(token) ||
    isDispensableRecipient(tokens, index) ||
    (token.word === 'and' && tokens[index + 1]?.word === 'including'));

// A comma after a noun may separate list items; any other comma marks a hesitation.
const removePauseMarks = (token, index, tokens) => {
  const mayEndListItem =
    index > 0 &&
    ['noun', 'adjective', 'number'].includes(token.partOfSpeech) &&
    tokens[index + 1]?.partOfSpeech !== 'preposition';
  return { ...token, suffix: token.suffix.replace(mayEndListItem ? /…|\.{3}/ : /[,…]|\.{3}/, '') };
};

// "Get that list" points back into the conversation; "Get the list" stands alone.
const replaceDemonstrative = (token, index, tokens) =>
  (/^th[eo]se$/.test(token.word) ||
    (token.word === 'that' && index === 1 && !tokens.slice(2).some(isFiniteVerb))) &&
  tokens.slice(index + 1, index + 2).some(isSpecificNoun)
    ? { ...token, text: 'the' }
    : token;

/** Edits the `tokens` of a spoken verb phrase down to a task of checklist length. */
export const cleanPhrase = (tokens) => {
  const fluentTokens = removeAbandonedConjunct(
    tokens.filter((token, index) => !isDispensable(token, index, tokens)),
  );
  return trimPhraseEnd(shortenPhrase(fluentTokens.map(removePauseMarks).map(replaceDemonstrative)));
};
