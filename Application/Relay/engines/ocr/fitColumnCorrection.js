import { sumBy } from 'es-toolkit';
import { computeMedian } from '../statistics.js';

const MIN_LINE_COUNT = 8;
const SEARCH_LIMIT = 0.24;
const SHEAR_STEP = 0.01;
const KEYSTONE_STEP = 0.02;
const TOLERANCE_PER_HEIGHT = 0.4;
// Some correction always aligns a few edges by chance.
const MIN_ALIGNMENT_GAIN = 1.15;

const EDGE_GETTERS = [
  ({ left }) => left,
  ({ right }) => right,
  ({ left, right }) => (left + right) / 2,
];

const createCorrection = (shear, keystone) => (x, y) => (x + shear * y) / (1 + keystone * y);

/** Counts the pairs of `positions` within `tolerance`, the closer the higher. */
const scoreAlignment = (positions, tolerance) => {
  positions.sort();
  let score = 0;
  let windowStart = 0;
  let windowSum = 0;
  for (let index = 0; index < positions.length; index += 1) {
    const lowerBound = positions[index] - tolerance;
    for (; positions[windowStart] < lowerBound; windowStart += 1)
      windowSum -= positions[windowStart];
    score += (windowSum - (index - windowStart) * lowerBound) / tolerance;
    windowSum += positions[index];
  }
  return score;
};

/**
 * Returns `correctX(x, y)`: the shear and keystone correction under which the edges and centres
 * of the lines `{left, right, y, height}` line up best.
 */
export const fitColumnCorrection = (lines) => {
  const identity = createCorrection(0, 0);
  if (lines.length < MIN_LINE_COUNT) return identity;

  const tolerance = TOLERANCE_PER_HEIGHT * computeMedian(lines, ({ height }) => height);
  const positions = new Float64Array(lines.length);
  const scoreCorrection = (correctX) =>
    sumBy(EDGE_GETTERS, (getEdge) => {
      positions.set(lines.map((line) => correctX(getEdge(line), line.y)));
      return scoreAlignment(positions, tolerance);
    });

  let best = {
    correctX: identity,
    score: MIN_ALIGNMENT_GAIN * scoreCorrection(identity) + lines.length / 2,
  };
  for (let shear = -SEARCH_LIMIT; shear <= SEARCH_LIMIT; shear += SHEAR_STEP) {
    for (let keystone = -SEARCH_LIMIT; keystone <= SEARCH_LIMIT; keystone += KEYSTONE_STEP) {
      const correctX = createCorrection(shear, keystone);
      const score = scoreCorrection(correctX);
      if (score > best.score) best = { correctX, score };
    }
  }
  return best.correctX;
};
