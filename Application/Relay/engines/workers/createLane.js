import { sumBy } from 'es-toolkit/math';
import { createOverloadedError } from '../../failures.js';
import { createFairQueue } from './fairQueue.js';

// A client can invent install IDs, so one address must not be able to fill the queue.
const MAX_SHARE_PER_ADDRESS = 0.5;

/**
 * Runs at most `concurrency` tasks at once from a bounded, fair queue. `onChange` is called
 * whenever the counts change. A task's `owners` is [address, install ID].
 */
export const createLane = ({ concurrency, maxQueuedCount, maxQueuedBytes, onChange }) => {
  const queue = createFairQueue();
  let runningCount = 0;

  const assertCapacity = ({ owners: [address], byteCount }) => {
    const isFull = (entries, share) =>
      entries.length >= share * maxQueuedCount ||
      byteCount + sumBy(entries, (entry) => entry.byteCount) > share * maxQueuedBytes;
    const entries = queue.listItems();
    const addressEntries = entries.filter(({ owners }) => owners[0] === address);
    if (isFull(entries, 1) || isFull(addressEntries, MAX_SHARE_PER_ADDRESS)) {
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

  const waitForTurn = ({ owners, byteCount, signal }) =>
    new Promise((resolve, reject) => {
      signal.throwIfAborted();
      const entry = { owners, byteCount, start: resolve };
      signal.addEventListener('abort', () => {
        queue.remove(owners, entry);
        reject(signal.reason);
        onChange();
      });
      queue.add(owners, entry);
      dispatchNext();
    });

  /** Calls `work` in the task's turn. Aborting `signal` removes a task that is still queued. */
  const runTask = async ({ owners, byteCount, signal }, work) => {
    await waitForTurn({ owners, byteCount, signal });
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
