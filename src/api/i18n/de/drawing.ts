import type { drawing as english } from '../en/drawing';
import type { Translation } from '../translation';

export const drawing: Translation<typeof english> = {
  inside: 'Innen',
  outside: 'Außen',
  notCounted: 'nicht angerechnet',
  temperature: 'Temperatur',
  dewPoint: 'Taupunkt',
  condensesAt: 'Tauwasser bei {{temperature}}',
  driesAt: 'Trocknet bei {{temperature}}',
  mouldRisk: 'Schimmelrisiko',
  collecting: 'Nimmt zu',
  drying: 'Trocknet',
  limit: 'Grenze {{amount}}',
  limitOffScale: 'Grenze {{amount}} (über der Skala)',
  dryAllYear: 'Im Bauteilinneren fällt kein Tauwasser an.',
  month: {
    amount: '{{month}}: {{amount}}',
    collecting: '{{month}}: {{amount}}, nimmt zu',
    drying: '{{month}}: {{amount}}, trocknet',
    dry: '{{month}}: trocken',
  },
  readout: {
    open: 'Werte ablesen',
    close: 'Ausblenden',
    depth: '{{depth}} von innen',
    humidity: 'Feuchte',
    inward: 'Weiter nach innen',
    outward: 'Weiter nach außen',
  },
  pdf: {
    project: 'Projekt',
    client: 'Auftraggeber',
    author: 'Erstellt von',
    placeAndDate: 'Ort, Datum',
    signature: 'Unterschrift',
    page: 'Seite {{page}} von {{pageCount}}',
    continued: '{{title}} (Fortsetzung)',
    profile: 'Temperaturverlauf im {{month}} ({{unit}})',
    water: 'Tauwasser im Jahresverlauf',
    comparisonSubtitle: 'Bestand und Planung im Vergleich',
    sectionScale: 'Die Schnitte haben denselben Maßstab. Innen ist links.',
  },
  summary: {
    profile: 'Temperatur und Taupunkt im Bauteil im {{month}}: innen {{indoor}}, außen {{outdoor}}.',
    wetPlane: 'Tauwasser liegt {{depth}} von innen.',
    wetZone: 'Tauwasser liegt zwischen {{depth}} und {{endDepth}} von innen.',
    noWetPlane: 'Im Bauteil liegt kein Tauwasser.',
    water:
      'Tauwasser im Jahresverlauf. Der Höchstwert im {{month}} beträgt {{amount}}. Die Grenze liegt bei {{limit}}.',
  },
};
