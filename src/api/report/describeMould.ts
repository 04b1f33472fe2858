import type { Result } from '../calculation';
import type { Localizer, TextSegment } from '../i18n/types';
import { getDistinctDecimals, MOULD_RH } from './formatFigures';
import { formatMonthRuns } from './formatMonthRuns';
import { emphasise, fillTemplate } from './segments';

function formatHumidity(rh: number, localizer: Localizer): string {
  return localizer.formatQuantity('percentage', Math.min(rh, 1));
}

export function describeSurfaceMould(lead: string, result: Result, localizer: Localizer): TextSegment[] {
  const { t } = localizer;
  const mouldMonths = result.months.filter(month => month.hasSurfaceMould);
  const minTempC = Math.min(...mouldMonths.map(month => month.surfaceTempC));
  return fillTemplate(t('verdict.reason.surfaceMould'), {
    lead,
    surface: emphasise(t('verdict.reason.innerSurface')),
    months: formatMonthRuns(
      mouldMonths.map(({ month }) => month),
      localizer,
    ),
    temperature: emphasise(localizer.formatQuantity('temperature', minTempC)),
    humidity: formatHumidity(Math.max(...mouldMonths.map(month => month.surfaceRh)), localizer),
  });
}

export function describeDampRoom(lead: string, result: Result, localizer: Localizer): TextSegment[] {
  const { t, formatQuantity } = localizer;
  const { month, indoorRh, indoorTempC } = result.months[result.criticalMonth - 1];
  const hasExcess = Math.round((indoorRh - MOULD_RH) * 1000) > 0;
  const decimals = hasExcess ? getDistinctDecimals('percentage', indoorRh, MOULD_RH, localizer) : undefined;
  const pointCount = Number(((indoorRh - MOULD_RH) * 100).toFixed(decimals));
  const points = localizer.formatValue('count', pointCount);
  return fillTemplate(t('verdict.reason.roomTooDamp'), {
    lead,
    month: localizer.formatMonth(month),
    humidity: emphasise(formatQuantity('percentage', indoorRh, decimals)),
    temperature: formatQuantity('temperature', indoorTempC),
    excess: hasExcess
      ? t('verdict.reason.excess', { count: pointCount, points })
      : t('verdict.reason.noExcess'),
    threshold: formatQuantity('percentage', MOULD_RH),
  });
}

export function describeSummerMould(
  lead: string,
  { months, maxRh }: NonNullable<Result['summerMould']>,
  position: TextSegment[],
  localizer: Localizer,
): TextSegment[] {
  return fillTemplate(localizer.t('verdict.reason.summerMould'), {
    lead,
    position,
    months: formatMonthRuns(months, localizer),
    humidity: emphasise(formatHumidity(maxRh, localizer)),
  });
}
