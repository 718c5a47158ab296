import { RelayError } from '@pocketcue/contract/errors.js';
import { startWorker } from './startWorker.js';

const RESTART_DELAY_MS = 1000;
const SURPLUS_IDLE_TIMEOUT_MS = 60_000;

const createTimeoutError = () =>
  new RelayError('timeout', 'This took too long to process. Please try again.');

/**
 * Keeps `minSize` initialized processes of `<name>Worker.js`, and starts more while all are busy.
 * Callers bound the concurrency. Each process serves one task at a time, so that killing it on a
 * cancellation or a timeout affects no other task.
 */
export const createWorkerPool = ({ name, options, minSize, logger, metrics }) => {
  const moduleUrl = import.meta.resolve(`./${name}Worker.js`);
  const workers = new Set();
  let isHealthy = false;
  let isClosed = false;

  const listLiveWorkers = () => [...workers].filter((worker) => worker.isAlive());

  const addWorker = () => {
    const worker = { ...startWorker(moduleUrl), isBusy: false };
    const fields = { pool: name, workerPid: worker.pid };
    workers.add(worker);
    worker.initialized = worker.call('initialize', options);
    worker.initialized.then(
      () => {
        isHealthy = true;
        logger.info(fields, 'Worker is ready');
      },
      (error) => {
        if (error instanceof RelayError || isClosed) return;
        // A failure at start-up is reported by waitUntilReady.
        if (isHealthy) logger.error({ ...fields, error }, 'Worker failed to initialize');
        isHealthy = false;
        worker.kill(error);
      },
    );
    worker.exited.then((crashError) => {
      workers.delete(worker);
      setTimeout(replenishWorkers, RESTART_DELAY_MS).unref();
      if (!crashError) return;
      metrics.workerCrashes.inc();
      logger.error({ ...fields, error: crashError }, 'Worker crashed');
    });
    return worker;
  };

  const replenishWorkers = () => {
    while (!isClosed && listLiveWorkers().length < minSize) addWorker();
  };

  const acquireWorker = () => {
    const worker = listLiveWorkers().find(({ isBusy }) => !isBusy) ?? addWorker();
    clearTimeout(worker.idleTimer);
    worker.isBusy = true;
    return worker;
  };

  const releaseWorker = (worker) => {
    worker.isBusy = false;
    worker.idleTimer = setTimeout(() => {
      if (listLiveWorkers().length > minSize) worker.kill();
    }, SURPLUS_IDLE_TIMEOUT_MS).unref();
    replenishWorkers();
  };

  /** Calls `work` with a worker, which is killed when `signal` aborts or `timeoutMs` elapses. */
  const useWorker = async ({ signal, timeoutMs }, work) => {
    signal?.throwIfAborted();
    const worker = acquireWorker();
    const handleAbort = () => worker.kill(signal.reason);
    const timer = setTimeout(() => worker.kill(createTimeoutError()), timeoutMs);
    try {
      // A worker that is still loading survives a cancellation, for the next task.
      await worker.initialized;
      signal?.throwIfAborted();
      signal?.addEventListener('abort', handleAbort);
      return await work(worker);
    } catch (error) {
      // Native and WebAssembly state is undefined after an unexpected exception.
      if (!(error instanceof RelayError)) await worker.kill(error);
      throw error;
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', handleAbort);
      releaseWorker(worker);
    }
  };

  /** Resolves to the result of `initialize` once the current workers have returned it. */
  const waitUntilReady = async () => {
    const [result] = await Promise.all([...workers].map(({ initialized }) => initialized));
    return result;
  };

  const close = () => {
    isClosed = true;
    return Promise.all([...workers].map((worker) => worker.kill()));
  };

  replenishWorkers();
  return { useWorker, waitUntilReady, isHealthy: () => isHealthy, close };
};
