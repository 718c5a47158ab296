import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createClient } from '../support/createClient.js';
import { startTestRelay } from '../support/startTestRelay.js';

const relay = await startTestRelay({
  environment: {
    TRUSTED_PROXY_COUNT: '1',
    INSTALL_REQUESTS_PER_MINUTE: '3',
    INSTALL_POSTS_PER_MINUTE: '1',
    ADDRESS_REQUESTS_PER_MINUTE: '5',
    METRICS_TOKEN: 'scraper-token',
  },
});
after(relay.stop);

const createClientAt = (address) =>
  createClient(relay.url, { headers: { 'X-Forwarded-For': address } });

const listUsageStatuses = async (clients) => {
  const statuses = [];
  for (const client of clients) statuses.push((await client.sendRequest('GET', '/usage')).status);
  return statuses;
};

test('an install past its rate is rejected while its neighbor is served', async () => {
  const clients = [...Array(4).fill(createClientAt('192.0.2.1')), createClientAt('192.0.2.1')];
  assert.deepEqual(await listUsageStatuses(clients), [200, 200, 200, 503, 200]);
});

test('an address past its rate is rejected whatever install ID it sends', async () => {
  const clients = Array.from({ length: 6 }, () => createClientAt('192.0.2.2'));
  assert.deepEqual(await listUsageStatuses(clients), [200, 200, 200, 200, 200, 503]);
});

test('an address that the client prepends to X-Forwarded-For is ignored', async () => {
  const clients = [1, 2, 3, 4, 5, 6].map((host) => createClientAt(`198.51.100.${host}, 192.0.2.3`));
  assert.equal((await listUsageStatuses(clients)).at(-1), 503);
});

test('an exceeded POST rate is a 503 with Retry-After', async () => {
  const client = createClientAt('192.0.2.4');
  await client.postReceipt('ios', 'receipt');
  const { status, headers } = await client.postStructure();
  assert.equal(status, 503);
  assert.ok(Number(headers.get('Retry-After')) > 0);
});

test('metrics count finished jobs by kind and outcome', async () => {
  await createClientAt('192.0.2.5').postStructure();
  const headers = { Authorization: 'Bearer scraper-token' };
  const response = await fetch(`${relay.url}/metrics`, { headers });
  assert.match(
    await response.text(),
    /^pocketcue_job_duration_seconds_count\{kind="meeting",outcome="succeeded"\} 1$/m,
  );
});

test('metrics require the configured token', async () => {
  assert.equal((await fetch(`${relay.url}/metrics`)).status, 401);
});
