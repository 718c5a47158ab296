import { SUBJECT_PRONOUNS } from '../../common/english/functionWords.js';
import { isSituated, splitClauses } from './clauses.js';
import { parseCloze } from './parseCloze.js';
import { parseDefinition } from './parseDefinition.js';
import {
  parseGloss,
  parseIdentification,
  parseInvertedDefinition,
  parseNaming,
  parseNamingQuestion,
} from './parseNaming.js';
import {
  parseAction,
  parseAnsweredQuestion,
  parseCause,
  parseCondition,
  parseDatedEvent,
  parseEnumeration,
  parseFinding,
  parseRelation,
} from './parseRelation.js';
import { resolveReferences } from './resolveReferences.js';

const CONTEXT_CLAUSE_COUNT = 3;
// Each list is in priority order: a clause yields one fact.
const QUESTION_PARSERS = [parseNamingQuestion, parseAnsweredQuestion];
const NAMING_PARSERS = [parseNaming, parseGloss, parseIdentification, parseInvertedDefinition];
const STATEMENT_PARSERS = [
  ...NAMING_PARSERS,
  parseCause,
  parseEnumeration,
  parseDefinition,
  parseDatedEvent,
  parseRelation,
  parseFinding,
  parseCondition,
  parseAction,
  parseCloze,
];

const selectParsers = (tokens) => {
  if (tokens.at(-1).suffix.includes('?')) return QUESTION_PARSERS;
  return isSituated(tokens) ? NAMING_PARSERS : STATEMENT_PARSERS;
};

const parseClause = (passage, context) => {
  for (const parseFact of selectParsers(passage.tokens)) {
    const fact = parseFact(passage, context);
    if (fact) return fact;
  }
  return null;
};

const listClauses = (sentences, terms) => {
  const clauses = [];
  for (const { tokens, source } of sentences) {
    for (const clause of splitClauses(tokens)) {
      const resolvedClause = resolveReferences(clause, clauses.at(-1)?.tokens ?? [], terms);
      // A clause that starts with a pronoun needs the earlier part of its sentence.
      const isContinuation =
        clauses.at(-1)?.source === source && SUBJECT_PRONOUNS.has(clause[0].word);
      const statement = isContinuation
        ? tokens.filter(({ start }) => start <= clause.at(-1).start)
        : resolvedClause;
      clauses.push({ tokens: resolvedClause, statement, source });
    }
  }
  return clauses;
};

/**
 * Extracts facts from consecutive English `sentences`, each `{tokens, source}`. `context` is
 * `{topic, terms, isSpoken}`.
 */
export const extractSentenceFacts = (sentences, context) =>
  listClauses(sentences, context.terms).flatMap(({ tokens, statement, source }, index, clauses) => {
    const passage = {
      tokens,
      statement,
      previousStatements: clauses
        .slice(Math.max(0, index - CONTEXT_CLAUSE_COUNT), index)
        .map((clause) => clause.statement)
        .reverse(),
      nextClause: clauses[index + 1]?.tokens,
    };
    const fact = parseClause(passage, context);
    return fact ? [{ ...fact, source }] : [];
  });
