import { z } from 'zod';
import { MAX_ACTION_ITEM_LENGTH, MAX_TITLE_LENGTH } from './limits.js';

export const CAPTURE_TYPES = ['menu', 'meeting', 'study', 'document'];

export const textSchema = z.string().trim().min(1);
export const titleSchema = textSchema.max(MAX_TITLE_LENGTH);
export const actionItemTextSchema = textSchema.max(MAX_ACTION_ITEM_LENGTH);
export const dateSchema = z.iso.date();
export const priceSchema = z.string().regex(/^\d{1,12}(\.\d{1,3})?$/);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
export const languageSchema = z.string().regex(/^[a-z]{2,3}$/);

/** A missing or invalid value parses as null, so the enclosing item stays valid. */
export const withNullFallback = (schema) => schema.nullable().catch(null);
