import { StyleSheet, View } from 'react-native';
import { radii, spacing, toneColors } from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

const ICON_BY_TONE = {
  warning: 'warning-outline',
  error: 'alert-circle-outline',
  success: 'checkmark-circle-outline',
};

const Banner = ({ message, tone = 'action', icon, actionLabel, onAction, style }) => (
  <View style={[styles.banner, { backgroundColor: toneColors[tone] }, style]}>
    <View style={styles.content}>
      <Icon
        name={icon ?? ICON_BY_TONE[tone] ?? 'information-circle-outline'}
        size={18}
        tone={tone}
      />
      <AppText
        variant="detail"
        role={tone === 'error' ? 'alert' : undefined}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
    {onAction && <Button label={actionLabel} variant="plain" compact onPress={() => onAction()} />}
  </View>
);

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.card,
  },
  content: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: '62%',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  message: { flex: 1 },
});

export default Banner;
