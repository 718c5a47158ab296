import { ARTICLES, COPULAS } from '../../common/english/functionWords.js';
import { isSpecificNoun } from '../../common/english/nounPhrases.js';
import { isPersonName } from '../../common/english/tagTokens.js';
import { countMatchedTokens, joinTokens, joinWords } from '../../common/english/tokenize.js';
import { createTermFact, FACT_SCORES } from '../facts.js';
import { DEFINING_VERB_PATTERN, OCCURRENCE_VERB_PATTERN } from '../vocabulary/english.js';
import {
  countContentWords,
  invertClause,
  isPluralPhrase,
  joinMidSentence,
  splitSubject,
} from './clauses.js';

export const MAX_TERM_TOKEN_COUNT = 5;

export const removeArticle = (tokens) => (ARTICLES.has(tokens[0]?.word) ? tokens.slice(1) : tokens);

const selectQuestion = (term) => {
  if (term.length === 1 && term[0].partOfSpeech === 'adjective') return 'What is meant by';
  return isPluralPhrase(term) ? 'What are' : 'What is';
};

/** Creates the fact "`question` `term`?", where `term` and `description` are tokens. */
export const createDefinitionFact = ({
  term,
  description,
  question = selectQuestion(term),
  score = FACT_SCORES.definition,
}) =>
  createTermFact(
    {
      front: `${question} ${joinMidSentence(term)}?`,
      term: joinTokens(removeArticle(term)),
      description: joinTokens(description),
      score,
    },
    'en',
  );

// "Osmosis, that is when …" means "Osmosis is when …".
const removeResumptivePronoun = (tokens) => {
  const index = tokens.findIndex(({ suffix }) => suffix === ',');
  const isResumed =
    index >= 0 &&
    index < MAX_TERM_TOKEN_COUNT &&
    !tokens.slice(0, index).some(({ word }) => COPULAS.has(word)) &&
    /^(that|this|it) is$/.test(joinWords(tokens.slice(index + 1, index + 3))) &&
    !tokens[index + 2].suffix;
  return isResumed ? tokens.toSpliced(index, 2, { ...tokens[index], suffix: '' }) : tokens;
};

/** Parses "A tariff is a tax on imports" and "Osmosis refers to …". */
export const parseDefinition = ({ tokens }) => {
  const { subject, predicate } = splitSubject(removeResumptivePronoun(tokens)) ?? {};
  if (!subject || (subject[0].partOfSpeech === 'determiner' && !ARTICLES.has(subject[0].word)))
    return null;

  const cueLength = countMatchedTokens(predicate, DEFINING_VERB_PATTERN);
  if (cueLength > 0) {
    return createDefinitionFact({
      question: 'What is meant by',
      term: subject,
      description: predicate.slice(cueLength),
    });
  }
  const verbLength = countMatchedTokens(predicate, OCCURRENCE_VERB_PATTERN);
  if (verbLength > 0) {
    return {
      ...createDefinitionFact({ term: subject, description: predicate.slice(verbLength) }),
      front: `When ${invertClause({ subject, predicate: predicate.slice(0, verbLength) })}?`,
    };
  }
  const [verb, ...description] = predicate;
  const head = description.find(({ partOfSpeech }) => partOfSpeech !== 'adjective');
  const isNominal =
    head && (/^(an?|the|any|when|how|one)$/.test(head.word) || head.partOfSpeech === 'noun');
  if (!COPULAS.has(verb.word) || !isNominal || countContentWords(description) < 2) return null;
  const isRole = description.find(isSpecificNoun)?.tags.has('Actor') && verb.word === 'was';
  const isPerson = subject.every(
    (token) => token.tags.has('Person') || (isRole && isPersonName(token)),
  );
  // Of two definitions of one term, "is a …" is the general one.
  const score = /^an?$/.test(head.word) ? FACT_SCORES.definition : FACT_SCORES.structure;
  return createDefinitionFact({
    question: `${isPerson ? 'Who' : 'What'} ${verb.word}`,
    term: subject,
    description,
    score,
  });
};
