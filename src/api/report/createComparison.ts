import { getHeatLoss, type Result } from '../calculation';
import type { Localizer } from '../i18n/types';
import type { MaterialCatalog } from '../material/types';
import { getAssessment } from '../wall/assessment';
import { getLocationLabel, getWallClimate } from '../wall/location';
import type { Wall } from '../wall/types';
import { getHeatLossUnit } from './createKeyFigures';
import {
  EMPTY_CELL,
  formatPeakWaterValue,
  formatTemperatureFactors,
  getTotalThicknessMm,
} from './formatFigures';
import type { Comparison, ComparisonRow } from './types';

/** "64 (78 %)": negative when the wall loses more heat than the baseline. */
function formatSaving(baseline: Result | null, result: Result, localizer: Localizer): string {
  const baselineLoss = baseline ? getHeatLoss(baseline) : 0;
  if (baselineLoss === 0) {
    return EMPTY_CELL;
  }
  const saving = baselineLoss - getHeatLoss(result);
  const percentage = localizer.formatQuantity('percentage', saving / baselineLoss, 0);
  return `${localizer.formatValue('heatLoss', saving, Math.abs(saving) < 10 ? 1 : 0)} (${percentage})`;
}

function createRows(walls: Wall[], results: (Result | null)[], localizer: Localizer): ComparisonRow[] {
  const { t, formatValue, getUnit } = localizer;

  function createRow(
    id: ComparisonRow['id'],
    unit: string,
    formatCell: (result: Result, wallIndex: number) => string,
  ): ComparisonRow {
    const cells = results.map((result, wallIndex) => (result ? formatCell(result, wallIndex) : EMPTY_CELL));
    return { id, label: t(`report.comparison.row.${id}`), unit, cells };
  }

  return [
    createRow('verdict', '', result => t(`verdict.name.${result.verdict}`)),
    createRow('uValue', getUnit('uValue'), result => formatValue('uValue', result.uValue)),
    createRow('thickness', getUnit('thickness'), (_, wallIndex) =>
      formatValue('thickness', getTotalThicknessMm(walls[wallIndex].layers)),
    ),
    createRow('water', getUnit('water'), result => formatPeakWaterValue(result, localizer)),
    createRow('fRsi', '', result => {
      const { actual, required } = formatTemperatureFactors(result, localizer);
      return `${actual} / ${required}`;
    }),
    createRow('heatLoss', getHeatLossUnit(localizer), result => formatValue('heatLoss', getHeatLoss(result))),
    createRow('saving', getHeatLossUnit(localizer), (result, wallIndex) =>
      wallIndex === 0 ? EMPTY_CELL : formatSaving(results[0], result, localizer),
    ),
  ];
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
  const climateKeys = walls.map(wall =>
    getWallClimate(wall)
      .flatMap(({ tempC, rh }) => [tempC, rh])
      .join(),
  );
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

/** The figures of two or three walls side by side. Savings are against the first wall. */
export function createComparison(walls: Wall[], catalog: MaterialCatalog, localizer: Localizer): Comparison {
  const results = walls.map(wall => getAssessment(wall, catalog)?.result ?? null);
  return {
    title: localizer.t('report.comparison.title'),
    walls: walls.map(({ id, name }, index) => ({ id, name, verdict: results[index]?.verdict ?? null })),
    rows: createRows(walls, results, localizer),
    notices: createNotices(walls, localizer),
  };
}
