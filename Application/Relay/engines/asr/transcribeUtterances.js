import {
  computeAgreement,
  getSpeechSeconds,
  getSureTokenRate,
  isClearEnglish,
} from './selectEnglish.js';

const BATCH_SIZE = 4;
const SECOND_PASS_SPEED = 0.9;
// In so little speech, one confident invention would pass for English.
const MAX_ALWAYS_VERIFIED_SECONDS = 15;

const slowDown = (samples) =>
  new Float32Array(Math.floor((samples.length - 1) / SECOND_PASS_SPEED)).map((_, index) => {
    const position = index * SECOND_PASS_SPEED;
    const left = Math.floor(position);
    return samples[left] + (samples[left + 1] - samples[left]) * (position - left);
  });

/** Returns a Map from utterance to transcription. Batches of similar length need little padding. */
const transcribeInBatches = async (utterances, getClip, { recognizer, onBatch }) => {
  const queue = utterances.toSorted(
    (first, second) => second.samples.length - first.samples.length,
  );
  const transcriptions = new Map();
  while (queue.length > 0) {
    const batch = queue.splice(0, BATCH_SIZE);
    const results = await recognizer.recognizeClips(batch.map(getClip));
    for (const [index, utterance] of batch.entries()) {
      const { start, end, speechSeconds } = utterance;
      transcriptions.set(utterance, { start, end, speechSeconds, ...results[index] });
    }
    await onBatch(transcriptions.size / utterances.length);
  }
  return transcriptions;
};

const combinePasses = (first, second) => {
  if (!second) return { ...first, agreement: 1 };
  const isSecondBetter =
    !isClearEnglish(first) &&
    !second.hasLooped &&
    getSureTokenRate([second]) > getSureTokenRate([first]);
  const best = isSecondBetter ? second : first;
  // The language is judged on the first pass: the better of two inventions would look too good.
  const { logProbabilities } = first.text ? first : best;
  return { ...best, logProbabilities, agreement: computeAgreement(first.text, second.text) };
};

/** Transcribes `utterances`, the doubtful ones a second time at a slower speed. */
export const transcribeUtterances = async (utterances, recognizer, onProgress) => {
  const firstPass = await transcribeInBatches(utterances, ({ samples }) => samples, {
    recognizer,
    onBatch: onProgress,
  });
  const isBrief = getSpeechSeconds(utterances) <= MAX_ALWAYS_VERIFIED_SECONDS;
  const doubtful = utterances.filter(
    (utterance) => isBrief || !isClearEnglish(firstPass.get(utterance)),
  );
  const secondPass = await transcribeInBatches(doubtful, ({ samples }) => slowDown(samples), {
    recognizer,
    onBatch: () => onProgress(1),
  });
  return utterances.map((utterance) =>
    combinePasses(firstPass.get(utterance), secondPass.get(utterance)),
  );
};
