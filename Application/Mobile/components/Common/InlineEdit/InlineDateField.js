import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { formatDate } from '../../../tools/format/dates';
import { useServices } from '../../../tools/ServicesContext';
import IconButton from '../IconButton';
import SelectField from '../SelectField';

const InlineDateField = ({ editor, name, label, isOptional = false }) => {
  const { DatePicker } = useServices();
  const { field, fieldState } = useController({ control: editor.control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const handleOpen = () => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };

  const handleConfirm = (date) => {
    setIsPickerOpen(false);
    field.onChange(date);
  };

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <SelectField
          inline
          label={label}
          value={field.value ? formatDate(field.value) : null}
          placeholder="Choose a date"
          icon="calendar-outline"
          error={fieldState.error?.message}
          onPress={handleOpen}
        />
      </View>
      {isOptional && field.value !== '' && (
        <IconButton
          icon="close-circle-outline"
          label={`Clear ${label.toLowerCase()}`}
          tone="muted"
          onPress={() => field.onChange('')}
        />
      )}
      {isPickerOpen && (
        <DatePicker
          title={label}
          value={field.value || null}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  field: { flex: 1 },
});

export default InlineDateField;
