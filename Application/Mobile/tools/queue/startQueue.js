import { RelayError } from '@pocketcue/contract/errors.js';
import { onlineManager } from '@tanstack/react-query';
import { subscribeToChanges } from '../db/changeEvents';
import { deferCapture, findNextCapture, findNextCardJob, startCaptureJob } from '../db/jobStore';
import { getSettings } from '../db/settingsStore';
import { createCoalescedTask } from './createCoalescedTask';
import { createSettlementTask } from './createSettlementTask';
import { requestScreen, useQueueStore } from './queueStore';
import { failCardJob, runJob } from './runJob';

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

/**
 * Processes stored work until `signal` aborts. The database is the queue: any write to it wakes
 * two workers, one for captures and one for card jobs, so an email never waits for a lecture.
 * Returns a function that wakes them and resolves when both are idle.
 */
export const startQueue = (services, { signal, onError }) => {
  const settleJobs = createSettlementTask(services, signal);
  // A full disk fails every attempt; it is reported once, until an attempt succeeds.
  const createWorker = (processNext) => {
    let isErrorReported = false;
    const processAll = async () => {
      // Refunds go first, since the next job may need the action that they return.
      await settleJobs();
      while (!signal.aborted && (await processNext(services, signal))) await settleJobs();
      isErrorReported = false;
    };
    return createCoalescedTask(processAll, (error) => {
      if (!isErrorReported) onError(error);
      isErrorReported = true;
    });
  };
  const workers = [processNextCapture, processNextCardJob].map(createWorker);
  const wakeWorkers = () => Promise.all(workers.map((wakeWorker) => wakeWorker()));

  const unsubscribeFromChanges = subscribeToChanges(['captures', 'jobs', 'settings'], wakeWorkers);
  const unsubscribeFromQuota = useQueueStore.subscribe((state, previousState) => {
    if (previousState.isQuotaExceeded && !state.isQuotaExceeded) wakeWorkers();
  });
  signal.addEventListener('abort', unsubscribeFromChanges);
  signal.addEventListener('abort', unsubscribeFromQuota);
  return wakeWorkers;
};
