import { getGap } from './cellTraits.js';
import { isWrappedName } from './isWrappedName.js';
import { scoreDetail } from './scoreDetail.js';

// In multiples of the text height.
const MAX_DETAIL_GAP = 1.8;
const MAX_SCORE = 2.5;

/**
 * Scores `cell` as the next line of `entry`; a positive score favors it over starting a new entry.
 * `isName` tells a wrapped name from a description. `context` holds the page's style, the next
 * cells of the stack (`following`) and the cells around it (`neighbors`).
 */
export const classifyLine = (cell, entry, context) => {
  const [head] = entry.nameCells;
  const previous = entry.detailCells.at(-1) ?? entry.nameCells.at(-1);
  if (getGap(previous, cell) > MAX_DETAIL_GAP || (cell.isNotice && !head.isNotice)) {
    return { score: -Infinity };
  }
  if (cell.isOption) return { score: MAX_SCORE };
  if (isWrappedName(cell, entry, context)) return { isName: true, score: MAX_SCORE };
  return { score: Math.min(scoreDetail(cell, entry, context), MAX_SCORE) };
};
