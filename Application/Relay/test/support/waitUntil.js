import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 120_000;

/** Resolves to the first truthy value that `getValue` returns. */
export const waitUntil = async (getValue) => {
  const deadline = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition is still false after ${TIMEOUT_MS} ms: ${getValue}`);
};
