import { hash } from 'node:crypto';
import { RelayError } from '@pocketcue/contract/errors.js';
import * as subscriptionStore from '../db/subscriptionStore.js';
import { verifyAppStoreNotification, verifyAppStoreTransaction } from './appStore.js';
import { StoreUnavailableError } from './googlePlay.js';
import { InvalidReceiptError } from './InvalidReceiptError.js';

// Covers a subscriber's devices and reinstalls, but not a receipt that is published online.
const MAX_INSTALLS_PER_SUBSCRIPTION = 10;
const OUTAGE_GRACE_DAYS = 3;

const hashStoreId = (platform, storeId) => hash('sha256', `${platform}:${storeId}`, 'buffer');

export const createEntitlements = (dependencies) => {
  const { database, logger, getCurrentTime, appStoreRootFingerprint } = dependencies;
  const verifiers = {
    ios: (receipt) => verifyAppStoreTransaction(receipt, appStoreRootFingerprint),
    android: dependencies.verifyGooglePlayToken,
  };

  /** Verifies and stores `receipt`, and resolves to the hash of its subscription. */
  const recordReceipt = async (platform, receipt) => {
    const { storeId, replacedStoreId, ...subscription } = await verifiers[platform](receipt);
    const subscriptionHash = hashStoreId(platform, storeId);
    await subscriptionStore.saveSubscription(database, subscriptionHash, subscription);
    if (replacedStoreId) {
      // No receipt is newer than infinity, so the replaced purchase stays revoked.
      await subscriptionStore.saveSubscription(database, hashStoreId(platform, replacedStoreId), {
        ...subscription,
        isRevoked: true,
        purchasedAt: 'infinity',
      });
    }
    return subscriptionHash;
  };

  /** Falls back on the stored state of a purchase token that was verified before. */
  const recoverFromOutage = async (token, cause) => {
    logger.warn({ error: cause }, 'Google Play is unavailable');
    const subscriptionHash = hashStoreId('android', token);
    if (await subscriptionStore.grantGracePeriod(database, subscriptionHash, OUTAGE_GRACE_DAYS)) {
      return subscriptionHash;
    }
    throw new RelayError('overloaded', 'The store cannot be reached. Try again in a moment.');
  };

  /** Links the install to the subscription in `receipt`, and resolves to its entitlement. */
  const verifyReceipt = async (install, platform, receipt) => {
    const subscriptionHash = await recordReceipt(platform, receipt).catch((error) => {
      if (error instanceof StoreUnavailableError) return recoverFromOutage(receipt, error);
      if (!(error instanceof InvalidReceiptError)) throw error;
      logger.warn({ platform, reason: error.message }, 'Receipt rejected');
      return null;
    });
    if (subscriptionHash) {
      await subscriptionStore.linkInstall(
        database,
        subscriptionHash,
        install.hash,
        MAX_INSTALLS_PER_SUBSCRIPTION,
      );
    }
    return subscriptionStore.getEntitlement(database, install.hash, getCurrentTime());
  };

  const applyAppStoreNotification = async (signedPayload) => {
    try {
      const receipt = await verifyAppStoreNotification(signedPayload, appStoreRootFingerprint);
      if (receipt) await recordReceipt('ios', receipt);
    } catch (error) {
      if (!(error instanceof InvalidReceiptError)) throw error;
      throw new RelayError('malformed_request', 'The notification is not valid.', { cause: error });
    }
  };

  return { verifyReceipt, applyAppStoreNotification };
};
