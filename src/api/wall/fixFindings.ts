import { type Fix, isPassing, type Search, searchFixes, searchMaxPassingRh } from '../calculation';
import { UNITS } from '../units/quantities';
import type { UnitSystem } from '../units/types';
import type { Assessment } from './assessment';

/** `maxPassingRh` is searched only for a wall that is at risk and has no fix. */
export type FixFindings = { fixes: Fix[]; maxPassingRh: number | null };

const US_THICKNESS_STEP_IN = 0.5;

export const NO_FIX_FINDINGS: FixFindings = { fixes: [], maxPassingRh: null };

/** Proposes thicknesses that are round in `unitSystem`. */
export function* searchFixFindings(
  { input, result }: Assessment,
  unitSystem: UnitSystem,
): Search<FixFindings> {
  if (isPassing(result.verdict)) {
    return NO_FIX_FINDINGS;
  }
  const stepMm = unitSystem === 'us' ? UNITS.thickness.us.toSi(US_THICKNESS_STEP_IN) : undefined;
  const fixes = yield* searchFixes(input, { stepMm });
  return { fixes, maxPassingRh: fixes.length === 0 ? yield* searchMaxPassingRh(input) : null };
}
