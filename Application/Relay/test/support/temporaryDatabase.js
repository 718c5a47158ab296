import { randomBytes } from 'node:crypto';
import { getDatabaseUrl, LOCAL_SERVER_URL } from '@pocketcue/dev/relay/localDatabase.js';
import dotenv from 'dotenv';
import { runWithClient } from '../../db/updateSchema.js';

// Only DATABASE_URL is taken from .env; its other settings must not change the relay under test.
const { parsed: dotenvSettings } = dotenv.config({
  path: new URL('../../../../.env', import.meta.url),
  processEnv: {},
  quiet: true,
});

const runQuery = (databaseUrl, text, values) =>
  runWithClient(databaseUrl, async (client) => (await client.query(text, values)).rows);

/** Creates an empty database on the server of DATABASE_URL, by default the local one. */
export const createTemporaryDatabase = async () => {
  const serverUrl = process.env.DATABASE_URL || dotenvSettings.DATABASE_URL || LOCAL_SERVER_URL;
  const name = `pocketcue_test_${randomBytes(8).toString('hex')}`;
  const url = getDatabaseUrl(serverUrl, name);
  await runQuery(serverUrl, `CREATE DATABASE ${name} TEMPLATE template0`);
  return {
    url,
    query: (text, values) => runQuery(url, text, values),
    drop: () => runQuery(serverUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
};
