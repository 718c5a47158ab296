import { useEffect, useEffectEvent } from 'react';
import { createElement, showDialog } from './dialogs';

const DatePicker = ({ title, value, minimumDate, onConfirm, onCancel }) => {
  const handleMount = useEffectEvent(async () => {
    const input = createElement('input', {
      type: 'date',
      ariaLabel: 'Date',
      required: true,
      value: value ?? '',
      min: minimumDate ?? '',
    });
    const buttonLabel = await showDialog({ title, input, buttonLabels: ['Done', 'Cancel'] });
    if (buttonLabel === 'Done') onConfirm(input.value);
    else onCancel();
  });

  useEffect(() => {
    handleMount();
  }, []);

  return null;
};

export default DatePicker;
