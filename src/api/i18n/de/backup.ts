import type { backup as english } from '../en/backup';
import type { Translation } from '../translation';

export const backup: Translation<typeof english> = {
  error: {
    readFailed:
      'Die Datei konnte nicht gelesen werden. Speichern Sie sie auf diesem Gerät und versuchen Sie es erneut.',
    empty: 'Die Datei ist leer. Kopieren oder exportieren Sie sie erneut.',
    truncated: 'Die Datei ist unvollständig oder beschädigt. Kopieren oder exportieren Sie sie erneut.',
    foreign:
      'Diese Datei ist keine Dewline-Sicherung. Wählen Sie eine aus Dewline exportierte .json-Datei. Falls Sie sie bearbeitet haben, speichern Sie sie als UTF-8.',
    newerVersion:
      'Diese Sicherung stammt aus einer neueren Version von Dewline. Aktualisieren Sie die App, um sie zu importieren.',
    tooLarge: 'Die Datei ist größer als {{megabytes}} MB. Mehr kann Dewline nicht importieren.',
    tooManyWalls:
      'Die Datei enthält mehr als {{wallCount}} Bauteile. Mehr kann Dewline nicht auf einmal importieren.',
    exportTooLarge:
      'Eine Sicherung fasst höchstens {{wallCount}} Bauteile und {{megabytes}} MB. Exportieren Sie einige Bauteile einzeln, löschen Sie diese und versuchen Sie es erneut.',
    duplicateId: 'Ein früherer Eintrag in der Datei hat dieselbe ID.',
    missingMaterial: 'Das Material ist weder in der Datei noch in dieser Version von Dewline enthalten.',
    invalidValue: 'Eine Angabe fehlt oder ist ungültig.',
    outOfRange: 'Der Wert liegt jenseits der Grenze von {{limit}}.',
    subject: {
      namedWall: 'Bauteil „{{name}}“',
      namedMaterial: 'Material „{{name}}“',
      numberedWall: 'Bauteil {{number}} der Datei',
      numberedMaterial: 'Material {{number}} der Datei',
      layer: 'Schicht {{number}}',
    },
    field: {
      name: 'Name',
      layers: 'Schichten',
      material: 'Material',
      category: 'Kategorie',
      kind: 'Art',
      thickness: 'Dicke',
      lambda: 'Wärmeleitfähigkeit λ',
      mu: 'Diffusionswiderstandszahl μ',
      sd: 'sd-Wert',
      density: 'Rohdichte',
      framing: 'Ständer oder Sparren',
      framingFraction: 'Holzanteil',
      framingWidth: 'Ständerbreite',
      framingSpacing: 'Achsabstand',
      location: 'Ort',
      latitude: 'Breitengrad',
      longitude: 'Längengrad',
      elevation: 'Höhe über NHN',
      climate: 'Klima',
      outdoorTemperature: 'Außentemperatur',
      outdoorHumidity: 'Außenluftfeuchte',
      room: 'Raum',
      roomTemperature: 'Raumtemperatur',
      measuredHumidity: 'gemessene Luftfeuchte',
      uValueTarget: 'Ziel-U-Wert',
      date: 'Datum',
    },
  },
};
