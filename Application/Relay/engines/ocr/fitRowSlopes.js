import { sumBy } from 'es-toolkit';

const MIN_ASPECT_RATIO = 2.2;
// A line's slope is known to about this fraction of its height over its length.
const SLOPE_ERROR_PER_HEIGHT = 0.05;
const MIN_SLOPE_ERROR = 0.003;
const OUTLIER_ERROR_COUNT = 2;
const ITERATION_COUNT = 40;

// The slope is a polynomial in x and y. Each term has a prior standard deviation, which keeps it
// near zero unless the lines support it. The y term is perspective; those with x are curl.
const TERMS = [
  { evaluate: () => 1, deviation: 0.05 },
  { evaluate: (x, y) => y, deviation: 0.05 },
  { evaluate: (x) => x, deviation: 0.005 },
  { evaluate: (x, y) => x * y, deviation: 0.005 },
];

/**
 * Fits `getSlope(x, y)` to lines `{x, y, slope, aspectRatio}` by ridge regression, solved with
 * coordinate descent. Cauchy weights keep slanted logos and stamps from bending the result.
 */
export const fitRowSlopes = (lines) => {
  const terms = TERMS.map((term) => ({ ...term, coefficient: 0 }));
  const getSlope = (x, y) => sumBy(terms, (term) => term.coefficient * term.evaluate(x, y));
  const samples = lines.filter(({ aspectRatio }) => aspectRatio >= MIN_ASPECT_RATIO);

  const updateTerm = (term) => {
    let numerator = 0;
    let denominator = 1 / term.deviation ** 2;
    for (const { x, y, slope, aspectRatio } of samples) {
      const error = Math.max(MIN_SLOPE_ERROR, SLOPE_ERROR_PER_HEIGHT / aspectRatio);
      const residual = slope - getSlope(x, y);
      const weight = 1 / (error ** 2 + (residual / OUTLIER_ERROR_COUNT) ** 2);
      const value = term.evaluate(x, y);
      numerator += weight * value * (residual + term.coefficient * value);
      denominator += weight * value ** 2;
    }
    term.coefficient = numerator / denominator;
  };

  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) terms.forEach(updateTerm);
  return getSlope;
};
