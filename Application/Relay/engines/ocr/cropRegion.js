import { clamp } from '../statistics.js';
import { getRegionPoint, rotatePoint } from './regions.js';

/** Resamples `region` of an RGB bitmap to an upright bitmap of the given size (bilinear). */
export const cropRegion = (bitmap, region, { width, height }) => {
  const source = bitmap.data;
  const rowLength = 3 * bitmap.width;
  const data = new Uint8ClampedArray(3 * width * height);
  const step = rotatePoint({ x: region.width / width, y: 0 }, region.angle);
  let outputIndex = 0;
  for (let row = 0; row < height; row += 1) {
    const start = getRegionPoint(region, {
      x: (0.5 / width - 0.5) * region.width,
      y: ((row + 0.5) / height - 0.5) * region.height,
    });
    for (let column = 0; column < width; column += 1) {
      const x = clamp(start.x + column * step.x - 0.5, 0, bitmap.width - 1.001);
      const y = clamp(start.y + column * step.y - 0.5, 0, bitmap.height - 1.001);
      const [left, top] = [Math.floor(x), Math.floor(y)];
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
