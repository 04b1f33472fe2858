import type { layer as english } from '../en/layer';
import type { Translation } from '../translation';

export const layer: Translation<typeof english> = {
  title: 'Schicht {{number}} von {{total}}',
  change: 'Ändern',
  notCounted: 'Nicht angerechnet: Die Schicht liegt außerhalb der Hinterlüftung.',
  delete: 'Schicht löschen',
  choice: {
    addTitle: 'Neue Schicht',
    changeTitle: 'Material wählen',
    search: 'Materialien suchen',
    filter: 'Kategorie',
    all: 'Alle',
    hint: 'Richtwerte, jeweils mit dem Ergebnis im Bauteil.',
    current: 'Gewählt',
    notFirst: 'Nicht als erste Schicht möglich',
    noMatchTitle: 'Kein Material gefunden',
    noMatchMessage:
      'Versuchen Sie ein anderes Wort, oder wählen Sie ein ähnliches Material und tragen Sie die Werte aus Ihrem Datenblatt ein.',
    noCustomMessage:
      'Wählen Sie ein ähnliches Material, tragen Sie die Werte aus dem Datenblatt ein und tippen Sie auf „Als eigenes Material speichern“.',
    showAll: 'Alle Materialien anzeigen',
    fullTitle: 'Kein Platz für eine weitere Schicht',
  },
  position: {
    title: 'Position',
    question: 'Wohin kommt die Schicht?',
    inside: 'Innen',
    outside: 'Außen',
    between: 'Zwischen Schicht {{inner}} und {{outer}}',
    nextTo: 'Grenzt an: {{material}}',
  },
  thickness: {
    label: 'Dicke',
    slider: 'Schichtdicke',
    decrease: 'Dünner',
    increase: 'Dicker',
    inMil: 'Das sind {{thickness}}.',
    sheetHint: 'Nur für die Zeichnung: Das Ergebnis ändert sich dadurch nicht.',
    airHint: 'Ruhende Luft dämmt ein wenig. Dicker als {{thickness}} bringt nichts mehr.',
    ventilatedHint:
      'Hier strömt Außenluft. Diese Schicht und alle weiter außen werden deshalb gezeichnet, aber nicht angerechnet.',
  },
  band: {
    pending: 'Die Farbe zeigt die Bewertung bei jeder Dicke.',
    passing: 'Vertretbar oder besser {{ranges}}.',
    isolated: 'Hält die Grenzwerte nur {{ranges}} ein, ohne Reserve.',
    safe: 'Unbedenklich {{ranges}}.',
    atRisk: 'Gefährdet {{ranges}}.',
    single: 'bei {{to}}',
    closed: 'von {{from}} bis {{to}}',
    open: 'von {{from}} bis mindestens {{to}}',
    whole: 'bei jeder Dicke von {{from}} bis {{to}}',
    capillaryActive:
      'Wahrscheinlich zu vorsichtig: „{{material}}“ leitet Tauwasser kapillar ab. Das rechnet dieses Verfahren nicht mit.',
  },
  figures: {
    title: 'Werte aus einem Datenblatt',
    inUse: 'Ihre eigenen Werte',
    intro: 'Gilt nur für diese Schicht. Ein leeres Feld behält den Wert des Materials.',
    sheetIntro:
      'Eine Folie bremst Dampf, nicht Wärme. Tragen Sie den Wert aus Ihrem Datenblatt ein, falls vorhanden.',
    resistance: 'R-Wert der ganzen Schicht',
    resistanceTerm:
      'Der R-Wert gibt an, wie gut die ganze Schicht dämmt: je höher, desto besser. Stellen Sie zuerst die Dicke ein, denn der R-Wert ändert sich mit ihr.',
    placeholder: '{{value}} (Material)',
    overridden: 'Ihr Wert, anstelle von {{value}}.',
    replaced: 'Gilt nicht, solange „{{field}}“ ausgefüllt ist.',
    fixedSd: 'Er bleibt gleich, wenn sich die Dicke ändert.',
    strengths: 'Die Bewertung bei üblichen Werten',
    reset: 'Zurücksetzen: {{field}}',
  },
  framing: {
    title: 'Zwischen Ständern oder Sparren',
    limit:
      'Höchstens {{max}} Schichten können Ständer oder Sparren haben. Schalten Sie sie zuerst in einer anderen Schicht aus.',
    mode: 'Holz angeben als',
    dimensions: 'Breite und Abstand',
    percentage: 'Prozent',
    presets: 'Übliche Breiten und Abstände',
    preset: '{{width}} / {{spacing}}',
    widthMm: 'Breite',
    spacingMm: 'Achsabstand',
    fraction: 'Holzanteil',
    fractionHint: 'An der ganzen Fläche, mit Schwellen und Stürzen.',
    steel: 'Nur für Holz: Stahlprofile erfasst dieses Verfahren nicht, und sie leiten viel mehr Wärme ab.',
  },
  saveMaterial: {
    title: 'Als eigenes Material speichern',
    name: 'Name des Materials',
    submit: 'Material speichern',
    saved: 'Unter „Meine Materialien“ gespeichert',
  },
};
