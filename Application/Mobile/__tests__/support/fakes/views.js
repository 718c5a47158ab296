import { useEffect, useImperativeHandle } from 'react';
import { ScrollView, View } from 'react-native';
import safeAreaMock from 'react-native-safe-area-context/jest/mock';
import { deviceState } from '../deviceState';

// The library's own mock never calls onClose.
const BottomSheet = ({ ref, accessible = true, onClose, children }) => {
  useImperativeHandle(ref, () => ({ close: onClose }));
  return <View accessible={accessible}>{children}</View>;
};

export const bottomSheetFake = {
  default: BottomSheet,
  BottomSheetBackdrop: View,
  BottomSheetScrollView: ScrollView,
};

const openDatePicker = (options) => {
  deviceState.datePicker = options;
};

const DateTimePicker = (props) => {
  useEffect(() => openDatePicker(props));
  return null;
};

export const dateTimePickerFake = {
  default: DateTimePicker,
  DateTimePickerAndroid: { open: openDatePicker },
};

export const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export const safeAreaFake = { ...safeAreaMock, initialWindowMetrics: SAFE_AREA_METRICS };
