import { useUsage } from '../tools/queries/billing';
import { useIsOnline } from '../tools/queries/connectivity';
import Banner from './Common/Banner';
import Button from './Common/Button';
import IntroScreen from './Common/IntroScreen';
import OfferList from './Paywall/OfferList';
import SubscriptionTerms from './Paywall/SubscriptionTerms';
import UsagePanel from './Paywall/UsagePanel';
import { useCheckout } from './Paywall/useCheckout';

const Paywall = () => {
  const isOnline = useIsOnline();
  const { data: usage } = useUsage();
  const checkout = useCheckout();
  const { billingStatus, selectedOffer, notice, isPurchasing, isRestoring } = checkout;
  const canUseStore = isOnline && billingStatus.data?.isAvailable && !isPurchasing && !isRestoring;

  const footer = (
    <>
      {notice && <Banner {...notice} />}
      <Button
        label="Subscribe"
        variant="primary"
        busy={isPurchasing}
        disabled={!canUseStore || !selectedOffer || usage?.unlimited}
        onPress={checkout.subscribe}
      />
      <Button
        label="Restore"
        variant="plain"
        busy={isRestoring}
        disabled={!canUseStore}
        onPress={checkout.restore}
      />
    </>
  );

  return (
    <IntroScreen
      overline="Pocketcue Unlimited"
      title="No monthly limit"
      subtitle="Make all the cards you need."
      footer={footer}
    >
      <UsagePanel />
      {!isOnline && (
        <Banner icon="cloud-offline-outline" message="You’re offline. Reconnect to subscribe." />
      )}
      <OfferList
        billingStatus={billingStatus}
        selectedOffer={selectedOffer}
        onSelect={checkout.selectProduct}
      />
      <SubscriptionTerms offer={selectedOffer} />
    </IntroScreen>
  );
};

export default Paywall;
