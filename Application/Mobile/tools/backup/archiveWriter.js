import CRC32 from 'crc-32';
import { createTarPacker } from 'modern-tar';
import { CHECKSUM_ENTRY_NAME } from './backupFormat';
import { createFileStream, forEachChunk } from './fileStreams';

const packEntries = async (tarController, addEntries) => {
  let checksum = 0;

  const addEntry = async (name, size, writeContent) => {
    checksum = CRC32.str(name, checksum);
    const entryWriter = tarController.add({ name, size, type: 'file' }).getWriter();
    await writeContent((bytes) => {
      checksum = CRC32.buf(bytes, checksum);
      return entryWriter.write(bytes);
    });
    await entryWriter.close();
  };

  const addJson = (name, value) => {
    const bytes = new TextEncoder().encode(JSON.stringify(value));
    return addEntry(name, bytes.length, (writeBytes) => writeBytes(bytes));
  };

  const addFile = (name, reader) =>
    addEntry(name, reader.size, (writeBytes) => forEachChunk(createFileStream(reader), writeBytes));

  await addEntries({ addJson, addFile });
  await addJson(CHECKSUM_ENTRY_NAME, { crc32: checksum >>> 0 });
  tarController.finalize();
};

/**
 * Writes the entries that `addEntries({ addJson, addFile })` adds to `writer` as a tar archive.
 * A last entry holds the CRC-32 of their names and contents.
 */
export const writeArchive = (writer, addEntries) => {
  const { readable, controller } = createTarPacker();
  packEntries(controller, addEntries).catch((error) => controller.error(error));
  return forEachChunk(readable, writer.write);
};
