import { QUESTION_WORDS } from '../../common/english/functionWords.js';
import { isSpecificNoun } from '../../common/english/nounPhrases.js';
import { joinTokens, joinWords } from '../../common/english/tokenize.js';
import { capitalizeText } from '../../common/phrases.js';
import { createQuestionFact, FACT_SCORES, prependTopic } from '../facts.js';
import { RELATION_VERB_PATTERN, SITUATED_SPEECH_PATTERN } from '../vocabulary/english.js';
import { countContentWords, countMatchedTokens, invertClause, splitSubject } from './clauses.js';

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

/** Parses "The wall fell in 1989" and "In 1989 the wall fell" into "When did the wall fall?". */
export const parseDatedEvent = ({ tokens }, { topic }) => {
  const splits = DATE_PHRASE_LENGTHS.flatMap((length) => [
    { date: tokens.slice(-length), rest: tokens.slice(0, -length) },
    { date: tokens.slice(0, length), rest: tokens.slice(length) },
  ]);
  const split = splits.find(({ date }) => DATE_PHRASE_PATTERN.test(joinWords(date)));
  const event = split && splitSubject(split.rest);
  return event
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

/** Parses a question that the source itself asks and then answers. */
export const parseAnsweredQuestion = ({ tokens, nextClause }, { topic }) => {
  const isAnswered =
    QUESTION_WORDS.has(tokens[0].word) &&
    tokens.some(isSpecificNoun) &&
    nextClause?.some((token) => isSpecificNoun(token) || token.partOfSpeech === 'number') &&
    !nextClause.at(-1).suffix.includes('?') &&
    [tokens, nextClause]
      .map(joinWords)
      .every(
        (words) =>
          !SITUATED_SPEECH_PATTERN.test(words) && !/\b(you|we)\b|^(what if|how about)/.test(words),
      );
  if (!isAnswered) return null;
  return createRelationFact(capitalizeText(joinTokens(tokens)), nextClause, topic);
};
