import { setImmediate as yieldToEventLoop, setTimeout as delay } from 'node:timers/promises';

const CHECK_INTERVAL_MS = 20;

/** While throttled, `waitWhileThrottled` pauses its caller for up to `maxPauseMs`. */
export const createThrottle = (maxPauseMs) => {
  let isThrottled = false;

  const setThrottled = (value) => {
    isThrottled = value;
  };

  const waitWhileThrottled = async () => {
    // Receives a setThrottled call that arrived during synchronous inference.
    await yieldToEventLoop();
    const deadline = performance.now() + maxPauseMs;
    while (isThrottled && performance.now() < deadline) await delay(CHECK_INTERVAL_MS);
  };

  return { setThrottled, waitWhileThrottled };
};
