import { MAX_AUDIO_SECONDS } from '@pocketcue/contract/limits.js';
import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { createRecordingSession } from '../../tools/recording/recordingSession';
import { useServices } from '../../tools/ServicesContext';

const MESSAGE_BY_END_REASON = {
  limit: `The ${MAX_AUDIO_SECONDS / 60}-minute limit was reached. Everything up to it is kept.`,
  system: 'Your phone ended the recording. Everything until then is kept.',
  empty: 'It was too short to hold any sound, so nothing was saved.',
};

const useEndAnnouncement = (session) => {
  const { dialogs, recorder } = useServices();
  const endReason = useStore(session.store, (state) => state.endReason);

  useEffect(() => {
    if (!endReason) return;
    const notice = { title: 'Recording stopped', message: MESSAGE_BY_END_REASON[endReason] };
    if (AppState.currentState !== 'active') recorder.showNotification(notice);
    dialogs.alert(notice);
  }, [dialogs, endReason, recorder]);
};

/** Records for as long as the screen is mounted, and leaves the screen when the session ends. */
export const useRecordingSession = (options) => {
  const services = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [session] = useState(() => createRecordingSession(services, options));
  const phase = useStore(session.store, (state) => state.phase);

  useEndAnnouncement(session);

  useEffect(() => {
    session.start();
    return session.close;
  }, [session]);

  usePreventRemove(phase === 'active', async () => {
    const isConfirmed = await services.dialogs.confirm({
      title: 'Stop recording?',
      message: 'Everything recorded so far is saved.',
      confirmLabel: 'Stop and save',
      cancelLabel: 'Keep recording',
    });
    if (isConfirmed) session.stop();
  });

  useEffect(() => {
    if (!isFocused) return;
    const { captureId } = session.store.getState();
    if (phase === 'saved') navigation.replace('Processing', { captureId });
    if (phase === 'discarded') navigation.goBack();
  }, [isFocused, navigation, phase, session]);

  return session;
};
