import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, spacing, typography } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import { requireLabel } from './requireLabel';
import Touchable from './Touchable';

const TONE_BY_VARIANT = { primary: 'title', outline: 'action', plain: 'action', danger: 'error' };

const Button = ({
  label,
  accessibilityLabel = label,
  variant = 'outline',
  tone = TONE_BY_VARIANT[variant],
  icon,
  compact = false,
  disabled = false,
  busy = false,
  style,
  ...touchableProps
}) => (
  <Touchable
    aria-label={accessibilityLabel}
    aria-busy={busy}
    disabled={disabled || busy}
    style={[styles.button, styles[variant], compact && styles.compact, style]}
    {...touchableProps}
  >
    {busy && <ActivityIndicator color={colors[tone]} />}
    {!busy && icon && <Icon name={icon} size={18} tone={tone} />}
    <AppText variant="strong" tone={tone} style={[styles.label, compact && styles.compactLabel]}>
      {requireLabel(label, 'Button')}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.solid },
  outline: { backgroundColor: colors.actionFill, borderColor: colors.outline, borderWidth: 1 },
  plain: {},
  danger: { backgroundColor: colors.errorTint, borderColor: colors.error, borderWidth: 1 },
  compact: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1, textAlign: 'center' },
  compactLabel: {
    fontSize: typography.detail.fontSize,
    lineHeight: typography.detail.lineHeight,
    textAlign: 'auto',
  },
});

export default Button;
