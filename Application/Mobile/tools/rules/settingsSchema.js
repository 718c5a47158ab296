import { ALLERGENS, DIETS } from '@pocketcue/contract/dietary.js';
import { languageSchema } from '@pocketcue/contract/fields.js';
import { TARGET_LANGUAGES } from '@pocketcue/contract/languages.js';
import { z } from 'zod';

const DEFAULT_REMINDER_HOUR = 9;
const FALLBACK_TARGET_LANGUAGE = 'en';

export const hourSchema = z.int().min(0).max(23);

/** The settings that a backup carries. */
export const preferencesSchema = z.object({
  targetLanguage: languageSchema,
  reminderHour: hourSchema,
  allergens: z.array(z.enum(ALLERGENS)),
  diets: z.array(z.enum(DIETS)),
});

const editableSettingsSchema = preferencesSchema.extend({
  uploadConsent: z.enum(['granted', 'declined']).nullable(),
});

export const settingsChangesSchema = editableSettingsSchema.partial();

/** Only values that the user chose are stored. An invalid one is read as not chosen. */
export const storedSettingsSchema = z.object({
  installId: z.uuid(),
  ...Object.fromEntries(
    Object.entries(editableSettingsSchema.shape).map(([name, schema]) => [
      name,
      schema.optional().catch(undefined),
    ]),
  ),
});

export const applyDefaultSettings = (stored, deviceLanguage) => ({
  installId: stored.installId,
  targetLanguage:
    stored.targetLanguage ??
    (TARGET_LANGUAGES.includes(deviceLanguage) ? deviceLanguage : FALLBACK_TARGET_LANGUAGE),
  reminderHour: stored.reminderHour ?? DEFAULT_REMINDER_HOUR,
  allergens: stored.allergens ?? [],
  diets: stored.diets ?? [],
  uploadConsent: stored.uploadConsent ?? null,
});
