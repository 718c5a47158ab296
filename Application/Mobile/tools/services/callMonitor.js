import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

/** `subscribe(listener)` calls `listener(isCallActive)` and returns an unsubscribe function. */
export const createCallMonitor = () => ({
  subscribe: (listener) => {
    // iOS pauses the recorder itself through an audio session interruption.
    if (Platform.OS === 'ios') return () => {};

    const subscription = requireNativeModule('CallMonitor').addListener(
      'onCallStateChange',
      ({ isCallActive }) => listener(isCallActive),
    );
    return () => subscription.remove();
  },
});
