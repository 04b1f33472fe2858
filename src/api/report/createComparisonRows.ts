import { getHeatLoss, type Result, type RiskCause } from '../calculation';
import type { Localizer } from '../i18n/types';
import type { Wall } from '../wall/types';
import { getHeatLossUnit } from './createKeyFigures';
import {
  describeRequiredFactor,
  EMPTY_CELL,
  formatPeakWaterValue,
  formatTemperatureFactors,
  getTotalThicknessMm,
} from './formatFigures';
import type { ComparisonCell, ComparisonRow } from './types';

/** `sharesConditions` is true when the climate and the room temperature are those of the existing wall. */
type ComparedWall = { wall: Wall; result: Result | null; sharesConditions: boolean };

/** The highest `score` of a row is its best figure. A cell without one does not compete. */
type ScoredCell = ComparisonCell & { score?: number };

/** Below this heat loss, in the displayed unit, the heat loss and saving rows get one decimal. */
const MIN_WHOLE_HEAT_LOSS = 10;

function rateRisk({ riskCauses }: Result, causes: RiskCause[]): ComparisonCell['rating'] {
  return riskCauses.some(cause => causes.includes(cause)) ? 'failing' : undefined;
}

/** A failing figure is never the best, and figures that all read the same have no best. */
function rateBestCells(cells: ScoredCell[]): ComparisonCell[] {
  const rivals = cells.flatMap(({ value, score }) => (score === undefined ? [] : [{ value, score }]));
  const [best] = [...rivals].sort((a, b) => b.score - a.score);
  const hasBest = rivals.some(({ value }) => value !== best.value);
  return cells.map(({ score, ...cell }) =>
    hasBest && score !== undefined && cell.value === best.value && !cell.rating
      ? { ...cell, rating: 'best' }
      : cell,
  );
}

/** The saving is the difference of the printed heat losses, and negative when the wall loses more. */
function createSavingCell(
  existing: Result | null,
  result: Result,
  decimals: number,
  localizer: Localizer,
): ComparisonCell {
  const { formatValue, formatQuantity, toDisplayValue } = localizer;
  const getPrintedLoss = (wallResult: Result): number =>
    Number(toDisplayValue('heatLoss', getHeatLoss(wallResult)).toFixed(decimals));
  const existingLoss = existing ? getPrintedLoss(existing) : 0;
  if (existingLoss === 0) {
    return { value: EMPTY_CELL };
  }
  const saving = existingLoss - getPrintedLoss(result);
  return {
    value: formatValue('count', saving, decimals),
    detail: formatQuantity('percentage', saving / existingLoss, 0),
  };
}

/** The first of `comparedWalls` is the existing wall. */
export function createComparisonRows(comparedWalls: ComparedWall[], localizer: Localizer): ComparisonRow[] {
  const { t, formatValue, getUnit, toDisplayValue } = localizer;
  const [existing] = comparedWalls;
  const isLikeForLike = comparedWalls.every(({ sharesConditions }) => sharesConditions);
  const hasSmallHeatLoss = comparedWalls.some(({ result }) => {
    const heatLoss = result ? toDisplayValue('heatLoss', getHeatLoss(result)) : 0;
    return heatLoss > 0 && heatLoss < MIN_WHOLE_HEAT_LOSS;
  });
  const heatLossDecimals = hasSmallHeatLoss ? 1 : 0;

  function createRow(
    id: ComparisonRow['id'],
    unit: string,
    createCell: (result: Result, compared: ComparedWall) => ScoredCell,
  ): ComparisonRow {
    const cells = comparedWalls.map(compared =>
      compared.result ? createCell(compared.result, compared) : { value: EMPTY_CELL },
    );
    return { id, label: t(`report.comparison.row.${id}`), unit, cells: rateBestCells(cells) };
  }

  return [
    createRow('verdict', '', result => ({ value: t(`verdict.name.${result.verdict}`) })),
    createRow('saving', getHeatLossUnit(localizer), (result, compared) => {
      if (compared === existing) {
        return { value: EMPTY_CELL };
      }
      return compared.sharesConditions
        ? createSavingCell(existing.result, result, heatLossDecimals, localizer)
        : { value: EMPTY_CELL, detail: t('report.comparison.otherConditions') };
    }),
    createRow('heatLoss', getHeatLossUnit(localizer), result => ({
      value: formatValue('heatLoss', getHeatLoss(result), heatLossDecimals),
      score: isLikeForLike ? -getHeatLoss(result) : undefined,
    })),
    createRow('uValue', getUnit('uValue'), ({ uValue }) => ({
      value: formatValue('uValue', uValue),
      score: -uValue,
    })),
    createRow('water', getUnit('water'), result => ({
      value: formatPeakWaterValue(result, localizer),
      rating: rateRisk(result, ['waterOverLimit', 'waterAccumulates']),
      score: isLikeForLike ? -result.maxAccumGm2 : undefined,
    })),
    createRow('fRsi', '', result => ({
      value: formatTemperatureFactors(result, localizer).actual,
      detail: describeRequiredFactor(result, localizer),
      rating: rateRisk(result, ['surfaceMould', 'roomTooDamp']),
      score: result.fRsi,
    })),
    createRow('thickness', getUnit('thickness'), (_, { wall }) => ({
      value: formatValue('thickness', getTotalThicknessMm(wall.layers)),
    })),
  ];
}
