import { takeWhile } from 'es-toolkit';
import { ARTICLES } from '../../common/english/functionWords.js';
import { isCommonWord } from '../../common/english/lexicon.js';
import { isFiniteVerb } from '../../common/english/tagTokens.js';
import { countPrecedingTokens, joinTokens, joinWords } from '../../common/english/tokenize.js';
import { FACT_SCORES } from '../facts.js';
import {
  GLOSS_PATTERNS,
  IDENTIFYING_CUE_PATTERN,
  NAMING_CUE_PATTERN,
} from '../vocabulary/english.js';
import { isSituated } from './clauses.js';
import { createNamingFact, isConceptName, removeQuotes, takeTerm } from './namedTerms.js';
import { createDefinitionFact, removeArticle } from './parseDefinition.js';

const MIN_GLOSS_TOKEN_COUNT = 4;
// A shorter subject is the term being defined.
const MIN_INVERTED_SUBJECT_TOKEN_COUNT = 6;
const RELATIVE_WORD_PATTERN = /^(that|which|who|where|when|way|you|we|it|they)$/;

/** Splits `tokens` into `{lead, cue, rest}` around the cue that `pattern` matches, or returns null. */
const splitAtCue = (tokens, pattern) => {
  const words = joinWords(tokens);
  const match = words.match(pattern);
  return (
    match && {
      cue: match[0].trim(),
      lead: tokens.slice(0, match.index && countPrecedingTokens(words, match.index) + 1),
      rest: tokens.slice(countPrecedingTokens(words, match.index + match[0].length)),
    }
  );
};

/** Parses "What is that called? Osmosis." with the clause that came before. */
export const parseNamingQuestion = ({ tokens, previousStatements, nextClause = [] }) => {
  const term =
    /^what .*\b(called|call (it|this|that|these|them))$/.test(joinWords(tokens)) &&
    takeTerm(nextClause);
  return term?.length === nextClause.length
    ? createNamingFact(term, previousStatements, FACT_SCORES.relation)
    : null;
};

/**
 * Parses "… is called osmosis". After a bare "This is called osmosis", the description is the
 * reason that follows or the statement that came before.
 */
export const parseNaming = ({ tokens, statement, previousStatements, nextClause }) => {
  const { cue, lead, rest } = splitAtCue(tokens, NAMING_CUE_PATTERN) ?? {};
  const term = cue && takeTerm(rest);
  if (!term) return null;
  const subject = lead.at(-1);
  const isActiveVerb =
    cue === 'called' && (subject?.partOfSpeech === 'pronoun' || subject?.tags.has('Person'));
  if (isActiveVerb || subject?.word === 'why') return null;

  const reasons = nextClause?.[0].word === 'because' ? [nextClause.slice(1)] : [];
  const neighbors = [...reasons, ...previousStatements];
  const fullLead = statement.filter(({ start }) => start <= subject?.start);
  return (
    createNamingFact(term, [lead, fullLead], FACT_SCORES.definition) ??
    createNamingFact(term, term.length < rest.length ? [] : neighbors, FACT_SCORES.relation)
  );
};

/** Parses "When prices fall, that is deflation" and a bare "That is the Doppler effect". */
export const parseIdentification = (
  { tokens, previousStatements: [previousStatement = []] },
  { terms },
) => {
  const { cue, lead, rest } = splitAtCue(tokens, IDENTIFYING_CUE_PATTERN) ?? {};
  if (!cue) return null;
  const term = rest[0].word === 'your' && rest.length > 1 ? rest.slice(1) : rest;
  const isTechnical = terms.isTechnical(joinTokens(removeArticle(term)));
  const isRareWord = term.length === 1 && !isCommonWord(term[0].word);
  if (!isRareWord && (cue === 'it is' || !isConceptName(term))) return null;

  if (lead.length > 0) {
    return lead.at(-1).suffix === ',' ? createNamingFact(term, [lead], FACT_SCORES.relation) : null;
  }
  const namesPreviousStatement =
    cue !== 'it is' && (isTechnical || cue !== 'that is') && previousStatement.some(isFiniteVerb);
  return namesPreviousStatement
    ? createNamingFact(term, [previousStatement], FACT_SCORES.relation)
    : null;
};

/** Parses "The time that one swing takes is the period", whose term comes last. */
export const parseInvertedDefinition = ({ tokens }, { terms }) => {
  const copulaIndex = tokens.findLastIndex(({ word }) => word === 'is');
  const [description, term] = [tokens.slice(0, copulaIndex), tokens.slice(copulaIndex + 1)];
  const isInverted =
    copulaIndex >= MIN_INVERTED_SUBJECT_TOKEN_COUNT &&
    [description, term].every((phrase) => ARTICLES.has(phrase[0]?.word)) &&
    description.every(({ suffix }) => !suffix) &&
    isConceptName(term) &&
    terms.isTechnical(joinTokens(removeArticle(term)));
  return isInverted
    ? createDefinitionFact({ term: removeQuotes(term), description, score: FACT_SCORES.relation })
    : null;
};

// "After the war, the price of bread doubled" has the shape of an apposition but is none.
const isMainClause = (tokens) =>
  ARTICLES.has(tokens[0].word) &&
  takeWhile(tokens, ({ word }) => !RELATIVE_WORD_PATTERN.test(word)).some(isFiniteVerb);

/** Parses a term that is explained in passing: "… osmosis, which is when …", "by osmosis I mean …". */
export const parseGloss = ({ tokens }) => {
  const text = tokens.map(({ word, suffix }) => (suffix === ',' ? `${word},` : word)).join(' ');
  for (const pattern of GLOSS_PATTERNS) {
    const ranges = text.match(pattern)?.indices.groups;
    if (!ranges) continue;
    const [term, description] = [ranges.term, ranges.description].map(([start, end]) =>
      tokens.slice(countPrecedingTokens(text, start), countPrecedingTokens(text, end) + 1),
    );
    if (
      isConceptName(term) &&
      !isMainClause(description) &&
      description.length >= MIN_GLOSS_TOKEN_COUNT &&
      !isSituated(description)
    ) {
      return createDefinitionFact({
        term: removeQuotes(term),
        description,
        score: FACT_SCORES.relation,
      });
    }
  }
  return null;
};
