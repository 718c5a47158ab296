import { RelayError } from '@pocketcue/contract/errors.js';

const ignoreEvent = () => {};

/**
 * The child's side of startWorker: answers calls with `methods[name](parameters, sendProgress)`.
 * When the relay's process ends, it runs `onDisconnect` and exits.
 */
export const serveMethods = (methods, onDisconnect) => {
  // A send fails only after a disconnect, which is handled below.
  const sendMessage = (message) => process.send(message, ignoreEvent);

  process.on('message', async ({ callId, method, parameters }) => {
    try {
      const result = await methods[method](parameters, (report) => sendMessage({ callId, report }));
      sendMessage({ callId, result });
    } catch (error) {
      const { code, message } = error;
      sendMessage({
        callId,
        ...(error instanceof RelayError ? { failure: { code, message } } : { error }),
      });
    }
  });

  process.on('disconnect', async () => {
    await onDisconnect?.();
    process.exit();
  });

  // Ctrl-C and service managers signal the whole process group; the relay drains its jobs first.
  process.on('SIGINT', ignoreEvent);
  process.on('SIGTERM', ignoreEvent);
};
