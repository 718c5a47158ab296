import { convertFromUpperCase } from '../../common/english/convertFromUpperCase.js';
import { isFiniteVerb, tagText } from '../../common/english/tagTokens.js';
import { foldText } from '../../common/foldText.js';
import { createBlockSource } from '../../common/outline/blocks.js';
import { capitalizeText, countWords, splitSentences } from '../../common/phrases.js';
import { classifyVerb, startsWithTaskVerb } from '../classifyVerb.js';
import { createActionItem, trimTaskText } from '../createActionItem.js';
import { findDueDate } from '../findDueDate.js';
import { FINISHED_STATUS_PATTERN, OWNER_LABEL_PATTERN } from '../vocabulary/notes.js';
import { classifyLabel } from './sections.js';
import { isOwnerText, splitOwner } from './splitOwner.js';

const MAX_NOTE_LENGTH = 300;
const EMPTY_ENTRY_PATTERN = /^(none|n\/a|tbd|tbc)$/i;
const FULL_SENTENCE_PATTERN = /^(i|we|you|please|need to)\b/i;

const isImperative = ({ text, owner, dueDate }) => {
  const tokens = tagText(text);
  const isVerb =
    startsWithTaskVerb(tokens) || (Boolean(owner || dueDate) && classifyVerb(tokens) === 'other');
  if (!isVerb || tokens.length < 2 || tokens[0].suffix || tokens[1].word === 'of') return false;
  // In "Test results look good" the first word is a noun.
  const clauseEnd = tokens.findIndex(({ partOfSpeech }) =>
    ['determiner', 'subordinator', 'coordinator', 'pronoun', 'symbol', 'preposition'].includes(
      partOfSpeech,
    ),
  );
  return !tokens
    .slice(0, clauseEnd < 0 ? undefined : clauseEnd)
    .some(
      (token, index) =>
        index > 0 &&
        isFiniteVerb(token, index, tokens) &&
        (token.partOfSpeech === 'auxiliary' ||
          ['adjective', 'adverb', 'particle', 'number'].includes(tokens[index + 1]?.partOfSpeech) ||
          (token.tags.has('PastTense') && tokens[index + 1]?.partOfSpeech !== 'noun')),
    );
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

/** True for an entry that is ticked, marked as done, or in a section that holds no tasks. */
export const isExcludedEntry = ({ block, text, section }) =>
  block.marker === 'checked' ||
  ['decision', 'nonTask'].includes(section) ||
  (block.cells ?? [text]).some((cell) => FINISHED_STATUS_PATTERN.test(foldText(cell)));

/** Returns the action item that a list item, board line or table row states, or null. */
export const parseNoteTask = ({ block, text, section }, context) => {
  if (text.length > MAX_NOTE_LENGTH || splitSentences(text).length > 1) return null;
  if (FULL_SENTENCE_PATTERN.test(text) || EMPTY_ENTRY_PATTERN.test(text)) return null;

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
