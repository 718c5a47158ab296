import os from 'node:os';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { createOverloadedError } from '../failures.js';

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 10_000;

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57)/;

/** Returns pg's options for `databaseUrl`. As in psql, the user defaults to the OS account. */
export const getConnectionOptions = (databaseUrl) => {
  const options = parseIntoClientConfig(databaseUrl);
  return {
    ...options,
    user: options.user || process.env.PGUSER || os.userInfo().username,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  };
};

const rethrowDatabaseError = (error) => {
  const isOutage = !(error instanceof pg.DatabaseError) || OUTAGE_SQLSTATE_PATTERN.test(error.code);
  throw isOutage ? createOverloadedError(error) : error;
};

const createQueryFunction = (client) => async (text, values) =>
  (await client.query(text, values).catch(rethrowDatabaseError)).rows;

/**
 * Returns {query, runTransaction, close}. `query` resolves to rows, and an outage rejects with an
 * `overloaded` RelayError. The stores take this object or a transaction as `connection`.
 */
export const createDatabase = (databaseUrl, logger) => {
  const connectionPool = new pg.Pool({
    ...getConnectionOptions(databaseUrl),
    query_timeout: QUERY_TIMEOUT_MS,
    // Frees the row locks of an instance that lost its network in a transaction.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });
  const logConnectionError = (error) => logger.warn({ error }, 'Database connection lost');
  connectionPool.on('error', logConnectionError);

  const runTransaction = async (work) => {
    const client = await connectionPool.connect().catch(rethrowDatabaseError);
    const query = createQueryFunction(client);
    let rollbackError;
    client.on('error', logConnectionError);
    try {
      await query('BEGIN');
      const result = await work({ query });
      await query('COMMIT');
      return result;
    } catch (error) {
      await query('ROLLBACK').catch((reason) => (rollbackError = reason));
      throw error;
    } finally {
      client.off('error', logConnectionError);
      // With an error, the pool destroys the connection instead of reusing it.
      client.release(rollbackError);
    }
  };

  return {
    query: createQueryFunction(connectionPool),
    runTransaction,
    close: () => connectionPool.end(),
  };
};
