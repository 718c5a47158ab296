import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../constants/theme';
import { useServices } from '../../tools/ServicesContext';
import AppText from '../Common/AppText';
import Screen from '../Common/Screen';
import InterruptionBanner from './InterruptionBanner';
import LevelMeter from './LevelMeter';
import RecordingTimer from './RecordingTimer';
import TransportButtons from './TransportButtons';

const ActiveRecording = ({ session }) => {
  const { dialogs } = useServices();
  const { store } = session;
  const isPaused = useStore(store, (state) => state.pauseReason !== null);
  const canRecordInBackground = useStore(store, (state) => state.canRecordInBackground);
  // A mutation, so that a native error is reported instead of thrown from an event handler.
  const { mutate: runCommand } = useMutation({ mutationFn: async (command) => command() });

  const handleDiscard = async () => {
    const isConfirmed = await dialogs.confirm({
      title: 'Discard this recording?',
      message: 'The audio is deleted and can’t be recovered.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) runCommand(session.discard);
  };

  const footer = (
    <TransportButtons
      isPaused={isPaused}
      onDiscard={handleDiscard}
      onStop={() => runCommand(session.stop)}
      onTogglePause={() => runCommand(isPaused ? session.resume : session.pause)}
    />
  );

  return (
    <Screen footer={footer}>
      <InterruptionBanner store={store} />
      <View style={styles.content}>
        <RecordingTimer store={store} isPaused={isPaused} />
        <LevelMeter store={store} isPaused={isPaused} />
        <AppText variant="detail" tone="muted" centered>
          {canRecordInBackground
            ? 'You can lock the screen while recording.'
            : 'Keep Pocketcue open. To record with the screen locked, allow its notifications in Settings.'}
        </AppText>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});

export default ActiveRecording;
