import type { PositionFailure, Services } from '../services';
import { createCoordinateLocation } from '../wall/location';
import type { WallLocation } from '../wall/types';
import { isInCoverage } from './grid';
import type { ClimateQuery } from './types';

/** `noData` is open sea or an unreadable tile. */
export type LocationProblem = PositionFailure | 'outsideCoverage' | 'noData';
export type LocationOutcome = { location: WallLocation } | { problem: LocationProblem };

export async function resolveCoordinates(
  query: ClimateQuery,
  { getClimate }: Services,
  source: 'location' | 'coords' = 'coords',
): Promise<LocationOutcome> {
  const climate = await getClimate(query);
  if (climate) {
    return { location: createCoordinateLocation(source, query, climate) };
  }
  return { problem: isInCoverage(query) ? 'noData' : 'outsideCoverage' };
}

/** Two decimals are about 1 km: enough for the climate grid, and too coarse to identify a house. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

export async function resolveDevicePosition(services: Services): Promise<LocationOutcome> {
  const position = await services.getPosition();
  if (position.status !== 'found') {
    return { problem: position.status };
  }
  return resolveCoordinates(
    { lat: roundCoordinate(position.lat), lon: roundCoordinate(position.lon) },
    services,
    'location',
  );
}
