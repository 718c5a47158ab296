import { maxBy, sumBy } from 'es-toolkit';
import { mapInSequence } from '../mapInSequence.js';
import { computeMean } from '../statistics.js';
import {
  computeScore,
  countCjkCharacters,
  getConfidence,
  getVisibleCharacters,
} from './recognitions.js';
import { getAspectRatio, sliceRegion, turnRegion } from './regions.js';

const MIN_LINE_ASPECT_RATIO = 1.8;
const SAMPLE_COUNT = 5;
const MAX_SAMPLE_ASPECT_RATIO = 6;
const CONCLUSIVE_CONFIDENCE = 0.95;
const GLYPH_SAMPLE_COUNT = 8;
const GLYPH_RADIUS = 0.42;
const MIN_AXIS_SHARE = 0.25;
const MIN_CJK_SHARE = 0.4;
// Most photos are upright, so turning one takes a clearly better score.
const MIN_SCORE_GAIN = 1.3;
const MIN_SCORE_MARGIN = 2;

const isLine = (region) => getAspectRatio(region) >= MIN_LINE_ASPECT_RATIO;

const getTotalLength = (lines) => sumBy(lines, getAspectRatio);

const selectSamples = (lines) =>
  lines
    .toSorted((first, second) => second.width - first.width)
    .slice(0, SAMPLE_COUNT)
    .map((line) =>
      sliceRegion(line, 0, Math.min(1, MAX_SAMPLE_ASPECT_RATIO / getAspectRatio(line))),
    );

const recognizeTurned = (regions, quarterTurnCount, recognizeRegion) =>
  Promise.all(regions.map((region) => recognizeRegion(turnRegion(region, quarterTurnCount))));

/** Returns the sampled recognitions in the direction in which the lines are read. */
const findLineDirection = async (samples, recognizeRegion) => {
  const forward = await recognizeTurned(samples, 0, recognizeRegion);
  if (computeMean(forward, getConfidence) < CONCLUSIVE_CONFIDENCE) {
    const backward = await recognizeTurned(samples, 2, recognizeRegion);
    const scoreToBeat = MIN_SCORE_GAIN * sumBy(forward, computeScore) + MIN_SCORE_MARGIN;
    if (sumBy(backward, computeScore) > scoreToBeat)
      return { isReversed: true, recognitions: backward };
  }
  return { isReversed: false, recognitions: forward };
};

const getCjkGlyphs = ({ region, characters }) => {
  const radius = GLYPH_RADIUS / getAspectRatio(region);
  return characters
    .filter(({ text }) => countCjkCharacters(text) > 0)
    .map(({ position }) => sliceRegion(region, position - radius, position + radius));
};

/**
 * The model reads CJK glyphs that are upright or lie on their left side, as in a crop of vertical
 * writing. Only the latter survive a clockwise turn, and only the former a counterclockwise one.
 */
const isVerticalWriting = async (recognitions, lineTurnCount, recognizeRegion) => {
  const glyphs = recognitions.flatMap(getCjkGlyphs);
  const characterCount = recognitions.flatMap(getVisibleCharacters).length;
  if (glyphs.length <= MIN_CJK_SHARE * characterCount) return false;

  const stride = Math.ceil(glyphs.length / GLYPH_SAMPLE_COUNT);
  const samples = glyphs.filter((_, index) => index % stride === 0);
  // Turning a region turns its crop the opposite way.
  const clockwise = await recognizeTurned(samples, -1, recognizeRegion);
  const counterclockwise = await recognizeTurned(samples, 1, recognizeRegion);
  const uprightBias = { 0: -MIN_SCORE_MARGIN, 1: MIN_SCORE_MARGIN / 2 }[lineTurnCount] ?? 0;
  return sumBy(clockwise, computeScore) + uprightBias > sumBy(counterclockwise, computeScore);
};

/** Returns the orientation that the lines on one axis suggest, and the weight of that vote. */
const computeVote = async ({ lines, axisTurnCount }, recognizeRegion) => {
  const { isReversed, recognitions } = await findLineDirection(
    selectSamples(lines),
    recognizeRegion,
  );
  const lineTurnCount = axisTurnCount + (isReversed ? 2 : 0);
  const isVertical = await isVerticalWriting(recognitions, lineTurnCount, recognizeRegion);
  return {
    quarterTurnCount: isVertical ? lineTurnCount - 1 : lineTurnCount,
    weight: getTotalLength(lines) * (0.5 + computeMean(recognitions, getConfidence) ** 4),
  };
};

/** Returns the number of clockwise quarter turns that make `regions` run along the page's rows. */
export const findOrientation = async (regions, recognizeRegion) => {
  // Columns of aligned prices or glyphs are also detected as lines, so both axes can have a vote.
  const axes = [0, 1].map((axisTurnCount) => ({
    axisTurnCount,
    lines: regions.map((region) => turnRegion(region, axisTurnCount)).filter(isLine),
  }));
  const minLength = MIN_AXIS_SHARE * sumBy(axes, ({ lines }) => getTotalLength(lines));
  const votes = await mapInSequence(
    axes.filter(({ lines }) => getTotalLength(lines) > minLength),
    (axis) => computeVote(axis, recognizeRegion),
  );
  return maxBy(votes, ({ weight }) => weight)?.quarterTurnCount ?? 0;
};
