import { unpackTar } from 'modern-tar';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { writeArchive } from '../../../tools/backup/archiveWriter';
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
export const unpackJsonEntries = async (bytes) =>
  Object.fromEntries(
    (await unpackTar(new Uint8Array(bytes)))
      .filter(({ header: { name } }) => name.endsWith('.json') && name !== CHECKSUM_ENTRY_NAME)
      .map(({ header, data }) => [header.name, JSON.parse(Buffer.from(data))]),
  );

/** Returns a backup of `entries` with a valid checksum. */
export const packJsonEntries = async (entries) => {
  const chunks = [];
  await writeArchive({ write: (chunk) => chunks.push(chunk) }, async (archive) => {
    for (const [name, value] of Object.entries(entries)) await archive.addJson(name, value);
  });
  return Buffer.concat(chunks);
};
