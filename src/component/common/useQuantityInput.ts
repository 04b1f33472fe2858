import { useEffect, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { createId } from '../../api/createId';
import type { Quantity } from '../../api/units/types';
import type { Range } from '../../api/wall/limits';
import { getNumberInputProps } from './getNumberInputProps';
import { useLocalizer } from './useLocalizer';

/** "0.0" on the way to "0.035" is out of range, so an error waits for a pause in typing. */
const ERROR_DELAY_MS = 600;

export type QuantityInputOptions<Value extends number | undefined> = {
  quantity: Quantity;
  range: Range;
  /** In SI units. */
  value: Value;
  /** `undoKey` is the same for all keystrokes from focus to blur. */
  onChange(value: Value | number, undoKey: string): void;
  /** Makes the field optional: it is called when the text is emptied. */
  onClear?(undoKey: string): void;
};

type Draft<Value> = {
  text: string;
  error?: string;
  undoKey: string;
  initialValue: Value;
  /** The value that this text produced. Any other value came from outside and replaces the text. */
  expectedValue: Value | number | undefined;
};

/**
 * Connects a text input to a stored quantity. Valid text changes the value at each keystroke. Invalid
 * text stays in the field and restores the value from before typing, so "1500" never leaves 150 behind.
 */
export function useQuantityInput<Value extends number | undefined>({
  quantity,
  range,
  value,
  onChange,
  onClear,
}: QuantityInputOptions<Value>): { inputProps: TextInputProps; error?: string } {
  const { formatInput, parseQuantity, unitSystem } = useLocalizer();
  const [draft, setDraft] = useState<Draft<Value> | null>(null);
  const [isErrorVisible, setIsErrorVisible] = useState(false);

  if (draft && draft.expectedValue !== value) {
    setDraft(null);
  }

  useEffect(() => {
    if (!draft?.error) {
      setIsErrorVisible(false);
      return undefined;
    }
    const timer = setTimeout(() => setIsErrorVisible(true), ERROR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  function formatText(storedValue: number | undefined): string {
    return storedValue === undefined ? '' : formatInput(quantity, storedValue);
  }

  function handleChangeText(text: string): void {
    const { undoKey, initialValue } = draft ?? { undoKey: createId(), initialValue: value };
    if (onClear && text.trim() === '') {
      setDraft({ text, undoKey, initialValue, expectedValue: undefined });
      onClear(undoKey);
      return;
    }
    const parsed = parseQuantity(quantity, text, range);
    // The displayed text is rounded, so typing it again must not round the stored value.
    const isNewValue = parsed.isValid && text !== formatText(initialValue);
    const expectedValue = isNewValue ? parsed.value : initialValue;
    setDraft({
      text,
      error: parsed.isValid ? undefined : parsed.message,
      undoKey,
      initialValue,
      expectedValue,
    });
    onChange(expectedValue, undoKey);
  }

  function handleBlur(): void {
    if (draft?.error) {
      setIsErrorVisible(true);
    } else {
      setDraft(null);
    }
  }

  return {
    inputProps: {
      ...getNumberInputProps(quantity, unitSystem, draft === null),
      value: draft?.text ?? formatText(value),
      onChangeText: handleChangeText,
      onBlur: handleBlur,
    },
    error: isErrorVisible ? draft?.error : undefined,
  };
}
