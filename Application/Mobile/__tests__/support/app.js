import { render, screen } from '@testing-library/react-native';
import { cloneElement } from 'react';
import { terminateProcess } from './appProcess';
import { deviceState } from './deviceState';
import { closeDatabases } from './fakes/sqlite';

// Evaluated once per test file: they hold no app state, and React must be the renderer's instance.
const SHARED_MODULE_NAMES = [
  '@expo/vector-icons/Ionicons',
  '@react-native-community/slider',
  '@react-navigation/bottom-tabs',
  '@react-navigation/elements',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  'expo-image',
  'expo-linear-gradient',
  'ical.js',
  'luxon',
  'modern-tar',
  'react',
  'react-hook-form',
  'react-native',
  'react-native-gesture-handler',
  'react-native-zoom-toolkit',
  'react/jsx-runtime',
  'zod',
];

let mountedApp = null;

const loadRootElement = () => {
  for (const moduleName of SHARED_MODULE_NAMES) {
    const sharedModule = jest.requireActual(moduleName);
    jest.doMock(moduleName, () => sharedModule);
  }
  const { registerRootComponent } = jest.requireMock('expo');
  jest.isolateModules(() => require('../../index'));
  const [Root] = registerRootComponent.mock.lastCall;
  registerRootComponent.mockClear();
  return Root();
};

/** Runs the production entry point, and resolves to its services once the first screen shows. */
export const launchApp = async (serviceOverrides = {}) => {
  deviceState.appState = 'active';
  const rootElement = loadRootElement();
  const services = { ...rootElement.props.services, ...serviceOverrides };
  mountedApp = render(cloneElement(rootElement, { services }));
  await screen.findByLabelText('New capture', { includeHiddenElements: true });
  return services;
};

/** Files, databases, key-value storage and scheduled notifications survive. */
export const killApp = async () => {
  await terminateProcess(() => mountedApp?.unmount());
  mountedApp = null;
  deviceState.recorder = null;
  closeDatabases();
};

export const relaunchApp = async (serviceOverrides) => {
  await killApp();
  return launchApp(serviceOverrides);
};

/** Returns the production services without rendering, on the storage that launchApp will use. */
export const createTestServices = () => loadRootElement().props.services;
