import { randomUUID } from 'node:crypto';
import { APPLICATION_ID, SUBSCRIPTION_PRODUCT_IDS } from '@pocketcue/contract/products.js';
import { json, Router } from 'express';
import { DateTime } from 'luxon';

const getDefaultExpiry = (productId) =>
  DateTime.utc()
    .plus(productId.endsWith('.yearly') ? { years: 1 } : { months: 1 })
    .toISO();

/** Returns the payload of a StoreKit 2 transaction. `expiresAt` and `revokedAt` are ISO times. */
export const createTransaction = ({
  productId = SUBSCRIPTION_PRODUCT_IDS[0],
  originalTransactionId = randomUUID(),
  expiresAt = getDefaultExpiry(productId),
  revokedAt,
} = {}) => ({
  bundleId: APPLICATION_ID,
  environment: 'Sandbox',
  productId,
  originalTransactionId,
  purchaseDate: Date.now(),
  signedDate: Date.now(),
  expiresDate: Date.parse(expiresAt),
  revocationDate: revokedAt ? Date.parse(revokedAt) : undefined,
});

/** Signs a receipt for any purchase that is requested. It keeps no state. */
export const createSandboxStoreRouter = (signingChain) =>
  Router().post('/sandbox-store/receipts', json(), async (request, response) => {
    const transaction = createTransaction(request.body);
    response.json({
      platform: 'ios',
      receipt: await signingChain.signPayload(transaction),
      productId: transaction.productId,
      originalTransactionId: transaction.originalTransactionId,
      expiresAt: new Date(transaction.expiresDate),
    });
  });
