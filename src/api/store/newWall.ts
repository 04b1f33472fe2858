import { getDefaultCity } from '../climate/cities';
import { createWall } from '../wall/createWall';
import { createCityLocation } from '../wall/location';
import type { TemplateId, WallLocation } from '../wall/types';
import { openWall } from './editor';
import type { AppThunk, RootState } from './types';
import { selectWalls } from './walls';

/** The most recently used location, a confirmed one first. Without walls, an assumed city. */
function selectNewWallLocation(state: RootState): WallLocation {
  const walls = selectWalls(state);
  const latestWall = walls.find(wall => wall.location.isConfirmed) ?? walls.at(0);
  if (latestWall) {
    return latestWall.location;
  }
  const city = getDefaultCity(state.settings.deviceLocale.countryCode ?? undefined);
  return { ...createCityLocation(city), isConfirmed: false };
}

/** Opens a wall with the layers of `templateId`, or with none. It is stored once it is edited or saved. */
export function openNewWall(name: string, templateId?: TemplateId): AppThunk {
  return (dispatch, getState) => {
    dispatch(openWall(createWall({ name, templateId, location: selectNewWallLocation(getState()) })));
  };
}
