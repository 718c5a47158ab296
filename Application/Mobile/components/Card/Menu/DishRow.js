import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { formatPrice } from '../../../tools/format/prices';
import AppText from '../../Common/AppText';
import Badge from '../../Common/Badge';
import Button from '../../Common/Button';
import IconText from '../../Common/IconText';
import LowConfidenceBadge from '../../Common/LowConfidenceBadge';
import EditableItem from '../EditableItem';
import AllergenBadges from './AllergenBadges';

const RANKING_FIELDS = [
  { name: 'reason', label: 'Why this dish' },
  { name: 'rank', label: 'Rank', inputMode: 'numeric', multiline: false },
];

const DishRow = ({ dish, displayRank, conflictText, profileAllergens, hasTrip, onToggleSaved }) => {
  const navigation = useNavigation();
  const { id: dishId, captureId, originalName, translatedName, description, reason } = dish;
  const isRanked = dish.rank !== null;
  const isSaved = hasTrip && dish.savedToTrip;
  const saveLabel = isSaved ? 'Saved to trip' : 'Save meal to trip';
  const price = formatPrice(dish);

  const actions = (
    <>
      <Button
        label="Say it"
        accessibilityLabel={`Say it: ${originalName}`}
        variant="plain"
        icon="chatbubble-ellipses-outline"
        compact
        onPress={() => navigation.navigate('SayIt', { captureId, dishId })}
      />
      <Button
        label={saveLabel}
        accessibilityLabel={`${saveLabel}: ${originalName}`}
        aria-selected={isSaved}
        variant="plain"
        tone={isSaved ? 'success' : 'action'}
        icon={isSaved ? 'checkmark-circle-outline' : 'bookmark-outline'}
        compact
        onPress={() => onToggleSaved(dish)}
        style={styles.saveButton}
      />
    </>
  );

  return (
    <EditableItem
      listName="dishes"
      item={dish}
      extraFields={isRanked ? RANKING_FIELDS : []}
      actions={actions}
      hasSourceCaption={false}
    >
      <View style={styles.titleRow}>
        {isRanked && <Badge tone="action" label={String(displayRank)} />}
        <View style={styles.nameAndPrice}>
          <AppText variant="strong" style={styles.name}>
            {originalName}
          </AppText>
          <AppText variant={price ? 'strong' : 'caption'}>{price ?? 'No price'}</AppText>
        </View>
      </View>
      {translatedName !== originalName && <AppText>{translatedName}</AppText>}
      {description && (
        <AppText variant="detail" tone="muted">
          {description}
        </AppText>
      )}
      {reason && <IconText icon="star-outline">{reason}</IconText>}
      <AllergenBadges dish={dish} profileAllergens={profileAllergens} />
      {conflictText && (
        <IconText icon="warning-outline" tone="error">
          {conflictText}
        </IconText>
      )}
      {dish.lowConfidence && <LowConfidenceBadge />}
    </EditableItem>
  );
};

const styles = StyleSheet.create({
  // Lets the three buttons share one line at a width of 320.
  saveButton: { paddingRight: 0 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  nameAndPrice: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexBasis: '55%' },
});

export default memo(DishRow);
