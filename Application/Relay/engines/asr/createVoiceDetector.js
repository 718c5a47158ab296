import { clamp } from 'es-toolkit';
import { readModelFile } from '../models/modelFiles.js';
import { createSession, Tensor } from '../onnx.js';
import { SAMPLE_RATE } from './decodeAudio.js';

export const FRAME_SAMPLE_COUNT = 512;
export const FRAME_SECONDS = FRAME_SAMPLE_COUNT / SAMPLE_RATE;

// Silero takes each frame with the end of the previous one in front of it.
const CONTEXT_SAMPLE_COUNT = 64;
const WINDOW_SAMPLE_COUNT = CONTEXT_SAMPLE_COUNT + FRAME_SAMPLE_COUNT;
const STATE_SIZE = 128;

// Call overhead dominates this small recurrent model, so a block of audio is cut into sequences
// that run as one batch. Each sequence starts early to warm up its state.
const SEQUENCE_FRAME_COUNT = 256;
const WARM_UP_FRAME_COUNT = 32;
const BLOCK_FRAME_COUNT = 16 * SEQUENCE_FRAME_COUNT;

// The model misses distant speakers, so quiet audio is amplified for it.
const TARGET_LEVEL = 0.1;
const LEVEL_QUANTILE = 0.95;
const MAX_GAIN = 30;

const computeLevel = (samples) => {
  let sumOfSquares = 0;
  for (let index = 0; index < samples.length; index += 1) sumOfSquares += samples[index] ** 2;
  return Math.sqrt(sumOfSquares / samples.length);
};

async function* splitIntoBlocks(chunks) {
  let block = [];
  let remainder = new Float32Array(0);
  for await (const chunk of chunks) {
    const joined = new Float32Array(remainder.length + chunk.length);
    joined.set(remainder);
    joined.set(chunk, remainder.length);
    remainder = joined;
    while (remainder.length >= FRAME_SAMPLE_COUNT) {
      const samples = remainder.subarray(0, FRAME_SAMPLE_COUNT);
      remainder = remainder.subarray(FRAME_SAMPLE_COUNT);
      block.push({ samples, level: computeLevel(samples) });
      if (block.length === BLOCK_FRAME_COUNT) {
        yield block;
        block = [];
      }
    }
  }
  if (block.length > 0) yield block;
}

const computeGain = (frames) => {
  const levels = Float32Array.from(frames, ({ level }) => level).sort();
  return clamp(TARGET_LEVEL / levels[Math.floor(LEVEL_QUANTILE * levels.length)], 1, MAX_GAIN);
};

const createInput = (frames, frameIndexes, gain) => {
  const values = new Float32Array(frameIndexes.length * WINDOW_SAMPLE_COUNT);
  for (const [row, index] of frameIndexes.entries()) {
    const offset = row * WINDOW_SAMPLE_COUNT;
    values.set(frames[index - 1]?.samples.subarray(-CONTEXT_SAMPLE_COUNT) ?? [], offset);
    values.set(frames[index]?.samples ?? [], offset + CONTEXT_SAMPLE_COUNT);
  }
  for (let index = 0; index < values.length; index += 1) values[index] *= gain;
  return new Tensor('float32', values, [frameIndexes.length, WINDOW_SAMPLE_COUNT]);
};

export const createVoiceDetector = async (modelDirectory) => {
  const session = await createSession(await readModelFile(modelDirectory, 'silero_vad.onnx'), 1);
  const sr = new Tensor('int64', [SAMPLE_RATE], []);

  const computeProbabilities = async (frames) => {
    const gain = computeGain(frames);
    const batchSize = Math.ceil(frames.length / SEQUENCE_FRAME_COUNT);
    const probabilities = new Float32Array(batchSize * SEQUENCE_FRAME_COUNT);
    const stateShape = [2, batchSize, STATE_SIZE];
    let state = new Tensor('float32', new Float32Array(2 * batchSize * STATE_SIZE), stateShape);
    for (let step = -WARM_UP_FRAME_COUNT; step < SEQUENCE_FRAME_COUNT; step += 1) {
      const indexes = Array.from(
        { length: batchSize },
        (_, row) => row * SEQUENCE_FRAME_COUNT + step,
      );
      const outputs = await session.run({ input: createInput(frames, indexes, gain), state, sr });
      state = outputs.stateN;
      if (step < 0) continue;
      for (const [row, index] of indexes.entries()) probabilities[index] = outputs.output.data[row];
    }
    return probabilities;
  };

  /** Yields lists of consecutive frames, each `{index, samples, level, speechProbability}`. */
  async function* classifyFrames(chunks) {
    let frameCount = 0;
    for await (const frames of splitIntoBlocks(chunks)) {
      const probabilities = await computeProbabilities(frames);
      yield frames.map((frame, offset) => ({
        ...frame,
        index: frameCount + offset,
        speechProbability: probabilities[offset],
      }));
      frameCount += frames.length;
    }
  }

  return { classifyFrames, close: () => session.release() };
};
