import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { deviceState } from './deviceState';

export const getSamplePath = (fileName) =>
  path.join(__dirname, '../../../../dev/samples', fileName);

export const getFixturePath = (fileName) => path.join(__dirname, 'fixtures', fileName);

/** Writes a file outside the app's directories, for a picker to return. */
export const writeInputFile = (fileName, content) => {
  const filePath = path.join(deviceState.storageDirectory, fileName);
  writeFileSync(filePath, content);
  return filePath;
};
