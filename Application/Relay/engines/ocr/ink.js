import { clamp } from 'es-toolkit';

const MAX_LEVEL = 255;
const MIN_INK_SHARE = 0.03;

/** Returns the levels at `fractions` of the sorted order of 8-bit `levels`. */
const computeQuantiles = (levels, fractions) => {
  const counts = new Uint32Array(MAX_LEVEL + 1);
  for (let index = 0; index < levels.length; index += 1) counts[levels[index]] += 1;
  for (let level = 1; level <= MAX_LEVEL; level += 1) counts[level] += counts[level - 1];
  return fractions.map((fraction) =>
    counts.findIndex((count) => count >= fraction * levels.length),
  );
};

const convertToGray = ({ data }) => {
  const gray = new Uint8Array(data.length / 3);
  for (let index = 0; index < gray.length; index += 1) {
    gray[index] = 0.3 * data[3 * index] + 0.59 * data[3 * index + 1] + 0.11 * data[3 * index + 2];
  }
  return gray;
};

/** Converts a line's crop to one channel, with black text on white whatever its colours. */
export const normalizeInk = (crop) => {
  const gray = convertToGray(crop);
  const border = Buffer.concat([gray.subarray(0, crop.width), gray.subarray(-crop.width)]);
  const [background] = computeQuantiles(border, [0.5]);
  const [darkest, lightest] = computeQuantiles(gray, [0.02, 0.98]);
  const ink = background - darkest > lightest - background ? darkest : lightest;
  const data = gray.map((level) => MAX_LEVEL * clamp((level - ink) / (background - ink), 0, 1));
  return { ...crop, data };
};

/**
 * Returns the crop's `contrast` (0 to 1) and its `sharpness`: the part of that contrast which its
 * steepest edges cross in one pixel, in the direction where they are softest. `edgeShare` is the
 * least fraction of the pixels that is expected to lie on an edge.
 */
export const measureEdges = (crop, edgeShare) => {
  const gray = convertToGray(crop);
  const [darkest, lightest] = computeQuantiles(gray, [edgeShare, 1 - edgeShare]);
  const steepestSteps = [1, crop.width].map((stride) => {
    const steps = gray.subarray(stride).map((level, index) => Math.abs(level - gray[index]));
    return computeQuantiles(steps, [1 - edgeShare])[0];
  });
  const range = Math.max(1, lightest - darkest);
  return { contrast: range / MAX_LEVEL, sharpness: Math.min(...steepestSteps) / range };
};

/** Returns the mean stroke width in pixels: twice the ink's area over its perimeter. */
export const measureStrokeWidth = (crop) => {
  const { data, width } = normalizeInk(crop);
  let area = 0;
  let perimeter = 1;
  for (let index = 0; index < data.length - width; index += 1) {
    const horizontalStep = data[index + 1] - data[index];
    const verticalStep = data[index + width] - data[index];
    area += MAX_LEVEL - data[index];
    perimeter += Math.sqrt(horizontalStep ** 2 + verticalStep ** 2);
  }
  return (2 * area) / perimeter;
};

/** Returns the stretches `{start, end, thickness}` that hold ink, in fractions of the crop's size. */
export const findInkRuns = (crop) => {
  const gray = convertToGray(crop);
  const [darkest, background, lightest] = computeQuantiles(gray, [0.01, 0.5, 0.99]);
  const minDifference = Math.max(background - darkest, lightest - background) / 2;
  const profile = new Uint16Array(crop.width);
  gray.forEach((level, index) => {
    profile[index % crop.width] += Math.abs(level - background) > minDifference;
  });

  // A table rule along the crop raises the whole profile.
  const threshold = Math.min(...profile) + MIN_INK_SHARE * crop.height;
  const inkMask = Array.from(profile, (count) => Number(count > threshold)).join('');
  return Array.from(inkMask.matchAll(/1+/g), ({ 0: run, index }) => ({
    start: index / crop.width,
    end: (index + run.length) / crop.width,
    thickness: Math.max(...profile.subarray(index, index + run.length)) / crop.height,
  }));
};
