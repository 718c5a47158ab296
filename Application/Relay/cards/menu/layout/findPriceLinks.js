import { getCenterY, getRight } from '../../common/boxes.js';
import { extendBox, getBottom, getCenterX, getHorizontalOverlap, isSameRow } from './geometry.js';

// Distances are in multiples of the text height.
const SEARCH_EXTENT = { left: 70, right: 5, top: 2.2, bottom: 1 };
const MAX_ROW_OFFSET = 1.3;
const MIN_COLUMN_OFFSET = 0.6;
const MAX_NEIGHBOR_COUNT = 24;

const COSTS = {
  rowOffset: 1.2,
  rowGap: 0.25,
  cellBetween: 2.5,
  unusualSide: 1.3,
  otherColumn: 1,
  nameAbove: 1.2,
  nameBelow: 2.3,
  columnGap: 0.5,
  columnOffset: 0.2,
  priceOnLeft: 0.6,
  alreadyPriced: 3,
  prose: 0.4,
  sizeMismatch: 2,
  singleCharacter: 1.2,
};

const getRowOffset = (price, cell) =>
  (getCenterY(price) - getCenterY(cell)) / ((price.box.height + cell.box.height) / 2);

const isObstacle = (cell) => cell.prices || cell.text.length > 1;

const countCellsBetween = (left, right, anchor, neighbors) =>
  neighbors.filter(
    (cell) =>
      isObstacle(cell) &&
      getCenterX(cell) > getRight(left) &&
      cell.box.x > getRight(left) - left.box.height &&
      getCenterX(cell) < right.box.x &&
      isSameRow(cell, anchor),
  ).length;

/** True when `price` is under text that belongs to a column to the right of `cell`. */
const isInOtherColumn = (price, cell, neighbors) =>
  neighbors.some(
    (other) =>
      !other.prices &&
      !other.isOption &&
      getRowOffset(price, other) > MIN_COLUMN_OFFSET &&
      other.box.x > getRight(cell) &&
      getHorizontalOverlap(price, other) > 0.8 * price.box.width,
  );

const createRowLink = (price, cell, neighbors) => {
  const offset = getRowOffset(price, cell);
  const side = getCenterX(cell) < getCenterX(price) ? 'left' : 'right';
  const [left, right] = side === 'left' ? [cell, price] : [price, cell];
  const gap = (right.box.x - getRight(left)) / price.box.height;
  if (Math.abs(offset) > MAX_ROW_OFFSET || gap < -0.8) return [];
  if (side === 'right' && cell.prices) return [];

  const cost =
    COSTS.rowOffset * Math.abs(offset) +
    COSTS.rowGap * Math.log1p(Math.max(0, gap)) +
    COSTS.cellBetween * countCellsBetween(left, right, cell, neighbors) +
    (side === 'left' && isInOtherColumn(price, cell, neighbors) ? COSTS.otherColumn : 0) +
    (cell.prices ? COSTS.priceOnLeft + 0.1 * gap : 0);
  return [{ cell, side, offset, cost }];
};

const createColumnLink = (price, cell) => {
  const offset = getRowOffset(price, cell);
  if (cell.prices || Math.abs(offset) < MIN_COLUMN_OFFSET || getHorizontalOverlap(price, cell) <= 0)
    return [];

  const side = offset > 0 ? 'above' : 'below';
  const gap = Math.max(0, price.box.y - getBottom(cell), cell.box.y - getBottom(price));
  const cost =
    (side === 'above' ? COSTS.nameAbove : COSTS.nameBelow) +
    (COSTS.columnGap * gap) / price.box.height +
    COSTS.columnOffset * Math.abs(offset);
  return [{ cell, side, offset: 0, cost }];
};

const getSideCost = (side, usualSide) =>
  side === 'right' && usualSide !== 'right' ? COSTS.unusualSide : 0;

const getCellCost = ({ cell, side }, price) => {
  if (cell.prices) return 0;
  return (
    (cell.priceCells || (cell.precedesPrice && !cell.lines.includes(price.lines[0]))
      ? COSTS.alreadyPriced
      : 0) +
    (cell.text.length === 1 ? COSTS.singleCharacter : 0) +
    (price.box.height < 0.45 * cell.box.height ? COSTS.sizeMismatch : 0) +
    (side === 'above' ? 0 : COSTS.prose * Math.min(3, cell.proseScore))
  );
};

/**
 * Returns the cells that `price` can belong to, as `{cell, side, offset, cost}`. A link to another
 * price makes it a further size of the same dish.
 */
export const findPriceLinks = (price, searchCells, usualSide) => {
  const neighbors = searchCells(extendBox(price, SEARCH_EXTENT))
    .filter((cell) => cell !== price)
    .sort((a, b) => getHorizontalOverlap(price, b) - getHorizontalOverlap(price, a))
    .slice(0, MAX_NEIGHBOR_COUNT);
  return neighbors
    .flatMap((cell) => [...createRowLink(price, cell, neighbors), ...createColumnLink(price, cell)])
    .map((link) => ({
      ...link,
      cost: link.cost + getCellCost(link, price) + getSideCost(link.side, usualSide),
    }));
};
