import { RelayError } from '@pocketcue/contract/errors.js';
import { onlineManager } from '@tanstack/react-query';
import { subscribeToChanges } from '../db/changeEvents';
import { deferCapture, findNextCapture, findNextCardJob, startCaptureJob } from '../db/jobStore';
import { getSettings } from '../db/settingsStore';
import { createCoalescedTask } from './createCoalescedTask';
import { requestScreen, useQueueStore } from './queueStore';
import { failCardJob, runJob } from './runJob';
import { CANCELLATION_GRACE_MS, settleClosedJobs } from './settleClosedJobs';

const canProcessCapture = async (services, capture) => {
  const { uploadConsent } = await getSettings(services);
  if (uploadConsent === null) requestScreen('Consent');
  const isBlockedByQuota = useQueueStore.getState().isQuotaExceeded && !capture.hasSubmittedJob;
  return uploadConsent === 'granted' && onlineManager.isOnline() && !isBlockedByQuota;
};

/** Runs the next job of the next capture. Returns whether there may be more to do. */
const processNextCapture = async (services, signal) => {
  const capture = await findNextCapture(services);
  if (!capture) return false;
  if (await canProcessCapture(services, capture)) {
    const job = await startCaptureJob(services, capture.id);
    if (job) await runJob(services, job, signal);
    return true;
  }
  if (capture.status === 'pending') return false;
  await deferCapture(services, capture.id);
  return true;
};

const getCardJobError = async (services) => {
  if ((await getSettings(services)).uploadConsent !== 'granted') {
    return new RelayError('consent_required', 'Allow uploads in Settings, then try again.');
  }
  if (onlineManager.isOnline()) return null;
  return new RelayError('offline', 'You’re offline. Connect and try again.');
};

/**
 * Runs the next Regenerate or email job. The user is waiting for it, so one that cannot start
 * fails at once rather than spending an action later. Returns whether there may be more to do.
 */
const processNextCardJob = async (services, signal) => {
  const job = await findNextCardJob(services);
  if (!job) return false;
  const error = await getCardJobError(services);
  if (error?.code === 'offline' && job.isSubmitted) return false;
  if (error) await failCardJob(services, job, error);
  else await runJob(services, job, signal);
  return true;
};

const createSettlementTask = (services, signal) => {
  let retryTimer;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));
  const scheduleRetry = () => {
    if (!signal.aborted) retryTimer = setTimeout(settleJobs, CANCELLATION_GRACE_MS);
  };
  const settleJobs = createCoalescedTask(async () => {
    clearTimeout(retryTimer);
    if (signal.aborted || !onlineManager.isOnline()) return;
    if (!(await settleClosedJobs(services, signal))) scheduleRetry();
  }, scheduleRetry);
  return settleJobs;
};

/**
 * Processes stored work until `signal` aborts. The database is the queue: any write to it wakes
 * two workers, one for captures and one for card jobs, so an email never waits for a lecture.
 * Returns a function that wakes them and resolves when both are idle.
 */
export const startQueue = (services, { signal, onError }) => {
  const settleJobs = createSettlementTask(services, signal);
  const workers = [processNextCapture, processNextCardJob].map((processNext) =>
    createCoalescedTask(async () => {
      // Refunds go first, since the next job may need the action that they return.
      do await settleJobs();
      while (!signal.aborted && (await processNext(services, signal)));
    }, onError),
  );
  const wakeWorkers = () => Promise.all(workers.map((wakeWorker) => wakeWorker()));

  const unsubscribeFromChanges = subscribeToChanges(['captures', 'jobs', 'settings'], wakeWorkers);
  const unsubscribeFromQuota = useQueueStore.subscribe((state, previousState) => {
    if (previousState.isQuotaExceeded && !state.isQuotaExceeded) wakeWorkers();
  });
  signal.addEventListener('abort', unsubscribeFromChanges);
  signal.addEventListener('abort', unsubscribeFromQuota);
  return wakeWorkers;
};
