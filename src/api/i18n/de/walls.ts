import type { walls as english } from '../en/walls';
import type { Translation } from '../translation';

export const walls: Translation<typeof english> = {
  title: 'Bauteile',
  newWall: 'Neues Bauteil',
  settings: 'Einstellungen',
  compareWalls: 'Bauteile vergleichen',
  search: 'Name oder Ort suchen',
  loading: 'Weitere Bauteile werden geladen',
  searching: 'Ältere Bauteile werden durchsucht',
  loadError: 'Ihre älteren Bauteile konnten nicht geladen werden. Sie sind weiterhin gespeichert.',
  noLayers: 'Noch keine Schichten',
  noVerdict: 'Schichten prüfen',
  empty: {
    title: 'Noch keine Bauteile',
    message:
      'Finden Sie heraus, ob in Wand oder Dach Tauwasser oder Schimmel entsteht, bevor Sie den Aufbau schließen.',
    privacy: 'Funktioniert offline. Ihre Bauteile bleiben auf diesem Gerät.',
  },
  noMatch: {
    title: 'Keine passenden Bauteile',
    message: 'Kein Name und kein Ort enthält „{{query}}“. Versuchen Sie es mit weniger Buchstaben.',
  },
  unreadable: {
    nothingDeleted: 'Es wurde nichts gelöscht.',
    walls_one: '{{count}} Bauteil konnte nicht gelesen werden und fehlt in der Liste.',
    walls_other: '{{count}} Bauteile konnten nicht gelesen werden und fehlen in der Liste.',
    materials_one: '{{count}} Ihrer Materialien konnte nicht gelesen werden.',
    materials_other: '{{count}} Ihrer Materialien konnten nicht gelesen werden.',
    settings: 'Einige Einstellungen konnten nicht gelesen werden, daher gelten die Standardwerte.',
  },
  menu: 'Optionen für {{name}}',
  duplicate: 'Duplizieren',
  compare: 'Vergleichen',
  export: 'Dieses Bauteil exportieren',
  copySuffix: '(Kopie)',
  duplicated: '„{{name}}“ hinzugefügt',
  delete: {
    title: '„{{name}}“ löschen?',
    message:
      'Das Bauteil und seine Schichten werden von diesem Gerät entfernt. Das lässt sich nicht rückgängig machen.',
    confirm: 'Bauteil löschen',
    done: '„{{name}}“ gelöscht',
    error: 'Das Bauteil konnte nicht gelöscht werden. Versuchen Sie es erneut.',
  },
  templates: {
    intro: 'Beginnen Sie mit dem ähnlichsten Aufbau. Sie können jede Schicht ändern.',
    blankWallName: 'Mein Bauteil',
  },
};
