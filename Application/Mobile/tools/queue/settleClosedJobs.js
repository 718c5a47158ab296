import { deleteClosedJob, listClosedJobs } from '../db/jobStore';
import { applyUsage } from './allowance';
import { getRelayContext } from './relayContext';

// A cancellation can overtake the request that it cancels. For this long, "no such job" is
// not final.
export const CANCELLATION_GRACE_MS = 60_000;

/** Notifies the relay of a closed job. Returns whether nothing remains to be done for it. */
const settleJob = async (services, job, context) => {
  const { relay } = services;
  if (job.kind === 'purge') await relay.deleteJobs(context);
  else if (job.state === 'delivered') await relay.releaseJob(job.idempotencyKey, context);
  else if (job.isSubmitted) {
    const cancellation = await relay.cancelJob(job.idempotencyKey, context);
    if (!cancellation)
      return Math.abs(new Date() - new Date(job.closedAt)) >= CANCELLATION_GRACE_MS;
    await applyUsage(services, cancellation.usage);
  }
  return true;
};

/** Sends outstanding cancellations and releases. Returns whether all of them are settled. */
export const settleClosedJobs = async (services, signal) => {
  let isSettled = true;
  for (const job of await listClosedJobs(services)) {
    const context = { ...(await getRelayContext(services)), signal };
    if (await settleJob(services, job, context)) await deleteClosedJob(services, job);
    else isSettled = false;
  }
  return isSettled;
};
