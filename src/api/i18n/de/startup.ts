import type { startup as english } from '../en/startup';
import type { Translation } from '../translation';

export const startup: Translation<typeof english> = {
  loading: 'Dewline wird geöffnet',
  technicalDetails: 'Technische Details: {{detail}}',
  openFailed: {
    title: 'Ihre Bauteile konnten nicht geöffnet werden',
    message:
      'Es wurde nichts gelöscht. Prüfen Sie, ob auf dem Gerät Speicherplatz frei ist, und versuchen Sie es erneut.',
  },
  locked: {
    title: 'Dewline ist bereits in einem anderen Fenster geöffnet',
    message: 'Arbeiten Sie dort weiter, oder schließen Sie jenes Fenster und versuchen Sie es hier erneut.',
  },
  newerDatabase: {
    title: 'Aktualisieren Sie Dewline, um Ihre Bauteile zu öffnen',
    message: 'Sie wurden mit einer neueren Version gespeichert und sind unverändert.',
  },
  unexpectedError: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Dewline konnte diese Ansicht nicht anzeigen. Ihre Bauteile und Ihre letzten Änderungen bleiben erhalten.',
    action: 'Zurück zu den Bauteilen',
  },
};
