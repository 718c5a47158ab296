import { yieldToEventLoop } from '../yieldToEventLoop';

const CHUNK_SIZE = 1024 * 1024;

/** Returns the bytes of `reader` as a stream. `onProgress(fraction)` follows each chunk. */
export const createFileStream = (reader, onProgress) => {
  let offset = 0;
  return new ReadableStream({
    pull: async (controller) => {
      if (offset === reader.size) return controller.close();
      const length = Math.min(CHUNK_SIZE, reader.size - offset);
      const bytes = await reader.read(offset, length);
      if (bytes.length !== length) {
        throw new Error(`Read ${bytes.length} of ${length} bytes at offset ${offset}`);
      }
      controller.enqueue(bytes);
      offset += length;
      onProgress?.(offset / reader.size);
      return yieldToEventLoop();
    },
  });
};

/** Awaits `consume(chunk)` for each chunk of `stream`, in order. */
export const forEachChunk = (stream, consume) =>
  stream.pipeTo(new WritableStream({ write: (chunk) => consume(chunk) }));

/** Returns `work(handle)` and closes `handle`, a reader or a writer, even if that throws. */
export const withFileHandle = async (handle, work) => {
  try {
    return await work(handle);
  } finally {
    await handle.close();
  }
};
