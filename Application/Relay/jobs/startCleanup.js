import { mkdir } from 'node:fs/promises';
import { RESULT_RETENTION_HOURS } from '@pocketcue/contract/limits.js';
import { DateTime } from 'luxon';
import { deleteInstallsBefore } from '../db/installStore.js';
import { listJobsOlderThan } from '../db/jobStore.js';
import { repeatTask } from './repeatTask.js';
import { removeOrphanedUploads } from './uploadFiles.js';

const CLEANUP_INTERVAL_SECONDS = 60;
// Two intervals early, so that no job outlives the retention period.
const MAX_JOB_AGE_SECONDS = RESULT_RETENTION_HOURS * 3600 - 2 * CLEANUP_INTERVAL_SECONDS;
const INSTALL_RETENTION_MONTHS = 2;

/** Deletes expired data now and every minute. Resolves to a function that stops it. */
export const startCleanup = async ({ configuration, database, ledger, logger, getCurrentTime }) => {
  const { uploadDirectory } = configuration;

  const deleteExpiredData = async () => {
    await removeOrphanedUploads(uploadDirectory);
    for (const { id, installHash } of await listJobsOlderThan(database, MAX_JOB_AGE_SECONDS)) {
      await ledger.discardJobs(installHash, { id });
    }
    const oldestMonth = DateTime.fromJSDate(getCurrentTime())
      .minus({ months: INSTALL_RETENTION_MONTHS })
      .toISODate({ precision: 'month' });
    await deleteInstallsBefore(database, oldestMonth);
  };

  await mkdir(uploadDirectory, { recursive: true });
  // A restarted container gives the relay its previous process ID.
  await removeOrphanedUploads(uploadDirectory, process.pid);
  return repeatTask(deleteExpiredData, CLEANUP_INTERVAL_SECONDS * 1000, (error) =>
    logger.warn({ error }, 'Cleanup failed'),
  );
};
