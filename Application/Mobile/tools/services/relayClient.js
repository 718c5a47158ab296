import { HTTP_STATUS_BY_ERROR_CODE, RelayError } from '@pocketcue/contract/errors.js';
import {
  entitlementSchema,
  healthSchema,
  structureResponseSchema,
  transcriptionSchema,
  usageSchema,
} from '@pocketcue/contract/responses.js';
import { z } from 'zod';
import { getFileExtension } from '../rules/mediaPaths';
import {
  createResponseError,
  parseResponse,
  sendFile,
  sendRequest,
  sendWithRetries,
} from './relayHttp';
import { waitForJob } from './relayJobs';

const NO_CONTENT = 204;
const POLL_WAIT_SECONDS = 1;

const AUDIO_CONTENT_TYPES = {
  aac: 'audio/aac',
  flac: 'audio/flac',
  m4a: 'audio/mp4',
  mp3: 'audio/mpeg',
  ogg: 'audio/ogg',
  opus: 'audio/ogg',
  wav: 'audio/wav',
  webm: 'audio/webm',
};

const cancellationSchema = z.object({ usage: usageSchema });

const buildHeaders = ({ installId, timeZone }, headers) => ({
  'X-Install-Id': installId,
  'X-Time-Zone': timeZone,
  ...headers,
});

const buildJobHeaders = ({ idempotencyKey }) => ({
  'Idempotency-Key': idempotencyKey,
  Prefer: 'respond-async',
});

const isNotFound = (response) => response.status === HTTP_STATUS_BY_ERROR_CODE.not_found;

/**
 * Every call takes a `context` of `{ installId, timeZone, signal? }`. For `structure` and
 * `transcribe` it also holds `{ idempotencyKey, isResumed, onProgress }`.
 */
export const createRelayClient = ({ baseUrl, mediaFiles }) => {
  const getUrl = (path) => {
    if (baseUrl) return baseUrl.replace(/\/$/, '') + path;
    throw new RelayError('not_configured', 'This build of Pocketcue has no server address.');
  };

  const callRelay = async (method, path, context, { json, headers } = {}) =>
    sendRequest(getUrl(path), {
      method,
      headers: buildHeaders(context, {
        ...headers,
        ...(json && { 'Content-Type': 'application/json' }),
      }),
      body: json && JSON.stringify(json),
      signal: context.signal,
    });

  const requestJobResult = async (uploadInput, schema, context) => {
    const submitJob = () => {
      context.onProgress({ step: 'uploading', progress: 0 });
      return uploadInput(buildJobHeaders(context));
    };
    const pollJob = () =>
      callRelay('GET', `/jobs/${context.idempotencyKey}`, context, {
        headers: { Prefer: `wait=${POLL_WAIT_SECONDS}` },
      });
    return parseResponse(await waitForJob({ submitJob, pollJob }, context), schema);
  };

  const deleteResource = async (path, context) => {
    const response = await callRelay('DELETE', path, context);
    if (response.status !== NO_CONTENT && !isNotFound(response)) {
      throw createResponseError(response);
    }
  };

  return {
    structure: (request, context) => {
      const json = { installId: context.installId, ...request };
      const uploadInput = (headers) => callRelay('POST', '/structure', context, { json, headers });
      return requestJobResult(uploadInput, structureResponseSchema, context);
    },

    transcribe: ({ audioPath }, context) => {
      const contentType =
        AUDIO_CONTENT_TYPES[getFileExtension(audioPath)] ?? 'application/octet-stream';
      const uploadInput = (headers) =>
        sendFile(mediaFiles, audioPath, getUrl('/transcribe'), {
          headers: buildHeaders(context, { ...headers, 'Content-Type': contentType }),
          signal: context.signal,
          onProgress: (progress) => context.onProgress({ step: 'uploading', progress }),
        });
      return requestJobResult(uploadInput, transcriptionSchema, context);
    },

    getUsage: async (context) =>
      parseResponse(await callRelay('GET', '/usage', context), usageSchema),

    verifyEntitlement: async ({ platform, receipt }, context) => {
      const sendReceipt = () =>
        callRelay('POST', '/entitlement/verify', context, { json: { platform, receipt } });
      return parseResponse(await sendWithRetries(sendReceipt, context.signal), entitlementSchema);
    },

    getHealth: async () =>
      parseResponse(await sendRequest(getUrl('/health'), { method: 'GET' }), healthSchema),

    /** Cancels and refunds a job. Returns `{ usage }`, or null when the relay has no such job. */
    cancelJob: async (idempotencyKey, context) => {
      const response = await callRelay('DELETE', `/jobs/${idempotencyKey}`, context);
      return isNotFound(response) ? null : parseResponse(response, cancellationSchema);
    },

    releaseJob: (idempotencyKey, context) =>
      deleteResource(`/jobs/${idempotencyKey}/result`, context),

    deleteJobs: (context) => deleteResource('/jobs', context),
  };
};
