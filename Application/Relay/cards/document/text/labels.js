import { foldPreservingIndexes } from '../../common/foldText.js';
import { getEndIndex, getMentionLines, getTextBefore } from './mentions.js';

const MAX_LABEL_LENGTH = 110;
// A cell can hold a weekday, a time or a currency beside its value.
const MAX_CELL_EXTRA_LENGTH = 18;
const MAX_SINGLE_HEADER_LENGTH = 22;
const MERGED_HEADER_WIDTH_RATIO = 3;
// A weekday can follow the colon.
const PRINTED_LABEL_PATTERN = /^(\p{Lu}[\p{L} .'’/-]{2,30}?) ?: ?(?:\p{L}+, )?$/u;

const foldLabels = (labels) =>
  labels.filter(Boolean).map((text) => foldPreservingIndexes(text.slice(-MAX_LABEL_LENGTH)));

/** Returns the line of a mention that fills a table cell, or undefined. */
export const getCell = (mention) => {
  const [line] = getMentionLines(mention);
  // The short last line of a paragraph is not a cell.
  const isCell =
    line === mention.sentence.spans[0].line &&
    line.text.length <= mention.text.length + MAX_CELL_EXTRA_LENGTH;
  return isCell ? line : undefined;
};

// OCR can merge neighboring column headers into one line.
const getTextAbove = ({ above, box }) => {
  const isMerged =
    above?.text.length > MAX_SINGLE_HEADER_LENGTH &&
    above.box.width >= MERGED_HEADER_WIDTH_RATIO * box.width;
  if (!isMerged || !above.words) return above?.text;
  return above.words
    .filter(({ x, width }) => x + width > box.x - box.height && x < box.x + box.width + box.height)
    .map(({ text }) => text)
    .join(' ');
};

const isHeader = (text) => Boolean(text) && !/\d\d/.test(text);

/** Returns the folded column header of `mention`: its last line, then both lines if it wraps. */
export const getColumnLabels = (mention) => {
  const cell = getCell(mention);
  const header = cell && getTextAbove(cell);
  if (!isHeader(header)) return [];
  const upperHeader = getTextAbove(cell.above);
  return foldLabels([header, isHeader(upperHeader) && `${upperHeader} ${header}`]);
};

export const getRowLabels = (mention) => foldLabels([getCell(mention)?.left?.text]);

export const getCellLabels = (mention) => [...getRowLabels(mention), ...getColumnLabels(mention)];

/** Returns the label of a "Label: value" field as printed, or undefined. */
export const getPrintedLabel = (mention) => {
  const cell = getCell(mention);
  const textBefore = mention.sentence.text.slice(0, mention.index);
  const hasOwnLabel = textBefore.trim().includes(' ');
  const rowLabel = cell?.isNextToLabel && !hasOwnLabel ? cell.left?.text : undefined;
  return [textBefore, rowLabel]
    .map((text) => text?.match(PRINTED_LABEL_PATTERN)?.[1])
    .find(Boolean);
};

/** Returns the folded text between `previousMention` (or the sentence start) and `mention`. */
export const getInlineLabel = (mention, previousMention) => {
  const start = previousMention?.sentence === mention.sentence ? getEndIndex(previousMention) : 0;
  return getTextBefore(mention, Math.min(MAX_LABEL_LENGTH, mention.index - start));
};
