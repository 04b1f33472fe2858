import { COLDER_YEAR_K, isNearMiss, isPassing, type SafetyMargin } from '../calculation';
import type { Localizer } from '../i18n/types';
import type { Assessment } from '../wall/assessment';
import { joinWithoutBreak } from './formatFigures';

function describeHumidity(margin: SafetyMargin, { input }: Assessment, localizer: Localizer): string | null {
  const { t } = localizer;
  const { rhFinding, maxPassingRh, assumedRh, assumedRhRange } = margin;
  const formatRh = (rh: number): string => localizer.formatQuantity('percentage', rh);
  if (rhFinding === 'failsAtAnyRh') {
    return t('result.margin.failsAtAnyRh');
  }
  if (rhFinding === 'notApplicable' || maxPassingRh === null) {
    return null;
  }
  const limit = formatRh(maxPassingRh);
  if (rhFinding === 'seasonalLimit') {
    const { min, max } = assumedRhRange;
    return t('result.margin.seasonalLimit', { limit, min: formatRh(min), max: formatRh(max) });
  }
  // The calculation raises a measured humidity that is drier than heated outdoor air.
  const humidity = formatRh(assumedRh);
  const { measuredRh } = input.room;
  const isMeasured = measuredRh !== undefined && formatRh(measuredRh) === humidity;
  return t(isMeasured ? 'result.margin.measuredLimit' : 'result.margin.assumedLimit', { limit, humidity });
}

function describeColderYear(
  { colderVerdict }: SafetyMargin,
  { result }: Assessment,
  localizer: Localizer,
): string {
  const { t } = localizer;
  const difference = joinWithoutBreak(
    localizer.formatValue('temperatureDifference', COLDER_YEAR_K, 0),
    localizer.getUnit('temperature'),
  );
  return colderVerdict === result.verdict
    ? t(isPassing(colderVerdict) ? 'result.margin.holds' : 'result.margin.staysAtRisk', { difference })
    : t('result.margin.changes', { difference, verdict: t(`verdict.name.${colderVerdict}`) });
}

type MarginDescription = {
  title: string;
  /** Null unless the wall only just passes. */
  warning: string | null;
  /** Null when no limit on winter humidity applies. */
  humidity: string | null;
  colderYear: string;
  /** Says that the margin leaves summer out; null in a climate without a cooling season. */
  summer: string | null;
};

export function describeSafetyMargin(
  margin: SafetyMargin,
  assessment: Assessment,
  localizer: Localizer,
): MarginDescription {
  const { t } = localizer;
  const usualTitle = t(isNearMiss(assessment.result) ? 'result.margin.nearMissTitle' : 'result.margin.title');
  const hasCoolingSeason = assessment.result.notes.includes('airConditioned');
  return {
    title: margin.isMarginal ? t('result.margin.marginalTitle') : usualTitle,
    warning: margin.isMarginal ? t('result.margin.marginal') : null,
    humidity: describeHumidity(margin, assessment, localizer),
    colderYear: describeColderYear(margin, assessment, localizer),
    summer: hasCoolingSeason ? t('result.margin.summerUnchecked') : null,
  };
}
