import { buildInput } from '../../../test/builders';
import { LIMITS, THICKNESS_LIMITS_MM } from '../wall/limits';
import {
  assessWall,
  findMaxPassingRh,
  findVerdictRanges,
  getHeatLoss,
  runSearch,
  searchSafetyMargin,
  searchTargetInsulation,
  searchVerdictRanges,
} from './index';

function applyRoom(input, room) {
  return { ...input, room: { ...input.room, ...room } };
}

describe('verdict ranges', () => {
  const THICKNESSES_MM = [1, 5, 20, 25, 30, 100, 150];
  const getInputAt = thicknessMm => buildInput({ layers: [['xps', thicknessMm], ['solid_brick']] });

  test('merges neighbouring thicknesses with the same verdict', () => {
    const inputs = {
      AtRisk: buildInput({ templateId: 'oldBrick' }),
      Safe: buildInput({ templateId: 'roof' }),
    };
    const verdicts = { 10: 'AtRisk', 20: 'Safe', 30: 'Safe', 40: 'AtRisk' };

    expect(findVerdictRanges([10, 20, 30, 40], thicknessMm => inputs[verdicts[thicknessMm]])).toEqual([
      { verdict: 'AtRisk', fromMm: 10, toMm: 10 },
      { verdict: 'Safe', fromMm: 20, toMm: 30 },
      { verdict: 'AtRisk', fromMm: 40, toMm: 40 },
    ]);
  });

  test('yields after each assessment', () => {
    expect([...searchVerdictRanges(THICKNESSES_MM, getInputAt)]).toHaveLength(THICKNESSES_MM.length);
  });
});

describe('highest passing humidity', () => {
  test('passes there and fails one point higher', () => {
    const input = buildInput({ templateId: 'oldBrick' });
    const maxRh = findMaxPassingRh(input);

    expect(assessWall(applyRoom(input, { measuredRh: maxRh })).verdict).not.toBe('AtRisk');
    expect(assessWall(applyRoom(input, { measuredRh: maxRh + 0.01 })).verdict).toBe('AtRisk');
  });

  test('is null in a climate without a heating season', () => {
    expect(findMaxPassingRh(buildInput({ templateId: 'oldBrick', cityId: 'us-miami' }))).toBeNull();
  });
});

describe('safety margin', () => {
  const getMargin = (options, room = {}) =>
    runSearch(searchSafetyMargin(applyRoom(buildInput(options), room)));

  test('compares the limit with the humidity of the coldest month', () => {
    const margin = getMargin({ templateId: 'oldBrick' });

    expect(margin).toMatchObject({ rhFinding: 'limit', assumedRh: expect.closeTo(0.61), isMarginal: false });
    expect(margin.maxPassingRh).toBeLessThan(margin.assumedRh);
  });

  test('does not call a well-insulated wall marginal', () => {
    expect(getMargin({ templateId: 'outsideInsulation' })).toMatchObject({
      isMarginal: false,
      colderVerdict: 'Safe',
    });
  });

  test('calls a wall marginal within 3 points of its limit', () => {
    const wall = { templateId: 'outsideInsulation' };
    const measuredRh = findMaxPassingRh(buildInput(wall)) - 0.02;

    expect(getMargin(wall, { measuredRh }).isMarginal).toBe(true);
  });

  test('calls a wall marginal that fails in a year 3 K colder', () => {
    const margin = getMargin({ templateId: 'insideInsulation' }, { measuredRh: 0.37 });

    expect(margin).toMatchObject({ colderVerdict: 'AtRisk', isMarginal: true });
  });

  test('refers to the seasonal range where the coldest month would contradict the verdict', () => {
    // The wall fails in its damp autumn months, though January is below the limit.
    const margin = getMargin(
      { templateId: 'insideInsulation', cityId: 'ru-saint-petersburg' },
      { humidityClass: 1 },
    );

    expect(margin.rhFinding).toBe('seasonalLimit');
    expect(margin.maxPassingRh).toBeGreaterThan(margin.assumedRh);
    expect(margin.maxPassingRh).toBeLessThan(margin.assumedRhRange.max);
  });

  test('says when drier winter air does not help', () => {
    const margin = getMargin({ templateId: 'timberFrame', cityId: 'us-houston' });

    expect(margin).toMatchObject({ rhFinding: 'failsAtAnyRh', maxPassingRh: null });
  });

  test('states no limit without a heating season', () => {
    const margin = getMargin({ templateId: 'outsideInsulation', cityId: 'us-miami' });

    expect(margin).toMatchObject({ rhFinding: 'notApplicable', isMarginal: false });
  });
});

describe('target insulation', () => {
  const findTarget = (options, uValue, searchOptions = undefined) =>
    runSearch(searchTargetInsulation(buildInput(options), uValue, searchOptions));

  test('reports a target that is already met', () => {
    expect(findTarget({ templateId: 'timberFrame' }, 0.24)).toEqual({ status: 'alreadyMet' });
  });

  // Without its EPS (λ 0.04) the wall has R 0.673, so U 0.2 needs 173 mm.
  test('thickens the main insulation to the next step', () => {
    expect(findTarget({ templateId: 'outsideInsulation' }, 0.2)).toMatchObject({
      change: 'thicken',
      materialId: 'eps',
      thicknessMm: 180,
      addedThicknessMm: 40,
    });
  });

  test('steps in half inches on request', () => {
    expect(findTarget({ templateId: 'outsideInsulation' }, 0.2, { stepMm: 12.7 }).thicknessMm).toBeCloseTo(
      7 * 25.4,
      6,
    );
  });

  test('adds outside insulation to a wall without any', () => {
    expect(findTarget({ templateId: 'oldBrick' }, 0.24)).toMatchObject({
      change: 'add',
      materialId: 'stone_wool',
      thicknessMm: 130,
    });
  });

  test('insulates a panel outside and leaves its core alone', () => {
    const { change, layers } = findTarget({ templateId: 'concretePanel' }, 0.33);

    expect(change).toBe('add');
    expect(layers[1]).toMatchObject({ materialId: 'eps', thicknessMm: 50 });
  });

  test('thickens the outside insulation that a panel already has', () => {
    const layers = [
      ['reinforced_concrete', 150],
      ['eps', 80],
      ['reinforced_concrete', 60],
      ['stone_wool', 20],
    ];

    expect(findTarget({ layers }, 0.2)).toMatchObject({ change: 'thicken', materialId: 'stone_wool' });
  });

  test('adds outside insulation that passes where thickening is at risk', () => {
    const { change, result } = findTarget({ templateId: 'insideInsulation' }, 0.24);

    expect(change).toBe('add');
    expect(result.verdict).not.toBe('AtRisk');
  });

  test('returns the thickening with its verdict when nothing passes', () => {
    const room = { typeId: 'bedroom', tempC: 20, measuredRh: 0.86 };

    expect(findTarget({ templateId: 'insideInsulation', room }, 0.24)).toMatchObject({
      change: 'thicken',
      result: { verdict: 'AtRisk' },
    });
  });

  test('reports a target that 400 mm cannot reach', () => {
    expect(findTarget({ templateId: 'oldBrick' }, 0.05)).toEqual({ status: 'unreachable' });
  });

  test('never thickens a layer beyond its limit', () => {
    const layers = [['straw_bale', THICKNESS_LIMITS_MM.solid.max]];

    expect(findTarget({ layers }, 0.05)).toEqual({ status: 'unreachable' });
  });

  test('keeps a scaled sd override within its limit', () => {
    expect(findTarget({ layers: [['pir', 50, { sdOverride: 1000 }]] }, 0.15).layers[0].sdM).toBe(
      LIMITS.sdM.max,
    );
  });
});

test('sums the heat loss over the months at or below 15 °C', () => {
  const tempsC = [0, 15, ...Array(10).fill(16)];
  const climateOverride = tempsC.map((tempC, index) => ({ month: index + 1, tempC, rh: 0.7 }));
  const result = assessWall(buildInput({ layers: [['solid_brick', 240]], climateOverride }));

  expect(getHeatLoss(result)).toBeCloseTo(((20 * 31 + 5 * 28) * 24) / 0.47 / 1000, 6);
});
