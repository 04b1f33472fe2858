import { type ReactElement, useState } from 'react';
import { useField } from 'react-final-form';
import type { ClimateMonth } from '../../api/calculation';
import { parseClimateTable } from '../../api/units/parseClimateTable';
import { TextField } from '../common/TextField';
import { useShowToast } from '../common/Toast';
import { useLocalizer } from '../common/useLocalizer';

/** Reads a pasted table. Text that cannot be read stays in the field, with the cause below it. */
export function PasteField({ onRead }: { onRead(monthly: ClimateMonth[]): void }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const showToast = useShowToast();
  // As a field of the form, the text counts as unsaved when the screen is closed.
  const { input } = useField<string>('pastedText');
  const [error, setError] = useState<string>();

  function handleChangeText(newText: string): void {
    const table = parseClimateTable(newText, localizer);
    input.onChange(newText);
    setError(table.isValid || newText.trim() === '' ? undefined : table.message);
    if (table.isValid) {
      onRead(table.monthly);
      showToast({ message: t('climate.own.pasted') });
    }
  }

  return (
    <TextField
      label={t('climate.own.paste')}
      placeholder={t('climate.own.pastePlaceholder')}
      hint={t('climate.own.pasteHint')}
      error={error}
      value={input.value}
      onChangeText={handleChangeText}
      multiline
      numberOfLines={2}
      submitBehavior="blurAndSubmit"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
