import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { closeCaptureSheet, useIsCaptureSheetOpen } from '../components/Capture/captureSheetStore';
import { useDraftRecovery } from '../components/Capture/useDraftRecovery';
import { useIsModalSheetOpen } from '../components/Common/modalSheetStore';
import { showToast } from '../components/Common/toastStore';
import { clearRequestedScreen, useQueueStore } from '../tools/queue/queueStore';
import { useServices } from '../tools/ServicesContext';

const CAPTURE_ROUTE_NAMES = ['CapturePages', 'CaptureText', 'Recorder'];

// The queue requests the Paywall or Consent screen; neither may interrupt a capture in progress.
const useRequestedScreen = (routeName) => {
  const navigation = useNavigation();
  const requestedScreen = useQueueStore((state) => state.requestedScreen);
  const isCapturing = useIsCaptureSheetOpen() || CAPTURE_ROUTE_NAMES.includes(routeName);
  // On iOS, presenting a modal screen dismisses an open Modal without React being told.
  const isBlocked = useIsModalSheetOpen() || isCapturing;

  useEffect(() => {
    if (!requestedScreen || isBlocked) return;
    clearRequestedScreen();
    navigation.navigate(requestedScreen);
  }, [isBlocked, navigation, requestedScreen]);
};

const useReminderNavigation = (routeName) => {
  const navigation = useNavigation();
  const { reminders } = useServices();
  const deferredCaptureId = useRef(null);
  // On iOS, pausing a card's player deactivates the audio session, even under a running recorder.
  const isRecording = routeName === 'Recorder';

  const openCard = useEffectEvent((captureId) => {
    deferredCaptureId.current = isRecording ? captureId : null;
    if (isRecording) {
      showToast('That card opens when you finish recording');
      return;
    }
    closeCaptureSheet();
    navigation.dispatch(StackActions.push('Card', { captureId }));
  });

  useEffect(() => reminders.subscribeToOpen((captureId) => openCard(captureId)), [reminders]);

  useEffect(() => {
    if (!isRecording && deferredCaptureId.current) openCard(deferredCaptureId.current);
  }, [isRecording]);
};

/** Navigation that no screen initiates. Mounted once the navigator is ready. */
const NavigationEffects = ({ routeName }) => {
  useRequestedScreen(routeName);
  useReminderNavigation(routeName);
  useDraftRecovery();
  return null;
};

export default NavigationEffects;
