import { getRowGap } from './geometry.js';
import { isProse } from './paragraphs.js';

const MAX_HEADER_GAP_IN_HEIGHTS = 1.5;
const MAX_MISALIGNMENT_IN_HEIGHTS = 0.5;

const isHeaderOf = (header, line) =>
  !/\d/.test(header.text) &&
  !isProse(header.text) &&
  getRowGap(header, line) < MAX_HEADER_GAP_IN_HEIGHTS;

// The source box stays that of the whole line, which contains the cell.
const createCell = (line, words) => ({
  ...line,
  words,
  text: words.map(({ text }) => text).join(' '),
  box: { ...line.box, x: words[0].x, width: words.at(-1).x + words.at(-1).width - words[0].x },
});

/** Splits a line of closely set values where its words align with the cells of `rowAbove`. */
export const splitMergedCells = (line, rowAbove) => {
  if (!line.words?.length || !/^\S*\d/.test(line.text) || isProse(line.text)) return [line];

  const maxMisalignment = MAX_MISALIGNMENT_IN_HEIGHTS * line.box.height;
  const firstWords = rowAbove
    .filter((header) => isHeaderOf(header, line))
    .map(({ box }) => line.words.find(({ x }) => Math.abs(box.x - x) < maxMisalignment));
  if (!firstWords.includes(line.words[0])) return [line];

  const cells = [];
  for (const word of line.words) {
    if (firstWords.includes(word)) cells.push([]);
    cells.at(-1).push(word);
  }
  return cells.map((words) => createCell(line, words));
};
