import {
  applyDefaultSettings,
  settingsChangesSchema,
  storedSettingsSchema,
} from '../rules/settingsSchema';
import { runExclusively } from './runExclusively';
import { readStoredRecord, writeStoredRecord } from './storedRecords';

const RECORD_NAME = 'settings';

const readOrCreateSettings = async ({ keyValueStore, createId }) =>
  (await readStoredRecord(keyValueStore, RECORD_NAME, storedSettingsSchema)) ??
  writeStoredRecord(keyValueStore, RECORD_NAME, { installId: createId() });

const transformSettings = (services, transform) =>
  runExclusively(services.keyValueStore, async () => {
    const stored = await readOrCreateSettings(services);
    await writeStoredRecord(services.keyValueStore, RECORD_NAME, transform(stored));
  });

export const getSettings = (services) =>
  runExclusively(services.keyValueStore, async () =>
    applyDefaultSettings(await readOrCreateSettings(services), services.locale.getLanguage()),
  );

export const updateSettings = (services, changes) =>
  transformSettings(services, (stored) => ({ ...stored, ...settingsChangesSchema.parse(changes) }));

export const resetSettings = (services) =>
  transformSettings(services, ({ installId }) => ({ installId }));

const getUnion = (first = [], second) => [...new Set([...first, ...second])];

/** Merges a backup's `preferences`: choices made on this phone win, and no allergy is dropped. */
export const mergePreferences = (services, preferences) =>
  transformSettings(services, (stored) => ({
    ...preferences,
    ...stored,
    allergens: getUnion(stored.allergens, preferences.allergens),
    diets: getUnion(stored.diets, preferences.diets),
  }));
