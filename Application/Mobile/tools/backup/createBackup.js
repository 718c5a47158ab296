import { listCaptureIds, readCaptureRecord } from '../db/captureRecords';
import { runInTransaction, withConnection } from '../db/connection';
import { scheduleFileDeletions } from '../db/fileDeletionStore';
import { runExclusively } from '../db/runExclusively';
import { getSettings } from '../db/settingsStore';
import { listTrips } from '../db/tripStore';
import { getLocalDate } from '../rules/calendarDates';
import { getStatusChanges } from '../rules/captureStatus';
import { EXPORT_DIRECTORY } from '../rules/mediaPaths';
import { preferencesSchema } from '../rules/settingsSchema';
import { writeArchive } from './archiveWriter';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  getCaptureEntryName,
  LIBRARY_ENTRY_NAME,
  listMediaEntries,
  MANIFEST_ENTRY_NAME,
} from './backupFormat';
import { withFileHandle } from './fileStreams';

const addCapture = async ({ database, mediaFiles }, archive, captureId) => {
  const record = await withConnection(database, (connection) =>
    readCaptureRecord(connection, captureId),
  );
  if (!record) return;
  // Jobs are not backed up, so a capture that is processing is saved as pending.
  const capture = { ...record.capture, ...getStatusChanges(record.capture.status, 'defer') };
  await archive.addJson(getCaptureEntryName(captureId), { ...record, capture });
  for (const { name, path } of listMediaEntries(capture)) {
    const reader = await mediaFiles.openReader(path);
    if (reader) await withFileHandle(reader, () => archive.addFile(name, reader));
  }
};

const addLibrary = async (services, archive, { createdAt, onProgress }) => {
  const manifest = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt };
  await archive.addJson(MANIFEST_ENTRY_NAME, manifest);

  const captureIds = await withConnection(services.database, listCaptureIds);
  for (const [index, captureId] of captureIds.entries()) {
    await addCapture(services, archive, captureId);
    onProgress((index + 1) / captureIds.length);
  }
  // Read last, so that it includes any trip that the captures above refer to.
  await archive.addJson(LIBRARY_ENTRY_NAME, {
    preferences: preferencesSchema.parse(await getSettings(services)),
    trips: await listTrips(services),
  });
};

/** Writes the whole library to one file in the cache directory and returns its path. */
export const createBackup = (services, { onProgress }) =>
  runExclusively(services.mediaFiles, async () => {
    const { database, locale, mediaFiles } = services;
    const createdAt = new Date();
    const path = `${EXPORT_DIRECTORY}/Pocketcue-${getLocalDate(createdAt, locale.getTimeZone())}.tar`;
    // Deleted at the next launch, since the receiving app may read it after the share sheet closes.
    await runInTransaction(database, (transaction) => scheduleFileDeletions(transaction, [path]));
    try {
      await withFileHandle(await mediaFiles.openWriter(path), (writer) =>
        writeArchive(writer, (archive) => addLibrary(services, archive, { createdAt, onProgress })),
      );
      return path;
    } catch (error) {
      await mediaFiles.remove(path);
      throw error;
    }
  });
