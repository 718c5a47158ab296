import { getEntitlement, getUsage } from '../db/usageStore';
import { purchaseSubscription, restoreSubscription } from '../queue/allowance';
import { useStoreMutation, useStoreQuery } from './storeHooks';

const CALLER_HANDLES_ERROR = { meta: { handlesError: true } };

export const useUsage = () =>
  useStoreQuery({ queryKey: ['usage'], read: getUsage, dependsOn: ['usage'] });

export const useEntitlement = () =>
  useStoreQuery({ queryKey: ['entitlement'], read: getEntitlement, dependsOn: ['entitlement'] });

export const useBillingStatus = () =>
  useStoreQuery({
    queryKey: ['billingStatus'],
    read: ({ billing }) => billing.status(),
    dependsOn: ['entitlement'],
  });

export const usePurchase = () => useStoreMutation(purchaseSubscription, CALLER_HANDLES_ERROR);

export const useRestorePurchase = () => useStoreMutation(restoreSubscription, CALLER_HANDLES_ERROR);
