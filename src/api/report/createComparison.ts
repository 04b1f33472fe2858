import type { Localizer } from '../i18n/types';
import type { MaterialCatalog } from '../material/types';
import { getAssessment } from '../wall/assessment';
import { getLocationLabel, getWallClimate } from '../wall/location';
import type { Wall } from '../wall/types';
import { createComparisonRows } from './createComparisonRows';
import type { Comparison } from './types';

/** Equal for two walls exactly when their monthly figures are. */
function getClimateKey(wall: Wall): string {
  return getWallClimate(wall)
    .flatMap(({ tempC, rh }) => [tempC, rh])
    .join();
}

/** The first wall is the existing one. Several proposals are numbered. */
function getRoleName(wallIndex: number, wallCount: number, { t }: Localizer): string {
  if (wallIndex === 0) {
    return t('report.comparison.role.existing');
  }
  return wallCount === 2
    ? t('report.comparison.role.proposed')
    : t('report.comparison.role.proposal', { number: wallIndex });
}

function describeClimate({ location, climateOverride }: Wall, localizer: Localizer): string {
  const detail = climateOverride
    ? localizer.t('report.comparison.ownClimate')
    : localizer.formatQuantity('elevation', location.elevationM);
  return `${getLocationLabel(location, localizer)} (${detail})`;
}

function describeRoom({ room }: Wall, { t, formatQuantity }: Localizer): string {
  const humidity = room.measuredRh === undefined ? '' : `, ${formatQuantity('percentage', room.measuredRh)}`;
  return `${t(`catalog.room.${room.typeId}`)} (${formatQuantity('temperature', room.tempC)}${humidity})`;
}

/** One description for each distinct climate. Climates that read the same also get their wall's name. */
function describeDistinctClimates(walls: Wall[], localizer: Localizer): string[] {
  const climateKeys = walls.map(getClimateKey);
  const distinctWalls = walls.filter((_, index) => climateKeys.indexOf(climateKeys[index]) === index);
  const descriptions = distinctWalls.map(wall => describeClimate(wall, localizer));
  return descriptions.map((climate, index) =>
    descriptions.indexOf(climate) === descriptions.lastIndexOf(climate)
      ? climate
      : localizer.t('report.comparison.climateOfWall', { climate, name: distinctWalls[index].name }),
  );
}

function createNotices(walls: Wall[], localizer: Localizer): string[] {
  const { t, formatList } = localizer;
  const climates = describeDistinctClimates(walls, localizer);
  const rooms = [...new Set(walls.map(wall => describeRoom(wall, localizer)))];
  const notices: string[] = [];
  if (climates.length > 1) {
    notices.push(t('report.comparison.climatesDiffer', { climates: formatList(climates) }));
  }
  if (rooms.length > 1) {
    notices.push(t('report.comparison.roomsDiffer', { rooms: formatList(rooms) }));
  }
  return notices;
}

/** The figures of two or three walls side by side. The first is the existing wall, which savings refer to. */
export function createComparison(walls: Wall[], catalog: MaterialCatalog, localizer: Localizer): Comparison {
  const [existing] = walls;
  const comparedWalls = walls.map(wall => ({
    wall,
    result: getAssessment(wall, catalog)?.result ?? null,
    sharesConditions:
      getClimateKey(wall) === getClimateKey(existing) && wall.room.tempC === existing.room.tempC,
  }));
  return {
    title: localizer.t('report.comparison.title'),
    walls: comparedWalls.map(({ wall: { id, name }, result }, index) => ({
      id,
      name,
      role: getRoleName(index, walls.length, localizer),
      verdict: result?.verdict ?? null,
    })),
    rows: createComparisonRows(comparedWalls, localizer),
    notices: createNotices(walls, localizer),
  };
}
