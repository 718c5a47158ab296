import {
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
  const isDangling =
    NON_FINAL_WORDS.has(word) ||
    NOMINATIVE_PRONOUNS.has(word) ||
    (COPULAS.has(word) && !tokens.some((token) => QUESTION_WORDS.has(token.word))) ||
    DANGLING_PARTS_OF_SPEECH.includes(partOfSpeech) ||
    (word === 'that' && tokens.at(-2)?.partOfSpeech === 'noun' && tokens.length > 2);
  return isDangling && tokens.length > 1 ? trimPhraseEnd(tokens.slice(0, -1)) : tokens;
};

const isStrayLetter = ({ text }) => /^[b-z]$/.test(text);

// On a checklist, the "you" of "send you the file" would mean the reader.
const isDispensableRecipient = (tokens, index) =>
  index === 1 &&
  /^(send|email|forward|give) you (the|an?|my|our|some|that|those)$/.test(
    joinWords(tokens.slice(0, 3)),
  );

const isDispensable = (token, index, tokens) =>
  index > 0 &&
  (FILLER_ADVERBS.has(token.word) ||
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
  index === 1 &&
  /^(that|those|these)$/.test(token.word) &&
  tokens.slice(2, 3).some(isSpecificNoun) &&
  !tokens.slice(2).some(isFiniteVerb)
    ? { ...token, text: 'the' }
    : token;

/** Edits the `tokens` of a spoken verb phrase down to a task of checklist length. */
export const cleanPhrase = (tokens) => {
  const fluentTokens = tokens.filter((token, index) => !isDispensable(token, index, tokens));
  return trimPhraseEnd(shortenPhrase(fluentTokens.map(removePauseMarks).map(replaceDemonstrative)));
};
