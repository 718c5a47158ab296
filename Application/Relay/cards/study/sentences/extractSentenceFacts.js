import { isSituated, splitClauses } from './clauses.js';
import { parseCloze } from './parseCloze.js';
import { parseDefinition, parseNaming, parseNamingQuestion } from './parseDefinition.js';
import {
  parseAnsweredQuestion,
  parseCause,
  parseDatedEvent,
  parseEnumeration,
  parseRelation,
} from './parseRelation.js';
import { resolveReferences } from './resolveReferences.js';

const CONTEXT_CLAUSE_COUNT = 3;
// In priority order: a clause yields one fact.
const STATEMENT_PARSERS = [
  parseCause,
  parseEnumeration,
  parseDefinition,
  parseDatedEvent,
  parseRelation,
  parseCloze,
];

const parseClause = (passage, context) => {
  if (passage.tokens.at(-1).suffix.includes('?')) {
    return parseNamingQuestion(passage) ?? parseAnsweredQuestion(passage, context);
  }
  const namingFact = parseNaming(passage);
  if (namingFact || isSituated(passage.tokens)) return namingFact;
  for (const parseStatement of STATEMENT_PARSERS) {
    const fact = parseStatement(passage, context);
    if (fact) return fact;
  }
  return null;
};

/**
 * Extracts facts from consecutive English `sentences`, each `{tokens, source}`. `context` is
 * `{topic, terms, isSpoken}`.
 */
export const extractSentenceFacts = (sentences, context) => {
  const clauses = [];
  for (const { tokens, source } of sentences) {
    for (const clause of splitClauses(tokens)) {
      clauses.push({
        tokens: resolveReferences(clause, clauses.at(-1)?.tokens ?? [], context.terms),
        source,
      });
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
