import { insertCaptureRecord, listCaptureIds } from '../db/captureRecords';
import { runInTransaction, withConnection } from '../db/connection';
import { deleteScheduledFiles, scheduleFileDeletions, storeFiles } from '../db/fileDeletionStore';
import { listReminders } from '../db/reminderStore';
import { executeWrite, findRow } from '../db/rows';
import { runExclusively } from '../db/runExclusively';
import { mergePreferences } from '../db/settingsStore';
import { insertTrip } from '../db/tripStore';
import { reconcileReminders } from '../queue/reconcileReminders';
import { EXPORT_DIRECTORY, getCaptureDirectory } from '../rules/mediaPaths';
import { extractArchive } from './archiveReader';
import {
  createCorruptBackupError,
  getCaptureEntryName,
  isCaptureEntryName,
  LIBRARY_ENTRY_NAME,
  listMediaEntries,
} from './backupFormat';
import { createFileStream, withFileHandle } from './fileStreams';
import { captureRecordSchema, librarySchema } from './recordSchemas';

const IMPORT_DIRECTORY = `${EXPORT_DIRECTORY}/import`;
const IMPORT_PATH = `${IMPORT_DIRECTORY}/backup.tar`;

/** Validates every record, one at a time, and returns only the capture rows. */
const readCaptures = async (archive) => {
  const captures = [];
  const rowIds = new Set();
  for (const name of archive.entryNames.filter(isCaptureEntryName)) {
    const { capture, tables } = await archive.readJson(name, captureRecordSchema);
    for (const { id } of [capture, ...Object.values(tables).flat()].filter((row) => row.id)) {
      if (rowIds.has(id)) throw createCorruptBackupError();
      rowIds.add(id);
    }
    captures.push(capture);
  }
  return captures;
};

const moveMedia = async (archive, captures) => {
  for (const { name, path } of captures.flatMap(listMediaEntries)) {
    // A file that was already missing when the backup was made has no entry.
    if (archive.hasEntry(name)) await archive.moveEntry(name, path);
  }
};

/** Inserts the trips that the phone lacks, and returns to each the menus that have no trip. */
const insertMissingTrips = async (transaction, trips, captures) => {
  for (const trip of trips) {
    if (await findRow(transaction, 'trips', { id: trip.id })) continue;
    await insertTrip(transaction, trip);
    const menuIds = captures.filter(({ tripId }) => tripId === trip.id).map(({ id }) => id);
    await executeWrite(
      transaction,
      'captures',
      'UPDATE captures SET tripId = ? WHERE tripId IS NULL AND id IN (SELECT value FROM json_each(?))',
      [trip.id, JSON.stringify(menuIds)],
    );
  }
};

const mergeArchive = async (services, archive) => {
  const { preferences, trips } = await archive.readJson(LIBRARY_ENTRY_NAME, librarySchema);
  const captures = await readCaptures(archive);
  const existingIds = new Set(await withConnection(services.database, listCaptureIds));
  const newCaptures = captures.filter(({ id }) => !existingIds.has(id));

  await storeFiles(services, {
    paths: newCaptures.map(({ id }) => getCaptureDirectory(id)),
    writeFiles: () => moveMedia(archive, newCaptures),
    writeRows: async (transaction) => {
      await insertMissingTrips(transaction, trips, captures);
      for (const { id } of newCaptures) {
        const record = await archive.readJson(getCaptureEntryName(id), captureRecordSchema);
        await insertCaptureRecord(transaction, record);
      }
      // Last, and inside the transaction, so that its failure rolls the rows back.
      await mergePreferences(services, preferences);
    },
  });
  return { restoredCount: newCaptures.length, skippedCount: captures.length - newCaptures.length };
};

const extractBackup = async (mediaFiles, { uri, onProgress }) => {
  await mediaFiles.importFile(uri, IMPORT_PATH);
  return withFileHandle(await mediaFiles.openReader(IMPORT_PATH), (reader) =>
    extractArchive(mediaFiles, createFileStream(reader, onProgress), IMPORT_DIRECTORY),
  );
};

const scheduleRestoredReminders = async (services) => {
  if ((await listReminders(services, new Date())).length === 0) return;
  if (await services.reminders.requestPermission()) await reconcileReminders(services);
};

/**
 * Adds the captures and trips of the backup at the temporary `uri` that the phone lacks, all or
 * none of them. Returns `{ restoredCount, skippedCount }` of captures.
 */
export const restoreBackup = (services, { uri, onProgress }) =>
  runExclusively(services.mediaFiles, async () => {
    await runInTransaction(services.database, (transaction) =>
      scheduleFileDeletions(transaction, [IMPORT_DIRECTORY]),
    );
    try {
      const archive = await extractBackup(services.mediaFiles, { uri, onProgress });
      const counts = await mergeArchive(services, archive);
      // The restore has succeeded, and reconciliation runs again on the next foreground.
      await Promise.allSettled([scheduleRestoredReminders(services)]);
      return counts;
    } finally {
      await deleteScheduledFiles(services, [IMPORT_DIRECTORY]);
    }
  });
