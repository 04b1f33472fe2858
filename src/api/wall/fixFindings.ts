import {
  type Fix,
  isPassing,
  type Search,
  searchFixes,
  searchMaxPassingRh,
  type ThicknessOptions,
} from '../calculation';
import { UNITS } from '../units/quantities';
import type { UnitSystem } from '../units/types';
import type { Assessment } from './assessment';

/** `maxPassingRh` is searched only for a wall that is at risk and has no fix. */
export type FixFindings = { fixes: Fix[]; maxPassingRh: number | null };

const US_THICKNESS_STEP_IN = 0.5;

export const NO_FIX_FINDINGS: FixFindings = { fixes: [], maxPassingRh: null };

/** Makes a search propose thicknesses that are round in `unitSystem`. */
export function getThicknessOptions(unitSystem: UnitSystem): ThicknessOptions {
  return unitSystem === 'us' ? { stepMm: UNITS.thickness.us.toSi(US_THICKNESS_STEP_IN) } : {};
}

export function* searchFixFindings(
  { input, result }: Assessment,
  unitSystem: UnitSystem,
): Search<FixFindings> {
  if (isPassing(result.verdict)) {
    return NO_FIX_FINDINGS;
  }
  const fixes = yield* searchFixes(input, getThicknessOptions(unitSystem));
  return { fixes, maxPassingRh: fixes.length === 0 ? yield* searchMaxPassingRh(input) : null };
}
