import { createSegmenter } from './createSegmenter.js';
import { decodeAudio } from './decodeAudio.js';

/** Yields the stretches of speech in an audio file: `{start, end, samples, speechSeconds}`. */
export async function* findUtterances(voiceDetector, audioPath) {
  const segmenter = createSegmenter();
  for await (const frames of voiceDetector.classifyFrames(decodeAudio(audioPath))) {
    yield* frames.flatMap(segmenter.addFrame);
  }
  yield* segmenter.flush();
}
