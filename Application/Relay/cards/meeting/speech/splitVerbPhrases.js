import {
  COPULAS,
  createWordSet,
  FILLER_ADVERBS,
  NON_FINAL_WORDS,
  QUESTION_WORDS,
} from '../../common/english/functionWords.js';
import { isFiniteVerb } from '../../common/english/tagTokens.js';
import { joinWords } from '../../common/english/tokenize.js';
import { classifyVerb, startsWithTaskVerb } from '../classifyVerb.js';

const PREFERRED_TOKEN_COUNT = 20;
const MAX_TOKEN_COUNT = 24;
const CLAUSE_LOOKAHEAD = 5;

const CLAUSE_OPENERS = createWordSet(`
  because but so although though unless since whereas while otherwise which once whenever`);
const NOMINATIVE_PRONOUNS = createWordSet('i we he she they');
// Words after which a clause is the object of the task: "check if it works".
const COMPLEMENT_VERBS = createWordSet(`
  ask check see find know confirm verify test determine decide figure investigate tell remind sure
  ensure`);
const EMBEDDING_WORDS = new Set([
  ...QUESTION_WORDS,
  ...createWordSet('that whether if before after until as'),
]);
const TRAILING_PHRASE_PATTERN =
  / (as well|too|also|(?<!(before|by|until) )then|please|though|again|first|now|maybe|probably|for (me|us|you)|or (something|whatever|so)( like that)?|and (stuff|things|everything|so on)( like that)?|i (think|guess|suppose|hope)|as (always|usual)|a (little )?bit|at some point|if possible|sir|ma'am|guys|(right )?after this|that is it|(and|or) \S+ (if|whether) \S+ (will|can|is))$/;
const DANGLING_PARTS_OF_SPEECH = ['coordinator', 'subordinator', 'interjection', 'symbol'];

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

const isPhraseEnd = (tokens, index) => {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  const lookAhead = (start) => tokens.slice(start, start + CLAUSE_LOOKAHEAD);
  if (/[;:?!–]/.test(previous.suffix) || token.partOfSpeech === 'interjection') return true;

  const takesClause = tokens
    .slice(Math.max(0, index - 5), index)
    .some(({ word }) => COMPLEMENT_VERBS.has(word));
  if (['if', 'when', 'which'].includes(token.word) && takesClause) return false;
  if (token.word === 'which' && !previous.suffix)
    return startsClause(lookAhead(index + 1)) || tokens[index + 1].partOfSpeech === 'auxiliary';
  if (CLAUSE_OPENERS.has(token.word) || ['if', 'when'].includes(token.word)) return true;
  if (/^(just (to|so|in)|in case|as (soon|long))$/.test(joinWords(tokens.slice(index, index + 2))))
    return true;
  if (token.partOfSpeech === 'coordinator') {
    const changesSubject =
      tokens[index + 1]?.word === 'then' && !classifyVerb(lookAhead(index + 2));
    return changesSubject || startsClause(lookAhead(index + 1));
  }
  if (previous.suffix.includes(','))
    return token.word === 'supposed' || (!takesClause && startsClause(lookAhead(index)));

  // After a noun, a pronoun starts a relative clause: "the notes we took".
  const isEmbedded =
    takesClause ||
    EMBEDDING_WORDS.has(previous.word) ||
    ['noun', 'verb'].includes(previous.partOfSpeech);
  const isNewPromise = /^(i|we) (will|am|think|guess|mean|do not)\b/.test(
    joinWords(lookAhead(index)),
  );
  if (isNewPromise) return !EMBEDDING_WORDS.has(previous.word) && !takesClause;
  return NOMINATIVE_PRONOUNS.has(token.word) && !isEmbedded;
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
  /^(send|email|forward) you (the|an?|my|our|some|that|those)$/.test(joinWords(tokens.slice(0, 3)));

const cleanPhrase = (tokens) => {
  const fluentTokens = tokens
    .filter(
      ({ word }, index) =>
        index === 0 ||
        !(
          FILLER_ADVERBS.has(word) ||
          isStrayLetter(tokens[index]) ||
          isDispensableRecipient(tokens, index)
        ),
    )
    .map((token, index) => {
      const isListComma = index > 0 && ['noun', 'adjective', 'number'].includes(token.partOfSpeech);
      return { ...token, suffix: token.suffix.replace(isListComma ? /…|\.{3}/ : /[,…]|\.{3}/, '') };
    });
  return trimPhraseEnd(shortenPhrase(fluentTokens));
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
