import type { common as english } from '../en/common';
import type { RomanianTranslation } from '../translation';

export const common: RomanianTranslation<typeof english> = {
  back: 'Înapoi',
  cancel: 'Renunță',
  done: 'Gata',
  ok: 'OK',
  save: 'Salvează',
  delete: 'Șterge',
  undo: 'Anulează',
  retry: 'Încearcă din nou',
  search: 'Căutați',
  clearSearch: 'Șterge căutarea',
  explainTerm: 'Explică: {{term}}',
  discard: {
    title: 'Renunțați la datele introduse?',
    message: 'Datele nu au fost salvate.',
    confirm: 'Renunță la date',
    keep: 'Continuă editarea',
  },
  saveError: {
    title: 'Modificările nu sunt încă salvate',
    message:
      'Modificările se păstrează cât timp Dewline rămâne deschis. Eliberați spațiu de stocare, apoi încercați din nou.',
  },
};
