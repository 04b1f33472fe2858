import type { editor as english } from '../en/editor';
import type { Translation } from '../translation';

export const editor: Translation<typeof english> = {
  name: {
    label: 'Name',
    rename: 'Umbenennen: {{name}}',
    error: 'Geben Sie einen Namen mit 1 bis {{max}} Zeichen ein.',
  },
  locationChip: 'Ort: {{value}}',
  roomChip: 'Raum: {{value}}',
  ownClimate: 'eigenes Klima',
  locationPrompt: {
    title: 'Wo liegt dieses Bauteil?',
    message: 'Vorerst gilt die Bewertung für {{location}}.',
    shortMessage: 'Angenommener Ort: {{location}}',
    choose: 'Ort wählen',
    confirm: 'Stimmt so',
  },
  inside: 'Innen',
  outside: 'Außen',
  surfaceMould: 'Auf dieser Oberfläche droht Schimmel',
  kind: 'Wand oder Dach',
  addLayer: 'Schicht hinzufügen',
  layerLimit:
    'Ein Bauteil kann bis zu {{max}} Schichten haben. Löschen Sie eine, um eine weitere hinzuzufügen.',
  empty: {
    title: 'Noch keine Schichten',
    message: 'Beginnen Sie auf der Raumseite und arbeiten Sie sich nach außen vor.',
  },
  layer: {
    label: 'Schicht {{number}}: {{name}}',
    menu: 'Optionen für Schicht {{number}}',
    addedByFix: 'Aus Lösungsvorschlag',
    notCounted: 'Nicht angerechnet',
    wetFace: 'Hier entsteht Tauwasser',
    wetFaceSpoken: 'Hier entsteht Tauwasser, an der Außenseite',
    wetCore: 'Tauwasser im Kern',
    moveInward: 'Nach innen verschieben',
    moveOutward: 'Nach außen verschieben',
    duplicate: 'Duplizieren',
    moved: 'Jetzt Schicht {{number}} von {{total}}',
    deleted: '„{{name}}“ gelöscht',
  },
  problem: {
    noLayers: {
      title: 'Noch keine Bewertung',
      message: 'Sie erscheint hier nach der ersten Schicht.',
    },
    ventilatedFirst: {
      title: 'Noch nichts zu prüfen',
      message:
        'Angerechnet werden nur Schichten raumseitig der Hinterlüftung. Verschieben Sie die Hinterlüftung nach außen.',
    },
    tooManyLayers: {
      title: 'Zu viele Schichten',
      message: 'Bis zu {{maxLayerCount}} Schichten lassen sich prüfen. Löschen Sie einige.',
    },
    tooManyFramedLayers: {
      title: 'Zu viele Schichten mit Holzanteil',
      message:
        'Bis zu {{maxFramedLayerCount}} Schichten können Ständer oder Sparren haben. Schalten Sie den Holzanteil in den übrigen aus.',
    },
  },
  uValueCaption: 'U-Wert, {{unit}}',
  result: 'Ergebnis: {{value}}',
  menu: {
    label: 'Bauteiloptionen',
    variant: 'Als Variante duplizieren',
    variantDescription: 'Eine Änderung ausprobieren und dieses Bauteil behalten',
    compare: 'Vergleichen',
    compareDescription: 'Neben Ihren anderen Bauteilen ansehen',
    revert: 'Zurücksetzen',
    revertDescription: 'Zurück zum Stand beim Öffnen',
  },
  variantSuffix: '(Variante)',
  variantOpened: 'Original gespeichert. Sie bearbeiten jetzt die Variante.',
  reverted: 'Auf den Stand beim Öffnen zurückgesetzt',
};
