import { maxBy, minBy } from 'es-toolkit';
import { getCenterY, getRight } from '../../common/boxes.js';
import { getRowDistance, getRowGap, isSameRow, overlapsHorizontally } from './geometry.js';

// Lines are sorted by row, so neighbors have nearby indexes. The bound keeps the cost linear.
const MAX_INDEX_DISTANCE = 30;
const MAX_ROW_GAP_IN_HEIGHTS = 1.8;
const WORD_PATTERN = /\p{L}.?\p{L}/u;
const CURRENCY_CELL_PATTERN = /^(?:EUR|USD|GBP|CHF|INR|netto|brutto)$/;

const findLineAbove = (line, candidates) =>
  maxBy(
    candidates.filter(
      (other) =>
        getCenterY(other) < getCenterY(line) &&
        overlapsHorizontally(line, other) &&
        getRowGap(other, line) < MAX_ROW_GAP_IN_HEIGHTS,
    ),
    getCenterY,
  );

const findRowLabel = (line, cellsOnLeft) => {
  const labels = cellsOnLeft.filter(
    ({ text }) => WORD_PATTERN.test(text) && !CURRENCY_CELL_PATTERN.test(text),
  );
  const nearestLabel = maxBy(labels, getRight);
  // A tall value can share its row with two stacked labels.
  return minBy(
    labels.filter((label) => label === nearestLabel || overlapsHorizontally(label, nearestLabel)),
    (label) => getRowDistance(label, line),
  );
};

/**
 * Adds to each of the `lines` of one page references to the line `above`, the label on the `left`
 * (`isNextToLabel` when no cell is between them) and the row's first cell, `rowStart`.
 */
export const linkNeighbors = (lines) => {
  for (const [index, line] of lines.entries()) {
    const candidates = lines.slice(
      Math.max(0, index - MAX_INDEX_DISTANCE),
      index + MAX_INDEX_DISTANCE,
    );
    const cellsOnLeft = candidates.filter(
      (other) => isSameRow(line, other) && other.box.x < line.box.x,
    );
    line.above = findLineAbove(line, candidates);
    line.left = findRowLabel(line, cellsOnLeft);
    line.isNextToLabel = line.left === maxBy(cellsOnLeft, getRight);
    line.rowStart = minBy(cellsOnLeft, ({ box }) => box.x) ?? line;
  }
  return lines;
};
