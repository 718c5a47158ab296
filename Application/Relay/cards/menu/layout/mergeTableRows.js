import { maxBy } from 'es-toolkit';
import { getRight } from '../../common/boxes.js';
import { mergeBoxes } from '../../common/source.js';
import { createCellSearch, extendBox, isSameRow, sortLeftToRight } from './geometry.js';
import { compareCase } from './textStyle.js';

// In multiples of the text height.
const MAX_COLUMN_GAP = 25;
const MAX_ROW_GAP = 1.5;

const isRemark = ({ isOption, text }) => isOption || /^[(（][^)）]*[)）]$/.test(text);

const isSubordinate = (cell, name) =>
  isRemark(cell) ||
  cell.style.isLatin !== name.style.isLatin ||
  compareCase(name, cell) > 0 ||
  cell.proseScore >= 1;

const findRowName = (cell, searchCells) => {
  const name = maxBy(
    searchCells(extendBox(cell, { left: MAX_COLUMN_GAP })).filter(
      (other) => other.box.x < cell.box.x && isSameRow(cell, other),
    ),
    getRight,
  );
  const isUnpricedName =
    name && !name.prices && !name.priceCells && name.proseScore < 1 && name.text.length > 1;
  return isUnpricedName && isSubordinate(cell, name) ? name : undefined;
};

/** In the line "Name 12 description", the text after the price describes the name. */
const mergeTrailingText = (textCells) => {
  const namesByLine = new Map();
  return sortLeftToRight(textCells).filter((cell) => {
    const name = namesByLine.get(cell.lines[0]);
    if (cell.priceCells) namesByLine.set(cell.lines.at(-1), cell);
    if (!name || cell.priceCells || (cell.style.letterCase === 'none' && !isRemark(cell)))
      return true;
    Object.assign(name, { sideCell: cell, box: mergeBoxes([name.box, cell.box]) });
    return false;
  });
};

/**
 * Handles rows of the form "name, description, price": the name takes the price, and the middle cell
 * becomes its `sideCell`. Returns the remaining text cells.
 */
export const mergeTableRows = (cells) => {
  const searchCells = createCellSearch(cells);
  const namesByCell = new Map(
    cells
      .filter(({ priceSide }) => priceSide === 'left')
      .map((cell) => [cell, findRowName(cell, searchCells)]),
  );
  const findNeighbors = (cell, side) =>
    searchCells(extendBox(cell, { [side]: MAX_ROW_GAP })).filter(
      (other) =>
        !other.prices && !isSameRow(cell, other) && other.box.x > getRight(namesByCell.get(cell)),
    );
  // In a second column of dishes, a priced description has its own name above it.
  const isMiddleCell = (cell) => {
    const cellsAbove = findNeighbors(cell, 'top');
    if (isRemark(cell)) return cellsAbove.every((other) => namesByCell.get(other));
    const neighbors = [...cellsAbove, ...findNeighbors(cell, 'bottom')];
    const hasNameAbove = cellsAbove.some(
      (other) => !other.priceCells && compareCase(other, cell) > 0,
    );
    return !hasNameAbove && neighbors.some((other) => namesByCell.get(other));
  };

  const middleCells = new Set(cells.filter((cell) => namesByCell.get(cell) && isMiddleCell(cell)));
  for (const cell of middleCells) {
    Object.assign(namesByCell.get(cell), {
      sideCell: cell,
      priceCells: cell.priceCells,
      priceSide: 'left',
    });
  }
  return mergeTrailingText(cells.filter((cell) => !cell.prices && !middleCells.has(cell)));
};
