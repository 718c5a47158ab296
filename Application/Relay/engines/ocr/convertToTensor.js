import { Tensor } from '../onnx.js';

/** Converts an RGB bitmap to PP-OCR's input: planar BGR, scaled to [-1, 1]. */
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
