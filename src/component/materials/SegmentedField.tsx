import type { ReactElement } from 'react';
import { useField, useForm } from 'react-final-form';
import { StyleSheet, View } from 'react-native';
import { retainFormValues } from '../common/retainFormValues';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';

type Props<Value extends string> = {
  name: string;
  label: string;
  options: { value: Value; label: string }[];
  onChange?(value: Value): void;
};

/** A form field that chooses which other fields show. The hidden ones keep their text. */
export function SegmentedField<Value extends string>({
  name,
  label,
  options,
  onChange,
}: Props<Value>): ReactElement {
  const form = useForm();
  const { input } = useField<Value>(name);

  function changeValue(value: Value): void {
    retainFormValues(form);
    input.onChange(value);
    onChange?.(value);
  }

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <SegmentedControl label={label} options={options} value={input.value} onChange={changeValue} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
