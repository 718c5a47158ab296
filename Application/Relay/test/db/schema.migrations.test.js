import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { updateSchema } from '../../db/updateSchema.js';
import { createClient } from '../support/createClient.js';
import { startTestRelay } from '../support/startTestRelay.js';
import { createTemporaryDatabase } from '../support/temporaryDatabase.js';

// The install whose requests made the rows of the fixture.
const FIXTURE_INSTALL_ID = '6f1d0c52-8a3e-4b7f-9c21-5d4e3b2a1f00';
const FIXTURE_TIME = new Date('2027-01-08T12:00:00Z');

test('instances that start together apply each migration once', async (context) => {
  const database = await createTemporaryDatabase();
  context.after(database.drop);
  await Promise.all(Array.from({ length: 6 }, () => updateSchema(database.url)));

  const applied = await database.query('SELECT FROM schemaversion WHERE version > 0');
  assert.equal(applied.length, readdirSync(new URL('../../db/migrations', import.meta.url)).length);
});

test('a database written by version 1.0.0 keeps its result, usage and subscription', async (context) => {
  const database = await createTemporaryDatabase();
  await database.query(readFileSync(new URL('fixtures/relay-1.0.0.sql', import.meta.url), 'utf8'));
  // Without this, the cleanup would delete the result for its age.
  await database.query('UPDATE jobs SET created_at = now()');
  const relay = await startTestRelay({
    environment: { DATABASE_URL: database.url },
    getCurrentTime: () => FIXTURE_TIME,
  });
  context.after(() => relay.stop().then(database.drop));

  const client = createClient(relay.url, { installId: FIXTURE_INSTALL_ID });
  const { resultJson, usage } = (await client.getJob('fixture-key')).body;
  assert.equal(JSON.parse(resultJson).actionItems[0].owner, 'Maria');
  assert.deepEqual(usage, { periodMonth: '2027-01', advancedUsed: 1, limit: 5, unlimited: true });
});
