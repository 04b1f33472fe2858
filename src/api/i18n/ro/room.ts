import type { room as english } from '../en/room';
import type { RomanianTranslation } from '../translation';

export const room: RomanianTranslation<typeof english> = {
  title: 'Încăpere',
  types: 'Destinația încăperii',
  humidityClass: 'Clasa de umiditate\u00a0{{humidityClass}}',
  summary: 'Clasa de umiditate {{humidityClass}} dă {{humidity}} în {{month}}.',
  measuredSummary: 'În lunile de încălzire se folosește umiditatea măsurată: {{humidity}} în {{month}}.',
  hint: 'Procentul este umiditatea din încăpere în {{month}}, în acest loc.',
  temperature: 'Temperatură',
  measuredRh: 'Umiditate măsurată',
  optional: 'Opțional',
};
