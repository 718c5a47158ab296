import { matchCharacters } from '../textLines.js';
import {
  computeScore,
  countCjkCharacters,
  getConfidence,
  getText,
  isLegible,
} from './recognitions.js';
import { getAspectRatio, sliceRegion, turnRegion } from './regions.js';

const MAX_TALL_ASPECT_RATIO = 0.8;
const MAX_GLYPH_ASPECT_RATIO = 3;
const MIN_COLUMN_SCORE_MARGIN = 0.5;
const MIN_GLYPH_CONFIDENCE = 0.7;
// In column widths.
const GLYPH_RADIUS = 0.4;

/** Vertical writing sets a short number across the column, where the model misses digits. */
const recognizeCrosswiseNumbers = async (column, recognizeRegion) => {
  const radius = GLYPH_RADIUS / getAspectRatio(column.region);
  const characters = [...column.characters];
  for (const digits of matchCharacters(column.characters, /\d+/g)) {
    const [start, end] = [digits[0].position, digits.at(-1).position];
    const position = (start + end) / 2;
    const cell = await recognizeRegion(
      turnRegion(sliceRegion(column.region, position - radius, position + radius), -1),
    );
    if (isLegible(cell) && /^\d+$/.test(getText(cell)) && cell.characters.length > digits.length) {
      const replacement = cell.characters.map((digit) => ({ ...digit, position }));
      characters.splice(characters.indexOf(digits[0]), digits.length, ...replacement);
    }
  }
  return { ...column, characters };
};

/** Recognizes a region; a tall one also from top to bottom, keeping the better result. */
export const recognizeRowOrColumn = async (region, recognizeRegion) => {
  const row = await recognizeRegion(region);
  if (getAspectRatio(region) > MAX_TALL_ASPECT_RATIO) return row;

  const column = { ...(await recognizeRegion(turnRegion(region, 1))), isVertical: true };
  // A tall region has no room for anything beside a CJK glyph.
  const fitsOnRow = row.characters.length === 1 || countCjkCharacters(getText(row)) === 0;
  const isOneGlyph =
    fitsOnRow &&
    getAspectRatio(column.region) < MAX_GLYPH_ASPECT_RATIO &&
    computeScore(column) < computeScore(row) + MIN_COLUMN_SCORE_MARGIN &&
    getConfidence(row) >= MIN_GLYPH_CONFIDENCE;
  if (isOneGlyph) return row;
  return countCjkCharacters(getText(column)) > 0
    ? recognizeCrosswiseNumbers(column, recognizeRegion)
    : column;
};
