import { Piscina } from 'piscina';
import { correctCharacters } from './correctCharacters.js';
import { cropLine } from './cropRegion.js';

// Each thread holds its own copy of the model, and the process must stay under 1 GB.
const MAX_THREAD_COUNT = 3;
const WARM_UP_CROP = { data: new Uint8Array(3 * 48 * 48), width: 48, height: 48 };

/** A line is too small an input to split across cores, so each thread recognizes whole lines. */
export const createRecognizer = async (modelDirectory, threadCount) => {
  const poolSize = Math.min(threadCount, MAX_THREAD_COUNT);
  const pool = new Piscina({
    filename: new URL('./recognizerWorker.js', import.meta.url).href,
    workerData: { modelDirectory },
    minThreads: poolSize,
    maxThreads: poolSize,
  });
  await pool.run(WARM_UP_CROP);

  /** Returns a recognition: `{region, characters: [{text, confidence, position, alternatives}]}`. */
  const recognizeRegion = async (bitmap, region) => {
    const characters = await pool.run(cropLine(bitmap, region));
    return { region, characters: correctCharacters(characters, region) };
  };

  return { recognizeRegion, close: () => pool.destroy() };
};
