import { SUBSCRIPTION_PRODUCT_IDS } from '@pocketcue/contract/products.js';
import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'sandboxStore.subscription';
const [MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID] = SUBSCRIPTION_PRODUCT_IDS;
const OFFERS = [
  { productId: MONTHLY_PRODUCT_ID, title: 'Unlimited Monthly', period: 'month', price: '$4.99' },
  { productId: YEARLY_PRODUCT_ID, title: 'Unlimited Yearly', period: 'year', price: '$39.99' },
];

/** Returns an `issueReceipt` function that has the development relay's sandbox store sign. */
export const createReceiptIssuer = (relayUrl) => async (subscription) => {
  const response = await fetch(`${relayUrl}/sandbox-store/receipts`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(subscription),
  });
  if (!response.ok) throw new Error(`Sandbox store responded with HTTP ${response.status}`);
  return response.json();
};

export const createSandboxBilling = ({ issueReceipt }) => {
  const issuePurchase = async (subscription) => {
    const { platform, receipt, ...issuedSubscription } = await issueReceipt(subscription);
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(issuedSubscription));
    return { platform, receipt };
  };

  // The sandbox signing chain changes at each relay start, so the receipt is issued again.
  const restore = async () => {
    const subscription = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
    return subscription && issuePurchase(subscription);
  };

  return {
    purchase: (productId) => issuePurchase({ productId }),
    restore,
    status: async () => ({ isAvailable: true, offers: OFFERS, purchase: await restore() }),
  };
};
