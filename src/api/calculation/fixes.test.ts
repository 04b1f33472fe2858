import { buildInput } from '../../../test/builders';
import { assessWall, findFixes } from './index';

const STUDS = { framing: { areaFraction: 0.15, lambda: 0.13 } };

function findFix(options, type, position = undefined) {
  return findFixes(buildInput(options)).find(
    fix => fix.type === type && (!position || fix.position === position),
  );
}

function listMaterialIds(fix) {
  return fix.layers.map(layer => layer.materialId);
}

test('offers nothing for a wall that passes', () => {
  expect(findFixes(buildInput({ templateId: 'concretePanel' }))).toEqual([]);
});

test('offers nothing when the room is too damp for any wall', () => {
  const input = buildInput({ templateId: 'oldBrick' });

  expect(findFixes({ ...input, room: { ...input.room, measuredRh: 0.85 } })).toEqual([]);
});

test('offers nothing that would exceed twenty layers', () => {
  const input = buildInput({ layers: Array(20).fill(['solid_brick', 10]) });

  expect(assessWall(input).verdict).toBe('AtRisk');
  expect(findFixes(input)).toEqual([]);
});

describe('vapour retarder', () => {
  test('offers the weakest that passes, then the weakest that is safe', () => {
    expect(findFixes(buildInput({ templateId: 'insideInsulation' })).slice(0, 2)).toMatchObject([
      { type: 'vapourRetarder', goal: 'minimum', sdRequiredM: 2, result: { verdict: 'Acceptable' } },
      { type: 'vapourRetarder', goal: 'safeVerdict', sdRequiredM: 10, result: { verdict: 'Safe' } },
    ]);
  });

  test('goes on the room side of the insulation, marked as added', () => {
    const { layers } = findFix({ templateId: 'insideInsulation' }, 'vapourRetarder');

    expect(layers.slice(0, 3)).toMatchObject([
      { materialId: 'gypsum_board' },
      { materialId: 'vapour_retarder', fixType: 'vapourRetarder', sdM: 2 },
      { materialId: 'stone_wool' },
    ]);
  });

  test('goes behind a new board instead of under plaster or into a cavity', () => {
    const layers = [['gypsum_plaster'], ['aerated_concrete', 100], ['stone_wool'], ['clinker_brick']];

    expect(listMaterialIds(findFix({ layers }, 'vapourRetarder')).slice(0, 3)).toEqual([
      'gypsum_board',
      'vapour_retarder',
      'gypsum_plaster',
    ]);
  });

  test('goes on top of the deck of a concrete roof', () => {
    const layers = [['lightweight_concrete', 100], ['stone_wool', 200], ['pvc_membrane']];

    expect(findFix({ kind: 'roof', layers }, 'vapourRetarder').layers[1].materialId).toBe('vapour_retarder');
  });

  test('never seals timber', () => {
    const layers = [['gypsum_board'], ['glass_wool', 200, STUDS], ['osb'], ['bitumen_membrane']];

    expect(findFixes(buildInput({ kind: 'roof', layers })).map(fix => fix.type)).toEqual(['insulation']);
  });

  test('replaces the retarder of an earlier fix', () => {
    const earlier = ['vapour_retarder', 0.2, { sdOverride: 0.5, fixType: 'vapourRetarder' }];
    const fix = findFix(
      { layers: [['gypsum_board'], earlier, ['stone_wool', 80], ['solid_brick']] },
      'vapourRetarder',
    );

    expect(fix.replacesEarlierFix).toBe(true);
    expect(listMaterialIds(fix)).toEqual(['gypsum_board', 'vapour_retarder', 'stone_wool', 'solid_brick']);
  });
});

describe('outside insulation', () => {
  test('offers the thinnest that passes, then the thinnest with U ≤ 0.24', () => {
    // The wall has ΣR 0.514. fRsi 0.777 needs 0.32 more (11 mm), and U 0.24 needs 3.48 more (122 mm).
    expect(
      findFixes(buildInput({ templateId: 'oldBrick' })).filter(fix => fix.position === 'outside'),
    ).toMatchObject([
      { goal: 'minimum', thicknessRequiredMm: 20 },
      { goal: 'lowUValue', thicknessRequiredMm: 130 },
    ]);
  });

  test.each([
    ['rendered on a wall', 'wall', [], ['stone_wool', 'etics_base_coat']],
    ['as XPS on a roof', 'roof', ['bitumen_membrane'], ['bitumen_membrane', 'xps']],
    [
      'inside a ventilated layer',
      'wall',
      ['air_ventilated', 'softwood'],
      ['stone_wool', 'air_ventilated', 'softwood'],
    ],
    ['behind an open cladding', 'wall', ['fibre_cement'], ['stone_wool', 'fibre_cement']],
    ['outside a tight cladding', 'wall', ['steel_sheet'], ['steel_sheet', 'stone_wool', 'etics_base_coat']],
  ])('goes %s', (_, kind, outerIds, expectedIds) => {
    const layers = ['reinforced_concrete', ...outerIds].map(id => [id]);

    expect(listMaterialIds(findFix({ kind, layers }, 'insulation', 'outside')).slice(1)).toEqual(expectedIds);
  });
});

describe('inside insulation', () => {
  test('prefers calcium silicate', () => {
    // fRsi 0.777 needs R 0.32 more, which is 19.7 mm at λ 0.062.
    expect(findFix({ templateId: 'oldBrick' }, 'insulation', 'inside')).toMatchObject({
      materialId: 'calcium_silicate',
      thicknessRequiredMm: 20,
    });
  });

  test('falls back to stone wool behind a retarder and a board', () => {
    const fix = findFix({ templateId: 'oldBrick', cityId: 'ca-winnipeg' }, 'insulation', 'inside');

    expect(fix.layers.slice(0, 3)).toMatchObject([
      { materialId: 'gypsum_board' },
      { materialId: 'vapour_retarder', sdM: fix.sdRequiredM },
      { materialId: 'stone_wool', thicknessMm: fix.thicknessRequiredMm },
    ]);
  });

  test('is not offered when the surface is already warm enough', () => {
    expect(findFix({ templateId: 'insideInsulation' }, 'insulation', 'inside')).toBeUndefined();
  });
});

describe('capillary-active inside insulation', () => {
  const createWall = thicknessMm => ({
    layers: [['calcium_silicate', thicknessMm], ['lime_plaster'], ['solid_brick'], ['lime_cement_render']],
  });

  test('comes first as a thinner board, with the retarder last', () => {
    const types = findFixes(buildInput(createWall(100))).map(fix => fix.type);

    expect([types[0], types[types.length - 1]]).toEqual(['thinnerInsulation', 'vapourRetarder']);
  });

  test('is thinned no more than needed', () => {
    const { thicknessRequiredMm } = findFix(createWall(100), 'thinnerInsulation');

    expect(assessWall(buildInput(createWall(thicknessRequiredMm))).verdict).not.toBe('AtRisk');
    expect(assessWall(buildInput(createWall(thicknessRequiredMm + 10))).verdict).toBe('AtRisk');
  });
});

describe('barrier removal', () => {
  const createWall = barrierId => ({
    cityId: 'us-miami',
    layers: [['gypsum_board'], [barrierId], ['glass_wool', 140, STUDS], ['osb'], ['air_ventilated']],
  });

  test('removes the foil that causes summer mould', () => {
    const [fix] = findFixes(buildInput(createWall('polyethylene_sheet')));

    expect(fix).toMatchObject({ type: 'barrierRemoval', materialId: 'polyethylene_sheet' });
    expect(listMaterialIds(fix)).toEqual(['gypsum_board', 'glass_wool', 'osb', 'air_ventilated']);
  });

  test('never removes cladding', () => {
    expect(findFix(createWall('steel_sheet'), 'barrierRemoval')).toBeUndefined();
  });
});

describe('thickness step', () => {
  const HALF_INCH = { stepMm: 12.7 };

  test('adds outside insulation in multiples of the step', () => {
    // fRsi needs 11 mm, and U 0.24 needs 122 mm.
    const fixes = findFixes(buildInput({ templateId: 'oldBrick' }), HALF_INCH);

    expect(fixes.filter(fix => fix.position === 'outside').map(fix => fix.thicknessRequiredMm)).toEqual([
      12.7, 127,
    ]);
  });

  test('thins a board to a multiple of the step, free of floating-point error', () => {
    const layers = [['calcium_silicate', 100], ['lime_plaster'], ['solid_brick'], ['lime_cement_render']];
    const [fix] = findFixes(buildInput({ layers, cityId: 'gb-london' }), HALF_INCH);

    expect(fix).toMatchObject({ type: 'thinnerInsulation', thicknessRequiredMm: 38.1 });
  });

  test('offers only fixes that pass', () => {
    const input = buildInput({ templateId: 'oldBrick', cityId: 'ca-winnipeg' });
    const verdicts = findFixes(input, HALF_INCH).map(
      ({ layers }) => assessWall({ ...input, layers }).verdict,
    );

    expect(verdicts.length).toBeGreaterThan(0);
    expect(verdicts).not.toContain('AtRisk');
  });
});

test('puts a retarder before a facing, not between the facing and its batt', () => {
  const layers = [
    ['gypsum_board'],
    ['kraft_paper', 0.2, { sdOverride: 2 }],
    ['glass_wool', 140, STUDS],
    ['osb', 11],
  ];

  expect(
    listMaterialIds(findFix({ layers, cityId: 'us-minneapolis' }, 'vapourRetarder')).slice(0, 4),
  ).toEqual(['gypsum_board', 'vapour_retarder', 'kraft_paper', 'glass_wool']);
});
