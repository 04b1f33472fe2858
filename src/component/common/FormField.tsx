import type { ReactElement } from 'react';
import { useField } from 'react-final-form';
import type { Quantity } from '../../api/units/types';
import { getNumberInputProps } from './getNumberInputProps';
import { TextField, type TextFieldProps } from './TextField';
import { useLocalizer } from './useLocalizer';

type Props = TextFieldProps & {
  name: string;
  /** Gives the field the unit and the keyboard of this quantity. */
  quantity?: Quantity;
};

/** A text field of a react-final-form form. Its error shows once the field was left or the form submitted. */
export function FormField({ name, quantity, onChangeText, onBlur, ...fieldProps }: Props): ReactElement {
  const { getUnit, unitSystem } = useLocalizer();
  // By default final-form turns an empty string into undefined.
  const { input, meta } = useField<string>(name, { parse: text => text });
  return (
    <TextField
      {...(quantity && { ...getNumberInputProps(quantity, unitSystem), unit: getUnit(quantity) })}
      // Android selects all text at the first layout while focused, which a keystroke can cause.
      selectTextOnFocus={quantity !== undefined && meta.pristine}
      {...fieldProps}
      value={input.value}
      onChangeText={onChangeText ?? input.onChange}
      onFocus={() => input.onFocus()}
      onBlur={event => {
        input.onBlur();
        onBlur?.(event);
      }}
      error={meta.touched ? meta.error : undefined}
    />
  );
}
