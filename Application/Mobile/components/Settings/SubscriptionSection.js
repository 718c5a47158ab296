import { APPLICATION_ID } from '@pocketcue/contract/products.js';
import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';
import { useUsage } from '../../tools/queries/billing';
import { useServices } from '../../tools/ServicesContext';
import RowGroup from '../Common/RowGroup';
import { showToast } from '../Common/toastStore';
import ValueRow from '../Common/ValueRow';
import UsagePanel from '../Paywall/UsagePanel';

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : `https://play.google.com/store/account/subscriptions?package=${APPLICATION_ID}`;

const SubscriptionSection = () => {
  const navigation = useNavigation();
  const { links } = useServices();
  const isSubscribed = useUsage().data?.unlimited;

  const handleManage = async () => {
    if (!isSubscribed) {
      navigation.navigate('Paywall');
    } else if (!(await links.openUrl(STORE_SUBSCRIPTIONS_URL))) {
      showToast('The store couldn’t be opened', { tone: 'error' });
    }
  };

  return (
    <>
      <UsagePanel />
      <RowGroup>
        <ValueRow
          icon="infinite-outline"
          label="Manage subscription"
          value={isSubscribed ? undefined : 'Free plan'}
          onPress={handleManage}
        />
      </RowGroup>
    </>
  );
};

export default SubscriptionSection;
