import { HTTP_STATUS_BY_ERROR_CODE } from '@pocketcue/contract/errors.js';
import { onlineManager } from '@tanstack/react-query';
import { applyStatusEvent } from '../db/captureStore';
import { subscribeToChanges } from '../db/changeEvents';
import { finishJob, isJobActive, markJobSubmitted } from '../db/jobStore';
import { updateRows } from '../db/rows';
import { saveUsage } from '../db/usageStore';
import { CARD_JOB_KINDS } from '../rules/captureStatus';
import { getErrorMessage } from '../rules/errors';
import { performJob } from './jobHandlers';
import { clearJobProgress, requestScreen, setJobProgress, setQuotaExceeded } from './queueStore';
import { getRelayContext } from './relayContext';

/** Ends a Regenerate or email job with `error`. The card stays `ready` and unchanged. */
export const failCardJob = (services, job, error) =>
  finishJob(services, job, 'cancelled', (transaction) => {
    const jobError = { kind: job.kind, code: error.code ?? null, message: getErrorMessage(error) };
    return updateRows(transaction, 'captures', { id: job.captureId }, { jobError });
  });

const getStateAfterFailure = (job, error) => {
  if (HTTP_STATUS_BY_ERROR_CODE[error.code] < 500) return 'finished';
  if (error.code !== 'network_error') return 'cancelled';
  // A transcription has no charge to refund, and keeping it avoids a second upload on Retry.
  return job.kind === 'transcribe' ? 'active' : 'unreachable';
};

const failCaptureJob = (services, job, error) =>
  finishJob(services, job, getStateAfterFailure(job, error), (transaction) =>
    error.code === 'quota_exceeded'
      ? applyStatusEvent(transaction, job.captureId, 'defer')
      : applyStatusEvent(transaction, job.captureId, 'fail', {
          errorMessage: getErrorMessage(error),
        }),
  );

const failJob = async (services, job, error) => {
  if (error.code === 'quota_exceeded') {
    if (error.usage) await saveUsage(services, error.usage);
    setQuotaExceeded(true);
    requestScreen('Paywall');
  }
  if (CARD_JOB_KINDS.includes(job.kind)) await failCardJob(services, job, error);
  else await failCaptureJob(services, job, error);
};

/** Aborts `controller` when the job is cancelled, the network is lost or the queue stops. */
const watchForInterruption = (services, { job, controller, stopSignal }) => {
  const abortJob = () => controller.abort();
  const abortUnless = (condition) => {
    if (!condition) abortJob();
  };
  const unsubscribeFromNetwork = onlineManager.subscribe(abortUnless);
  const unsubscribeFromJobs = subscribeToChanges(['jobs'], () =>
    isJobActive(services, job).then(abortUnless, abortJob),
  );
  stopSignal.addEventListener('abort', abortJob);
  abortUnless(onlineManager.isOnline() && !stopSignal.aborted);
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromJobs();
    stopSignal.removeEventListener('abort', abortJob);
  };
};

const completeJob = async (services, job, signal) => {
  const context = {
    ...(await getRelayContext(services)),
    idempotencyKey: job.idempotencyKey,
    isResumed: job.isSubmitted,
    signal,
    onProgress: (progress) => {
      if (!signal.aborted) setJobProgress(job.captureId, progress);
    },
  };
  let writeOutcome;
  try {
    writeOutcome = await performJob(services, job, context);
  } catch (error) {
    if (!signal.aborted) await failJob(services, job, error);
    return;
  }
  await finishJob(services, job, 'finished', writeOutcome);
};

/**
 * Runs `job` and saves its result or failure. An interrupted job, or one whose outcome cannot be
 * written, stays active, and the next attempt resumes it by its idempotency key.
 */
export const runJob = async (services, job, stopSignal) => {
  const controller = new AbortController();
  const stopWatching = watchForInterruption(services, { job, controller, stopSignal });
  try {
    if (await markJobSubmitted(services, job)) await completeJob(services, job, controller.signal);
  } finally {
    stopWatching();
    clearJobProgress(job.captureId);
  }
};
