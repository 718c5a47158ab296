import { RelayError } from '@pocketcue/contract/errors.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBillingStatus, usePurchase, useRestorePurchase } from '../../tools/queries/billing';
import { showToast } from '../Common/toastStore';

const NOTICES = {
  notFound: {
    tone: 'warning',
    message: 'No active subscription was found for this store account.',
  },
  unverified: {
    tone: 'error',
    message: 'Your purchase couldn’t be confirmed. Tap Restore to try again at no extra charge.',
  },
  storeError: { tone: 'error', message: 'The store couldn’t complete that. Please try again.' },
};

export const useCheckout = () => {
  const navigation = useNavigation();
  const billingStatus = useBillingStatus();
  const purchase = usePurchase();
  const restorePurchase = useRestorePurchase();
  const [productId, setProductId] = useState(null);
  const [notice, setNotice] = useState(null);

  const offers = billingStatus.data?.offers ?? [];
  const selectedOffer = offers.find((offer) => offer.productId === productId) ?? offers[0];

  const handleActivated = () => {
    showToast('Pocketcue Unlimited is active', { tone: 'success' });
    navigation.goBack();
  };

  const handleError = (error) =>
    setNotice(error instanceof RelayError ? NOTICES.unverified : NOTICES.storeError);

  // The entitlement is null when the user cancels the store's payment sheet.
  const handlePurchased = (entitlement) => {
    if (entitlement?.active) handleActivated();
    else if (entitlement) setNotice(NOTICES.unverified);
  };

  const handleRestored = (entitlement) => {
    if (entitlement?.active) handleActivated();
    else setNotice(NOTICES.notFound);
  };

  return {
    billingStatus,
    selectedOffer,
    notice,
    isPurchasing: purchase.isPending,
    isRestoring: restorePurchase.isPending,
    selectProduct: setProductId,
    subscribe: () => {
      setNotice(null);
      purchase.mutate(
        { productId: selectedOffer.productId },
        { onSuccess: handlePurchased, onError: handleError },
      );
    },
    restore: () => {
      setNotice(null);
      restorePurchase.mutate(undefined, { onSuccess: handleRestored, onError: handleError });
    },
  };
};
