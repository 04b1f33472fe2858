import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';
import { useLocalizer } from './useLocalizer';
import { type QuantityInputOptions, useQuantityInput } from './useQuantityInput';

type Props<Value extends number | undefined> = QuantityInputOptions<Value> &
  Pick<TextFieldProps, 'label' | 'isLabelHidden' | 'hint' | 'placeholder' | 'trailing' | 'style'>;

/** A labelled field that edits a stored quantity live, in the user's units. */
export function QuantityField<Value extends number | undefined>({
  quantity,
  range,
  value,
  onChange,
  onClear,
  ...fieldProps
}: Props<Value>): ReactElement {
  const { getUnit } = useLocalizer();
  const { inputProps, error } = useQuantityInput({ quantity, range, value, onChange, onClear });
  return <TextField {...fieldProps} {...inputProps} unit={getUnit(quantity)} error={error} />;
}
