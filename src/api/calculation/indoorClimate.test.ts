import { getIndoorClimate, getSaturationPressure } from './index';

const BEDROOM = { humidityClass: 3, tempC: 20 };
const POOL = { humidityClass: 5, tempC: 28 };

function getIndoorAt(room, tempC, rh = 0.8) {
  return getIndoorClimate(room, { month: 1, tempC, rh });
}

function getExcessPressure(room, tempC) {
  return getIndoorAt(room, tempC).pressurePa - 0.8 * getSaturationPressure(tempC);
}

// Tabulated saturation pressures, over ice below 0 °C.
test.each([
  [-10, 259],
  [0, 610.5],
  [10, 1227],
  [20, 2337],
])('saturates air of %d °C at %d Pa', (tempC, expectedPa) => {
  expect(getSaturationPressure(tempC)).toBeCloseTo(expectedPa, 0);
});

test.each([
  [1, 270],
  [2, 540],
  [3, 810],
  [4, 1080],
  [5, 1350],
])('adds 1.1 times the excess of class %d below 0 °C', (humidityClass, excessPa) => {
  expect(getExcessPressure({ humidityClass, tempC: 20 }, -5)).toBeCloseTo(1.1 * excessPa, 6);
});

test('halves the excess at 10 °C', () => {
  expect(getExcessPressure(BEDROOM, 10)).toBeCloseTo(1.1 * 405, 6);
});

test('adds no excess above 20 °C', () => {
  expect(getExcessPressure(BEDROOM, 22)).toBeCloseTo(0, 6);
});

test.each([
  [15, 20],
  [18, 23],
  [24, 25],
])('lets a room at %d °C outside warm to %d °C', (outdoorTempC, expectedTempC) => {
  expect(getIndoorAt(BEDROOM, outdoorTempC)).toMatchObject({ tempC: expectedTempC, isAirConditioned: false });
});

test('air-conditions the room to 22 °C and 50 % above 24 °C', () => {
  expect(getIndoorAt(BEDROOM, 24.1)).toMatchObject({ tempC: 22, rh: 0.5, isAirConditioned: true });
});

test('uses a measured humidity up to 15 °C', () => {
  expect(getIndoorAt({ ...BEDROOM, measuredRh: 0.7 }, 15).rh).toBeCloseTo(0.7, 10);
});

test('ignores a measured humidity above 15 °C', () => {
  expect(getIndoorAt({ ...BEDROOM, measuredRh: 0.7 }, 16)).toEqual(getIndoorAt(BEDROOM, 16));
});

test('never makes a measured room drier than the outdoor air', () => {
  expect(getExcessPressure({ ...BEDROOM, measuredRh: 0.2 }, 12)).toBeCloseTo(0, 6);
});

test('keeps a pool at 60 % or more', () => {
  expect(getIndoorAt(POOL, 30).rh).toBeCloseTo(0.6, 10);
});

test('keeps a pool at its measured humidity in summer too', () => {
  expect(getIndoorAt({ ...POOL, measuredRh: 0.55 }, 30).rh).toBeCloseTo(0.55, 10);
});

test('caps the indoor humidity at saturation', () => {
  expect(getIndoorAt({ humidityClass: 5, tempC: 12 }, 0).rh).toBe(1);
});
