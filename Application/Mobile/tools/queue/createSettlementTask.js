import { onlineManager } from '@tanstack/react-query';
import { deleteClosedJob, listClosedJobs } from '../db/jobStore';
import { applyUsage } from './allowance';
import { createCoalescedTask } from './createCoalescedTask';
import { getRelayContext } from './relayContext';

// A cancellation can precede the request that it cancels, so "no such job" is final only once
// the job has been closed for this long. Also the delay before an unreachable relay is retried.
const RECHECK_DELAY_MS = 60_000;

/**
 * Returns a task that sends the cancellations and releases of closed jobs to the relay, and
 * repeats itself until none is outstanding or `signal` aborts. It never rejects.
 */
export const createSettlementTask = (services, signal) => {
  const { relay } = services;
  const keysAwaitingRecheck = new Set();
  let recheckTimer;

  const cancelJob = async ({ idempotencyKey, closedAt }, context) => {
    const isFinal = Math.abs(new Date() - new Date(closedAt)) >= RECHECK_DELAY_MS;
    if (!isFinal && keysAwaitingRecheck.has(idempotencyKey)) return false;
    const cancellation = await relay.cancelJob(idempotencyKey, context);
    if (cancellation) await applyUsage(services, cancellation.usage);
    else keysAwaitingRecheck.add(idempotencyKey);
    return Boolean(cancellation) || isFinal;
  };

  /** Returns whether nothing remains to be done for `job`. */
  const settleJob = async (job) => {
    const context = { ...(await getRelayContext(services)), signal };
    if (job.kind === 'purge') await relay.deleteJobs(context);
    else if (job.state === 'finished') await relay.releaseJob(job.idempotencyKey, context);
    else if (job.isSubmitted) return cancelJob(job, context);
    return true;
  };

  const scheduleRecheck = () => {
    clearTimeout(recheckTimer);
    if (!signal.aborted) recheckTimer = setTimeout(settleJobs, RECHECK_DELAY_MS);
  };

  const settleJobs = createCoalescedTask(async () => {
    if (signal.aborted || !onlineManager.isOnline()) return;
    for (const job of await listClosedJobs(services)) {
      if (await settleJob(job)) await deleteClosedJob(services, job);
      else scheduleRecheck();
    }
  }, scheduleRecheck);

  signal.addEventListener('abort', () => clearTimeout(recheckTimer));
  return settleJobs;
};
