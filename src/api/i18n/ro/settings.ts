import type { settings as english } from '../en/settings';
import type { RomanianTranslation } from '../translation';

export const settings: RomanianTranslation<typeof english> = {
  title: 'Setări',
  language: 'Limbă',
  deviceLanguage: 'Ca pe dispozitiv',
  units: 'Unități',
  unitSystem: { metric: 'Metrice', us: 'Unități SUA' },
  data: 'Datele dumneavoastră',
  materials: 'Materialele mele',
  writeError: {
    title: 'Această setare nu este salvată',
    message: 'Se aplică până la închiderea Dewline. Eliberați spațiu de stocare, apoi încercați din nou.',
  },
};
