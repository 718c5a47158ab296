import {
  ARTICLES,
  DEMONSTRATIVES,
  FILLER_ADVERBS,
  POSSESSIVES,
  VAGUE_NOUNS,
} from '../../common/english/functionWords.js';
import { convertToInfinitive, isDictionaryWord } from '../../common/english/lexicon.js';
import { isSpecificNoun } from '../../common/english/nounPhrases.js';
import { isFiniteVerb } from '../../common/english/tagTokens.js';
import { joinTokens, joinWords } from '../../common/english/tokenize.js';
import { DISCOURSE_OPENER_PATTERN, TAG_QUESTION_PATTERN } from '../vocabulary/english.js';

const MAX_SUBJECT_TOKEN_COUNT = 8;
const MAX_OPENER_TOKEN_COUNT = 7;
const SUBJECT_PARTS_OF_SPEECH = ['determiner', 'adjective', 'noun', 'number', 'preposition'];
const CONTENT_PARTS_OF_SPEECH = ['noun', 'verb', 'adjective', 'number'];

export const countContentWords = (tokens) =>
  tokens.filter(
    ({ partOfSpeech, word }) =>
      CONTENT_PARTS_OF_SPEECH.includes(partOfSpeech) && !VAGUE_NOUNS.has(word),
  ).length;

/** Returns the number of tokens that `pattern`, which ends in a space, matches at the start. */
export const countMatchedTokens = (tokens, pattern) =>
  (joinWords(tokens.slice(0, MAX_OPENER_TOKEN_COUNT)).match(pattern)?.[0].split(' ').length ?? 1) -
  1;

const removeOpeners = (tokens) => {
  const openerLength = countMatchedTokens(tokens, DISCOURSE_OPENER_PATTERN);
  const isModifier = /^(right|first|well)$/.test(tokens[0]?.word) && !tokens[0].suffix;
  const isQuestion = tokens[0]?.word === 'what' && tokens.at(-1).suffix.includes('?');
  return openerLength > 0 && !isModifier && !isQuestion
    ? removeOpeners(tokens.slice(openerLength))
    : tokens;
};

const findMainVerb = (tokens) =>
  tokens.findIndex((token, index) => index > 0 && isFiniteVerb(token, index, tokens));

const startsMainClause = (tokens) => {
  const verbIndex = findMainVerb(tokens.slice(0, MAX_SUBJECT_TOKEN_COUNT));
  return verbIndex > 0 && !['verb', 'auxiliary'].includes(tokens[0].partOfSpeech);
};

const isClauseBoundary = (tokens, index) => {
  if (/[;–]/.test(tokens[index - 1].suffix)) return startsMainClause(tokens.slice(index));
  if (!['and', 'but', 'so'].includes(tokens[index].word) || tokens[index + 1]?.word === 'that')
    return false;
  const next = tokens[index + 1];
  const isMarked =
    tokens[index - 1].suffix === ',' ||
    next?.partOfSpeech === 'pronoun' ||
    DEMONSTRATIVES.has(next?.word);
  return isMarked && startsMainClause(tokens.slice(index + 1));
};

/** Splits the `tokens` of a sentence into main clauses, without "so", "actually" and "right?". */
export const splitClauses = (sentenceTokens) => {
  const hasTag =
    TAG_QUESTION_PATTERN.test(sentenceTokens.at(-1)?.word) && sentenceTokens.at(-2)?.suffix === ',';
  const tokens = sentenceTokens
    .slice(0, hasTag ? -1 : undefined)
    .filter(({ word }) => !FILLER_ADVERBS.has(word));
  const clauses = [[]];
  for (const [index, token] of tokens.entries()) {
    if (index > 0 && isClauseBoundary(tokens, index) && findMainVerb(clauses.at(-1)) > 0)
      clauses.push([]);
    clauses.at(-1).push(token);
  }
  return clauses.map(removeOpeners).filter((clause) => clause.length > 0);
};

/** Splits `clause` into `{subject, predicate}` if its subject makes sense alone; otherwise null. */
export const splitSubject = (clause) => {
  const verbIndex = findMainVerb(clause);
  const subject = clause.slice(0, Math.max(verbIndex, 0));
  const isNounPhrase = subject.every(
    ({ partOfSpeech, word, tags, suffix }) =>
      (SUBJECT_PARTS_OF_SPEECH.includes(partOfSpeech) ||
        word === 'and' ||
        tags.has('Gerund') ||
        subject.length === 1) &&
      !DEMONSTRATIVES.has(word) &&
      !POSSESSIVES.has(word) &&
      !/[,:]/.test(suffix),
  );
  const isSelfContained =
    isNounPhrase &&
    subject.length <= MAX_SUBJECT_TOKEN_COUNT &&
    subject.some((token) => isSpecificNoun(token) || token.partOfSpeech === 'verb') &&
    subject[0].partOfSpeech !== 'preposition';
  return isSelfContained ? { subject, predicate: clause.slice(verbIndex) } : null;
};

/** Returns the text of `tokens` for the middle of a sentence: only a name keeps its capital. */
export const joinMidSentence = (tokens) => {
  const [first, second] = tokens;
  const isName =
    !ARTICLES.has(first.word) &&
    (!isDictionaryWord(first.word) ||
      first.tags.has('ProperNoun') ||
      /^\p{Lu}/u.test(second?.text ?? '') ||
      /^.\p{Lu}/u.test(first.text));
  return joinTokens(isName ? tokens : tokens.with(0, { ...first, text: first.word }));
};

/** Turns a statement into the word order of a question: "do clouds form", "was Rome founded". */
export const invertClause = ({ subject, predicate }) => {
  const [verb, ...rest] = predicate;
  const isLexical =
    verb.partOfSpeech === 'verb' ||
    (/^ha(s|ve|d)$/.test(verb.word) && !['verb', 'auxiliary'].includes(rest[0]?.partOfSpeech));
  if (!isLexical) return `${verb.word} ${joinMidSentence(subject)} ${joinTokens(rest)}`.trim();

  const isPast = verb.tags.has('PastTense') || verb.word === 'had';
  const isSingular = /[^s]s$/.test(verb.word);
  const auxiliary = isPast ? 'did' : isSingular ? 'does' : 'do';
  const infinitive = auxiliary === 'do' ? verb.word : convertToInfinitive(verb.word);
  return `${auxiliary} ${joinMidSentence(subject)} ${infinitive} ${joinTokens(rest)}`.trim();
};
