// The detector returns a tall region for vertical writing, but also for a tight column of prices
// and for the aligned glyphs of letter-spaced CJK rows. This module tells them apart.
import { countMatches } from '../../cards/common/countMatches.js';
import { computeMedian } from '../statistics.js';
import { findCells, findRows } from './findCells.js';
import {
  countCjkCharacters,
  getConfidence,
  getText,
  getVisibleCharacters,
  isCovered,
  isLegible,
} from './recognitions.js';
import {
  alignRegion,
  QUARTER_TURN,
  getAspectRatio,
  getRegionOffset,
  sliceRegion,
} from './regions.js';

const MAX_BLOCK_ASPECT_RATIO = 3;
const MIN_COLUMN_ASPECT_RATIO = 1.4;
const MIN_CONFIDENCE = 0.7;
const MIN_UNDETECTED_CONFIDENCE = 0.95;
const MIN_SIDEWAYS_LETTER_COUNT = 4;
const MIN_WHOLE_LINE_LENGTH = 3;
// No vertical line repeats a glyph three times or holds several prices.
const STACKED_CELLS_PATTERN = /([^0〇])\1\1|\d{5}|\d \d+ \d|[元円].*[元円]/u;
const VERTICAL_PRICE_PATTERN = /[\d〇一二三四五六七八九十百千] ?[元円]/u;
const ROW_TOLERANCE = 0.4;
const MIN_PRICED_ROW_SHARE = 0.6;
const MAX_GLYPH_TO_PRICE_RATIO = 1.5;
const MIN_BLOCK_HEIGHT_RATIO = 1.5;

const isColumn = ({ isVertical, region }) =>
  isVertical && getAspectRatio(region) >= MIN_COLUMN_ASPECT_RATIO;

const isPrice = (recognition) => !recognition.isVertical && /[1-9]/.test(getText(recognition));

const isVerticalPrice = (column) =>
  isColumn(column) &&
  isLegible(column) &&
  VERTICAL_PRICE_PATTERN.test(getText(column)) &&
  !STACKED_CELLS_PATTERN.test(getText(column));

const mayHoldPrices = (column, { angle, textHeight }) => {
  const text = getText(column);
  if (!isColumn(column)) {
    const spansRows =
      alignRegion(column.region, angle).height > MIN_BLOCK_HEIGHT_RATIO * textHeight;
    return (
      spansRows && getAspectRatio(column.region) < MAX_BLOCK_ASPECT_RATIO && !isLegible(column)
    );
  }
  const hasWords =
    countCjkCharacters(text) > 0 || countMatches(text, /\p{L}/gu) >= MIN_SIDEWAYS_LETTER_COUNT;
  return !hasWords || !isLegible(column) || STACKED_CELLS_PATTERN.test(text);
};

/** True when most glyphs of `column` have a price of their own size on their row. */
const crossesPricedRows = (column, recognitions, angle) => {
  const glyphs = getVisibleCharacters(column);
  const pitch = column.region.width / glyphs.length;
  const prices = recognitions.filter(
    (price) => isPrice(price) && pitch < MAX_GLYPH_TO_PRICE_RATIO * price.region.height,
  );
  const pricedGlyphs = glyphs.filter(({ position }) => {
    const row = { ...sliceRegion(column.region, position, position), angle };
    return prices.some(
      ({ region }) => Math.abs(getRegionOffset(row, region).y) < ROW_TOLERANCE * pitch,
    );
  });
  return (
    countCjkCharacters(getText(column)) === glyphs.length &&
    pricedGlyphs.length > MIN_PRICED_ROW_SHARE * glyphs.length
  );
};

/** Returns the `cells` that cross `column`, and the `neighbours` that the detector missed. */
const recognizeCells = async (column, recognitions, page) => {
  const wholeLines = recognitions
    .filter(
      (line) =>
        !line.isVertical && isLegible(line) && line.characters.length >= MIN_WHOLE_LINE_LENGTH,
    )
    .map(({ region }) => region);
  const axis = alignRegion(column.region, page.angle + QUARTER_TURN);
  const regions = findRows(page.bitmap, axis, page).flatMap((row) =>
    findCells(page.bitmap, row, wholeLines),
  );
  const crossesColumn = (region) =>
    Math.abs(getRegionOffset(axis, region).y) < region.width / 2 + axis.height / 8;

  const recognizeAll = async (selected, minConfidence) =>
    (await Promise.all(selected.map(page.recognizeRegion))).filter(
      (cell) => getConfidence(cell) >= minConfidence,
    );
  const undetected = regions.filter(
    (region) => !crossesColumn(region) && !isCovered(region, recognitions),
  );
  const neighbours = await recognizeAll(undetected, MIN_UNDETECTED_CONFIDENCE);
  return {
    cells: await recognizeAll(regions.filter(crossesColumn), MIN_CONFIDENCE),
    // A table rule or a leader is recognized as a confident "1" or "一".
    neighbours: neighbours.filter((cell) => /\d\d|(?![一十口])\p{sc=Han}/u.test(getText(cell))),
  };
};

const replaceColumn = (recognitions, column, { cells, neighbours }) => {
  const rows = recognitions.filter((other) => !other.isVertical && isLegible(other));
  const isKnown = (cell) =>
    rows.some((row) => getText(row).includes(getText(cell)) && isCovered(cell.region, [row]));
  const added = [...cells.filter((cell) => !isKnown(cell)), ...neighbours];
  const isReplaced = (other) =>
    other === column || (!isColumn(other) && isCovered(other.region, added));
  return [...recognitions.filter((other) => !isReplaced(other)), ...added];
};

/** Replaces the columns that are not vertical writing with the cells of the rows that cross them. */
export const resolveColumns = async (recognitions, { bitmap, angle, recognizeRegion }) => {
  const isVerticalMenu =
    recognitions.filter(isVerticalPrice).length > Math.max(1, recognitions.filter(isPrice).length);
  if (isVerticalMenu) return recognitions;

  const textHeight = computeMedian(recognitions, ({ region }) => region.height);
  const page = { bitmap, angle, textHeight, recognizeRegion };
  let resolved = recognitions;

  for (const column of recognitions.filter((candidate) => mayHoldPrices(candidate, page))) {
    const rows = await recognizeCells(column, resolved, page);
    // A zero alone on its row is a digit of one price that is written vertically.
    const isPriceList =
      rows.cells.filter(isPrice).length > Math.max(1, MIN_PRICED_ROW_SHARE * rows.cells.length) &&
      rows.cells.every((cell) => getText(cell) !== '0');
    if (isPriceList || STACKED_CELLS_PATTERN.test(getText(column)))
      resolved = replaceColumn(resolved, column, rows);
  }
  for (const column of resolved.filter(isColumn)) {
    const rows = resolved.filter(({ isVertical }) => !isVertical);
    if (isCovered(column.region, rows) || crossesPricedRows(column, rows, angle)) {
      resolved = replaceColumn(resolved, column, await recognizeCells(column, resolved, page));
    }
  }
  return resolved;
};
