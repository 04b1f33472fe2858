import type { compare as english } from '../en/compare';
import type { Translation } from '../translation';

export const compare: Translation<typeof english> = {
  picker: {
    title: 'Bauteile vergleichen',
    intro: 'Wählen Sie zwei oder drei. Das zuerst gewählte ist die Basis für die Einsparung.',
    chooseTwo: 'Zwei Bauteile wählen',
    chooseAnother: 'Noch eines wählen',
    compareTwo: 'Zwei Bauteile vergleichen',
    compareThree: 'Drei Bauteile vergleichen',
    baseline: 'Basis: {{name}}',
    clear: 'Aufheben',
    position: 'Nummer {{number}} im Vergleich',
    single: {
      title: 'Ein Vergleich braucht zwei Bauteile',
      message:
        'Öffnen Sie ein Bauteil und wählen Sie im Menü „{{action}}“, um eine Änderung daneben zu prüfen.',
    },
  },
  baseline: 'Basis',
  alternative: 'Option {{number}}',
  scale: 'Im gleichen Maßstab, innen ist links.',
  notice: 'Nur bedingt vergleichbar',
};
