import { getBottom } from '../layout/geometry.js';
import { findDescriptionStart } from './splitName.js';

const MIN_DESCRIPTION_LENGTH = 12;

export const isPriced = (cell) => Boolean(cell.priceCells);

export const isSectionTitle = ({ heading }) => Boolean(heading) && !heading.isAlsoDish;

export const hasInlineDescription = ({ text, sideCell }) =>
  Boolean(sideCell) || text.length - findDescriptionStart(text) > MIN_DESCRIPTION_LENGTH;

/** The blank space between two lines, in multiples of their height. */
export const getGap = (upper, lower) => {
  const pricesBetween = upper.priceSide === 'above' ? upper.priceCells : [];
  const bottom = Math.max(...[upper, ...pricesBetween].map(getBottom));
  return (lower.box.y - bottom) / ((upper.box.height + lower.box.height) / 2);
};
