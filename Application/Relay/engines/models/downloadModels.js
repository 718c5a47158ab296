import { existsSync, readFileSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { matchesChecksum } from './modelFiles.js';
import { MODEL_SOURCES } from './sources.js';

const listMissingFiles = (model, modelDirectory) =>
  model.files.filter((file) => {
    const filePath = path.join(modelDirectory, file.name);
    return !existsSync(filePath) || !matchesChecksum(readFileSync(filePath), file);
  });

const saveVerifiedFile = async (file, bytes, modelDirectory) => {
  if (!matchesChecksum(bytes, file)) throw new Error(`SHA-256 mismatch for ${file.name}`);
  const filePath = path.join(modelDirectory, file.name);
  const temporaryPath = `${filePath}.${process.pid}.partial`;
  await writeFile(temporaryPath, bytes);
  await rename(temporaryPath, filePath);
};

/** Resolves to the files of `model` that no source provided. */
const downloadModel = async (model, { modelDirectory, sourceNames, log }) => {
  const files = listMissingFiles(model, modelDirectory);
  if (files.length === 0) return [];

  for (const sourceName of sourceNames) {
    log(`Downloading ${model.name} (source: ${sourceName})`);
    try {
      const contents = await MODEL_SOURCES[sourceName](model, files);
      for (const [index, file] of files.entries()) {
        await saveVerifiedFile(file, contents[index], modelDirectory);
        log(`  ${file.name}: ${(contents[index].length / 1e6).toFixed(1)} MB, SHA-256 verified`);
      }
      return [];
    } catch (error) {
      log(`  Failed: ${error.message.split('\n')[0]}`);
    }
  }
  return listMissingFiles(model, modelDirectory);
};

/** Downloads each file of `models` that is absent or corrupt in `modelDirectory`. */
export const downloadModels = async ({ models, modelDirectory, sourceNames, log }) => {
  await mkdir(modelDirectory, { recursive: true });
  const missingFiles = [];
  for (const model of models) {
    missingFiles.push(...(await downloadModel(model, { modelDirectory, sourceNames, log })));
  }
  if (missingFiles.length > 0) {
    const fileNames = missingFiles.map(({ name }) => name).join(', ');
    throw new Error(
      `No source provided ${fileNames}. Put these files in ${modelDirectory} (see docs/models.md).`,
    );
  }
};
