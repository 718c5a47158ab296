import { minBy } from 'es-toolkit';
import { getCenterY } from '../../common/boxes.js';
import {
  createCellSearch,
  extendBox,
  getCenterX,
  getHorizontalOverlap,
  isSameRow,
  sortTopDown,
} from './geometry.js';

// In multiples of the text height.
const MAX_STACK_GAP = 6;

const getMisalignment = (a, b) =>
  Math.min(Math.abs(a.box.x - b.box.x), Math.abs(getCenterX(a) - getCenterX(b)));

const findCellAbove = (cell, searchCells) =>
  minBy(
    searchCells(extendBox(cell, { top: MAX_STACK_GAP })).filter(
      (other) =>
        getCenterY(other) < getCenterY(cell) &&
        !isSameRow(cell, other) &&
        getHorizontalOverlap(cell, other) > 0.2 * Math.min(cell.box.width, other.box.width),
    ),
    (other) => getCenterY(cell) - getCenterY(other) + 0.05 * getMisalignment(cell, other),
  );

/**
 * Chains text cells into stacks, each read from top to bottom. A stack is `{cells, parent}`, where
 * `parent` is the cell above its first one, such as a heading that spans two columns.
 */
export const buildStacks = (textCells) => {
  const searchCells = createCellSearch(textCells);
  const cells = sortTopDown(textCells);
  const parents = new Map(cells.map((cell) => [cell, findCellAbove(cell, searchCells)]));

  const successors = new Map();
  for (const [cell, parent] of parents) {
    if (!parent) continue;
    const getDistance = (child) => getCenterY(child) + 0.2 * getMisalignment(child, parent);
    successors.set(parent, minBy([successors.get(parent) ?? cell, cell], getDistance));
  }

  return cells
    .filter((cell) => successors.get(parents.get(cell)) !== cell)
    .map((first) => {
      const stack = { cells: [], parent: parents.get(first) };
      for (let cell = first; cell; cell = successors.get(cell)) stack.cells.push(cell);
      return stack;
    });
};
