import type { materials as english } from '../en/materials';
import type { Translation } from '../translation';

export const materials: Translation<typeof english> = {
  title: 'Meine Materialien',
  add: 'Neues Material',
  edit: 'Material bearbeiten',
  saved: 'Material gespeichert',
  empty: {
    title: 'Noch keine eigenen Materialien',
    message:
      'Tragen Sie die Werte aus dem Datenblatt eines Produkts einmal ein und verwenden Sie es in jedem Bauteil.',
  },
  unreadable_one: 'Ein gespeichertes Material ist nicht lesbar. Es bleibt gespeichert.',
  unreadable_other: '{{count}} gespeicherte Materialien sind nicht lesbar. Sie bleiben gespeichert.',
  figure: {
    metric: {
      lambda: 'Wärmeleitfähigkeit λ',
      mu: 'Diffusionswiderstand μ',
      sd: 'sd-Wert',
    },
    us: {
      lambda: 'R pro Zoll',
      mu: 'Permeabilität',
      sd: 'Permeanz',
    },
  },
  form: {
    name: 'Name',
    namePlaceholder: 'Produktname',
    kind: 'Art',
    solid: 'Feste Schicht',
    sheet: 'Folie',
    solidHint: 'Platte, Stein, Matte oder Putz: Die Dicke zählt.',
    sheetHint: 'Folie, Bahn oder Anstrich: Sie bremsen nur den Dampf.',
    kindLocked: 'Die Art lässt sich nicht ändern, solange das Material verwendet wird.',
    category: 'Kategorie',
    figures: 'Aus dem Datenblatt',
    vapourFigure: 'Für Wasserdampf nennt das Datenblatt',
    vapourOption: {
      metric: {
        mu: 'μ',
        sd: 'sd',
      },
      us: {
        mu: 'perm-in',
        sd: 'perm',
      },
    },
    usualThicknessHint: 'Eine neue Schicht beginnt mit dieser Dicke.',
    statedThicknessHint: 'Die Dicke, für die das Datenblatt diesen Wert angibt.',
    density: 'Rohdichte (optional)',
    capillaryActive: 'Kapillaraktiv',
    capillaryActiveHint: 'Leitet flüssiges Wasser ab, wie Calciumsilikat.',
    woodBased: 'Auf Holzbasis',
    woodBasedHint: 'Holz und Pflanzenfasern können faulen, daher ist weniger Wasser erlaubt.',
  },
  usage: {
    notice: 'Verwendet in {{walls}}. Beim Speichern werden die Ergebnisse neu berechnet.',
    more: '{{number}} weiteren',
    unknown: 'Dewline konnte nicht prüfen, wo dieses Material verwendet wird.',
  },
  delete: {
    action: 'Material löschen',
    title: '„{{name}}“ löschen?',
    message: 'Kein Bauteil verwendet es. Das lässt sich nicht rückgängig machen.',
    refusedTitle: 'Dieses Material wird verwendet',
    refusedMessage: 'Um es zu löschen, ersetzen Sie es zuerst in {{walls}}.',
    done: 'Material gelöscht',
    failed: 'Das Material konnte nicht gelöscht werden. Versuchen Sie es erneut.',
  },
  error: {
    nameMissing: 'Geben Sie einen Namen ein.',
    nameTooLong: 'Verwenden Sie höchstens {{max}} Zeichen.',
    sdAtThickness: 'Geben Sie bei dieser Dicke einen Wert von {{min}} bis {{max}} ein.',
    invalidFields: 'Korrigieren Sie die oben markierten Felder.',
    saveFailed:
      'Das Material konnte nicht gespeichert werden. Geben Sie Speicherplatz frei und versuchen Sie es erneut.',
  },
};
