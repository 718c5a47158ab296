import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CAPTURE_MODES } from '../../constants/captureModes';
import { formatDate } from '../../tools/format/dates';
import { formatPrice } from '../../tools/format/prices';
import { joinDetails } from '../../tools/format/text';
import { useServices } from '../../tools/ServicesContext';
import AppText from '../Common/AppText';
import ListRow from '../Common/ListRow';

const MealRow = ({ meal }) => {
  const navigation = useNavigation();
  const { mediaFiles } = useServices();
  const price = formatPrice(meal);

  return (
    <ListRow
      icon={CAPTURE_MODES.menu.icon}
      imageUri={meal.thumbnailPath && mediaFiles.getUri(meal.thumbnailPath)}
      title={meal.originalName}
      trailing={
        price && (
          <AppText variant="strong" style={styles.price}>
            {price}
          </AppText>
        )
      }
      onPress={() => navigation.navigate('Card', { captureId: meal.captureId })}
    >
      {meal.translatedName !== meal.originalName && (
        <AppText variant="detail" numberOfLines={2}>
          {meal.translatedName}
        </AppText>
      )}
      <AppText variant="caption" numberOfLines={2}>
        {joinDetails(formatDate(meal.savedAt), meal.captureTitle)}
      </AppText>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  price: { maxWidth: '35%', textAlign: 'right' },
});

export default memo(MealRow);
