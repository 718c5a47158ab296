import { maxBy } from 'es-toolkit';
import { capitalizeText, hasUnspacedScript, splitWords } from '../../common/phrases.js';
import { createClozeFact, createTermFact, FACT_SCORES, trimPunctuation } from '../facts.js';
import {
  ANAPHORIC_TERM_PATTERN,
  DEFINITION_PATTERNS_BY_LANGUAGE,
  DEPENDENT_SENTENCE_PATTERN,
} from '../vocabulary/otherLanguages.js';
import { formatPrompt } from '../vocabulary/prompts.js';

const MIN_STATEMENT_WORD_COUNT = 6;
// Shorter words are mostly function words.
const MIN_TERM_LENGTH = { spaced: 6, unspaced: 2 };
const YEAR_SCORE = 4;

const parseDefinition = (sentence, language) => {
  const { term, definition } =
    (DEFINITION_PATTERNS_BY_LANGUAGE[language] ?? [])
      .map((pattern) => sentence.match(pattern))
      .find(Boolean)?.groups ?? {};
  if (!term || ANAPHORIC_TERM_PATTERN.test(term)) return null;
  const front = formatPrompt('define', capitalizeText(term), language);
  return createTermFact(
    { front, term, description: definition, score: FACT_SCORES.definition },
    language,
  );
};

const isYear = (word) => /^(1\d|20)\d\d$/.test(word);

const canBeTerm = (word) =>
  word.length >=
    MIN_TERM_LENGTH[
      hasUnspacedScript(word) || /\p{sc=Hangul}/u.test(word) ? 'unspaced' : 'spaced'
    ] && !/\p{sc=Hiragana}/u.test(word);

/** Returns the words of `text` that could be terms, without elided articles such as "l'". */
export const listTermWords = (text) =>
  splitWords(text)
    .map((word) => word.replace(/^\p{L}{1,4}['’]/u, ''))
    .filter(canBeTerm);

const parseCloze = (sentence, { topic, terms }) => {
  if (!topic && ANAPHORIC_TERM_PATTERN.test(sentence)) return null;
  const words = splitWords(sentence);
  const candidates = [
    ...words.filter(isYear).map((answer) => ({ answer, score: YEAR_SCORE })),
    ...listTermWords(sentence).map((answer) => ({ answer, score: terms.scoreTerm(answer) })),
  ].filter(({ answer }) => !topic?.includes(answer));
  const best = maxBy(candidates, ({ score }) => score);
  return best && words.length >= MIN_STATEMENT_WORD_COUNT
    ? createClozeFact({ sentence, topic, ...best })
    : null;
};

/** Makes a definition or a fill-in-the-blank fact of a sentence in a language without a tagger. */
export const parseUntaggedSentence = (text, context) => {
  const sentence = trimPunctuation(text);
  if (/[?？]$/.test(sentence) || DEPENDENT_SENTENCE_PATTERN.test(sentence)) return null;
  return parseDefinition(sentence, context.language) ?? parseCloze(sentence, context);
};
