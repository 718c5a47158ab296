import { useForm } from 'react-hook-form';
import { createFieldResolver } from './createFieldResolver';
import ModalSheet from './ModalSheet';
import TripOptions from './TripPicker/TripOptions';

const TripPicker = ({ visible, value = null, allowsNone = false, onSelect, onClose }) => {
  // The form outlives the sheet, so closing the sheet by accident keeps what was typed.
  const form = useForm({
    defaultValues: { name: '', destination: '' },
    resolver: createFieldResolver({ recordName: 'trip' }),
  });

  const handleSelect = (trip) => {
    form.reset();
    onSelect(trip);
    onClose();
  };

  return (
    <ModalSheet visible={visible} title="Which trip?" onClose={onClose}>
      <TripOptions form={form} value={value} allowsNone={allowsNone} onSelect={handleSelect} />
    </ModalSheet>
  );
};

export default TripPicker;
