import { on } from 'node:events';
import { readFile } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';
import { RelayError } from '@pocketcue/contract/errors.js';
import { MAX_AUDIO_SECONDS } from '@pocketcue/contract/limits.js';

export const SAMPLE_RATE = 16_000;

// A recorder that stops at the limit overshoots it by its timer's latency.
const MAX_ACCEPTED_SECONDS = MAX_AUDIO_SECONDS + 5;

let wasmModule;

/** Yields what ffmpeg writes to `/output`. ffmpeg pauses while the consumer is behind. */
async function* runFfmpeg(audioPath, outputArguments) {
  wasmModule ??= await WebAssembly.compile(
    await readFile(new URL(import.meta.resolve('@ffmpeg/core/wasm'))),
  );
  const pendingChunkCount = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  const worker = new Worker(new URL('./ffmpegWorker.js', import.meta.url), {
    workerData: { audioPath, outputArguments, wasmModule, pendingChunkCount },
  });
  try {
    for await (const [buffer] of on(worker, 'message', { close: ['exit'] })) {
      Atomics.sub(pendingChunkCount, 0, 1);
      Atomics.notify(pendingChunkCount, 0);
      yield buffer;
    }
  } finally {
    await worker.terminate();
  }
}

const validateDuration = (seconds) => {
  if (seconds === 0) {
    throw new RelayError(
      'unsupported_media',
      'This file is not a recording, or it is too damaged to play.',
    );
  }
  if (seconds > MAX_ACCEPTED_SECONDS) {
    throw new RelayError(
      'limit_exceeded',
      `A recording can be at most ${MAX_AUDIO_SECONDS / 60} minutes long.`,
    );
  }
};

/**
 * Returns the duration in seconds. It demuxes the packets without decoding them, because ADTS,
 * live WebM and truncated files have no duration in their header, or a wrong one.
 */
export const getAudioDuration = async (audioPath) => {
  const reports = runFfmpeg(audioPath, [
    ...['-progress', '/output', '-t', String(MAX_ACCEPTED_SECONDS + 1)],
    ...['-c', 'copy', '-f', 'null', '-'],
  ]);
  let microseconds = 0;
  for await (const report of reports) {
    microseconds = Number(/out_time_us=(\d+)/.exec(Buffer.from(report).toString())?.[1] ?? 0);
  }
  const seconds = microseconds / 1e6;
  validateDuration(seconds);
  return seconds;
};

/** Yields the audio as mono Float32Array chunks at SAMPLE_RATE. */
export async function* decodeAudio(audioPath) {
  const buffers = runFfmpeg(audioPath, [
    ...['-ac', '1', '-ar', String(SAMPLE_RATE)],
    ...['-flush_packets', '0', '-f', 'f32le', '/output'],
  ]);
  let sampleCount = 0;
  for await (const buffer of buffers) {
    const samples = new Float32Array(buffer);
    sampleCount += samples.length;
    validateDuration(sampleCount / SAMPLE_RATE);
    yield samples;
  }
  validateDuration(sampleCount / SAMPLE_RATE);
}
