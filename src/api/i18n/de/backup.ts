import type { backup as english } from '../en/backup';
import type { Translation } from '../translation';

export const backup: Translation<typeof english> = {
  title: 'Sicherung',
  lastBackup: 'Letzte Sicherung: {{date}}',
  noBackup: 'Noch keine Sicherung',
  noCloud:
    'Ihre Bauteile liegen nur auf diesem Gerät. Es gibt keine Kopie in einer Cloud. Bewahren Sie deshalb eine Sicherung an einem anderen Ort auf.',
  wallCount_one: '{{number}} Bauteil',
  wallCount_other: '{{number}} Bauteile',
  materialCount_one: '{{number}} eigenes Material',
  materialCount_other: '{{number}} eigene Materialien',
  export: {
    all: 'Alles sichern',
    allTitle: '{{records}} sichern?',
    allCoordinates:
      'Die Datei enthält die genauen Koordinaten Ihrer Bauteile. Bewahren Sie sie so auf, dass nur Personen Ihres Vertrauens sie öffnen können.',
    unreadable_one: '{{number}} gespeicherter Eintrag ist nicht lesbar und fehlt in der Datei.',
    unreadable_other: '{{number}} gespeicherte Einträge sind nicht lesbar und fehlen in der Datei.',
    wallTitle: '„{{name}}“ exportieren?',
    wallCoordinates:
      'Die Datei enthält die genauen Koordinaten des Bauteils, seine Schichten und die verwendeten eigenen Materialien. Wer sie erhält, sieht, wo das Bauteil liegt.',
    wallHint: 'Ein einzelnes Bauteil exportieren Sie über sein Menü in der Liste.',
    confirm: 'Datei exportieren',
    outcome: {
      title: 'Haben Sie die Datei gespeichert oder gesendet?',
      message:
        'Dewline kann das nicht erkennen. Das Datum der letzten Sicherung ändert sich nur, wenn Sie bestätigen.',
      yes: 'Ja',
      no: 'Nein',
    },
    emptyTitle: 'Noch nichts zu sichern',
    emptyMessage: 'Legen Sie zuerst ein Bauteil oder ein eigenes Material an.',
    done: 'Sicherung exportiert',
    dateNotSaved: 'Die Sicherung wurde exportiert, aber ihr Datum konnte nicht gespeichert werden.',
    failed: 'Es wurde nichts exportiert',
  },
  import: {
    title: 'Import',
    intro:
      'Übernehmen Sie Bauteile aus einer Sicherung oder von anderen. Sie sehen vorher, was hinzukommt, und nichts wird überschrieben.',
    choose: 'Datei wählen',
    checking: 'Datei wird geprüft',
    action: { add: 'Neu', copy: 'Als Kopie', skip: 'Ausgelassen' },
    explanation: {
      add: 'Noch nicht auf diesem Gerät.',
      copy: 'Diese weichen von der Fassung auf diesem Gerät ab. Sie behalten beide.',
      skip: 'Schon unverändert auf diesem Gerät.',
    },
    ownMaterial: 'Eigenes Material',
    confirm: '{{records}} hinzufügen',
    adding: 'Wird hinzugefügt …',
    nothingNew: 'Alles aus dieser Datei ist bereits auf diesem Gerät.',
    noRecords: 'Diese Datei enthält keine Bauteile oder Materialien.',
    done: '{{records}} hinzugefügt',
    doneNotListed: '{{records}} hinzugefügt. Starten Sie Dewline neu, um die Liste zu aktualisieren.',
    failed: 'Es wurde nichts importiert',
  },
  error: {
    unwrittenEdits:
      'Ihre letzten Änderungen sind noch nicht gespeichert. Geben Sie Speicherplatz frei und versuchen Sie es erneut.',
    databaseReadFailed:
      'Die Bauteile auf diesem Gerät konnten nicht gelesen werden. Starten Sie Dewline neu und versuchen Sie es erneut.',
    databaseWriteFailed:
      'Der Import konnte nicht gespeichert werden. Geben Sie Speicherplatz frei und versuchen Sie es erneut.',
    shareFailed:
      'Die Datei konnte nicht erstellt oder weitergegeben werden. Prüfen Sie den freien Speicherplatz und versuchen Sie es erneut.',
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
