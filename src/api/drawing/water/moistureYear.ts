import type { MonthResult, Result } from '../../calculation/types';
import type { Localizer } from '../../i18n/types';

export type WaterPhase = 'collecting' | 'drying' | 'dry';

/** The twelve months from the first with condensation, or from January in a dry wall. */
export function getMoistureYear({ months, startMonth }: Result): MonthResult[] {
  const startIndex = (startMonth ?? 1) - 1;
  return [...months.slice(startIndex), ...months.slice(0, startIndex)];
}

export function isDryAllYear(result: Result): boolean {
  return result.maxAccumGm2 === 0;
}

export function getWaterPhase({ accumGm2, condensateGm2 }: MonthResult): WaterPhase {
  if (accumGm2 === 0) {
    return 'dry';
  }
  return condensateGm2 > 0 ? 'collecting' : 'drying';
}

/** "January: 4,020 g/m², collecting" */
export function describeWaterMonth(
  month: MonthResult,
  { t, formatMonth, formatQuantity }: Localizer,
): string {
  return t(`drawing.month.${getWaterPhase(month)}`, {
    month: formatMonth(month.month),
    amount: formatQuantity('water', month.accumGm2),
  });
}

/** The water chart in words, for screen readers. */
export function describeWaterYear(result: Result, { t, formatMonth, formatQuantity }: Localizer): string {
  if (isDryAllYear(result)) {
    return t('drawing.dryAllYear');
  }
  const peak = result.months.reduce((a, b) => (b.accumGm2 > a.accumGm2 ? b : a));
  return t('drawing.summary.water', {
    amount: formatQuantity('water', result.maxAccumGm2),
    month: formatMonth(peak.month),
    limit: formatQuantity('water', result.limitGm2),
  });
}
