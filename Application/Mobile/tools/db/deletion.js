import { EXPORT_DIRECTORY, getCaptureDirectory } from '../rules/mediaPaths';
import { runInTransaction, withConnection } from './connection';
import { deleteScheduledFiles, scheduleFileDeletions } from './fileDeletionStore';
import { cancelActiveJobs } from './jobStore';
import { deleteRows, findRows, insertRows } from './rows';
import { clearSearchIndexes } from './searchIndex';
import { resetSettings } from './settingsStore';

// The recorder chooses its own path, which is outside the capture's directory.
const listOwnedPaths = ({ id, audioPath }) => {
  const directory = getCaptureDirectory(id);
  return audioPath && !audioPath.startsWith(directory) ? [directory, audioPath] : [directory];
};

/** Deletes the captures matching `filter`, with their items, and returns the paths to delete. */
const deleteCaptureRows = async (transaction, filter) => {
  const paths = (await findRows(transaction, 'captures', filter)).flatMap(listOwnedPaths);
  await scheduleFileDeletions(transaction, paths);
  await deleteRows(transaction, 'captures', filter);
  return paths;
};

export const deleteCapture = async (services, { captureId }) => {
  const paths = await runInTransaction(services.database, async (transaction) => {
    await cancelActiveJobs(transaction, { captureId });
    return deleteCaptureRows(transaction, { id: captureId });
  });
  await deleteScheduledFiles(services, paths);
};

/** Deletes all content and settings. The install ID, usage and subscription remain. */
export const deleteAllData = async (services) => {
  const { database, createId } = services;
  const paths = await runInTransaction(database, async (transaction) => {
    await cancelActiveJobs(transaction, {});
    await insertRows(transaction, 'jobs', [
      { idempotencyKey: createId(), kind: 'purge', state: 'cancelled' },
    ]);
    const capturePaths = await deleteCaptureRows(transaction, {});
    await deleteRows(transaction, 'trips', {});
    await clearSearchIndexes(transaction);
    return capturePaths;
  });
  await deleteScheduledFiles(services, [...paths, EXPORT_DIRECTORY]);
  await resetSettings(services);
  // Deleted text stays in free pages and in the write-ahead log until they are rewritten.
  await withConnection(database, (connection) =>
    connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)'),
  );
};
