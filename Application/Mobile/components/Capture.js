import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../constants/theme';
import {
  closeCaptureSheet,
  openCaptureSheet,
  useCaptureOptions,
} from './Capture/captureSheetStore';
import InputStep from './Capture/InputStep';
import ModeStep from './Capture/ModeStep';
import AccentDisc from './Common/AccentDisc';
import IconButton from './Common/IconButton';

const renderBackdrop = (props) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.7}
    accessible={false}
  />
);

const SheetBackground = ({ style }) => {
  const isModeStep = !useCaptureOptions()?.type;
  return <View style={[style, styles.background]}>{isModeStep && <AccentDisc />}</View>;
};

/** The capture sheet. It is mounted only while it is open. */
const Capture = () => {
  const sheetRef = useRef(null);
  const options = useCaptureOptions();
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current.close();
      return true;
    });
    return () => subscription.remove();
  }, []);

  const handleClose = () => sheetRef.current.close();

  return (
    <BottomSheet
      ref={sheetRef}
      // The default merges all of the sheet's controls into one element for VoiceOver.
      accessible={false}
      enablePanDownToClose
      topInset={insets.top + spacing.md}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleIndicatorStyle={styles.handle}
      style={{ marginHorizontal: Math.max(0, (width - sizes.maxContentWidth) / 2) }}
      onClose={closeCaptureSheet}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          onAccessibilityEscape={handleClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {options.type ? (
            <InputStep options={options} onChange={openCaptureSheet} />
          ) : (
            <ModeStep onSelect={(type) => openCaptureSheet({ type })} />
          )}
          <IconButton
            icon="close-outline"
            label="Close"
            tone="body"
            size={24}
            onPress={handleClose}
            style={styles.closeButton}
          />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  background: {
    overflow: 'hidden',
    backgroundColor: colors.page,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: { width: 40, backgroundColor: colors.outline },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  closeButton: { position: 'absolute', top: 0, right: spacing.xs },
});

export default Capture;
