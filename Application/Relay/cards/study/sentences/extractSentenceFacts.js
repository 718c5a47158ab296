import { joinWords } from '../../common/english/tokenize.js';
import { SITUATED_SPEECH_PATTERN } from '../vocabulary/english.js';
import { splitClauses, splitSubject } from './clauses.js';
import { parseCloze } from './parseCloze.js';
import { parseDefinition, parseNaming } from './parseDefinition.js';
import {
  parseAnsweredQuestion,
  parseCause,
  parseDatedEvent,
  parseRelation,
} from './parseRelation.js';

const CONTEXT_CLAUSE_COUNT = 3;
// In priority order: a clause yields one fact.
const STATEMENT_PARSERS = [parseCause, parseDefinition, parseDatedEvent, parseRelation, parseCloze];

const isPlural = (subject) => {
  const headEnd = subject.findIndex(({ partOfSpeech }) => partOfSpeech === 'preposition');
  const head = subject.at(headEnd < 0 ? -1 : headEnd - 1);
  return (
    head.tags.has('Plural') ||
    /[^isu']s$/.test(head.word) ||
    subject.some(({ word }) => word === 'and')
  );
};

/** Replaces a leading "it" or "they" with the subject of the previous clause, if they agree. */
const resolveSubject = (tokens, previousClause = []) => {
  if (!/^(it|they|he|she)$/.test(tokens[0].word)) return tokens;
  const start = previousClause[0]?.partOfSpeech === 'subordinator' ? 1 : 0;
  const subject = splitSubject(previousClause.slice(start))?.subject;
  const isExpletive =
    /^it (is|was) (\S+ ){1,3}(to|that)\b/.test(joinWords(tokens)) &&
    tokens[2].partOfSpeech !== 'determiner';
  if (!subject || isExpletive || isPlural(subject) !== (tokens[0].word === 'they')) return tokens;
  if (/he$/.test(tokens[0].word) !== subject.at(-1).tags.has('Person')) return tokens;
  return [...subject, ...tokens.slice(1)];
};

const parseClause = (passage, context) => {
  if (passage.tokens.at(-1).suffix.includes('?')) return parseAnsweredQuestion(passage, context);
  const namingFact = parseNaming(passage);
  if (namingFact || SITUATED_SPEECH_PATTERN.test(joinWords(passage.tokens))) return namingFact;
  for (const parseStatement of STATEMENT_PARSERS) {
    const fact = parseStatement(passage, context);
    if (fact) return fact;
  }
  return null;
};

/**
 * Extracts facts from consecutive English `sentences`, each `{tokens, source}`. `context` is
 * `{topic, scoreTerm, isSpoken}`.
 */
export const extractSentenceFacts = (sentences, context) => {
  const clauses = [];
  for (const { tokens, source } of sentences) {
    for (const clause of splitClauses(tokens)) {
      clauses.push({ tokens: resolveSubject(clause, clauses.at(-1)?.tokens), source });
    }
  }
  return clauses.flatMap(({ tokens, source }, index) => {
    const previousClauses = clauses
      .slice(Math.max(0, index - CONTEXT_CLAUSE_COUNT), index)
      .map((clause) => clause.tokens);
    const fact = parseClause(
      { tokens, previousClauses, nextClause: clauses[index + 1]?.tokens },
      context,
    );
    return fact ? [{ ...fact, source }] : [];
  });
};
