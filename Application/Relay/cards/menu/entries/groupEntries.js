import { computeShare } from '../collections.js';
import { hasSameStyle } from '../layout/textStyle.js';
import { classifyLine } from './classifyLine.js';

const NEIGHBOR_RADIUS = 8;
const MAX_DETAIL_LINE_COUNT = 8;
const STYLE_SAMPLE_SIZE = 60;

export const getEntryCells = (entry) => [...entry.nameCells, ...entry.detailCells];

export const hasPrice = (entry) => getEntryCells(entry).some((cell) => cell.priceCells);

const groupStack = ({ cells, parent }, getNameShare) => {
  const entries = [];
  for (const [index, cell] of cells.entries()) {
    const entry = entries.at(-1);
    const neighbors = cells.slice(Math.max(0, index - NEIGHBOR_RADIUS), index + NEIGHBOR_RADIUS);
    const role =
      entry && entry.detailCells.length < MAX_DETAIL_LINE_COUNT
        ? classifyLine(cell, entry, { next: cells[index + 1], neighbors, getNameShare })
        : 'entry';
    if (role === 'name') entry.nameCells.push(cell);
    else if (role === 'detail') entry.detailCells.push(cell);
    else
      entries.push({ nameCells: [cell], detailCells: [], cellAbove: cells[index - 1] ?? parent });
  }
  return entries;
};

/** Returns a function that gives the fraction of the dish names that share a cell's style. */
export const learnNameStyle = (entries) => {
  const pricedEntries = entries.filter(hasPrice);
  const dishes = pricedEntries.length >= entries.length / 4 ? pricedEntries : entries;
  const step = Math.ceil(dishes.length / STYLE_SAMPLE_SIZE);
  const sample = dishes.filter((_, index) => index % step === 0);
  return (cell) => computeShare(sample, ({ nameCells }) => hasSameStyle(nameCells[0], cell));
};

/**
 * Groups the cells of `stacks` into entries `{nameCells, detailCells, cellAbove}`. The first pass
 * learns what names look like on this page, which lets the second tell a heading above a dish from a
 * name above its description.
 */
export const groupEntries = (stacks) => {
  const getNameShare = learnNameStyle(stacks.flatMap((stack) => groupStack(stack, () => 0)));
  return stacks.flatMap((stack) => groupStack(stack, getNameShare));
};
