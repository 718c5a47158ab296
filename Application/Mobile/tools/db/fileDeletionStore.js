import { runInTransaction, withConnection } from './connection';
import { deleteRows, findRows, replaceRow } from './rows';

// The file system does not take part in transactions. A path is therefore listed in
// `fileDeletions` whenever it may exist without a row that refers to it.

export const scheduleFileDeletions = async (transaction, paths) => {
  for (const path of paths) await replaceRow(transaction, 'fileDeletions', { path });
};

const unscheduleFileDeletions = async (transaction, paths) => {
  for (const path of paths) await deleteRows(transaction, 'fileDeletions', { path });
};

/** Deletes the scheduled `paths`. Never rejects: a path that fails is retried at the next launch. */
export const deleteScheduledFiles = async ({ database, mediaFiles }, paths) => {
  const outcomes = await Promise.allSettled(paths.map((path) => mediaFiles.remove(path)));
  const deletedPaths = paths.filter((path, index) => outcomes[index].status === 'fulfilled');
  if (deletedPaths.length === 0) return;
  await Promise.allSettled([
    runInTransaction(database, (transaction) => unscheduleFileDeletions(transaction, deletedPaths)),
  ]);
};

/** Deletes the files that the previous process left behind. Must precede any `storeFiles` call. */
export const deleteOrphanedFiles = async (services) => {
  const rows = await withConnection(services.database, (connection) =>
    findRows(connection, 'fileDeletions', {}),
  );
  await deleteScheduledFiles(
    services,
    rows.map((row) => row.path),
  );
};

/**
 * Runs `writeFiles()`, which creates `paths`, then commits `writeRows(transaction)`, which refers
 * to them. After a failure or a crash in between, the files are deleted.
 */
export const storeFiles = async (services, { paths, writeFiles, writeRows }) => {
  const { database } = services;
  await runInTransaction(database, (transaction) => scheduleFileDeletions(transaction, paths));
  try {
    await writeFiles();
    return await runInTransaction(database, async (transaction) => {
      await unscheduleFileDeletions(transaction, paths);
      return writeRows(transaction);
    });
  } catch (error) {
    await deleteScheduledFiles(services, paths);
    throw error;
  }
};
