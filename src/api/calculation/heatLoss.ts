import { getSum } from './arrays';
import { DAYS_IN_MONTH } from './calendar';
import { isHeatingMonth } from './indoorClimate';
import type { Result } from './types';

const HOURS_PER_DAY = 24;

/** Transmission loss U·Σ(θi − θe)·t over the heating season, in kWh/m² per year. Gains are ignored. */
export function getHeatLoss({ uValue, months }: Result): number {
  const kelvinDays = months
    .filter(month => isHeatingMonth(month.outdoorTempC))
    .map(month => (month.indoorTempC - month.outdoorTempC) * DAYS_IN_MONTH[month.month - 1]);
  return (uValue * getSum(kelvinDays) * HOURS_PER_DAY) / 1000;
}
