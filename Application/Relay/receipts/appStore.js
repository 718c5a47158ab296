import 'reflect-metadata';
import { hash } from 'node:crypto';
import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { APPLICATION_ID, SUBSCRIPTION_PRODUCT_IDS } from '@pocketcue/contract/products.js';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { InvalidReceiptError } from './InvalidReceiptError.js';

/** SHA-256 of the certificate "Apple Root CA - G3". */
export const APPLE_ROOT_FINGERPRINT =
  '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';
export const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';

const timestampSchema = z.number().pipe(z.coerce.date());
const headerSchema = z.object({ x5c: z.array(z.base64()).length(3) });

const transactionSchema = z.object({
  bundleId: z.literal(APPLICATION_ID),
  productId: z.enum(SUBSCRIPTION_PRODUCT_IDS),
  // App Review and TestFlight purchase in Apple's sandbox, against the production relay.
  environment: z.enum(['Production', 'Sandbox']),
  originalTransactionId: z.string().min(1),
  purchaseDate: timestampSchema,
  signedDate: timestampSchema,
  expiresDate: timestampSchema,
  revocationDate: timestampSchema.optional(),
});

const notificationSchema = z.object({
  signedDate: timestampSchema,
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

const isChainTrusted = async ([leaf, intermediate, root], rootFingerprint, date) =>
  hash('sha256', Buffer.from(root.rawData)) === rootFingerprint &&
  intermediate.getExtension(BasicConstraintsExtension)?.ca === true &&
  intermediate.getExtension(INTERMEDIATE_EXTENSION_OID) !== null &&
  leaf.getExtension(LEAF_EXTENSION_OID) !== null &&
  (await root.verify({ date })) &&
  (await intermediate.verify({ date, publicKey: root.publicKey })) &&
  (await leaf.verify({ date, publicKey: intermediate.publicKey }));

/** Returns the payload of `jws` if its chain ends in the pinned root and was valid at signing. */
const verifyPayload = async (jws, payloadSchema, rootFingerprint) => {
  try {
    const { x5c } = headerSchema.parse(decodeProtectedHeader(jws));
    const payload = payloadSchema.parse(decodeJwt(jws));
    const chain = x5c.map((text) => new X509Certificate(Buffer.from(text, 'base64')));
    if (!(await isChainTrusted(chain, rootFingerprint, payload.signedDate))) {
      throw new Error('Certificate chain is not trusted');
    }
    await compactVerify(jws, await chain[0].publicKey.export(), { algorithms: ['ES256'] });
    return payload;
  } catch (error) {
    throw new InvalidReceiptError('App Store payload failed verification', { cause: error });
  }
};

/** Verifies a StoreKit 2 signed transaction, offline, and returns its subscription state. */
export const verifyAppStoreTransaction = async (jws, rootFingerprint) => {
  const transaction = await verifyPayload(jws, transactionSchema, rootFingerprint);
  return {
    storeId: transaction.originalTransactionId,
    productId: transaction.productId,
    expiresAt: transaction.expiresDate,
    isRevoked: transaction.revocationDate !== undefined,
    // A transaction does not say, and offline verification needs no grace period.
    isRenewing: false,
    purchasedAt: transaction.purchaseDate,
    issuedAt: transaction.signedDate,
  };
};

/** Verifies a server notification and returns its signed transaction, if it has one. */
export const verifyAppStoreNotification = async (jws, rootFingerprint) =>
  (await verifyPayload(jws, notificationSchema, rootFingerprint)).data?.signedTransactionInfo;
