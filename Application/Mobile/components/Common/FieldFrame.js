import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import AppText from './AppText';

/** The label above a form control, and its error or hint below. */
const FieldFrame = ({ label, error, hint, children }) => (
  <View style={styles.frame}>
    <AppText variant="label" aria-hidden>
      {label}
    </AppText>
    {children}
    {error ? (
      <AppText variant="detail" tone="error" role="alert" aria-live="polite">
        {error}
      </AppText>
    ) : (
      hint && <AppText variant="caption">{hint}</AppText>
    )}
  </View>
);

export const getControlStyle = ({ inline, error }) => [
  inline ? styles.inline : styles.boxed,
  error && styles.invalid,
];

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  boxed: {
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  inline: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    borderColor: colors.accent,
    borderBottomWidth: 1,
  },
  invalid: { borderColor: colors.error },
});

export default FieldFrame;
