import { TARGET_LANGUAGES } from '@pocketcue/contract/languages.js';
import { Router } from 'express';
import { MODELS } from '../engines/models/manifest.js';
import { createOverloadedError } from '../failures.js';

export const createHealthRouter = ({ configuration, database, engines }) => {
  const { rewritingServer } = configuration;
  const remoteServers = [configuration.engines.transcriptionServer, rewritingServer];
  const models = [
    ...MODELS.map(({ name }) => name),
    ...remoteServers.filter(Boolean).map(({ model }) => model),
  ];
  const targetLanguages = [
    ...new Set([...TARGET_LANGUAGES, ...(rewritingServer?.languages ?? [])]),
  ];

  return Router().get('/health', async (request, response) => {
    const { isHealthy, spokenLanguages } = engines.getStatus();
    if (!isHealthy) throw createOverloadedError();
    await database.query('SELECT 1');
    response.json({ status: 'ok', models, spokenLanguages, targetLanguages });
  });
};
