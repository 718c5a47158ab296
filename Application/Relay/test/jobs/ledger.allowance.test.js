import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { ASYNC_JOB, createClient, JOB_KEY, spendActions } from '../support/createClient.js';
import { suspendEngine } from '../support/engineProcesses.js';
import { createSilentAudio, MEETING_REQUEST, readSample } from '../support/inputs.js';
import { startRelayPair } from '../support/startTestRelay.js';
import { waitUntil } from '../support/waitUntil.js';

// Already April in Kiritimati, and still March in Pago Pago.
const END_OF_MARCH = new Date('2031-03-31T12:00:00Z');
const KEYED_JOB = { idempotencyKey: JOB_KEY };

let currentTime = END_OF_MARCH;
const { relays, stop } = await startRelayPair({ getCurrentTime: () => currentTime });
after(stop);
beforeEach(() => {
  currentTime = END_OF_MARCH;
});

/** Returns one client for each instance, all for the same new install. */
const createClients = (installId = randomUUID()) =>
  relays.map(({ url }) => createClient(url, { installId }));

const countStatus = (responses, expected) =>
  responses.filter(({ status }) => status === expected).length;

test('a valid result is charged one action', async () => {
  const [client] = createClients();
  const { body } = await client.postStructure();
  assert.deepEqual(body.usage, {
    periodMonth: '2031-03',
    advancedUsed: 1,
    limit: 5,
    unlimited: false,
  });
});

test('50 simultaneous requests across two instances are charged exactly 5', async () => {
  const clients = createClients();
  const responses = await Promise.all(
    Array.from({ length: 50 }, (_, index) => clients[index % 2].postStructure()),
  );
  assert.deepEqual([countStatus(responses, 200), countStatus(responses, 429)], [5, 45]);
  assert.equal(await clients[0].getUsedCount(), 5);
});

test('of two requests at 4 of 5, exactly one succeeds', async () => {
  const clients = createClients();
  await spendActions(clients[0], 4);
  const responses = await Promise.all(clients.map((client) => client.postStructure()));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 429]);
});

test('a running job holds its action until it is cancelled', async (context) => {
  const [first, second] = createClients();
  await spendActions(first, 4);
  await suspendEngine(context, relays[0]);
  await first.postStructure(MEETING_REQUEST, ASYNC_JOB);
  assert.equal((await second.postStructure()).status, 429);
  await first.cancelJob(JOB_KEY);
  assert.equal((await second.postStructure()).status, 200);
});

test('a transcription is not charged', async () => {
  const [client] = createClients();
  assert.equal((await client.postAudio(readSample('meeting.m4a'))).status, 200);
  assert.equal(await client.getUsedCount(), 0);
});

test('a transcription is rejected at the limit, with the usage', async () => {
  const [client] = createClients();
  await spendActions(client, 5);
  const { status, body } = await client.postAudio(createSilentAudio(1));
  assert.deepEqual([status, body.usage.advancedUsed], [429, 5]);
});

test('a retry after a lost response gets the same result at 5 of 5', async () => {
  const [first, second] = createClients();
  await spendActions(first, 4);
  const lostResponse = await first.postStructure(MEETING_REQUEST, KEYED_JOB);
  const { body } = await second.postStructure(MEETING_REQUEST, KEYED_JOB);
  assert.deepEqual(body, lostResponse.body);
  assert.equal(body.usage.advancedUsed, 5);
});

test('simultaneous requests with one key are charged once', async () => {
  const clients = createClients();
  const responses = await Promise.all(
    [...clients, ...clients].map((client) => client.postStructure(MEETING_REQUEST, KEYED_JOB)),
  );
  assert.equal(countStatus(responses, 200), 4);
  assert.equal(await clients[0].getUsedCount(), 1);
});

test('a key cannot be reused for another request', async () => {
  const [client] = createClients();
  await client.postStructure(MEETING_REQUEST, KEYED_JOB);
  const request = { ...MEETING_REQUEST, transcript: 'Tom will order the chairs.' };
  assert.equal((await client.postStructure(request, KEYED_JOB)).status, 400);
});

test('the allowance resets in the next month', async () => {
  const [client] = createClients();
  await spendActions(client, 5);
  currentTime = new Date('2031-04-01T00:00:00Z');
  const { usage } = (await client.postStructure()).body;
  assert.deepEqual([usage.periodMonth, usage.advancedUsed], ['2031-04', 1]);
});

test('changing time zones back and forth earns nothing', async () => {
  const installId = randomUUID();
  const [east, west] = ['Pacific/Kiritimati', 'Pacific/Pago_Pago'].map((timeZone) =>
    createClient(relays[0].url, { installId, headers: { 'X-Time-Zone': timeZone } }),
  );
  await spendActions(east, 5);
  for (const client of [west, east, west]) {
    const { status, body } = await client.postStructure();
    assert.deepEqual([status, body.usage.periodMonth], [429, '2031-04']);
  }
});

test('a job that spans the end of a month costs the next month nothing', async (context) => {
  const [client] = createClients();
  const engine = await suspendEngine(context, relays[0]);
  await client.postStructure(MEETING_REQUEST, ASYNC_JOB);
  currentTime = new Date('2031-04-01T00:00:00Z');
  await client.getUsage();
  engine.resume();
  assert.equal((await client.waitForOutcome(JOB_KEY)).body.usage.advancedUsed, 0);
});

test('a delivered result is refunded twice a month at most', async () => {
  const [client] = createClients();
  const refunds = [];
  for (let index = 0; index < 3; index += 1) {
    await client.postStructure(MEETING_REQUEST, KEYED_JOB);
    refunds.push((await client.cancelJob(JOB_KEY)).body.refunded);
  }
  assert.deepEqual(refunds, [true, true, false]);
  assert.equal(await client.getUsedCount(), 1);
});

test('refunds of undelivered results are not capped', async (context) => {
  const [client] = createClients();
  for (let index = 0; index < 3; index += 1) {
    const engine = await suspendEngine(context, relays[0]);
    await client.postStructure(MEETING_REQUEST, ASYNC_JOB);
    engine.resume();
    await waitUntil(client.getUsedCount);
    assert.equal((await client.cancelJob(JOB_KEY)).body.usage.advancedUsed, 0);
  }
});
