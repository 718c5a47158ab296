// Entry point of every worker process. It answers the calls of startWorker with the exports of the
// module in argv[2], each called as `method(parameters, onProgress)`.
import { RelayError } from '@pocketcue/contract/errors.js';
import { createThrottle } from './createThrottle.js';

// A throttled task still advances one page or segment per pause, so it cannot starve.
const MAX_PAUSE_MS = 3000;

const { setThrottled, waitWhileThrottled } = createThrottle(MAX_PAUSE_MS);
let methods;

const ignoreEvent = () => {};

// A send fails only after a disconnect, which is handled below.
const sendMessage = (message) => process.send(message, ignoreEvent);

process.on('message', async ({ callId, method, parameters }) => {
  const onProgress = (progress) => {
    sendMessage({ callId, progress });
    return waitWhileThrottled();
  };
  try {
    // Imported here so that a module that fails to load rejects the first call with its error.
    methods ??= { initialize: ignoreEvent, setThrottled, ...(await import(process.argv[2])) };
    sendMessage({ callId, result: await methods[method](parameters, onProgress) });
  } catch (error) {
    // Serialization drops the class and the `code` of an error.
    sendMessage({ callId, error, code: error.code, isExpected: error instanceof RelayError });
  }
});

process.on('disconnect', async () => {
  await methods?.handleRelayExit?.();
  process.exit();
});

// Ctrl-C and service managers signal the whole process group; the relay drains its jobs first.
process.on('SIGINT', ignoreEvent);
process.on('SIGTERM', ignoreEvent);
