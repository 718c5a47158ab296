import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../constants/theme';
import Button from '../Button';
import IconButton from '../IconButton';
import Panel from '../Panel';
import WrapRow from '../WrapRow';
import InlineTextField from './InlineTextField';

/** Each of `fields` is `{ name, label, Field, isHalfWidth, emptyValue, ...props of Field }`. */
const InlineEditForm = ({ editor, fields, removeLabel, onRemove }) => (
  <Panel style={styles.panel}>
    <WrapRow style={styles.fields}>
      {fields.map(({ Field = InlineTextField, isHalfWidth, emptyValue, ...fieldProps }, index) => (
        <View key={fieldProps.name} style={isHalfWidth ? styles.halfWidth : styles.fullWidth}>
          <Field editor={editor} autoFocus={index === 0} {...fieldProps} />
        </View>
      ))}
    </WrapRow>
    <WrapRow style={styles.actions}>
      {onRemove && (
        <IconButton
          icon="trash-outline"
          label={removeLabel}
          tone="error"
          onPress={onRemove}
          style={styles.remove}
        />
      )}
      <Button label="Cancel" variant="plain" compact onPress={editor.closeEdit} />
      <Button label="Save" icon="checkmark-outline" compact onPress={editor.saveEdit} />
    </WrapRow>
  </Panel>
);

const styles = StyleSheet.create({
  panel: { borderColor: colors.outline },
  fields: { alignItems: 'flex-start', columnGap: spacing.lg, rowGap: spacing.lg },
  fullWidth: { width: '100%' },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  actions: { justifyContent: 'flex-end' },
  remove: { marginRight: 'auto', marginLeft: -spacing.md },
});

export default InlineEditForm;
