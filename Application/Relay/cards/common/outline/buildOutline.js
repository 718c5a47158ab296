import { median } from 'es-toolkit';
import { countWords } from '../phrases.js';
import { createBlock } from './blocks.js';
import { groupWrappedLines } from './groupWrappedLines.js';
import { extractListMarker } from './listMarkers.js';
import { splitRegions } from './splitRegions.js';
import { splitTextRegions } from './splitTextRegions.js';

const MAX_TITLE_WORD_COUNT = 14;
const MAX_HEADING_WORD_COUNT = 7;
const MAX_DEPTH = 8;
const TITLE_AREA_SHARE = 0.3;
// In multiples of the median line height.
const TITLE_HEIGHT = 1.12;
const HEADING_HEIGHT = 1.3;
const MIN_INDENT_STEP = 0.6;
const MIN_COLUMN_HEIGHT = 4;
const MAX_LINE_OVERLAP = 0.4;
const MIN_HEADING_GAP_EXCESS = 0.35;

// Final punctuation, an equation, or "Term: its meaning in several words".
const STATEMENT_PATTERN = /[.,;。]$|=|: \p{Ll}+(?: \S+){3}/u;

// Lower ranks contain higher ones.
const RANKS = { title: 0, heading: 1, body: 2 };

const createTableBlocks = (tableRows) => {
  const rows = tableRows.map((cells) => cells.map((lines) => lines.map(extractListMarker)));
  const table = rows.map((cells) => cells.map((lines) => createBlock(lines).text));
  return rows.map((cellLines, index) => ({
    ...createBlock(cellLines.flat()),
    cells: table[index],
    cellLines,
    table,
  }));
};

const createRegionBlocks = ({ lines, tableRows }) =>
  tableRows
    ? createTableBlocks(tableRows)
    : groupWrappedLines(lines.map(extractListMarker).filter(({ text }) => text)).map(createBlock);

const getGap = (upper, lower) => {
  const { box } = upper.lines.at(-1);
  return lower.lines[0].box.y - box.y - box.height;
};

/** Joins a paragraph that runs from the foot of one column to the top of the next. */
const joinAcrossColumns = (blocks) => {
  const joined = [];
  for (const block of blocks) {
    const previous = joined.at(-1);
    const isContinuation =
      previous?.lines.length > 1 &&
      !(previous.cells || block.cells || block.marker) &&
      getGap(previous, block) < -MIN_COLUMN_HEIGHT * block.lines[0].box.height &&
      /[\p{L},-]$/u.test(previous.text) &&
      /^\p{Ll}/u.test(block.text);
    joined.push(isContinuation ? createBlock([...joined.pop().lines, ...block.lines]) : block);
  }
  return joined;
};

const canBeHeading = ({ text, marker, cells }, maxWordCount) =>
  !cells &&
  [null, 'heading', 'section', 'number'].includes(marker) &&
  !STATEMENT_PATTERN.test(text) &&
  countWords(text) <= maxWordCount;

const isTitle = (block, next, { page, isPlainText, lineHeight }) => {
  const { box } = block.lines[0];
  if (!next || !canBeHeading(block, MAX_TITLE_WORD_COUNT)) return false;
  if (!isPlainText && box.y > TITLE_AREA_SHARE * page.height) return false;
  return box.height >= TITLE_HEIGHT * lineHeight || getGap(block, next) > lineHeight;
};

const isHeading = (block, [previous, next], { isPlainText, lineHeight }) => {
  if (block.marker === 'heading') return true;
  if (!next || !canBeHeading(block, MAX_HEADING_WORD_COUNT)) return false;
  if (/[:：]./.test(block.text)) return false;
  if (block.marker === 'section' || block.lines[0].box.height >= HEADING_HEIGHT * lineHeight) {
    return true;
  }
  if (block.marker) return false;
  // The gap under a title says nothing about the line that follows it.
  if (previous?.isTitle && !isPlainText) return false;
  // A negative gap means that the block starts a column.
  const gapAbove = previous ? getGap(previous, block) : -Infinity;
  if (gapAbove < -lineHeight)
    return Boolean(next.marker) || !canBeHeading(next, MAX_HEADING_WORD_COUNT);
  if (
    block.lines[0].indent - previous.lines[0].indent >= MIN_INDENT_STEP * lineHeight &&
    gapAbove < lineHeight
  )
    return false;
  const gapBelow = getGap(block, next);
  return gapBelow > -lineHeight && gapAbove - gapBelow >= MIN_HEADING_GAP_EXCESS * lineHeight;
};

const getRank = (blocks, index, metrics) => {
  const [previous, block, next] = [blocks[index - 1], blocks[index], blocks[index + 1]];
  if (index === 0 && isTitle(block, next, metrics)) return RANKS.title;
  return isHeading(block, [previous, next], metrics) ? RANKS.heading : RANKS.body;
};

const isLeadIn = ({ text }) => /[:：]$/.test(text);

const canContain = (parent, block, { lineHeight }) => {
  // Nothing in one column contains the top of the next.
  if (!parent.isTitle && getGap(parent, block) < -MAX_LINE_OVERLAP * lineHeight) return false;
  if (parent.rank !== RANKS.body || block.rank !== RANKS.body) return parent.rank < block.rank;
  if (parent.cells) return false;
  const indentStep = (block.lines[0].indent - parent.lines[0].indent) / lineHeight;
  if (Math.abs(indentStep) >= MIN_INDENT_STEP) return indentStep > 0;

  const isSibling = isLeadIn(block) || (parent.marker && parent.marker === block.marker);
  const isDetached = getGap(parent.children.at(-1) ?? parent, block) > 1.2 * lineHeight;
  return isLeadIn(parent) && !isSibling && !(isDetached && parent.children.length > 0);
};

/**
 * Returns the paragraphs, list items, headings and table rows of `page` in reading order, as
 * `{text, lines, marker, isTitle, isHeading, parent, children}`. A table row also has its `cells`,
 * their `cellLines`, and `table`: the cells of every row.
 */
export const buildOutline = (page) => {
  const isPlainText = page.lines[0]?.offset !== undefined;
  const regions = isPlainText ? splitTextRegions(page.lines) : splitRegions(page.lines);
  const blocks = joinAcrossColumns(regions.flatMap(createRegionBlocks).filter(({ text }) => text));
  const metrics = {
    page,
    isPlainText,
    lineHeight: median(page.lines.map(({ box }) => box.height)),
  };
  const openBlocks = [];
  for (const [index, block] of blocks.entries()) {
    block.rank = getRank(blocks, index, metrics);
    block.isTitle = block.rank === RANKS.title;
    block.isHeading = block.rank !== RANKS.body;
    while (openBlocks.length > 0 && !canContain(openBlocks.at(-1), block, metrics))
      openBlocks.pop();
    block.parent = openBlocks.at(-1) ?? null;
    block.parent?.children.push(block);
    if (openBlocks.length < MAX_DEPTH) openBlocks.push(block);
  }
  return blocks;
};
