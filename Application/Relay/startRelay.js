import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import { createApp } from './api/createApp.js';
import { createDatabase } from './db/createDatabase.js';
import { updateSchema } from './db/updateSchema.js';
import { createEngines } from './engines/workers/createEngines.js';
import { createJobRunner } from './jobs/createJobRunner.js';
import { createLedger } from './jobs/createLedger.js';
import { startCleanup } from './jobs/startCleanup.js';
import { createLogger } from './logger.js';
import { createMetrics } from './metrics.js';
import { APPLE_ROOT_FINGERPRINT } from './receipts/appStore.js';
import { createEntitlements } from './receipts/createEntitlements.js';
import { GOOGLE_PLAY_URL, loadGooglePlayVerifier } from './receipts/googlePlay.js';

// Node's default of 5 minutes would cut a two-hour recording on a slow mobile connection.
const REQUEST_TIMEOUT_MS = 30 * 60_000;
// Longer than the 60 s idle timeout of common load balancers, which must close first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const RESPONSE_FLUSH_TIMEOUT_MS = 500;

const listen = async (app, { port, listenAddress }) => {
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    app,
  );
  try {
    await once(server.listen(port, listenAddress), 'listening');
    return server;
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is already in use; stop the other process or set PORT`, {
      cause: error,
    });
  }
};

/**
 * Builds the relay and resolves to {port, close} once it is healthy. The second argument holds
 * the dependencies that the development entry point and the tests replace.
 */
export const startRelay = async (
  configuration,
  {
    appStoreRootFingerprint = APPLE_ROOT_FINGERPRINT,
    googlePlayUrl = GOOGLE_PLAY_URL,
    getCurrentTime = () => new Date(),
    logger = createLogger(configuration.logLevel),
    wrapApp = (app) => app,
  } = {},
) => {
  const metrics = createMetrics();
  const database = createDatabase(configuration.databaseUrl, logger);
  const context = { configuration, database, logger, metrics, getCurrentTime };
  const verifyGooglePlayToken = await loadGooglePlayVerifier({ ...context, googlePlayUrl });
  await updateSchema(configuration.databaseUrl);

  const engines = createEngines(context);
  const ledger = createLedger(context);
  const jobs = createJobRunner({ ...context, ledger });
  const entitlements = createEntitlements({
    ...context,
    appStoreRootFingerprint,
    verifyGooglePlayToken,
  });
  const stopCleanup = await startCleanup({ ...context, ledger });
  const app = createApp({ ...context, engines, ledger, jobs, entitlements });
  const server = await listen(wrapApp(app), configuration);
  await engines.waitUntilReady();

  const close = async () => {
    logger.info('Relay is shutting down');
    const serverClosed = once(server.close(), 'close');
    stopCleanup();
    await jobs.close(configuration.shutdownTimeoutMs);
    await Promise.race([serverClosed, delay(RESPONSE_FLUSH_TIMEOUT_MS)]);
    server.closeAllConnections();
    await engines.close();
    await database.close();
  };

  const { port } = server.address();
  logger.info({ port }, 'Relay is ready');
  return { port, close };
};
