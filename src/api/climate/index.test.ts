import { getClimate } from '.';
import { isInCoverage } from './grid';

// Expected values are rows of the source grid.
const BERLIN_CELL = { lat: 52.375, lon: 13.375 };

test('returns the unchanged values of a cell at its centre', async () => {
  const { elevationM, monthly } = await getClimate(BERLIN_CELL);
  expect(elevationM).toBe(44);
  expect(monthly.map(({ month }) => month)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
  expect(monthly.map(({ tempC }) => tempC)).toEqual([
    1, 1.7, 4.8, 9.9, 14.5, 17.8, 19.8, 19.3, 14.6, 9.6, 5.2, 2.1,
  ]);
  expect(monthly.map(({ rh }) => rh)).toEqual([
    0.91, 0.85, 0.75, 0.66, 0.65, 0.65, 0.65, 0.67, 0.76, 0.85, 0.9, 0.9,
  ]);
});

test('interpolates bilinearly between four cells', async () => {
  // 20 % of the way north and 40 % east: weights 0.48 (SW), 0.32 (SE), 0.12 (NW) and 0.08 (NE).
  const { elevationM, monthly } = await getClimate({ lat: 52.425, lon: 13.475 });
  expect(elevationM).toBeCloseTo(0.48 * 44 + 0.32 * 38 + 0.12 * 50 + 0.08 * 57, 9);
  expect(monthly[0].tempC).toBeCloseTo(0.48 * 1 + 0.32 * 0.8 + 0.12 * 1.1 + 0.08 * 0.6, 9);
  expect(monthly[0].rh).toBeCloseTo(0.48 * 0.91 + 0.32 * 0.93 + 0.12 * 0.89 + 0.08 * 0.83, 9);
});

test('interpolates across the boundary between two bands', async () => {
  // The cells at 45.625° and 45.875° are the last row of one band and the first row of the next.
  const [south, middle, north] = await Promise.all(
    [45.625, 45.75, 45.875].map(lat => getClimate({ lat, lon: 24.125 })),
  );
  expect(north.elevationM).toBe(423);
  expect(middle.elevationM).toBe((south.elevationM + 423) / 2);
});

test('renormalises the weights where a neighbouring cell is sea', async () => {
  // Off Brest, at equal distance from three land cells and one sea cell.
  const { monthly } = await getClimate({ lat: 48.25, lon: -4.75 });
  expect(monthly[0].tempC).toBeCloseTo((8.1 + 9.3 + 7.8) / 3, 9);
});

test('is 6.5 K colder 1,000 m above the cell', async () => {
  const { elevationM, monthly } = await getClimate({ ...BERLIN_CELL, elevationM: 1044 });
  expect(elevationM).toBe(1044);
  expect(monthly[0].tempC).toBeCloseTo(1 - 6.5, 9);
});

test('keeps the relative humidity at another elevation', async () => {
  const { monthly } = await getClimate({ ...BERLIN_CELL, elevationM: 1044 });
  expect(monthly[0].rh).toBe(0.91);
});

test('treats an elevation of 0 m as entered', async () => {
  const { monthly } = await getClimate({ ...BERLIN_CELL, elevationM: 0 });
  expect(monthly[0].tempC).toBeCloseTo(1 + 0.0065 * 44, 9);
});

test('reads a cell below sea level', async () => {
  expect(await getClimate({ lat: 31.125, lon: 35.375 })).toMatchObject({ elevationM: -369 });
});

test('interpolates with the border cells at the edge of the coverage', async () => {
  expect(await getClimate({ lat: 24, lon: -105 })).toMatchObject({
    elevationM: (2479 + 2332 + 2496 + 2334) / 4,
  });
});

test.each([
  ['over open sea', { lat: 45, lon: -35 }],
  ['outside the coverage', { lat: -33, lon: 151 }],
  ['on a border cell outside the coverage', { lat: 23.875, lon: -105.125 }],
  ['for a latitude of NaN', { lat: NaN, lon: 13 }],
])('returns null %s', async (_, query) => {
  expect(await getClimate(query)).toBeNull();
});

test.each([
  [24, -170, true],
  [72, 45, true],
  [23.99, 0, false],
  [72.01, 0, false],
  [50, -170.01, false],
  [50, 45.01, false],
])('isInCoverage at lat %d, lon %d is %s', (lat, lon, expected) => {
  expect(isInCoverage({ lat, lon })).toBe(expected);
});
