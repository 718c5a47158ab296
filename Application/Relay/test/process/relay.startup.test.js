import assert from 'node:assert/strict';
import { test } from 'node:test';
import express from 'express';
import { createClient } from '../support/createClient.js';
import { listWorkerPids, suspendEngine } from '../support/engineProcesses.js';
import { startMockServer } from '../support/startMockServer.js';
import { startRelayProcess } from '../support/startRelayProcess.js';
import { createTemporaryDirectory } from '../support/startTestRelay.js';
import { waitUntil } from '../support/waitUntil.js';

const assertOneLineFailure = (environment, text) =>
  assert.rejects(startRelayProcess({ environment }), {
    exitCode: 1,
    message: new RegExp(`^.*${text}.*\n$`),
  });

test('a missing DATABASE_URL is reported in one line', () =>
  assertOneLineFailure({ DATABASE_URL: '' }, 'DATABASE_URL'));

test('an unreachable PostgreSQL is reported in one line', async () => {
  const server = await startMockServer(express());
  server.stop();
  const DATABASE_URL = `postgres://${new URL(server.url).host}/pocketcue`;
  await assertOneLineFailure({ DATABASE_URL }, 'Cannot connect to PostgreSQL');
});

test('a port in use is reported in one line', async (context) => {
  const server = await startMockServer(express());
  context.after(server.stop);
  const { port } = new URL(server.url);
  await assertOneLineFailure({ PORT: port }, `Port ${port} is already in use`);
});

test('missing models are reported in one line', async (context) => {
  const directory = await createTemporaryDirectory();
  context.after(directory.remove);
  await assertOneLineFailure({ MODEL_DIRECTORY: directory.path }, 'Cannot load the engines');
});

test('a sandbox-store receipt is accepted in development only', async (context) => {
  const relays = await Promise.all(
    [true, false].map((hasSandboxStore) => startRelayProcess({ hasSandboxStore })),
  );
  relays.forEach((relay) => context.after(relay.stop));
  const [development, production] = relays.map(({ url }) => createClient(url));

  const { platform, receipt } = (await development.postJson('/sandbox-store/receipts', {})).body;
  assert.equal((await development.postReceipt(platform, receipt)).body.active, true);
  assert.equal((await production.postReceipt(platform, receipt)).body.active, false);
});

/** Sends SIGTERM while a synchronous request waits on a suspended engine. */
const stopDuringJob = async (context, environment) => {
  const relay = await startRelayProcess({ environment });
  const engine = await suspendEngine(context, relay);
  const client = createClient(relay.url);
  const response = client.postStructure();
  await waitUntil(async () =>
    (await client.sendRequest('GET', '/metrics')).body.includes('state="running"} 1'),
  );
  const exitCode = relay.stop();
  await waitUntil(() => relay.logEntries.some(({ msg }) => msg === 'Relay is shutting down'));
  return { relay, engine, response, exitCode };
};

test('a shutdown lets a running job finish', async (context) => {
  const shutdown = await stopDuringJob(context, { SHUTDOWN_TIMEOUT_SECONDS: '600' });
  shutdown.engine.resume();
  assert.equal((await shutdown.response).status, 200);
  assert.equal(await shutdown.exitCode, 0);
});

test('a shutdown past its timeout fails the job and ends the workers', async (context) => {
  const shutdown = await stopDuringJob(context, { SHUTDOWN_TIMEOUT_SECONDS: '0' });
  assert.equal((await shutdown.response).body.code, 'internal_error');
  assert.equal(await shutdown.exitCode, 0);
  assert.deepEqual(listWorkerPids(shutdown.relay, 'structuring'), []);
});
