import { minBy } from 'es-toolkit';
import { getRight } from '../../common/boxes.js';
import { mergeBoxes } from '../../common/source.js';
import { createCellSearch, extendBox, getCenterX, isSameRow, sortLeftToRight } from './geometry.js';

// In multiples of the text height.
const MAX_LETTER_SPACING = 9;
const MAX_WORD_SPACING = 0.35;
const MAX_IDEOGRAPH_SPACING = 0.9;
const MAX_LONG_NAME_SPACING = 2;

const MAX_SHORT_NAME_LENGTH = 3;
const MAX_FRAGMENT_COUNT = 12;

const IDEOGRAPHS = /^[\u3040-\u9fff]{2,10}$/;

const isSingleCharacter = (cell) => /^\P{L}?\p{Lo}\P{L}?$/u.test(cell.text) && !cell.prices;

const findNextInRow = (cell, searchCells) =>
  minBy(
    searchCells(extendBox(cell, { right: MAX_LETTER_SPACING })).filter(
      (other) => getCenterX(other) > getRight(cell) && isSameRow(cell, other),
    ),
    (other) => other.box.x,
  );

const isSamePhrase = (cell, next) => {
  if (cell.prices || next.prices || cell.lines[0] === next.lines[0]) return false;
  const heights = [cell.box.height, next.box.height];
  if (Math.max(...heights) > 1.6 * Math.min(...heights)) return false;

  const gap = (next.box.x - getRight(cell)) / cell.box.height;
  if (isSingleCharacter(cell) && next.text.length <= MAX_SHORT_NAME_LENGTH) return true;
  if (isSingleCharacter(cell) || isSingleCharacter(next)) return gap < MAX_LONG_NAME_SPACING;
  if (IDEOGRAPHS.test(cell.text + next.text)) return gap < MAX_IDEOGRAPH_SPACING;
  return Math.abs(gap) < MAX_WORD_SPACING && /^[\p{Ll}\p{Lu}&(]/u.test(next.text);
};

/** Joins the pieces of a phrase that was detected word by word or character by character. */
export const joinFragments = (cells) => {
  const searchCells = createCellSearch(cells);
  const joined = new Set();
  return sortLeftToRight(cells).flatMap((cell) => {
    if (joined.has(cell)) return [];
    const fragments = [cell];
    while (fragments.length < MAX_FRAGMENT_COUNT) {
      const next = findNextInRow(fragments.at(-1), searchCells);
      if (!next || joined.has(next) || !isSamePhrase(fragments.at(-1), next)) break;
      joined.add(next);
      fragments.push(next);
    }
    return {
      ...cell,
      text: fragments.map(({ text }) => text).join(fragments.some(isSingleCharacter) ? '' : ' '),
      box: mergeBoxes(fragments.map(({ box }) => box)),
      lines: fragments.flatMap(({ lines }) => lines),
    };
  });
};
