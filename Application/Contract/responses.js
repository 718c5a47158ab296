import { z } from 'zod';

export const usageSchema = z.object({
  periodMonth: z.string().regex(/^\d{4}-\d{2}$/),
  advancedUsed: z.int().min(0),
  limit: z.int().min(0),
  unlimited: z.boolean(),
});

export const structureResponseSchema = z.object({ resultJson: z.string(), usage: usageSchema });

export const transcriptionSchema = z.object({
  transcript: z.string().min(1),
  language: z.string(),
  // `transcript` is the segment texts joined with "\n"; times are in seconds.
  segments: z.array(z.object({ start: z.number(), end: z.number(), text: z.string() })),
});

export const entitlementSchema = z.object({
  active: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.iso.datetime().nullable(),
});

export const jobProgressSchema = z.object({
  step: z.enum(['queued', 'ocr', 'transcription', 'structuring']),
  progress: z.number().min(0).max(1),
});

export const healthSchema = z.object({
  status: z.literal('ok'),
  models: z.array(z.string()),
  spokenLanguages: z.array(z.string()),
  targetLanguages: z.array(z.string()),
});

export const errorResponseSchema = z.object({
  status: z.literal('error'),
  code: z.string(),
  message: z.string(),
  usage: usageSchema.optional(),
});
