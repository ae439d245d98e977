import { useController } from 'react-hook-form';
import { TextField } from './TextField.js';

/** A TextField bound to the react-hook-form field `name`. */
export function FormField({ control, name, rules, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
