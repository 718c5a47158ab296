import FormField from '../FormField';

/** Wraps long text. The return key saves, unless `allowsLineBreaks` is set. */
const InlineTextField = ({ editor, allowsLineBreaks = false, ...fieldProps }) => (
  <FormField
    control={editor.control}
    inline
    multiline
    submitBehavior={allowsLineBreaks ? 'newline' : 'submit'}
    returnKeyType={allowsLineBreaks ? 'default' : 'done'}
    onSubmitEditing={editor.saveEdit}
    {...fieldProps}
  />
);

export default InlineTextField;
