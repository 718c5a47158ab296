import Flatbush from 'flatbush';
import { getCenterY, getRight } from '../../common/boxes.js';

export const getBottom = ({ box }) => box.y + box.height;
export const getCenterX = ({ box }) => box.x + box.width / 2;

/** Negative when the cells are apart. */
export const getHorizontalOverlap = (a, b) =>
  Math.min(getRight(a), getRight(b)) - Math.max(a.box.x, b.box.x);

export const isSameRow = (a, b) =>
  Math.abs(getCenterY(a) - getCenterY(b)) < 0.45 * Math.max(a.box.height, b.box.height);

export const sortTopDown = (cells) => cells.toSorted((a, b) => getCenterY(a) - getCenterY(b));
export const sortLeftToRight = (cells) => cells.toSorted((a, b) => a.box.x - b.box.x);

/** Returns a function that finds the cells that intersect a rectangle. */
export const createCellSearch = (cells) => {
  if (cells.length === 0) return () => [];

  const index = new Flatbush(cells.length);
  for (const cell of cells) index.add(cell.box.x, cell.box.y, getRight(cell), getBottom(cell));
  index.finish();
  return ({ left, top, right, bottom }) =>
    index.search(left, top, right, bottom).map((cellIndex) => cells[cellIndex]);
};

/** Returns the rectangle of `cell`, extended by multiples of its height. */
export const extendBox = (cell, { left = 0, top = 0, right = 0, bottom = 0 }) => {
  const { x, y, width, height } = cell.box;
  return {
    left: x - left * height,
    top: y - top * height,
    right: x + width + right * height,
    bottom: y + height + bottom * height,
  };
};

/** The vertical distance between two cells' centers; infinite when either is missing. */
export const getPitch = (upper, lower) =>
  upper && lower ? getCenterY(lower) - getCenterY(upper) : Infinity;
