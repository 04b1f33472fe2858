import { buildInput } from '../../../test/builders';
import { assessWall, getLayerResistance, getLayerSd } from './index';

const BRICK = ['solid_brick', 240]; // R = 0.24 / 0.8 = 0.3

function getUValue(layers, kind = 'wall') {
  return assessWall(buildInput({ kind, layers })).uValue;
}

function buildLayer(...layer) {
  return buildInput({ layers: [layer] }).layers[0];
}

test('adds the surface resistances of a wall', () => {
  expect(getUValue([BRICK])).toBeCloseTo(1 / (0.13 + 0.3 + 0.04), 10);
});

test('adds the surface resistances of a roof', () => {
  expect(getUValue([BRICK], 'roof')).toBeCloseTo(1 / (0.1 + 0.3 + 0.04), 10);
});

test('gives a sheet no thermal resistance', () => {
  expect(getUValue([BRICK, ['steel_sheet', 10]])).toBe(getUValue([BRICK]));
});

test('excludes layers outside a ventilated air layer, and uses Rsi there', () => {
  expect(getUValue([BRICK, ['air_ventilated'], ['eps', 100]])).toBeCloseTo(1 / (0.13 + 0.3 + 0.13), 10);
});

// EN ISO 6946, as reproduced in github.com/SimoneAragno/becalib.
test.each([
  [5, 0.11, 0.11],
  [7, 0.13, 0.13],
  [10, 0.15, 0.15],
  [15, 0.17, 0.16],
  [25, 0.18, 0.16],
  [300, 0.18, 0.16],
])('takes the resistance of %d mm of unventilated air from the table', (thicknessMm, wall, roof) => {
  const layer = buildLayer('air_unventilated', thicknessMm);

  expect(getLayerResistance(layer, 'wall')).toBeCloseTo(wall, 10);
  expect(getLayerResistance(layer, 'roof')).toBeCloseTo(roof, 10);
});

test('interpolates between the rows of the air layer table', () => {
  expect(getLayerResistance(buildLayer('air_unventilated', 20), 'wall')).toBeCloseTo(0.175, 10);
});

test('gives unventilated air an sd of 0.01 m at any thickness', () => {
  expect(getLayerSd(buildLayer('air_unventilated', 300))).toBe(0.01);
});

test('treats two framed layers as independent of each other', () => {
  // Bay R 2.5 and frame R 1, in equal shares: the four paths have ΣR 5, 3.5, 3.5 and 2.
  const layer = ['glass_wool', 100, { framing: { areaFraction: 0.5, lambda: 0.1 } }];
  const upperResistance = 1 / (0.25 / 5.17 + 0.5 / 3.67 + 0.25 / 2.17);
  const lowerResistance = 0.17 + 2 * (0.1 / 0.07);

  expect(getUValue([layer, layer])).toBeCloseTo(2 / (upperResistance + lowerResistance), 10);
});

test('counts battens in an air layer', () => {
  const battens = { framing: { areaFraction: 0.1, lambda: 0.1 } };
  const upperResistance = 1 / (0.1 / (0.47 + 0.5) + 0.9 / (0.47 + 0.18));
  const lowerResistance = 0.47 + 1 / (0.1 / 0.5 + 0.9 / 0.18);

  expect(getUValue([['air_unventilated', 50, battens], BRICK])).toBeCloseTo(
    2 / (upperResistance + lowerResistance),
    10,
  );
});
