import { parseArgs } from 'node:util';
import dotenv from 'dotenv';
import { downloadModels } from './downloadModels.js';
import { MODELS } from './manifest.js';
import { getModelDirectory } from './modelFiles.js';
import { MODEL_SOURCES } from './sources.js';

const parseSourceNames = () => {
  const sourceNames = Object.keys(MODEL_SOURCES);
  const { source } = parseArgs({ options: { source: { type: 'string' } } }).values;
  if (source === undefined) return sourceNames;
  if (!sourceNames.includes(source)) {
    throw new Error(`--source must be one of ${sourceNames.join(', ')}; received "${source}"`);
  }
  return [source];
};

dotenv.config({ quiet: true });

try {
  await downloadModels({
    models: MODELS,
    modelDirectory: getModelDirectory(),
    sourceNames: parseSourceNames(),
    log: console.log,
  });
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
