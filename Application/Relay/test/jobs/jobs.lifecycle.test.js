import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { jobProgressSchema } from '@pocketcue/contract/responses.js';
import { ASYNC_JOB, createClient, JOB_KEY } from '../support/createClient.js';
import { suspendEngine, waitForExit } from '../support/engineProcesses.js';
import { createSilentAudio, MEETING_REQUEST } from '../support/inputs.js';
import { startRelayPair } from '../support/startTestRelay.js';
import { waitUntil } from '../support/waitUntil.js';

const { relays, database, stop } = await startRelayPair({ environment: { MAX_QUEUED_JOBS: '1' } });
const [relay, otherRelay] = relays;
after(stop);

const connectToOtherRelay = ({ installId }) => createClient(otherRelay.url, { installId });

const startSuspendedJob = async (context) => {
  const client = createClient(relay.url);
  const engine = await suspendEngine(context, relay);
  const response = await client.postStructure(MEETING_REQUEST, ASYNC_JOB);
  context.after(() => client.waitForOutcome(JOB_KEY));
  return { client, engine, response };
};

const completeJob = async () => {
  const client = createClient(relay.url);
  await client.postStructure(MEETING_REQUEST, { idempotencyKey: JOB_KEY });
  return client;
};

test('another instance reports progress at the Location of a 202', async (context) => {
  const { client, response } = await startSuspendedJob(context);
  const location = response.headers.get('Location');
  const pollJob = () => connectToOtherRelay(client).sendRequest('GET', location);
  await waitUntil(async () => (await pollJob()).body.step !== 'queued');
  const { status, body } = await pollJob();
  assert.deepEqual([response.status, status], [202, 202]);
  assert.deepEqual(jobProgressSchema.parse(body), { step: 'structuring', progress: 0 });
});

test('another instance delivers the result by idempotency key', async (context) => {
  const { client, engine } = await startSuspendedJob(context);
  engine.resume();
  const { body } = await connectToOtherRelay(client).waitForOutcome(JOB_KEY);
  assert.match(body.resultJson, /revised budget/);
});

test('one install can neither read nor cancel the job of another', async (context) => {
  const { response } = await startSuspendedJob(context);
  const otherInstall = createClient(relay.url);
  for (const path of [response.headers.get('Location'), `/jobs/${JOB_KEY}`]) {
    assert.equal((await otherInstall.sendRequest('GET', path)).status, 404);
    assert.equal((await otherInstall.sendRequest('DELETE', path)).status, 404);
  }
});

test('a poll of a failed job gives its error', async () => {
  const client = createClient(relay.url);
  await client.postAudio(createSilentAudio(2), ASYNC_JOB);
  const { status, body } = await client.waitForOutcome(JOB_KEY);
  assert.deepEqual([status, body.code], [422, 'no_speech']);
});

test('the key of a failed job can be used again', async () => {
  const client = createClient(relay.url);
  await client.postAudio(createSilentAudio(2), { idempotencyKey: JOB_KEY });
  const { status } = await client.postStructure(MEETING_REQUEST, { idempotencyKey: JOB_KEY });
  assert.equal(status, 200);
});

test('a cancellation on another instance kills the engine', async (context) => {
  const { client, engine } = await startSuspendedJob(context);
  const { body } = await connectToOtherRelay(client).cancelJob(JOB_KEY);
  await waitForExit(engine.pid);
  assert.equal(body.refunded, true);
});

test('closing a synchronous request without a key cancels its job', async (context) => {
  const client = createClient(relay.url);
  const engine = await suspendEngine(context, relay);
  const controller = new AbortController();
  const request = client.postStructure(MEETING_REQUEST, { signal: controller.signal });
  await waitUntil(async () => (await database.query(`SELECT FROM jobs WHERE outcome IS NULL`))[0]);
  controller.abort();
  await assert.rejects(request);
  await waitForExit(engine.pid);
  assert.equal(await client.getUsedCount(), 0);
});

test('a full queue gives a 503 with Retry-After', async (context) => {
  const { client } = await startSuspendedJob(context);
  await client.postStructure(MEETING_REQUEST, { idempotencyKey: 'queued', isAsync: true });
  const { status, headers } = await client.postStructure();
  await client.cancelJob('queued');
  assert.deepEqual([status, headers.get('Retry-After')], [503, '5']);
});

test('a short job finishes while a two-hour recording is being transcribed', async (context) => {
  const student = createClient(relay.url);
  await suspendEngine(context, relay, 'transcription');
  await student.postAudio(createSilentAudio(7200), ASYNC_JOB);
  assert.equal((await createClient(relay.url).postStructure()).status, 200);
  assert.equal((await student.getJob(JOB_KEY)).status, 202);
  await student.cancelJob(JOB_KEY);
});

test('a released result is gone and stays charged', async () => {
  const client = await completeJob();
  await client.sendRequest('DELETE', `/jobs/${JOB_KEY}/result`);
  assert.equal((await client.getJob(JOB_KEY)).status, 404);
  assert.equal(await client.getUsedCount(), 1);
});

test('erasing removes the results of the install and keeps its usage', async () => {
  const client = await completeJob();
  await client.sendRequest('DELETE', '/jobs');
  assert.equal((await client.getJob(JOB_KEY)).status, 404);
  assert.equal(await client.getUsedCount(), 1);
});

test('erasing leaves the results of other installs', async () => {
  const client = await completeJob();
  await createClient(relay.url).sendRequest('DELETE', '/jobs');
  assert.equal((await client.getJob(JOB_KEY)).status, 200);
});
