import { type FormApi, getIn } from 'final-form';
import { createRef, type ReactElement, useState } from 'react';
import { useField, useFormState } from 'react-final-form';
import type { TextInput } from 'react-native';
import type { Quantity } from '../../api/units/types';
import { getNumberInputProps } from './getNumberInputProps';
import { FieldError, TextField, type TextFieldProps } from './TextField';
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

/** The error of the `FormField` with this `name`, for one that has `isMessageHidden`. */
export function FormFieldError({ name }: { name: string }): ReactElement | null {
  const { errors = {}, touched } = useFormState({ subscription: { errors: true, touched: true } });
  const error: string | undefined = getIn(errors, name);
  return touched?.[name] && error ? <FieldError message={error} /> : null;
}

/** Focuses the first `FormField` with an error, which also scrolls it into view. */
export function focusFirstInvalidField<Values>(form: FormApi<Values>): void {
  const fieldStates = form.getRegisteredFields().map(name => form.getFieldState(name as keyof Values));
  fieldStates.find(fieldState => fieldState?.error)?.data?.inputRef?.current?.focus();
}
