import { findLinePrices } from './findLinePrices.js';
import { createCellSearch, extendBox } from './geometry.js';

const LEADING_NUMBER = /^\d{1,3}(?= \p{Lu}| ?\p{Lo})/u;
const MIN_SEQUENCE_LENGTH = 5;
// In multiples of the text height.
const DIGIT_WIDTH = 0.5;
const COLUMN_EXTENT = { top: 16, bottom: 16 };

const getLeadingNumber = ({ text, prices }) =>
  prices ? undefined : LEADING_NUMBER.exec(text)?.[0];

/** Returns the leading numbers that have a consecutive neighbor, if there are enough of them. */
const findItemNumbers = (cells) => {
  const numbers = new Set(cells.map(getLeadingNumber).filter(Boolean).map(Number));
  const consecutive = [...numbers].filter(
    (number) => numbers.has(number - 1) || numbers.has(number + 1),
  );
  return new Set(consecutive.length >= MIN_SEQUENCE_LENGTH ? consecutive : []);
};

/**
 * Interprets the number in "12 Spring Rolls". It is an item number within a sequence, a price in a
 * column of prices that precede their names, and otherwise part of the name.
 */
export const splitLeadingNumbers = (cells, convention) => {
  const itemNumbers = findItemNumbers(cells);
  const searchPrices = createCellSearch(cells.filter(({ text, prices }) => prices && Number(text)));
  return cells.flatMap((cell) => {
    const number = getLeadingNumber(cell);
    if (!number) return cell;
    const text = cell.text.slice(number.length).trim();
    if (itemNumbers.has(Number(number))) return { ...cell, text: `${number}. ${text}` };

    const width = Math.min(DIGIT_WIDTH * cell.box.height * number.length, cell.box.width / 2);
    const prices = findLinePrices(number, convention);
    const priceCell = { ...cell, text: number, prices, box: { ...cell.box, width } };
    if (prices.length === 0 || searchPrices(extendBox(priceCell, COLUMN_EXTENT)).length === 0)
      return cell;
    return [
      priceCell,
      { ...cell, text, box: { ...cell.box, x: cell.box.x + width, width: cell.box.width - width } },
    ];
  });
};
