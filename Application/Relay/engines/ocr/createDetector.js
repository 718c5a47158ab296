import { readModelFile } from '../models/modelFiles.js';
import { createSession } from '../onnx.js';
import { convertToTensor } from './convertToTensor.js';
import { resizeBitmap } from './decodeImage.js';
import { extractRegions } from './extractRegions.js';

const MIN_SHORT_EDGE_PX = 736;
const MAX_EDGE_PX = 2560;
const MAX_PIXEL_COUNT = 1280 * 960;
const EDGE_MULTIPLE_PX = 32;

const getInputSize = ({ width, height }) => {
  const scale = Math.min(
    Math.max(1, MIN_SHORT_EDGE_PX / Math.min(width, height)),
    MAX_EDGE_PX / Math.max(width, height),
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
  );
  const scaleEdge = (edge) =>
    Math.max(1, Math.round((edge * scale) / EDGE_MULTIPLE_PX)) * EDGE_MULTIPLE_PX;
  return { width: scaleEdge(width), height: scaleEdge(height) };
};

export const createDetector = async (modelDirectory, threadCount) => {
  const modelBytes = await readModelFile(modelDirectory, 'PP-OCRv6_det_small.onnx');
  const session = await createSession(modelBytes, threadCount);

  /** Returns `{angle, regions}`: the regions that hold text, and their common direction. */
  const detectRegions = async (bitmap) => {
    const size = getInputSize(bitmap);
    const outputs = await session.run({ x: convertToTensor(await resizeBitmap(bitmap, size)) });
    return extractRegions({ data: outputs[session.outputNames[0]].data, ...size }, (x, y) => ({
      x: (x * bitmap.width) / size.width,
      y: (y * bitmap.height) / size.height,
    }));
  };

  return { detectRegions, close: () => session.release() };
};
