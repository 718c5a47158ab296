import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { CAPTURE_MODES } from '../../constants/captureModes';
import { formatLocalDate } from '../../tools/format/dates';
import { formatPrice } from '../../tools/format/prices';
import { joinDetails } from '../../tools/format/text';
import { useTimeZone } from '../../tools/queries/clock';
import { useServices } from '../../tools/ServicesContext';
import AppText from '../Common/AppText';
import Badge from '../Common/Badge';
import ListRow from '../Common/ListRow';
import WrapRow from '../Common/WrapRow';

const MealRow = ({ meal }) => {
  const navigation = useNavigation();
  const { mediaFiles } = useServices();
  const timeZone = useTimeZone();
  const price = formatPrice(meal);

  return (
    <ListRow
      icon={CAPTURE_MODES.menu.icon}
      imageUri={meal.thumbnailPath && mediaFiles.getUri(meal.thumbnailPath)}
      title={meal.originalName}
      onPress={() => navigation.navigate('Card', { captureId: meal.captureId })}
    >
      {meal.translatedName !== meal.originalName && (
        <AppText variant="detail" numberOfLines={2}>
          {meal.translatedName}
        </AppText>
      )}
      <WrapRow>
        {price && <Badge tone="action" label={price} />}
        <AppText variant="caption" numberOfLines={2}>
          {joinDetails(formatLocalDate(meal.savedAt, timeZone), meal.captureTitle)}
        </AppText>
      </WrapRow>
    </ListRow>
  );
};

export default memo(MealRow);
