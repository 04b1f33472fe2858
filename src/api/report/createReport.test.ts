import { BUILT_IN_CATALOG, buildCustomMaterial, buildWall } from '../../../test/builders';
import { findFixes, runSearch, searchSafetyMargin } from '../calculation';
import { createLocalizer } from '../i18n/createLocalizer';
import { LANGUAGES } from '../i18n/language';
import { createMaterialCatalog } from '../material/catalog';
import { getAssessment } from '../wall/assessment';
import { resolveWall } from '../wall/resolveWall';
import { createKeyFigures } from './createKeyFigures';
import { createMonthTable } from './createMonthTable';
import { createReport } from './createReport';
import { formatTextReport } from './formatTextReport';

const english = createLocalizer('en', 'metric');
const INSIDE_INSULATION = buildWall({ templateId: 'insideInsulation' });
const { result: RESULT } = getAssessment(INSIDE_INSULATION, BUILT_IN_CATALOG);

function buildReport(wall, overrides = {}) {
  const catalog = overrides.catalog ?? BUILT_IN_CATALOG;
  const input = resolveWall(wall, catalog);
  const margin = runSearch(searchSafetyMargin(input));
  return createReport({
    wall,
    catalog,
    fixes: findFixes(input),
    margin,
    localizer: english,
    now: new Date(2027, 0, 10),
    ...overrides,
  });
}

function buildText(wall, overrides) {
  return formatTextReport(buildReport(wall, overrides)).replace(/\u00a0/g, ' ');
}

describe('layer table', () => {
  test('gives d, λ, μ, R and sd', () => {
    const [row] = buildReport(buildWall({ layers: [['solid_brick', 240]] })).layerTable.rows;
    expect(row.cells).toEqual(['240', '0.8', '10', '0.30', '2.4']);
  });

  test.each([
    ['us', ['6\u00a0mil']],
    ['metric', []],
  ])('in %s units, gives a polyethylene sheet the remarks %j', (unitSystem, expectedRemarks) => {
    const wall = buildWall({ layers: [['polyethylene_sheet'], ['solid_brick', 240]] });
    const { layerTable } = buildReport(wall, { localizer: createLocalizer('en', unitSystem) });
    expect(layerTable.rows[0].remarks).toEqual(expectedRemarks);
  });

  test('marks an overridden figure', () => {
    const wall = buildWall({ layers: [['solid_brick', 240, { lambdaOverride: 0.6 }]] });
    expect(buildReport(wall).layerTable.rows[0].cells).toEqual(['240', '0.6*', '10', '0.40', '2.4']);
  });

  test('marks the figures of a custom material', () => {
    const material = buildCustomMaterial();
    const report = buildReport(buildWall({ layers: [[material.id, 60]] }), {
      catalog: createMaterialCatalog([material]),
    });
    expect(report.layerTable.rows[0].cells).toEqual(['60', '0.03*', '20*', '2.00', '1.2']);
  });

  test('remarks on studs and on layers that are not counted', () => {
    const { rows } = buildReport(buildWall({ templateId: 'timberFrame' })).layerTable;
    expect(rows.flatMap(row => row.remarks)).toEqual(['15\u00a0%\u00a0timber', 'not counted', 'not counted']);
  });
});

describe('key figures', () => {
  function getDetail(id, wall, result) {
    return createKeyFigures(wall, result, english)
      .find(figure => figure.id === id)
      .detail.replace(/\u00a0/g, ' ');
  }

  test('adds decimals to an fRsi that fails by less than its rounding', () => {
    const result = { ...RESULT, fRsi: 0.7781, fRsiMin: 0.7812, mouldOk: false };
    expect(getDetail('mould', INSIDE_INSULATION, result)).toBe('fRsi 0.778 · needs 0.781');
  });

  test('omits a required fRsi of zero', () => {
    expect(getDetail('mould', INSIDE_INSULATION, { ...RESULT, fRsiMin: 0 })).toBe('fRsi 0.92');
  });

  test('does not present a sound surface as a success when summer mould grows behind it', () => {
    const [, figure] = createKeyFigures(INSIDE_INSULATION, { ...RESULT, hasSummerMould: true }, english);
    expect(figure).toMatchObject({
      isPassing: undefined,
      detail: expect.stringContaining('Mould risk inside'),
    });
  });

  test('gives the distance to the target as the difference of the printed figures', () => {
    const wall = { ...INSIDE_INSULATION, uValueTarget: { kind: 'custom', uValue: 0.236 } };
    expect(getDetail('uValueTarget', wall, { ...RESULT, uValue: 0.334 })).toMatch(/^U is 0\.09 /);
  });

  test('shows a narrow miss of the U-value target', () => {
    const wall = { ...INSIDE_INSULATION, uValueTarget: { kind: 'reference', referenceId: 'germanyGeg' } };
    expect(getDetail('uValueTarget', wall, { ...RESULT, uValue: 0.243 })).toMatch(
      /^U is 0\.003.W\/m²K above it · reference value: Germany, GEG 2024/,
    );
  });
});

test('the month table shows traces of water as bounds', () => {
  const months = [{ ...RESULT.months[0], condensateGm2: -0.2, accumGm2: 0.4 }];
  const [row] = createMonthTable({ ...RESULT, months }, english).rows;
  expect(row.cells.slice(-2)).toEqual(['>\u00a0−1', '<\u00a01']);
});

test('the month table gives every amount in US units the same decimals', () => {
  const { rows } = createMonthTable(RESULT, createLocalizer('en', 'us'));
  expect(rows.flatMap(row => row.cells.slice(-2)).filter(cell => !/\.\d\d$/.test(cell))).toEqual([]);
});

test('lists the capillary note among the cautions', () => {
  const { cautions } = buildReport(buildWall({ layers: [['calcium_silicate', 80], ['solid_brick']] }));
  expect(cautions).toEqual([
    expect.stringMatching(/calcium silicate/i),
    expect.stringContaining('Insulating from inside'),
  ]);
});

test('throws for a wall without layers', () => {
  const options = {
    wall: buildWall(),
    catalog: BUILT_IN_CATALOG,
    fixes: [],
    localizer: english,
    now: new Date(),
  };
  expect(() => createReport(options)).toThrow('cannot be assessed');
});

describe('text report', () => {
  test.each([
    ['the date', '10 Jan 2027'],
    ['the verdict and reason', 'At risk\nIn Berlin, water condenses'],
    ['the safety margin', 'Safety margin: Passes up to'],
    ['R beside U', 'U-value: 0.33 W/m²K (R 3.02 m²K/W)'],
    ['a layer', '2. Mineral wool (stone): d 80 mm · λ 0.035 W/mK · μ 1 · R 2.29 m²K/W · sd 0.08 m'],
    ['the climate’s period', '1991–2020'],
    ['the room', 'Humidity class: 3'],
    ['a month', 'January: Outside 1.1 °C / 89 % · Room 20.0 °C / 61 %'],
    ['a fix', '• Add a vapour retarder, sd 2 m.'],
    ['the method', 'by the method of EN ISO 13788'],
    ['the edition of the class lines', '2001 edition'],
  ])('holds %s', (_, expected) => {
    expect(buildText(INSIDE_INSULATION)).toContain(expected);
  });

  test('says that a wall only just passes', () => {
    const wall = buildWall({
      layers: [
        ['calcium_silicate', 20],
        ['solid_brick', 380],
      ],
      room: { typeId: 'bedroom', tempC: 20, measuredRh: 0.59 },
    });
    expect(buildText(wall)).toContain('Only just passes: A small change');
  });

  test('says that the safety margin leaves out a hotter summer', () => {
    expect(buildText(buildWall({ templateId: 'outsideInsulation', cityId: 'us-miami' }))).toContain(
      'summer is not tested',
    );
  });

  test('gives a reference value with its caveat', () => {
    const uValueTarget = { kind: 'reference', referenceId: 'romaniaRenovation' };
    expect(buildText({ ...INSIDE_INSULATION, uValueTarget })).toMatch(
      /thermal bridges \(R′\).*For orientation only/,
    );
  });

  test('rounds coordinates to two decimals', () => {
    const location = { ...INSIDE_INSULATION.location, source: 'coords', lat: 52.51637, lon: 13.37769 };
    expect(buildText({ ...INSIDE_INSULATION, location })).toContain('near Berlin (52.52° N, 13.38° E)');
  });

  test('names entered figures as the source of a climate override', () => {
    const wall = { ...INSIDE_INSULATION, climateOverride: INSIDE_INSULATION.location.monthly };
    expect(buildText(wall)).toContain('Source: Entered figures');
  });

  test('says when a wall at risk has no fix', () => {
    expect(buildText(INSIDE_INSULATION, { fixes: [] })).toContain('No simple fix found.');
  });

  test('has no fix section for a safe wall', () => {
    expect(buildText(buildWall({ templateId: 'roof' }))).not.toMatch(/fix/i);
  });

  test('keeps the user’s names as plain text in title, reason, fixes and table', () => {
    const name = '<b>{{inner}} $t(units.today) $&';
    const material = buildCustomMaterial({ name, mu: 1 });
    const wall = buildWall({ name, layers: [[material.id, 80], ['solid_brick']] });
    const text = buildText(wall, { catalog: createMaterialCatalog([material]) });
    expect(text.split(name).join('')).not.toMatch(/<b>|\{\{|\$|Today/);
  });

  test.each(LANGUAGES)('has no alignment spaces, raw keys or placeholders in %s', language => {
    const text = buildText(INSIDE_INSULATION, { localizer: createLocalizer(language, 'us') });
    expect(text).not.toMatch(/ {2}|\t|\{\{|undefined|NaN|(report|verdict|catalog)\.\w/);
  });
});
