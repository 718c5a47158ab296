// Fakes of the native modules that only read or write the device's state.
import { createNativeFunction } from '../appProcess';
import { addNativeListener, assertDiskSpace, deviceState } from '../deviceState';
import { testRelay } from '../testRelay';

const asyncStorage = {
  getItem: createNativeFunction((key) => deviceState.keyValues.get(key) ?? null),
  setItem: createNativeFunction((key, value) => {
    assertDiskSpace();
    deviceState.keyValues.set(key, value);
  }),
};

const netInfo = {
  configure: (configuration) => {
    deviceState.netInfoConfiguration = configuration;
  },
  addEventListener: (listener) => {
    Promise.resolve().then(() => listener({ isConnected: deviceState.isOnline }));
    return addNativeListener('connectivity', listener).remove;
  },
};

const constants = {
  get expoConfig() {
    return { version: '1.0.0', extra: { relayUrl: testRelay.url } };
  },
};

const createStateSetter = (key, value) =>
  createNativeFunction(() => {
    deviceState[key] = value;
  });

const openUrl = createNativeFunction((url) => {
  if (!deviceState.canOpenUrls) throw new Error(`No application can open "${url}"`);
  deviceState.openedUrls.push(url);
});

export const SYSTEM_FAKES = {
  '@react-native-async-storage/async-storage': { default: asyncStorage },
  '@react-native-community/netinfo': { default: netInfo },
  'expo-clipboard': {
    getStringAsync: createNativeFunction(() => deviceState.clipboardText),
    setStringAsync: createNativeFunction((text) => {
      deviceState.clipboardText = text;
    }),
  },
  'expo-constants': { default: constants },
  'expo-font': { useFonts: () => [true, null], isLoaded: () => true },
  'expo-keep-awake': {
    activateKeepAwakeAsync: createStateSetter('isKeptAwake', true),
    deactivateKeepAwake: createStateSetter('isKeptAwake', false),
  },
  'expo-linking': { openURL: openUrl, openSettings: () => openUrl('app-settings:') },
  'expo-localization': {
    getLocales: () => [deviceState.locale],
    getCalendars: () => [deviceState.locale],
  },
  'expo-speech': {
    getAvailableVoicesAsync: createNativeFunction(() => deviceState.voices),
    speak: (text, { language, voice, onDone }) => {
      deviceState.utterances.push({ text, language, voice });
      setTimeout(onDone);
    },
    stop: async () => {},
  },
  'expo-splash-screen': { preventAutoHideAsync: async () => true, hide: () => {} },
  'react-native-share': {
    default: {
      open: createNativeFunction((options) => {
        deviceState.shares.push(options);
        return { success: true };
      }),
    },
  },
};
