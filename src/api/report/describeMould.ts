import type { DampRoom, Result } from '../calculation';
import type { Localizer, TextSegment } from '../i18n/types';
import { formatMonthRuns } from './formatMonthRuns';
import { emphasiseText, fillTemplate } from './segments';

function formatHumidity(rh: number, localizer: Localizer): string {
  return localizer.formatQuantity('percentage', Math.min(rh, 1));
}

export function describeSurfaceMould(lead: string, result: Result, localizer: Localizer): TextSegment[] {
  const { t } = localizer;
  const mouldMonths = result.months.filter(month => month.hasSurfaceMould);
  const minTempC = Math.min(...mouldMonths.map(month => month.surfaceTempC));
  return fillTemplate(t('verdict.reason.surfaceMould'), {
    lead,
    surface: emphasiseText(t('verdict.reason.innerSurface')),
    months: formatMonthRuns(
      mouldMonths.map(({ month }) => month),
      localizer,
    ),
    temperature: emphasiseText(localizer.formatQuantity('temperature', minTempC)),
    humidity: formatHumidity(Math.max(...mouldMonths.map(month => month.surfaceRh)), localizer),
  });
}

export function describeDampRoom(lead: string, dampRoom: DampRoom, localizer: Localizer): TextSegment[] {
  const { t, formatQuantity } = localizer;
  const { month, rh, tempC, rhLimit } = dampRoom;
  return fillTemplate(t('verdict.reason.roomTooDamp'), {
    lead,
    month: localizer.formatMonth(month),
    humidity: emphasiseText(formatQuantity('percentage', rh)),
    temperature: formatQuantity('temperature', tempC),
    threshold: formatQuantity('percentage', rhLimit),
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
    humidity: emphasiseText(formatHumidity(maxRh, localizer)),
  });
}
