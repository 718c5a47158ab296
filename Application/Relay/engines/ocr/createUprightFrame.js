import { fitColumnCorrection } from './fitColumnCorrection.js';
import { fitRowSlopes } from './fitRowSlopes.js';
import {
  encloseInRegion,
  getAspectRatio,
  getBoundingBox,
  getCorners,
  getImageRegion,
  getRegionOffset,
  getRegionPoint,
} from './regions.js';

const INTEGRATION_STEP_COUNT = 4;

/** Follows the row through a point to x = 0 and returns its y there. */
const traceRow = ({ x, y }, getSlope) => {
  const step = -x / INTEGRATION_STEP_COUNT;
  let rowY = y;
  for (let index = 0; index < INTEGRATION_STEP_COUNT; index += 1) {
    rowY += step * getSlope(x + (index + 0.5) * step, rowY);
  }
  return rowY;
};

/**
 * Models the tilt, perspective and curl of a page from its text regions. Returns the page's size
 * and `getBox(region)`, which maps to a frame where rows are level and columns plumb.
 */
export const createUprightFrame = (bitmap, regions, angle) => {
  // The fits use coordinates from -1 to 1 across the text.
  const textArea = encloseInRegion(regions.flatMap(getCorners), angle);
  const radius = Math.max(textArea.width, textArea.height) / 2;
  const normalizePoint = (point) => {
    const { x, y } = getRegionOffset(textArea, point);
    return { x: x / radius, y: y / radius };
  };

  const getSlope = fitRowSlopes(
    regions.map((region) => ({
      ...normalizePoint(region),
      slope: Math.tan(region.angle - angle),
      aspectRatio: getAspectRatio(region),
    })),
  );
  const levelRegion = (region) => ({
    left: normalizePoint(getRegionPoint(region, { x: -region.width / 2, y: 0 })).x,
    right: normalizePoint(getRegionPoint(region, { x: region.width / 2, y: 0 })).x,
    y: traceRow(normalizePoint(region), getSlope),
    height: region.height / radius,
  });
  const correctX = fitColumnCorrection(regions.map(levelRegion));

  const getUprightCorners = (region) => {
    const { left, right, y, height } = levelRegion(region);
    return [
      { x: correctX(left, y), y: y - height / 2 },
      { x: correctX(right, y), y: y + height / 2 },
    ];
  };
  const page = getBoundingBox([
    ...getCorners(getImageRegion(bitmap)).map(normalizePoint),
    ...regions.flatMap(getUprightCorners),
  ]);
  const convertToPixels = ({ x, y, width, height }) => ({
    x: Math.round((x - page.x) * radius),
    y: Math.round((y - page.y) * radius),
    width: Math.round(width * radius),
    height: Math.round(height * radius),
  });

  const { width, height } = convertToPixels(page);
  const getBox = (region) => convertToPixels(getBoundingBox(getUprightCorners(region)));
  return { width, height, getBox };
};
