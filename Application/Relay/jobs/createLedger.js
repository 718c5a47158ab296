import { randomUUID } from 'node:crypto';
import { RelayError } from '@pocketcue/contract/errors.js';
import { FREE_ACTIONS_PER_MONTH } from '@pocketcue/contract/limits.js';
import { z } from 'zod';
import * as installStore from '../db/installStore.js';
import * as jobStore from '../db/jobStore.js';
import { getEntitlement } from '../db/subscriptionStore.js';
import { createInterruptedError, createOverloadedError, QuotaExceededError } from '../failures.js';
import { decryptForInstall, encryptForInstall, hashForInstall } from './installKeys.js';

const MAX_DELIVERED_REFUNDS_PER_MONTH = 2;
const MAX_RUNNING_JOBS_PER_INSTALL = 10;

/** A `reference` is a job's ID or its idempotency key. */
const findJobByReference = (connection, install, reference) =>
  jobStore.findJob(connection, install.hash, {
    id: z.guid().safeParse(reference).data,
    idempotencyHash: hashForInstall(install.id, reference),
  });

const assertAllowance = (usage, reservedCount) => {
  const advancedUsed = usage.advancedUsed + reservedCount;
  if (!usage.unlimited && advancedUsed >= usage.limit) {
    throw new QuotaExceededError({ ...usage, advancedUsed });
  }
};

/** Resolves to the job that already answers this request. A failed one gives up its key. */
const findReplayableJob = async (connection, installHash, { idempotencyHash, requestHash }) => {
  const job = await jobStore.findJob(connection, installHash, { idempotencyHash });
  if (job?.status === 'failed') {
    await jobStore.deleteJobs(connection, installHash, job.id);
    return undefined;
  }
  if (job && !job.requestHash.equals(requestHash)) {
    throw new RelayError('malformed_request', 'This Idempotency-Key belongs to another request.');
  }
  return job;
};

/**
 * The allowance and the job records in PostgreSQL. A running job reserves an action, and the
 * transaction that stores its result charges it. `install` is {id, hash, today}.
 */
export const createLedger = ({ configuration, database, getCurrentTime }) => {
  const readUsage = async (connection, install, selectInstall) => {
    const deviceMonth = install.today.slice(0, 'YYYY-MM'.length);
    let record = await selectInstall(connection, install.hash);
    if (!record || record.periodMonth < deviceMonth) {
      await installStore.advanceMonth(connection, install.hash, deviceMonth);
      record = await selectInstall(connection, install.hash);
    }
    const { active } = await getEntitlement(connection, install.hash, getCurrentTime());
    return {
      periodMonth: record.periodMonth,
      advancedUsed: record.chargedCount,
      limit: FREE_ACTIONS_PER_MONTH,
      unlimited: active,
    };
  };

  const getUsage = (install) => readUsage(database, install, installStore.findInstall);

  const findJob = async (install, reference) => {
    const job = await findJobByReference(database, install, reference);
    if (!job?.isLeaseExpired) return job;
    await jobStore.expireLeases(database, install.hash);
    return findJobByReference(database, install, reference);
  };

  /** Rejects at the limit, before an upload is read, unless the request may be a replay. */
  const checkAllowance = async (install, idempotencyKey) => {
    if (idempotencyKey && (await findJob(install, idempotencyKey))) return;
    assertAllowance(await getUsage(install), 0);
  };

  /** Resolves to {id, isReplay}. `assertCapacity` may reject a job that is not a replay. */
  const openJob = (install, { idempotencyKey, fingerprint, isBillable, assertCapacity }) =>
    database.runTransaction(async (transaction) => {
      const usage = await readUsage(transaction, install, installStore.lockInstall);
      const hashes = {
        idempotencyHash: idempotencyKey && hashForInstall(install.id, idempotencyKey),
        requestHash: hashForInstall(install.id, fingerprint),
      };
      await jobStore.expireLeases(transaction, install.hash);
      const previousJob = await findReplayableJob(transaction, install.hash, hashes);
      if (previousJob) return { id: previousJob.id, isReplay: true };

      const runningJobs = await jobStore.listRunningJobs(transaction, install.hash);
      const reservations = runningJobs.filter((job) => job.billedMonth === usage.periodMonth);
      assertAllowance(usage, isBillable ? reservations.length : 0);
      if (runningJobs.length >= MAX_RUNNING_JOBS_PER_INSTALL) throw createOverloadedError();
      assertCapacity();

      const id = randomUUID();
      await jobStore.insertJob(transaction, install.hash, {
        id,
        ...hashes,
        billedMonth: isBillable && !usage.unlimited ? usage.periodMonth : null,
        leaseSeconds: configuration.leaseSeconds,
      });
      return { id, isReplay: false };
    });

  /** Stores `outcome`, {result} or {error}, and charges for a result. Idempotent. */
  const settleJob = (install, id, outcome) =>
    database.runTransaction(async (transaction) => {
      await installStore.lockInstall(transaction, install.hash);
      const job = await jobStore.finishJob(transaction, id, {
        status: outcome.error ? 'failed' : 'succeeded',
        outcome: encryptForInstall(install.id, outcome),
      });
      if (job?.status === 'succeeded' && job.billedMonth) {
        await installStore.chargeAction(transaction, install.hash, job.billedMonth);
      }
    });

  /** Resolves to the result of a finished job and marks it delivered, or rejects with its error. */
  const deliverResult = async (install, id) => {
    const job = await jobStore.deliverJob(database, id);
    if (!job?.outcome) throw createInterruptedError();
    const { result, error } = decryptForInstall(install.id, job.outcome);
    if (error) throw new RelayError(error.code, error.message);
    return result;
  };

  /**
   * Deletes the job with `id`, or every job of the install, and refunds undelivered results. With
   * `isRefundRequested`, a delivered result is refunded too, up to the monthly cap. Resolves to
   * {jobIds, isRefunded}, where `isRefunded` means that no charge remains.
   */
  const discardJobs = (installHash, { id, isRefundRequested = false } = {}) =>
    database.runTransaction(async (transaction) => {
      const record = await installStore.lockInstall(transaction, installHash);
      const jobs = await jobStore.deleteJobs(transaction, installHash, id);
      const chargedJobs = jobs.filter((job) => job.status === 'succeeded' && job.billedMonth);
      const refundedJobs = chargedJobs.filter(
        (job) =>
          !job.isDelivered ||
          (isRefundRequested && record.deliveredRefundCount < MAX_DELIVERED_REFUNDS_PER_MONTH),
      );
      for (const job of refundedJobs) {
        await installStore.refundAction(transaction, installHash, job);
      }
      const jobIds = jobs.map((job) => job.id);
      return { jobIds, isRefunded: refundedJobs.length === chargedJobs.length };
    });

  return { getUsage, checkAllowance, findJob, openJob, settleJob, deliverResult, discardJobs };
};
