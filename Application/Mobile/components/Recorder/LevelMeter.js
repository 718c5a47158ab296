import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors, radii, spacing } from '../../constants/theme';

const METER_HEIGHT = 120;
const BAR_WIDTH = 4;

/** The microphone's level over the last few seconds, newest on the right. */
const LevelMeter = ({ store, isPaused }) => {
  const levels = useStore(store, (state) => state.levels);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Microphone level"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={isPaused ? 0 : Math.round(levels.at(-1) * 100)}
      style={styles.meter}
    >
      {levels.map((level, index) => (
        <View
          key={index}
          style={[styles.bar, isPaused && styles.pausedBar, { height: level * METER_HEIGHT }]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, height: METER_HEIGHT },
  bar: {
    width: BAR_WIDTH,
    minHeight: BAR_WIDTH,
    backgroundColor: colors.accent,
    borderRadius: radii.round,
  },
  pausedBar: { backgroundColor: colors.outline },
});

export default LevelMeter;
