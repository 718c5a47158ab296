import { maxBy, sortBy } from 'es-toolkit';
import { getContentStems } from '../../common/contentStems.js';
import { findNounPhrases } from '../../common/english/nounPhrases.js';
import { joinTokens, joinWords } from '../../common/english/tokenize.js';
import { capitalizeText } from '../../common/phrases.js';
import { FACT_SCORES } from '../facts.js';
import {
  ANAPHORIC_OPENING_PATTERN,
  COURSE_TALK_PATTERN,
  EXPLANATORY_WORD_PATTERN,
  POINTING_PATTERN,
} from '../vocabulary/english.js';
import { removeDiscourseMarkers } from './clauses.js';

const SENTENCES_PER_TERM = 10;
const MIN_TERM_COUNT = 8;
const MIN_STEM_COUNT = 5;
const MAX_COUNTED_STEMS = 10;
const MAX_TOKEN_COUNT = 45;

const getTermKey = (text) => [...getContentStems(text)].join(' ');

// A lone given name is a character in an example, and a word after "that" is a mistagged verb.
const isTermMention = (tokens, { start, end }) =>
  end - start > 1 || !(tokens[start].tags.has('FirstName') || tokens[start - 1]?.word === 'that');

const groupSentencesByTerm = (sentences, terms) => {
  const mentions = new Map();
  for (const sentence of sentences) {
    for (const { start, end } of findNounPhrases(sentence.tokens)) {
      const term = joinTokens(sentence.tokens.slice(start, end));
      if (!terms.isKeyTerm(term) || !isTermMention(sentence.tokens, { start, end })) continue;
      const key = getTermKey(term);
      if (!mentions.has(key)) mentions.set(key, { key, term, sentences: [] });
      mentions.get(key).sentences.push(sentence);
    }
  }
  return [...mentions.values()];
};

const canExplain = ({ tokens }) =>
  tokens.length <= MAX_TOKEN_COUNT &&
  getContentStems(joinWords(tokens)).size >= MIN_STEM_COUNT &&
  !tokens.at(-1).suffix.includes('?') &&
  ![COURSE_TALK_PATTERN, POINTING_PATTERN, ANAPHORIC_OPENING_PATTERN].some((pattern) =>
    pattern.test(joinWords(tokens)),
  );

// Only a compound is surely enough a term to be worth a card of the speaker's own example.
const isPersonal = ({ tokens }) => tokens.some(({ word }) => word === 'i' || word === 'we');

// A lecturer explains a term when first using it.
const scoreExplanation = ({ tokens }, mentionIndex) => {
  const words = joinWords(tokens);
  return (
    Math.min(getContentStems(words).size, MAX_COUNTED_STEMS) +
    3 * EXPLANATORY_WORD_PATTERN.test(words) -
    mentionIndex
  );
};

/**
 * Speech seldom defines a term in one clean clause. For each key term that `facts` do not ask for,
 * makes a card of the most explanatory sentence that mentions it.
 */
export const explainKeyTerms = (sentences, facts, terms) => {
  const askedKeys = new Set(
    facts.flatMap(({ front, quiz }) => [getTermKey(quiz.answer), ...getContentStems(front)]),
  );
  const usedSources = new Set(facts.map(({ source }) => source));
  const fluentSentences = sentences.map(({ tokens, source }) => ({
    tokens: removeDiscourseMarkers(tokens),
    source,
  }));
  const keyTerms = sortBy(groupSentencesByTerm(fluentSentences, terms), [
    ({ term }) => -terms.scoreTerm(term),
  ])
    .filter(({ key }) => !askedKeys.has(key))
    .slice(0, Math.max(MIN_TERM_COUNT, sentences.length / SENTENCES_PER_TERM));

  return keyTerms.flatMap(({ term, sentences: mentions }) => {
    const candidates = mentions.filter(
      (sentence) =>
        canExplain(sentence) &&
        (term.includes(' ') || !isPersonal(sentence)) &&
        !usedSources.has(sentence.source),
    );
    const best = maxBy([...candidates.entries()], ([index, sentence]) =>
      scoreExplanation(sentence, index),
    )?.[1];
    if (!best) return [];
    usedSources.add(best.source);
    const back = capitalizeText(joinTokens(best.tokens));
    return [{ front: `Explain: ${term}`, back, score: FACT_SCORES.mention, source: best.source }];
  });
};
