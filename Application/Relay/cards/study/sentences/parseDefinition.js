import { ARTICLES, COPULAS } from '../../common/english/functionWords.js';
import { isSpecificNoun } from '../../common/english/nounPhrases.js';
import { isPersonName } from '../../common/english/tagTokens.js';
import {
  countMatchedTokens,
  countPrecedingTokens,
  joinTokens,
  joinWords,
} from '../../common/english/tokenize.js';
import { createTermFact, FACT_SCORES } from '../facts.js';
import { DEFINING_VERB_PATTERN, NAMING_CUE_PATTERN } from '../vocabulary/english.js';
import {
  countContentWords,
  isPluralPhrase,
  isSituated,
  joinMidSentence,
  splitSubject,
} from './clauses.js';

const MIN_DESCRIPTION_WORD_COUNT = 3;
const DESCRIPTION_OPENING_TOKEN_COUNT = 8;
const MAX_TERM_TOKEN_COUNT = 5;
// "When prices fall", "swelling of a joint".
const SHORT_DESCRIPTION_PATTERN =
  /^(when (?!it |you |we )\S+|(the |an? )?(?!all|one|some|both)\S+ of) \S/;
const TERM_PARTS_OF_SPEECH = ['noun', 'adjective'];

const removeArticle = (tokens) => (ARTICLES.has(tokens[0]?.word) ? tokens.slice(1) : tokens);

const removeQuotes = (tokens) => tokens.map((token) => ({ ...token, prefix: '', suffix: '' }));

const createDefinitionFact = ({ question, term, description, score = FACT_SCORES.definition }) =>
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

const takeTerm = (tokens) => {
  const end = tokens.findIndex(
    ({ partOfSpeech, word, tags, prefix }, index) =>
      index > 0 &&
      (tokens[index - 1].suffix ||
        prefix === '(' ||
        !(
          TERM_PARTS_OF_SPEECH.includes(partOfSpeech) ||
          word === 'of' ||
          (tags.has('Verb') && index === tokens.length - 1)
        )),
  );
  const term = removeQuotes(end < 0 ? tokens : tokens.slice(0, end));
  const words = removeArticle(term);
  const isTerm =
    words.length > 0 &&
    term.length <= MAX_TERM_TOKEN_COUNT &&
    [words[0], words.at(-1)].every(({ partOfSpeech }) =>
      [...TERM_PARTS_OF_SPEECH, 'verb'].includes(partOfSpeech),
    );
  return isTerm ? term : null;
};

const isDescriptive = (tokens) => {
  const hasContent =
    SHORT_DESCRIPTION_PATTERN.test(joinWords(tokens)) ||
    (countContentWords(tokens) >= MIN_DESCRIPTION_WORD_COUNT && tokens.some(isSpecificNoun));
  return (
    hasContent &&
    !tokens.at(-1).suffix.includes('?') &&
    !isSituated(tokens.slice(0, DESCRIPTION_OPENING_TOKEN_COUNT))
  );
};

/** Defines `term` by the first of `candidates` that describes something without naming it. */
const createNamingFact = (term, candidates, score) => {
  const modifier = removeArticle(term)[0].word;
  const description = candidates
    .map((tokens) => tokens.slice(countMatchedTokens(tokens, /^there (is|are) /)))
    .find(isDescriptive);
  const question = isPluralPhrase(term) ? 'What are' : 'What is';
  // "Found by Golgi" says where the Golgi body got its name, not what it is.
  const isCircular = description && joinWords(description).endsWith(` by ${modifier}`);
  return description && !isCircular
    ? createDefinitionFact({ question, term, description, score })
    : null;
};

/** Parses "What is that called? Osmosis." with the clause that came before. */
export const parseNamingQuestion = ({ tokens, previousClauses, nextClause = [] }) => {
  const term =
    /^what .*\b(called|call (it|this|that|these|them))$/.test(joinWords(tokens)) &&
    takeTerm(nextClause);
  return term?.length === nextClause.length
    ? createNamingFact(term, previousClauses.toReversed(), FACT_SCORES.relation)
    : null;
};

/**
 * Parses "… is called osmosis". After a bare "This is called osmosis", the description is the
 * reason that follows or the clause that came before.
 */
export const parseNaming = ({ tokens, previousClauses, nextClause }) => {
  const words = joinWords(tokens);
  const match = words.match(NAMING_CUE_PATTERN);
  if (!match) return null;
  const cueIndex = match.index === 0 ? 0 : words.slice(0, match.index).split(' ').length;
  const rest = tokens.slice(countPrecedingTokens(words, match.index + match[0].length));
  const term = takeTerm(rest);
  const isActiveVerb =
    match[0].trim() === 'called' &&
    (tokens[cueIndex - 1]?.partOfSpeech === 'pronoun' || tokens[cueIndex - 1]?.tags.has('Person'));
  if (!term || isActiveVerb || tokens[cueIndex - 1]?.word === 'why') return null;

  const reasons = nextClause?.[0].word === 'because' ? [nextClause.slice(1)] : [];
  return (
    createNamingFact(term, [tokens.slice(0, cueIndex)], FACT_SCORES.definition) ??
    createNamingFact(
      term,
      term.length < rest.length ? [] : [...reasons, ...previousClauses.toReversed()],
      FACT_SCORES.relation,
    )
  );
};
