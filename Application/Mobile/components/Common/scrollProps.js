import { Platform } from 'react-native';

/** Props of every vertical scroll view that can hold a text input. */
export const SCROLL_PROPS = {
  // iOS only: insets the content and scrolls the focused input above the keyboard.
  automaticallyAdjustKeyboardInsets: true,
  keyboardDismissMode: Platform.select({ ios: 'interactive' }),
  keyboardShouldPersistTaps: 'handled',
  indicatorStyle: 'white',
};
