import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { formatDayAndMonth } from '../../tools/format/dates';
import AppText from './AppText';

/** Decorative: the row beside it states the date in scalable text. */
const DateTile = ({ date, isPast = false }) => {
  const { day, month } = formatDayAndMonth(date);
  return (
    <View aria-hidden style={styles.tile}>
      <AppText variant="label" tone={isPast ? 'muted' : 'action'} allowFontScaling={false}>
        {month}
      </AppText>
      <AppText variant="strong" tone={isPast ? 'muted' : 'title'} allowFontScaling={false}>
        {day}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    minWidth: sizes.avatar,
    padding: spacing.xs,
    backgroundColor: colors.raised,
    borderRadius: radii.card,
  },
});

export default DateTile;
