import { StyleSheet, View } from 'react-native';
import { radii, spacing, toneColors } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

const Badge = ({ label, tone = 'body', icon }) => (
  <View style={[styles.badge, { backgroundColor: toneColors[tone] }]}>
    {icon && <Icon name={icon} size={13} tone={tone} />}
    <AppText variant="label" tone={tone} style={styles.label}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
});

export default Badge;
