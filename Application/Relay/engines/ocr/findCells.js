// Segments text by projection profiles, where the detector's regions run the wrong way.
import { cropLine } from './cropRegion.js';
import { findInkRuns } from './ink.js';
import { computeCoverage, getAspectRatio, sliceRegion } from './regions.js';

// A region is this much higher than its glyphs.
const REGION_TO_GLYPH_RATIO = 1.3;
const GLYPH_SIZE_TOLERANCE = 1.15;
// Thinner ink is a leader or the paper's texture.
const MIN_GLYPH_THICKNESS = 0.2;
// In line heights.
const ROW_LENGTH = 14;
const MAX_GLYPH_GAP = 0.5;
const CELL_PADDING = 0.2;

const mergeRuns = (runs, belongTogether) => {
  const merged = [];
  for (const run of runs) {
    if (merged.length > 0 && belongTogether(merged.at(-1), run)) merged.at(-1).end = run.end;
    else merged.push({ ...run });
  }
  return merged;
};

const findRuns = (bitmap, region) =>
  findInkRuns(cropLine(bitmap, { ...region, height: region.height / REGION_TO_GLYPH_RATIO }));

/** Returns a strip at `angle` for each row that crosses `column`, a top-to-bottom region. */
export const findRows = (bitmap, column, { angle, textHeight }) => {
  const runs = findRuns(bitmap, column);
  // Glyphs such as 三 and 元 consist of several runs.
  const glyphHeight = Math.max(
    Math.min(textHeight, column.height) / REGION_TO_GLYPH_RATIO / GLYPH_SIZE_TOLERANCE,
    ...runs.map(({ start, end }) => Math.min(textHeight, (end - start) * column.width)),
  );
  const fitsOneGlyph = (first, last) =>
    (last.end - first.start) * column.width <= GLYPH_SIZE_TOLERANCE * glyphHeight;
  return mergeRuns(runs, fitsOneGlyph).map(({ start, end }) => {
    const { x, y, width } = sliceRegion(column, start, end);
    const height = REGION_TO_GLYPH_RATIO * Math.max(width, glyphHeight);
    return { x, y, width: ROW_LENGTH * height, height, angle };
  });
};

/** Returns the whole groups of glyphs in the strip `row`, apart from those in `knownRegions`. */
export const findCells = (bitmap, row, knownRegions) => {
  const maxGap = MAX_GLYPH_GAP / getAspectRatio(row);
  const padding = CELL_PADDING / getAspectRatio(row);
  const runs = findRuns(bitmap, row).filter(
    ({ start, end, thickness }) =>
      thickness >= MIN_GLYPH_THICKNESS &&
      knownRegions.every((known) => computeCoverage(sliceRegion(row, start, end), known) < 0.5),
  );
  return mergeRuns(runs, (first, second) => second.start - first.end < maxGap)
    .filter(({ start, end }) => start > maxGap && end < 1 - maxGap)
    .map(({ start, end }) => sliceRegion(row, start - padding, end + padding));
};
