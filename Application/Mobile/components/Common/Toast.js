import { useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, columnStyle, spacing } from '../../constants/theme';
import Banner from './Banner';
import { hideToast, useToastStore } from './toastStore';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;
// Clears the tab bar with its raised button, and a screen's footer.
const BOTTOM_OFFSET = 92;

const Toast = () => {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isLong = toast.onAction || toast.tone === 'error';
    const timer = setTimeout(hideToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const handleAction = () => {
    hideToast();
    toast.onAction();
  };

  // Stays mounted without a toast, to receive the events of a keyboard that opens earlier.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      {toast && (
        <View
          style={[
            styles.column,
            !toast.onAction && styles.passive,
            { marginBottom: insets.bottom + BOTTOM_OFFSET },
          ]}
        >
          <Banner {...toast} onAction={toast.onAction && handleAction} style={styles.toast} />
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  column: { ...columnStyle, paddingHorizontal: spacing.gutter },
  passive: { pointerEvents: 'none' },
  toast: {
    backgroundColor: colors.border,
    borderColor: colors.action,
    borderWidth: 1,
    boxShadow: `0 0 24px 12px ${colors.scrim}`,
  },
});

export default Toast;
