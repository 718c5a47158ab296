import { MAX_AUDIO_SECONDS } from '@pocketcue/contract/limits.js';
import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 100;
const MAX_DURATION_MS = MAX_AUDIO_SECONDS * 1000;
const LIMIT_TOLERANCE_MS = 2000;

/**
 * Starts `recording` and polls it, because the system pauses and resumes it without an event.
 *
 * - `onProgress({ durationMs, meteringDb })` is called at each poll.
 * - `onPauseChange(reason)` receives 'user', 'call', 'background', or null on resuming.
 * - `onEnd(reason)` receives 'limit' or 'system' when the recording cannot continue.
 */
export const startRecordingMonitor = (recording, { onProgress, onPauseChange, onEnd }) => {
  let pauseReason = null;
  let lastPoll = { timestamp: Date.now(), durationMs: 0 };

  const setPauseReason = (reason) => {
    if (reason === pauseReason) return;
    pauseReason = reason;
    onPauseChange(reason);
  };

  // A stopped recorder reports no duration, and Android does not poll in the background.
  const getEndReason = () => {
    const elapsedMs = pauseReason ? 0 : Date.now() - lastPoll.timestamp;
    const remainingMs = MAX_DURATION_MS - lastPoll.durationMs - elapsedMs;
    return remainingMs < LIMIT_TOLERANCE_MS ? 'limit' : 'system';
  };

  const reconcilePause = (state) => {
    if (pauseReason === 'user') {
      // When an interruption ends, the system also resumes a recorder that the user had paused.
      recording.pause();
    } else if (!recording.canRecordInBackground && AppState.currentState === 'background') {
      recording.pause();
      setPauseReason('background');
    } else {
      setPauseReason(state === 'paused' ? (pauseReason ?? 'call') : null);
    }
  };

  const pollStatus = () => {
    const { state, durationMs, meteringDb } = recording.getStatus();
    if (state === 'stopped') {
      onEnd(getEndReason());
    } else if (durationMs >= MAX_DURATION_MS) {
      onEnd('limit');
    } else {
      lastPoll = { timestamp: Date.now(), durationMs };
      onProgress({ durationMs, meteringDb });
      reconcilePause(state);
    }
  };

  recording.record();
  const timer = setInterval(pollStatus, POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', pollStatus);

  return {
    poll: pollStatus,
    pause: () => {
      recording.pause();
      setPauseReason('user');
    },
    resume: () => {
      recording.record();
      setPauseReason(null);
    },
    stop: () => {
      clearInterval(timer);
      appStateSubscription.remove();
    },
  };
};
