import { getSaturationPressure, simulateCondensation } from './index';

const SECONDS_PER_DAY = 86_400;
const AIR_PERMEABILITY = 2e-7; // g/(m·s·Pa)

// One interface, at the mean of both temperatures: 0 °C and 610.5 Pa in a wet month.
const HALF = { resistance: 0.25, sdM: 1 };
const WALL = { rsi: 0.1, rse: 0.1, layers: [HALF, HALF] };
const WET = { indoorTempC: 20, indoorPressurePa: 1300, outdoorTempC: -20, outdoorPressurePa: 100 };
const DRY = { indoorTempC: 20, indoorPressurePa: 1000, outdoorTempC: 20, outdoorPressurePa: 1000 };
const WET_GM2_PER_DAY = AIR_PERMEABILITY * (1300 - 610.5 - (610.5 - 100)) * SECONDS_PER_DAY;

function createYear(monthsByNumber, otherMonths = DRY) {
  return Array.from({ length: 12 }, (_, index) => monthsByNumber[index + 1] ?? otherMonths);
}

test('reports no start month without condensation', () => {
  const result = simulateCondensation({ ...WALL, months: createYear({}) });

  expect(result).toMatchObject({ accumGm2: Array(12).fill(0), startMonth: null, driesOut: true });
});

test('stores inflow minus outflow over the calendar length of each month', () => {
  const { accumGm2 } = simulateCondensation({ ...WALL, months: createYear({ 1: WET, 2: WET }) });

  expect(accumGm2[0]).toBeCloseTo(31 * WET_GM2_PER_DAY, 6);
  expect(accumGm2[1]).toBeCloseTo(59 * WET_GM2_PER_DAY, 6);
});

test('dries a wet plane to both sides', () => {
  const drying = { indoorTempC: 0, indoorPressurePa: 600.5, outdoorTempC: 0, outdoorPressurePa: 590.5 };
  const { accumGm2 } = simulateCondensation({ ...WALL, months: createYear({ 3: WET, 4: drying }) });

  expect(accumGm2[2] - accumGm2[3]).toBeCloseTo(AIR_PERMEABILITY * (10 + 20) * 30 * SECONDS_PER_DAY, 6);
});

test('caps the indoor pressure at the saturation of the inner surface', () => {
  const surfacePa = getSaturationPressure(20 - 40 * (0.1 / 0.7));
  const simulateAt = indoorPressurePa =>
    simulateCondensation({ ...WALL, months: createYear({ 1: { ...WET, indoorPressurePa } }) }).accumGm2[0];

  expect(simulateAt(2300)).toBeCloseTo(simulateAt(surfacePa), 6);
});

test('starts a season that spans the new year in its first month', () => {
  expect(simulateCondensation({ ...WALL, months: createYear({ 11: WET, 12: WET, 1: WET }) }).startMonth).toBe(
    11,
  );
});

test('starts with the season that follows the coldest month', () => {
  const coldest = { ...WET, indoorPressurePa: 300, outdoorTempC: -21, outdoorPressurePa: 50 };

  expect(
    simulateCondensation({ ...WALL, months: createYear({ 2: WET, 5: coldest, 8: WET }) }).startMonth,
  ).toBe(8);
});

test('starts in October when every month condenses', () => {
  expect(simulateCondensation({ ...WALL, months: createYear({}, WET) }).startMonth).toBe(10);
});

test('reports the first year and the yearly gain of water that builds up', () => {
  const result = simulateCondensation({ ...WALL, months: createYear({}, WET) });

  expect(result.driesOut).toBe(false);
  expect(result.accumGm2[9]).toBeCloseTo(31 * WET_GM2_PER_DAY, 6);
  expect(result.yearlyGainGm2).toBeCloseTo(365 * WET_GM2_PER_DAY, 6);
});

test('reports the second year when a late season carries over but does not build up', () => {
  const saturated = { indoorTempC: 0, indoorPressurePa: 610.5, outdoorTempC: 0, outdoorPressurePa: 610.5 };
  const result = simulateCondensation({ ...WALL, months: createYear({ 1: WET, 11: WET, 12: saturated }) });

  expect(result.driesOut).toBe(true);
  expect(result.accumGm2[0]).toBeCloseTo((30 + 31) * WET_GM2_PER_DAY, 6);
});

test('counts the water once where the straight line exceeds saturation at two interfaces', () => {
  const layers = [HALF, { resistance: 0, sdM: 0.1 }, HALF];
  // Only the room side of the sheet is wet, and it dries outwards through sd 1.1 m.
  const netGradient = 1300 - 610.5 - (610.5 - 100) / 1.1;

  const { accumGm2 } = simulateCondensation({ ...WALL, layers, months: createYear({ 1: WET }) });

  expect(accumGm2[0]).toBeCloseTo(AIR_PERMEABILITY * netGradient * 31 * SECONDS_PER_DAY, 6);
});

test('creates no water when one of two planes dries in mid-month', () => {
  // The interfaces are at 10 °C and 0 °C in January, and both at 0 °C in February.
  const createLayer = sdM => ({ resistance: 0.2, sdM });
  const wall = { rsi: 0, rse: 0, layers: [createLayer(1), createLayer(1), createLayer(100)] };
  const january = { indoorTempC: 20, indoorPressurePa: 1900, outdoorTempC: -10, outdoorPressurePa: 200 };
  const february = { indoorTempC: 0, indoorPressurePa: 410.5, outdoorTempC: 0, outdoorPressurePa: 610.5 };
  const innerPa = getSaturationPressure(10);
  const innerGm2 = AIR_PERMEABILITY * (1900 - innerPa - (innerPa - 610.5)) * 31 * SECONDS_PER_DAY;
  // The inner plane dries through sd 1 m; for the rest of the month the outer one dries through sd 2 m.
  const remainingS = 28 * SECONDS_PER_DAY - innerGm2 / (AIR_PERMEABILITY * 200);
  const expectedLossGm2 = innerGm2 + AIR_PERMEABILITY * 100 * remainingS;

  const { accumGm2 } = simulateCondensation({ ...wall, months: createYear({ 1: january, 2: february }) });

  expect(accumGm2[0] - accumGm2[1]).toBeCloseTo(expectedLossGm2, 6);
});

test('calculates an sd of 0 as 0.001 m', () => {
  const simulateWith = sdM =>
    simulateCondensation({ ...WALL, layers: [{ ...HALF, sdM }, HALF], months: createYear({ 1: WET }) });

  expect(simulateWith(0).accumGm2).toEqual(simulateWith(0.001).accumGm2);
});
