import { EventEmitter } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The state behind every fake native module. device.js adds the actions that tests perform. */
export const deviceState = {};

/** Carries native events to the app's listeners. */
export const nativeEvents = new EventEmitter().setMaxListeners(0);

export const addNativeListener = (eventName, listener) => {
  nativeEvents.on(eventName, listener);
  return { remove: () => nativeEvents.off(eventName, listener) };
};

const createStorageDirectories = () => {
  const storageDirectory = mkdtempSync(path.join(tmpdir(), 'pocketcue-device-'));
  const documentDirectory = path.join(storageDirectory, 'Documents');
  const cacheDirectory = path.join(storageDirectory, 'Caches');
  mkdirSync(documentDirectory);
  mkdirSync(cacheDirectory);
  return { storageDirectory, documentDirectory, cacheDirectory };
};

export const resetDeviceState = () => {
  Object.assign(deviceState, {
    ...createStorageDirectories(),
    alerts: [],
    appState: 'active',
    canOpenUrls: true,
    clipboardText: '',
    datePicker: null,
    isDiskFull: false,
    isKeptAwake: false,
    isOnline: true,
    keyValues: new Map(),
    lastNotificationResponse: null,
    locale: {
      languageTag: 'en-US',
      languageCode: 'en',
      regionCode: 'US',
      timeZone: 'Europe/Lisbon',
    },
    audioMode: {},
    notificationChannels: new Map(),
    notifications: new Map(),
    openedUrls: [],
    pendingPickerResult: null,
    permissions: {
      camera: 'undetermined',
      microphone: 'undetermined',
      notifications: 'undetermined',
    },
    pickerResults: [],
    players: [],
    presentedNotifications: [],
    recorder: null,
    shares: [],
    utterances: [],
    voices: [{ language: 'pt-PT' }, { language: 'en-US' }],
  });
};

export const removeDeviceStorage = () =>
  rmSync(deviceState.storageDirectory, { recursive: true, force: true });

export const assertDiskSpace = () => {
  if (deviceState.isDiskFull) throw new Error('ENOSPC: No space left on device');
};

export const getPermissionResponse = (name) => {
  const status = deviceState.permissions[name];
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
};

export const requestPermission = (name) => {
  if (deviceState.permissions[name] === 'undetermined') deviceState.permissions[name] = 'granted';
  return getPermissionResponse(name);
};
