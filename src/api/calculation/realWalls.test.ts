import { buildInput } from '../../../test/builders';
import { assessWall } from './index';

// The expected values come from a separate implementation of docs/method.md, for a bedroom at 20 °C.

function createStuds(areaFraction) {
  return { framing: { areaFraction, lambda: 0.13 } };
}

function expectWithinOnePercent(actual, expected) {
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(expected / 100);
}

test.each([
  {
    name: 'outside insulation in a warm spring',
    cityId: 'it-milan',
    layers: [['gypsum_plaster', 15], ['perforated_brick', 300], ['eps', 120], ['etics_base_coat']],
    expected: { riskCauses: [], uValue: 0.263, maxAccumGm2: 0, fRsi: 0.936, fRsiMin: 0.726 },
  },
  {
    name: 'a foil and a steel skin thinner than 1 mm',
    cityId: 'de-hamburg',
    layers: [['plywood', 7], ['polyethylene_sheet'], ['xps', 60], ['steel_sheet']],
    expected: {
      riskCauses: ['waterAccumulates'],
      uValue: 0.503,
      maxAccumGm2: 29.8,
      fRsi: 0.881,
      fRsiMin: 0.775,
    },
  },
  {
    name: 'limestone insulated from inside',
    cityId: 'fr-nantes',
    layers: [['gypsum_board'], ['wood_fibre_board', 100], ['limestone', 500]],
    expected: {
      riskCauses: ['waterOverLimit'],
      uValue: 0.325,
      maxAccumGm2: 1211,
      fRsi: 0.922,
      fRsiMin: 0.749,
    },
  },
  {
    name: 'a timber frame with OSB on both sides',
    cityId: 'de-munich',
    layers: [
      ['gypsum_board', 25],
      ['air_unventilated', 40],
      ['osb', 18],
      ['stone_wool', 200, createStuds(0.15)],
      ['osb', 18],
    ],
    expected: {
      riskCauses: ['waterOverLimit'],
      uValue: 0.203,
      maxAccumGm2: 774,
      fRsi: 0.962,
      fRsiMin: 0.774,
    },
  },
  {
    name: 'an unfilled cavity wall',
    cityId: 'gb-leeds',
    layers: [
      ['gypsum_plaster', 13],
      ['solid_brick', 102],
      ['air_unventilated', 50],
      ['solid_brick', 102],
    ],
    expected: { riskCauses: ['surfaceMould'], uValue: 1.593, maxAccumGm2: 0, fRsi: 0.666, fRsiMin: 0.728 },
  },
  {
    name: 'an inside foil in an air-conditioned house',
    cityId: 'us-miami',
    layers: [
      ['gypsum_board'],
      ['polyethylene_sheet'],
      ['glass_wool', 140, createStuds(0.23)],
      ['osb', 11],
      ['breather_membrane'],
      ['air_ventilated'],
      ['vinyl_siding'],
    ],
    expected: {
      riskCauses: ['summerMould', 'waterOverLimit'],
      uValue: 0.362,
      maxAccumGm2: 435,
      fRsi: 0.938,
      fRsiMin: 0,
    },
  },
])('assesses $name', ({ cityId, layers, expected: { riskCauses, ...figures } }) => {
  const result = assessWall(buildInput({ cityId, layers }));

  expect(result.verdict).toBe(riskCauses.length > 0 ? 'AtRisk' : 'Safe');
  expect(result.riskCauses).toEqual(riskCauses);
  Object.entries(figures).forEach(([key, expected]) => expectWithinOnePercent(result[key], expected));
});

test.each([
  ['oldBrick', 'AtRisk', 1.46, 0],
  ['insideInsulation', 'AtRisk', 0.33, 5800],
  ['outsideInsulation', 'Safe', 0.24, 0],
  ['aeratedConcrete', 'Safe', 0.33, 0],
  ['concretePanel', 'Acceptable', 0.66, 29],
  ['timberFrame', 'Safe', 0.19, 0],
  ['roof', 'Safe', 0.21, 0],
])('assesses the %s template in Berlin as %s', (templateId, verdict, uValue, maxAccumGm2) => {
  const result = assessWall(buildInput({ templateId }));

  expect(result.verdict).toBe(verdict);
  expect(result.uValue).toBeCloseTo(uValue, 2);
  expectWithinOnePercent(result.maxAccumGm2, maxAccumGm2);
});
