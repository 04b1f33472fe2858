import type { room as english } from '../en/room';
import type { Translation } from '../translation';

export const room: Translation<typeof english> = {
  title: 'Raum',
  types: 'Nutzung des Raums',
  humidityClass: 'Luftfeuchteklasse {{humidityClass}}',
  summary: 'Luftfeuchteklasse {{humidityClass}} ergibt {{humidity}} im {{month}}.',
  measuredSummary: 'In den Heizmonaten gilt Ihre gemessene Luftfeuchte: {{humidity}} im {{month}}.',
  hint: 'Der Prozentwert ist die Raumluftfeuchte im {{month}} an diesem Ort.',
  temperature: 'Temperatur',
  measuredRh: 'Gemessene Feuchte',
  optional: 'Optional',
};
