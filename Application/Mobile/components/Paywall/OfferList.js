import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import Banner from '../Common/Banner';
import ChoiceCard from '../Common/ChoiceCard';
import LoadingState from '../Common/LoadingState';

const OfferList = ({ billingStatus, selectedOffer, onSelect }) => {
  const { data: status, isPending, refetch } = billingStatus;

  if (isPending) return <LoadingState label="Loading prices" />;
  if (status && !status.isAvailable) {
    return <Banner message="Purchases are unavailable in this build." />;
  }
  if (!selectedOffer) {
    return (
      <Banner
        tone="error"
        message="The store’s prices couldn’t be loaded."
        actionLabel="Try again"
        onAction={refetch}
      />
    );
  }

  return (
    <View role="radiogroup" style={styles.list}>
      {status.offers.map(({ productId, title, price, period }) => (
        <ChoiceCard
          key={productId}
          title={title}
          description={`${price} per ${period}`}
          selected={productId === selectedOffer.productId}
          onPress={() => onSelect(productId)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});

export default OfferList;
