import { isHeatingMonth } from './indoorClimate';
import { assessStep, getVerdictStep, runSearch } from './search';
import type { RhFinding, SafetyMargin, Search, WallInput } from './types';
import { isPassing } from './verdict';

export const COLDER_YEAR_K = 3;

const MIN_RH_PERCENT = 20;
const MAX_RH_PERCENT = 90;
/** A wall with less humidity to spare only just passes: household hygrometers err by this much. */
const MIN_HEADROOM_PERCENT = 3;

/** Humidities are compared as the whole percentages that the user reads. */
function toPercent(rh: number): number {
  return Math.round(rh * 100);
}

function hasHeatingSeason({ climate }: WallInput): boolean {
  return climate.some(month => isHeatingMonth(month.tempC));
}

/**
 * The highest measured winter humidity (0.2 to 0.9, in steps of 0.01) up to which the wall passes at every
 * step. Null when it fails at 0.2, and when the climate has no heating season.
 */
export function* searchMaxPassingRh(input: WallInput): Search<number | null> {
  if (!hasHeatingSeason(input)) {
    return null;
  }
  let maxPassingRh: number | null = null;
  for (let percent = MIN_RH_PERCENT; percent <= MAX_RH_PERCENT; percent++) {
    const measuredRh = percent / 100;
    const verdict = yield* getVerdictStep({ ...input, room: { ...input.room, measuredRh } });
    if (!isPassing(verdict)) {
      break;
    }
    maxPassingRh = measuredRh;
  }
  return maxPassingRh;
}

export function findMaxPassingRh(input: WallInput): number | null {
  return runSearch(searchMaxPassingRh(input));
}

function classifyLimit(
  passes: boolean,
  limitRh: number,
  assumedRh: number,
  range: SafetyMargin['assumedRhRange'],
): RhFinding {
  const limitPercent = toPercent(limitRh);
  const isWithinLimit = toPercent(assumedRh) <= limitPercent;
  if (isWithinLimit === passes) {
    return 'limit';
  }
  const isWithinRange = toPercent(range.min) <= limitPercent && limitPercent < toPercent(range.max);
  return isWithinRange ? 'seasonalLimit' : 'notApplicable';
}

export function* searchSafetyMargin(input: WallInput): Search<SafetyMargin> {
  const { verdict, months, coldestMonth } = yield* assessStep(input);
  const passes = isPassing(verdict);
  const assumedRh = months[coldestMonth - 1].indoorRh;
  const winterRhs = months.filter(month => isHeatingMonth(month.outdoorTempC)).map(month => month.indoorRh);
  const assumedRhRange = { min: Math.min(assumedRh, ...winterRhs), max: Math.max(assumedRh, ...winterRhs) };

  const climate = input.climate.map(month => ({ ...month, tempC: month.tempC - COLDER_YEAR_K }));
  const colderVerdict = yield* getVerdictStep({ ...input, climate });

  const maxPassingRh = yield* searchMaxPassingRh(input);
  let rhFinding: RhFinding = !passes && hasHeatingSeason(input) ? 'failsAtAnyRh' : 'notApplicable';
  let hasHeadroom = !hasHeatingSeason(input);
  if (maxPassingRh !== null) {
    rhFinding = classifyLimit(passes, maxPassingRh, assumedRh, assumedRhRange);
    hasHeadroom = toPercent(maxPassingRh) - toPercent(assumedRh) >= MIN_HEADROOM_PERCENT;
  }
  const isMarginal = passes && !(hasHeadroom && isPassing(colderVerdict));
  return { assumedRh, assumedRhRange, maxPassingRh, rhFinding, colderVerdict, isMarginal };
}
