import { RelayError } from '@pocketcue/contract/errors.js';

const MAX_WAIT_SECONDS = 25;

export const createJobNotFoundError = () =>
  new RelayError('not_found', 'This job was cancelled or has expired.');

// Preferences are those of RFC 7240.
const prefersAsync = (request) => /\brespond-async\b/i.test(request.get('Prefer'));

export const getPreferredWaitSeconds = (request) =>
  Math.min(MAX_WAIT_SECONDS, /\bwait=(\d+)/i.exec(request.get('Prefer'))?.[1] ?? 0);

/** Responds with the job's outcome, or with its progress if it outlasts `waitSeconds`. */
export const sendJob = async ({ jobs, ledger }, request, response, { reference, waitSeconds }) => {
  const { install } = request;
  const deadline = performance.now() + waitSeconds * 1000;
  const shouldWait = () => !response.closed && performance.now() < deadline;
  const job = await jobs.waitForJob(install, reference, shouldWait);
  if (!job) throw createJobNotFoundError();
  if (response.closed) return;

  if (job.status === 'running') {
    const { step, progress } = job;
    response.status(202).location(`/jobs/${job.id}`).json({ step, progress });
    return;
  }
  // Read first: a failure after the delivery is recorded would leave an unrefundable charge.
  const usage = await ledger.getUsage(install);
  response.json({ ...(await ledger.deliverResult(install, job.id)), usage });
};

/** Starts `task` as a job and responds synchronously or asynchronously, as the client prefers. */
export const submitJob = async (dependencies, request, response, task) => {
  // A client that has aborted its request may already have sent its DELETE.
  if (response.closed) return task.dispose?.();

  const { jobs } = dependencies;
  const idempotencyKey = request.get('Idempotency-Key');
  const isAsync = prefersAsync(request);
  const id = await jobs.startJob(request.install, idempotencyKey, task);
  try {
    const waitSeconds = isAsync ? getPreferredWaitSeconds(request) : Infinity;
    await sendJob(dependencies, request, response, { reference: id, waitSeconds });
  } finally {
    const isJobAddressable = idempotencyKey !== undefined || (isAsync && response.headersSent);
    if (!isJobAddressable) jobs.abandonJob(request.install, id);
  }
};
