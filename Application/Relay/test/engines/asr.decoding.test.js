import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_AUDIO_SECONDS } from '@pocketcue/contract/limits.js';
import { decodeAudio, getAudioDuration, SAMPLE_RATE } from '../../engines/asr/decodeAudio.js';
import { createSilentAudio } from '../support/inputs.js';
import { createFileWriter, readFixture } from './support.js';

const SENTENCE_SECONDS = 3.59;

const writeFile = createFileWriter();

const getDecodedSeconds = async (audioPath) => {
  let sampleCount = 0;
  for await (const chunk of decodeAudio(audioPath)) sampleCount += chunk.length;
  return sampleCount / SAMPLE_RATE;
};

const assertDuration = async (bytes, expectedSeconds, toleranceSeconds) => {
  const audioPath = writeFile(bytes);
  for (const seconds of [await getAudioDuration(audioPath), await getDecodedSeconds(audioPath)]) {
    assert.ok(Math.abs(seconds - expectedSeconds) < toleranceSeconds, `Duration is ${seconds} s`);
  }
};

for (const extension of ['m4a', 'aac', 'mp3', 'ogg', 'webm']) {
  test(`decodes ${extension}`, () =>
    assertDuration(readFixture(`sentence.${extension}`), SENTENCE_SECONDS, 0.2));
}

test('decodes a wav file that is longer than the stream buffers', () =>
  assertDuration(createSilentAudio(200), 200, 5));

for (const extension of ['aac', 'mp3', 'webm']) {
  test(`decodes ${extension} that is truncated mid-write`, () => {
    const bytes = readFixture(`sentence.${extension}`);
    return assertDuration(bytes.subarray(0, bytes.length / 2), SENTENCE_SECONDS / 2, 0.5);
  });
}

for (const [description, bytes] of [
  ['an empty file', Buffer.alloc(0)],
  ['an image', readFixture('english.png')],
  ['an m4a file without its index', readFixture('sentence.m4a').subarray(0, 4000)],
]) {
  test(`rejects ${description} as unsupported_media`, async () => {
    await assert.rejects(getAudioDuration(writeFile(bytes)), { code: 'unsupported_media' });
    await assert.rejects(getDecodedSeconds(writeFile(bytes)), { code: 'unsupported_media' });
  });
}

test('accepts a recording of the maximum length', async () => {
  const seconds = await getAudioDuration(writeFile(createSilentAudio(MAX_AUDIO_SECONDS)));
  assert.equal(Math.round(seconds / 60), MAX_AUDIO_SECONDS / 60);
});

test('rejects a longer recording as limit_exceeded', () =>
  assert.rejects(getAudioDuration(writeFile(createSilentAudio(MAX_AUDIO_SECONDS + 60))), {
    code: 'limit_exceeded',
  }));
