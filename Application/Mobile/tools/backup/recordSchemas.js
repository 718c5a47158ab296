import { ALLERGENS, DIETS } from '@pocketcue/contract/dietary.js';
import { CAPTURE_TYPES, dateSchema, textSchema } from '@pocketcue/contract/fields.js';
import {
  actionItemSchema,
  attentionItemSchema,
  dishSchema,
  flashcardSchema,
  keyDateSchema,
  keyFactSchema,
  quizQuestionSchema,
} from '@pocketcue/contract/items.js';
import { transcriptionSchema } from '@pocketcue/contract/responses.js';
import { z } from 'zod';
import { CARD_JOB_KINDS } from '../rules/captureStatus';
import { LIST_NAMES } from '../rules/items';
import { getCaptureDirectory } from '../rules/mediaPaths';
import { MAX_INTERVAL_DAYS, MIN_EASE } from '../rules/reviewSchedule';
import { hourSchema, preferencesSchema } from '../rules/settingsSchema';

const id = z.guid();
const timestamp = z.iso.datetime();
const count = z.int().min(0);
const originalIdentity = z.array(z.string());
const optionalText = z.string().nullable();

const getFileName = (path) => path.split('/').at(-1);
const mediaPath = z.string().refine((path) => /^\w[\w.-]{0,199}$/.test(getFileName(path)));

// Only the file name is taken from a backup, so it cannot write outside its capture's directory.
const relocateMedia = (capture) => {
  const relocatePath = (path) => path && `${getCaptureDirectory(capture.id)}/${getFileName(path)}`;
  return {
    ...capture,
    imagePaths: capture.imagePaths.map(relocatePath),
    audioPath: relocatePath(capture.audioPath),
    pdfPath: relocatePath(capture.pdfPath),
  };
};

const captureSchema = z
  .object({
    id,
    type: z.enum(CAPTURE_TYPES),
    title: z.string(),
    isTitleEdited: z.boolean(),
    createdAt: timestamp,
    capturedOn: dateSchema,
    status: z.enum(['pending', 'ready', 'failed']),
    isPaused: z.boolean(),
    errorMessage: optionalText,
    jobError: z
      .object({ kind: z.enum(CARD_JOB_KINDS), code: optionalText, message: z.string() })
      .nullable()
      .catch(null),
    inputKind: z.enum(['images', 'recording', 'audio', 'pdf', 'text']),
    imagePaths: z.array(mediaPath),
    audioPath: mediaPath.nullable(),
    audioDurationSec: count.nullable(),
    pdfPath: mediaPath.nullable(),
    tripId: id.nullable(),
    language: optionalText,
    sourceLanguage: optionalText,
    menuLanguage: optionalText,
    droppedItemCount: count,
  })
  .transform(relocateMedia);

const reminderFields = {
  reminderId: id.nullable(),
  reminderAt: timestamp.nullable(),
  reminderBasis: z
    .object({ date: dateSchema, isPickedDate: z.boolean(), hour: hourSchema, timeZone: z.string() })
    .nullable(),
};

const hasCompleteReminder = (item) =>
  !item.reminderAt || Boolean(item.reminderId && item.reminderBasis);

const createListSchema = (itemSchema, storedFields) =>
  z.array(
    itemSchema
      .extend({
        id,
        position: count,
        createdAt: timestamp,
        isEdited: z.boolean(),
        originalIdentity,
        ...storedFields,
      })
      .refine(hasCompleteReminder),
  );

/** A capture with the rows that belong to it, by table name and without their `captureId`. */
export const captureRecordSchema = z.object({
  capture: captureSchema,
  tables: z.object({
    dishes: createListSchema(dishSchema, {
      rank: z.int().min(1).nullable(),
      reason: optionalText,
      allergens: z.array(z.enum(ALLERGENS)),
      dietConflicts: z.array(z.enum(DIETS)),
      savedToTrip: z.boolean(),
      savedAt: timestamp.nullable(),
    }),
    actionItems: createListSchema(actionItemSchema, { done: z.boolean(), ...reminderFields }),
    flashcards: createListSchema(flashcardSchema, {
      easeHundredths: z.int().min(MIN_EASE),
      intervalDays: count.max(MAX_INTERVAL_DAYS),
      dueAt: timestamp,
    }),
    quizQuestions: createListSchema(quizQuestionSchema),
    keyFacts: createListSchema(keyFactSchema),
    attentionItems: createListSchema(attentionItemSchema),
    keyDates: createListSchema(keyDateSchema, reminderFields),
    removedItems: z.array(z.object({ listName: z.enum(LIST_NAMES), originalIdentity })),
    quizSessions: z.array(z.object({ id, startedAt: timestamp, score: count, total: count })),
    emailDrafts: z
      .array(z.object({ subject: z.string(), body: z.string(), updatedAt: timestamp }))
      .max(1),
    sourceTexts: z
      .array(
        z.object({ text: z.string(), segments: transcriptionSchema.shape.segments.nullable() }),
      )
      .max(1),
    results: z.array(z.object({ resultJson: z.string() })).max(1),
  }),
});

export const librarySchema = z.object({
  preferences: preferencesSchema,
  trips: z.array(
    z.object({
      id,
      name: textSchema,
      destination: optionalText,
      startDate: dateSchema.nullable(),
      endDate: dateSchema.nullable(),
      createdAt: timestamp,
    }),
  ),
});
