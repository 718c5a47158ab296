import { convertFromUpperCase } from '../../common/english/convertFromUpperCase.js';
import { isFiniteVerb, tagText } from '../../common/english/tagTokens.js';
import { foldText } from '../../common/foldText.js';
import { createBlockSource } from '../../common/outline/blocks.js';
import { capitalizeText, countWords } from '../../common/phrases.js';
import { classifyVerb, startsWithTaskVerb } from '../classifyVerb.js';
import { createActionItem, trimTaskText } from '../createActionItem.js';
import { findDueDate } from '../findDueDate.js';
import { FINISHED_STATUS_PATTERN, OWNER_LABEL_PATTERN } from '../vocabulary/notes.js';
import { classifyLabel } from './sections.js';
import { isOwnerText, splitOwner } from './splitOwner.js';

const MAX_NOTE_LENGTH = 300;
const EMPTY_ENTRY_PATTERN = /^(none|n\/a|tbd|tbc)$/i;
const OBJECT_BOUNDARIES = [
  'determiner',
  'subordinator',
  'coordinator',
  'pronoun',
  'symbol',
  'preposition',
];
const VERB_COMPLEMENTS = ['adjective', 'adverb', 'particle', 'number'];

// The tagger takes many nouns in terse notes for verbs, so the next word has to confirm it.
const isPredicate = (token, index, tokens) => {
  const next = tokens[index + 1]?.partOfSpeech;
  const isConfirmed =
    token.partOfSpeech === 'auxiliary' ||
    VERB_COMPLEMENTS.includes(next) ||
    (token.tags.has('PastTense') && next !== 'noun');
  return index > 0 && isFiniteVerb(token, index, tokens) && isConfirmed;
};

/** True for "Test results look good", whose first word is a noun. */
const isDeclarative = (tokens) => {
  const predicateIndex = tokens.findIndex(isPredicate);
  return (
    predicateIndex > 0 &&
    !tokens
      .slice(0, predicateIndex)
      .some(({ partOfSpeech }) => OBJECT_BOUNDARIES.includes(partOfSpeech))
  );
};

const isImperative = ({ text, owner, dueDate }) => {
  const tokens = tagText(text);
  const isVerb =
    startsWithTaskVerb(tokens) || (Boolean(owner || dueDate) && classifyVerb(tokens) === 'other');
  const hasObject = tokens.length > 1 && !tokens[0].suffix && tokens[1].word !== 'of';
  return isVerb && hasObject && !isDeclarative(tokens);
};

/** Rewrites a table row as the equivalent line, "task deadline (owner)". */
const parseTableRow = ({ cells, table }, context) => {
  const header = table[0].map((cell) => foldText(cell));
  const isDeadline = (cell) => findDueDate(cell, context)?.remainingText.trim() === '';
  const owner =
    cells[header.findIndex((cell) => OWNER_LABEL_PATTERN.test(cell))] ?? cells.find(isOwnerText);
  const taskIndex = header.findIndex((cell) => classifyLabel(cell) === 'task');
  const task = cells[taskIndex] ?? cells.find((cell) => cell !== owner && !isDeadline(cell)) ?? '';
  return {
    text: classifyLabel(task) ? '' : `${task} ${cells.find(isDeadline) ?? ''}`,
    owner: owner || null,
    isListed: taskIndex >= 0,
  };
};

const findHeadingOwner = ({ parent }, { language }) => {
  const heading = trimTaskText(parent?.text.slice(0, MAX_NOTE_LENGTH) ?? '');
  return language === 'en' && !parent?.isTitle && isOwnerText(heading) ? heading : null;
};

/** True for an entry that is checked, marked as done, or a decision. */
export const isClosedEntry = ({ block, text, section }) =>
  block.marker === 'checked' ||
  ['decision', 'finished'].includes(section) ||
  (block.cells ?? [text]).some((cell) => FINISHED_STATUS_PATTERN.test(foldText(cell)));

/** Returns the action item that a list item, board line or table row states, or null. */
export const parseNoteTask = ({ block, text, section }, context) => {
  if (text.length > MAX_NOTE_LENGTH || EMPTY_ENTRY_PATTERN.test(text)) return null;

  const row = block.cells && parseTableRow(block, context);
  const dated = createActionItem(
    { text: convertFromUpperCase(row?.text ?? text), source: createBlockSource(block) },
    context,
  );
  const owned = splitOwner(dated.text);
  const owner = owned.owner ?? row?.owner ?? findHeadingOwner(block, context);
  const item = { ...dated, text: capitalizeText(owned.text), owner };
  const isGroupLabel =
    block.children.length > 0 && (/[:：]$/.test(text) || block.isHeading || isOwnerText(text));
  if (!/\p{L}{2}/u.test(item.text) || (isGroupLabel && !owned.owner)) return null;

  if (section === 'task' || block.marker === 'checkbox' || row?.isListed) return item;
  if (block.isTitle || text.endsWith('?')) return null;
  if (context.language === 'en') return isImperative(item) ? item : null;
  return owner && item.dueDate && countWords(item.text) > 1 ? item : null;
};
