import { meanBy } from 'es-toolkit';
import { NON_FINAL_WORDS } from '../../common/english/functionWords.js';
import { capitalizeText, countWords, splitSentences, truncateText } from '../../common/phrases.js';
import {
  appendTopic,
  createTermFact,
  FACT_SCORES,
  prependTopic,
  trimPunctuation,
} from '../facts.js';
import { formatPrompt } from '../vocabulary/prompts.js';
import { isFormula } from './parseLabelledFact.js';
import { cleanHeading } from './topics.js';

const MAX_ITEM_COUNT = 8;
const MAX_BACK_LENGTH = 300;
const MAX_TERM_WORD_COUNT = 5;
const MAX_LABEL_WORD_COUNT = 18;
const MAX_LIST_ITEM_WORD_COUNT = 6;
// Under a heading, more statements than this are separate ideas and get a card each.
const MAX_STATEMENT_COUNT = 3;
const MAX_STANDALONE_WORD_COUNT = 2;

/** An item that has its own card is listed by its label alone. */
const getItemText = ({ text }, siblings) => {
  const getLabel = (itemText) => itemText.match(/^([^:：=]{2,40}?)(?:[:：]| [-–—] )./)?.[1];
  const isGlossary = siblings.length > 1 && siblings.every((sibling) => getLabel(sibling.text));
  return capitalizeText(trimPunctuation(isGlossary ? getLabel(text) : text));
};

const isEnumeration = (label, items, language) =>
  items.length > 1 &&
  meanBy(items, countWords) <= MAX_LIST_ITEM_WORD_COUNT &&
  (language !== 'en' || /(?:[^su\s']s|ena|ria)(?: (?:of|for|in|\S+ed)\b|$)/i.test(label));

const formatFront = (label, items, { topic, language }) => {
  if (/[?？]$/.test(label)) return prependTopic(label, topic);
  const wordCount = countWords(label);
  const isLeadIn =
    language === 'en' &&
    (NON_FINAL_WORDS.has(label.split(' ').at(-1)) ||
      /\b(is|are|includes?|when .+|if .+)$/.test(label));
  if (isLeadIn) return `${wordCount > MAX_TERM_WORD_COUNT ? label : prependTopic(label, topic)} …`;

  const subject = wordCount <= MAX_STANDALONE_WORD_COUNT ? appendTopic(label, topic) : label;
  if (items.every(isFormula)) return formatPrompt('formula', subject, language);
  return formatPrompt(
    isEnumeration(label, items, language) ? 'list' : 'describe',
    subject,
    language,
  );
};

const formatBack = (items, isOrdered) =>
  items.length === 1
    ? truncateText(items[0], MAX_BACK_LENGTH)
    : items.map((item, index) => `${isOrdered ? `${index + 1}.` : '•'} ${item}`).join('\n');

/**
 * Makes one fact of `block` and the short `children` under it: a term and its description, or a
 * heading and its list. `context` is `{topic, language}`. Returns null for a longer section.
 */
export const parseGroupFact = (block, children, context) => {
  const label = cleanHeading(splitSentences(block.text).at(-1).text);
  const items = children.map((child) => getItemText(child, children));
  if (!label || countWords(label) > MAX_LABEL_WORD_COUNT) return null;
  if (items.length === 0 || items.length > MAX_ITEM_COUNT) return null;

  const back = formatBack(items, children[0].marker === 'number');
  const hasShortItems = meanBy(items, countWords) <= MAX_LIST_ITEM_WORD_COUNT;
  const statementCount = children.flatMap(({ text }) => splitSentences(text)).length;
  if (back.length > MAX_BACK_LENGTH || (!hasShortItems && statementCount > MAX_STATEMENT_COUNT))
    return null;

  const front = formatFront(label, items, context);
  const fact = createTermFact(
    { front, term: label, description: items.join('; '), score: FACT_SCORES.structure },
    context.language,
  );
  const list = isEnumeration(label, items, context.language) ? { label, items } : null;
  const isTerm = countWords(label) <= MAX_TERM_WORD_COUNT && !/[…?？]$/.test(front);
  return { ...fact, back, list, quiz: isTerm && !list ? fact.quiz : null };
};
