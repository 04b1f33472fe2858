import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'Einstellungen',
  language: 'Sprache',
  deviceLanguage: 'Wie das Gerät',
  units: 'Einheiten',
  unitSystem: { metric: 'Metrisch', us: 'US-Einheiten' },
  data: 'Ihre Daten',
  materials: 'Meine Materialien',
  writeError: {
    title: 'Diese Einstellung ist nicht gespeichert',
    message:
      'Sie gilt, bis Dewline geschlossen wird. Geben Sie Speicherplatz frei und versuchen Sie es erneut.',
  },
};
