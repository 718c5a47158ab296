import { readModelFile } from '../models/modelFiles.js';
import { createSession, Tensor } from '../onnx.js';
import { SAMPLE_RATE } from './decodeAudio.js';
import { appendToken, createHypothesis } from './hypothesis.js';

const MIN_PEAK_LEVEL = 0.05;
const AMPLIFIED_PEAK_LEVEL = 0.3;
const START_TOKEN = 1;
const HIDDEN_SIZE = 288;
const EMPTY_CACHE_SHAPE = [0, 8, 1, 36];
// The decoder takes its mask per audio sample and keeps one entry per encoder frame.
const ENCODER_STRIDE = 384;

/** tokenizer.bin is a list of byte strings, each after its one-byte length. */
const parseVocabulary = (bytes) => {
  const vocabulary = [];
  for (let offset = 0; offset < bytes.length; offset += 1 + bytes[offset]) {
    vocabulary.push(bytes.subarray(offset + 1, offset + 1 + bytes[offset]));
  }
  return vocabulary;
};

const convertTokensToText = (tokens, vocabulary) =>
  Buffer.concat(tokens.map((token) => vocabulary[token]))
    .toString()
    .replace(/(?:[▁\s\p{Cc}\uFFFD]|<+\w+>+)+/gu, ' ')
    .trim();

const amplifyQuietClip = (samples) => {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, sample), Number.EPSILON);
  return peak < MIN_PEAK_LEVEL
    ? samples.map((sample) => (sample * AMPLIFIED_PEAK_LEVEL) / peak)
    : samples;
};

/** Pads the encoder outputs of several clips to one batch, and masks the padding. */
const createEncoderInputs = (hiddenStates) => {
  const frameCount = Math.max(...hiddenStates.map(({ dims }) => dims[1]));
  const maskLength = frameCount * ENCODER_STRIDE;
  const batchSize = hiddenStates.length;
  const values = new Float32Array(batchSize * frameCount * HIDDEN_SIZE);
  const mask = new BigInt64Array(batchSize * maskLength);
  for (const [row, { data, dims }] of hiddenStates.entries()) {
    values.set(data, row * frameCount * HIDDEN_SIZE);
    mask.fill(1n, row * maskLength, row * maskLength + dims[1] * ENCODER_STRIDE);
  }
  return {
    encoder_hidden_states: new Tensor('float32', values, [batchSize, frameCount, HIDDEN_SIZE]),
    encoder_attention_mask: new Tensor('int64', mask, [batchSize, maskLength]),
  };
};

/** Decodes greedily until every hypothesis is finished. */
const runDecoder = async (decoder, hiddenStates, hypotheses) => {
  const inputs = createEncoderInputs(hiddenStates);
  const cacheNames = decoder.inputNames.filter((name) => name.startsWith('past_key_values'));
  for (const name of cacheNames) inputs[name] = new Tensor('float32', [], EMPTY_CACHE_SHAPE);

  for (let step = 0; hypotheses.some(({ isFinished }) => !isFinished); step += 1) {
    const lastTokens = hypotheses.map(({ tokens }) => tokens.at(-1) ?? START_TOKEN);
    inputs.input_ids = new Tensor('int64', lastTokens, [hypotheses.length, 1]);
    inputs.use_cache_branch = new Tensor('bool', [step > 0], [1]);
    const outputs = await decoder.run(inputs);

    const { data, dims } = outputs.logits;
    for (const [row, hypothesis] of hypotheses.entries()) {
      if (hypothesis.isFinished) continue;
      appendToken(hypothesis, data.subarray(row * dims[2], (row + 1) * dims[2]));
    }
    // The cross-attention cache is computed once, on the first step.
    for (const name of cacheNames) {
      if (step > 0 && name.includes('encoder')) continue;
      inputs[name] = outputs[name.replace('past_key_values', 'present')];
    }
  }
};

export const createSpeechRecognizer = async (modelDirectory, threadCount) => {
  const loadModel = async (fileName) =>
    createSession(await readModelFile(modelDirectory, fileName), threadCount);
  const encoder = await loadModel('encoder_model.ort');
  const decoder = await loadModel('decoder_model_merged.ort');
  const vocabulary = parseVocabulary(await readModelFile(modelDirectory, 'tokenizer.bin'));

  const encodeClip = async (samples) => {
    const shape = [1, samples.length];
    const outputs = await encoder.run({
      input_values: new Tensor('float32', amplifyQuietClip(samples), shape),
      attention_mask: new Tensor('int64', new BigInt64Array(samples.length).fill(1n), shape),
    });
    return outputs.last_hidden_state;
  };

  /** Recognizes clips as one batch. Returns `{text, logProbabilities, hasLooped}` for each. */
  const recognizeClips = async (clips) => {
    const hiddenStates = await Promise.all(clips.map(encodeClip));
    const hypotheses = clips.map(({ length }) => createHypothesis(length / SAMPLE_RATE));
    await runDecoder(decoder, hiddenStates, hypotheses);
    return hypotheses.map(({ tokens, logProbabilities, hasLooped }) => ({
      text: convertTokensToText(tokens, vocabulary),
      logProbabilities,
      hasLooped,
    }));
  };

  return { recognizeClips, close: () => Promise.all([encoder.release(), decoder.release()]) };
};
