import { buildResult, createConstantClimate } from '../../../test/buildResult';
import { getSaturationPressure } from './index';

const STUDS = { framing: { areaFraction: 0.1, lambda: 0.13 } };

describe('surface mould', () => {
  const BRICK_WALL = { layers: [['solid_brick', 240]], climateOverride: createConstantClimate(0, 0.8) };

  test('uses an inner surface resistance of 0.25', () => {
    expect(buildResult(BRICK_WALL).fRsi).toBeCloseTo(1 - 0.25 / (0.25 + 0.3 + 0.04), 10);
  });

  test('requires 12.6 °C on the surface at 20 °C and 50 %', () => {
    expect(buildResult(BRICK_WALL, { measuredRh: 0.5 }).fRsiMin).toBeCloseTo(12.6 / 20, 2);
  });

  test('inverts the saturation pressure over ice', () => {
    const measuredRh = (0.8 * getSaturationPressure(-5)) / getSaturationPressure(12);
    const wall = { ...BRICK_WALL, climateOverride: createConstantClimate(-20, 0.8) };

    expect(buildResult(wall, { tempC: 12, measuredRh }).fRsiMin).toBeCloseTo(15 / 32, 10);
  });

  test('skips months that are less than 3 K colder outside', () => {
    const result = buildResult({ ...BRICK_WALL, climateOverride: createConstantClimate(23, 0.95) });

    expect(result).toMatchObject({ fRsiMin: 0, mouldOk: true });
  });

  test('marks the winter months of the old brick wall and not the summer', () => {
    const { months } = buildResult({ templateId: 'oldBrick' });

    expect([months[0].hasSurfaceMould, months[6].hasSurfaceMould]).toEqual([true, false]);
  });

  test('blames the room when its air is above 80 %', () => {
    const { riskCauses, dampRoom } = buildResult(
      { ...BRICK_WALL, layers: [['cellular_glass']] },
      { measuredRh: 0.85 },
    );

    expect(riskCauses).toContain('roomTooDamp');
    expect(riskCauses).not.toContain('surfaceMould');
    expect(dampRoom).toMatchObject({ rh: expect.closeTo(0.85), tempC: 20, rhLimit: 0.8 });
  });

  test('gives the temperature above which a cold room is no longer too damp', () => {
    const wall = { templateId: 'outsideInsulation' };
    const { minTempC } = buildResult(wall, { tempC: 12 }).dampRoom;

    expect(buildResult(wall, { tempC: minTempC - 0.01 }).dampRoom).not.toBeNull();
    expect(buildResult(wall, { tempC: minTempC + 0.01 }).dampRoom).toBeNull();
  });
});

describe('summer mould', () => {
  const createLayers = (board, extras) => [
    [board],
    ['polyethylene_sheet'],
    ['glass_wool', 140, extras],
    ['fibre_cement'],
  ];

  test('finds it on the outer face of an inside foil in Houston', () => {
    const result = buildResult({ cityId: 'us-houston', layers: createLayers('gypsum_board', STUDS) });

    expect(result).toMatchObject({ verdict: 'AtRisk', mouldOk: true, hasSummerMould: true });
    expect(result.summerMould).toMatchObject({
      innerLayerIndex: 1,
      outerLayerIndex: 2,
      months: expect.arrayContaining([7, 8]),
    });
  });

  test('ignores a damp plane that touches no timber or board', () => {
    expect(buildResult({ cityId: 'us-houston', layers: createLayers('gypsum_plaster') }).hasSummerMould).toBe(
      false,
    );
  });

  test('is not checked without air conditioning', () => {
    expect(buildResult({ layers: createLayers('gypsum_board', STUDS) }).hasSummerMould).toBe(false);
  });
});
