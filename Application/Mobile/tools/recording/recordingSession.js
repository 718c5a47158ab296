import { createStore } from 'zustand';
import { createDraft, discardDraft } from '../queue/drafts';
import { startRecordingMonitor } from './recordingMonitor';
import { saveRecording } from './saveRecording';

const LEVEL_HISTORY_LENGTH = 36;
const NOISE_FLOOR_DB = -60;

const INITIAL_STATE = {
  // 'starting', 'active', 'saving', 'saved', 'discarded', 'startFailed' or 'saveFailed'.
  phase: 'starting',
  captureId: null,
  canRecordInBackground: true,
  durationMs: 0,
  levels: new Array(LEVEL_HISTORY_LENGTH).fill(0),
  pauseReason: null,
  // The latest automatic pause, as `{ reason, durationMs }`.
  interruption: null,
  endReason: null,
  error: null,
};

const convertToLevel = (meteringDb) => Math.min(1, Math.max(0, 1 - meteringDb / NOISE_FLOOR_DB));

/** One recording, from its draft row to a pending capture. `options` describe that capture. */
export const createRecordingSession = (services, options) => {
  const store = createStore(() => INITIAL_STATE);
  let recording = null;
  let monitor = null;
  let isClosed = false;

  const handleProgress = ({ durationMs, meteringDb }) =>
    store.setState(({ levels, pauseReason }) => ({
      durationMs,
      levels: pauseReason ? levels : [...levels.slice(1), convertToLevel(meteringDb)],
    }));

  const handlePauseChange = (reason) =>
    store.setState(({ durationMs, interruption }) => ({
      pauseReason: reason,
      interruption: reason && reason !== 'user' ? { reason, durationMs } : interruption,
    }));

  const saveSession = async () => {
    store.setState({ phase: 'saving' });
    try {
      const { captureId } = store.getState();
      const isSaved = await saveRecording(services, { captureId, audioPath: recording.audioPath });
      store.setState(isSaved ? { phase: 'saved' } : { phase: 'discarded', endReason: 'empty' });
    } catch (error) {
      store.setState({ phase: 'saveFailed', error });
    }
  };

  const stopRecording = async () => {
    monitor?.stop();
    monitor = null;
    // ADTS needs no finalization, so the audio written so far is usable even if stopping fails.
    await recording?.stop().catch((error) => console.warn('Failed to stop the recorder', error));
  };

  const stopSession = async (endReason = null) => {
    if (!monitor) return;
    store.setState({ phase: 'saving', endReason });
    await stopRecording();
    await saveSession();
  };

  const discardSession = async () => {
    if (!monitor) return;
    await stopRecording();
    store.setState({ phase: 'discarded' });
    await discardDraft(services, store.getState().captureId);
  };

  const startSession = async () => {
    try {
      recording = await services.recorder.prepareRecording({ onChange: () => monitor?.poll() });
      const { audioPath, canRecordInBackground } = recording;
      // The row precedes the first byte, so that a kill at any later time is recoverable.
      const captureId = await createDraft(services, {
        ...options,
        inputKind: 'recording',
        audioPath,
      });
      if (isClosed) {
        await stopRecording();
        await discardDraft(services, captureId);
        return;
      }
      monitor = startRecordingMonitor(recording, {
        onProgress: handleProgress,
        onPauseChange: handlePauseChange,
        onEnd: stopSession,
      });
      store.setState({ phase: 'active', captureId, canRecordInBackground });
    } catch (error) {
      await stopRecording();
      store.setState({ phase: 'startFailed', error });
    }
  };

  return {
    store,
    start: startSession,
    stop: stopSession,
    save: saveSession,
    discard: discardSession,
    pause: () => monitor?.pause(),
    resume: () => monitor?.resume(),
    /** Releases the microphone and keeps whatever has been recorded. */
    close: () => {
      isClosed = true;
      stopSession();
    },
  };
};
