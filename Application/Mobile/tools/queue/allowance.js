import { getUsage, saveEntitlement, saveUsage } from '../db/usageStore';
import { createQuotaError } from '../rules/errors';
import { hasAllowance } from '../rules/usage';
import { setQuotaExceeded } from './queueStore';
import { getRelayContext } from './relayContext';

/** Mirrors `usage` from the relay, and resumes the queue when allowance remains. */
export const applyUsage = async (services, usage) => {
  await saveUsage(services, usage);
  if (hasAllowance(usage)) setQuotaExceeded(false);
};

/** Throws a quota error if the relay reports no allowance, so that a large upload is skipped. */
export const checkAllowance = async (services, context) => {
  // When this request fails, the upload that follows retries and reports the cause.
  const usage = await services.relay.getUsage(context).catch(() => null);
  if (usage && !hasAllowance(usage)) throw createQuotaError(usage);
};

const verifyPurchase = async (services, purchase) => {
  if (!purchase) return null;
  const response = await services.relay.verifyEntitlement(
    purchase,
    await getRelayContext(services),
  );
  await applyUsage(services, { ...(await getUsage(services)), unlimited: response.active });
  return saveEntitlement(services, response);
};

export const purchaseSubscription = async (services, { productId }) =>
  verifyPurchase(services, await services.billing.purchase(productId));

export const restoreSubscription = async (services) =>
  verifyPurchase(services, await services.billing.restore());

/** Resends the current receipt, which carries any renewal, then mirrors the relay's usage. */
export const refreshAllowance = async (services) => {
  try {
    await verifyPurchase(services, (await services.billing.status()).purchase);
  } finally {
    await applyUsage(services, await services.relay.getUsage(await getRelayContext(services)));
  }
};
