import { MAX_AUDIO_BYTES } from '@pocketcue/contract/limits.js';
import { transcribeQuerySchema } from '@pocketcue/contract/requests.js';
import { Router } from 'express';
import { saveUpload } from '../jobs/uploadFiles.js';
import { createBodyReader } from './createBodyReader.js';
import { submitJob } from './jobResponses.js';
import { parseRequest } from './parseRequest.js';

const DISK_CAPACITY_BYTES = 2 * 1024 ** 3;

export const createTranscribeRouter = (dependencies) => {
  const { configuration, engines, ledger } = dependencies;
  const readBody = createBodyReader({
    maxBytes: MAX_AUDIO_BYTES,
    capacityBytes: DISK_CAPACITY_BYTES,
  });

  const measureDuration = async (upload) => {
    try {
      return await engines.inspectInput('getAudioDuration', upload.filePath);
    } catch (error) {
      await upload.remove();
      throw error;
    }
  };

  return Router().post('/transcribe', async (request, response) => {
    const { install } = request;
    const { language } = parseRequest(transcribeQuerySchema, request.query);
    await ledger.checkAllowance(install, request.get('Idempotency-Key'));

    const upload = await saveUpload(configuration.uploadDirectory, readBody(request, response));
    const durationSeconds = await measureDuration(upload);
    const size = { byteCount: upload.byteCount, durationSeconds };
    const engineTask = engines.createTask({ size, install }, (runStep) =>
      runStep('transcription', { audioPath: upload.filePath, language, durationSeconds }),
    );

    await submitJob(dependencies, request, response, {
      ...engineTask,
      kind: 'transcription',
      isBillable: false,
      fingerprint: JSON.stringify([upload.checksum, language]),
      dispose: upload.remove,
    });
  });
};
