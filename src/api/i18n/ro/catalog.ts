import type { catalog as english } from '../en/catalog';
import type { RomanianTranslation } from '../translation';

export const catalog: RomanianTranslation<typeof english> = {
  kind: { wall: 'Perete', roof: 'Acoperiș' },
  template: {
    oldBrick: {
      name: 'Perete vechi din cărămidă',
      description: 'Cărămidă plină tencuită, fără termoizolație',
    },
    insideInsulation: {
      name: 'Termoizolare la interior',
      description: 'Vată minerală la interior, pe cărămidă plină',
    },
    outsideInsulation: {
      name: 'Termoizolare la exterior',
      description: 'Termosistem cu polistiren pe cărămidă plină',
    },
    aeratedConcrete: {
      name: 'Perete din BCA',
      description: 'Un singur strat de blocuri, tencuit pe ambele fețe',
    },
    concretePanel: {
      name: 'Panou de beton din anii ’70',
      description: 'Panou mare prefabricat, cu miez izolant subțire',
    },
    timberFrame: {
      name: 'Structură din lemn',
      description: 'Termoizolație între montanți și fațadă ventilată',
    },
    roof: { name: 'Acoperiș', description: 'Acoperiș cu țiglă, termoizolat între căpriori' },
    blank: { name: 'De la zero', description: 'Fără șablon, cu straturi proprii' },
  },
  room: {
    bedroom: 'Dormitor',
    livingRoom: 'Cameră de zi',
    kitchen: 'Bucătărie',
    bathroom: 'Baie',
    ventilatedHome: 'Locuință cu ventilație mecanică',
    office: 'Birou',
    store: 'Depozit sau garaj',
    indoorPool: 'Piscină interioară',
  },
  category: {
    masonry: 'Zidărie',
    concrete: 'Beton',
    plaster: 'Tencuieli',
    board: 'Plăci',
    timber: 'Lemn',
    insulation: 'Termoizolație',
    membrane: 'Folii și membrane',
    finish: 'Finisaje',
    cladding: 'Placări și învelitori',
    air: 'Straturi de aer',
  },
  location: {
    near: 'lângă {{city}}',
    north: '{{degrees}}° N',
    south: '{{degrees}}° S',
    east: '{{degrees}}° E',
    west: '{{degrees}}° V',
  },
  uValueReference: {
    germanyGeg: 'Germania, GEG 2024, renovare',
    germanyBeg: 'Germania, subvenția BEG',
    austriaOib: 'Austria, Directiva OIB 6',
    romaniaRenovation: 'România, Mc 001-2022, renovare',
    romaniaNew: 'România, Mc 001-2022, clădire nouă',
    englandPartL: 'Anglia, Part L 2021',
    usZones4To8: 'SUA, IECC 2021, zonele 4–8',
    usZone3: 'SUA, IECC 2021, zona 3',
  },
  uValueReferenceNote: {
    germanyGeg: 'Din anexa 7 a legii. Se aplică doar lucrărilor la exterior.',
    germanyBeg: 'Din sursă secundară, preluată în ianuarie 2027. Verificați condițiile actuale de finanțare.',
    austriaOib: 'Din sursă secundară, preluată în ianuarie 2027. Verificați ediția în vigoare.',
    romaniaRenovation:
      'Din sursă secundară. Se aplică valorii corectate cu punțile termice (R′), neincluse aici.',
    romaniaNew: 'Din sursă secundară. Se aplică valorii corectate cu punțile termice (R′), neincluse aici.',
    englandPartL: 'Din sursă secundară. Pentru un element nou într-o locuință existentă.',
    usZones4To8: 'Din sursă secundară. Valoarea pentru pereți se referă la pereți cu montanți.',
    usZone3: 'Din sursă secundară. Valoarea pentru pereți se referă la pereți cu montanți.',
  },
};
