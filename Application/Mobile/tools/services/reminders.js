import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

const requestPermission = async () => {
  // Android 13 and later shows the permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return (await Notifications.requestPermissionsAsync()).granted;
};

const schedule = async (id, fireAt, title, { body, captureId }) => {
  if (!(await Notifications.getPermissionsAsync()).granted) return 'denied';
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS reports a date trigger back as an interval, so `data` carries the timestamp.
    content: { title, body, sound: true, data: { captureId, fireAt: fireAt.toISOString() } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID,
    },
  });
  return 'scheduled';
};

const listScheduled = async () => {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({
    id: identifier,
    fireAt: new Date(content.data?.fireAt),
    title: content.title,
    body: content.body,
  }));
};

const subscribeToOpen = (listener) => {
  const handleResponse = (response) => {
    const captureId = response?.notification.request.content.data?.captureId;
    if (!captureId) return;
    Notifications.clearLastNotificationResponse();
    listener(captureId);
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
};

export const createReminders = () => {
  // Without a handler, a notification that fires in the foreground is not displayed.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    requestPermission,
    schedule,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    listScheduled,
    subscribeToOpen,
  };
};
