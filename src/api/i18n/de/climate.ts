import type { climate as english } from '../en/climate';
import type { Translation } from '../translation';

export const climate: Translation<typeof english> = {
  title: 'Ort',
  tabs: 'Ort festlegen über',
  tab: { location: 'Standort', coordinates: 'Koordinaten', city: 'Stadt' },
  location: {
    title: 'Sind Sie gerade am Gebäude?',
    message:
      'Dewline bestimmt einmal Ihren ungefähren Standort und schlägt das Klima auf diesem Gerät nach. Ihr Standort wird nirgendwohin gesendet.',
    action: 'Standort verwenden',
    locating: 'Ortung läuft\u00a0…',
  },
  coordinates: {
    lat: 'Breitengrad',
    lon: 'Längengrad',
    elevation: 'Höhe über dem Meer (optional)',
    pairHint:
      'Sie können beide Koordinaten aus einer Karte in das Feld Breitengrad einfügen. Westen ist negativ.',
    elevationHint: 'Ohne Angabe gilt die übliche Höhe der umliegenden Ortschaften.',
    action: 'Koordinaten übernehmen',
  },
  city: {
    search: 'Stadt oder Land suchen',
    all: 'Alle Städte',
    noMatch: {
      title: 'Keine passende Stadt',
      message: 'Mit Koordinaten geht jeder Ort in Europa und Nordamerika.',
      action: 'Koordinaten eingeben',
    },
  },
  problem: {
    denied: {
      title: 'Kein Zugriff auf den Standort',
      message:
        'Geben Sie die Koordinaten ein oder wählen Sie eine Stadt. Den Zugriff können Sie in den Einstellungen des Geräts erlauben.',
    },
    timeout: {
      title: 'Die Ortung dauerte zu lange',
      message: 'Geben Sie die Koordinaten ein oder versuchen Sie es an einem Fenster erneut.',
    },
    unavailable: {
      title: 'Die Ortung ist ausgeschaltet',
      message:
        'Geben Sie die Koordinaten ein, oder schalten Sie die Ortungsdienste ein und versuchen Sie es erneut.',
    },
    outsideCoverage: {
      title: 'Keine Klimadaten für diesen Ort',
      message:
        'Dewline deckt Europa und Nordamerika ab, von 24° bis 72°\u00a0N und von 170°\u00a0W bis 45°\u00a0O. Der Ort wurde nicht geändert.',
    },
    noData: {
      title: 'Keine Klimadaten für diesen Ort',
      message:
        'Er liegt vielleicht auf offener See, oder seine Daten sind nicht lesbar. Prüfen Sie die Vorzeichen der Koordinaten oder wählen Sie eine Stadt. Der Ort wurde nicht geändert.',
    },
  },
  card: {
    assumed: 'Angenommen',
    bundled: 'Mittel {{period}}: Temperatur ({{unit}}) und Luftfeuchte',
    coldestMonth: 'Der kälteste Monat ist markiert.',
    own: 'Ihre eigenen Monatswerte für Temperatur ({{unit}}) und Luftfeuchte',
    enterOwn: 'Eigene Werte eingeben',
    editOwn: 'Eigene Werte bearbeiten',
    reset: 'Auf die Dewline-Werte zurücksetzen',
    wasReset: 'Es gelten wieder die Dewline-Werte',
  },
  keepOwn: {
    title: 'Eigene Klimawerte behalten?',
    message:
      'Der Ort hat sich geändert. Solange Sie Ihre Werte behalten, geht das Klima des neuen Orts nicht in das Ergebnis ein.',
    replace: 'Klima des neuen Orts verwenden',
    keep: 'Meine Werte behalten',
  },
  own: {
    title: 'Eigene Klimawerte',
    intro:
      'Ersetzen Sie die Monatsmittel dieses Bauteils durch amtliche Werte. Ergebnis und Bericht weisen sie dann als Ihre Werte aus.',
    paste: 'Aus einer Tabelle einfügen',
    pastePlaceholder: 'Hier einfügen',
    pasteHint:
      'Zwei Zeilen oder zwei Spalten: zwölf Temperaturen und zwölf Luftfeuchten, beginnend mit Januar.',
    pasted: 'Zwölf Monate gelesen. Bitte unten prüfen.',
    temperature: 'Temperatur',
    humidity: 'Luftfeuchte',
    temperatureField: '{{month}}, Temperatur',
    humidityField: '{{month}}, Luftfeuchte',
    invalid: 'Korrigieren Sie zuerst die markierten Werte.',
    action: 'Werte übernehmen',
  },
};
