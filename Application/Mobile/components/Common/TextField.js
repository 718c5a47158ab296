import { TextInput } from 'react-native';
import { colors, typography } from '../../constants/theme';
import FieldFrame, { getControlStyle } from './FieldFrame';

const TextField = ({ label, error, hint, inline = false, style, ...inputProps }) => (
  <FieldFrame label={label} error={error} hint={hint}>
    <TextInput
      aria-label={label}
      keyboardAppearance="dark"
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      style={[typography.body, { color: colors.title }, getControlStyle({ inline, error }), style]}
      {...inputProps}
    />
  </FieldFrame>
);

export default TextField;
