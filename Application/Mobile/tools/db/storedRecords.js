import { parseJson } from '../rules/parseJson';
import { publishChanges } from './changeEvents';

// Stored with every record, so that a later release can tell which shape it is reading.
const RECORD_VERSION = 1;

const getStorageKey = (name) => `pocketcue.${name}`;

/** Returns the record `name` from the key-value store, or null when it is absent or corrupt. */
export const readStoredRecord = async (keyValueStore, name, schema) =>
  parseJson(await keyValueStore.getItem(getStorageKey(name)), schema);

export const writeStoredRecord = async (keyValueStore, name, record) => {
  const text = JSON.stringify({ version: RECORD_VERSION, ...record });
  await keyValueStore.setItem(getStorageKey(name), text);
  publishChanges(new Set([name]));
  return record;
};
