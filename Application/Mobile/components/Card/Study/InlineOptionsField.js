import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { OPTION_LETTERS } from '../../../constants/optionLetters';
import { spacing } from '../../../constants/theme';
import TextField from '../../Common/TextField';

const InlineOptionsField = ({ editor, name }) => {
  const { field, fieldState } = useController({ control: editor.control, name });
  const errorIndex = Math.max(
    0,
    field.value.findIndex((option) => option.trim() === ''),
  );

  const replaceOption = (optionIndex, text) =>
    field.onChange(field.value.map((option, index) => (index === optionIndex ? text : option)));

  return (
    <View style={styles.options}>
      {OPTION_LETTERS.map((letter, index) => (
        <TextField
          key={letter}
          inline
          multiline
          submitBehavior="blurAndSubmit"
          label={`Option ${letter}`}
          value={field.value[index]}
          error={index === errorIndex ? fieldState.error?.message : undefined}
          onChangeText={(text) => replaceOption(index, text)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  options: { gap: spacing.lg },
});

export default InlineOptionsField;
