import { randomUUID } from 'node:crypto';
import { MEETING_REQUEST } from './inputs.js';
import { waitUntil } from './waitUntil.js';

const getJobHeaders = ({ idempotencyKey, isAsync } = {}) => ({
  ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
  ...(isAsync && { Prefer: 'respond-async' }),
});

/** Returns an HTTP client for one install. Each call resolves to {status, headers, body}. */
export const createClient = (url, { installId = randomUUID(), headers: commonHeaders } = {}) => {
  const sendRequest = async (method, path, { body, headers, signal } = {}) => {
    const response = await fetch(`${url}${path}`, {
      method,
      headers: { 'X-Install-Id': installId, ...commonHeaders, ...headers },
      body,
      duplex: 'half',
      signal,
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    const responseBody = await (isJson ? response.json() : response.text());
    return { status: response.status, headers: response.headers, body: responseBody };
  };

  const postJson = (path, value, options) =>
    sendRequest('POST', path, {
      body: JSON.stringify(value),
      headers: { 'Content-Type': 'application/json', ...getJobHeaders(options) },
      signal: options?.signal,
    });

  const getJob = (reference, headers) => sendRequest('GET', `/jobs/${reference}`, { headers });

  return {
    installId,
    sendRequest,
    postJson,
    getJob,
    getUsage: async () => (await sendRequest('GET', '/usage')).body,
    getUsedCount: async () => (await sendRequest('GET', '/usage')).body.advancedUsed,
    postStructure: (request = MEETING_REQUEST, options) => postJson('/structure', request, options),
    postAudio: (body, { query = '', ...options } = {}) =>
      sendRequest('POST', `/transcribe${query}`, { body, headers: getJobHeaders(options) }),
    postReceipt: (platform, receipt) => postJson('/entitlement/verify', { platform, receipt }),
    cancelJob: (reference) => sendRequest('DELETE', `/jobs/${reference}`),
    waitForOutcome: (reference) =>
      waitUntil(async () => {
        const response = await getJob(reference, { Prefer: 'wait=1' });
        return ![202, 503].includes(response.status) && response;
      }),
  };
};

/** The options of the asynchronous request that the app sends, under one fixed key. */
export const JOB_KEY = 'job-key';
export const ASYNC_JOB = { idempotencyKey: JOB_KEY, isAsync: true };

export const spendActions = async (client, count) => {
  for (let index = 0; index < count; index += 1) await client.postStructure();
};
