import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../Common/AppText';
import Chip from '../Common/Chip';
import ModalSheet from '../Common/ModalSheet';
import WrapRow from '../Common/WrapRow';
import { formatHour } from './formatHour';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MIN_CELL_WIDTH = 82;

const HourGrid = ({ value, onSelect }) => {
  const { fontScale } = useWindowDimensions();
  return (
    <WrapRow role="radiogroup" style={styles.grid}>
      {HOURS.map((hour) => (
        <View key={hour} style={{ flexGrow: 1, flexBasis: MIN_CELL_WIDTH * fontScale }}>
          <Chip label={formatHour(hour)} selected={hour === value} onPress={() => onSelect(hour)} />
        </View>
      ))}
    </WrapRow>
  );
};

const ReminderHourSheet = ({ visible, value, onSelect, onClose }) => {
  const handleSelect = (hour) => {
    onSelect(hour);
    onClose();
  };

  return (
    <ModalSheet visible={visible} title="Reminder time" onClose={onClose}>
      <AppText variant="detail">Reminders that are already set move to the new time.</AppText>
      <HourGrid value={value} onSelect={handleSelect} />
    </ModalSheet>
  );
};

const styles = StyleSheet.create({
  grid: { rowGap: 0 },
});

export default ReminderHourSheet;
