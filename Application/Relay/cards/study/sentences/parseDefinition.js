import { ARTICLES, COPULAS } from '../../common/english/functionWords.js';
import { isSpecificNoun } from '../../common/english/nounPhrases.js';
import { joinTokens, joinWords } from '../../common/english/tokenize.js';
import { createTermFact, FACT_SCORES } from '../facts.js';
import {
  DEFINING_VERB_PATTERN,
  NAMING_CUE_PATTERN,
  SITUATED_SPEECH_PATTERN,
} from '../vocabulary/english.js';
import { countContentWords, countMatchedTokens, joinMidSentence, splitSubject } from './clauses.js';

const MIN_DESCRIPTION_WORD_COUNT = 3;
const MAX_TERM_TOKEN_COUNT = 5;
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

/** Parses "A tariff is a tax on imports" and "Osmosis refers to …". */
export const parseDefinition = ({ tokens }) => {
  const { subject, predicate } = splitSubject(tokens) ?? {};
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
  const isPerson = subject.every(({ tags }) => tags.has('Person'));
  return createDefinitionFact({
    question: `${isPerson ? 'Who' : 'What'} ${verb.word}`,
    term: subject,
    description,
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

const isDescriptive = (tokens = []) =>
  countContentWords(tokens) >= MIN_DESCRIPTION_WORD_COUNT &&
  tokens.some(isSpecificNoun) &&
  !tokens.at(-1).suffix.includes('?') &&
  !SITUATED_SPEECH_PATTERN.test(joinWords(tokens.slice(0, 8)));

/**
 * Parses "… is called osmosis". After a bare "This is called osmosis", the description is the
 * reason that follows or the clause that came before.
 */
export const parseNaming = ({ tokens, previousClauses, nextClause }) => {
  const words = joinWords(tokens);
  const match = words.match(NAMING_CUE_PATTERN);
  if (!match) return null;
  const cueIndex = match.index === 0 ? 0 : words.slice(0, match.index).split(' ').length;
  const term = takeTerm(tokens.slice(cueIndex + match[0].trim().split(' ').length));
  const isActiveVerb =
    match[0].trim() === 'called' &&
    (tokens[cueIndex - 1]?.partOfSpeech === 'pronoun' || tokens[cueIndex - 1]?.tags.has('Person'));
  if (!term || isActiveVerb) return null;

  const question = /[^isu]s$/.test(term.at(-1).word) ? 'What are' : 'What is';
  const lead = tokens.slice(0, cueIndex);
  if (isDescriptive(lead)) return createDefinitionFact({ question, term, description: lead });

  const reason = nextClause?.[0].word === 'because' ? nextClause.slice(1) : undefined;
  const description = [reason, ...previousClauses.toReversed()].find(isDescriptive);
  return description
    ? createDefinitionFact({ question, term, description, score: FACT_SCORES.explanation })
    : null;
};
