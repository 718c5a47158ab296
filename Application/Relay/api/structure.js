import { MAX_IMAGE_BYTES, MAX_IMAGE_COUNT } from '@pocketcue/contract/limits.js';
import { Router } from 'express';
import { rewriteCard } from '../engines/remote/rewriteCard.js';
import { createBodyReader } from './createBodyReader.js';
import { submitJob } from './jobResponses.js';
import { assertBodyInstallId } from './middleware/identifyInstall.js';

// Base64 with line breaks, plus the other fields.
const ENCODING_OVERHEAD = 1.4;
const MAX_BODY_BYTES = MAX_IMAGE_COUNT * MAX_IMAGE_BYTES * ENCODING_OVERHEAD;
const MEMORY_CAPACITY_BYTES = 1024 ** 3;

export const createStructureRouter = (dependencies) => {
  const { configuration, engines, logger } = dependencies;
  const readBody = createBodyReader({
    maxBytes: MAX_BODY_BYTES,
    capacityBytes: MEMORY_CAPACITY_BYTES,
  });

  const inspectRequest = async (request, response) => {
    const chunks = [];
    for await (const chunk of readBody(request, response)) chunks.push(chunk);
    return engines.inspectInput('inspectStructureBody', Buffer.concat(chunks));
  };

  return Router().post('/structure', async (request, response) => {
    const { install } = request;
    const { installId, parameters, fingerprint, size } = await inspectRequest(request, response);
    assertBodyInstallId(install, installId);

    const { images, pdf, capturedOn = install.today, ...cardOptions } = parameters;
    const { type, language, sourceLanguage } = cardOptions;
    const engineTask = engines.createTask({ size, install }, async (runStep) => {
      const pages = (images || pdf) && (await runStep('ocr', { images, pdf, sourceLanguage }));
      return runStep('structuring', { ...cardOptions, capturedOn, pages });
    });
    const run = async ({ signal, onProgress }) => {
      const card = await engineTask.run({ signal, onProgress });
      const server = configuration.rewritingServer;
      const result = server
        ? await rewriteCard(card, { type, language, server, signal, logger })
        : card;
      return { resultJson: JSON.stringify(result) };
    };

    const task = { ...engineTask, run, kind: type, isBillable: true, fingerprint };
    await submitJob(dependencies, request, response, task);
  });
};
