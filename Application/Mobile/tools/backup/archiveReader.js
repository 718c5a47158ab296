import CRC32 from 'crc-32';
import { createTarDecoder } from 'modern-tar';
import { z } from 'zod';
import { UserFacingError } from '../rules/errors';
import { parseJson } from '../rules/parseJson';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  CHECKSUM_ENTRY_NAME,
  createCorruptBackupError,
  MANIFEST_ENTRY_NAME,
} from './backupFormat';
import { withFileHandle } from './fileStreams';

// A two-hour transcript with its segments and items is under 1 MB.
const MAX_JSON_ENTRY_BYTES = 32 * 1024 * 1024;

const manifestSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
const checksumSchema = z.object({ crc32: z.int() });

const createUnknownFormatError = () =>
  new UserFacingError(
    'This file isn’t a Pocketcue backup. Choose the .tar file exactly as Pocketcue saved it.',
  );

const readJsonFile = async (mediaFiles, path, schema) =>
  withFileHandle(await mediaFiles.openReader(path), async ({ size, read }) =>
    size > MAX_JSON_ENTRY_BYTES
      ? null
      : parseJson(new TextDecoder().decode(await read(0, size)), schema),
  );

const checkManifest = (manifest) => {
  if (!manifest) throw createUnknownFormatError();
  if (manifest.version > BACKUP_VERSION) {
    throw new UserFacingError('This backup was made by a newer Pocketcue. Update the app first.');
  }
};

/** Returns the path of each entry by name, and the checksum of the entries. */
const extractEntries = async (mediaFiles, stream, directory) => {
  const pathsByName = new Map();
  let checksum = 0;

  const rejectArchive = () => {
    throw pathsByName.size === 0 ? createUnknownFormatError() : createCorruptBackupError();
  };

  // Unlike pipeTo, this tells a decoding error from an error of `consume`, such as a full disk.
  const forEachDecoded = async (decodedStream, consume) => {
    const reader = decodedStream.getReader();
    let result = await reader.read().catch(rejectArchive);
    while (!result.done) {
      await consume(result.value);
      result = await reader.read().catch(rejectArchive);
    }
  };

  const extractEntry = async ({ header: { name }, body }) => {
    const isFirstEntry = pathsByName.size === 0;
    if (pathsByName.has(name) || isFirstEntry !== (name === MANIFEST_ENTRY_NAME)) rejectArchive();
    // Files are numbered, so that an entry's name cannot select a path.
    const path = `${directory}/${pathsByName.size}`;
    pathsByName.set(name, path);

    let nextChecksum = CRC32.str(name, checksum);
    await withFileHandle(await mediaFiles.openWriter(path), (writer) =>
      forEachDecoded(body, (bytes) => {
        nextChecksum = CRC32.buf(bytes, nextChecksum);
        return writer.write(bytes);
      }),
    );
    if (name !== CHECKSUM_ENTRY_NAME) checksum = nextChecksum;
    if (isFirstEntry) checkManifest(await readJsonFile(mediaFiles, path, manifestSchema));
  };

  await forEachDecoded(stream.pipeThrough(createTarDecoder({ strict: true })), extractEntry);
  if (!pathsByName.has(CHECKSUM_ENTRY_NAME)) rejectArchive();
  return { pathsByName, checksum: checksum >>> 0 };
};

/**
 * Extracts the backup in the byte `stream` into the temporary `directory`, verifies its format,
 * version and checksum, and returns access to its entries.
 */
export const extractArchive = async (mediaFiles, stream, directory) => {
  const { pathsByName, checksum } = await extractEntries(mediaFiles, stream, directory);

  const readJson = async (name, schema) => {
    const path = pathsByName.get(name);
    const value = path && (await readJsonFile(mediaFiles, path, schema));
    if (!value) throw createCorruptBackupError();
    return value;
  };

  const { crc32: expectedChecksum } = await readJson(CHECKSUM_ENTRY_NAME, checksumSchema);
  if (checksum !== expectedChecksum) throw createCorruptBackupError();

  return {
    entryNames: [...pathsByName.keys()],
    hasEntry: (name) => pathsByName.has(name),
    readJson,
    moveEntry: (name, path) =>
      mediaFiles.importFile(mediaFiles.getUri(pathsByName.get(name)), path),
  };
};
