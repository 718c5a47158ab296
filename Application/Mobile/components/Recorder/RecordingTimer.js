import { MAX_AUDIO_SECONDS } from '@pocketcue/contract/limits.js';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import { colors, panelStyle, radii, spacing } from '../../constants/theme';
import { formatDuration } from '../../tools/format/dates';
import { formatCount, joinDetails } from '../../tools/format/text';
import AppText from '../Common/AppText';

const WARNING_MINUTES = 10;

const PulsingDot = () => {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.3, { duration: 800 }), -1, true));
  }, [opacity]);

  return <Animated.View style={[styles.dot, styles.recordingDot, animatedStyle]} />;
};

const RecordingTimer = ({ store, isPaused }) => {
  const seconds = useStore(store, (state) => Math.floor(state.durationMs / 1000));
  const remainingMinutes = Math.ceil((MAX_AUDIO_SECONDS - seconds) / 60);

  return (
    <View style={styles.container}>
      <View
        accessible
        role="timer"
        aria-label="Recorded time"
        aria-valuetext={formatDuration(seconds)}
        style={styles.timer}
      >
        {isPaused ? <View style={styles.dot} /> : <PulsingDot />}
        <AppText variant="heading" maxFontSizeMultiplier={1.6} style={styles.digits}>
          {formatDuration(seconds)}
        </AppText>
      </View>
      <AppText
        variant="detail"
        tone={remainingMinutes <= WARNING_MINUTES ? 'warning' : 'body'}
        centered
      >
        {joinDetails(
          isPaused ? 'Paused' : 'Recording',
          `${formatCount(remainingMinutes, 'minute')} left`,
        )}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md },
  timer: {
    ...panelStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
  },
  dot: { width: 12, height: 12, backgroundColor: colors.muted, borderRadius: radii.round },
  recordingDot: { backgroundColor: colors.error },
  digits: { fontVariant: ['tabular-nums'], letterSpacing: 1 },
});

export default RecordingTimer;
