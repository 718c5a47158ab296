import CRC32 from 'crc-32';
import { CHECKSUM_ENTRY_NAME } from './backupFormat';
import { streamBytes } from './streamBytes';
import { BLOCK_SIZE, encodeTarHeader, getPaddingSize } from './tarHeader';

const END_MARKER_SIZE = 2 * BLOCK_SIZE;

/** Writes a tar archive whose last entry holds the CRC-32 of every byte before that entry. */
export const createArchiveWriter = (writer, modifiedAt) => {
  let checksum = 0;

  const writeBytes = async (bytes) => {
    checksum = CRC32.buf(bytes, checksum);
    await writer.write(bytes);
  };

  const addEntry = async (name, size, writeContent) => {
    await writeBytes(encodeTarHeader({ name, size, modifiedAt }));
    await writeContent();
    const paddingSize = getPaddingSize(size);
    if (paddingSize > 0) await writeBytes(new Uint8Array(paddingSize));
  };

  const addJson = (name, value) => {
    const bytes = new TextEncoder().encode(JSON.stringify(value));
    return addEntry(name, bytes.length, () => writeBytes(bytes));
  };

  const addFile = (name, reader) =>
    addEntry(name, reader.size, () =>
      streamBytes(reader, { offset: 0, size: reader.size }, writeBytes),
    );

  const finish = async () => {
    await addJson(CHECKSUM_ENTRY_NAME, { crc32: checksum >>> 0 });
    await writer.write(new Uint8Array(END_MARKER_SIZE));
  };

  return { addJson, addFile, finish };
};
