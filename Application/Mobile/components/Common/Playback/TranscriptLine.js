import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';
import { formatDuration } from '../../../tools/format/dates';
import AppText from '../AppText';
import Touchable from '../Touchable';
import { usePlayback } from './PlaybackProvider';

const TranscriptLine = ({ segment }) => {
  const { start, end, text } = segment;
  const playFrom = usePlayback((state) => state.playFrom);
  const isCurrent = usePlayback(
    ({ currentTime }) => currentTime > 0 && currentTime >= start && currentTime < end,
  );

  return (
    <Touchable
      accessibilityHint="Plays the recording from here"
      aria-selected={isCurrent}
      onPress={() => playFrom(start)}
      style={[styles.line, isCurrent && styles.current]}
    >
      <AppText variant="label" tone="action" style={styles.timestamp}>
        {formatDuration(start)}
      </AppText>
      <AppText tone={isCurrent ? 'title' : 'body'} style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  current: { backgroundColor: colors.accentTint },
  timestamp: { fontVariant: ['tabular-nums'] },
  text: { flex: 1 },
});

export default memo(TranscriptLine);
