import type { ReactElement } from 'react';
import { useField } from 'react-final-form';
import { TextField, type TextFieldProps } from '../common/TextField';

/** By default, react-final-form stores an emptied field as undefined. */
function keepText(text: string): string {
  return text;
}

/** A text field of the enclosing form. Its error shows once the user has left it or tried to save. */
export function FormTextField({ name, ...fieldProps }: TextFieldProps & { name: string }): ReactElement {
  const { input, meta } = useField<string>(name, { parse: keepText });
  return (
    <TextField
      {...fieldProps}
      value={input.value}
      onChangeText={input.onChange}
      onFocus={() => input.onFocus()}
      onBlur={() => input.onBlur()}
      error={meta.touched ? meta.error : undefined}
    />
  );
}
