import { z } from 'zod';
import { ALLERGENS, DIETS } from './dietary.js';
import {
  actionItemTextSchema,
  currencySchema,
  dateSchema,
  priceSchema,
  textSchema,
  withNullFallback,
} from './fields.js';
import { QUIZ_OPTION_COUNT } from './limits.js';

const optionalTextSchema = withNullFallback(textSchema);
const flagSchema = z.boolean().catch(false);
const fractionSchema = z.number().min(0).max(1);

// One unknown member must not discard the known ones: they may be allergens.
const createSubsetSchema = (members) =>
  z
    .array(z.unknown())
    .catch([])
    .transform((values) => members.filter((member) => values.includes(member)));

const sourceSchema = withNullFallback(
  z.object({
    quote: textSchema,
    // 1-based index of the image or PDF page.
    page: z.int().min(1).optional(),
    // Fractions of the uploaded image's width and height.
    box: z
      .object({
        x: fractionSchema,
        y: fractionSchema,
        width: fractionSchema,
        height: fractionSchema,
      })
      .optional()
      .catch(undefined),
    // UTF-16 index into the transcript.
    offset: z.int().min(0).optional(),
  }),
);

export const dishSchema = z.object({
  rank: z.int().min(1),
  originalName: textSchema,
  translatedName: textSchema,
  description: optionalTextSchema,
  price: withNullFallback(priceSchema),
  currency: withNullFallback(currencySchema),
  allergens: createSubsetSchema(ALLERGENS),
  // The subset of `allergens` that the menu states; the others are "likely".
  printedAllergens: createSubsetSchema(ALLERGENS),
  dietConflicts: createSubsetSchema(DIETS),
  phrase: textSchema,
  phraseTranslit: optionalTextSchema,
  reason: textSchema,
  lowConfidence: flagSchema,
  source: sourceSchema,
});

export const unrankedDishSchema = dishSchema.omit({ rank: true, reason: true });

export const actionItemSchema = z.object({
  text: actionItemTextSchema,
  owner: optionalTextSchema,
  dueDate: withNullFallback(dateSchema),
  // User-facing explanation of a dueDate that was calculated.
  computedFrom: optionalTextSchema,
  source: sourceSchema,
});

export const flashcardSchema = z.object({
  front: textSchema,
  back: textSchema,
  source: sourceSchema,
});

export const quizQuestionSchema = z.object({
  question: textSchema,
  options: z.array(textSchema).length(QUIZ_OPTION_COUNT),
  correctIndex: z
    .int()
    .min(0)
    .max(QUIZ_OPTION_COUNT - 1),
  explanation: optionalTextSchema,
  source: sourceSchema,
});

export const keyFactSchema = z.object({
  label: textSchema,
  value: textSchema,
  lowConfidence: flagSchema,
  source: sourceSchema,
});

export const attentionItemSchema = z.object({
  text: textSchema,
  severity: z.enum(['info', 'warning']),
  source: sourceSchema,
});

export const keyDateSchema = z.object({
  label: textSchema,
  date: dateSchema,
  // User-facing explanation of a date that was calculated.
  computedFrom: optionalTextSchema,
  lowConfidence: flagSchema,
  source: sourceSchema,
});
