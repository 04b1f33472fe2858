import type { Result, RiskCause, Verdict } from './types';

type Findings = Pick<
  Result,
  'mouldOk' | 'dampRoom' | 'summerMould' | 'maxAccumGm2' | 'limitGm2' | 'driesOut'
>;

export function listRiskCauses(findings: Findings): RiskCause[] {
  const causes: RiskCause[] = [];
  if (!findings.mouldOk) {
    causes.push(findings.dampRoom ? 'roomTooDamp' : 'surfaceMould');
  }
  if (findings.summerMould) {
    causes.push('summerMould');
  }
  if (findings.maxAccumGm2 > findings.limitGm2) {
    causes.push('waterOverLimit');
  }
  if (!findings.driesOut) {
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
