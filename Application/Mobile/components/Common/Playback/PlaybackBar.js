import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, panelStyle, radii, sizes, spacing } from '../../../constants/theme';
import { formatDuration } from '../../../tools/format/dates';
import AppText from '../AppText';
import Banner from '../Banner';
import IconButton from '../IconButton';
import { usePlayback } from './PlaybackProvider';

const REWIND_SECONDS = 10;

const PlaybackBar = () => {
  const { currentTime, duration, isPlaying, hasError, seekTo, togglePlayback } = usePlayback(
    (state) => state,
  );
  const [dragTime, setDragTime] = useState(null);
  const displayedTime = dragTime ?? currentTime;

  // A screen reader adjusts the value without the sliding events.
  const handleValueChange = (seconds) =>
    dragTime === null ? seekTo(seconds) : setDragTime(seconds);

  const handleSlidingComplete = async (seconds) => {
    await seekTo(seconds);
    setDragTime(null);
  };

  if (hasError) return <Banner tone="error" message="This phone cannot play the audio file." />;
  return (
    <View style={styles.bar}>
      <IconButton
        icon={isPlaying ? 'pause-outline' : 'play-outline'}
        label={isPlaying ? 'Pause recording' : 'Play recording'}
        tone="title"
        onPress={togglePlayback}
        style={styles.playButton}
      />
      <View style={styles.timeline}>
        <Slider
          accessibilityLabel="Playback position"
          accessibilityValue={{
            text: `${formatDuration(displayedTime)} of ${formatDuration(duration)}`,
          }}
          value={displayedTime}
          maximumValue={Math.max(duration, 1)}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.title}
          onSlidingStart={setDragTime}
          onValueChange={handleValueChange}
          onSlidingComplete={handleSlidingComplete}
          style={styles.slider}
        />
        <View aria-hidden style={styles.times}>
          <AppText variant="caption" tone="body" style={styles.time}>
            {formatDuration(displayedTime)}
          </AppText>
          <AppText variant="caption" style={styles.time}>
            {formatDuration(duration)}
          </AppText>
        </View>
      </View>
      <IconButton
        icon="play-back-outline"
        label={`Back ${REWIND_SECONDS} seconds`}
        tone="body"
        onPress={() => seekTo(currentTime - REWIND_SECONDS)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    ...panelStyle,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    backgroundColor: colors.raised,
    borderRadius: radii.sheet,
  },
  playButton: {
    backgroundColor: colors.accentTint,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radii.round,
  },
  timeline: { flex: 1, marginLeft: spacing.md },
  slider: { height: sizes.touchTarget },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -spacing.md,
    pointerEvents: 'none',
  },
  time: { fontVariant: ['tabular-nums'] },
});

export default PlaybackBar;
