import { COPULAS, QUESTION_WORDS } from '../../common/english/functionWords.js';
import { convertToInfinitive } from '../../common/english/lexicon.js';
import { isCapitalized, isSpecificNoun } from '../../common/english/nounPhrases.js';
import { isFiniteVerb } from '../../common/english/tagTokens.js';
import { countMatchedTokens, joinTokens, joinWords } from '../../common/english/tokenize.js';
import { capitalizeText } from '../../common/phrases.js';
import { createQuestionFact, FACT_SCORES, prependTopic } from '../facts.js';
import {
  DEPENDENT_CLAUSE_PATTERN,
  ENUMERATION_LEAD_PATTERN,
  FINDING_VERB_PATTERN,
  NON_ACTION_VERBS,
  RELATION_VERB_PATTERN,
} from '../vocabulary/english.js';
import {
  countContentWords,
  invertClause,
  isPluralPhrase,
  isSituated,
  joinMidSentence,
  splitSubject,
} from './clauses.js';
import { createDefinitionFact, removeArticle } from './parseDefinition.js';

const DATE_PHRASE_PATTERN =
  /^(in|on) (\d{1,2} )?([a-z]{3,9} )?(\d{1,2} )?(1\d{3}|20\d\d|\d{1,4} (bce?|ad|ce))$/;
const DATE_PHRASE_LENGTHS = [2, 3, 4];

const createRelationFact = (question, answerTokens, topic) =>
  createQuestionFact(
    prependTopic(`${question}?`, topic),
    joinTokens(answerTokens),
    FACT_SCORES.relation,
  );

/** Parses "Ice floats because …" into "Why does ice float?". */
export const parseCause = ({ tokens }, { topic }) => {
  const causeIndex = tokens.findIndex(
    ({ word }, index) => word === 'because' || (word === 'due' && tokens[index + 1]?.word === 'to'),
  );
  const effect = causeIndex > 0 && splitSubject(tokens.slice(0, causeIndex));
  const cause = tokens.slice(causeIndex);
  if (!effect || countContentWords(effect.predicate) === 0 || countContentWords(cause) < 2)
    return null;
  return createRelationFact(`Why ${invertClause(effect)}`, cause, topic);
};

/** Parses "A fuse melts if …" into "When does a fuse melt?". */
export const parseCondition = ({ tokens }, { topic }) => {
  const conditionIndex = tokens.findIndex(({ word }, index) =>
    /^(if|when)$/.test(word === 'only' ? tokens[index + 1]?.word : word),
  );
  const rule = conditionIndex > 0 && splitSubject(tokens.slice(0, conditionIndex));
  const condition = tokens.slice(conditionIndex);
  const isSimpleRule =
    rule &&
    countContentWords(rule.predicate) > 0 &&
    countContentWords(condition) > 2 &&
    rule.predicate.every(
      ({ partOfSpeech, word, suffix }) =>
        !suffix &&
        !/^(pronoun|coordinator|subordinator)$/.test(partOfSpeech) &&
        !/^(that|this|only|even|as)$/.test(word),
    );
  if (!isSimpleRule) return null;
  return {
    ...createRelationFact(`When ${invertClause(rule)}`, condition, topic),
    score: FACT_SCORES.cloze,
  };
};

/** Parses "The wall fell in 1989" and "In 1989 the wall fell" into "When did the wall fall?". */
export const parseDatedEvent = ({ tokens }, { topic }) => {
  const splits = DATE_PHRASE_LENGTHS.flatMap((length) => [
    { date: tokens.slice(-length), rest: tokens.slice(0, -length) },
    { date: tokens.slice(0, length), rest: tokens.slice(length) },
  ]);
  const split = splits.find(({ date }) => DATE_PHRASE_PATTERN.test(joinWords(date)));
  const event = split && splitSubject(split.rest);
  const isSimple =
    event &&
    !event.predicate.some(
      ({ word }, index) => word === 'this' && event.predicate[index + 1]?.partOfSpeech !== 'noun',
    ) &&
    !event.predicate.slice(0, -1).some(({ word, suffix }) => word === 'and' || suffix === ',');
  return isSimple
    ? createRelationFact(`When ${invertClause(event)}`, split.date.slice(1), topic)
    : null;
};

/** Parses "Smoking leads to …" into "What does smoking lead to?". */
export const parseRelation = ({ tokens }, { topic }) => {
  const { subject, predicate } = splitSubject(tokens) ?? {};
  const verbLength = subject ? countMatchedTokens(predicate, RELATION_VERB_PATTERN) : 0;
  if (verbLength === 0 || !predicate.slice(verbLength).some(isSpecificNoun)) return null;
  const question = `What ${invertClause({ subject, predicate: predicate.slice(0, verbLength) })}`;
  return createRelationFact(question, predicate.slice(verbLength), topic);
};

/** Parses "Mendel showed in 1865 that …" into "What did Mendel show in 1865?". */
export const parseFinding = ({ tokens }, { topic }) => {
  const { subject, predicate } = splitSubject(tokens) ?? {};
  const verbLength = subject ? countMatchedTokens(predicate, FINDING_VERB_PATTERN) : 0;
  if (verbLength === 0 || !isCapitalized(subject.at(-1))) return null;
  const question = `What ${invertClause({ subject, predicate: predicate.slice(0, verbLength) })}`;
  return createRelationFact(question, predicate.slice(verbLength), topic);
};

/** Parses a spoken "Insulin lowers blood sugar" into "What does insulin do?". */
export const parseAction = ({ tokens }, { terms, isSpoken }) => {
  const { subject, predicate } = splitSubject(tokens) ?? {};
  if (!subject || !isSpoken) return null;
  const [verb, ...object] = predicate;
  const term = removeArticle(subject);
  const isAction =
    verb.partOfSpeech === 'verb' &&
    verb.tags.has('PresentTense') &&
    ![verb.word, convertToInfinitive(verb.word)].some((word) => NON_ACTION_VERBS.has(word)) &&
    object.some(isSpecificNoun) &&
    !DEPENDENT_CLAUSE_PATTERN.test(joinWords(tokens));
  // A singular without an article, such as "friction", is a concept however common the word is.
  const isAbstraction = subject.length === 1 && !isPluralPhrase(subject);
  const isTerm =
    term.every(
      ({ partOfSpeech, tags }) =>
        /^(noun|adjective)$/.test(partOfSpeech) && !tags.has('Person') && !tags.has('Place'),
    ) &&
    (isAbstraction || terms.isTechnical(joinTokens(term)));
  if (!isAction || !isTerm) return null;
  return {
    ...createDefinitionFact({ term: subject, description: predicate, score: FACT_SCORES.cloze }),
    front: `What ${isPluralPhrase(subject) ? 'do' : 'does'} ${joinMidSentence(subject)} do?`,
  };
};

/** Parses "There are three types of rock: …" into "What are the three types of rock?". */
export const parseEnumeration = ({ tokens }, { topic }) => {
  const leadLength = countMatchedTokens(tokens, ENUMERATION_LEAD_PATTERN);
  const listIndex = tokens.findIndex(({ suffix }) => /[:,–]/.test(suffix)) + 1;
  const [category, items] = [tokens.slice(leadLength, listIndex), tokens.slice(listIndex)];
  const isEnumeration =
    leadLength > 0 && category.some(isSpecificNoun) && items.some(({ word }) => word === 'and');
  return isEnumeration
    ? createRelationFact(`What are the ${joinTokens(category)}`, items, topic)
    : null;
};

// After a spoken question, a full sentence with a new subject is usually a digression.
const isDirectAnswer = (tokens) =>
  !tokens.some(isFiniteVerb) ||
  /^(because|by|it|they)$/.test(tokens[0].word) ||
  tokens.some(({ word }) => COPULAS.has(word));

/** Parses a question that the source itself asks and then answers. */
export const parseAnsweredQuestion = ({ tokens, nextClause }, { topic, isSpoken }) => {
  const isSelfContained =
    QUESTION_WORDS.has(tokens[0].word) &&
    (tokens.some(isSpecificNoun) ||
      /^what is (?!happening|missing)\S+ing$/.test(joinWords(tokens))) &&
    !tokens.some(({ suffix }) => suffix === ',') &&
    !/\b(you|we|this|(does|did) it)\b|^(what if|how about)/.test(joinWords(tokens));
  const isAnswered =
    nextClause &&
    countContentWords(nextClause) > 0 &&
    !nextClause.at(-1).suffix.includes('?') &&
    (!isSpoken || isDirectAnswer(nextClause));
  if (!isSelfContained || !isAnswered || [tokens, nextClause].some(isSituated)) return null;
  const answer = nextClause.slice(countMatchedTokens(nextClause, /^(it|there) is (?=an? |the )/));
  return createRelationFact(capitalizeText(joinTokens(tokens)), answer, topic);
};
