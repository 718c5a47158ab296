import { HTTP_STATUS_BY_ERROR_CODE, RelayError } from '@pocketcue/contract/errors.js';
import { jobProgressSchema } from '@pocketcue/contract/responses.js';
import { parseJson } from '../rules/parseJson';
import { sendWithRetries, sleep } from './relayHttp';

const { not_found: NOT_FOUND, internal_error: INTERNAL_ERROR } = HTTP_STATUS_BY_ERROR_CODE;
const ACCEPTED = 202;
const MAX_SUBMISSION_COUNT = 5;
// Prevents a busy loop when a proxy ignores the long poll.
const MIN_POLL_INTERVAL_MS = 250;
// Polls are counted, not time, because the clock also runs while the app is suspended.
const MAX_UNCHANGED_POLL_COUNT = 3600;

const createTimeoutError = () =>
  new RelayError('timeout', 'The server didn’t finish this. Please try again.');

/** Returns a function that fetches the job's state, and submits it only if the relay lacks it. */
const createJobRequest = ({ submitJob, pollJob }, isResumed) => {
  let isFirstResponse = true;
  let submissionCount = 0;
  return async () => {
    if (isResumed || submissionCount > 0) {
      const response = await pollJob();
      // A job that failed with a 500 while the app was not polling is submitted again.
      const isStaleFailure = isResumed && isFirstResponse && response.status === INTERNAL_ERROR;
      isFirstResponse = false;
      if (response.status !== NOT_FOUND && !isStaleFailure) return response;
    }
    submissionCount += 1;
    if (submissionCount > MAX_SUBMISSION_COUNT) throw createTimeoutError();
    return submitJob();
  };
};

/** Submits or resumes a job and polls it until its final response, which it returns. */
export const waitForJob = async (requests, { isResumed, signal, onProgress }) => {
  const requestJob = createJobRequest(requests, isResumed);
  let previousBody = null;
  let unchangedPollCount = 0;
  while (unchangedPollCount < MAX_UNCHANGED_POLL_COUNT) {
    const startTime = performance.now();
    const response = await sendWithRetries(requestJob, signal);
    if (response.status !== ACCEPTED) return response;

    const progress = parseJson(response.body, jobProgressSchema);
    if (progress) onProgress(progress);
    const remainingMs = MIN_POLL_INTERVAL_MS - (performance.now() - startTime);
    if (previousBody !== null && remainingMs > 0) await sleep(remainingMs, signal);
    unchangedPollCount = response.body === previousBody ? unchangedPollCount + 1 : 0;
    previousBody = response.body;
  }
  throw createTimeoutError();
};
