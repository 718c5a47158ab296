import { useEffect } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import { useStore } from 'zustand';
import { formatDuration } from '../../tools/format/dates';
import { useServices } from '../../tools/ServicesContext';
import Banner from '../Common/Banner';

const CAUSE_BY_REASON = {
  call: 'for a call or other audio',
  background: 'because Pocketcue left the screen',
};

const describeInterruption = ({ reason, durationMs }) =>
  `Paused at ${formatDuration(durationMs / 1000)} ${CAUSE_BY_REASON[reason]}.`;

/** Announces an automatic pause, and stays visible after resuming so that the gap is not missed. */
const InterruptionBanner = ({ store }) => {
  const { recorder } = useServices();
  const interruption = useStore(store, (state) => state.interruption);
  const isPaused = useStore(store, (state) => state.pauseReason !== null);

  useEffect(() => {
    if (!interruption) return;
    const message = describeInterruption(interruption);
    if (AppState.currentState === 'active') AccessibilityInfo.announceForAccessibility(message);
    else recorder.showNotification({ title: 'Recording paused', message });
  }, [interruption, recorder]);

  if (!interruption) return null;

  const outcome = isPaused ? 'Tap Resume to continue.' : 'Recording has resumed.';
  return (
    <Banner
      tone={isPaused ? 'warning' : 'action'}
      message={`${describeInterruption(interruption)} ${outcome}`}
    />
  );
};

export default InterruptionBanner;
