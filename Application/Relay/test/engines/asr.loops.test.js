import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appendToken, createHypothesis } from '../../engines/asr/hypothesis.js';

const RUNNER_UP_TOKEN = 9;

const decodeTokens = (preferredTokens) => {
  const hypothesis = createHypothesis(10);
  for (const token of preferredTokens) {
    const logits = new Float32Array(RUNNER_UP_TOKEN + 1);
    logits[RUNNER_UP_TOKEN] = 1;
    logits[token] = 2;
    appendToken(hypothesis, logits);
  }
  return hypothesis.tokens;
};

test('keeps a word that the speaker repeats', () => {
  assert.deepEqual(decodeTokens([4, 4, 4, 5]), [4, 4, 4, 5]);
});

test('cuts a loop to one repetition and continues after it', () => {
  const loop = Array(6).fill([4, 5]).flat();
  assert.deepEqual(decodeTokens([3, ...loop, 4]), [3, 4, 5, RUNNER_UP_TOKEN]);
});
