import type { drawing as english } from '../en/drawing';
import type { RomanianTranslation } from '../translation';

export const drawing: RomanianTranslation<typeof english> = {
  inside: 'Interior',
  outside: 'Exterior',
  notCounted: 'exclus din calcul',
  temperature: 'Temperatură',
  dewPoint: 'Punct de rouă',
  condensesAt: 'Condens la {{temperature}}',
  driesAt: 'Se usucă la {{temperature}}',
  mouldRisk: 'Risc de mucegai',
  collecting: 'Se acumulează',
  drying: 'Se usucă',
  limit: 'Limită {{amount}}',
  limitOffScale: 'Limită {{amount}} (peste scală)',
  dryAllYear: 'Nu se formează condens în straturi.',
  month: {
    amount: '{{month}}: {{amount}}',
    collecting: '{{month}}: {{amount}}, se acumulează',
    drying: '{{month}}: {{amount}}, se usucă',
    dry: '{{month}}: uscat',
  },
  readout: {
    open: 'Vezi valorile',
    close: 'Ascunde',
    depth: '{{depth}} de la interior',
    humidity: 'Umiditate',
    inward: 'Spre interior',
    outward: 'Spre exterior',
  },
  pdf: {
    project: 'Proiect',
    client: 'Beneficiar',
    author: 'Întocmit de',
    placeAndDate: 'Locul și data',
    signature: 'Semnătura',
    page: 'Pagina {{page}} din {{pageCount}}',
    continued: '{{title}} (continuare)',
    profile: 'Prin straturi în {{month}} ({{unit}})',
    water: 'Apa pe parcursul anului',
    comparisonSubtitle: 'Situația existentă și cea propusă',
    sectionScale: 'Secțiunile au aceeași scară. Interiorul este în stânga.',
  },
  summary: {
    profile:
      'Temperatura și punctul de rouă prin straturi în {{month}}: {{indoor}} la interior, {{outdoor}} la exterior.',
    wetPlane: 'Există apă la {{depth}} de la interior.',
    wetZone: 'Există apă între {{depth}} și {{endDepth}} de la interior.',
    noWetPlane: 'Nu există apă în straturi.',
    water: 'Apa pe parcursul anului. Maximul, în {{month}}, este {{amount}}. Limita este {{limit}}.',
  },
};
