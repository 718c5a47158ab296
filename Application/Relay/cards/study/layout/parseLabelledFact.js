import { countMatches } from '../../common/countMatches.js';
import { isFiniteVerb, tagText } from '../../common/english/tagTokens.js';
import { capitalizeText, countWords } from '../../common/phrases.js';
import {
  appendTopic,
  createQuestionFact,
  createTermFact,
  FACT_SCORES,
  prependTopic,
  trimPunctuation,
} from '../facts.js';
import { ASPECT_NOUNS } from '../vocabulary/english.js';
import { BLANK, formatPrompt } from '../vocabulary/prompts.js';
import { formatFunctionQuestion } from './formatFunctionQuestion.js';

const MAX_LABEL_WORD_COUNT = 7;
const DATE_PATTERN =
  /^(?:c\. ?)?(?:(?:\d{1,2}\.? )?(?!Before|After|Since|Until)\p{Lu}\p{Ll}{2,8}\.? (?:\d{1,2},? )?)?(?:1\d{3}|20\d\d|\d{1,4} ?(?:BCE?|AD|CE))(?:s|年)?(?: ?[-–] ?\d{2,4})?$/u;
const EQUATION_PATTERN = /^(?<label>[^=]{1,100}?) ?(?<equals>=) ?(?<value>.+)$/u;
// "At equilibrium: supply = demand" names no formula.
const CONDITION_LABEL_PATTERN = /^(in|at|for|if|when|under) /i;

// In priority order. Each has the groups `label` and `value`.
const NOTATIONS = [
  // Term: meaning
  /^(?<label>[^:：=]{2,70}?) ?(?::\s|：|:(?=\p{L}{2}))\s?(?<value>.+)$/u,
  // Term – meaning
  /^(?<label>[^=]{2,60}?)(?: [-–—] |—| ?(?:→|->|=>|⇒) ?)(?<value>[^=]+)$/u,
  EQUATION_PATTERN,
  // Run-in Heading. A sentence
  /^(?<label>\p{Lu}[\p{L}-]{3,}(?: (?:of|for|and|\p{Lu}[\p{L}-]+)){0,3})\. (?<value>\p{Lu}.{15,})$/u,
  // Run-in Heading The sentence
  /^(?<label>\p{Lu}\p{Ll}{3,}(?: \p{Lu}\p{Ll}+){0,2}) (?<value>(?:The|An?|If|When|Every) \p{Ll}.{15,})$/u,
  // Event (1815)
  /^(?<label>[^(（.,]{3,50}?) ?[(（](?<value>[^()（）]{0,20}\d{4})[)）]$/u,
  // Term (short gloss)
  /^(?<label>[\p{Lu}\p{Ll}'-]{3,}(?: [\p{L}'-]{3,}){0,2}) ?\((?<value>(?!e\.g|see )[^() ]{2,20} [^()]{3,50})\)$/u,
  // 术语 (English term) meaning
  /^(?<label>\p{Lo}{2,8} ?[(（][A-Za-z ]{2,40}[)）]) ?(?<value>\p{Lo}.{5,})$/u,
];

const isBalanced = (text) => countMatches(text, /[(（[“]/g) === countMatches(text, /[)）\]”]/g);

/** True for an expression that is mostly symbols, as opposed to words around an equals sign. */
export const isFormula = (text) =>
  /[=≈∝≤≥]/.test(text) && (countMatches(text, /\p{L}{4,}/gu) <= 1 || /[×÷*/^√∑∫]| x /.test(text));

const isClause = (label) => {
  const tokens = tagText(label);
  return tokens.some(
    (token, index) =>
      token.partOfSpeech === 'pronoun' ||
      token.partOfSpeech === 'auxiliary' ||
      (tokens.length > 3 && index > 0 && isFiniteVerb(token, index, tokens)),
  );
};

export const isTerm = (label, language) => {
  if (language !== 'en') return true;
  const tokens = tagText(label);
  const isAspect = tokens.length <= 2 && ASPECT_NOUNS.has(tokens.at(-1).word);
  return (
    !isAspect &&
    !['preposition', 'subordinator'].includes(tokens[0].partOfSpeech) &&
    !/\d/.test(label)
  );
};

const createEquationFact = ({ label, value }, topic) => {
  // "x = 5" belongs to a worked example.
  const isGeneral = /\p{L}{3}|\p{Lo}/u.test(label) || /\p{L}/u.test(value);
  const question = prependTopic(`${label} = ${BLANK}`, topic);
  return isGeneral ? createQuestionFact(question, value, FACT_SCORES.structure) : null;
};

const createCompletionFact = (clause, value, topic) => {
  if (/^(i|we|you|it|this|there)\b/i.test(clause)) return null;
  return createQuestionFact(prependTopic(`${clause} …`, topic), value, FACT_SCORES.relation);
};

const formatTermFront = (term, value, { topic, language, isGlossary }) => {
  if (DATE_PATTERN.test(term)) return prependTopic(formatPrompt('event', term, language), topic);
  const description = formatPrompt('describe', appendTopic(term, topic), language);
  if (!isTerm(term, language)) return description;

  const question = language === 'en' && formatFunctionQuestion(term, [value]);
  return question || (isGlossary ? formatPrompt('define', term, language) : description);
};

const createFact = ({ label, value, equals }, context) => {
  const { topic, language } = context;
  const term = capitalizeText(label.replace(/^["'“‘](.*)["'”’]$/, '$1'));
  const createPromptFact = (prompt, needsTopic) => {
    const question = formatPrompt(prompt, needsTopic ? appendTopic(term, topic) : term, language);
    return createQuestionFact(question, value, FACT_SCORES.structure);
  };

  if (DATE_PATTERN.test(value) && !equals) return createPromptFact('date', countWords(term) === 1);
  if (equals && (isFormula(`=${value}`) || !/\p{L}{3}|\p{Lo}/u.test(label) || isClause(label))) {
    return createEquationFact({ label, value }, topic);
  }
  if (language === 'en' && isClause(label)) return createCompletionFact(term, value, topic);
  if (isFormula(value) || /^[^,;]+ = /.test(value)) {
    const equation = CONDITION_LABEL_PATTERN.test(label) && value.match(EQUATION_PATTERN);
    if (equation) return createEquationFact(equation.groups, term);
    return createPromptFact('formula', !isTerm(label, language));
  }
  const front = formatTermFront(term, value, context);
  return createTermFact(
    { front, term, description: value, score: FACT_SCORES.definition },
    language,
  );
};

/**
 * Parses notation that pairs a label with a value, such as "Term: meaning", "Term – meaning",
 * "x = formula" or "Event (1815)". `context` is `{topic, language, isGlossary}`.
 * Returns a fact or null.
 */
export const parseLabelledFact = (text, context) => {
  for (const notation of NOTATIONS) {
    const parts = trimPunctuation(text).match(notation)?.groups;
    const isPair =
      parts &&
      [parts.label, parts.value].every((part) => /[\p{L}\p{N}]/u.test(part)) &&
      isBalanced(parts.label) &&
      (parts.equals || countWords(parts.label) <= MAX_LABEL_WORD_COUNT) &&
      !/[?？]$/.test(parts.value);
    if (isPair) return createFact(parts, context);
  }
  return null;
};
