import { createOverloadedError } from '../failures.js';
import { createBodyTooLargeError } from './parseRequest.js';

const UPLOAD_IDLE_TIMEOUT_MS = 120_000;

/**
 * Returns a function that yields the chunks of a request's body. One body is limited to
 * `maxBytes`, and the bodies of all open requests together to `capacityBytes`. Unlike Express's
 * parsers, it rejects without waiting for the rest of the upload.
 */
export const createBodyReader = ({ maxBytes, capacityBytes }) => {
  // Counts received bytes, not Content-Length, so that idle connections reserve nothing.
  let totalBytes = 0;

  return async function* readBody(request, response) {
    if (Number(request.get('Content-Length')) > maxBytes) throw createBodyTooLargeError();
    let byteCount = 0;
    response.once('close', () => (totalBytes -= byteCount));
    request.setTimeout(UPLOAD_IDLE_TIMEOUT_MS);
    try {
      for await (const chunk of request.iterator({ destroyOnReturn: false })) {
        if (response.closed) throw new Error('Client disconnected during the upload');
        byteCount += chunk.length;
        totalBytes += chunk.length;
        if (byteCount > maxBytes) throw createBodyTooLargeError();
        if (totalBytes > capacityBytes) throw createOverloadedError();
        yield chunk;
      }
    } finally {
      request.setTimeout(0);
      // Discards the remainder, for clients that read the response only after they have sent.
      request.resume();
    }
  };
};
