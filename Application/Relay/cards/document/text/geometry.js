import { getCenterY, getRight } from '../../common/boxes.js';

export const getRowDistance = (first, second) => Math.abs(getCenterY(first) - getCenterY(second));

export const isSameRow = (first, second) =>
  getRowDistance(first, second) < Math.max(first.box.height, second.box.height) / 2;

/** Returns the vertical space between `upperLine` and `line`, in heights of `line`. */
export const getRowGap = (upperLine, line) =>
  (line.box.y - upperLine.box.y - upperLine.box.height) / line.box.height;

export const overlapsHorizontally = (first, second) =>
  Math.min(getRight(first), getRight(second)) - Math.max(first.box.x, second.box.x) >
  first.box.height / 2;
