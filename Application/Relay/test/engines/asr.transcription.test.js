import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from 'es-toolkit';
import { createAsrEngine } from '../../engines/asr/createAsrEngine.js';
import { decodeAudio, SAMPLE_RATE } from '../../engines/asr/decodeAudio.js';
import { encodeWav } from '../../engines/remote/encodeWav.js';
import { createFileWriter, getFixturePath, startEngine } from './support.js';

const SENTENCE = 'please send the report to the whole team before lunch';

const readSamples = async (name) => {
  const chunks = [];
  for await (const chunk of decodeAudio(getFixturePath(name))) chunks.push([...chunk]);
  return chunks.flat();
};

const sentence = await readSamples('sentence.webm');
const engine = await startEngine(createAsrEngine);
const writeFile = createFileWriter();

const synthesizeAudio = (seconds, getSample) =>
  Array.from({ length: seconds * SAMPLE_RATE }, (_, index) => getSample(index / SAMPLE_RATE));

const createSilence = (seconds) => synthesizeAudio(seconds, () => 0);

const getNoise = (seed) => (Math.sin(seed * 12_345.678) * 43_758.5453) % 1;

const getMelody = (time) => {
  const frequency = [262, 330, 392, 523, 440][Math.floor(time * 3) % 5];
  const tone = sumBy(
    [1, 2, 3],
    (harmonic) => Math.sin(2 * Math.PI * frequency * harmonic * time) / harmonic,
  );
  return 0.3 * tone * (1 - ((time * 3) % 1));
};

const transcribeClips = (clips, options) =>
  engine.transcribeAudio(writeFile(encodeWav(Float32Array.from(clips.flat()))), options);

const getWords = ({ transcript }) => transcript.toLowerCase().match(/\w+/g).join(' ');

test('writes spoken amounts in digits', async () => {
  const { transcript } = await engine.transcribeAudio(getFixturePath('numbers.ogg'));
  assert.match(transcript, /\$4,200.*15%/);
});

test('times the segments around a long gap', async () => {
  const { segments } = await transcribeClips([
    createSilence(5),
    sentence,
    createSilence(130),
    sentence,
  ]);
  const expectedStarts = [5, 135 + sentence.length / SAMPLE_RATE];
  assert.deepEqual(
    segments.map(({ start }, index) => Math.abs(start - expectedStarts[index]) < 0.4),
    [true, true],
  );
});

test('neither loses nor doubles a word where continuous speech is split', async () => {
  const numbers = await readSamples('numbers.ogg');
  const words = getWords(await transcribeClips(Array(4).fill([sentence, numbers]).flat()));
  assert.equal(
    words,
    Array(4).fill(`${SENTENCE} the budget is 4 200 and sales grew by 15`).join(' '),
  );
});

test('transcribes noisy English', async () => {
  const noisy = sentence.map((sample, index) => sample + 0.03 * getNoise(index));
  assert.match(getWords(await transcribeClips([noisy])), /report to the whole team/);
});

test('transcribes a very quiet recording', async () => {
  assert.equal(getWords(await transcribeClips([sentence.map((sample) => sample / 100)])), SENTENCE);
});

test('reports progress that rises to 1', async () => {
  const fractions = [];
  await transcribeClips(
    Array(5)
      .fill([sentence, createSilence(2)])
      .flat(),
    { onProgress: (fraction) => fractions.push(fraction) },
  );
  assert.deepEqual(
    fractions,
    fractions.toSorted((first, second) => first - second),
  );
  assert.ok(fractions[0] < 0.9);
  assert.equal(fractions.at(-1), 1);
});

for (const [description, getSample] of [
  ['silence', () => 0],
  ['noise', (time) => 0.2 * getNoise(time)],
  ['music', getMelody],
]) {
  test(`rejects ${description} as no_speech`, () =>
    assert.rejects(transcribeClips([synthesizeAudio(20, getSample)]), { code: 'no_speech' }));
}

test('rejects speech that is not English', () =>
  assert.rejects(engine.transcribeAudio(getFixturePath('german.ogg')), {
    code: 'unsupported_language',
  }));

test('rejects a request for another language', () =>
  assert.rejects(transcribeClips([sentence], { language: 'de' }), {
    code: 'unsupported_language',
  }));
