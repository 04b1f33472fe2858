import type { ClimateMonth } from '../calculation/types';
import { findNearbyCity, getCity } from '../climate/cities';
import type { City, Climate, ClimateQuery, Coordinates } from '../climate/types';
import type { Localizer } from '../i18n/types';
import type { Wall, WallLocation } from './types';

/** The location of a city that the user chose. Set `isConfirmed` to false on one that the app assumes. */
export function createCityLocation({ id, lat, lon, elevationM, monthly }: City): WallLocation {
  return {
    source: 'city',
    cityId: id,
    lat,
    lon,
    elevationM,
    isElevationEntered: false,
    isConfirmed: true,
    monthly,
  };
}

/** "45.65° N, 25.61° E" */
export function formatCoordinates({ lat, lon }: Coordinates, localizer: Localizer): string {
  const { t } = localizer;
  const latitude = t(lat < 0 ? 'catalog.location.south' : 'catalog.location.north', {
    degrees: localizer.formatValue('coordinate', Math.abs(lat)),
  });
  const longitude = t(lon < 0 ? 'catalog.location.west' : 'catalog.location.east', {
    degrees: localizer.formatValue('coordinate', Math.abs(lon)),
  });
  return `${latitude}, ${longitude}`;
}

/** The chosen city, or else the nearest one within 50 km. Undefined when only coordinates name the location. */
export function findLocationCity(location: WallLocation): { city: City; isChosen: boolean } | undefined {
  const chosenCity = location.source === 'city' && location.cityId ? getCity(location.cityId) : undefined;
  const city = chosenCity ?? findNearbyCity(location);
  return city && { city, isChosen: city === chosenCity };
}

/** "Munich" for a city, "near Sibiu" within 50 km of one, otherwise the coordinates. */
export function getLocationLabel(location: WallLocation, localizer: Localizer): string {
  const match = findLocationCity(location);
  if (!match) {
    return formatCoordinates(location, localizer);
  }
  const name = match.city.names[localizer.language];
  return match.isChosen ? name : localizer.t('catalog.location.near', { city: name });
}

/** The user's own monthly figures if there are any, otherwise the bundled ones. */
export function getWallClimate(wall: Wall): ClimateMonth[] {
  return wall.climateOverride ?? wall.location.monthly;
}

/** The location at coordinates that the user typed or the device reported, with its looked-up climate. */
export function createCoordinateLocation(
  source: 'location' | 'coords',
  query: ClimateQuery,
  { elevationM, monthly }: Climate,
): WallLocation {
  const { lat, lon } = query;
  return {
    source,
    lat,
    lon,
    elevationM,
    isElevationEntered: query.elevationM !== undefined,
    isConfirmed: true,
    monthly,
  };
}
