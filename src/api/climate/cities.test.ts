import { getClimate } from '.';
import { CITIES, findNearbyCity, getCity, getCountryName, getDefaultCity, searchCities } from './cities';
import { STATE_KEYWORDS } from './regionKeywords';

function searchCityIds(query) {
  return searchCities(query, 'en').map(({ id }) => id);
}

test('bundles 221 cities with distinct ids', () => {
  expect(new Set(CITIES.map(({ id }) => id)).size).toBe(221);
});

test('holds the names, position and population of a city', () => {
  expect(getCity('de-munich')).toMatchObject({
    names: { en: 'Munich', de: 'München', ro: 'München' },
    country: 'DE',
    lat: 48.14,
    lon: 11.58,
    elevationM: 524,
    population: 1260391,
  });
});

test('gives every city the climate of the grid at its coordinates and elevation', async () => {
  for (const city of CITIES) {
    expect(await getClimate(city)).toEqual({ elevationM: city.elevationM, monthly: city.monthly });
  }
});

test('has a name for every state', () => {
  expect(CITIES.filter(({ state }) => state && !STATE_KEYWORDS[state])).toEqual([]);
});

test.each([
  ['RO', 'ro-bucharest'],
  ['us', 'us-new-york'],
  ['CH', 'ch-zurich'],
  ['JP', 'de-berlin'],
  [undefined, 'de-berlin'],
])('the default city of country %s is %s', (countryCode, expectedId) => {
  expect(getDefaultCity(countryCode).id).toBe(expectedId);
});

test.each([
  ['en', 'Romania'],
  ['de', 'Rumänien'],
  ['ro', 'România'],
])('names a country in language %s', (language, expectedName) => {
  expect(getCountryName('RO', language)).toBe(expectedName);
});

describe('findNearbyCity', () => {
  // Sibiu is at 45.8° N, and 0.01° of latitude is 1.11 km.
  test('finds a city 49 km away', () => {
    expect(findNearbyCity({ lat: 45.36, lon: 24.15 }).id).toBe('ro-sibiu');
  });

  test('finds no city 51 km away', () => {
    expect(findNearbyCity({ lat: 45.34, lon: 24.15 })).toBeUndefined();
  });

  test('prefers the nearer city to the larger one', () => {
    expect(findNearbyCity({ lat: 51.2, lon: 6.8 }).id).toBe('de-dusseldorf');
  });
});

describe('searchCities', () => {
  test.each([
    ['brasov', 'ro-brasov'],
    ['munchen', 'de-munich'],
    ['muenchen', 'de-munich'],
    ['Bukarest', 'ro-bucharest'],
    ['strassburg', 'fr-strasbourg'],
    ['mures targu', 'ro-targu-mures'],
    ['Portland, OR', 'us-portland'],
    ['bern', 'ch-bern'],
  ])('ranks first for %j the city %s', (query, expectedId) => {
    expect(searchCityIds(query)[0]).toBe(expectedId);
  });

  test('matches a country in another language, largest city first', () => {
    expect(searchCityIds('Irland')).toEqual(['ie-dublin', 'ie-cork']);
  });

  test.each(['TX', 'texas'])('matches a state as %j', query => {
    expect(searchCityIds(query)).toEqual(['us-houston', 'us-dallas']);
  });

  test('ranks a name above a state', () => {
    expect(searchCityIds('washington')).toEqual(['us-washington', 'us-seattle', 'us-spokane']);
  });

  test('lists all cities by their localised name for an empty query', () => {
    const names = searchCities('', 'de').map(city => city.names.de);
    expect(names).toHaveLength(221);
    expect(names.slice(-3)).toEqual(['Yellowknife', 'Zagreb', 'Zürich']);
    expect(names.indexOf('Köln')).toBeGreaterThan(names.indexOf('Kiel'));
  });
});
