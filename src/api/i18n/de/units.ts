import type { units as english } from '../en/units';
import type { Translation } from '../translation';

export const units: Translation<typeof english> = {
  today: 'Heute',
  yesterday: 'Gestern',
  list: '{{head}} und {{last}}',
  lessThan: 'weniger als {{amount}}',
  error: {
    empty: 'Geben Sie einen Wert von {{min}} bis {{max}} ein.',
    notANumber: 'Das ist keine Zahl. Geben Sie einen Wert von {{min}} bis {{max}} ein.',
    unknownUnit: 'Diese Einheit passt hier nicht. Geben Sie einen Wert von {{min}} bis {{max}} ein.',
    outOfRange: 'Außerhalb des Bereichs. Geben Sie einen Wert von {{min}} bis {{max}} ein.',
    notALatitude:
      'Das ist ein Längengrad. Geben Sie einen Breitengrad (N oder S) von {{min}} bis {{max}} ein.',
    notALongitude:
      'Das ist ein Breitengrad. Geben Sie einen Längengrad (O oder W) von {{min}} bis {{max}} ein.',
    ambiguous:
      'Meinen Sie {{decimalQuantity}} oder {{groupedQuantity}}? Geben Sie „{{decimal}}“ oder „{{grouped}}“ ein.',
  },
  climateTable: {
    shape:
      'Fügen Sie zwölf Temperaturen und zwölf Luftfeuchten ab Januar ein, als zwei Zeilen oder zwei Spalten.',
    valueCount: 'Gefunden wurden {{found}} statt zwölf Monate. Fügen Sie Januar bis Dezember ein.',
    tooManySeries:
      'Gefunden wurden {{found}} Zeilen oder Spalten mit Zahlen. Fügen Sie nur Mitteltemperatur und Luftfeuchte ein.',
    monthOrder: 'Die Monatsnamen passen nicht zu den Zahlen. Jeder der zwölf Monate muss einmal vorkommen.',
    temperature: '{{month}}, Temperatur „{{value}}“: {{problem}}',
    humidity: '{{month}}, Luftfeuchte „{{value}}“: {{problem}}',
  },
};
