import { buildCustomMaterial } from '../../../test/builders';
import { createLocalizer } from '../i18n/createLocalizer';
import { BUILT_IN_MATERIALS, getBuiltInMaterial } from '../material/builtInMaterials';
import { UNIT_SYSTEMS } from '../units/types';
import { THICKNESS_LIMITS_MM } from './limits';
import {
  findAdjacentStop,
  findNearestStop,
  getInitialThickness,
  getScaleEnd,
  listThicknessStops,
} from './thicknessScale';

const METRIC_STOPS_MM = listThicknessStops('solid', 'metric');

test.each(UNIT_SYSTEMS)('typing the text of a %s stop gives exactly that stop', unitSystem => {
  const { formatInput, parseQuantity } = createLocalizer('de', unitSystem);
  for (const stopMm of listThicknessStops('solid', unitSystem)) {
    const parsed = parseQuantity('thickness', formatInput('thickness', stopMm), THICKNESS_LIMITS_MM.solid);
    expect(parsed).toEqual({ isValid: true, value: stopMm });
  }
});

test('the stops of an air layer end at its limit', () => {
  expect(listThicknessStops('air', 'metric').at(-1)).toBe(300);
});

test.each([
  [12.5, 1, 13],
  [12.5, -1, 12],
  [80, 1, 85],
  [365, 1, 370],
  [1, -1, undefined],
  [1000, 1, undefined],
] as const)('a step from %d mm in direction %d gives %s', (thicknessMm, direction, expectedMm) => {
  expect(findAdjacentStop(METRIC_STOPS_MM, thicknessMm, direction)).toBe(expectedMm);
});

test('a step up from 3 1/2 in gives 3 3/4 in', () => {
  expect(findAdjacentStop(listThicknessStops('solid', 'us'), 88.9, 1)).toBe(95.25);
});

test('a position before the scale snaps to the first stop', () => {
  expect(findNearestStop(METRIC_STOPS_MM, -30)).toBe(1);
});

test.each([
  [80, 200],
  [10, 200],
  [200, 400],
  [1000, 1000],
])('the scale of %d mm of stone wool ends at %d mm', (thicknessMm, expectedEndMm) => {
  expect(getScaleEnd(getBuiltInMaterial('stone_wool'), thicknessMm, 'metric')).toBe(expectedEndMm);
});

test.each(UNIT_SYSTEMS)('every %s scale ends at a stop', unitSystem => {
  for (const material of BUILT_IN_MATERIALS.filter(({ kind }) => kind !== 'sheet')) {
    const stopsMm = listThicknessStops(material.kind, unitSystem);
    const endsMm = stopsMm.map(stopMm => getScaleEnd(material, stopMm, unitSystem));
    expect(stopsMm).toEqual(expect.arrayContaining(endsMm));
  }
});

describe('getInitialThickness', () => {
  test.each([
    ['gypsum_board', 1 / 2],
    ['osb', 5 / 8],
    ['concrete_block', 8],
    ['glass_wool', 5.5],
    ['fibre_cement', 5 / 16],
    ['epdm_membrane', 1 / 16],
  ])('starts %s at %d in', (materialId, expectedInches) => {
    expect(getInitialThickness(getBuiltInMaterial(materialId), 'us')).toBeCloseTo(expectedInches * 25.4, 9);
  });

  test('keeps the default in metric units', () => {
    expect(getInitialThickness(getBuiltInMaterial('gypsum_board'), 'metric')).toBe(12.5);
  });

  test('keeps the default of a sheet', () => {
    expect(getInitialThickness(getBuiltInMaterial('polyethylene_sheet'), 'us')).toBe(0.15);
  });

  test('keeps the default of a custom material', () => {
    expect(getInitialThickness(buildCustomMaterial({ defaultThicknessMm: 60 }), 'us')).toBe(60);
  });
});
