import { medianBy, minBy } from 'es-toolkit';
import { getCenterY } from '../../common/boxes.js';
import { computeShare } from '../collections.js';
import { findPriceLinks } from './findPriceLinks.js';
import { createCellSearch, extendBox, sortTopDown } from './geometry.js';
import { hasSameStyle } from './textStyle.js';

// In multiples of the text height.
const MAX_COLUMN_GAP = 7;
const MAX_LINK_COUNT = 6;

const NO_LINK = { cell: null, cost: 3.2 };
const TRANSITION_COSTS = { sideChange: 0.8, offsetChange: 1.5, styleChange: 0.5 };

/** Groups vertically aligned price cells, each column from top to bottom. */
const groupIntoColumns = (priceCells) => {
  const searchPrices = createCellSearch(priceCells);
  const columnsByLastCell = new Map();
  for (const cell of sortTopDown(priceCells)) {
    const previous = minBy(
      searchPrices(extendBox(cell, { top: MAX_COLUMN_GAP })).filter((other) =>
        columnsByLastCell.has(other),
      ),
      (other) => cell.box.y - other.box.y,
    );
    const column = columnsByLastCell.get(previous) ?? [];
    column.push(cell);
    columnsByLastCell.delete(previous);
    columnsByLastCell.set(cell, column);
  }
  return [...columnsByLastCell.values()];
};

const isItemNumberColumn = (column) => {
  const numbers = column.map(({ text }) => Number(text));
  const steps = numbers.slice(1).map((number, index) => number - numbers[index]);
  return steps.length >= 2 && computeShare(steps, (step) => step === 1) > 0.7;
};

const getTransitionCost = (previous, link) => {
  if (!previous?.cell || !link.cell) return 0;
  if (previous.cell === link.cell) return Infinity;
  if (previous.side !== link.side) return TRANSITION_COSTS.sideChange;
  if (getCenterY(link.cell) < getCenterY(previous.cell)) return Infinity;

  const changesStyle =
    previous.cell.style && link.cell.style && !hasSameStyle(previous.cell, link.cell);
  return (
    TRANSITION_COSTS.offsetChange * Math.abs(link.offset - previous.offset) +
    (changesStyle ? TRANSITION_COSTS.styleChange : 0)
  );
};

/**
 * Chooses one link per price with the Viterbi algorithm. Consecutive prices prefer the same side
 * and vertical offset, so a column stays aligned where perspective shifts it against its names.
 */
const alignColumn = (column, searchCells, usualSide) => {
  let paths = [{ cost: 0 }];
  for (const price of column) {
    const links = findPriceLinks(price, searchCells, usualSide)
      .sort((a, b) => a.cost - b.cost)
      .slice(0, MAX_LINK_COUNT);
    paths = [...links, NO_LINK].map((link) => {
      const getCost = (path) => path.cost + getTransitionCost(path.link, link) + link.cost;
      const previous = minBy(paths, getCost);
      return { price, link, previous, cost: getCost(previous) };
    });
  }
  const links = [];
  for (let path = minBy(paths, ({ cost }) => cost); path.link; path = path.previous) {
    if (path.link.cell) links.push({ ...path.link, price: path.price });
  }
  return links.reverse();
};

const precedesText = (price, searchCells) =>
  findPriceLinks(price, searchCells).some(({ side }) => side === 'right');

const endsWithInteger = ({ lines, priceCells: [first, ...others] }) =>
  others.length === 0 && lines.includes(first.lines[0]) && /^\d+$/.test(first.text);

const assignPrice = (owner, { price, cell, side }, isMainColumn) => {
  // In "Chicken 65   220", the price is the number in the column that the other dishes use.
  const hasNumberInName = cell.prices && isMainColumn && endsWithInteger(owner);
  if (hasNumberInName) owner.text += ` ${cell.text}`;
  // A number before a name that has another price is an item number.
  const hasItemNumber = !cell.prices && owner.priceSide === 'right' && side !== 'right';
  if (!owner.priceCells || hasNumberInName || hasItemNumber) {
    Object.assign(owner, { priceCells: [], priceSide: side });
  }
  owner.priceCells.push(price);
};

/**
 * Sets `priceCells` on each text cell that has prices, and `priceSide` to the side of the price on
 * which the text lies.
 */
export const attachPrices = (cells) => {
  const searchCells = createCellSearch(cells);
  const columns = groupIntoColumns(cells.filter(({ prices }) => prices))
    .filter((column) => !(isItemNumberColumn(column) && precedesText(column[0], searchCells)))
    .map((column) => ({ column, x: medianBy(column, ({ box }) => box.x) }))
    .sort((a, b) => a.x - b.x);

  const ownersByPrice = new Map();
  const sideCounts = { left: 0, right: 0, above: 0, below: 0 };
  for (const { column } of columns) {
    const usualSide = sideCounts.right > sideCounts.left + 2 ? 'right' : 'left';
    const links = alignColumn(column, searchCells, usualSide);
    const isMainColumn = computeShare(links, ({ cell }) => !cell.prices) >= 0.5;
    for (const link of links) {
      const owner = link.cell.prices ? ownersByPrice.get(link.cell) : link.cell;
      if (!owner) continue;
      sideCounts[link.side] += 1;
      ownersByPrice.set(link.price, owner);
      assignPrice(owner, link, isMainColumn);
    }
  }
};
