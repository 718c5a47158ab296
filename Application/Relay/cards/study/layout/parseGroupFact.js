import { meanBy } from 'es-toolkit';
import { ARTICLES, NON_FINAL_WORDS } from '../../common/english/functionWords.js';
import { isFiniteVerb, tagText } from '../../common/english/tagTokens.js';
import { capitalizeText, countWords, truncateText } from '../../common/phrases.js';
import {
  appendTopic,
  createTermFact,
  FACT_SCORES,
  prependTopic,
  trimPunctuation,
} from '../facts.js';
import { formatPrompt } from '../vocabulary/prompts.js';
import { formatFunctionQuestion } from './formatFunctionQuestion.js';
import { isGarbled } from './legibility.js';
import { isFormula, isTerm } from './parseLabelledFact.js';
import { cleanHeading } from './topics.js';

const MAX_ITEM_COUNT = 12;
const MAX_BACK_LENGTH = 320;
const MAX_TERM_WORD_COUNT = 5;
const MAX_LABEL_WORD_COUNT = 18;
const MAX_LIST_ITEM_WORD_COUNT = 5.5;
// Under one label, more statements than this are separate ideas and get a card each.
const MAX_STATEMENT_COUNT = 3;
const MAX_DEPENDENT_LABEL_WORD_COUNT = 2;
// In line heights.
const MAX_MISALIGNMENT = 0.5;
const ITEM_LABEL_PATTERN = /^([^:：=]{2,40}?)(?:[:：]| [-–—] )./;
const PLURAL_LABEL_PATTERN = /(?:[^siu\s']s|ena|ria)(?: (?:of|for|in|to|\S+ed)\b|$)/i;
// "No nucleus" describes its heading and is no member of it.
const PROPERTY_PATTERN = /^(No|Not|Have|Lack|Are|Can|Usually|Mostly) /;

const isTerse = (texts) => meanBy(texts, countWords) <= MAX_LIST_ITEM_WORD_COUNT;

/** True for a line such as "A tax on imports" or "Stores energy", whose subject is its heading. */
const lacksSubject = (text, language) => {
  if (language !== 'en') return true;
  const tokens = tagText(text);
  const clauseEnd = tokens.findIndex(
    ({ partOfSpeech, word }) => partOfSpeech === 'subordinator' || word === 'that',
  );
  return (
    clauseEnd !== 0 &&
    !tokens
      .slice(0, clauseEnd < 0 ? undefined : clauseEnd)
      .some(
        (token, index) =>
          index > 0 &&
          isFiniteVerb(token, index, tokens) &&
          !(token.word.endsWith('ed') && ARTICLES.has(tokens[0].word)),
      )
  );
};

const isAudiencePrompt = ({ text, children }) =>
  /[?？]/.test(text) || (children.length === 0 && /^examples? of [^:]+$/i.test(text));

// What is left of a chart's axis or a flowchart's branches.
const isStrayLabel = ({ text, marker }) => !marker && /^(\P{L}{1,3}|yes|no)$/iu.test(text);

// A list is all phrases or all sentences; a mixture is a section with its own subheadings.
const isUniform = (items) => {
  const sentenceCount = items.filter(({ block }) => block.text.endsWith('.')).length;
  return sentenceCount <= 1 || sentenceCount >= items.length - 1;
};

const isAligned = ({ lines: [first] }, { lines: [second] }) =>
  Math.abs(first.indent - second.indent) < MAX_MISALIGNMENT * first.box.height;

const createItem = (child) => ({
  ...child,
  text: capitalizeText(trimPunctuation(child.statements.map(({ text }) => text).join(' '))),
});

/** Returns the children that together make one idea with `label`. */
const selectItems = ({ label, isHeading }, children, language) => {
  const items = children
    .filter(
      ({ block, statements }) =>
        statements.length > 0 &&
        !block.cells &&
        !block.isHeading &&
        !isAudiencePrompt(block) &&
        !isStrayLabel(block),
    )
    .map(createItem);
  const texts = items.map(({ text }) => text);
  if (items.length > 2 && texts.every((text) => ITEM_LABEL_PATTERN.test(text))) {
    const isNamedSet = language !== 'en' || PLURAL_LABEL_PATTERN.test(label);
    return isNamedSet && !/\d{3}/.test(texts[0])
      ? items.map((item) => ({ ...item, text: item.text.match(ITEM_LABEL_PATTERN)[1] }))
      : [];
  }
  if (items.every(({ hasExplicitFact }) => hasExplicitFact)) return [];
  const isList = items.every(({ block }) => block.marker || isAligned(block, items[0].block));
  if (items.length > 1 && isList && isTerse(texts) && (!isHeading || isUniform(items)))
    return items;

  const statements = items.filter(
    ({ block, hasExplicitFact }) => !hasExplicitFact && block.children.length === 0,
  );
  // A few words under a heading are a caption or a byline, not its description.
  const isCaption =
    isHeading && statements.length < 2 && isTerse(texts.slice(0, 1)) && !/[?？]$/.test(label);
  if (statements[0] !== items[0] || (isCaption && !items[0].block.marker)) return [];

  const isBrief =
    statements.flatMap((item) => item.statements).length <= MAX_STATEMENT_COUNT &&
    (statements.length === 1 || texts.join('').length < MAX_BACK_LENGTH);
  if (isBrief && (!isHeading || statements.length === items.length)) return statements;

  const opening = createItem({ ...items[0], statements: items[0].statements.slice(0, 1) });
  const isDefinition =
    countWords(label) <= MAX_TERM_WORD_COUNT &&
    !isTerse([opening.text]) &&
    lacksSubject(opening.text, language);
  if (isDefinition) return [opening];

  // Phrases too short for a card of their own still describe the label together.
  const phrases = statements.filter(
    ({ block, facts, text }) =>
      facts.length === 0 && isAligned(block, items[0].block) && lacksSubject(text, language),
  );
  return phrases.length > 1 ? phrases : [];
};

const isEnumeration = (label, texts, language) =>
  texts.length > 1 &&
  isTerse(texts) &&
  (language !== 'en' || PLURAL_LABEL_PATTERN.test(label)) &&
  !texts.some((text) => PROPERTY_PATTERN.test(text));

const formatFront = (label, texts, { topic, language }) => {
  if (/[?？]$/.test(label)) return prependTopic(label, topic);
  const wordCount = countWords(label);
  const isLeadIn =
    language === 'en' &&
    (NON_FINAL_WORDS.has(label.split(' ').at(-1)) ||
      /\b(is|are|includes?|when .+|if .+)$/i.test(label));
  if (isLeadIn) return `${wordCount > MAX_TERM_WORD_COUNT ? label : prependTopic(label, topic)} …`;

  const question =
    language === 'en' && isTerm(label, language) && formatFunctionQuestion(label, texts);
  if (question) return question;

  const subject = wordCount <= MAX_DEPENDENT_LABEL_WORD_COUNT ? appendTopic(label, topic) : label;
  if (texts.every(isFormula)) return formatPrompt('formula', subject, language);
  return formatPrompt(
    isEnumeration(label, texts, language) ? 'list' : 'describe',
    subject,
    language,
  );
};

const formatBack = (texts, isOrdered) =>
  texts.length === 1
    ? truncateText(texts[0], MAX_BACK_LENGTH)
    : texts.map((text, index) => `${isOrdered ? `${index + 1}.` : '•'} ${text}`).join('\n');

/**
 * Makes one fact of a block and the `children` under it: a term and its description, or a heading
 * and its list. Returns `{fact, members}`, where `members` are the blocks on the card, or null.
 */
export const parseGroupFact = ({ block, statements, hasExplicitFact, context }, children) => {
  const labelText = statements.at(-1)?.text ?? '';
  if (children.length === 0 || (hasExplicitFact && !/[:：)]$/.test(labelText))) return null;
  const label = cleanHeading(labelText);
  if (!label || countWords(label) > MAX_LABEL_WORD_COUNT || isGarbled(label, block.lines, 0))
    return null;
  const items = selectItems({ label, isHeading: block.isHeading }, children, context.language);
  if (items.length === 0 || items.length > MAX_ITEM_COUNT) return null;

  const texts = items.map(({ text }) => text);
  const front = formatFront(label, texts, context);
  const { quiz } = createTermFact(
    { front, term: label, description: texts.join('; ') },
    context.language,
  );
  const isList = isEnumeration(label, texts, context.language);
  const isTerm = countWords(label) <= MAX_TERM_WORD_COUNT && !/[…?？]$/.test(front);
  const fact = {
    front,
    back: formatBack(texts, items[0].block.marker === 'number'),
    score: FACT_SCORES.structure,
    quiz: isTerm && !isList ? quiz : null,
    list: isList && !front.endsWith('…') ? { label, items: texts } : null,
  };
  return { fact, members: [block, ...items.map((item) => item.block)] };
};
