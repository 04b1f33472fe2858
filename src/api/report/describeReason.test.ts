import { BUILT_IN_CATALOG, buildCustomMaterial, buildWall } from '../../../test/builders';
import { createLocalizer } from '../i18n/createLocalizer';
import { LANGUAGES } from '../i18n/language';
import { createMaterialCatalog } from '../material/catalog';
import { getAssessment } from '../wall/assessment';
import { describeReason } from './describeReason';
import { describeSummary } from './describeSummary';
import { getPlainText } from './segments';

const english = createLocalizer('en', 'metric');
const STUDS = { framing: { areaFraction: 0.15, lambda: 0.13 } };

const INSIDE_INSULATION = buildWall({ templateId: 'insideInsulation' });
const PANEL = buildWall({ templateId: 'concretePanel' });
const OLD_BRICK = buildWall({ templateId: 'oldBrick' });
const SAFE_ROOF = buildWall({ templateId: 'roof' });
const DAMP_ROOM = buildWall({
  templateId: 'outsideInsulation',
  room: { typeId: 'bedroom', tempC: 20, isTempEntered: false, measuredRh: 0.86 },
});
const METAL_PANEL = buildWall({
  cityId: 'de-hamburg',
  layers: [['plywood', 7], ['polyethylene_sheet'], ['xps', 60], ['steel_sheet']],
});
const OSB_BOTH_SIDES = buildWall({
  layers: [
    ['osb', 18],
    ['stone_wool', 200, STUDS],
    ['osb', 18],
  ],
});
const SEALED_ROOF = buildWall({
  kind: 'roof',
  layers: [
    ['gypsum_board'],
    ['polyethylene_sheet'],
    ['glass_wool', 200, STUDS],
    ['osb'],
    ['bitumen_membrane'],
  ],
});
const MIAMI_FOIL = buildWall({
  cityId: 'us-miami',
  layers: [['gypsum_board'], ['polyethylene_sheet'], ['glass_wool', 140, STUDS], ['osb', 11]],
});

function getReason(wall, { localizer = english, catalog = BUILT_IN_CATALOG, resultOverrides = {} } = {}) {
  const { input, result } = getAssessment(wall, catalog);
  const assessment = { input, result: { ...result, ...resultOverrides } };
  return getPlainText(describeReason(wall, assessment, catalog, localizer)).replace(/\u00a0/g, ' ');
}

function buildZone(innerLayerIndex, outerLayerIndex, maxAccumGm2) {
  return { innerLayerIndex, outerLayerIndex, maxAccumGm2 };
}

describe('describeReason', () => {
  test.each([
    [
      'en',
      /^In Berlin, water condenses between the mineral wool and the lime plaster from October to March, up to 5,8\d\d g\/m²\. It dries out by July, but the amount is far above Dewline’s limit of 500 g\/m²\.$/,
    ],
    [
      'de',
      /^In Berlin fällt von Oktober bis März zwischen den Schichten Mineralwolle und Kalkputz Tauwasser an, bis zu 5\.8/,
    ],
    [
      'ro',
      /^La Berlin, din octombrie până în martie se formează condens între straturile Vată minerală bazaltică și/,
    ],
  ])('names location, position, months and amount in %s', (language, expected) => {
    expect(getReason(INSIDE_INSULATION, { localizer: createLocalizer(language, 'metric') })).toMatch(
      expected,
    );
  });

  test('emphasises the materials and the amount', () => {
    const assessment = getAssessment(PANEL, BUILT_IN_CATALOG);
    const segments = describeReason(PANEL, assessment, BUILT_IN_CATALOG, english);
    expect(segments.filter(segment => segment.isStrong).map(segment => segment.text)).toEqual([
      'expanded polystyrene',
      'reinforced concrete (layer\u00a03)',
      '29\u00a0g/m²',
    ]);
  });

  test.each([
    ['a safe roof', SAFE_ROOF, /finds no condensation inside this roof/],
    ['acceptable water', PANEL, /stays within Dewline’s limit of 500 g\/m²/],
    ['surface mould', OLD_BRICK, /inner surface from November to February\. It cools to 14\.1 °C/],
    ['a damp room', DAMP_ROOM, /86 % humidity at 20 °C\. Mould can grow from 80 %/],
    ['accumulating water', METAL_PANEL, /in the first year\. Summer does not dry it out: \d+ g\/m² is added/],
    ['the timber limit', OSB_BOTH_SIDES, /Dewline’s limit of 200 g\/m² next to timber/],
    ['sealed timber', SEALED_ROOF, /allows no water at timber that is sealed on both sides/],
    [
      'summer mould with water',
      MIAMI_FOIL,
      /^In Miami, mould can grow between .* In addition, water condenses there from/,
    ],
  ])('describes %s', (_, wall, expected) => {
    expect(getReason(wall)).toMatch(expected);
  });

  test.each([
    ['a zone inside a layer', [buildZone(1, 1, 9)], 'condenses inside the mineral wool from'],
    ['a repeated material by its number', [buildZone(4, 4, 9)], 'inside the lime plaster (layer 5) from'],
    [
      'two positions, the wettest first',
      [buildZone(1, 1, 2), buildZone(3, 4, 9)],
      'between the solid brick and the lime plaster (layer 5) as well as inside the mineral wool',
    ],
    [
      'the wettest of three positions',
      [buildZone(1, 1, 2), buildZone(3, 3, 9), buildZone(3, 4, 1)],
      'in several places, mostly inside the solid brick,',
    ],
  ])('names %s', (_, condensationZones, expected) => {
    expect(getReason(INSIDE_INSULATION, { resultOverrides: { condensationZones } })).toContain(expected);
  });

  test('rounds a very large amount to three significant digits', () => {
    expect(getReason(INSIDE_INSULATION, { resultOverrides: { maxAccumGm2: 214_096 } })).toContain(
      'up to about 214,000 g/m²',
    );
  });

  test('words a trace of water', () => {
    expect(getReason(PANEL, { resultOverrides: { maxAccumGm2: 0.3 } })).toContain('less than 1 g/m² in all.');
  });

  test('says that water which never quite dries does not build up', () => {
    const months = getAssessment(PANEL, BUILT_IN_CATALOG).result.months.map(month => ({
      ...month,
      accumGm2: 3,
    }));
    expect(getReason(PANEL, { resultOverrides: { months } })).toContain('it does not build up');
  });

  test('adds decimals to an amount that would round to its limit', () => {
    expect(getReason(INSIDE_INSULATION, { resultOverrides: { maxAccumGm2: 500.3 } })).toMatch(
      /up to 500\.3 g\/m².* above Dewline’s limit of 500\.0 g\/m²/,
    );
  });

  test.each([
    [{ lat: 45.7, lon: 24.2 }, /^Near Sibiu, /],
    [{ lat: 66.123, lon: -50.456 }, /^At 66\.12° N, 50\.46° W, /],
  ])('names the coordinates %j', (coordinates, expected) => {
    const location = { ...PANEL.location, ...coordinates, source: 'coords', cityId: undefined };
    expect(getReason({ ...PANEL, location })).toMatch(expected);
  });

  test('says when the climate figures were entered', () => {
    expect(getReason({ ...PANEL, climateOverride: PANEL.location.monthly })).toContain(
      'entered climate figures',
    );
  });

  test.each(['<b>x</b>', '{{outer}}', '$t(units.today)', '$&'])(
    'keeps the material name %p as plain text',
    name => {
      const material = buildCustomMaterial({ name, mu: 1 });
      const wall = buildWall({ layers: [[material.id, 80], ['solid_brick']] });
      expect(getReason(wall, { catalog: createMaterialCatalog([material]) })).toContain(`the “${name}” and`);
    },
  );

  test.each(LANGUAGES)('leaves no placeholder unfilled in %s', language => {
    const walls = [
      INSIDE_INSULATION,
      PANEL,
      OLD_BRICK,
      SAFE_ROOF,
      DAMP_ROOM,
      METAL_PANEL,
      SEALED_ROOF,
      MIAMI_FOIL,
    ];
    const reasons = walls.map(wall => getReason(wall, { localizer: createLocalizer(language, 'us') }));
    expect(reasons.join(' ')).not.toMatch(/\{\{|undefined|NaN|verdict\.| {2}/);
  });
});

test.each([
  ['No condensation or mould found', SAFE_ROOF],
  ['Up to 29\u00a0g/m² of water', PANEL],
  ['Mould on the inner surface', OLD_BRICK],
  ['The room’s air is too damp', DAMP_ROOM],
  ['Water builds up year on year', METAL_PANEL],
  ['Mould and too much water', MIAMI_FOIL],
])('describeSummary gives %p', (expected, wall) => {
  expect(describeSummary(getAssessment(wall, BUILT_IN_CATALOG).result, english)).toBe(expected);
});
