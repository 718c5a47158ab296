import { MAX_IMAGE_COUNT } from '@pocketcue/contract/limits.js';
import pLimit from 'p-limit';
import { createLane } from './createLane.js';
import { createWorkerPool } from './createWorkerPool.js';

const MAX_QUEUED_BYTES = 1024 ** 3;
const INSPECTION_CONCURRENCY = 2;
const INSPECTION_TIMEOUT_MS = 30_000;

const SHORT_TASK_LIMITS = {
  pageCount: MAX_IMAGE_COUNT,
  durationSeconds: 5 * 60,
  textLength: 40_000,
};

const selectLaneName = (size) =>
  Object.entries(SHORT_TASK_LIMITS).some(([name, limit]) => size[name] > limit) ? 'long' : 'short';

/**
 * Runs the engines in child processes. Short and long tasks wait in separate lanes and share one
 * thread budget: a long task is throttled for as long as a short one needs its threads.
 */
export const createEngines = ({ configuration, logger, metrics }) => {
  const { concurrency, maxQueuedJobs, timeoutsMs, ...engineOptions } = configuration.engines;
  const enginePool = createWorkerPool({
    name: 'engine',
    moduleUrl: new URL('./engineWorker.js', import.meta.url),
    options: engineOptions,
    minSize: concurrency,
    logger,
    metrics,
  });
  const inspectionPool = createWorkerPool({
    name: 'inspection',
    moduleUrl: new URL('./inspectionWorker.js', import.meta.url),
    options: { uploadDirectory: configuration.uploadDirectory, relayPid: process.pid },
    minSize: 1,
    logger,
    metrics,
  });
  const pools = [enginePool, inspectionPool];
  const limitInspections = pLimit(INSPECTION_CONCURRENCY);
  const longTaskWorkers = new Set();
  let spokenLanguages;

  const updateThrottling = () => {
    const freeSlotCount = concurrency - lanes.short.getCounts().running;
    // A call fails only if the worker has exited, which its task reports.
    Promise.allSettled(
      [...longTaskWorkers].map((worker, index) =>
        worker.call('setThrottled', index >= freeSlotCount),
      ),
    );
  };

  const createNamedLane = (name) =>
    createLane({
      concurrency,
      maxQueuedCount: maxQueuedJobs,
      maxQueuedBytes: MAX_QUEUED_BYTES,
      onChange: () => {
        for (const [state, count] of Object.entries(lanes[name].getCounts())) {
          metrics.engineTasks.set({ lane: name, state }, count);
        }
        updateThrottling();
      },
    });
  const lanes = { short: createNamedLane('short'), long: createNamedLane('long') };

  /** Validates an upload with a method of inspectionWorker.js, without waiting for the engines. */
  const inspectInput = (method, input) =>
    limitInspections(() =>
      inspectionPool.useWorker({ timeoutMs: INSPECTION_TIMEOUT_MS }, (worker) =>
        worker.call(method, input),
      ),
    );

  /** Returns {assertCapacity, run} for a method of engineWorker.js. */
  const createTask = ({ method, parameters, size, owner }) => {
    const laneName = selectLaneName(size);

    const callWorker = async (worker, onProgress) => {
      if (laneName === 'long') longTaskWorkers.add(worker);
      updateThrottling();
      try {
        return await worker.call(method, parameters, onProgress);
      } finally {
        if (longTaskWorkers.delete(worker)) {
          await Promise.allSettled([worker.call('setThrottled', false)]);
        }
      }
    };

    const run = ({ signal, onProgress }) =>
      lanes[laneName].runTask({ owner, byteCount: size.byteCount, signal }, () =>
        enginePool.useWorker({ signal, timeoutMs: timeoutsMs[laneName] }, (worker) =>
          callWorker(worker, onProgress),
        ),
      );

    return { assertCapacity: () => lanes[laneName].assertCapacity(size.byteCount), run };
  };

  const waitUntilReady = async () => {
    [{ spokenLanguages }] = await Promise.all(pools.map((pool) => pool.waitUntilReady()));
  };

  const getStatus = () => ({
    isHealthy: spokenLanguages !== undefined && pools.every((pool) => pool.isHealthy()),
    spokenLanguages,
  });

  const close = () => Promise.all(pools.map((pool) => pool.close()));

  return { inspectInput, createTask, waitUntilReady, getStatus, close };
};
