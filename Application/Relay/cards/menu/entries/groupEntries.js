import { computeShare } from '../collections.js';
import { hasSameStyle } from '../layout/textStyle.js';
import { classifyLine } from './classifyLine.js';

const NEIGHBOR_RADIUS = 8;
const MAX_DETAIL_LINE_COUNT = 8;
const MIN_LINE_SCORE = -1.5;
const MIN_NAME_STYLE_SHARE = 0.3;
const MIN_UNSTYLED_DETAIL_SHARE = 0.25;
const STYLE_SAMPLE_SIZE = 60;

export const getEntryCells = (entry) => [...entry.nameCells, ...entry.detailCells];

export const hasPrice = (entry) => getEntryCells(entry).some((cell) => cell.priceCells);

/** Prose is an unlikely first line, unless it is set like the page's names. */
const scoreOpening = (cell, { getNameShare }) =>
  getNameShare(cell) < MIN_NAME_STYLE_SHARE ? -Math.min(cell.proseScore, 1) : 0;

/** Yields each entry that can start at `startIndex`, with its score and exclusive end index. */
function* growEntry({ cells, parent }, startIndex, pageStyle) {
  let entry = {
    nameCells: [cells[startIndex]],
    detailCells: [],
    cellAbove: cells[startIndex - 1] ?? parent,
  };
  let score = scoreOpening(cells[startIndex], pageStyle);
  for (let index = startIndex + 1; index <= cells.length; index += 1) {
    yield { entry, score, endIndex: index };
    const cell = cells[index];
    if (!cell || entry.detailCells.length === MAX_DETAIL_LINE_COUNT) return;

    const line = classifyLine(cell, entry, {
      following: cells.slice(index + 1, index + NEIGHBOR_RADIUS),
      neighbors: cells.slice(Math.max(0, index - NEIGHBOR_RADIUS), index + NEIGHBOR_RADIUS),
      ...pageStyle,
    });
    if (line.score < MIN_LINE_SCORE) return;
    const listName = line.isName ? 'nameCells' : 'detailCells';
    entry = { ...entry, [listName]: [...entry[listName], cell] };
    score += line.score;
  }
}

/** Finds the segmentation of `stack` with the highest total score, by dynamic programming. */
const groupStack = (stack, pageStyle) => {
  const bestPaths = [{ score: 0 }];
  for (const startIndex of stack.cells.keys()) {
    const previous = bestPaths[startIndex];
    for (const { entry, score, endIndex } of growEntry(stack, startIndex, pageStyle)) {
      const path = { entry, previous, score: previous.score + score };
      if (!(bestPaths[endIndex]?.score > path.score)) bestPaths[endIndex] = path;
    }
  }
  const entries = [];
  for (let path = bestPaths.at(-1); path.entry; path = path.previous) entries.push(path.entry);
  return entries.reverse();
};

/** Returns a function that gives the fraction of the dish names that share a cell's style. */
export const learnNameStyle = (entries) => {
  const pricedEntries = entries.filter(hasPrice);
  const dishes = pricedEntries.length >= entries.length / 4 ? pricedEntries : entries;
  const step = Math.ceil(dishes.length / STYLE_SAMPLE_SIZE);
  const sample = dishes.filter((_, index) => index % step === 0);
  return (cell) => computeShare(sample, ({ nameCells }) => hasSameStyle(nameCells[0], cell));
};

/** Where descriptions look like names, a second line is a description rather than a wrapped name. */
const hasUnstyledDetails = (entries) =>
  computeShare(
    entries.filter(hasPrice),
    ({ nameCells: [head], detailCells: [detail] }) => detail && hasSameStyle(head, detail),
  ) > MIN_UNSTYLED_DETAIL_SHARE;

/**
 * Groups the cells of `stacks` into entries `{nameCells, detailCells, cellAbove}`. The first pass
 * learns what names look like on this page, which lets the second tell a heading above a dish from a
 * name above its description.
 */
export const groupEntries = (stacks) => {
  const draft = stacks.flatMap((stack) => groupStack(stack, { getNameShare: () => 0 }));
  const pageStyle = {
    getNameShare: learnNameStyle(draft),
    hasUnstyledDetails: hasUnstyledDetails(draft),
  };
  return stacks.flatMap((stack) => groupStack(stack, pageStyle));
};
