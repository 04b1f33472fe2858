import type { compare as english } from '../en/compare';
import type { RomanianTranslation } from '../translation';

export const compare: RomanianTranslation<typeof english> = {
  picker: {
    title: 'Compară elemente',
    intro:
      'Alegeți două sau trei. Cel mai vechi este considerat existent; puteți schimba aceasta în comparație.',
    chooseTwo: 'Alege două elemente',
    chooseAnother: 'Mai alege unul',
    compareTwo: 'Compară două elemente',
    compareThree: 'Compară trei elemente',
    existing: 'Existent: {{name}}',
    clear: 'Deselectează',
    single: {
      title: 'O comparație are nevoie de două elemente',
      message: 'Creați o variantă, modificați-o și comparați-le.',
    },
  },
  changeExisting: 'Schimbă elementul existent',
  existingQuestion: 'Care este elementul existent?',
  best: 'cea mai bună valoare',
  scale: 'La aceeași scară, cu interiorul în stânga.',
  notice: 'Condițiile nu sunt aceleași',
};
