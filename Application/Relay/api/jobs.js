import { Router } from 'express';
import { createJobNotFoundError, getPreferredWaitSeconds, sendJob } from './jobResponses.js';

/** `:reference` is a job's ID or its idempotency key. */
export const createJobsRouter = ({ jobs, ledger }) =>
  // Without strict routing, DELETE /jobs/ with an empty reference would erase every job.
  Router({ strict: true })
    .get('/jobs/:reference', (request, response) =>
      sendJob({ jobs, ledger }, request, response, {
        reference: request.params.reference,
        waitSeconds: getPreferredWaitSeconds(request),
      }),
    )
    .delete('/jobs/:reference', async ({ install, params }, response) => {
      const job = await ledger.findJob(install, params.reference);
      if (!job) throw createJobNotFoundError();
      const refunded = await jobs.cancelJobs(install, { id: job.id, isRefundRequested: true });
      response.json({ refunded, usage: await ledger.getUsage(install) });
    })
    .delete('/jobs/:reference/result', async ({ install, params }, response) => {
      const job = await ledger.findJob(install, params.reference);
      if (job && job.status !== 'running') await ledger.discardJobs(install.hash, { id: job.id });
      response.sendStatus(204);
    })
    .delete('/jobs', async ({ install }, response) => {
      await jobs.cancelJobs(install);
      response.sendStatus(204);
    });
