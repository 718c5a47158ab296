import {
  ARTICLES,
  DEMONSTRATIVES,
  FILLER_ADVERBS,
  POSSESSIVES,
  VAGUE_NOUNS,
} from '../../common/english/functionWords.js';
import {
  convertToInfinitive,
  isDictionaryWord,
  isIrregularPast,
} from '../../common/english/lexicon.js';
import { isSpecificNoun } from '../../common/english/nounPhrases.js';
import { isFiniteVerb } from '../../common/english/tagTokens.js';
import { countMatchedTokens, joinTokens, joinWords } from '../../common/english/tokenize.js';
import {
  ASIDE_PATTERN,
  COURSE_TALK_PATTERN,
  DISCOURSE_OPENER_PATTERN,
  SITUATED_SPEECH_PATTERN,
  TAG_QUESTION_PATTERN,
} from '../vocabulary/english.js';

const MAX_SUBJECT_TOKEN_COUNT = 8;
const COMMON_NOUN_ENDING_PATTERN = /(tion|sis|ity|ase|ance|ence|ment|ogy|ing)s?$/;
const LATIN_PLURAL_PATTERN = /(dria|teria|cilia|ganglia|mena|mata|ae|eoli|nuclei|stimuli|fungi)$/;
const SUBJECT_PARTS_OF_SPEECH = ['determiner', 'adjective', 'noun', 'number', 'preposition'];
const CONTENT_PARTS_OF_SPEECH = ['noun', 'verb', 'adjective', 'number'];

export const countContentWords = (tokens) =>
  tokens.filter(
    ({ partOfSpeech, word }) =>
      CONTENT_PARTS_OF_SPEECH.includes(partOfSpeech) && !VAGUE_NOUNS.has(word),
  ).length;

export const isSituated = (tokens) =>
  [COURSE_TALK_PATTERN, SITUATED_SPEECH_PATTERN].some((pattern) => pattern.test(joinWords(tokens)));

export const isPluralPhrase = (tokens) => {
  if (/^an?$/.test(tokens[0].word)) return false;
  const headEnd = tokens.findIndex(({ partOfSpeech }) => partOfSpeech === 'preposition');
  const { word, tags } = tokens.at(headEnd < 1 ? -1 : headEnd - 1);
  return /[^isu']s$/.test(word)
    ? !word.endsWith('ics')
    : (tags.has('Plural') && !word.endsWith('s')) ||
        LATIN_PLURAL_PATTERN.test(word) ||
        tokens[1]?.word === 'and';
};

const countOpenerTokens = (tokens) => {
  const [first, second] = tokens;
  if (!second) return 0;
  if (first.partOfSpeech === 'adverb' && first.suffix === ',') return 1;
  if (
    /^(well|so|now|yes)$/.test(first.word) &&
    second.tags.has('FirstName') &&
    second.suffix === ','
  )
    return 2;
  const isModifier = /^(right|first|well)$/.test(first.word) && !first.suffix;
  const isQuestion = first.word === 'what' && tokens.at(-1).suffix.includes('?');
  return isModifier || isQuestion ? 0 : countMatchedTokens(tokens, DISCOURSE_OPENER_PATTERN);
};

const removeAside = (tokens) => {
  const index = tokens.findIndex(({ suffix }) => suffix === ',');
  const length = index < 0 ? 0 : countMatchedTokens(tokens.slice(index + 1), ASIDE_PATTERN);
  return length > 0 && tokens[index + length].suffix === ','
    ? tokens.toSpliced(index, length + 1, { ...tokens[index], suffix: '' })
    : tokens;
};

// "What a lens does is it bends light" means "A lens bends light".
const removeCleft = (tokens) => {
  const [, subject] =
    joinWords(tokens).match(/^what ((?:\S+ ){1,4})do(?:es)? is (?:it|they) /) ?? [];
  if (!subject) return tokens;
  const verbIndex = subject.split(' ').length;
  return tokens.toSpliced(verbIndex, 3).slice(1);
};

/** Removes "so", "actually", "right?" and the like from the `tokens` of a sentence or clause. */
export const removeDiscourseMarkers = (tokens) => {
  const hasTag = TAG_QUESTION_PATTERN.test(tokens.at(-1)?.word) && tokens.at(-2)?.suffix === ',';
  const isDangling = tokens.at(-1)?.partOfSpeech === 'coordinator';
  const rest = tokens
    .slice(countOpenerTokens(tokens), hasTag || isDangling ? -1 : undefined)
    .filter(({ word }) => !FILLER_ADVERBS.has(word));
  return rest.length < tokens.length ? removeDiscourseMarkers(rest) : rest;
};

export const findMainVerb = (tokens) =>
  tokens.findIndex((token, index) => index > 0 && isFiniteVerb(token, index, tokens));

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

const startsMainClause = (tokens) => {
  const verbIndex = findMainVerb(tokens.slice(0, MAX_SUBJECT_TOKEN_COUNT));
  return verbIndex > 0 && !['verb', 'auxiliary'].includes(tokens[0].partOfSpeech);
};

const isClauseBoundary = (tokens, index) => {
  const isCommaSplice =
    tokens[index - 1].suffix === ',' &&
    /^(it|they)$/.test(tokens[index].word) &&
    !tokens.slice(0, index).some(({ word }) => word === 'if' || word === 'when') &&
    splitSubject(tokens) !== null;
  // After a preposition, a dash marks a correction within the clause.
  if (
    isCommaSplice ||
    (/[;–]/.test(tokens[index - 1].suffix) && tokens[index - 1].partOfSpeech !== 'preposition')
  )
    return startsMainClause(tokens.slice(index));
  if (!['and', 'but', 'so'].includes(tokens[index].word) || tokens[index + 1]?.word === 'that')
    return false;
  const next = tokens[index + 1];
  const isMarked =
    tokens[index - 1].suffix === ',' ||
    next?.partOfSpeech === 'pronoun' ||
    DEMONSTRATIVES.has(next?.word);
  return isMarked && startsMainClause(tokens.slice(index + 1));
};

/** Splits the `tokens` of a sentence into main clauses. */
export const splitClauses = (tokens) => {
  const clauses = [[]];
  for (const [index, token] of tokens.entries()) {
    if (index > 0 && isClauseBoundary(tokens, index) && findMainVerb(clauses.at(-1)) > 0)
      clauses.push([]);
    clauses.at(-1).push(token);
  }
  return clauses
    .map(removeDiscourseMarkers)
    .map(removeAside)
    .map(removeCleft)
    .filter((clause) => clause.length > 0);
};

/** Returns the text of `tokens` for the middle of a sentence: only a name keeps its capital. */
export const joinMidSentence = (tokens) => {
  const [first, second] = tokens;
  const isName =
    !ARTICLES.has(first.word) &&
    (!(
      first.word.split('-').every(isDictionaryWord) || COMMON_NOUN_ENDING_PATTERN.test(first.word)
    ) ||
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

  const isPast = verb.tags.has('PastTense') || verb.word === 'had' || isIrregularPast(verb.word);
  const isSingular = /[^s]s$/.test(verb.word);
  const auxiliary = isPast ? 'did' : isSingular ? 'does' : 'do';
  const infinitive = auxiliary === 'do' ? verb.word : convertToInfinitive(verb.word);
  return `${auxiliary} ${joinMidSentence(subject)} ${infinitive} ${joinTokens(rest)}`.trim();
};
