import { runWithClient } from '@pocketcue/relay/db/updateSchema.js';

export const LOCAL_SERVER_URL = 'postgres://localhost/postgres';

const DEVELOPMENT_DATABASE_NAME = 'pocketcue_dev';

/** Returns the URL of the database `name` on the server of `serverUrl`. */
export const getDatabaseUrl = (serverUrl, name) =>
  Object.assign(new URL(serverUrl), { pathname: name }).href;

/** Creates the development database on the local server if it is missing, and returns its URL. */
export const createDevelopmentDatabase = () =>
  runWithClient(LOCAL_SERVER_URL, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      DEVELOPMENT_DATABASE_NAME,
    ]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${DEVELOPMENT_DATABASE_NAME}`);
    return getDatabaseUrl(LOCAL_SERVER_URL, DEVELOPMENT_DATABASE_NAME);
  });
