import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import wavefile from 'wavefile';
import { ASYNC_JOB, createClient, JOB_KEY } from '../support/createClient.js';
import { createSilentAudio, readSample } from '../support/inputs.js';
import { MOCK_API_KEY, startInferenceMock } from '../support/startInferenceMock.js';
import { startTestRelay } from '../support/startTestRelay.js';
import { waitUntil } from '../support/waitUntil.js';

const SENTENCE = 'Wir schicken das überarbeitete Angebot nächste Woche an den Kunden.';

const mock = await startInferenceMock();
const relay = await startTestRelay({
  environment: {
    TRANSCRIPTION_URL: mock.url,
    TRANSCRIPTION_API_KEY: MOCK_API_KEY,
    TRANSCRIPTION_MODEL: 'speech-model',
    TRANSCRIPTION_LANGUAGES: 'en, de',
    REWRITING_URL: mock.url,
    REWRITING_API_KEY: MOCK_API_KEY,
    REWRITING_MODEL: 'text-model',
    REWRITING_LANGUAGES: 'sv',
  },
});
after(() => Promise.all([relay.stop(), mock.stop()]));
beforeEach(() => {
  Object.assign(mock.state, { requests: [], transcribe: () => ` ${SENTENCE}\n` });
});

const postRecording = (options, client = createClient(relay.url)) =>
  client.postAudio(readSample('meeting.m4a'), options);

test('health lists the languages of the remote servers', async () => {
  const { body } = await createClient(relay.url).sendRequest('GET', '/health');
  assert.deepEqual(body.spokenLanguages, ['en', 'de']);
  assert.ok(body.targetLanguages.includes('sv'));
});

test('the remote transcript is returned with its detected language', async () => {
  const { body } = await postRecording();
  assert.deepEqual([body.segments[0].text, body.language], [SENTENCE, 'de']);
});

test('an utterance is sent as 16 kHz WAV with the model and language', async () => {
  await postRecording({ query: '?language=de-AT' });
  const [{ file, model, language }] = mock.state.requests;
  const { sampleRate } = new wavefile.WaveFile(Buffer.from(await file.arrayBuffer())).fmt;
  assert.deepEqual([sampleRate, model, language], [16_000, 'speech-model', 'de']);
});

test('silence is never sent to the server', async () => {
  const { body } = await createClient(relay.url).postAudio(createSilentAudio(5));
  assert.deepEqual([body.code, mock.state.requests], ['no_speech', []]);
});

test('one failed request does not fail the recording', async () => {
  mock.state.transcribe = () => (mock.state.requests.length === 1 ? assert.fail() : SENTENCE);
  assert.equal((await postRecording()).status, 200);
});

test('a poll reports the step and the progress of a transcription', async () => {
  const client = createClient(relay.url);
  const neverResolves = new Promise(() => {});
  mock.state.transcribe = () => (mock.state.requests.length === 1 ? SENTENCE : neverResolves);
  await postRecording(ASYNC_JOB, client);
  await waitUntil(async () => (await client.getJob(JOB_KEY)).body.progress > 0);
  assert.equal((await client.getJob(JOB_KEY)).body.step, 'transcription');
  await client.cancelJob(JOB_KEY);
});

test('a task is reworded by the remote server', async () => {
  mock.state.completeChat = (items) => ({
    items: items.map(({ input }) => ({ input, output: input.toUpperCase() })),
  });
  const { body } = await createClient(relay.url).postStructure();
  assert.match(JSON.parse(body.resultJson).actionItems[0].text, /REVISED BUDGET/);
});
