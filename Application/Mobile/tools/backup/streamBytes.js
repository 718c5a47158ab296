const CHUNK_SIZE = 1024 * 1024;

// File handles are synchronous, so without this the screen would not update during a long copy.
const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Calls `consume(bytes)` with consecutive chunks of the `size` bytes at `offset` of `reader`. */
export const streamBytes = async (reader, { offset, size }, consume) => {
  for (let position = 0; position < size; position += CHUNK_SIZE) {
    const length = Math.min(CHUNK_SIZE, size - position);
    const bytes = await reader.read(offset + position, length);
    if (bytes.length !== length) {
      throw new Error(`Read ${bytes.length} of ${length} bytes at offset ${offset + position}`);
    }
    await consume(bytes);
    await yieldToEventLoop();
  }
};

/** Returns `work(handle)` and closes `handle`, a reader or a writer, however that ends. */
export const withFileHandle = async (handle, work) => {
  try {
    return await work(handle);
  } finally {
    await handle.close();
  }
};
