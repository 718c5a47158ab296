import { HTTP_STATUS_BY_ERROR_CODE } from '@pocketcue/contract/errors.js';
import { toRelayError } from '../../failures.js';
import { createBodyTooLargeError, createMalformedBodyError } from '../parseRequest.js';

const RETRY_AFTER_SECONDS = 5;

/** Express and its body parser mark the errors that a client caused with a 4xx `status`. */
const convertError = (error) => {
  if (error.status === HTTP_STATUS_BY_ERROR_CODE.limit_exceeded) return createBodyTooLargeError();
  return error.status < 500 ? createMalformedBodyError(error) : toRelayError(error);
};

export const handleError = (logger) => (error, request, response, next) => {
  if (response.headersSent) return next(error);
  // The client has disconnected, typically in the middle of an upload.
  if (response.closed) return;

  const { code, message, usage, cause } = convertError(error);
  const status = HTTP_STATUS_BY_ERROR_CODE[code];
  if (status >= 500 && cause) logger.error({ error: cause }, 'Request failed');
  if (code === 'overloaded' && !response.hasHeader('Retry-After')) {
    response.set('Retry-After', RETRY_AFTER_SECONDS);
  }
  response.status(status).json({ status: 'error', code, message, usage });
};
