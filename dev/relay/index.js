import { readConfiguration } from '@pocketcue/relay/configuration.js';
import { runUntilSignal } from '@pocketcue/relay/runUntilSignal.js';
import { startRelay } from '@pocketcue/relay/startRelay.js';
import cors from 'cors';
import { config as loadDotenv } from 'dotenv';
import express from 'express';
import { createDevelopmentDatabase } from './localDatabase.js';
import { createSandboxStoreRouter } from './sandboxStore.js';
import { createSigningChain } from './signingChain.js';

loadDotenv({ quiet: true });

await runUntilSignal(async () => {
  const configuration = readConfiguration({
    SHUTDOWN_TIMEOUT_SECONDS: '0',
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || (await createDevelopmentDatabase()),
  });
  const signingChain = await createSigningChain();

  return startRelay(configuration, {
    appStoreRootFingerprint: signingChain.rootFingerprint,
    wrapApp: (app) =>
      express()
        .disable('etag')
        .use(cors({ exposedHeaders: ['Location', 'Retry-After'] }))
        .use(createSandboxStoreRouter(signingChain))
        .use(app),
  });
});
