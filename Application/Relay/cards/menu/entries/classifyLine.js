import { clamp } from '../../../engines/statistics.js';
import { getBottom, getCenterY } from '../layout/geometry.js';
import { isSizeLabel } from '../layout/splitLine.js';
import { compareCase, compareSize, hasSameStyle } from '../layout/textStyle.js';
import { ADD_ON, LEADING_CONNECTOR, TRAILING_CONNECTOR } from '../vocabulary.js';

// In multiples of the text height.
const MAX_DETAIL_GAP = 1.8;
const MAX_WRAP_GAP = 0.8;
const MAX_WRAP_PITCH_RATIO = 0.82;
const MAX_NAME_LINE_COUNT = 4;

const isPriced = (cell) => Boolean(cell.priceCells);
const hasListMarker = (cell) => cell.hasItemNumber || cell.hasBullet;
const getPitch = (upper, lower) =>
  upper && lower ? getCenterY(lower) - getCenterY(upper) : Infinity;

const getGap = (upper, lower) => {
  const pricesBetween = upper.priceSide === 'above' ? upper.priceCells : [];
  const bottom = Math.max(...[upper, ...pricesBetween].map(getBottom));
  return (lower.box.y - bottom) / ((upper.box.height + lower.box.height) / 2);
};

/** A line wraps only when the next word would not have fitted on it. */
const isFullLine = (line, cell, neighbors) => {
  const peers = neighbors.filter((other) => hasSameStyle(line, other));
  const columnWidth = Math.max(...peers.map(({ box }) => box.width));
  const firstWordWidth = (cell.box.width * (cell.text.split(' ')[0].length + 1)) / cell.text.length;
  return line.box.width + firstWordWidth > 0.85 * columnWidth;
};

const isWrappedName = (cell, entry, { next, neighbors }) => {
  const [head] = entry.nameCells;
  const previous = entry.nameCells.at(-1);
  if (entry.detailCells.length > 0 || entry.nameCells.length >= MAX_NAME_LINE_COUNT) return false;
  if (hasListMarker(cell) || previous.priceSide === 'above') return false;
  if (isPriced(cell) && entry.nameCells.some(isPriced)) return false;
  if (getGap(previous, cell) > MAX_WRAP_GAP || /^[(（]/.test(cell.text)) return false;
  if (TRAILING_CONNECTOR.test(previous.text)) return Math.abs(compareSize(previous, cell)) < 0.25;
  if (!hasSameStyle(previous, cell) || !isFullLine(previous, cell, neighbors)) return false;
  if (head.hasItemNumber && next?.hasItemNumber) return true;
  if (isPriced(cell) && LEADING_CONNECTOR.test(cell.text)) return true;

  const startsNextName = next && hasSameStyle(cell, next) && (isPriced(next) || !isPriced(head));
  const outerPitch = Math.min(
    getPitch(entry.cellAbove, head),
    startsNextName ? getPitch(cell, next) : Infinity,
  );
  return getPitch(previous, cell) < MAX_WRAP_PITCH_RATIO * outerPitch;
};

const scoreStyle = (cell, head, previous) => {
  const isTranslation = head.style.isLatin !== cell.style.isLatin;
  const continuesDetail = previous !== head && compareCase(cell, previous) <= 0;
  return (
    1.6 * compareCase(head, cell) +
    clamp(9 * compareSize(head, cell), -3, 2.5) +
    (isTranslation ? 2 : 0) +
    (continuesDetail ? 0.3 : 0)
  );
};

const scoreWording = (cell, head, previous) =>
  clamp(cell.proseScore - head.proseScore, -1, 2.5) +
  (TRAILING_CONNECTOR.test(previous.text) ? 2.5 : 0) +
  (cell.hasItemNumber && head.hasItemNumber ? -5 : 0) +
  (cell.hasBullet && head.hasBullet ? -1.5 : 0) +
  (hasListMarker(head) && !hasListMarker(cell) && !isPriced(cell) ? 1 : 0) +
  (cell.heading && !cell.heading.isAlsoDish && cell.style.letterCase !== 'lower' ? -2 : 0);

const scorePrices = (cell, entry) => {
  const entryHasPrice = [...entry.nameCells, ...entry.detailCells].some(isPriced);
  if (isPriced(cell)) return entryHasPrice ? -3 : -0.3;
  return entryHasPrice ? 1 : 0;
};

const scoreSpacing = (cell, entry, previous, next) => {
  const gap = getGap(previous, cell);
  const outerGap = Math.min(
    entry.cellAbove ? getGap(entry.cellAbove, entry.nameCells[0]) : Infinity,
    next && hasSameStyle(next, entry.nameCells[0]) ? getGap(cell, next) : Infinity,
  );
  return clamp(2 * (outerGap - gap), -1, 1) - Math.max(0, gap - 0.6);
};

/**
 * Decides whether `cell` continues the name of the entry above it ("name"), describes that entry
 * ("detail") or starts another ("entry"). `getNameShare` gives the fraction of the page's dish names
 * that have the style of a cell.
 */
export const classifyLine = (cell, entry, { next, neighbors, getNameShare }) => {
  const [head] = entry.nameCells;
  const previous = entry.detailCells.at(-1) ?? entry.nameCells.at(-1);
  if (getGap(previous, cell) > MAX_DETAIL_GAP) return 'entry';
  if (cell.isNotice && !head.isNotice) return 'entry';
  if (isSizeLabel(cell.text) || ADD_ON.test(cell.text)) return 'detail';

  const isUnderHeading = head.heading && !head.heading.isAlsoDish && !isPriced(head);
  if (isUnderHeading && entry.nameCells.length === 1) return 'entry';
  if (isWrappedName(cell, entry, { next, neighbors })) return 'name';

  const score =
    scoreStyle(cell, head, previous) +
    scoreWording(cell, head, previous) +
    scorePrices(cell, entry) +
    scoreSpacing(cell, entry, previous, next) +
    clamp(8 * (getNameShare(head) - getNameShare(cell)), isPriced(head) ? -1 : -7, 0.5);
  return score > 1.6 ? 'detail' : 'entry';
};
