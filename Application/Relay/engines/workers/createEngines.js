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

/** One pool for each step, so that a lecture leaves the OCR worker loaded and free. */
const createPools = ({ configuration, logger, metrics }) => {
  const { engines, uploadDirectory } = configuration;
  const createPool = (name, minSize, options) =>
    createWorkerPool({ name, minSize, options, logger, metrics });
  return {
    inspection: createPool('inspection', 1, { uploadDirectory, relayPid: process.pid }),
    ocr: createPool('ocr', engines.concurrency, engines),
    transcription: createPool('transcription', engines.concurrency, engines),
    structuring: createPool('structuring', engines.concurrency),
  };
};

/**
 * Runs the engines in child processes. Short and long tasks wait in separate lanes and share one
 * thread budget: a long task is throttled for as long as a short one needs its threads.
 */
export const createEngines = ({ configuration, logger, metrics }) => {
  const { concurrency, maxQueuedJobs, timeoutsMs } = configuration.engines;
  const pools = createPools({ configuration, logger, metrics });
  const limitInspections = pLimit(INSPECTION_CONCURRENCY);
  const longTaskWorkers = new Set();
  let spokenLanguages;

  const updateThrottling = () => {
    const freeSlotCount = concurrency - lanes.short.getCounts().running;
    [...longTaskWorkers].forEach((worker, index) => worker.setThrottled(index >= freeSlotCount));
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
      pools.inspection.useWorker({ timeoutMs: INSPECTION_TIMEOUT_MS }, (worker) =>
        worker.call(method, input),
      ),
    );

  const runStep = (step, parameters, { laneName, signal, onProgress }) =>
    pools[step].useWorker({ signal, timeoutMs: timeoutsMs[laneName] }, async (worker) => {
      const reportProgress = (progress) => onProgress({ step, progress });
      reportProgress(0);
      if (laneName === 'long') longTaskWorkers.add(worker);
      updateThrottling();
      try {
        return await worker.call('runStep', parameters, reportProgress);
      } finally {
        if (longTaskWorkers.delete(worker)) worker.setThrottled(false);
      }
    });

  /**
   * Returns {assertCapacity, run} for `work`, which receives a function `(step, parameters)` that
   * runs "ocr", "transcription" or "structuring". `size` selects the lane.
   */
  const createTask = ({ size, install }, work) => {
    const laneName = selectLaneName(size);
    const task = { owners: [install.address, install.id], byteCount: size.byteCount };
    return {
      assertCapacity: () => lanes[laneName].assertCapacity(task),
      run: ({ signal, onProgress }) =>
        lanes[laneName].runTask({ ...task, signal }, () =>
          work((step, parameters) => runStep(step, parameters, { laneName, signal, onProgress })),
        ),
    };
  };

  const waitUntilReady = async () => {
    try {
      const results = await Promise.all(Object.values(pools).map((pool) => pool.waitUntilReady()));
      ({ spokenLanguages } = Object.assign({}, ...results));
    } catch (error) {
      throw new Error(`Cannot load the engines: ${error.message}`, { cause: error });
    }
  };

  const getStatus = () => ({
    isHealthy: Boolean(spokenLanguages) && Object.values(pools).every((pool) => pool.isHealthy()),
    spokenLanguages,
  });

  const close = () => Promise.all(Object.values(pools).map((pool) => pool.close()));

  return { inspectInput, createTask, waitUntilReady, getStatus, close };
};
