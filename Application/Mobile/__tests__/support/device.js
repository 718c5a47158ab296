import { act, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import { abortRequests } from './appProcess';
import { deviceState, nativeEvents } from './deviceState';
import { createNotificationResponse } from './fakes/notifications';
import { press } from './user';

const emitNativeEvent = (eventName, payload) =>
  act(async () => {
    nativeEvents.emit(eventName, payload);
  });

const waitForValue = (getValue, description) =>
  waitFor(() => {
    const value = getValue();
    if (!value) throw new Error(`Expected ${description}`);
    return value;
  });

const setOnline = async (isOnline) => {
  deviceState.isOnline = isOnline;
  await emitNativeEvent('connectivity', { isConnected: isOnline });
  if (!isOnline) abortRequests();
};

const setAppState = async (appState) => {
  deviceState.appState = appState;
  deviceState.recorder?.handleAppState(appState);
  await emitNativeEvent('appState:change', appState);
};

const setCallActive = async (isCallActive) => {
  if (Platform.OS === 'ios') deviceState.recorder?.handleInterruption(isCallActive);
  else await emitNativeEvent('onCallStateChange', { isCallActive });
};

/** Android's back button. Resolves to false when the press would leave the app. */
const pressBack = async () => {
  let isHandled;
  await act(async () => {
    const listeners = nativeEvents.listeners('hardwareBackPress').reverse();
    isHandled = listeners.some((listener) => listener());
  });
  return isHandled;
};

const listDocuments = () =>
  readdirSync(deviceState.documentDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .map((filePath) => path.relative(deviceState.documentDirectory, filePath))
    .sort();

const tapNotification = async (identifier) => {
  const response = createNotificationResponse(deviceState.notifications.get(identifier));
  deviceState.notifications.delete(identifier);
  deviceState.lastNotificationResponse = response;
  await emitNativeEvent('notificationResponse', response);
};

const answerAlert = async (buttonText) => {
  const findButton = ({ buttons }) => buttons.find(({ text }) => text === buttonText);
  const alert = await waitForValue(
    () => deviceState.alerts.find((candidate) => !candidate.isAnswered && findButton(candidate)),
    `an open alert with the button "${buttonText}"`,
  );
  alert.isAnswered = true;
  await act(async () => findButton(alert).onPress());
  return alert;
};

const pickDate = async (isoDate) => {
  const picker = await waitForValue(() => deviceState.datePicker, 'an open date picker');
  await act(async () => picker.onValueChange({}, new Date(`${isoDate}T12:00:00Z`)));
  if (Platform.OS === 'ios') await press('Done');
  deviceState.datePicker = null;
};

/** Lets `seconds` of the sample meeting reach the microphone, without waiting that long. */
const feedMicrophone = (seconds) => act(async () => deviceState.recorder.receiveAudio(seconds));

export const device = Object.assign(deviceState, {
  answerAlert,
  feedMicrophone,
  listDocuments,
  pickDate,
  pressBack,
  setAppState,
  setCallActive,
  setOnline,
  tapNotification,
});
