import { clamp } from 'es-toolkit';
import { getAspectRatio, getBend, getRegionPoint, rotatePoint } from './regions.js';

const LINE_HEIGHT_PX = 48;
const WIDTH_MULTIPLE_PX = 8;
const MIN_LINE_WIDTH_PX = 16;
const MAX_LINE_WIDTH_PX = 3200;

/** Resamples `region` of an RGB bitmap to an upright bitmap of the given size (bilinear). */
export const cropRegion = (bitmap, region, { width, height }) => {
  const source = bitmap.data;
  const rowLength = 3 * bitmap.width;
  const data = new Uint8ClampedArray(3 * width * height);
  const step = rotatePoint({ x: region.width / width, y: 0 }, region.angle);
  const bend = rotatePoint({ x: 0, y: getBend(region) }, region.angle);
  let outputIndex = 0;
  for (let row = 0; row < height; row += 1) {
    const start = getRegionPoint(region, {
      x: (0.5 / width - 0.5) * region.width,
      y: ((row + 0.5) / height - 0.5) * region.height,
    });
    for (let column = 0; column < width; column += 1) {
      const curve = ((2 * column + 1) / width - 1) ** 2;
      const x = clamp(start.x + column * step.x + curve * bend.x - 0.5, 0, bitmap.width - 1.001);
      const y = clamp(start.y + column * step.y + curve * bend.y - 0.5, 0, bitmap.height - 1.001);
      const left = Math.floor(x);
      const top = Math.floor(y);
      const pixelIndex = top * rowLength + 3 * left;
      for (let above = pixelIndex; above < pixelIndex + 3; above += 1) {
        const below = above + rowLength;
        const upper = source[above] + (source[above + 3] - source[above]) * (x - left);
        const lower = source[below] + (source[below + 3] - source[below]) * (x - left);
        data[outputIndex] = upper + (lower - upper) * (y - top);
        outputIndex += 1;
      }
    }
  }
  return { data, width, height };
};

/** Crops a line of text at the size that the recognizers take. */
export const cropLine = (bitmap, region) => {
  const stepCount = Math.round((LINE_HEIGHT_PX * getAspectRatio(region)) / WIDTH_MULTIPLE_PX);
  const width = clamp(stepCount * WIDTH_MULTIPLE_PX, MIN_LINE_WIDTH_PX, MAX_LINE_WIDTH_PX);
  return cropRegion(bitmap, region, { width, height: LINE_HEIGHT_PX });
};
