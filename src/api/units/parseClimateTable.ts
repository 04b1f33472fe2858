import { getSum } from '../calculation/arrays';
import { MONTH_COUNT, MONTHS } from '../calculation/calendar';
import type { ClimateMonth } from '../calculation/types';
import type { Localizer } from '../i18n/types';
import { LIMITS } from '../wall/limits';
import { readNumber } from './readNumber';
import { isFigure, readMonthName, readPastedTable } from './readPastedTable';
import type { ParseResult } from './types';

type ClimateTableResult = { isValid: true; monthly: ClimateMonth[] } | { isValid: false; message: string };

const MAX_TEXT_LENGTH = 10_000;
/** A thirteenth temperature further than this from the mean of the first twelve is not the annual mean. */
const ANNUAL_MEAN_TOLERANCE_K = 1;

const HUMIDITY_LABEL = /%|umid|feucht|\b(rh|rf|ur)\b/gi;
const TEMPERATURE_LABEL = /°|temp|\bt\b/gi;

/** The position of the last match, so that a header outranks a title above it; -1 without a match. */
function findLastMatch(text: string, pattern: RegExp): number {
  return [...text.matchAll(pattern)].at(-1)?.index ?? -1;
}

function isHumidityFirst([first, second]: string[][], labelText: string): boolean {
  if (first.some(cell => cell.includes('%')) || second.some(cell => cell.includes('°'))) {
    return true;
  }
  const humidityIndex = findLastMatch(labelText, HUMIDITY_LABEL);
  return humidityIndex >= 0 && humidityIndex < findLastMatch(labelText, TEMPERATURE_LABEL);
}

function hasEveryMonth(months: number[]): boolean {
  return MONTHS.every(month => months.includes(month));
}

/** Separates the month names or numbers from the figures. Without either, the months start in January. */
function extractMonths(series: string[][]): { months: number[]; figureSeries: string[][] } {
  const figureSeries = series.filter(cells => cells.some(isFigure));
  const names = series.find(cells => !cells.some(isFigure));
  const leadingNumbers = figureSeries[0]?.slice(0, MONTH_COUNT).map(Number) ?? [];
  if (hasEveryMonth(leadingNumbers)) {
    return { months: leadingNumbers, figureSeries: figureSeries.slice(1) };
  }
  return { months: names?.slice(0, MONTH_COUNT).map(readMonthName) ?? MONTHS, figureSeries };
}

/** A unit in the labels applies to every bare temperature, whatever the unit system. */
function parseTemperature(cell: string, labelText: string, localizer: Localizer): ParseResult {
  const labelUnit = /[°([] ?([CF])\b/.exec(labelText)?.[1];
  const text = labelUnit && /\d ?°?$/.test(cell) ? cell.replace(/°?$/, `°${labelUnit}`) : cell;
  return localizer.parseQuantity('temperature', text, LIMITS.outdoorTempC);
}

/** A spreadsheet can hold humidities as fractions; as percentages they would all be out of range. */
function convertFractions(cells: string[]): string[] {
  const values = cells.map(cell => readNumber(cell)[0]);
  return values.every(value => value <= 1) ? values.map(value => (value * 100).toFixed(2)) : cells;
}

function isAnnualMean(annual: ParseResult, monthly: ClimateMonth[]): boolean {
  const meanTempC = getSum(monthly.map(({ tempC }) => tempC)) / monthly.length;
  return annual.isValid && Math.abs(annual.value - meanTempC) <= ANNUAL_MEAN_TOLERANCE_K;
}

function findShapeProblem(months: number[], figureSeries: string[][], { t }: Localizer): string | null {
  if (figureSeries.length < 2) {
    return t('units.climateTable.shape');
  }
  if (figureSeries.length > 2) {
    return t('units.climateTable.tooManySeries', { found: figureSeries.length });
  }
  const wrongSeries = figureSeries.find(({ length }) => length < MONTH_COUNT || length > MONTH_COUNT + 1);
  if (wrongSeries) {
    return t('units.climateTable.valueCount', { found: wrongSeries.length });
  }
  return hasEveryMonth(months) ? null : t('units.climateTable.monthOrder');
}

function createFailure(message: string): ClimateTableResult {
  return { isValid: false, message };
}

/** Reads twelve temperatures and relative humidities that were pasted as two rows or two columns. */
export function parseClimateTable(text: string, localizer: Localizer): ClimateTableResult {
  const { t } = localizer;
  if (text.length > MAX_TEXT_LENGTH) {
    return createFailure(t('units.climateTable.shape'));
  }
  const { series, labelText } = readPastedTable(text);
  const { months, figureSeries } = extractMonths(series);
  const shapeProblem = findShapeProblem(months, figureSeries, localizer);
  if (shapeProblem) {
    return createFailure(shapeProblem);
  }
  const humidityIndex = isHumidityFirst(figureSeries, labelText) ? 0 : 1;
  const temperatures = figureSeries[1 - humidityIndex];
  const humidities = convertFractions(figureSeries[humidityIndex]);

  const monthly: ClimateMonth[] = [];
  for (const month of MONTHS) {
    const index = months.indexOf(month);
    const monthName = localizer.formatMonth(month);
    const temperature = parseTemperature(temperatures[index], labelText, localizer);
    if (!temperature.isValid) {
      const details = { month: monthName, value: temperatures[index], problem: temperature.message };
      return createFailure(t('units.climateTable.temperature', details));
    }
    const humidity = localizer.parseQuantity('percentage', humidities[index], LIMITS.outdoorRh);
    if (!humidity.isValid) {
      const details = { month: monthName, value: humidities[index], problem: humidity.message };
      return createFailure(t('units.climateTable.humidity', details));
    }
    monthly.push({ month, tempC: temperature.value, rh: humidity.value });
  }

  const annualCell = temperatures.at(MONTH_COUNT);
  return annualCell && !isAnnualMean(parseTemperature(annualCell, labelText, localizer), monthly)
    ? createFailure(t('units.climateTable.valueCount', { found: temperatures.length }))
    : { isValid: true, monthly };
}
