import type { Result } from '../calculation';
import type { Localizer } from '../i18n/types';
import { isWaterTrace } from '../units/createQuantityFormatter';
import { formatPeakWater, isOverWaterLimit } from './formatFigures';

/** One short line on what decides the verdict: "Up to 5,830 g/m² of water". */
export function describeSummary(result: Result, localizer: Localizer): string {
  const { t } = localizer;
  if (result.dampRoom) {
    return t('verdict.summary.roomTooDamp');
  }
  if (!result.mouldOk || result.hasSummerMould) {
    const mouldKey = result.mouldOk ? 'summerMould' : 'surfaceMould';
    return t(`verdict.summary.${isOverWaterLimit(result) || !result.driesOut ? 'mouldAndWater' : mouldKey}`);
  }
  if (!result.driesOut) {
    return t('verdict.summary.waterAccumulates');
  }
  if (result.verdict === 'Safe') {
    return t('verdict.summary.safe');
  }
  if (result.limitKind === 'sealedTimber') {
    return t('verdict.summary.sealedTimber');
  }
  const key = isWaterTrace(result.maxAccumGm2) ? 'trace' : 'water';
  return t(`verdict.summary.${key}`, { water: formatPeakWater(result, localizer) });
}
