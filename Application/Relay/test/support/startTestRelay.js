import { mkdtemp, readdir, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { readConfiguration } from '../../configuration.js';
import { createLogger } from '../../logger.js';
import { startRelay } from '../../startRelay.js';
import { createTemporaryDatabase } from './temporaryDatabase.js';

export const createTemporaryDirectory = async () => {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'pocketcue-test-'));
  return {
    path: directory,
    listFiles: () => readdir(directory),
    remove: () => rm(directory, { recursive: true, force: true }),
  };
};

/**
 * Starts a relay with real engines in this process, so that a test can inject `dependencies` such
 * as the clock. It gets a temporary database unless `environment` sets DATABASE_URL.
 */
export const startTestRelay = async ({ environment = {}, ...dependencies } = {}) => {
  const database = environment.DATABASE_URL ? null : await createTemporaryDatabase();
  const uploadDirectory = await createTemporaryDirectory();
  const logEntries = [];
  const configuration = readConfiguration({
    DATABASE_URL: database?.url,
    ENGINE_THREADS: '1',
    LISTEN_ADDRESS: '127.0.0.1',
    MODEL_DIRECTORY: process.env.MODEL_DIRECTORY,
    PORT: '0',
    SHUTDOWN_TIMEOUT_SECONDS: '0',
    UPLOAD_DIRECTORY: uploadDirectory.path,
    ...environment,
  });
  const logger = createLogger('debug', { write: (line) => logEntries.push(JSON.parse(line)) });
  const { port, close } = await startRelay(configuration, { logger, ...dependencies });

  return {
    url: `http://127.0.0.1:${port}`,
    database,
    logEntries,
    listUploads: uploadDirectory.listFiles,
    stop: async () => {
      await close();
      await Promise.all([database?.drop(), uploadDirectory.remove()]);
    },
  };
};

/** Starts two instances on one database. */
export const startRelayPair = async (options = {}) => {
  const database = await createTemporaryDatabase();
  const environment = { ...options.environment, DATABASE_URL: database.url };
  const relays = await Promise.all([1, 2].map(() => startTestRelay({ ...options, environment })));
  const stop = async () => {
    await Promise.all(relays.map((relay) => relay.stop()));
    await database.drop();
  };
  return { relays, database, stop };
};
