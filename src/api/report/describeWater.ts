import type { Result } from '../calculation';
import type { Localizer, TextSegment } from '../i18n/types';
import { isWaterTrace } from '../units/createQuantityFormatter';
import { formatPeakWater, getWaterDecimals, isOverWaterLimit } from './formatFigures';
import { addMonths, formatMonthRuns } from './formatMonthRuns';
import { emphasiseText, fillTemplate } from './segments';

/** From this multiple of the limit, the amount is "far above" it. */
const FAR_OVER_LIMIT_RATIO = 2;

/** From this amount on, a sentence gives three significant digits: more would be false precision. */
const ROUNDED_FROM_GM2 = 10_000;

function formatRoundedWater(waterGm2: number, localizer: Localizer): string {
  const displayValue = Number(localizer.toDisplayValue('water', waterGm2).toPrecision(3));
  const water = localizer.formatQuantity('water', localizer.fromDisplayValue('water', displayValue));
  return localizer.t('verdict.reason.amount.rounded', { water });
}

/** The last month of the moisture year in which the stored water reaches zero. */
function findDryMonth({ months, startMonth }: Result): number | undefined {
  return months
    .map((_, offset) => addMonths(startMonth ?? 1, offset))
    .filter(month => months[month - 1].accumGm2 === 0 && months[addMonths(month, -1) - 1].accumGm2 > 0)
    .at(-1);
}

function describeAmount(result: Result, localizer: Localizer): TextSegment[] {
  const peakKey = result.driesOut ? 'peak' : 'firstYear';
  const key = isWaterTrace(result.maxAccumGm2) ? 'trace' : peakKey;
  return fillTemplate(localizer.t(`verdict.reason.amount.${key}`), {
    water: emphasiseText(
      result.maxAccumGm2 >= ROUNDED_FROM_GM2
        ? formatRoundedWater(result.maxAccumGm2, localizer)
        : formatPeakWater(result, localizer),
    ),
  });
}

function describeLimit(result: Result, localizer: Localizer): string {
  const key = result.limitKind === 'general' ? 'general' : 'timber';
  const water = localizer.formatQuantity('water', result.limitGm2, getWaterDecimals(result, localizer));
  return localizer.t(`verdict.reason.limit.${key}`, { water });
}

function getLimitKey(result: Result): 'withinLimit' | 'inSealedTimber' | 'farOverLimit' | 'overLimit' {
  if (!isOverWaterLimit(result)) {
    return 'withinLimit';
  }
  if (result.limitKind === 'sealedTimber') {
    return 'inSealedTimber';
  }
  return result.maxAccumGm2 >= FAR_OVER_LIMIT_RATIO * result.limitGm2 ? 'farOverLimit' : 'overLimit';
}

function describeDrying(result: Result, localizer: Localizer): TextSegment[] {
  const { t } = localizer;
  const dryMonth = findDryMonth(result);
  const drying = dryMonth
    ? t('verdict.reason.driesOut', { month: localizer.formatMonth(dryMonth) })
    : t('verdict.reason.staysDamp');
  const limit = describeLimit(result, localizer);
  return fillTemplate(t(`verdict.reason.${getLimitKey(result)}`), { drying, limit });
}

function describeAccumulation(result: Result, localizer: Localizer): TextSegment[][] {
  const { t } = localizer;
  const { yearlyGainGm2 } = result;
  const gain = emphasiseText(
    yearlyGainGm2 >= ROUNDED_FROM_GM2
      ? formatRoundedWater(yearlyGainGm2, localizer)
      : localizer.formatQuantity('water', yearlyGainGm2),
  );
  const growth = fillTemplate(t('verdict.reason.accumulates'), { gain });
  if (!isOverWaterLimit(result)) {
    return [growth];
  }
  const key = result.limitKind === 'sealedTimber' ? 'alsoInSealedTimber' : 'alsoOverLimit';
  return [growth, fillTemplate(t(`verdict.reason.${key}`), { limit: describeLimit(result, localizer) })];
}

/** The sentences on where, when and how much water condenses, and whether it dries. */
export function describeWater(
  lead: string,
  result: Result,
  position: TextSegment[],
  localizer: Localizer,
): TextSegment[][] {
  const condensingMonths = result.months.filter(month => month.condensateGm2 > 0).map(({ month }) => month);
  const condensation = fillTemplate(localizer.t('verdict.reason.water'), {
    lead,
    position,
    months: formatMonthRuns(condensingMonths, localizer),
    amount: describeAmount(result, localizer),
  });
  return result.driesOut
    ? [condensation, describeDrying(result, localizer)]
    : [condensation, ...describeAccumulation(result, localizer)];
}
