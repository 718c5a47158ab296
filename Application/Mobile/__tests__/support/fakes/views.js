import { useEffect, useImperativeHandle } from 'react';
import { ScrollView, View } from 'react-native';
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
