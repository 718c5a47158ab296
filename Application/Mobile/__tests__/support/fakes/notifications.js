import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { createNativeFunction } from '../appProcess';
import {
  addNativeListener,
  deviceState,
  getPermissionResponse,
  requestPermission,
} from '../deviceState';

const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

export const createNotificationResponse = (request) => ({
  actionIdentifier: DEFAULT_ACTION_IDENTIFIER,
  notification: { date: Date.now(), request },
});

const scheduleNotification = ({ identifier = randomUUID(), content, trigger }) => {
  if (trigger === null) deviceState.presentedNotifications.push(content);
  else deviceState.notifications.set(identifier, { identifier, content, trigger });
  return identifier;
};

const requestNotificationPermission = () => {
  // Android 13 shows the permission prompt only after a channel has been created.
  const canPrompt = Platform.OS === 'ios' || deviceState.notificationChannels.size > 0;
  return canPrompt ? requestPermission('notifications') : getPermissionResponse('notifications');
};

export const notificationsFake = {
  DEFAULT_ACTION_IDENTIFIER,
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: (handler) => {
    deviceState.notificationHandler = handler;
  },
  setNotificationChannelAsync: createNativeFunction((channelId, channel) => {
    deviceState.notificationChannels.set(channelId, channel);
  }),
  getPermissionsAsync: createNativeFunction(() => getPermissionResponse('notifications')),
  requestPermissionsAsync: createNativeFunction(requestNotificationPermission),
  scheduleNotificationAsync: createNativeFunction(scheduleNotification),
  cancelScheduledNotificationAsync: createNativeFunction((identifier) => {
    deviceState.notifications.delete(identifier);
  }),
  getAllScheduledNotificationsAsync: createNativeFunction(() => [
    ...deviceState.notifications.values(),
  ]),
  addNotificationResponseReceivedListener: (listener) =>
    addNativeListener('notificationResponse', listener),
  getLastNotificationResponse: () => deviceState.lastNotificationResponse,
  clearLastNotificationResponse: () => {
    deviceState.lastNotificationResponse = null;
  },
};
