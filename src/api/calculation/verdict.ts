import type { InterstitialCheck } from './interstitialCheck';
import type { SurfaceCheck } from './surfaceMould';
import type { Result, RiskCause, Verdict } from './types';

const NEAR_MISS_WATER_RATIO = 1.25;
const NEAR_MISS_FACTOR_GAP = 0.02;

export function listRiskCauses(surface: SurfaceCheck, interstitial: InterstitialCheck): RiskCause[] {
  const causes: RiskCause[] = [];
  if (!surface.mouldOk) {
    causes.push(surface.dampRoom ? 'roomTooDamp' : 'surfaceMould');
  }
  if (interstitial.summerMould) {
    causes.push('summerMould');
  }
  if (interstitial.maxAccumGm2 > interstitial.limitGm2) {
    causes.push('waterOverLimit');
  }
  if (!interstitial.simulation.driesOut) {
    causes.push('waterAccumulates');
  }
  return causes;
}

export function getVerdict(riskCauses: RiskCause[], maxAccumGm2: number): Verdict {
  if (riskCauses.length > 0) {
    return 'AtRisk';
  }
  return maxAccumGm2 > 0 ? 'Acceptable' : 'Safe';
}

export function isPassing(verdict: Verdict): boolean {
  return verdict !== 'AtRisk';
}

/** True when the wall fails only by slightly too much water or a slightly too cold inner surface. */
export function isNearMiss({ riskCauses, maxAccumGm2, limitGm2, fRsi, fRsiMin }: Result): boolean {
  return (
    riskCauses.length > 0 &&
    riskCauses.every(
      cause =>
        (cause === 'waterOverLimit' && maxAccumGm2 <= NEAR_MISS_WATER_RATIO * limitGm2) ||
        (cause === 'surfaceMould' && fRsiMin - fRsi <= NEAR_MISS_FACTOR_GAP),
    )
  );
}
