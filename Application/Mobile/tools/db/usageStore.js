import { entitlementSchema, usageSchema } from '@pocketcue/contract/responses.js';
import { z } from 'zod';
import { getLocalDate } from '../rules/calendarDates';
import { getCurrentUsage } from '../rules/usage';
import { readStoredRecord, writeStoredRecord } from './storedRecords';

const storedEntitlementSchema = entitlementSchema.extend({ lastCheckedAt: z.iso.datetime() });

const NO_ENTITLEMENT = { active: false, productId: null, expiresAt: null, lastCheckedAt: null };

/** Returns the local mirror of the relay's usage record. It is for display, not enforcement. */
export const getUsage = async ({ keyValueStore, locale }) =>
  getCurrentUsage(
    await readStoredRecord(keyValueStore, 'usage', usageSchema),
    getLocalDate(new Date(), locale.getTimeZone()),
  );

export const saveUsage = ({ keyValueStore }, usage) =>
  writeStoredRecord(keyValueStore, 'usage', usage);

export const getEntitlement = async ({ keyValueStore }) => {
  const stored = await readStoredRecord(keyValueStore, 'entitlement', storedEntitlementSchema);
  if (!stored) return NO_ENTITLEMENT;
  const isExpired = stored.expiresAt !== null && new Date(stored.expiresAt) <= new Date();
  return { ...stored, active: stored.active && !isExpired };
};

export const saveEntitlement = ({ keyValueStore }, entitlement) =>
  writeStoredRecord(keyValueStore, 'entitlement', {
    ...entitlement,
    lastCheckedAt: new Date().toISOString(),
  });
