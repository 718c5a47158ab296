import { randomUUID } from 'node:crypto';
import { Alert, AppState, BackHandler } from 'react-native';
import { addNativeListener, deviceState } from './deviceState';
import { audioFake } from './fakes/audio';
import { fileSystemFake } from './fakes/fileSystem';
import { notificationsFake } from './fakes/notifications';
import { documentPickerFake, imageManipulatorFake, imagePickerFake } from './fakes/pickers';
import { sqliteFake } from './fakes/sqlite';
import { SYSTEM_FAKES } from './fakes/system';
import { bottomSheetFake, dateTimePickerFake, safeAreaFake } from './fakes/views';

const mockModule = (moduleName, fake) =>
  jest.doMock(moduleName, () => ({ __esModule: true, ...fake }));

const createExpoFake = () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name) =>
      name === 'CallMonitor' ? { addListener: addNativeListener } : expo.requireNativeModule(name),
  };
};

const installReactNativeFakes = () => {
  Alert.alert = (title, message, buttons) => deviceState.alerts.push({ title, message, buttons });
  AppState.addEventListener = (type, listener) => addNativeListener(`appState:${type}`, listener);
  Object.defineProperty(AppState, 'currentState', { get: () => deviceState.appState });
  BackHandler.addEventListener = addNativeListener;
};

export const installNativeFakes = () => {
  installReactNativeFakes();
  const fakes = {
    ...SYSTEM_FAKES,
    '@gorhom/bottom-sheet': bottomSheetFake,
    '@react-native-community/datetimepicker': dateTimePickerFake,
    expo: createExpoFake(),
    'expo-audio': audioFake,
    'expo-crypto': { randomUUID: () => randomUUID() },
    'expo-document-picker': documentPickerFake,
    'expo-file-system': fileSystemFake,
    'expo-image-manipulator': imageManipulatorFake,
    'expo-image-picker': imagePickerFake,
    'expo-notifications': notificationsFake,
    'expo-sqlite': sqliteFake,
    'react-native-safe-area-context': safeAreaFake,
    'react-native-worklets': require('react-native-worklets/src/mock'),
  };
  Object.entries(fakes).forEach(([moduleName, fake]) => mockModule(moduleName, fake));
  // Loaded last, because it imports react-native-worklets.
  mockModule('react-native-reanimated', require('react-native-reanimated/mock'));
};
