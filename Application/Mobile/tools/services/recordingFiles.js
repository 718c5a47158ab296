import { MAX_AUDIO_SECONDS } from '@pocketcue/contract/limits.js';
import { File, FileMode, Paths } from 'expo-file-system';
import { remuxAdtsToMp4 } from '../recording/remux';

/**
 * Returns the path of a recording relative to the documents directory. expo-audio records into
 * one subdirectory of it, whose name depends on the platform.
 */
export const getRecordingPath = (uri) => {
  const file = new File(uri);
  return `${file.parentDirectory.name}/${file.name}`;
};

const remuxFile = async (inputFile, outputFile) => {
  const input = inputFile.open(FileMode.ReadOnly);
  const output = outputFile.open(FileMode.WriteOnly);
  try {
    return await remuxAdtsToMp4({ input, output, maxDurationSeconds: MAX_AUDIO_SECONDS });
  } finally {
    input.close();
    output.close();
  }
};

/**
 * Writes a seekable .m4a beside the ADTS file at `audioPath`, which is left in place. Resolves to
 * `{ audioPath, audioDurationSec }` of the new file, or to null when no audio was recorded.
 */
export const finalizeRecording = async (audioPath) => {
  const inputFile = new File(Paths.document, audioPath);
  if (!inputFile.exists) return null;

  const outputPath = `${audioPath.replace(/\.aac$/, '')}.m4a`;
  const outputFile = new File(Paths.document, outputPath);
  outputFile.create({ overwrite: true });
  let durationSeconds = 0;
  try {
    durationSeconds = await remuxFile(inputFile, outputFile);
  } finally {
    if (durationSeconds === 0) outputFile.delete();
  }
  if (durationSeconds === 0) return null;
  return { audioPath: outputPath, audioDurationSec: Math.max(1, Math.round(durationSeconds)) };
};
