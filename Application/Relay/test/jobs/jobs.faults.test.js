import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createClient } from '../support/createClient.js';
import { listWorkerPids, suspendEngine, waitForExit } from '../support/engineProcesses.js';
import { createSilentAudio, MEETING_REQUEST } from '../support/inputs.js';
import { startDatabaseProxy } from '../support/startDatabaseProxy.js';
import { startRelayProcess } from '../support/startRelayProcess.js';
import { createTemporaryDirectory } from '../support/startTestRelay.js';
import { createTemporaryDatabase } from '../support/temporaryDatabase.js';
import { waitUntil } from '../support/waitUntil.js';

const CARD_JOB = { idempotencyKey: 'card', isAsync: true };
const AUDIO_JOB = { idempotencyKey: 'audio', isAsync: true };

const database = await createTemporaryDatabase();
const proxy = await startDatabaseProxy(database.url);
const uploadDirectory = await createTemporaryDirectory();
after(() => Promise.all([proxy.stop(), database.drop(), uploadDirectory.remove()]));

const startRelay = async (context, environment) => {
  const relay = await startRelayProcess({
    environment: {
      DATABASE_URL: proxy.url,
      ENGINE_THREADS: '1',
      UPLOAD_DIRECTORY: uploadDirectory.path,
      ...environment,
    },
  });
  context.after(relay.stop);
  return relay;
};

const startCardJob = (client) => client.postStructure(MEETING_REQUEST, CARD_JOB);

const startAudioJob = async (client) => {
  await client.postAudio(createSilentAudio(2), AUDIO_JOB);
  assert.equal((await uploadDirectory.listFiles()).length, 1);
};

/** Starts one job that holds an action and one that holds a file, on a suspended engine. */
const startBothJobs = async (context, relay) => {
  const client = createClient(relay.url);
  await suspendEngine(context, relay);
  await startCardJob(client);
  await startAudioJob(client);
  return client;
};

const expireLeases = () => database.query(`UPDATE jobs SET lease_expires_at = '-infinity'`);

/** No file remains, and all five actions can be spent: neither a charge nor a reservation does. */
const assertRecovered = async (client) => {
  await waitUntil(async () => (await uploadDirectory.listFiles()).length === 0);
  const responses = await Promise.all([1, 2, 3, 4, 5].map(() => client.postStructure()));
  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 200, 200, 200, 200],
  );
};

test('a cancellation leaves no charge and no file', async (context) => {
  const client = await startBothJobs(context, await startRelay(context));
  await Promise.all([client.cancelJob('card'), client.cancelJob('audio')]);
  await assertRecovered(client);
});

test('a crashed engine leaves no charge and no file', async (context) => {
  const relay = await startRelay(context);
  const client = createClient(relay.url);
  for (const [step, key, startJob] of [
    ['structuring', 'card', startCardJob],
    ['transcription', 'audio', startAudioJob],
  ]) {
    const engine = await suspendEngine(context, relay, step);
    await startJob(client);
    process.kill(engine.pid, 'SIGKILL');
    assert.equal((await client.waitForOutcome(key)).body.code, 'internal_error');
  }
  await assertRecovered(client);
});

test('a timeout leaves no charge and no file', async (context) => {
  const relay = await startRelay(context, { LONG_JOB_TIMEOUT_SECONDS: '0' });
  const client = createClient(relay.url);
  const longRequest = { ...MEETING_REQUEST, transcript: MEETING_REQUEST.transcript.repeat(1000) };
  await suspendEngine(context, relay);
  assert.equal((await client.postStructure(longRequest)).status, 504);
  await suspendEngine(context, relay, 'transcription');
  assert.equal((await client.postAudio(createSilentAudio(600))).status, 504);
  await assertRecovered(client);
});

test('a killed relay leaves no charge and no file', async (context) => {
  const killedRelay = await startRelay(context);
  const { installId } = await startBothJobs(context, killedRelay);
  process.kill(killedRelay.pid, 'SIGKILL');
  await waitUntil(async () => (await uploadDirectory.listFiles()).length === 0);

  const client = createClient((await startRelay(context)).url, { installId });
  await expireLeases();
  assert.equal((await client.getJob('card')).body.code, 'internal_error');
  await assertRecovered(client);
});

test('a restart removes the files of a relay that was killed with its workers', async (context) => {
  const killedRelay = await startRelay(context);
  await startBothJobs(context, killedRelay);
  process.kill(killedRelay.pid, 'SIGSTOP');
  for (const pid of listWorkerPids(killedRelay, 'inspection')) process.kill(pid, 'SIGKILL');
  process.kill(killedRelay.pid, 'SIGKILL');
  await waitForExit(killedRelay.pid);
  assert.equal((await uploadDirectory.listFiles()).length, 1);

  await startRelay(context);
  assert.deepEqual(await uploadDirectory.listFiles(), []);
});

test('a database restart that outlasts the lease leaves no charge and no file', async (context) => {
  const relay = await startRelay(context);
  const client = await startBothJobs(context, relay);
  const otherRelay = await startRelay(context, { DATABASE_URL: database.url });
  proxy.setAvailable(false);
  assert.equal((await client.sendRequest('GET', '/health')).status, 503);
  await expireLeases();
  await createClient(otherRelay.url, { installId: client.installId }).getJob('card');

  proxy.setAvailable(true);
  assert.equal((await client.waitForOutcome('card')).body.code, 'internal_error');
  await assertRecovered(client);
});

test('a job that ends during a short database restart is charged once', async (context) => {
  const relay = await startRelay(context, { LEASE_SECONDS: '600' });
  const client = createClient(relay.url);
  const engine = await suspendEngine(context, relay);
  await startCardJob(client);
  await startAudioJob(client);
  proxy.setAvailable(false);
  engine.resume();
  await waitUntil(async () => (await uploadDirectory.listFiles()).length === 0);

  proxy.setAvailable(true);
  const { status, body } = await client.waitForOutcome('card');
  assert.deepEqual([status, body.usage.advancedUsed], [200, 1]);
});
