import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import WrapRow from './WrapRow';

/** A button in a RowGroup, with its icon and label on the left and its value on the right. */
const ValueRow = ({ icon, label, value, tone, busy = false, disabled = false, onPress }) => (
  <Touchable
    aria-label={label}
    aria-valuetext={value}
    aria-busy={busy}
    disabled={disabled || busy}
    onPress={() => onPress()}
    style={styles.row}
  >
    <Icon name={icon} tone={tone} />
    <WrapRow style={styles.content}>
      <AppText tone={tone ?? 'title'} style={styles.text}>
        {label}
      </AppText>
      {Boolean(value) && (
        <AppText variant="detail" tone="muted" style={styles.text}>
          {value}
        </AppText>
      )}
    </WrapRow>
    {busy ? (
      <ActivityIndicator color={colors.action} />
    ) : (
      <Icon name="chevron-forward-outline" size={16} tone="muted" />
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1, justifyContent: 'space-between', rowGap: 0, marginLeft: spacing.xs },
  text: { flexShrink: 1 },
});

export default ValueRow;
