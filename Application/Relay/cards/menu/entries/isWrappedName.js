import { getRight } from '../../common/boxes.js';
import { getPitch } from '../layout/geometry.js';
import { compareWeight, hasSameStyle, isMoreProminent } from '../layout/textStyle.js';
import { DESCRIPTION_OPENING, LEADING_CONNECTOR, TRAILING_CONNECTOR } from '../vocabulary.js';
import { getGap, hasInlineDescription, isPriced, isSectionTitle } from './cellTraits.js';

const MAX_NAME_LINE_COUNT = 4;
const MAX_WRAP_GAP = 0.8;
const MAX_WRAP_PITCH_RATIO = 0.82;
const MAX_LONG_WRAP_PITCH_RATIO = 0.98;
// The lines of a description are set closer together than those of a name.
const DESCRIPTION_PITCH_FACTOR = 1.25;
const MAX_WRAP_WEIGHT_STEP = 0.1;
const MAX_CONNECTED_WEIGHT_STEP = 0.25;
const MAX_NAME_PROSE_SCORE = 2;
const MIN_COLUMN_FILL = 0.85;
const LONG_LINE_LENGTH = 25;
const MIN_WRAPPED_LENGTH = 7;

/** A line wraps only when the next word would not have fitted on it. */
const isFullLine = (line, cell, neighbors) => {
  if (!line.style.isLatin && line.text.length < MIN_WRAPPED_LENGTH) return false;
  const peers = neighbors.filter((other) => hasSameStyle(line, other));
  const columnWidth = Math.max(...peers.map(({ box }) => box.width));
  const firstWordWidth = (cell.box.width * (cell.text.split(' ')[0].length + 1)) / cell.text.length;
  const spaceBeforePrice =
    line.priceSide === 'left' ? line.priceCells[0].box.x - getRight(line) : 0;
  if (spaceBeforePrice > firstWordWidth + line.box.width) return false;
  return line.box.width + firstWordWidth > MIN_COLUMN_FILL * columnWidth;
};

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
    getPitch(cellAbove, head) *
    (cellAbove && isMoreProminent(head, cellAbove) ? DESCRIPTION_PITCH_FACTOR : 1);
  const outerPitch = Math.min(pitchAbove, startsNextName ? getPitch(cell, next) : Infinity);
  const isLongPricedName = head.text.length >= LONG_LINE_LENGTH && [head, cell].some(isPriced);
  const maxRatio = isLongPricedName ? MAX_LONG_WRAP_PITCH_RATIO : MAX_WRAP_PITCH_RATIO;
  return getPitch(nameCells.at(-1), cell) < maxRatio * outerPitch;
};

/** True when `cell` is the next line of the name of `entry`. */
export const isWrappedName = (
  cell,
  entry,
  { following: [next], neighbors, hasUnstyledDetails },
) => {
  const previous = entry.nameCells.at(-1);
  if (!canExtendName(cell, entry)) return false;
  if (TRAILING_CONNECTOR.test(previous.text))
    return Math.abs(compareWeight(previous, cell)) < MAX_CONNECTED_WEIGHT_STEP;
  if (cell.hasBullet || !entry.nameCells.some((line) => hasSameStyle(line, cell))) return false;
  if (compareWeight(previous, cell) > MAX_WRAP_WEIGHT_STEP) return false;
  if (hasUnstyledDetails || !isFullLine(previous, cell, neighbors)) return false;
  return (
    (entry.nameCells[0].hasItemNumber && next?.hasItemNumber) ||
    (isPriced(cell) && LEADING_CONNECTOR.test(cell.text)) ||
    (previous.proseScore < MAX_NAME_PROSE_SCORE && isTightlySpaced(cell, entry, next))
  );
};
