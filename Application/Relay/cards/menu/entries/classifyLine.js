import { clamp } from 'es-toolkit';
import { getBottom, getPitch } from '../layout/geometry.js';
import { compareCase, compareWeight, hasSameStyle, isMoreProminent } from '../layout/textStyle.js';
import { DESCRIPTION_OPENING, LEADING_CONNECTOR, TRAILING_CONNECTOR } from '../vocabulary.js';
import { findDescriptionStart } from './splitName.js';

// In multiples of the text height.
const MAX_DETAIL_GAP = 1.8;
const MAX_WRAP_GAP = 0.8;
const MAX_WRAP_PITCH_RATIO = 0.82;
const MAX_WRAP_WEIGHT_STEP = 0.1;
const MAX_LONG_WRAP_PITCH_RATIO = 0.98;
const LONG_LINE_LENGTH = 25;
const MAX_NAME_LINE_COUNT = 4;
const MIN_DESCRIPTION_LENGTH = 12;
const MIN_WRAPPED_LENGTH = 7;

const DETAIL_THRESHOLD = 1.6;
const WRAP_SCORE = 2.5;
const CERTAIN_SCORE = 5;

const isPriced = (cell) => Boolean(cell.priceCells);
const isSectionTitle = ({ heading }) => Boolean(heading) && !heading.isAlsoDish;
const hasListMarker = (cell) => cell.hasItemNumber || cell.hasBullet;

const getGap = (upper, lower) => {
  const pricesBetween = upper.priceSide === 'above' ? upper.priceCells : [];
  const bottom = Math.max(...[upper, ...pricesBetween].map(getBottom));
  return (lower.box.y - bottom) / ((upper.box.height + lower.box.height) / 2);
};

/** A line wraps only when the next word would not have fitted on it. */
const isFullLine = (line, cell, neighbors) => {
  if (!line.style.isLatin && line.text.length < MIN_WRAPPED_LENGTH) return false;
  const peers = neighbors.filter((other) => hasSameStyle(line, other));
  const columnWidth = Math.max(...peers.map(({ box }) => box.width));
  const firstWordWidth = (cell.box.width * (cell.text.split(' ')[0].length + 1)) / cell.text.length;
  return line.box.width + firstWordWidth > 0.85 * columnWidth;
};

const hasInlineDescription = ({ text, sideCell }) =>
  Boolean(sideCell) || text.length - findDescriptionStart(text) > MIN_DESCRIPTION_LENGTH;

const canExtendName = (cell, { nameCells, detailCells }) => {
  const previous = nameCells.at(-1);
  return (
    detailCells.length === 0 &&
    nameCells.length < MAX_NAME_LINE_COUNT &&
    !(isPriced(cell) && nameCells.some(isPriced)) &&
    previous.priceSide !== 'above' &&
    getGap(previous, cell) <= MAX_WRAP_GAP &&
    !cell.hasItemNumber &&
    !/[:：)）]$/.test(previous.text) &&
    !(isSectionTitle(previous) && !previous.style.strokeWidth) &&
    !/^[(（]/.test(cell.text) &&
    !DESCRIPTION_OPENING.test(cell.text) &&
    !hasInlineDescription(previous)
  );
};

/** The lines of one name are closer to each other than to the names around them. */
const isTightlySpaced = (cell, { nameCells, cellAbove }, next) => {
  const [head] = nameCells;
  const startsNextName = next && hasSameStyle(cell, next) && (isPriced(next) || !isPriced(head));
  const pitchAbove =
    getPitch(cellAbove, head) * (cellAbove && isMoreProminent(head, cellAbove) ? 1.25 : 1);
  const outerPitch = Math.min(pitchAbove, startsNextName ? getPitch(cell, next) : Infinity);
  const isLongPricedName = head.text.length >= LONG_LINE_LENGTH && [head, cell].some(isPriced);
  const maxRatio = isLongPricedName ? MAX_LONG_WRAP_PITCH_RATIO : MAX_WRAP_PITCH_RATIO;
  return getPitch(nameCells.at(-1), cell) < maxRatio * outerPitch;
};

const isWrappedName = (cell, entry, { following: [next], neighbors, hasUnstyledDetails }) => {
  const previous = entry.nameCells.at(-1);
  if (!canExtendName(cell, entry)) return false;
  if (TRAILING_CONNECTOR.test(previous.text)) return Math.abs(compareWeight(previous, cell)) < 0.25;
  if (cell.hasBullet || !entry.nameCells.some((line) => hasSameStyle(line, cell))) return false;
  if (compareWeight(previous, cell) > MAX_WRAP_WEIGHT_STEP) return false;
  if (hasUnstyledDetails || !isFullLine(previous, cell, neighbors)) return false;
  return (
    (entry.nameCells[0].hasItemNumber && next?.hasItemNumber) ||
    (isPriced(cell) && LEADING_CONNECTOR.test(cell.text)) ||
    (previous.proseScore < 2 && isTightlySpaced(cell, entry, next))
  );
};

const scoreStyle = (cell, head) => {
  const isTranslation = head.style.isLatin !== cell.style.isLatin;
  const contrast = 1.6 * compareCase(head, cell) + clamp(9 * compareWeight(head, cell), -3, 2.5);
  return Math.min(3.2, contrast + (isTranslation ? 2 : 0));
};

/** After a description, a return to the style of the name starts the next dish. */
const scoreContinuity = (cell, head, previous) => {
  if (previous === head) return cell.box.width > 2 * head.box.width ? 0.6 : 0;
  return hasSameStyle(cell, head) && !hasSameStyle(cell, previous) && cell.proseScore < 1
    ? -1.5
    : 0.3;
};

const scoreWording = (cell, head, previous) =>
  clamp(cell.proseScore - head.proseScore, -1, 2.5) +
  (TRAILING_CONNECTOR.test(previous.text) ? 2.5 : 0) +
  (hasInlineDescription(head) && !hasInlineDescription(cell) ? 1 : 0) +
  (cell.hasItemNumber && head.hasItemNumber ? -5 : 0) +
  (cell.hasBullet && head.hasBullet ? -5 : 0) +
  (hasListMarker(head) && !hasListMarker(cell) && !isPriced(cell) ? 1 : 0);

const scoreSectionTitle = (cell, next) => {
  if (!isSectionTitle(cell) || cell.priceSide === 'left' || cell.style.letterCase === 'lower')
    return 0;
  return cell.heading.isChoice || (next && compareWeight(cell, next) > 0.15) ? -7 : -2;
};

const scorePrices = (cell, entry) => {
  const entryHasPrice = [...entry.nameCells, ...entry.detailCells].some(isPriced);
  if (isPriced(cell) && entryHasPrice) return cell.proseScore < 1 ? -6 : -3.5;
  if (isPriced(cell)) return -0.3;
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

/** Under a heading, dishes follow each other. Under a name, the next name comes first. */
const startsList = (cell, head, following) => {
  const isPeer = (other) =>
    other && hasSameStyle(cell, other) && isPriced(other) === isPriced(cell);
  if (!isPriced(cell)) {
    return [cell, following[0], following[1]].every(
      (other) => isPeer(other) && other.proseScore < 0.5,
    );
  }
  if (cell.proseScore >= 1.2 && !hasSameStyle(cell, following[0] ?? cell)) return false;
  const nextPricedIndex = following.findIndex(isPriced);
  return (
    isPeer(following[nextPricedIndex]) &&
    !following.slice(0, nextPricedIndex).some((other) => hasSameStyle(head, other))
  );
};

/** Negative when `head` is more likely a section heading than the name of a dish. */
const scoreHierarchy = (cell, head, { following, getNameShare }) => {
  const nameShareDifference = 8 * (getNameShare(head) - getNameShare(cell));
  const isProse = cell.proseScore >= 1.5;
  const isKnownHeading = head.heading && !isProse;
  const hasDishStyle =
    getNameShare(head) >= 0.5 &&
    !hasSameStyle(head, cell) &&
    (isPriced(cell) || Boolean(head.style.strokeWidth));
  if (isPriced(head)) {
    const pricesSection =
      isKnownHeading && (head.heading.isChoice || startsList(cell, head, following));
    return clamp(nameShareDifference, -1, 0.5) + (pricesSection ? -8 : 0);
  }
  return (
    clamp(nameShareDifference, isProse && !isPriced(cell) ? -1 : -7, 0.5) +
    (startsList(cell, head, following) ? -5 : 0) +
    (isSectionTitle(head) && !DESCRIPTION_OPENING.test(cell.text) && !hasDishStyle ? -6 : 0)
  );
};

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
  if (cell.isOption) return { score: CERTAIN_SCORE };

  const detailScore =
    scoreStyle(cell, head) +
    scoreContinuity(cell, head, previous) +
    scoreWording(cell, head, previous) +
    scorePrices(cell, entry) +
    scoreSpacing(cell, entry, previous, context.following[0]) +
    scoreHierarchy(cell, head, context) +
    scoreSectionTitle(cell, context.following[0]) -
    DETAIL_THRESHOLD;
  return isWrappedName(cell, entry, context)
    ? { isName: true, score: Math.max(WRAP_SCORE, detailScore) }
    : { score: detailScore };
};
