import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const Chip = ({ label, selected, onPress, role = 'radio' }) => (
  <Touchable
    role={role}
    aria-label={label}
    aria-checked={selected}
    onPress={onPress}
    style={styles.target}
  >
    <View style={[styles.chip, selected && styles.selected]}>
      {selected && role === 'checkbox' && <Icon name="checkmark-outline" size={14} />}
      <AppText variant="label" tone={selected ? 'action' : 'body'} style={styles.label}>
        {label}
      </AppText>
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  label: { flexShrink: 1 },
});

export default Chip;
