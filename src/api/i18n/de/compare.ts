import type { compare as english } from '../en/compare';
import type { Translation } from '../translation';

export const compare: Translation<typeof english> = {
  picker: {
    title: 'Bauteile vergleichen',
    intro: 'Wählen Sie zwei oder drei. Das älteste gilt als Bestand; im Vergleich können Sie das ändern.',
    chooseTwo: 'Zwei Bauteile wählen',
    chooseAnother: 'Noch eines wählen',
    compareTwo: 'Zwei Bauteile vergleichen',
    compareThree: 'Drei Bauteile vergleichen',
    existing: 'Bestand: {{name}}',
    clear: 'Auswahl leeren',
    single: {
      title: 'Ein Vergleich braucht zwei Bauteile',
      message: 'Legen Sie eine Variante an, ändern Sie sie und vergleichen Sie beide.',
    },
  },
  changeExisting: 'Bestand wechseln',
  existingQuestion: 'Welches Bauteil ist der Bestand?',
  best: 'bester Wert',
  scale: 'Im gleichen Maßstab, innen ist links.',
  notice: 'Nur bedingt vergleichbar',
};
