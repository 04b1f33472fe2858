import { buildWall } from '../../../test/builders';
import { createLocalizer } from '../i18n/createLocalizer';
import { getLocationLabel } from './location';

const { location: munich } = buildWall({ cityId: 'de-munich' });

function getCoordinateLabel(lat, lon, language) {
  const location = { ...munich, source: 'coords', cityId: undefined, lat, lon };
  return getLocationLabel(location, createLocalizer(language, 'metric'));
}

test.each([
  ['en', 'Munich'],
  ['de', 'München'],
])('labels a city with its name in language %s', (language, expectedLabel) => {
  expect(getLocationLabel(munich, createLocalizer(language, 'metric'))).toBe(expectedLabel);
});

test.each([
  ['en', 'near Sibiu'],
  ['de', 'bei Sibiu'],
  ['ro', 'lângă Sibiu'],
])('labels coordinates with a nearby city in language %s', (language, expectedLabel) => {
  expect(getCoordinateLabel(45.71, 24.15, language)).toBe(expectedLabel);
});

test.each([
  ['en', 67.85572, 20.2, '67.86° N, 20.20° E'],
  ['de', 67.85572, 20.2, '67,86° N, 20,20° O'],
  ['ro', 44.0805, -103.231, '44,08° N, 103,23° V'],
])('labels remote coordinates to two decimals in language %s', (language, lat, lon, expectedLabel) => {
  expect(getCoordinateLabel(lat, lon, language)).toBe(expectedLabel);
});

test('falls back to the coordinates of an unknown city id', () => {
  const location = { ...munich, cityId: 'unknown-id' };
  expect(getLocationLabel(location, createLocalizer('en', 'metric'))).toBe('near Munich');
});
