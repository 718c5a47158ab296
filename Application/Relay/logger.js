import pino from 'pino';

// An error message can quote its input, so only the type, code and stack frames are logged.
const serializeError = ({ name, code, message = '', stack = '', cause }) => ({
  type: name,
  code,
  frames: stack.replace(message, '').match(/(?<=^ {4}at ).+/gm) ?? [],
  cause: cause instanceof Error ? serializeError(cause) : undefined,
});

/** Returns a JSON logger. Pass an Error as the `error` field. */
export const createLogger = (level, destination) =>
  pino({ level, serializers: { error: serializeError } }, destination);
