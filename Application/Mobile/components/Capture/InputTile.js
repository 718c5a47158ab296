import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';

const MIN_WIDTH = 84;
const ICON_SIZE = 30;

const InputTile = ({ icon, label, hint, busy, disabled, onPress }) => {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={hint}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_WIDTH * fontScale }]}
    >
      {busy ? (
        <ActivityIndicator color={colors.action} style={styles.spinner} />
      ) : (
        <Icon name={icon} size={ICON_SIZE} />
      )}
      <AppText variant="strong" centered>
        {label}
      </AppText>
      <AppText variant="caption" centered>
        {hint}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    backgroundColor: colors.actionFill,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  spinner: { height: ICON_SIZE },
});

export default InputTile;
