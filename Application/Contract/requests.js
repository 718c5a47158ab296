import { z } from 'zod';
import { actionItemTextSchema, CAPTURE_TYPES, dateSchema, withNullFallback } from './fields.js';
import {
  MAX_IMAGE_BYTES,
  MAX_IMAGE_COUNT,
  MAX_PDF_BYTES,
  MAX_TITLE_LENGTH,
  MAX_TRANSCRIPT_LENGTH,
} from './limits.js';

const MAX_ACTION_ITEM_COUNT = 1000;
const MAX_RECEIPT_LENGTH = 32_000;

const getBase64Length = (byteCount) => 4 * Math.ceil(byteCount / 3);

/** Accepts null as well as a missing value; both parse as undefined. */
const makeOptional = (schema) => schema.nullish().transform((value) => value ?? undefined);

// Some encoders add a data URL prefix or wrap lines.
const createBase64Schema = (maxBytes, subject) =>
  z
    .string()
    .overwrite((text) => text.replace(/^data:[\w/+.-]{0,100};base64,/, '').replace(/\s/g, ''))
    .min(1)
    .max(getBase64Length(maxBytes), `${subject} can be at most ${maxBytes / 2 ** 20} MB.`)
    .refine((text) => !/[^\w+/=-]/.test(text));

/** Parses a BCP 47 tag as its primary language subtag. */
const languageTagSchema = z
  .string()
  .regex(/^[a-z]{2,3}([-_][a-z0-9]{1,8}){0,8}$/i)
  .transform((tag) => tag.split(/[-_]/)[0].toLowerCase());

// Devices also report UN M.49 areas such as "419", which say nothing about date order.
const regionSchema = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/)
  .optional()
  .catch(undefined);

const labelSchema = z.string().transform((text) => text.trim().slice(0, MAX_TITLE_LENGTH));

const checklistItemSchema = z.object({
  text: actionItemTextSchema,
  owner: withNullFallback(labelSchema.pipe(z.string().min(1))),
  dueDate: withNullFallback(dateSchema),
  done: z.boolean().catch(false),
});

const hasValidInput = ({ type, images, transcript, pdf, actionItems }) => {
  const fileInputCount = [images, pdf].filter(Boolean).length;
  if (type === 'email') return fileInputCount === 0 && (transcript ?? actionItems) !== undefined;
  return fileInputCount === 0 ? transcript !== undefined : fileInputCount === 1 && !transcript;
};

export const structureRequestSchema = z
  .object({
    installId: makeOptional(z.string()),
    type: z.enum([...CAPTURE_TYPES, 'email']),
    language: makeOptional(languageTagSchema).transform((language) => language ?? 'en'),
    sourceLanguage: makeOptional(languageTagSchema),
    region: regionSchema,
    capturedOn: makeOptional(dateSchema),
    images: makeOptional(
      z
        .array(createBase64Schema(MAX_IMAGE_BYTES, 'A photo'))
        .max(MAX_IMAGE_COUNT, `A capture can have at most ${MAX_IMAGE_COUNT} photos.`)
        .transform((images) => (images.length > 0 ? images : null)),
    ),
    pdf: makeOptional(createBase64Schema(MAX_PDF_BYTES, 'A PDF')),
    transcript: makeOptional(
      z
        .string()
        .max(
          MAX_TRANSCRIPT_LENGTH,
          `A text can be at most ${MAX_TRANSCRIPT_LENGTH.toLocaleString('en')} characters long.`,
        ),
    ),
    title: makeOptional(labelSchema),
    actionItems: makeOptional(
      z
        .array(checklistItemSchema)
        .max(MAX_ACTION_ITEM_COUNT, `An email can list at most ${MAX_ACTION_ITEM_COUNT} tasks.`),
    ),
  })
  .refine(hasValidInput, 'Send exactly one of images, transcript and pdf.');

export const transcribeQuerySchema = z.object({
  language: z.preprocess((value) => value || undefined, makeOptional(languageTagSchema)),
});

export const entitlementRequestSchema = z.object({
  installId: makeOptional(z.string()),
  platform: z.enum(['ios', 'android']),
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});
