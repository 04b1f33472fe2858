import type { result as english } from '../en/result';
import type { Translation } from '../translation';

export const result: Translation<typeof english> = {
  title: 'Ergebnis',
  sharePdf: 'Als PDF teilen',
  pdf: 'PDF',
  copy: 'Bericht kopieren',
  copied: 'Bericht kopiert',
  copyFailed: 'Der Bericht ließ sich nicht kopieren. Versuchen Sie es erneut oder teilen Sie ihn als PDF.',
  saved: '„{{name}}“ gespeichert',
  saveFailed: 'Das Speichern ist fehlgeschlagen. Es ist nichts verloren.',
  editLayers: 'Schichten bearbeiten',
  fix: {
    title: 'Lösungsvorschlag',
    searching: 'Lösung wird gesucht…',
    more_one: '{{count}} weitere Lösung',
    more_other: '{{count}} weitere Lösungen',
    adviceForLayers:
      'Versuchen Sie andere Materialien oder eine andere Schichtfolge, oder holen Sie bauphysikalischen Rat ein.',
    adviceForRoom: 'Keine Schicht kann das lösen. Lüften, entfeuchten oder heizen Sie den Raum stärker.',
    changeRoom: 'Raum ändern',
  },
  proposal: {
    apply: 'Übernehmen',
    tryAsVariant: 'Als Variante testen',
    applied: 'Änderung übernommen',
  },
  profile: {
    title: 'Temperaturverlauf',
    roofTitle: 'Temperaturverlauf',
    previousMonth: 'Vorheriger Monat',
    nextMonth: 'Nächster Monat',
  },
  waterTitle: 'Tauwasser im Jahresverlauf',
  summerMouldNote:
    'Schimmel braucht kein Tauwasser: Im Bauteil erreicht die Luftfeuchte {{months}} bis zu {{humidity}}.',
  heatLossTerm:
    'Die Wärme, die in den Heizmonaten durch diese Fläche abfließt, aus dem U-Wert und den monatlichen Temperaturen. Sonne, Zugluft und Wärmebrücken fehlen darin, daher ist es eine Schätzung.',
  margin: {
    title: 'Sicherheitsreserve',
    marginalTitle: 'Nur knapp eingehalten',
    searching: 'Feuchtere Luft und ein kälteres Jahr werden geprüft…',
    assumedLimit:
      'Hält die Grenzwerte im Winter bis {{limit}} Raumluftfeuchte ein; für diesen Raum sind {{humidity}} angenommen.',
    measuredLimit:
      'Hält die Grenzwerte im Winter bis {{limit}} Raumluftfeuchte ein; in diesem Raum wurden {{humidity}} gemessen.',
    seasonalLimit:
      'Hält die Grenzwerte im Winter bis zu gleichbleibend {{limit}} Raumluftfeuchte ein; für diesen Raum sind je nach Heizmonat {{min}} bis {{max}} angenommen.',
    failsAtAnyRh: 'Auch mit trockenerer Luft im Winter bleibt das Bauteil gefährdet.',
    holds: 'Die Bewertung gilt auch in einem um {{difference}} kälteren Jahr.',
    staysAtRisk: 'Auch in einem um {{difference}} kälteren Jahr ist das Bauteil gefährdet.',
    changes: 'In einem um {{difference}} kälteren Jahr wäre die Bewertung „{{verdict}}“.',
    nearMissTitle: 'Nur knapp verfehlt',
    nearMiss: 'Der Grenzwert wird knapp verfehlt. Die tatsächliche Raumluftfeuchte kann den Ausschlag geben.',
    enterHumidity: 'Gemessene Luftfeuchte eingeben',
    summerUnchecked: 'Ein heißerer oder feuchterer Sommer wird nicht geprüft.',
    marginal: 'Schon kleine Änderungen von Luftfeuchte oder Klima können das Bauteil gefährden.',
  },
  target: {
    none: 'Nicht festgelegt',
    intro: 'Legen Sie einen Zielwert fest, um zu sehen, wie viel Dämmung ihn erreicht.',
    chooseReference: 'Vergleichswert wählen',
    references: 'Vergleichswerte',
    disclaimer:
      'Nur zur Orientierung. Ein erreichter Vergleichswert belegt nicht, dass Bauvorschriften eingehalten sind.',
    custom: 'Oder eigenen Zielwert eingeben',
    remove: 'Zielwert entfernen',
    searching: 'Dicke wird gesucht…',
    thicken: '{{material}} auf {{thickness}} verstärken',
    addedThickness: '{{thickness}} mehr als jetzt.',
    addedFramedThickness: '{{thickness}} mehr als jetzt. Ständer oder Sparren werden um ebenso viel tiefer.',
    unreachable: 'Keine praxistaugliche Dämmdicke erreicht diesen Zielwert.',
  },
  monthTabs: { label: 'Spalten', layers: 'Oberfläche und Wasser', air: 'Luft' },
  conditions: 'Klima und Raum',
  ownClimate: 'Ihre eigenen Klimawerte',
};
