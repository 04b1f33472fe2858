import { type Fix, isPassing, type Search, searchFixes, searchMaxPassingRh } from '../calculation';
import type { Assessment } from './assessment';

/** `maxPassingRh` is searched only for a wall that is at risk and has no fix. */
export type FixFindings = { fixes: Fix[]; maxPassingRh: number | null };

export const NO_FIX_FINDINGS: FixFindings = { fixes: [], maxPassingRh: null };

export function* searchFixFindings({ input, result }: Assessment): Search<FixFindings> {
  if (isPassing(result.verdict)) {
    return NO_FIX_FINDINGS;
  }
  const fixes = yield* searchFixes(input);
  return { fixes, maxPassingRh: fixes.length === 0 ? yield* searchMaxPassingRh(input) : null };
}
