import { Platform } from 'react-native';
import { createNativeFunction } from '../appProcess';
import { deviceState, getPermissionResponse, requestPermission } from '../deviceState';
import { useAudioPlayer, useAudioPlayerStatus } from './audioPlayer';
import { AudioRecorder } from './audioRecorder';

const setAudioMode = (mode) => {
  if (Platform.OS === 'ios' && mode.allowsRecording && !mode.playsInSilentMode) {
    throw new Error('allowsRecording requires playsInSilentMode on iOS');
  }
  deviceState.audioMode = mode;
};

export const audioFake = {
  AudioModule: { AudioRecorder },
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  getRecordingPermissionsAsync: createNativeFunction(() => getPermissionResponse('microphone')),
  requestRecordingPermissionsAsync: createNativeFunction(() => requestPermission('microphone')),
  requestNotificationPermissionsAsync: createNativeFunction(() =>
    requestPermission('notifications'),
  ),
  setAudioModeAsync: createNativeFunction(setAudioMode),
  useAudioPlayer,
  useAudioPlayerStatus,
};
