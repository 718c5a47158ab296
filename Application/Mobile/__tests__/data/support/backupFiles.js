import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { openArchive } from '../../../tools/backup/archiveReader';
import { createArchiveWriter } from '../../../tools/backup/archiveWriter';
import { CHECKSUM_ENTRY_NAME } from '../../../tools/backup/backupFormat';
import { createBackup } from '../../../tools/backup/createBackup';
import { restoreBackup } from '../../../tools/backup/restoreBackup';
import { createPickedFile } from './dataServices';

const onProgress = () => {};

export const createBackupBytes = async (services) => {
  const path = await createBackup(services, { onProgress });
  return readFileSync(fileURLToPath(services.mediaFiles.getUri(path)));
};

export const restoreBackupBytes = (services, bytes) =>
  restoreBackup(services, { uri: createPickedFile(bytes), onProgress });

/** Returns the JSON entries of a backup by name. */
export const unpackJsonEntries = async (bytes) => {
  const read = async (offset, length) => bytes.subarray(offset, offset + length);
  const archive = await openArchive({ size: bytes.length, read }, onProgress);
  const entries = {};
  for (const name of archive.entryNames) {
    if (!name.endsWith('.json') || name === CHECKSUM_ENTRY_NAME) continue;
    entries[name] = await archive.readJson(name, z.unknown());
  }
  return entries;
};

/** Returns a backup of `entries` with a valid checksum. */
export const packJsonEntries = async (entries) => {
  const chunks = [];
  const archive = createArchiveWriter({ write: (chunk) => chunks.push(chunk) }, new Date(0));
  for (const [name, value] of Object.entries(entries)) await archive.addJson(name, value);
  await archive.finish();
  return Buffer.concat(chunks);
};
