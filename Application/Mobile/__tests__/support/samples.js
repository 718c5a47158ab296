import path from 'node:path';

export const getSamplePath = (fileName) =>
  path.join(__dirname, '../../../../dev/samples', fileName);

export const getFixturePath = (fileName) => path.join(__dirname, 'fixtures', fileName);
