import type { report as english } from '../en/report';
import type { Translation } from '../translation';

export const report: Translation<typeof english> = {
  subtitle: 'Prüfung auf Tauwasser und Schimmel',
  notes: 'Hinweise',
  figure: {
    title: 'Kennwerte',
    uValue: 'U-Wert',
    mould: 'Schimmelprüfung',
    passes: 'Bestanden',
    fails: 'Nicht bestanden',
    fRsiDetail: 'fRsi {{actual}} · nötig {{required}}',
    water: 'Max. Tauwasser',
    noCondensation: 'Kein Tauwasser',
    waterLimit: 'Dewlines Grenzwert: {{water}}',
    accumulates: 'reichert sich jedes Jahr an',
    heatLoss: 'Wärmeverlust',
    perYear: '{{unit}} im Jahr',
    heatLossDetail: 'Schätzung für die Heizmonate',
    thickness: 'Dicke',
    layerCount_one: '{{count}} Schicht',
    layerCount_other: '{{count}} Schichten',
    target: 'Ziel-U-Wert',
    targetReached: 'Erreicht',
    targetMissed: 'U liegt {{difference}} darüber',
    referenceTarget: 'Vergleichswert: {{name}}',
    ownTarget: 'eigener Zielwert',
  },
  layers: {
    title: 'Schichten, von innen nach außen',
    layer: 'Schicht',
    metric: { thickness: 'd', lambda: 'λ', mu: 'μ', resistance: 'R', sd: 'sd' },
    us: { thickness: 'd', lambda: 'Dämmwert', mu: 'Permeabilität', resistance: 'R', sd: 'Permeanz' },
    studs: '{{fraction}} ({{width}} im Achsabstand {{spacing}})',
    addedByFix: 'aus Lösungsvorschlag',
    notCounted: 'nicht angerechnet',
    typicalFigures: 'Die Baustoffwerte sind typische Werte; gleichen Sie sie mit den Datenblättern ab.',
    ownFigures: '{{mark}} Eigene Angabe. Alle anderen Werte sind typische Werte.',
    framingNote: 'Der U-Wert berücksichtigt den Holzanteil. R, Tauwasser und Schimmel gelten für das Gefach.',
    notCountedNote:
      'Eine Hinterlüftung und die Schichten außerhalb davon bleiben in allen Prüfungen unberücksichtigt.',
  },
  climate: {
    title: 'Klima',
    location: 'Ort',
    assumed: '{{location}}, angenommen und nicht bestätigt',
    elevation: 'Höhe',
    source: 'Quelle',
    bundled: 'Monatsmittel {{period}} aus TerraClimate, angepasst an Stationsdaten von WMO und DWD',
    ownFigures: 'Eigene Angaben',
  },
  room: {
    title: 'Raum',
    type: 'Nutzung',
    humidityClass: 'Luftfeuchteklasse',
    temperature: 'Temperatur',
    humidity: 'Luftfeuchte im Winter',
    assumedHumidity: '{{humidity}} im {{month}}, nach der Klasse',
    measuredHumidity: '{{humidity}}, gemessen',
  },
  months: {
    title: 'Monat für Monat',
    month: 'Monat',
    outside: 'Außen',
    room: 'Raum',
    surface: 'Oberfläche',
    change: 'Änderung',
    stored: 'Wasser',
    mouldRisk: 'Schimmelrisiko',
    airConditioned: 'klimatisiert',
    footnote:
      'Prozentwerte sind die relative Luftfeuchte. „Oberfläche“ ist die Innenoberfläche. „Änderung“ ist, was im Monat anfällt (+) oder verdunstet (−), „Wasser“ die Menge am Monatsende.',
  },
  fixes: { title: 'Lösungsvorschläge' },
  method: {
    title: 'Verfahren',
    standards:
      'Berechnet mit Dewline: der U-Wert nach dem Verfahren der EN ISO 6946, Schimmel und Tauwasser monatsweise nach dem Verfahren der EN ISO 13788 (Glaser).',
    humidityClasses:
      'Die Raumluftfeuchte folgt, sofern nicht gemessen, den Klassenlinien der Ausgabe 2001 mit deren Faktor 1,1.',
    limits: 'Die Grenzwerte für die Tauwassermenge sind Dewlines eigene.',
    disclaimer:
      'Diese vereinfachte Berechnung dient der Orientierung und ersetzt keine bauaufsichtliche Prüfung.',
  },
  comparison: {
    title: 'Vergleich',
    row: {
      verdict: 'Bewertung',
      uValue: 'U-Wert',
      thickness: 'Dicke',
      water: 'Max. Tauwasser',
      fRsi: 'fRsi / nötig',
      heatLoss: 'Wärmeverlust (Schätzung)',
      saving: 'Einsparung gegenüber dem ersten',
    },
    ownClimate: 'eigene Werte',
    climateOfWall: '{{climate}} für „{{name}}“',
    climatesDiffer:
      'Das Klima unterscheidet sich: {{climates}}. Das wirkt sich neben dem Aufbau auf die Ergebnisse aus.',
    roomsDiffer:
      'Die Räume unterscheiden sich: {{rooms}}. Das wirkt sich neben dem Aufbau auf die Ergebnisse aus.',
  },
};
