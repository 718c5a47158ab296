import { sumBy } from 'es-toolkit/math';
import { createOverloadedError } from '../../failures.js';
import { createFairQueue } from './fairQueue.js';

/**
 * Runs at most `concurrency` tasks at once from a bounded, fair queue. `onChange` is called
 * whenever the counts change.
 */
export const createLane = ({ concurrency, maxQueuedCount, maxQueuedBytes, onChange }) => {
  const queue = createFairQueue();
  let runningCount = 0;

  const assertCapacity = (byteCount) => {
    const entries = queue.listItems();
    const queuedBytes = byteCount + sumBy(entries, (entry) => entry.byteCount);
    if (entries.length >= maxQueuedCount || queuedBytes > maxQueuedBytes) {
      throw createOverloadedError();
    }
  };

  const dispatchNext = () => {
    const entry = runningCount < concurrency ? queue.take() : undefined;
    if (entry) {
      runningCount += 1;
      entry.start();
    }
    onChange();
  };

  const waitForTurn = ({ owner, byteCount, signal }) =>
    new Promise((resolve, reject) => {
      signal.throwIfAborted();
      const entry = { byteCount, start: resolve };
      signal.addEventListener('abort', () => {
        queue.remove(owner, entry);
        reject(signal.reason);
        onChange();
      });
      queue.add(owner, entry);
      dispatchNext();
    });

  /** Calls `work` in `owner`'s turn. Aborting `signal` removes a task that is still queued. */
  const runTask = async ({ owner, byteCount, signal }, work) => {
    await waitForTurn({ owner, byteCount, signal });
    try {
      return await work();
    } finally {
      runningCount -= 1;
      dispatchNext();
    }
  };

  const getCounts = () => ({ running: runningCount, queued: queue.listItems().length });

  return { assertCapacity, runTask, getCounts };
};
