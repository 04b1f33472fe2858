import type { ClimateMonth } from './types';

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
export const MONTH_COUNT = MONTHS.length;
export const DAYS_IN_MONTH = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** The first month, 1 to 12, with the lowest mean temperature. */
export function getColdestMonth(climate: ClimateMonth[]): number {
  return climate.reduce((coldest, month) => (month.tempC < coldest.tempC ? month : coldest)).month;
}
