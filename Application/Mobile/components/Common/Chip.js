import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const Chip = ({ label, icon, selected, role = 'radio', ...touchableProps }) => (
  <Touchable
    role={role}
    aria-label={label}
    aria-checked={selected}
    style={styles.target}
    {...touchableProps}
  >
    <View style={[styles.chip, selected && styles.selected]}>
      {icon && <Icon name={icon} size={15} />}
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
