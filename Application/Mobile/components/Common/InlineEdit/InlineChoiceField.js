import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Chip from '../Chip';
import FieldFrame from '../FieldFrame';
import WrapRow from '../WrapRow';

/** `choices` is an array of `[value, label]`. With `isMultiple`, the field's value is an array. */
const InlineChoiceField = ({ editor, name, label, choices, isMultiple = false }) => {
  const { field, fieldState } = useController({ control: editor.control, name });

  const isSelected = (value) => (isMultiple ? field.value.includes(value) : field.value === value);
  const toggleValue = (value) =>
    isSelected(value) ? field.value.filter((member) => member !== value) : [...field.value, value];

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <WrapRow role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.choices}>
        {choices.map(([value, choiceLabel]) => (
          <Chip
            key={value}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={choiceLabel}
            selected={isSelected(value)}
            onPress={() => field.onChange(isMultiple ? toggleValue(value) : value)}
          />
        ))}
      </WrapRow>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  choices: { rowGap: 0 },
});

export default InlineChoiceField;
