import type { catalog as english } from '../en/catalog';
import type { Translation } from '../translation';

export const catalog: Translation<typeof english> = {
  kind: { wall: 'Wand', roof: 'Dach' },
  template: {
    oldBrick: { name: 'Alte Ziegelwand', description: 'Massiv, ungedämmt' },
    insideInsulation: { name: 'Innendämmung', description: 'Ziegel mit Mineralwolle' },
    outsideInsulation: { name: 'Außendämmung', description: 'Ziegel mit WDVS' },
    aeratedConcrete: { name: 'Porenbeton', description: 'Einschalige Wand' },
    concretePanel: { name: 'Plattenbau der 1970er', description: 'Dreischichtplatte' },
    timberFrame: { name: 'Holzrahmenbau', description: 'Gedämmte Gefache' },
    roof: { name: 'Dach', description: 'Zwischen den Sparren' },
    blank: { name: 'Leer', description: 'Eigene Schichten' },
  },
  room: {
    bedroom: 'Schlafzimmer',
    livingRoom: 'Wohnzimmer',
    kitchen: 'Küche',
    bathroom: 'Bad',
    ventilatedHome: 'Wohnung mit Lüftungsanlage',
    office: 'Büro',
    store: 'Lagerraum oder Garage',
    indoorPool: 'Schwimmhalle',
  },
  category: {
    masonry: 'Mauerwerk',
    concrete: 'Beton',
    plaster: 'Putze',
    board: 'Bauplatten',
    timber: 'Holz',
    insulation: 'Wärmedämmung',
    membrane: 'Folien und Bahnen',
    finish: 'Oberflächen',
    cladding: 'Fassade und Dachdeckung',
    air: 'Luftschichten',
  },
  location: {
    near: 'bei {{city}}',
    north: '{{degrees}}° N',
    south: '{{degrees}}° S',
    east: '{{degrees}}° O',
    west: '{{degrees}}° W',
  },
  uValueReference: {
    germanyGeg: 'Deutschland, GEG 2024, Sanierung',
    germanyBeg: 'Deutschland, BEG-Förderung',
    austriaOib: 'Österreich, OIB-Richtlinie 6',
    romaniaRenovation: 'Rumänien, Mc 001-2022, Sanierung',
    romaniaNew: 'Rumänien, Mc 001-2022, Neubau',
    englandPartL: 'England, Part L 2021',
    usZones4To8: 'USA, IECC 2021, Zonen 4 bis 8',
    usZone3: 'USA, IECC 2021, Zone 3',
  },
  uValueReferenceNote: {
    germanyGeg: 'Aus Anlage 7 des Gesetzes. Gilt nur für Maßnahmen von außen.',
    germanyBeg:
      'Aus einer Sekundärquelle, aufgenommen im Januar 2027. Prüfen Sie die aktuellen Förderbedingungen.',
    austriaOib: 'Aus einer Sekundärquelle, aufgenommen im Januar 2027. Prüfen Sie die geltende Ausgabe.',
    romaniaRenovation:
      'Aus einer Sekundärquelle. Gilt einschließlich Wärmebrücken (R′), die hier nicht erfasst sind.',
    romaniaNew:
      'Aus einer Sekundärquelle. Gilt einschließlich Wärmebrücken (R′), die hier nicht erfasst sind.',
    englandPartL: 'Aus einer Sekundärquelle. Für ein neues Bauteil in einem bestehenden Wohngebäude.',
    usZones4To8: 'Aus einer Sekundärquelle. Der Wandwert gilt für Ständerwände.',
    usZone3: 'Aus einer Sekundärquelle. Der Wandwert gilt für Ständerwände.',
  },
};
