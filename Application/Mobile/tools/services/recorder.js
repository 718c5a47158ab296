import { MAX_AUDIO_SECONDS } from '@pocketcue/contract/limits.js';
import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { scheduleNotificationAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { finalizeRecording, getRecordingPath } from './recordingFiles';

const KEEP_AWAKE_TAG = 'recorder';
const SILENCE_DB = -160;

const PLAYBACK_MODE = { playsInSilentMode: true, interruptionMode: 'doNotMix' };

// ADTS stays decodable when the app is killed mid-write; an unfinished .m4a does not.
const RECORDING_OPTIONS = {
  directory: 'document',
  extension: '.aac',
  sampleRate: 22050,
  numberOfChannels: 1,
  bitRate: 32000,
  isMeteringEnabled: true,
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
};

// Android's foreground service cannot start without permission to show its notification.
const requestBackgroundRecording = async () =>
  Platform.OS === 'ios' || (await requestNotificationPermissionsAsync()).granted;

const getRecorderState = ({ isRecording, canRecord, mediaServicesDidReset }) => {
  // After a media services reset, iOS prepares a different file: the original one has ended.
  if (!canRecord || mediaServicesDidReset) return 'stopped';
  return isRecording ? 'recording' : 'paused';
};

const startNativeRecorder = (nativeRecorder) => {
  const { isRecording, durationMillis } = nativeRecorder.getStatus();
  if (isRecording) return;
  if (Platform.OS === 'android') {
    // JavaScript timers do not run in the background on Android, so the limit must be native.
    nativeRecorder.record({ forDuration: MAX_AUDIO_SECONDS - durationMillis / 1000 });
  } else {
    nativeRecorder.record();
  }
};

const pauseNativeRecorder = (nativeRecorder) => {
  if (nativeRecorder.getStatus().isRecording) nativeRecorder.pause();
};

const readNativeStatus = (nativeRecorder, isFinished) => {
  // On iOS, getStatus() reports isRecording even when a call kept the recorder from starting.
  if (!nativeRecorder.isRecording) pauseNativeRecorder(nativeRecorder);
  const status = nativeRecorder.getStatus();
  return {
    state: isFinished ? 'stopped' : getRecorderState(status),
    durationMs: status.durationMillis,
    meteringDb: status.metering ?? SILENCE_DB,
  };
};

const pauseDuringCalls = ({ nativeRecorder, callMonitor, onChange }) => {
  let isPausedForCall = false;
  return callMonitor.subscribe((isCallActive) => {
    if (isCallActive) {
      isPausedForCall = nativeRecorder.isRecording;
      pauseNativeRecorder(nativeRecorder);
    } else if (isPausedForCall) {
      startNativeRecorder(nativeRecorder);
    }
    onChange();
  });
};

const releaseNativeRecorder = async (nativeRecorder) => {
  nativeRecorder.release();
  await setAudioModeAsync(PLAYBACK_MODE);
};

const prepareNativeRecorder = async (allowsBackgroundRecording) => {
  await setAudioModeAsync({ ...PLAYBACK_MODE, allowsRecording: true, allowsBackgroundRecording });
  // Unlike prepareToRecordAsync, the constructor takes the platform's options at the top level.
  const { android, ios, ...commonOptions } = RECORDING_OPTIONS;
  // eslint-disable-next-line import/namespace -- The rule cannot see a native module's members.
  const nativeRecorder = new AudioModule.AudioRecorder({
    ...commonOptions,
    ...Platform.select({ android, ios }),
  });
  try {
    await nativeRecorder.prepareToRecordAsync(RECORDING_OPTIONS);
    return nativeRecorder;
  } catch (error) {
    await releaseNativeRecorder(nativeRecorder);
    throw error;
  }
};

const prepareRecording = async ({ callMonitor, onChange }) => {
  const canRecordInBackground = await requestBackgroundRecording();
  const nativeRecorder = await prepareNativeRecorder(canRecordInBackground);
  if (!canRecordInBackground) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);

  // After an encoder error, Android emits isFinished but goes on reporting that it is recording.
  let isFinished = false;
  const statusSubscription = nativeRecorder.addListener('recordingStatusUpdate', (event) => {
    isFinished ||= event.isFinished;
    onChange();
  });
  const unsubscribeFromCalls = pauseDuringCalls({ nativeRecorder, callMonitor, onChange });

  return {
    audioPath: getRecordingPath(nativeRecorder.uri),
    canRecordInBackground,
    getStatus: () => readNativeStatus(nativeRecorder, isFinished),
    record: () => startNativeRecorder(nativeRecorder),
    pause: () => pauseNativeRecorder(nativeRecorder),
    stop: async () => {
      statusSubscription.remove();
      unsubscribeFromCalls();
      try {
        await nativeRecorder.stop();
      } finally {
        await releaseNativeRecorder(nativeRecorder);
        if (!canRecordInBackground) await deactivateKeepAwake(KEEP_AWAKE_TAG);
      }
    },
  };
};

export const createRecorder = ({ callMonitor }) => {
  // Without this, iOS mutes playback and speech while the ring switch is set to silent.
  setAudioModeAsync(PLAYBACK_MODE);

  return {
    getPermission: async () => {
      const { granted, canAskAgain } = await getRecordingPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },

    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

    /** Creates the output file without recording. `onChange` signals a native status change. */
    prepareRecording: ({ onChange }) => prepareRecording({ callMonitor, onChange }),

    finalizeRecording,

    /** Reports an interruption while the app is not on screen. */
    showNotification: ({ title, message }) =>
      scheduleNotificationAsync({ content: { title, body: message }, trigger: null }),
  };
};
