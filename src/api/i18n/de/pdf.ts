import type { pdf as english } from '../en/pdf';
import type { Translation } from '../translation';

export const pdf: Translation<typeof english> = {
  title: 'PDF-Bericht',
  details: 'Auf der ersten Seite (optional)',
  authorHint: 'Wird für den nächsten Bericht gespeichert.',
  contents: 'Inhalt',
  wallContents:
    'Bewertung und Begründung, Zeichnung, Tauwasserdiagramm, Schichten, Klima und Raum, Monatstabelle, Lösungsvorschläge, Hinweise, Verfahren und Unterschriftszeile.',
  comparisonContents:
    'Eine erste Seite mit Bestand und Planung nebeneinander, Ergebnissen, Verfahren und Unterschriftszeile. Danach eine Seite je Bauteil: Bewertung, Zeichnung, Tauwasserdiagramm, Schichten und Lösungsvorschläge.',
  findings: 'Ergebnisse',
  detailsFollow:
    'Die folgenden Seiten zeigen jedes Bauteil im Einzelnen, bei Gefährdung mit Lösungsvorschlägen.',
  paper: { metric: 'Format A4, metrische Einheiten', us: 'Format Letter, US-Einheiten' },
  paperHint: 'Sprache, Einheiten und Format folgen den Einstellungen.',
  share: 'PDF teilen',
  creating: 'PDF wird erstellt\u00a0…',
  failed: {
    title: 'Das PDF konnte nicht geteilt werden',
    message:
      'Ihre Eingaben bleiben erhalten. Prüfen Sie den freien Speicherplatz und versuchen Sie es erneut.',
  },
  authorNotSaved: 'Der Name unter „Erstellt von“ konnte nicht gespeichert werden.',
};
