import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import envPaths from 'env-paths';
import { MODELS } from './manifest.js';

export const getModelDirectory = (environment = process.env) =>
  environment.MODEL_DIRECTORY || path.join(envPaths('pocketcue', { suffix: '' }).cache, 'models');

export const matchesChecksum = (bytes, file) => hash('sha256', bytes) === file.sha256;

/** Returns the verified bytes of a manifest file. Engines load models only through this. */
export const readModelFile = async (modelDirectory, fileName) => {
  const file = MODELS.flatMap(({ files }) => files).find(({ name }) => name === fileName);
  const filePath = path.join(modelDirectory, fileName);
  const bytes = await readFile(filePath);
  if (!matchesChecksum(bytes, file)) {
    throw new Error(`SHA-256 mismatch for ${filePath}; run "npm run models:download"`);
  }
  return bytes;
};
