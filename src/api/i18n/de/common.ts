import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  done: 'Fertig',
  ok: 'OK',
  save: 'Speichern',
  delete: 'Löschen',
  undo: 'Rückgängig',
  retry: 'Erneut versuchen',
  search: 'Suchen',
  clearSearch: 'Suche leeren',
  explainTerm: 'Erklären: {{term}}',
  discard: {
    title: 'Eingaben verwerfen?',
    message: 'Die Eingaben sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
    keep: 'Weiter bearbeiten',
  },
  saveError: {
    title: 'Ihre Änderungen sind noch nicht gespeichert',
    message:
      'Sie bleiben erhalten, solange Dewline geöffnet ist. Geben Sie Speicherplatz frei und versuchen Sie es erneut.',
  },
};
