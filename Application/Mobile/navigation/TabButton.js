import { StyleSheet, View } from 'react-native';
import AppText from '../components/Common/AppText';
import Icon from '../components/Common/Icon';
import Touchable from '../components/Common/Touchable';
import { colors, radii, spacing } from '../constants/theme';
import { formatCappedCount } from '../tools/format/text';

// Like the platforms' own tab bars, this one limits text scaling; iOS magnifies on a long press.
const MAX_FONT_SCALE = 1.3;

const TabButton = ({ icon, label, count = 0, selected, onPress }) => {
  const tone = selected ? 'title' : 'muted';
  const countText = formatCappedCount(count);

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      aria-valuetext={count > 0 ? `${countText} waiting` : undefined}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={icon} size={24} tone={tone} />
      <AppText variant="label" tone={tone} centered maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
      {count > 0 && (
        <View style={styles.badge}>
          <AppText variant="label" tone="title" centered maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {countText}
          </AppText>
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '50%',
    minWidth: 18,
    marginLeft: spacing.xs,
    paddingHorizontal: 5,
    backgroundColor: colors.solid,
    borderRadius: radii.round,
  },
});

export default TabButton;
