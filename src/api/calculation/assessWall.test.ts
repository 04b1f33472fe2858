import { buildInput } from '../../../test/builders';
import { buildResult, createConstantClimate } from '../../../test/buildResult';
import { assessWall, getBuildUpProblem, getSaturationPressure } from './index';

const STUDS = { framing: { areaFraction: 0.1, lambda: 0.13 } };

function assessFlatRoof(innerLayers) {
  return buildResult({
    kind: 'roof',
    layers: [['gypsum_board'], ...innerLayers, ['glass_wool', 200, STUDS], ['osb'], ['bitumen_membrane']],
  });
}

describe('build-up problems', () => {
  test.each([
    ['noLayers', []],
    ['ventilatedFirst', [['air_ventilated'], ['solid_brick']]],
    ['tooManyLayers', Array(21).fill(['solid_brick'])],
    ['tooManyFramedLayers', Array(4).fill(['stone_wool', 100, STUDS])],
  ])('rejects %s', (problem, layers) => {
    const input = buildInput({ layers });

    expect(getBuildUpProblem(input.layers)).toBe(problem);
    expect(() => assessWall(input)).toThrow(problem);
  });
});

describe('unusual build-ups', () => {
  test('finds only surface mould on a wall of sheets', () => {
    const result = buildResult({ layers: [['polyethylene_sheet'], ['steel_sheet']] });

    expect(result).toMatchObject({ riskCauses: ['surfaceMould'], maxAccumGm2: 0 });
    expect(result.uValue).toBeCloseTo(1 / 0.17, 10);
  });

  test('assesses a single air layer', () => {
    expect(buildResult({ layers: [['air_unventilated', 50]] }).uValue).toBeCloseTo(1 / 0.35, 10);
  });

  test('counts the layers up to the first of several ventilated layers', () => {
    const layers = [['solid_brick'], ['air_ventilated'], ['eps'], ['air_ventilated'], ['softwood']];

    expect(buildResult({ layers }).countedLayerCount).toBe(1);
  });

  test('bounds the number of planes in twenty layers of 1000 mm', () => {
    const { condensationInterfaces } = buildResult(
      { layers: Array(20).fill(['aerogel', 1000]) },
      { measuredRh: 0.9 },
    );

    expect(condensationInterfaces.length).toBeGreaterThan(0);
    expect(condensationInterfaces.length).toBeLessThan(80);
  });
});

describe('condensation', () => {
  test('locates the plane behind inside insulation', () => {
    const result = buildResult({ templateId: 'insideInsulation' });

    expect(result.interfaceIndex).toBe(1);
    expect(result.condensationInterfaces).toMatchObject([
      { innerLayerIndex: 1, outerLayerIndex: 2, depthMm: 92.5 },
    ]);
  });

  test('merges the wet planes inside one layer into one zone', () => {
    const result = buildResult(
      { cityId: 'ca-winnipeg', layers: [['aerated_concrete', 500]] },
      { measuredRh: 0.6 },
    );
    const depthsMm = result.condensationInterfaces.map(plane => plane.depthMm);

    expect(depthsMm.length).toBeGreaterThan(2);
    expect(result.condensationZones).toMatchObject([
      {
        innerLayerIndex: 0,
        outerLayerIndex: 0,
        fromDepthMm: Math.min(...depthsMm),
        toDepthMm: Math.max(...depthsMm),
        maxAccumGm2: expect.closeTo(result.maxAccumGm2),
      },
    ]);
  });

  test('lists separate planes as separate zones', () => {
    const layers = [
      ['gypsum_board'],
      ['stone_wool', 100],
      ['vapour_retarder'],
      ['stone_wool', 100],
      ['steel_sheet'],
    ];

    expect(buildResult({ layers }).condensationZones.map(zone => zone.innerLayerIndex)).toEqual([1, 3]);
  });

  test('calculates an unventilated roof 2 K colder at the same vapour pressure', () => {
    // R = 0.25 on each side of the only interface, with Rsi 0.10 and Rse 0.04.
    const layers = [
      ['eps', 10, { sdOverride: 1 }],
      ['eps', 10, { sdOverride: 100 }],
    ];
    const result = buildResult(
      { kind: 'roof', layers, climateOverride: createConstantClimate(0, 0.5) },
      { measuredRh: 0.5 },
    );
    const planePa = getSaturationPressure(20 - 22 * (0.35 / 0.64));
    const netGradient = 0.5 * getSaturationPressure(20) - planePa - (planePa - 0.5 * 610.5) / 100;

    expect(result.months[0].condensateGm2).toBeCloseTo(2e-7 * netGradient * 31 * 86_400, 6);
  });
});

describe('water limit', () => {
  const createLinedWall = extras => ({
    layers: [
      ['gypsum_board'],
      ['vapour_retarder', 0.2, { sdOverride: 2 }],
      ['stone_wool', 80, extras],
      ['solid_brick'],
    ],
  });

  test('accepts between 200 and 500 g/m² away from timber', () => {
    const result = buildResult(createLinedWall());

    expect(result.maxAccumGm2).toBeGreaterThan(200);
    expect(result).toMatchObject({ verdict: 'Acceptable', limitKind: 'general', limitGm2: 500 });
  });

  test('rejects the same water at a framed layer', () => {
    expect(buildResult(createLinedWall(STUDS))).toMatchObject({
      riskCauses: ['waterOverLimit'],
      limitKind: 'timber',
      limitGm2: 200,
    });
  });

  test('allows no water at timber between two barriers', () => {
    expect(assessFlatRoof([['polyethylene_sheet']])).toMatchObject({
      verdict: 'AtRisk',
      limitKind: 'sealedTimber',
      limitGm2: 0,
    });
  });

  test('does not count a retarder of sd 10 m as a seal', () => {
    expect(assessFlatRoof([['vapour_retarder', 0.2, { sdOverride: 10 }]]).limitKind).toBe('timber');
  });

  test('counts stacked retarders as one seal', () => {
    const retarder = ['vapour_retarder', 0.2, { sdOverride: 10 }];

    expect(assessFlatRoof([retarder, retarder]).limitKind).toBe('sealedTimber');
  });
});

describe('notes', () => {
  test.each([
    ['none for outside insulation', { templateId: 'outsideInsulation' }, []],
    ['none for insulation inside a panel', { templateId: 'concretePanel' }, []],
    ['none for a dry capillary-active layer', { templateId: 'timberFrame' }, []],
    ['inside insulation', { templateId: 'insideInsulation' }, ['insideInsulation']],
    [
      'a wet capillary-active layer',
      { layers: [['calcium_silicate', 80], ['solid_brick']] },
      ['capillaryActive', 'insideInsulation'],
    ],
    [
      'sealed timber that is dry',
      { layers: [['aluminium_barrier'], ['softwood', 100], ['bitumen_membrane'], ['xps', 200]] },
      ['sealedTimber'],
    ],
    [
      'run-off from a sheet',
      { layers: [['gypsum_board'], ['stone_wool'], ['steel_sheet']] },
      ['waterRunOff'],
    ],
    ['air conditioning', { templateId: 'outsideInsulation', cityId: 'us-miami' }, ['airConditioned']],
  ])('notes %s', (_, options, expectedNotes) => {
    expect(buildResult(options).notes).toEqual(expectedNotes);
  });
});
