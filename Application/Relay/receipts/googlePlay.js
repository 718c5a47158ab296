import { readFile } from 'node:fs/promises';
import { APPLICATION_ID, SUBSCRIPTION_PRODUCT_IDS } from '@pocketcue/contract/products.js';
import { z } from 'zod';
import { fetchUpstream } from '../fetchUpstream.js';
import { createAccessTokenProvider } from './googleAccessToken.js';
import { InvalidReceiptError } from './InvalidReceiptError.js';

export const GOOGLE_PLAY_URL = 'https://androidpublisher.googleapis.com';

const REQUEST_TIMEOUT_MS = 8000;
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,2000}$/;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
// A cancelled subscription stays usable until its expiryTime.
const ENTITLED_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map(
  (name) => `SUBSCRIPTION_STATE_${name}`,
);

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      // Absent while the first payment is pending.
      expiryTime: z.coerce.date().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

export class StoreUnavailableError extends Error {
  constructor(options) {
    super('Google Play gave no usable response', options);
    this.name = 'StoreUnavailableError';
  }
}

const rejectOutage = (cause) => {
  throw new StoreUnavailableError({ cause });
};

const createVerifier = ({ getAccessToken, googlePlayUrl, getCurrentTime, logger }) => {
  const baseUrl = `${googlePlayUrl}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;

  const callApi = async (method, path) => {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const headers = { Authorization: `Bearer ${await getAccessToken(signal).catch(rejectOutage)}` };
    return fetchUpstream(`${baseUrl}/${path}`, { method, headers, signal });
  };

  const fetchPurchase = async (token) => {
    try {
      const response = await callApi('GET', `subscriptionsv2/tokens/${token}`);
      return purchaseSchema.parse(await response.json());
    } catch (error) {
      if (!UNKNOWN_TOKEN_STATUSES.includes(error.code)) rejectOutage(error);
      throw new InvalidReceiptError('Google Play does not know the token', { cause: error });
    }
  };

  // Google refunds a purchase that stays unacknowledged for three days. After a failure, the
  // app's next verification tries again.
  const acknowledgePurchase = (productId, token) =>
    callApi('POST', `subscriptions/${productId}/tokens/${token}:acknowledge`).catch((error) =>
      logger.error({ error }, 'Google Play purchase could not be acknowledged'),
    );

  return async (token) => {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) throw new InvalidReceiptError('Malformed token');
    const purchase = await fetchPurchase(token);
    const [lineItem] = purchase.lineItems
      .filter((item) => item.expiryTime && SUBSCRIPTION_PRODUCT_IDS.includes(item.productId))
      .sort((first, second) => second.expiryTime - first.expiryTime);
    if (!lineItem) throw new InvalidReceiptError('Purchase has no paid subscription product');

    const isEntitled = ENTITLED_STATES.includes(purchase.subscriptionState);
    if (isEntitled && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      await acknowledgePurchase(lineItem.productId, token);
    }
    // The API returns the current state, so each response supersedes the previous one.
    const currentTime = getCurrentTime();
    return {
      storeId: token,
      replacedStoreId: isEntitled ? purchase.linkedPurchaseToken : undefined,
      productId: lineItem.productId,
      expiresAt: lineItem.expiryTime,
      isRevoked: !isEntitled,
      isRenewing: lineItem.autoRenewingPlan?.autoRenewEnabled === true,
      purchasedAt: currentTime,
      issuedAt: currentTime,
    };
  };
};

/** Resolves to a function that verifies a purchase token and returns its subscription state. */
export const loadGooglePlayVerifier = async ({ configuration, ...dependencies }) => {
  const filePath = configuration.googlePlayServiceAccountFile;
  if (!filePath) {
    return () => Promise.reject(new InvalidReceiptError('No service account is configured'));
  }
  try {
    const getAccessToken = await createAccessTokenProvider(await readFile(filePath, 'utf8'));
    return createVerifier({ ...dependencies, getAccessToken });
  } catch (error) {
    throw new Error(`Cannot read a Google service account key from ${filePath}`, { cause: error });
  }
};
