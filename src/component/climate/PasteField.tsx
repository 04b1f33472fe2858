import { type ReactElement, useState } from 'react';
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
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function handleChangeText(newText: string): void {
    const table = parseClimateTable(newText, localizer);
    setText(newText);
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
      value={text}
      onChangeText={handleChangeText}
      multiline
      numberOfLines={2}
      submitBehavior="blurAndSubmit"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
