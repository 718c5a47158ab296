import { sumBy } from 'es-toolkit';
import { FRAME_SAMPLE_COUNT, FRAME_SECONDS } from './createVoiceDetector.js';

const convertToFrameCount = (seconds) => Math.round(seconds / FRAME_SECONDS);

const SPEECH_THRESHOLD = 0.35;
const MIN_SPEECH_FRAME_COUNT = convertToFrameCount(0.2);
const MAX_PAUSE_FRAME_COUNT = convertToFrameCount(1.5);
const LEADING_FRAME_COUNT = convertToFrameCount(0.2);
const TRAILING_FRAME_COUNT = convertToFrameCount(0.1);
const MAX_FRAME_COUNT = convertToFrameCount(15);
const MIN_SPLIT_INDEX = convertToFrameCount(5);
const PAUSE_RADIUS = convertToFrameCount(0.3);

const isSpeech = ({ speechProbability }) => speechProbability >= SPEECH_THRESHOLD;

/** Returns the middle of the longest pause or, in unbroken speech, the quietest moment. */
const findSplitIndex = (frames) => {
  const meanLevel = sumBy(frames, ({ level }) => level) / frames.length;
  const computeLocalMean = (index, radius, getValue) =>
    sumBy(frames.slice(index - radius, index + radius + 1), getValue) / (2 * radius + 1);

  let best = { index: MIN_SPLIT_INDEX, cost: Infinity };
  for (let index = MIN_SPLIT_INDEX; index < frames.length - PAUSE_RADIUS; index += 1) {
    const cost =
      computeLocalMean(index, PAUSE_RADIUS, ({ speechProbability }) => speechProbability) +
      computeLocalMean(index, 2, ({ level }) => level / meanLevel);
    if (cost <= best.cost) best = { index, cost };
  }
  return best.index;
};

/** Trims the silence around `frames`. Returns no utterance for a click or a cough. */
const createUtterances = (frames) => {
  const speechFrameCount = frames.filter(isSpeech).length;
  if (speechFrameCount < MIN_SPEECH_FRAME_COUNT) return [];

  const trimmed = frames.slice(
    Math.max(0, frames.findIndex(isSpeech) - LEADING_FRAME_COUNT),
    frames.findLastIndex(isSpeech) + 1 + TRAILING_FRAME_COUNT,
  );
  const samples = new Float32Array(trimmed.length * FRAME_SAMPLE_COUNT);
  trimmed.forEach((frame, offset) => samples.set(frame.samples, offset * FRAME_SAMPLE_COUNT));
  const start = trimmed[0].index * FRAME_SECONDS;
  const end = (trimmed.at(-1).index + 1) * FRAME_SECONDS;
  return [{ start, end, samples, speechSeconds: speechFrameCount * FRAME_SECONDS }];
};

/**
 * Groups a stream of frames into utterances `{start, end, samples, speechSeconds}`. Utterances
 * never overlap, so no word is recognized twice.
 */
export const createSegmenter = () => {
  const pendingFrames = [];
  let pauseFrameCount = 0;

  /** Returns the utterances that `frame` completes. */
  const addFrame = (frame) => {
    pendingFrames.push(frame);
    pauseFrameCount = isSpeech(frame) ? 0 : pauseFrameCount + 1;
    if (pauseFrameCount >= Math.min(MAX_PAUSE_FRAME_COUNT, pendingFrames.length)) {
      return createUtterances(pendingFrames.splice(0, pendingFrames.length - LEADING_FRAME_COUNT));
    }
    if (pendingFrames.length < MAX_FRAME_COUNT) return [];
    return createUtterances(pendingFrames.splice(0, findSplitIndex(pendingFrames)));
  };

  return { addFrame, flush: () => createUtterances(pendingFrames.splice(0)) };
};
