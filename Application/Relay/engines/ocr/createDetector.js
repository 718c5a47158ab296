import { readModelFile } from '../models/modelFiles.js';
import { createSession, Tensor } from '../onnx.js';
import { computeMedian } from '../statistics.js';
import { resizeBitmap } from './decodeImage.js';
import { findComponents } from './findComponents.js';
import { alignRegion, encloseInRegion } from './regions.js';

const MIN_SHORT_EDGE_PX = 736;
const MAX_LONG_EDGE_PX = 1280;
const EDGE_MULTIPLE_PX = 32;
const PIXEL_THRESHOLD = 0.3;
const BOX_THRESHOLD = 0.5;
const UNCLIP_RATIO = 1.6;

const getInputSize = ({ width, height }) => {
  const scale = Math.min(
    Math.max(1, MIN_SHORT_EDGE_PX / Math.min(width, height)),
    MAX_LONG_EDGE_PX / Math.max(width, height),
  );
  const roundEdge = (edge) =>
    Math.max(1, Math.round((edge * scale) / EDGE_MULTIPLE_PX)) * EDGE_MULTIPLE_PX;
  return { width: roundEdge(width), height: roundEdge(height) };
};

export const convertToTensor = ({ data, width, height }) => {
  const pixelCount = width * height;
  const values = new Float32Array(3 * pixelCount);
  for (let index = 0; index < pixelCount; index += 1) {
    values[index] = data[3 * index + 2] / 127.5 - 1;
    values[pixelCount + index] = data[3 * index + 1] / 127.5 - 1;
    values[2 * pixelCount + index] = data[3 * index] / 127.5 - 1;
  }
  return new Tensor('float32', values, [1, 3, height, width]);
};

export const createDetector = async (modelDirectory, threadCount) => {
  const session = await createSession(
    await readModelFile(modelDirectory, 'PP-OCRv6_det_small.onnx'),
    threadCount,
  );
  const detectRegions = async (bitmap) => {
    const size = getInputSize(bitmap);
    const outputs = await session.run({ x: convertToTensor(await resizeBitmap(bitmap, size)) });
    const map = { data: outputs[session.outputNames[0]].data, ...size };
    const sx = bitmap.width / size.width,
      sy = bitmap.height / size.height;
    const blobs = [];
    for (const runs of findComponents(map, PIXEL_THRESHOLD)) {
      let n = 0,
        p = 0,
        mx = 0,
        my = 0,
        xx = 0,
        yy = 0,
        xy = 0;
      for (const r of runs)
        for (let i = r.left; i < r.right; i++) {
          const x = i * sx,
            y = r.y * sy;
          n++;
          p += map.data[r.y * map.width + i];
          mx += x;
          my += y;
          xx += x * x;
          yy += y * y;
          xy += x * y;
        }
      if (n < 9 || p / n < BOX_THRESHOLD) continue;
      const angle =
        0.5 * Math.atan2(2 * (xy - (mx * my) / n), xx - (mx * mx) / n - yy + (my * my) / n);
      const points = runs.flatMap((r) => [
        { x: (r.left + 0.5) * sx, y: (r.y + 0.5) * sy },
        { x: (r.right - 0.5) * sx, y: (r.y + 0.5) * sy },
      ]);
      blobs.push({ points, region: encloseInRegion(points, angle) });
    }
    const long = blobs.filter((b) => b.region.width > 4 * b.region.height);
    const tilt =
      computeMedian(
        long,
        (b) => alignRegion(b.region, 0).angle,
        (b) => b.region.width,
      ) ?? 0;
    return {
      tilt,
      regions: blobs
        .map((b) => {
          const r =
            b.region.width > 4 * b.region.height
              ? alignRegion(b.region, tilt)
              : encloseInRegion(b.points, tilt);
          const d = (UNCLIP_RATIO * r.width * r.height) / (r.width + r.height);
          return { ...r, width: r.width + d, height: r.height + d };
        })
        .filter((r) => Math.min(r.width, r.height) > 3 * sx),
    };
  };
  return { detectRegions, close: () => session.release() };
};
