// Runs one ffmpeg command on a worker thread, because ffmpeg.wasm's `exec` blocks until it ends.
import { fstatSync, openSync, readSync } from 'node:fs';
import { createRequire } from 'node:module';
import { parentPort, workerData } from 'node:worker_threads';

const MAX_PENDING_CHUNK_COUNT = 16;
const DEMUXERS = 'mov,aac,mp3,wav,ogg,matroska,flac,caf,aiff,amr';
const OUTPUT_DEVICE_MAJOR = 64;

const { audioPath, outputArguments, wasmModule, pendingChunkCount } = workerData;

// The build targets web workers. These globals let its WORKERFS read the file on demand.
globalThis.self = { location: { href: import.meta.url } };
globalThis.FileReaderSync = class {
  readAsArrayBuffer(slice) {
    return slice.buffer;
  }
};

// Node closes the descriptor when the thread exits.
const descriptor = openSync(audioPath);
const { size } = fstatSync(descriptor);
const readSlice = (start, end) => {
  const bytes = new Uint8Array(Math.min(end, size) - start);
  readSync(descriptor, bytes, { position: start });
  bytes.size = bytes.length;
  return bytes;
};

const writeChunk = (_stream, heap, offset, length) => {
  Atomics.wait(pendingChunkCount, 0, MAX_PENDING_CHUNK_COUNT);
  Atomics.add(pendingChunkCount, 0, 1);
  const { buffer } = heap.slice(offset, offset + length);
  parentPort.postMessage(buffer, [buffer]);
  return length;
};

const createFFmpegCore = createRequire(import.meta.url)('@ffmpeg/core');
const ffmpeg = await createFFmpegCore({
  instantiateWasm: (imports, onInstance) =>
    WebAssembly.instantiate(wasmModule, imports).then(onInstance),
});

const { FS } = ffmpeg;
FS.mkdir('/input');
FS.mount(
  FS.filesystems.WORKERFS,
  { blobs: [{ name: 'audio', data: { size, slice: readSlice } }] },
  '/input',
);
const outputDevice = FS.makedev(OUTPUT_DEVICE_MAJOR, 0);
FS.registerDevice(outputDevice, { write: writeChunk });
FS.mkdev('/output', outputDevice);

ffmpeg.exec(
  ...['-v', 'quiet', '-protocol_whitelist', 'file', '-format_whitelist', DEMUXERS],
  ...['-i', '/input/audio', '-map', '0:a:0'],
  ...outputArguments,
);
