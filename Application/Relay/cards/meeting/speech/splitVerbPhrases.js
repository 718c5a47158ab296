import {
  createWordSet,
  NOMINATIVE_PRONOUNS,
  QUESTION_WORDS,
} from '../../common/english/functionWords.js';
import { isFiniteVerb } from '../../common/english/tagTokens.js';
import { joinWords } from '../../common/english/tokenize.js';
import { classifyVerb, startsWithTaskVerb } from '../classifyVerb.js';
import { cleanPhrase } from './cleanPhrase.js';

const CLAUSE_LOOKAHEAD = 5;

const CLAUSE_OPENERS = createWordSet(`
  because but so although though unless since whereas while otherwise which once whenever assuming
  hopefully depending`);
// Words after which a clause is the object of the task: "check if it works".
const COMPLEMENT_VERBS = createWordSet(`
  ask check see find know confirm verify test determine decide figure investigate tell remind sure
  ensure`);
const EMBEDDING_WORDS = new Set([
  ...QUESTION_WORDS,
  ...createWordSet('that whether if before after until as'),
]);
const PURPOSE_OPENER_PATTERN = /^(just (to|so|in)|in case|as (soon|long))\b/;
const NEW_CLAUSE_PATTERN = /^((i|we) (will|am|think|guess|mean|do not)|(it|there) (is|was))\b/;

const startsClause = (tokens) => {
  const clause = tokens.filter(({ partOfSpeech }) => partOfSpeech !== 'adverb');
  const [first, second] = clause;
  if (!first) return true;
  if (NOMINATIVE_PRONOUNS.has(first.word) || ['let', 'if', 'please'].includes(first.word))
    return true;
  if (first.partOfSpeech === 'auxiliary') return second?.partOfSpeech === 'pronoun';
  if (first.partOfSpeech === 'pronoun') return Boolean(second) && isFiniteVerb(second, 1, clause);
  const verbIndex = clause.findIndex(
    ({ partOfSpeech }) => !['determiner', 'adjective', 'noun'].includes(partOfSpeech),
  );
  return (
    verbIndex > 0 &&
    (clause[verbIndex].partOfSpeech === 'auxiliary' || /^needs?$/.test(clause[verbIndex].word))
  );
};

const takeWindow = (tokens, start) => tokens.slice(Math.max(0, start), start + CLAUSE_LOOKAHEAD);

const isPhraseEnd = (tokens, index) => {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  const [window, nextWindow] = [takeWindow(tokens, index), takeWindow(tokens, index + 1)];
  if (/[;:?!–]/.test(previous.suffix) || token.partOfSpeech === 'interjection') return true;

  const takesClause = takeWindow(tokens, index - CLAUSE_LOOKAHEAD).some(({ word }) =>
    COMPLEMENT_VERBS.has(word),
  );
  if (token.word === 'if' || token.word === 'when') return !takesClause;
  if (token.word === 'which' && !previous.suffix) {
    return !takesClause && (startsClause(nextWindow) || nextWindow[0].partOfSpeech === 'auxiliary');
  }
  if (CLAUSE_OPENERS.has(token.word) || PURPOSE_OPENER_PATTERN.test(joinWords(window))) return true;
  if (token.partOfSpeech === 'coordinator') {
    const changesSubject = nextWindow[0]?.word === 'then' && !classifyVerb(nextWindow.slice(1));
    return changesSubject || startsClause(nextWindow);
  }
  if (previous.suffix.includes(',')) {
    return token.word === 'supposed' || (!takesClause && startsClause(window));
  }
  if (takesClause || EMBEDDING_WORDS.has(previous.word)) return false;

  // After a noun or verb, a pronoun may start a dependent clause: "the notes we took".
  const mayBeDependent = ['noun', 'verb'].includes(previous.partOfSpeech);
  return mayBeDependent
    ? NEW_CLAUSE_PATTERN.test(joinWords(window))
    : NOMINATIVE_PRONOUNS.has(token.word);
};

/** Returns the index of the verb when another task starts at `index`: "[and then] book a room". */
const findCoordinatedVerb = (tokens, index) => {
  if (tokens[index].word !== 'and' && !tokens[index - 1].suffix.includes(',')) return -1;
  const verbIndex = tokens.findIndex(
    ({ word, partOfSpeech }, position) =>
      position >= index && word !== 'and' && partOfSpeech !== 'adverb',
  );
  if (verbIndex < 0 || index < 2) return -1;
  const phrase = tokens.slice(verbIndex, verbIndex + CLAUSE_LOOKAHEAD);
  const object = phrase.find(
    ({ partOfSpeech }, position) => position > 0 && partOfSpeech !== 'particle',
  );
  // "Print the form and sign it" is one task, and "the budget and schedule to Ana" has no verb.
  const hasOwnObject =
    /^(the|an?|your|our|my|some)$/.test(object?.word) || /^\p{Lu}./u.test(object?.text ?? '');
  const isVerb =
    startsWithTaskVerb(phrase) ||
    (classifyVerb(phrase) === 'other' && phrase[0].partOfSpeech === 'verb');
  return hasOwnObject && isVerb ? verbIndex : -1;
};

/** Cuts `predicate` at the end of its clause and returns one token list per coordinated task. */
export const splitVerbPhrases = (predicate) => {
  for (let index = 1; index < predicate.length; index += 1) {
    const verbIndex = findCoordinatedVerb(predicate, index);
    const phrase = predicate.slice(0, index);
    if (verbIndex >= 0)
      return [cleanPhrase(phrase), ...splitVerbPhrases(predicate.slice(verbIndex))];
    if (isPhraseEnd(predicate, index)) return [cleanPhrase(phrase)];
  }
  return [cleanPhrase(predicate)];
};
