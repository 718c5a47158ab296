import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import Button from '../../components/Common/Button';
import ModalSheet from '../../components/Common/ModalSheet';
import { colors } from '../../constants/theme';
import { useToday } from '../queries/clock';

// The picker works in UTC, so that no time zone offset can shift the calendar date.
const TIME_ZONE = 'UTC';
const parseIsoDate = (isoDate) => new Date(`${isoDate}T12:00:00Z`);
const formatIsoDate = (date) => date.toISOString().slice(0, 10);

const IosDatePicker = ({ title, initialDate, minimumDate, onConfirm, onCancel }) => {
  const [date, setDate] = useState(initialDate);
  return (
    <ModalSheet visible title={title} onClose={onCancel}>
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="dark"
        accentColor={colors.action}
        timeZoneName={TIME_ZONE}
        value={date}
        minimumDate={minimumDate}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
      <Button label="Done" variant="primary" onPress={() => onConfirm(formatIsoDate(date))} />
    </ModalSheet>
  );
};

// The component API would reopen Android's dialog whenever a callback prop changes.
const AndroidDatePicker = ({ initialDate, minimumDate, onConfirm, onCancel }) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      timeZoneName: TIME_ZONE,
      value: initialDate,
      minimumDate,
      onValueChange: (_event, date) => onConfirm(formatIsoDate(date)),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
};

/** Open for as long as it is mounted. All dates are 'YYYY-MM-DD'. */
const DatePicker = ({ value, minimumDate, ...props }) => {
  const today = useToday();
  const PlatformDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
  const preferredDate = value ?? today;
  const isBelowMinimum = Boolean(minimumDate) && preferredDate < minimumDate;
  return (
    <PlatformDatePicker
      {...props}
      initialDate={parseIsoDate(isBelowMinimum ? minimumDate : preferredDate)}
      minimumDate={minimumDate ? parseIsoDate(minimumDate) : undefined}
    />
  );
};

export default DatePicker;
