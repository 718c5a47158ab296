import { setTimeout as delay } from 'node:timers/promises';
import { RelayError } from '@pocketcue/contract/errors.js';
import pRetry from 'p-retry';
import { renewLeases } from '../db/jobStore.js';
import { createInterruptedError, createOverloadedError, toRelayError } from '../failures.js';
import { repeatTask } from './repeatTask.js';

// Also the delay before a job stops after another instance cancelled it.
const HEARTBEAT_INTERVAL_MS = 500;
const POLL_INTERVAL_MS = 500;

// Appears only in logs and metrics: the ledger no longer accepts an outcome for such a job.
const createCancelledError = () => new RelayError('cancelled', 'Processing was cancelled.');

/** Runs this instance's jobs and keeps their leases and progress current in the ledger. */
export const createJobRunner = ({ configuration, database, ledger, logger, metrics }) => {
  const localJobs = new Map();
  let isClosing = false;

  /** Retries `operation` through a database outage that is shorter than a lease. */
  const retryDuringOutage = (operation) =>
    pRetry(operation, {
      retries: Infinity,
      factor: 1,
      minTimeout: POLL_INTERVAL_MS,
      maxRetryTime: configuration.leaseSeconds * 1000,
      shouldRetry: ({ error }) => error.code === 'overloaded' && !isClosing,
    });

  const sendHeartbeat = async () => {
    const jobs = [...localJobs.values()];
    if (jobs.length === 0) return;
    const reports = jobs.map(({ id, report }) => ({ id, ...report }));
    const runningIds = await renewLeases(database, reports, configuration.leaseSeconds);
    for (const { id, controller } of jobs) {
      if (!runningIds.has(id)) controller.abort(createCancelledError());
    }
  };
  const stopHeartbeat = repeatTask(sendHeartbeat, HEARTBEAT_INTERVAL_MS, (error) =>
    logger.warn({ error }, 'Lease renewal failed'),
  );

  const computeOutcome = async (job, task) => {
    try {
      const onProgress = (report) => (job.report = report);
      return { result: await task.run({ signal: job.controller.signal, onProgress }) };
    } catch (error) {
      const { code, message, cause } = toRelayError(error);
      if (code === 'internal_error') logger.error({ jobId: job.id, error: cause }, 'Job failed');
      return { error: { code, message } };
    }
  };

  const executeJob = async (job, task) => {
    const stopTimer = metrics.jobDuration.startTimer();
    const outcome = await computeOutcome(job, task);
    try {
      await task.dispose?.();
      await retryDuringOutage(() => ledger.settleJob(job.install, job.id, outcome));
    } catch (error) {
      logger.error({ jobId: job.id, error }, 'Job could not be settled; its lease will expire');
    }
    localJobs.delete(job.id);
    const labels = { kind: task.kind, outcome: outcome.error?.code ?? 'succeeded' };
    const durationMs = Math.round(stopTimer(labels) * 1000);
    logger.info({ jobId: job.id, ...labels, durationMs }, 'Job finished');
  };

  /**
   * Starts `task` unless `idempotencyKey` names an earlier job, and resolves to the job's ID.
   * `task` is {kind, isBillable, fingerprint, assertCapacity, run, dispose?}.
   */
  const startJob = async (install, idempotencyKey, task) => {
    let job;
    try {
      if (isClosing) throw createOverloadedError();
      const { id, isReplay } = await ledger.openJob(install, { ...task, idempotencyKey });
      if (!isReplay) {
        const report = { step: 'queued', progress: 0 };
        job = { id, install, report, controller: new AbortController() };
        localJobs.set(id, job);
        job.finished = executeJob(job, task);
      }
      return id;
    } finally {
      if (!job) await task.dispose?.();
    }
  };

  /** Resolves to the job once it has finished or `shouldWait` is false; undefined if absent. */
  const waitForJob = async (install, reference, shouldWait) => {
    let job = await ledger.findJob(install, reference);
    while (job?.status === 'running' && shouldWait()) {
      const interval = delay(POLL_INTERVAL_MS);
      await Promise.race([interval, localJobs.get(job.id)?.finished ?? interval]);
      job = await retryDuringOutage(() => ledger.findJob(install, reference));
    }
    return job;
  };

  const abortJobs = (jobIds, reason) =>
    Promise.all(
      jobIds.map((id) => {
        const job = localJobs.get(id);
        job?.controller.abort(reason);
        return job?.finished;
      }),
    );

  /** Calls ledger.discardJobs, stops those that run here, and resolves to `isRefunded`. */
  const cancelJobs = async (install, options) => {
    const { jobIds, isRefunded } = await ledger.discardJobs(install.hash, options);
    await abortJobs(jobIds, createCancelledError());
    return isRefunded;
  };

  /** Cancels, in the background, a job that its client can no longer refer to. */
  const abandonJob = (install, id) => {
    retryDuringOutage(() => cancelJobs(install, { id })).catch((error) =>
      logger.warn({ jobId: id, error }, 'Abandoned job remains until it expires'),
    );
  };

  /** Rejects new jobs, lets running ones finish for `timeoutMs`, then fails the rest. */
  const close = async (timeoutMs) => {
    isClosing = true;
    const drained = Promise.all([...localJobs.values()].map(({ finished }) => finished));
    await Promise.race([drained, delay(timeoutMs, undefined, { ref: false })]);
    await abortJobs([...localJobs.keys()], createInterruptedError());
    stopHeartbeat();
  };

  return { startJob, waitForJob, cancelJobs, abandonJob, close };
};
