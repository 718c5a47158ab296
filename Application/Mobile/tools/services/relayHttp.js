import { HTTP_STATUS_BY_ERROR_CODE, RelayError } from '@pocketcue/contract/errors.js';
import { errorResponseSchema } from '@pocketcue/contract/responses.js';
import { createInvalidResponseError, createQuotaError } from '../rules/errors';
import { parseJson } from '../rules/parseJson';

const BASE_TIMEOUT_MS = 30_000;
// The timeout of a request with a body allows for an uplink of 128 kbit/s.
const MIN_UPLINK_BYTES_PER_MS = 16;
const MAX_RETRY_COUNT = 3;
const INITIAL_BACKOFF_MS = 500;
const MAX_RETRY_AFTER_MS = 60_000;

const createNetworkError = (cause) =>
  new RelayError('network_error', 'Pocketcue couldn’t reach its server. Please try again.', {
    cause,
  });

export const sleep = (durationMs, signal) =>
  new Promise((resolve, reject) => {
    const handleAbort = () => {
      clearTimeout(timer);
      reject(new Error('Sleep was aborted'));
    };
    const timer = setTimeout(() => {
      signal?.removeEventListener('abort', handleAbort);
      resolve();
    }, durationMs);
    if (signal?.aborted) handleAbort();
    else signal?.addEventListener('abort', handleAbort);
  });

/** Returns `{ status, headers, body }`. The timeout covers reading the body. */
export const sendRequest = async (url, { signal, body, ...options }) => {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timeoutMs = BASE_TIMEOUT_MS + (body?.length ?? 0) / MIN_UPLINK_BYTES_PER_MS;
  const timer = setTimeout(abortRequest, timeoutMs);
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(url, { ...options, body, signal: controller.signal });
    return { status: response.status, headers: response.headers, body: await response.text() };
  } catch (error) {
    throw createNetworkError(error);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
};

/** As `sendRequest`, with the body streamed from the file at `path`. */
export const sendFile = async (mediaFiles, path, url, options) => {
  try {
    const { status, headers, body } = await mediaFiles.upload(path, url, options);
    return { status, headers: new Headers(headers), body };
  } catch (error) {
    throw createNetworkError(error);
  }
};

const getRetryAfterMs = (response) =>
  Math.min(MAX_RETRY_AFTER_MS, 1000 * Number(response.headers.get('Retry-After')));

/** Repeats `send()` after a network error or a 503. `send` must be idempotent. */
export const sendWithRetries = async (send, signal) => {
  for (let retryCount = 0; retryCount < MAX_RETRY_COUNT; retryCount += 1) {
    let delayMs = INITIAL_BACKOFF_MS * 2 ** retryCount;
    try {
      const response = await send();
      if (response.status !== HTTP_STATUS_BY_ERROR_CODE.overloaded) return response;
      delayMs = getRetryAfterMs(response) || delayMs;
    } catch (error) {
      if (error.code !== 'network_error') throw error;
    }
    await sleep(delayMs, signal);
  }
  return send();
};

export const createResponseError = ({ status, body }) => {
  const details = parseJson(body, errorResponseSchema);
  if (status === HTTP_STATUS_BY_ERROR_CODE.quota_exceeded) {
    return createQuotaError(details?.usage);
  }
  // A proxy in front of the relay sends its own error pages.
  return details
    ? new RelayError(details.code, details.message)
    : new RelayError('internal_error', 'The server had a problem. Please try again.');
};

/** Returns the body of a 200 response, validated by `schema`; otherwise throws a RelayError. */
export const parseResponse = (response, schema) => {
  if (response.status !== 200) throw createResponseError(response);
  const value = parseJson(response.body, schema);
  if (value === null) throw createInvalidResponseError();
  return value;
};
