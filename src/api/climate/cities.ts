import cities from '../../../assets/cities.json';
import countries from '../../../assets/countries.json';
import { type Language, LANGUAGES } from '../i18n/language';
import { createSearch, normaliseSearchText, type SearchTexts } from '../search';
import { COUNTRY_KEYWORDS, STATE_KEYWORDS } from './regionKeywords';
import type { City, Coordinates } from './types';

const NEARBY_DISTANCE_KM = 50;
const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
const FALLBACK_COUNTRY_CODE = 'DE';

const COUNTRY_NAMES: Partial<Record<string, Record<Language, string>>> = countries;

/** Largest population first. */
export const CITIES: readonly City[] = [...cities].sort(
  (first, second) => second.population - first.population,
);

const CITIES_BY_ID = new Map(CITIES.map(city => [city.id, city]));

/** Undefined for an unknown `id`, which an imported wall can hold. */
export function getCity(id: string): City | undefined {
  return CITIES_BY_ID.get(id);
}

/** The largest listed city of the country with this ISO 3166-1 code; Berlin when it has none. */
export function getDefaultCity(countryCode: string | undefined): City {
  const city = CITIES.find(({ country }) => country === countryCode?.toUpperCase());
  return city ?? getDefaultCity(FALLBACK_COUNTRY_CODE);
}

export function getCountryName(countryCode: string, language: Language): string {
  return COUNTRY_NAMES[countryCode]?.[language] ?? countryCode;
}

/** The great-circle distance, by the haversine formula. */
function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** The nearest listed city within 50 km of `coordinates`. */
export function findNearbyCity(coordinates: Coordinates): City | undefined {
  let nearestCity: City | undefined;
  let nearestDistanceKm = NEARBY_DISTANCE_KM;
  for (const city of CITIES) {
    const distanceKm = getDistanceKm(coordinates, city);
    if (distanceKm <= nearestDistanceKm) {
      nearestCity = city;
      nearestDistanceKm = distanceKm;
    }
  }
  return nearestCity;
}

function getSearchTexts({ names, country, state }: City): SearchTexts {
  return {
    names: Object.values(names),
    keywords: [
      country,
      ...LANGUAGES.map(language => getCountryName(country, language)),
      ...(COUNTRY_KEYWORDS[country] ?? []),
      ...(state ? [state, ...(STATE_KEYWORDS[state] ?? [])] : []),
    ],
  };
}

const rankCities = createSearch(getSearchTexts);

function sortCitiesByName(language: Language): City[] {
  return CITIES.map(city => ({ city, sortKey: normaliseSearchText(city.names[language]) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ city }) => city);
}

/**
 * Matches name, country and state in every language: best match first, then the larger city.
 * An empty query lists all cities by their name in `language`.
 */
export function searchCities(query: string, language: Language): City[] {
  return normaliseSearchText(query) === '' ? sortCitiesByName(language) : rankCities(CITIES, query);
}
