import CRC32 from 'crc-32';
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
import { streamBytes } from './streamBytes';
import { BLOCK_SIZE, decodeTarHeader, getPaddingSize } from './tarHeader';

// A two-hour transcript with its segments and items is under 1 MB.
const MAX_JSON_ENTRY_BYTES = 32 * 1024 * 1024;

const manifestSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
const checksumSchema = z.object({ crc32: z.int() });

/** Returns `{ name, offset, size }` of the content after the header at `headerOffset`, or null. */
const readEntry = async (reader, headerOffset) => {
  const offset = headerOffset + BLOCK_SIZE;
  if (offset > reader.size) return null;
  const header = decodeTarHeader(await reader.read(headerOffset, BLOCK_SIZE));
  return header && offset + header.size <= reader.size ? { ...header, offset } : null;
};

const parseEntry = async (reader, entry, schema) => {
  if (!entry || entry.size > MAX_JSON_ENTRY_BYTES) return null;
  return parseJson(new TextDecoder().decode(await reader.read(entry.offset, entry.size)), schema);
};

const checkManifest = async (reader) => {
  const entry = await readEntry(reader, 0);
  const manifest =
    entry?.name === MANIFEST_ENTRY_NAME && (await parseEntry(reader, entry, manifestSchema));
  if (!manifest) {
    throw new UserFacingError(
      'This file isn’t a Pocketcue backup. Choose the .tar file exactly as Pocketcue saved it.',
    );
  }
  if (manifest.version > BACKUP_VERSION) {
    throw new UserFacingError('This backup was made by a newer Pocketcue. Update the app first.');
  }
};

const readEntryIndex = async (reader) => {
  const entriesByName = new Map();
  let headerOffset = 0;
  while (!entriesByName.has(CHECKSUM_ENTRY_NAME)) {
    const entry = await readEntry(reader, headerOffset);
    if (!entry) throw createCorruptBackupError();
    entriesByName.set(entry.name, entry);
    headerOffset = entry.offset + entry.size + getPaddingSize(entry.size);
  }
  return entriesByName;
};

/**
 * Verifies the format, version and checksum of the backup in `reader` and returns access to its
 * entries. `onRead(byteCount)` is called for each chunk that is verified or copied.
 */
export const openArchive = async (reader, onRead) => {
  await checkManifest(reader);
  const entriesByName = await readEntryIndex(reader);

  const readJson = async (name, schema) => {
    const value = await parseEntry(reader, entriesByName.get(name), schema);
    if (!value) throw createCorruptBackupError();
    return value;
  };

  const streamRange = (range, consume) =>
    streamBytes(reader, range, (bytes) => {
      onRead(bytes.length);
      return consume(bytes);
    });

  const { crc32: expectedChecksum } = await readJson(CHECKSUM_ENTRY_NAME, checksumSchema);
  const size = entriesByName.get(CHECKSUM_ENTRY_NAME).offset - BLOCK_SIZE;
  let checksum = 0;
  await streamRange({ offset: 0, size }, (bytes) => {
    checksum = CRC32.buf(bytes, checksum);
  });
  if (checksum >>> 0 !== expectedChecksum) throw createCorruptBackupError();

  return {
    entryNames: [...entriesByName.keys()],
    hasEntry: (name) => entriesByName.has(name),
    readJson,
    copyEntry: (name, writer) =>
      streamRange(entriesByName.get(name), (bytes) => writer.write(bytes)),
  };
};
