import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { getModelDirectory } from '../../engines/models/modelFiles.js';

export const ENGLISH_MENU_ROWS = [
  ['Harbour Kitchen'],
  ['Roasted tomato soup', '6.50'],
  ['Grilled sea bass with fennel', '18.90'],
  ['Mushroom and leek pie', '13.40'],
  ['Slow cooked lamb shoulder', '21.00'],
  ['Warm apple crumble', '7.25'],
  ['Sparkling water', '2.80'],
];

export const getFixturePath = (name) => path.join(import.meta.dirname, 'fixtures', name);

export const readFixture = (name) => readFileSync(getFixturePath(name));

export const getTexts = (page) => page.lines.map(({ text }) => text);

export const findLine = (page, text) => page.lines.find((line) => line.text === text);

/** Creates an engine that is closed after the file's tests. */
export const startEngine = async (createEngine) => {
  const engine = await createEngine({ modelDirectory: getModelDirectory(), threadCount: 2 });
  after(engine.close);
  return engine;
};

/** Returns a function that writes bytes to a new file, which is removed after the file's tests. */
export const createFileWriter = () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'pocketcue-engines-'));
  after(() => rmSync(directory, { recursive: true }));
  return (bytes) => {
    const filePath = path.join(directory, randomUUID());
    writeFileSync(filePath, bytes);
    return filePath;
  };
};
