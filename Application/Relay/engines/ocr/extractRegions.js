import { RelayError } from '@pocketcue/contract/errors.js';
import { sumBy } from 'es-toolkit';
import { computeMean, computeMedian } from '../statistics.js';
import { findComponents } from './findComponents.js';
import {
  alignRegion,
  encloseInRegion,
  getAspectRatio,
  getRegionOffset,
  getRegionPoint,
  rotatePoint,
} from './regions.js';

const PIXEL_THRESHOLD = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
const MIN_PIXEL_COUNT = 9;
const MAX_REGION_COUNT = 2000;
const UNCLIP_RATIO = 1.6;
// The principal axis of a shorter shape says little about the direction of its text.
const MIN_DIRECTED_ASPECT_RATIO = 4;
const MIN_CURVED_ASPECT_RATIO = 8;
const MAX_CURVED_HEIGHT_RATIO = 0.8;

const isText = (runs, { data, width }) => {
  let pixelCount = 0;
  let probabilitySum = 0;
  for (const { y, left, right } of runs) {
    pixelCount += right - left;
    for (let x = left; x < right; x += 1) probabilitySum += data[y * width + x];
  }
  return pixelCount >= MIN_PIXEL_COUNT && probabilitySum >= MIN_MEAN_PROBABILITY * pixelCount;
};

const computePrincipalAngle = (points) => {
  let [sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0];
  for (const { x, y } of points) {
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumYY += y * y;
    sumXY += x * y;
  }
  const covariance = sumXY - (sumX * sumY) / points.length;
  const varianceDifference = sumXX - sumYY - (sumX ** 2 - sumY ** 2) / points.length;
  return Math.atan2(2 * covariance, varianceDifference) / 2;
};

const createShape = (runs, convertToImagePoint) => {
  const points = [];
  for (const { y, left, right } of runs) {
    for (let x = left; x < right; x += 1) points.push(convertToImagePoint(x + 0.5, y + 0.5));
  }
  const region = encloseInRegion(points, computePrincipalAngle(points));
  const isLong = getAspectRatio(region) >= MIN_CURVED_ASPECT_RATIO;
  return {
    points,
    region: isLong ? fitCurvedRegion(points, region) : region,
    isDirected: getAspectRatio(region) >= MIN_DIRECTED_ASPECT_RATIO,
  };
};

/** Fits a parabola to the points of a long line, and returns the region that follows it. */
const fitCurvedRegion = (points, region) => {
  const offsets = points.map((point) => getRegionOffset(region, point));
  const getCurve = ({ x }) => ((2 * x) / region.width) ** 2;
  const meanCurve = computeMean(offsets, getCurve);
  const bend =
    sumBy(offsets, (offset) => (getCurve(offset) - meanCurve) * offset.y) /
    sumBy(offsets, (offset) => (getCurve(offset) - meanCurve) ** 2);

  const straightened = offsets.map((offset) => ({
    x: offset.x,
    y: offset.y - bend * getCurve(offset),
  }));
  const { width, height, ...centre } = encloseInRegion(straightened, 0);
  if (height > MAX_CURVED_HEIGHT_RATIO * region.height) return region;
  const { angle } = region;
  return {
    ...getRegionPoint(region, centre),
    width,
    height,
    angle,
    bend: rotatePoint({ x: 0, y: bend }, angle),
  };
};

/** The detector marks only the core of a line; this grows it back to the line's full size. */
const unclipRegion = (region) => {
  const margin = (UNCLIP_RATIO * region.width * region.height) / (region.width + region.height);
  return { ...region, width: region.width + margin, height: region.height + margin };
};

/** Returns the dominant direction of the shapes, modulo a quarter turn. */
const computeTilt = (shapes) => {
  const regions = shapes.filter(({ isDirected }) => isDirected).map(({ region }) => region);
  const computeMedianNear = (angle) =>
    computeMedian(
      regions,
      (region) => alignRegion(region, angle).angle,
      ({ width }) => width,
    ) ?? 0;
  // The second pass reunites the angles of a page at about 45 degrees, which the first one splits.
  return computeMedianNear(computeMedianNear(0));
};

/** Converts the detector's probability map to regions that all run in the direction `angle`. */
export const extractRegions = (probabilityMap, convertToImagePoint) => {
  const components = findComponents(probabilityMap, PIXEL_THRESHOLD).filter((runs) =>
    isText(runs, probabilityMap),
  );
  if (components.length > MAX_REGION_COUNT) {
    throw new RelayError(
      'limit_exceeded',
      'This picture holds too much text. Photograph it in parts.',
    );
  }
  const shapes = components
    .map((runs) => createShape(runs, convertToImagePoint))
    .filter(({ region }) => region.height > 1);
  const angle = computeTilt(shapes);
  const regions = shapes.map(({ points, region, isDirected }) =>
    unclipRegion(isDirected ? alignRegion(region, angle) : encloseInRegion(points, angle)),
  );
  return { angle, regions };
};
