import type { MonthResult, Result } from '../calculation';
import type { Localizer } from '../i18n/types';
import { isWaterTrace, TRACE_WATER_GM2 } from '../units/createQuantityFormatter';
import { formatWaterValue, getWaterDecimals, joinWithoutBreak } from './formatFigures';
import type { Table, TableRow } from './types';

const COLUMNS = [
  { id: 'outdoorTemp', heading: 'outside', quantity: 'temperature' },
  { id: 'outdoorRh', heading: 'outside', quantity: 'percentage' },
  { id: 'indoorTemp', heading: 'room', quantity: 'temperature' },
  { id: 'indoorRh', heading: 'room', quantity: 'percentage' },
  { id: 'surfaceTemp', heading: 'surface', quantity: 'temperature' },
  { id: 'surfaceRh', heading: 'surface', quantity: 'percentage' },
  { id: 'waterChange', heading: 'change', quantity: 'water' },
  { id: 'storedWater', heading: 'stored', quantity: 'water' },
] as const;

/** The decimals of both water columns, so that their digits line up. Grams need none. */
function getColumnDecimals({ maxAccumGm2 }: Result, { unitSystem, toDisplayValue }: Localizer): number {
  if (unitSystem === 'metric' || maxAccumGm2 === 0) {
    return 0;
  }
  return toDisplayValue('water', maxAccumGm2) < 0.1 ? 3 : 2;
}

/** "+120", "−45" or "0"; a trace reads "< +1" or "> −1". */
function formatWaterChange(changeGm2: number, decimals: number, { formatValue }: Localizer): string {
  if (isWaterTrace(Math.abs(changeGm2))) {
    const trace = formatValue('water', TRACE_WATER_GM2);
    return changeGm2 > 0 ? joinWithoutBreak('<', `+${trace}`) : joinWithoutBreak('>', `−${trace}`);
  }
  return (changeGm2 > 0 ? '+' : '') + formatValue('water', changeGm2, decimals);
}

function createMonthRow(month: MonthResult, result: Result, localizer: Localizer): TableRow {
  const { t, formatValue } = localizer;
  const airStates = [
    [month.outdoorTempC, month.outdoorRh],
    [month.indoorTempC, month.indoorRh],
    [month.surfaceTempC, month.surfaceRh],
  ];
  const decimals = getColumnDecimals(result, localizer);
  const peakDecimals =
    month.accumGm2 === result.maxAccumGm2 ? getWaterDecimals(result, localizer) : undefined;
  const hasMould = month.hasSurfaceMould || result.summerMould?.months.includes(month.month);
  return {
    label: localizer.formatMonth(month.month),
    cells: [
      ...airStates.flatMap(([tempC, rh]) => [
        formatValue('temperature', tempC, 1),
        formatValue('percentage', Math.min(rh, 1)),
      ]),
      formatWaterChange(month.condensateGm2, decimals, localizer),
      formatWaterValue(month.accumGm2, localizer, peakDecimals ?? decimals),
    ],
    remarks: [
      ...(hasMould ? [t('report.months.mouldRisk')] : []),
      ...(month.isAirConditioned ? [t('report.months.airConditioned')] : []),
    ],
  };
}

/** One row for each month, January first. */
export function createMonthTable(result: Result, localizer: Localizer): Table {
  const { t, getUnit } = localizer;
  return {
    title: t('report.months.title'),
    rowHeading: t('report.months.month'),
    columns: COLUMNS.map(({ id, heading, quantity }) => ({
      id,
      label: t(`report.months.${heading}`),
      unit: getUnit(quantity),
    })),
    rows: result.months.map(month => createMonthRow(month, result, localizer)),
    footnotes: [t('report.months.humidityNote'), t('report.months.surfaceAndWaterNote')],
  };
}
