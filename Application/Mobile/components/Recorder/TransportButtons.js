import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import Avatar from '../Common/Avatar';
import Touchable from '../Common/Touchable';

const STOP_BUTTON_SIZE = 100;
const SIDE_BUTTON_SIZE = 64;

const TransportButton = ({ label, onPress, children }) => (
  <Touchable aria-label={label} onPress={onPress} style={styles.button}>
    <View style={styles.face}>{children}</View>
    <AppText variant="label" tone="body" maxFontSizeMultiplier={1.6} centered>
      {label}
    </AppText>
  </Touchable>
);

const TransportButtons = ({ isPaused, onDiscard, onStop, onTogglePause }) => (
  <View style={styles.row}>
    <TransportButton label="Discard" onPress={onDiscard}>
      <Avatar icon="trash-outline" tone="body" size={SIDE_BUTTON_SIZE} />
    </TransportButton>
    <TransportButton label="Stop" onPress={onStop}>
      <View style={styles.stopDisc}>
        <View style={styles.stopSymbol} />
      </View>
    </TransportButton>
    <TransportButton label={isPaused ? 'Resume' : 'Pause'} onPress={onTogglePause}>
      <Avatar
        icon={isPaused ? 'mic-outline' : 'pause-outline'}
        tone={isPaused ? 'error' : 'title'}
        size={SIDE_BUTTON_SIZE}
      />
    </TransportButton>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', paddingBottom: spacing.lg },
  button: { flex: 1, alignItems: 'center', gap: spacing.sm, maxWidth: 120 },
  face: { justifyContent: 'center', height: STOP_BUTTON_SIZE },
  stopDisc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: STOP_BUTTON_SIZE,
    height: STOP_BUTTON_SIZE,
    backgroundColor: colors.title,
    borderRadius: radii.round,
  },
  stopSymbol: { width: 36, height: 36, backgroundColor: colors.error, borderRadius: radii.card },
});

export default TransportButtons;
