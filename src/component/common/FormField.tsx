import type { FormApi } from 'final-form';
import { type ReactElement, useState, createRef } from 'react';
import { useField } from 'react-final-form';
import type { TextInput } from 'react-native';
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
  const [data] = useState(() => ({ inputRef: createRef<TextInput>() }));
  // By default final-form turns an empty string into undefined.
  const { input, meta } = useField<string>(name, { data, parse: text => text });
  return (
    <TextField
      {...(quantity && {
        ...getNumberInputProps(quantity, unitSystem, !meta.dirty),
        unit: getUnit(quantity),
      })}
      {...fieldProps}
      ref={data.inputRef}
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

/** Focuses the first `FormField` with an error, which also scrolls it into view. */
export function focusFirstInvalidField<Values>(form: FormApi<Values>): void {
  const fieldStates = form.getRegisteredFields().map(name => form.getFieldState(name as keyof Values));
  fieldStates.find(fieldState => fieldState?.error)?.data?.inputRef?.current?.focus();
}
