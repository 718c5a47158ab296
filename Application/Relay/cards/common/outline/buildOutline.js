import { median } from 'es-toolkit';
import { countWords } from '../phrases.js';
import { createBlock } from './blocks.js';
import { groupWrappedLines } from './groupWrappedLines.js';
import { extractListMarker } from './listMarkers.js';
import { splitRegions } from './splitRegions.js';

const MAX_TITLE_WORD_COUNT = 14;
const MAX_HEADING_WORD_COUNT = 7;
const MAX_DEPTH = 8;
const TITLE_AREA_SHARE = 0.3;
// In multiples of the median line height.
const TITLE_HEIGHT = 1.12;
const HEADING_HEIGHT = 1.3;
const MIN_INDENT_STEP = 0.7;
const MIN_HEADING_GAP_EXCESS = 0.35;

// Lower ranks contain higher ones.
const RANKS = { title: 0, heading: 1, body: 2 };

const createTableBlocks = (tableRows) => {
  const rows = tableRows.map((cells) => cells.map((lines) => lines.map(extractListMarker)));
  const table = rows.map((cells) => cells.map((lines) => createBlock(lines).text));
  return rows.map((cells, index) => ({ ...createBlock(cells.flat()), cells: table[index], table }));
};

const createRegionBlocks = ({ lines, tableRows }) =>
  tableRows
    ? createTableBlocks(tableRows)
    : groupWrappedLines(lines.map(extractListMarker).filter(({ text }) => text)).map(createBlock);

const getGap = (upper, lower) => {
  const { box } = upper.lines.at(-1);
  return lower.lines[0].box.y - box.y - box.height;
};

const canBeHeading = ({ text, marker, cells }, maxWordCount) =>
  !cells &&
  [null, 'heading', 'section', 'number'].includes(marker) &&
  !/[.,;。]$|=/.test(text) &&
  countWords(text) <= maxWordCount;

const isTitle = (block, next, { page, lineHeight }) => {
  const { box, offset } = block.lines[0];
  if (!next || !canBeHeading(block, MAX_TITLE_WORD_COUNT)) return false;
  if (offset === undefined && box.y > TITLE_AREA_SHARE * page.height) return false;
  return box.height >= TITLE_HEIGHT * lineHeight || getGap(block, next) > lineHeight;
};

const isHeading = (block, [previous, next], { lineHeight }) => {
  if (block.marker === 'heading') return true;
  if (!next || !canBeHeading(block, MAX_HEADING_WORD_COUNT)) return false;
  if (/[:：]./.test(block.text)) return false;
  if (block.marker === 'section' || block.lines[0].box.height >= HEADING_HEIGHT * lineHeight) {
    return true;
  }
  if (block.marker) return false;
  // A negative gap means that the block starts a column.
  const gapAbove = previous ? getGap(previous, block) : -Infinity;
  if (gapAbove < -lineHeight)
    return Boolean(next.marker) || !canBeHeading(next, MAX_HEADING_WORD_COUNT);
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
  if (parent.rank !== RANKS.body || block.rank !== RANKS.body) return parent.rank < block.rank;
  if (parent.cells || getGap(parent, block) < -lineHeight) return false;
  const indentStep = (block.lines[0].indent - parent.lines[0].indent) / lineHeight;
  if (Math.abs(indentStep) >= MIN_INDENT_STEP) return indentStep > 0;

  const isSibling = isLeadIn(block) || (parent.marker && parent.marker === block.marker);
  const isDetached = getGap(parent.children.at(-1) ?? parent, block) > 1.2 * lineHeight;
  return isLeadIn(parent) && !isSibling && !(isDetached && parent.children.length > 0);
};

/**
 * Returns the paragraphs, list items, headings and table rows of `page` in reading order, as
 * `{text, lines, marker, isTitle, isHeading, parent, children}`. A table row also has its `cells`
 * and `table`, the cells of every row.
 */
export const buildOutline = (page) => {
  const blocks = splitRegions(page.lines)
    .flatMap(createRegionBlocks)
    .filter(({ text }) => text);
  const metrics = { page, lineHeight: median(page.lines.map(({ box }) => box.height)) };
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
