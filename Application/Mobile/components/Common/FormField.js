import { Controller } from 'react-hook-form';
import TextField from './TextField';

/** A TextField bound to the react-hook-form field `name`. */
const FormField = ({ control, name, ...textFieldProps }) => (
  <Controller
    control={control}
    name={name}
    render={({ field, fieldState }) => (
      <TextField
        ref={field.ref}
        value={String(field.value ?? '')}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={fieldState.error?.message}
        {...textFieldProps}
      />
    )}
  />
);

export default FormField;
