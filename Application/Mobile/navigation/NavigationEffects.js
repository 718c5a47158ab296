import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { closeCaptureSheet, useIsCaptureSheetOpen } from '../components/Capture/captureSheetStore';
import { useDraftRecovery } from '../components/Capture/useDraftRecovery';
import { clearRequestedScreen, useQueueStore } from '../tools/queue/queueStore';
import { useServices } from '../tools/ServicesContext';

const CAPTURE_ROUTE_NAMES = ['CapturePages', 'CaptureText', 'Recorder'];

// The queue requests the Paywall or Consent screen; neither may interrupt a capture in progress.
const useRequestedScreen = (routeName) => {
  const navigation = useNavigation();
  const requestedScreen = useQueueStore((state) => state.requestedScreen);
  const isCapturing = useIsCaptureSheetOpen() || CAPTURE_ROUTE_NAMES.includes(routeName);

  useEffect(() => {
    if (!requestedScreen || isCapturing) return;
    clearRequestedScreen();
    navigation.navigate(requestedScreen);
  }, [isCapturing, navigation, requestedScreen]);
};

const useReminderNavigation = () => {
  const navigation = useNavigation();
  const { reminders } = useServices();

  useEffect(
    () =>
      reminders.subscribeToOpen((captureId) => {
        closeCaptureSheet();
        navigation.dispatch(StackActions.push('Card', { captureId }));
      }),
    [navigation, reminders],
  );
};

/** Navigation that no screen initiates. Mounted once the navigator is ready. */
const NavigationEffects = ({ routeName }) => {
  useRequestedScreen(routeName);
  useReminderNavigation();
  useDraftRecovery();
  return null;
};

export default NavigationEffects;
