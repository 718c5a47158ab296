import path from 'node:path';
import pg from 'pg';
import Postgrator from 'postgrator';
import { getConnectionOptions } from './createDatabase.js';

const MIGRATION_LOCK_ID = 7_041_001;
const MIGRATION_PATTERN = `${import.meta.dirname.replaceAll(path.sep, '/')}/migrations/*.sql`;

/** Calls `work` with a dedicated pg client. A connection failure rejects with a one-line error. */
export const runWithClient = async (databaseUrl, work) => {
  const client = new pg.Client(getConnectionOptions(databaseUrl));
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} ` +
        `(${error.message || error.code}); start it or set DATABASE_URL`,
      { cause: error },
    );
  }
  try {
    return await work(client);
  } finally {
    await client.end();
  }
};

/** Applies pending migrations in one transaction. Instances that start together take turns. */
export const updateSchema = (databaseUrl) =>
  runWithClient(databaseUrl, async (client) => {
    const postgrator = new Postgrator({
      driver: 'pg',
      migrationPattern: MIGRATION_PATTERN,
      newline: 'LF',
      execQuery: (text) => client.query(text),
    });
    await client.query('BEGIN');
    await client.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK_ID]);
    await postgrator.migrate();
    await client.query('COMMIT');
  });
