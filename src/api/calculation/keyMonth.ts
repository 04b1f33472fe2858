import { findMaxIndex } from './arrays';
import type { MonthResult, Result } from './types';

function findMaxMonth(months: MonthResult[], getValue: (month: MonthResult) => number): number {
  return months[findMaxIndex(months.map(getValue))].month;
}

/**
 * The month, 1 to 12, that shows the wall's finding: the hottest month with summer mould, else the
 * coldest month. If that is dry and free of mould while others hold water, the month that collects most.
 */
export function getKeyMonth({ coldestMonth, maxAccumGm2, months, summerMould }: Result): number {
  if (summerMould) {
    const mouldMonths = summerMould.months.map(month => months[month - 1]);
    return findMaxMonth(mouldMonths, month => month.outdoorTempC);
  }
  const { accumGm2, hasSurfaceMould } = months[coldestMonth - 1];
  return accumGm2 > 0 || hasSurfaceMould || maxAccumGm2 === 0
    ? coldestMonth
    : findMaxMonth(months, month => month.condensateGm2);
}
