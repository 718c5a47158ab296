import { maxBy, sumBy } from 'es-toolkit';
import { getContentStems } from '../../common/contentStems.js';
import { POSSESSIVES } from '../../common/english/functionWords.js';
import { findNounPhrases, isCapitalized } from '../../common/english/nounPhrases.js';
import { isFiniteVerb } from '../../common/english/tagTokens.js';
import { joinTokens, joinWords } from '../../common/english/tokenize.js';
import { createClozeFact, FACT_SCORES } from '../facts.js';
import {
  DEPENDENT_CLAUSE_PATTERN,
  NARRATION_PATTERN,
  RULE_OPENER_PATTERN,
} from '../vocabulary/english.js';
import { countContentWords, findMainVerb, splitSubject } from './clauses.js';

const MIN_CLUE_WORD_COUNT = 3;
const MAX_TOKEN_COUNT = 40;
const PREFERRED_TOKEN_COUNT = 22;
// Most of what is said in a lecture is not worth a card; most of what is written down is.
const THRESHOLDS = { spoken: { answer: 2, total: 2.4 }, written: { answer: 0.8, total: 1.5 } };
const BONUSES = { name: 1, year: 3.5, number: 2, subject: 1, clueWord: 0.15 };
const PENALTIES = { topic: 3, listMember: 1, reference: 0.5, excessToken: 0.05 };
const MAX_COUNTED_CLUE_WORDS = 6;

const isPartOfQuotation = (phrase) =>
  /["'“‘]/.test(phrase[0].prefix) && phrase.at(-1).suffix === '';

const listTermCandidates = (tokens, { terms, topic }) => {
  const topicStems = getContentStems(topic ?? '');
  return findNounPhrases(tokens)
    .map(({ start, end }) => ({ start, phrase: tokens.slice(start, end) }))
    .filter(({ phrase }) => !isPartOfQuotation(phrase))
    .filter(({ phrase }) => phrase.every(({ text }) => /^\p{L}[\p{L}\d'-]*$/u.test(text)))
    .map(({ start, phrase }) => {
      const answer = joinTokens(phrase).replace(/^\P{L}+|["'”)\]]+$/gu, '');
      const isName = isCapitalized(phrase.at(-1)) && start + phrase.length > 1;
      const isListed = [tokens[start - 1], tokens[start + phrase.length]].some((token) =>
        /^(and|or|like)$/.test(token?.word),
      );
      const isTopic = [...getContentStems(answer)].every((stem) => topicStems.has(stem));
      return {
        answer,
        length: phrase.length,
        isOpening: start <= 1,
        score:
          terms.scoreTerm(answer) +
          isName * BONUSES.name -
          isTopic * PENALTIES.topic -
          isListed * PENALTIES.listMember,
      };
    });
};

const listNumberCandidates = (tokens) =>
  tokens
    .filter(({ partOfSpeech, text }) => partOfSpeech === 'number' && /^\P{L}+$/u.test(text))
    .map(({ text }) => ({
      answer: text,
      length: 1,
      score: /^(1\d|20)\d\d$/.test(text) ? BONUSES.year : BONUSES.number,
    }));

/** Scores how well a clause stands alone: it names its subject and points at nothing outside. */
const scoreClause = (tokens) =>
  Boolean(splitSubject(tokens)) * BONUSES.subject +
  Math.min(countContentWords(tokens), MAX_COUNTED_CLUE_WORDS) * BONUSES.clueWord -
  sumBy(tokens, ({ partOfSpeech }) => partOfSpeech === 'pronoun') * PENALTIES.reference -
  Math.max(0, tokens.length - PREFERRED_TOKEN_COUNT) * PENALTIES.excessToken;

const isFragment = (tokens) =>
  tokens[0].prefix === '(' ||
  tokens[0].partOfSpeech === 'auxiliary' ||
  (tokens[0].partOfSpeech === 'subordinator' &&
    !tokens.slice(0, -1).some(({ suffix }) => suffix === ','));

/** Skips an opening such as "In winter," or "When the ice melts,". */
const skipFrontedAdverbial = (tokens) =>
  ['preposition', 'subordinator'].includes(tokens[0].partOfSpeech)
    ? tokens.slice(tokens.slice(0, -1).findLastIndex(({ suffix }) => suffix === ',') + 1)
    : tokens;

const hasNamedSubject = (clause) => {
  const subject = clause.slice(0, Math.max(findMainVerb(clause), 0));
  // "Alice goes first" belongs to an example.
  const isCharacter = subject.every(({ tags }) => tags.has('FirstName') || tags.has('Adverb'));
  return !isCharacter && subject.some(({ partOfSpeech }) => partOfSpeech === 'noun');
};

/** True for a spoken clause that states a rule, or a fact about a subject that it names. */
const isGeneralStatement = (tokens) => {
  const mainClause = skipFrontedAdverbial(tokens);
  return (
    (hasNamedSubject(mainClause) || RULE_OPENER_PATTERN.test(joinWords(mainClause))) &&
    !NARRATION_PATTERN.test(joinWords(tokens)) &&
    !tokens.some(({ suffix }) => suffix.includes('–'))
  );
};

const isStatement = (tokens, { topic, isSpoken }) => {
  const words = joinWords(tokens);
  if (tokens.length > MAX_TOKEN_COUNT || isFragment(tokens) || DEPENDENT_CLAUSE_PATTERN.test(words))
    return false;

  const hasPredicate = tokens.some(
    (token, index) => index > 0 && isFiniteVerb(token, index, tokens),
  );
  if (isSpoken) return isGeneralStatement(tokens);
  // Under a heading, a bullet needs no subject.
  return (
    hasPredicate ||
    (topic !== null &&
      countContentWords(tokens) > MIN_CLUE_WORD_COUNT &&
      !POSSESSIVES.has(tokens[0].word))
  );
};

const getMinClueWordCount = ({ length, isOpening }, candidates, { isSpoken }) => {
  // A lecture has no heading to narrow down "_____ sinks quickly".
  if (isSpoken && isOpening) return MIN_CLUE_WORD_COUNT + 1;
  // Fewer words are enough when one of them is another term, or for a compound in writing.
  const isWellClued = candidates.length > 1 || (length > 1 && !isSpoken);
  return isWellClued ? MIN_CLUE_WORD_COUNT - 1 : MIN_CLUE_WORD_COUNT;
};

/** Hides the key term or number of a statement. `context` is `{topic, terms, isSpoken}`. */
export const parseCloze = ({ tokens }, context) => {
  if (!isStatement(tokens, context)) return null;
  const thresholds = THRESHOLDS[context.isSpoken ? 'spoken' : 'written'];
  const candidates = [
    ...listTermCandidates(tokens, context),
    ...listNumberCandidates(tokens),
  ].filter(({ score }) => score >= thresholds.answer);
  const hasClues = (candidate) =>
    countContentWords(tokens) - candidate.length >=
    getMinClueWordCount(candidate, candidates, context);
  const best = maxBy(candidates.filter(hasClues), ({ score }) => score);
  const score = best ? best.score + scoreClause(tokens) : 0;
  if (score < thresholds.total) return null;
  return createClozeFact({
    sentence: joinTokens(tokens),
    answer: best.answer,
    topic: context.topic,
    score: Math.min(score, FACT_SCORES.cloze),
  });
};
