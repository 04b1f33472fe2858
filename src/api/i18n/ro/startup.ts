import type { startup as english } from '../en/startup';
import type { RomanianTranslation } from '../translation';

export const startup: RomanianTranslation<typeof english> = {
  loading: 'Se deschide Dewline',
  technicalDetails: 'Detalii tehnice: {{detail}}',
  openFailed: {
    title: 'Elementele nu au putut fi deschise',
    message:
      'Nu s-a șters nimic. Verificați dacă dispozitivul are spațiu de stocare liber, apoi încercați din nou.',
  },
  locked: {
    title: 'Dewline este deja deschis în altă fereastră',
    message: 'Continuați acolo sau închideți acea fereastră și încercați din nou aici.',
  },
  newerDatabase: {
    title: 'Actualizați Dewline pentru a deschide elementele',
    message: 'Au fost salvate cu o versiune mai nouă și nu au fost modificate.',
  },
  unexpectedError: {
    title: 'A apărut o problemă',
    message: 'Dewline nu a putut afișa acest ecran. Elementele și ultimele modificări sunt păstrate.',
    action: 'Înapoi la elemente',
  },
};
