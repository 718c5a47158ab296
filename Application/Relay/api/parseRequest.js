import { RelayError } from '@pocketcue/contract/errors.js';
import { MAX_TRANSCRIPT_LENGTH } from '@pocketcue/contract/limits.js';

// Each JSON value follows one of these bytes. Counting them bounds the memory that JSON.parse
// allocates; base64 has none, and a transcript has at most its length.
const JSON_DELIMITER_BYTES = Buffer.from('[{,');
const MAX_JSON_DELIMITER_COUNT = 2 * MAX_TRANSCRIPT_LENGTH;

export const createBodyTooLargeError = () =>
  new RelayError('limit_exceeded', 'This capture is too large to process.');

export const createMalformedBodyError = (cause) =>
  new RelayError('malformed_request', 'The request could not be read.', { cause });

const assertDelimiterCount = (body) => {
  let count = 0;
  for (const byte of JSON_DELIMITER_BYTES) {
    for (let index = body.indexOf(byte); index !== -1; index = body.indexOf(byte, index + 1)) {
      if (++count > MAX_JSON_DELIMITER_COUNT) throw createBodyTooLargeError();
    }
  }
};

export const parseJsonBody = (body = Buffer.alloc(0)) => {
  assertDelimiterCount(body);
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch (error) {
    throw createMalformedBodyError(error);
  }
};

/** Returns `input` parsed by the zod `schema`. Throws limit_exceeded or malformed_request. */
export const parseRequest = (schema, input) => {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;

  const sizeIssue = error.issues.find(({ code }) => code === 'too_big');
  if (sizeIssue) throw new RelayError('limit_exceeded', sizeIssue.message);
  const [{ path, message }] = error.issues;
  throw new RelayError(
    'malformed_request',
    path.length > 0 ? `The request's "${path.join('.')}" is missing or invalid.` : message,
  );
};
