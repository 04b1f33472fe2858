import type { Result, WallLayer } from '../calculation';
import { getSum } from '../calculation/arrays';
import type { Localizer } from '../i18n/types';
import { isWaterTrace, TRACE_WATER_GM2 } from '../units/createQuantityFormatter';
import { NO_BREAK_SPACE, roundDisplayValue } from '../units/formatNumber';
import { UNITS } from '../units/quantities';
import type { Quantity } from '../units/types';

export const EMPTY_CELL = '–';
export const SEPARATOR = ' · ';

const MAX_DISTINCT_DECIMALS = 6;

/** The fixed decimals that tell `value` from `limit`; undefined when the usual precision already does. */
function getDistinctDecimals(
  quantity: Quantity,
  value: number,
  limit: number,
  { formatValue, unitSystem }: Localizer,
): number | undefined {
  if (formatValue(quantity, value) !== formatValue(quantity, limit)) {
    return undefined;
  }
  let decimals = UNITS[quantity][unitSystem].decimals + 1;
  while (
    decimals < MAX_DISTINCT_DECIMALS &&
    formatValue(quantity, value, decimals) === formatValue(quantity, limit, decimals)
  ) {
    decimals += 1;
  }
  return decimals;
}

/** `value` as it is printed, in SI units, so that a difference agrees with the printed figures. */
export function roundAsDisplayed(quantity: Quantity, value: number, { unitSystem }: Localizer): number {
  const unit = UNITS[quantity][unitSystem];
  return unit.toSi(roundDisplayValue(unit, unit.fromSi(value)));
}

export function isOverWaterLimit(result: Result): boolean {
  return result.maxAccumGm2 > result.limitGm2;
}

/** The decimals for the peak and its limit, so that a peak just over the limit does not read as equal to it. */
export function getWaterDecimals(result: Result, localizer: Localizer): number | undefined {
  return isOverWaterLimit(result)
    ? getDistinctDecimals('water', result.maxAccumGm2, result.limitGm2, localizer)
    : undefined;
}

/** "5,830 g/m²" or "less than 1 g/m²". */
export function formatPeakWater(result: Result, localizer: Localizer): string {
  return localizer.formatQuantity('water', result.maxAccumGm2, getWaterDecimals(result, localizer));
}

/** Water without its unit, for a table: "5,830", or "< 1" for a trace. */
export function formatWaterValue(waterGm2: number, localizer: Localizer, fixedDecimals?: number): string {
  return isWaterTrace(waterGm2)
    ? joinWithoutBreak('<', localizer.formatValue('water', TRACE_WATER_GM2))
    : localizer.formatValue('water', waterGm2, fixedDecimals);
}

export function formatPeakWaterValue(result: Result, localizer: Localizer): string {
  return formatWaterValue(result.maxAccumGm2, localizer, getWaterDecimals(result, localizer));
}

/** "U 0.33 W/m²K", which never breaks across lines. */
export function formatUValueLabel(uValue: number, localizer: Localizer): string {
  return joinWithoutBreak('U', localizer.formatQuantity('uValue', uValue));
}

/** fRsi and its required value, with more decimals where a failure would otherwise read as equal. */
export function formatTemperatureFactors(
  { fRsi, fRsiMin, mouldOk }: Result,
  localizer: Localizer,
): { actual: string; required: string } {
  const decimals = mouldOk ? undefined : getDistinctDecimals('factor', fRsi, fRsiMin, localizer);
  return {
    actual: localizer.formatValue('factor', fRsi, decimals),
    required: localizer.formatValue('factor', fRsiMin, decimals),
  };
}

/** "needs 0.78"; undefined in a climate so warm that no fRsi is required. */
export function describeRequiredFactor(result: Result, localizer: Localizer): string | undefined {
  const { required } = formatTemperatureFactors(result, localizer);
  return result.fRsiMin > 0 ? localizer.t('report.figure.requiredFactor', { value: required }) : undefined;
}

export function getTotalThicknessMm(layers: Pick<WallLayer, 'thicknessMm'>[]): number {
  return getSum(layers.map(layer => layer.thicknessMm));
}

/** Joins a symbol, value or unit to the next one with a no-break space. Empty parts are left out. */
export function joinWithoutBreak(...parts: string[]): string {
  return parts.filter(part => part !== '').join(NO_BREAK_SPACE);
}
