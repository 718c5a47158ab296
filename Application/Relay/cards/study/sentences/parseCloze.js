import { maxBy, sumBy } from 'es-toolkit';
import { getContentStems } from '../../common/contentStems.js';
import { DEMONSTRATIVES } from '../../common/english/functionWords.js';
import { findNounPhrases } from '../../common/english/nounPhrases.js';
import { isFiniteVerb } from '../../common/english/tagTokens.js';
import { joinTokens } from '../../common/english/tokenize.js';
import { createClozeFact, FACT_SCORES } from '../facts.js';
import { countContentWords, splitSubject } from './clauses.js';

const MIN_CLUE_WORD_COUNT = 2;
const MAX_TOKEN_COUNT = 40;
const PREFERRED_TOKEN_COUNT = 22;
const MIN_SCORE = { spoken: 2.5, written: 1 };
const BONUSES = { name: 1, year: 3.5, number: 2, subject: 1, clueWord: 0.15 };
const PENALTIES = { topic: 3, reference: 0.5, excessToken: 0.05 };
const MAX_COUNTED_CLUE_WORDS = 6;

const isCapitalized = ({ text }) => /^\p{Lu}\p{Ll}/u.test(text);

/** Joins "Treaty" and "Ghent" around "of", since half a name is no answer. */
const joinNameParts = (phrases, tokens) => {
  const joined = [];
  for (const phrase of phrases) {
    const previous = joined.at(-1);
    const isSameName =
      previous?.end === phrase.start - 1 &&
      tokens[previous.end].word === 'of' &&
      [tokens[previous.end - 1], tokens[phrase.start]].every(isCapitalized);
    if (isSameName) previous.end = phrase.end;
    else joined.push({ ...phrase });
  }
  return joined;
};

const listTermCandidates = (tokens, { scoreTerm, topic }) => {
  const topicStems = getContentStems(topic ?? '');
  return joinNameParts(findNounPhrases(tokens), tokens)
    .map(({ start, end }) => ({ start, phrase: tokens.slice(start, end) }))
    .filter(({ phrase }) => phrase.every(({ text }) => /^\p{L}[\p{L}\d'-]*$/u.test(text)))
    .map(({ start, phrase }) => {
      const answer = joinTokens(phrase).replace(/^\P{L}+|["'”)\]]+$/gu, '');
      const isName = isCapitalized(phrase.at(-1)) && start + phrase.length > 1;
      const isTopic = [...getContentStems(answer)].every((stem) => topicStems.has(stem));
      return {
        answer,
        length: phrase.length,
        score: scoreTerm(answer) + isName * BONUSES.name - isTopic * PENALTIES.topic,
      };
    });
};

const listNumberCandidates = (tokens) =>
  tokens
    .filter(({ partOfSpeech, text }) => partOfSpeech === 'number' && /\d/.test(text))
    .map(({ text }) => ({
      answer: text,
      length: 1,
      score: /^(1\d|20)\d\d$/.test(text) ? BONUSES.year : BONUSES.number,
    }));

/** Scores how well a clause stands alone: it names its subject and points at nothing outside. */
const scoreClause = (tokens) =>
  Boolean(splitSubject(tokens)) * BONUSES.subject +
  Math.min(countContentWords(tokens), MAX_COUNTED_CLUE_WORDS) * BONUSES.clueWord -
  sumBy(
    tokens,
    ({ partOfSpeech, word }) =>
      partOfSpeech === 'pronoun' || (DEMONSTRATIVES.has(word) && word !== 'that'),
  ) *
    PENALTIES.reference -
  Math.max(0, tokens.length - PREFERRED_TOKEN_COUNT) * PENALTIES.excessToken;

/** Hides the key term or number of a statement. `context` is `{topic, scoreTerm, isSpoken}`. */
export const parseCloze = ({ tokens }, context) => {
  const isStatement = tokens.some(isFiniteVerb) || (context.topic && countContentWords(tokens) > 3);
  if (!isStatement || tokens.length > MAX_TOKEN_COUNT) return null;

  const candidates = [
    ...listTermCandidates(tokens, context),
    ...listNumberCandidates(tokens),
  ].filter(({ length }) => countContentWords(tokens) - length >= MIN_CLUE_WORD_COUNT);
  const best = maxBy(candidates, ({ score }) => score);
  const score = best ? best.score + scoreClause(tokens) : 0;
  if (score < MIN_SCORE[context.isSpoken ? 'spoken' : 'written']) return null;
  return createClozeFact({
    sentence: joinTokens(tokens),
    answer: best.answer,
    topic: context.topic,
    score: Math.min(score, FACT_SCORES.explanation),
  });
};
