import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { after, test } from 'node:test';
import { decryptForInstall, encryptForInstall, hashInstallId } from '../../jobs/installKeys.js';
import { createLogger } from '../../logger.js';
import { ASYNC_JOB, createClient, JOB_KEY } from '../support/createClient.js';
import { suspendEngine } from '../support/engineProcesses.js';
import { MEETING_REQUEST, readSample } from '../support/inputs.js';
import { startTestRelay } from '../support/startTestRelay.js';
import { waitUntil } from '../support/waitUntil.js';

const relay = await startTestRelay();
after(relay.stop);

/** Stores a result and returns the strings that must not appear in a table or a log. */
const storeResult = async () => {
  const client = createClient(relay.url);
  await client.postStructure(MEETING_REQUEST, ASYNC_JOB);
  assert.match((await client.waitForOutcome(JOB_KEY)).body.resultJson, /budget/);
  return ['budget', 'Maria', JOB_KEY, '127.0.0.1', client.installId];
};

const dumpTables = async () => {
  const { query } = relay.database;
  const tables = await query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const dumps = tables.map(({ tablename }) => query(`SELECT ${tablename}::text FROM ${tablename}`));
  return JSON.stringify(await Promise.all(dumps));
};

test('a database dump holds no content and no install ID', async () => {
  const encodings = (await storeResult()).flatMap((text) => [
    text,
    text.replaceAll('-', ''),
    Buffer.from(text).toString('hex'),
  ]);
  const dump = await dumpTables();
  assert.match(dump, /succeeded/);
  assert.deepEqual(
    encodings.filter((text) => dump.includes(text)),
    [],
  );
});

test('the logs hold no content, install ID or address', async () => {
  const secrets = await storeResult();
  const logs = JSON.stringify(relay.logEntries);
  assert.match(logs, /Job finished/);
  assert.deepEqual(
    secrets.filter((text) => logs.includes(text)),
    [],
  );
});

test('a logged error omits its message and that of its cause', () => {
  const lines = [];
  const error = new Error('secret\n    at secret', { cause: new SyntaxError('secret') });
  createLogger('info', { write: (line) => lines.push(line) }).error({ error }, 'Job failed');
  assert.match(lines[0], /SyntaxError/);
  assert.doesNotMatch(lines[0], /secret/);
});

test('a result cannot be decrypted with another install ID', () => {
  const encrypted = encryptForInstall(randomUUID(), { result: 'text' });
  assert.throws(() => decryptForInstall(randomUUID(), encrypted));
});

test('the audio is gone when its transcript is delivered', async () => {
  const { status } = await createClient(relay.url).postAudio(readSample('meeting.m4a'));
  assert.deepEqual([status, await relay.listUploads()], [200, []]);
});

test('an aborted upload leaves no file', async () => {
  const request = createRequest(`${relay.url}/transcribe`, {
    method: 'POST',
    headers: { 'X-Install-Id': randomUUID() },
  });
  request.write(Buffer.alloc(1000));
  await waitUntil(async () => (await relay.listUploads()).length === 1);
  await once(request.destroy(), 'error');
  assert.ok(await waitUntil(async () => (await relay.listUploads()).length === 0));
});

test('a result that has no key is not kept after its response', async () => {
  const client = createClient(relay.url);
  await client.postStructure();
  const listJobs = () =>
    relay.database.query('SELECT FROM jobs WHERE install_hash = $1', [
      hashInstallId(client.installId),
    ]);
  await waitUntil(async () => (await listJobs()).length === 0);
  assert.equal(await client.getUsedCount(), 1);
});

test('a result that is not collected in 24 hours is deleted and refunded', async (context) => {
  const client = createClient(relay.url);
  const engine = await suspendEngine(context, relay);
  await client.postStructure(MEETING_REQUEST, ASYNC_JOB);
  engine.resume();
  await waitUntil(client.getUsedCount);
  await relay.database.query(`UPDATE jobs SET created_at = now() - interval '24 hours'`);

  // An instance runs the cleanup when it starts.
  const otherRelay = await startTestRelay({ environment: { DATABASE_URL: relay.database.url } });
  context.after(otherRelay.stop);
  await waitUntil(async () => (await client.getUsedCount()) === 0);
  assert.equal((await client.getJob(JOB_KEY)).status, 404);
});
