import { buildInput } from '../../../test/builders';
import { assessWall, simulateCondensation } from './index';

/** Each row is [indoor °C, indoor Pa, outdoor °C, outdoor Pa], January first. */
function createMonths(rows) {
  return rows.map(([indoorTempC, indoorPressurePa, outdoorTempC, outdoorPressurePa]) => ({
    indoorTempC,
    indoorPressurePa,
    outdoorTempC,
    outdoorPressurePa,
  }));
}

/** A month given as null is not compared. */
function getMaxError(actualGm2, expectedGm2) {
  return Math.max(
    ...expectedGm2.map((expected, index) => (expected === null ? 0 : Math.abs(actualGm2[index] - expected))),
  );
}

// Output of the Passive House Institute's condensation tool 1.7.5, published in
// github.com/bldgtyp/ph-navigator at commit 1f1d5a0.
test('reproduces the Passive House Institute tool for a lightweight wall', () => {
  const result = simulateCondensation({
    rsi: 0.13,
    rse: 0.04,
    layers: [
      { resistance: 0.052, sdM: 0.104 }, // inner board
      { resistance: 4.5, sdM: 0.36 }, // insulation
      { resistance: 0.11111111, sdM: 0.4 }, // outer board
    ],
    months: createMonths([
      [20, 1168.4756, -5, 309.4098],
      [20, 1168.4756, -3, 368.1528],
      [20, 1168.4756, 2, 517.1041],
      [20, 1168.4756, 8, 757.3847],
      [20, 1168.4756, 14, 1072.207],
      [20, 1168.4756, 19, 1496.9575],
      [20, 1168.4756, 23, 1936.6481],
      [20, 1168.4756, 22, 1817.2788],
      [20, 1168.4756, 17, 1401.8075],
      [20, 1168.4756, 10, 871.8645],
      [20, 1168.4756, 4, 610.5],
      [20, 1168.4756, -2, 401.181],
    ]),
  });
  const expectedGm2 = [1279.4493, 1805.5757, 2016.1948, 1648.877, 400.7678, 0, 0, 0, 0, 0, 64.9325, 585.5211];

  expect(getMaxError(result.accumGm2, expectedGm2)).toBeLessThan(0.02);
  expect(result).toMatchObject({ startMonth: 11, driesOut: true });
});

// Inputs and outputs of github.com/michele-libralato/glaser_method_octave at commit b1ece91, which has
// a 29-day February. The outputs are that program's, not the tables printed in the standard.
describe('ISO 13788:2012 Annex C inputs', () => {
  test('reproduces the flat roof with one condensation plane', () => {
    const result = simulateCondensation({
      rsi: 0.1,
      rse: 0.04,
      layers: [
        { resistance: 0.075, sdM: 0.12 }, // liner
        { resistance: 0.001, sdM: 1000 }, // vapour check
        { resistance: 3, sdM: 15 }, // insulation
        { resistance: 0.05, sdM: 5000 }, // weatherproofing
      ],
      months: createMonths([
        [20, 911.4109, -1, 477.735],
        [20, 934.7805, 0, 512.82],
        [20, 1028.2585, 4, 634.0216],
        [20, 1145.1061, 9, 826.1674],
        [22, 1426.9005, 14, 1086.4569],
        [24, 1729.6632, 18, 1423.3527],
        [24.5, 1812.9823, 19, 1603.1904],
        [24.5, 1690.0682, 19, 1647.1134],
        [22.5, 1498.2071, 15, 1346.4818],
        [20, 1168.4756, 10, 1018.6672],
        [20, 1051.628, 5, 767.2408],
        [20, 958.15, 1, 577.6178],
      ]),
    });
    const expectedGm2 = [0.3581, 0.4936, 0.5719, 0.523, 0.3636, 0.114, 0, 0, 0, 0, 0.0654, 0.2002];

    expect(getMaxError(result.accumGm2, expectedGm2)).toBeLessThan(0.02);
    expect(result).toMatchObject({ startMonth: 11, driesOut: true });
  });

  test('reproduces the wall that condenses inside a subdivided layer', () => {
    const result = simulateCondensation({
      rsi: 0.13,
      rse: 0.04,
      layers: [
        { resistance: 0.023, sdM: 0.104 }, // plaster
        { resistance: 0.5, sdM: 0.02 }, // insulation
        { resistance: 2.5, sdM: 2.75 }, // lightweight masonry
        { resistance: 0.015, sdM: 0.096 }, // render
      ],
      months: createMonths([
        [20, 1145.1061, -10, 246.3666],
        [20, 1168.4756, -8, 290.8452],
        [20, 1261.9536, -5, 320.9448],
        [20, 1378.8012, 0, 500.61],
        [22, 1691.1414, 13, 1017.9311],
        [24, 2027.881, 18, 1423.3527],
        [24.5, 2120.2674, 19, 1603.1904],
        [24.5, 2120.2674, 19, 1647.1134],
        [22.5, 1770.6084, 14, 1262.2072],
        [20, 1402.1707, 7, 831.1103],
        [20, 1285.3231, 1, 577.6178],
        [20, 1191.8451, -4, 415.0409],
      ]),
    });
    const expectedGm2 = [44.42, 61.63, null, 0, 0, 0, 0, 0, 0, 0, 0, 0];

    expect(getMaxError(result.accumGm2, expectedGm2)).toBeLessThan(1);
  });
});

// Scottish Technical Handbook annex 6.B, transcribed in github.com/furbnow/macquette at commit b7b75d5.
test('reproduces the combined-method U-value of a timber-framed wall', () => {
  const input = buildInput({
    layers: [
      ['gypsum_board', 12.5, { lambdaOverride: 0.21 }],
      ['glass_wool', 140, { lambdaOverride: 0.04, framing: { areaFraction: 0.15, lambda: 0.12 } }],
      ['osb', 9, { lambdaOverride: 0.13 }],
      ['air_unventilated', 50],
      ['solid_brick', 102, { lambdaOverride: 0.77 }],
    ],
  });
  const upperResistance = 3.435;
  const lowerResistance = 3.304;

  expect(1 / assessWall(input).uValue).toBeCloseTo((upperResistance + lowerResistance) / 2, 2);
});
