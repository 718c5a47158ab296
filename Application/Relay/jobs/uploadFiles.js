import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream, openSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { RESULT_RETENTION_HOURS } from '@pocketcue/contract/limits.js';

const FILE_NAME_PATTERN = /^pocketcue-upload-(?<pid>\d+)-(?<timestamp>\d+)-/;
const MAX_FILE_AGE_MS = RESULT_RETENTION_HOURS * 3_600_000;

export const isProcessRunning = (pid) => {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
};

/** Streams `chunks` to a private file. Resolves to {filePath, byteCount, checksum, remove}. */
export const saveUpload = async (directory, chunks) => {
  const fileName = `pocketcue-upload-${process.pid}-${Date.now()}-${randomUUID()}`;
  const filePath = path.join(directory, fileName);
  const remove = () => rm(filePath, { force: true });
  // Opened synchronously so that `remove` cannot run before the file exists.
  const file = createWriteStream(filePath, { fd: openSync(filePath, 'wx', 0o600) });
  const hash = createHash('sha256');

  async function* hashChunks() {
    for await (const chunk of chunks) {
      hash.update(chunk);
      yield chunk;
    }
  }

  try {
    await pipeline(hashChunks, file);
  } catch (error) {
    await remove();
    throw error;
  }
  return { filePath, byteCount: file.bytesWritten, checksum: hash.digest('hex'), remove };
};

/**
 * Removes the uploads of killed relays: those whose process is gone or is `ownerPid`. The age
 * check covers a process ID that an unrelated process has taken since.
 */
export const removeOrphanedUploads = async (directory, ownerPid) => {
  const orphanedNames = (await readdir(directory)).filter((fileName) => {
    const groups = FILE_NAME_PATTERN.exec(fileName)?.groups;
    if (!groups) return false;
    const pid = Number(groups.pid);
    const isExpired = Date.now() - Number(groups.timestamp) > MAX_FILE_AGE_MS;
    return pid === ownerPid || isExpired || !isProcessRunning(pid);
  });
  // In a shared temporary directory, another account's files cannot be removed.
  await Promise.allSettled(orphanedNames.map((fileName) => rm(path.join(directory, fileName))));
};
