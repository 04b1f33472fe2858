import type { units as english } from '../en/units';
import type { RomanianTranslation } from '../translation';

export const units: RomanianTranslation<typeof english> = {
  today: 'Azi',
  yesterday: 'Ieri',
  list: '{{head}} și {{last}}',
  lessThan: 'sub {{amount}}',
  error: {
    empty: 'Introduceți o valoare între {{min}} și {{max}}.',
    notANumber: 'Nu este un număr. Introduceți o valoare între {{min}} și {{max}}.',
    unknownUnit: 'Unitatea nu se potrivește aici. Introduceți o valoare între {{min}} și {{max}}.',
    outOfRange: 'În afara intervalului. Introduceți o valoare între {{min}} și {{max}}.',
    notALatitude: 'Aceasta este o longitudine. Introduceți o latitudine (N sau S) între {{min}} și {{max}}.',
    notALongitude: 'Aceasta este o latitudine. Introduceți o longitudine (E sau V) între {{min}} și {{max}}.',
    ambiguous:
      'Vă referiți la {{decimalQuantity}} sau la {{groupedQuantity}}? Scrieți „{{decimal}}” sau „{{grouped}}”.',
  },
  climateTable: {
    shape:
      'Lipiți douăsprezece temperaturi și douăsprezece umidități, începând cu ianuarie, pe două rânduri sau două coloane.',
    valueCount: 'Luni găsite: {{found}} în loc de 12. Lipiți valorile din ianuarie până în decembrie.',
    tooManySeries: 'Rânduri sau coloane cu cifre: {{found}}. Lipiți doar temperatura medie și umiditatea.',
    monthOrder: 'Numele lunilor nu corespund valorilor. Fiecare dintre cele 12 luni trebuie să apară o dată.',
    temperature: 'Temperatura din {{month}}, „{{value}}”: {{problem}}',
    humidity: 'Umiditatea din {{month}}, „{{value}}”: {{problem}}',
  },
};
