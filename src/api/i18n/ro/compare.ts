import type { compare as english } from '../en/compare';
import type { RomanianTranslation } from '../translation';

export const compare: RomanianTranslation<typeof english> = {
  picker: {
    title: 'Compară elemente',
    intro: 'Alegeți două sau trei. Primul ales este referința pentru economie.',
    chooseTwo: 'Alegeți două elemente',
    chooseAnother: 'Mai alegeți unul',
    compareTwo: 'Compară două elemente',
    compareThree: 'Compară trei elemente',
    baseline: 'Referință: {{name}}',
    clear: 'Deselectează',
    position: 'Numărul {{number}} în comparație',
    single: {
      title: 'O comparație are nevoie de două elemente',
      message:
        'Deschideți un element și alegeți „{{action}}” din meniu ca să încercați o modificare alături de el.',
    },
  },
  baseline: 'Referință',
  alternative: 'Opțiunea {{number}}',
  scale: 'La aceeași scară, cu interiorul în stânga.',
  notice: 'Condițiile nu sunt aceleași',
};
