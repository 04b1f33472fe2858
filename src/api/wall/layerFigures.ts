import { getSolidResistance, getSolidSd } from '../calculation/layers';
import { removeRoundingNoise } from '../calculation/numbers';
import { clampToRange, LIMITS, type Range } from './limits';
import type { Layer } from './types';

export function hasOverrides({
  lambdaOverride,
  muOverride,
  sdOverride,
}: Omit<Layer, 'thicknessMm'>): boolean {
  return [lambdaOverride, muOverride, sdOverride].some(override => override !== undefined);
}

/** The whole layer's R-value in m²·K/W. It returns the value that `convertResistanceToLambda` was given. */
export function convertLambdaToResistance(lambda: number, thicknessMm: number): number {
  return removeRoundingNoise(getSolidResistance(thicknessMm, lambda));
}

export function convertResistanceToLambda(resistance: number, thicknessMm: number): number {
  return clampToRange(thicknessMm / 1000 / resistance, LIMITS.lambda);
}

/** The R-values that correspond to a valid λ at `thicknessMm`. */
export function getResistanceRange(thicknessMm: number): Range {
  return {
    min: convertLambdaToResistance(LIMITS.lambda.max, thicknessMm),
    max: convertLambdaToResistance(LIMITS.lambda.min, thicknessMm),
  };
}

/** μ = sd/d. The result can lie outside `LIMITS.mu`. */
export function convertSdToMu(sdM: number, thicknessMm: number): number {
  return removeRoundingNoise((sdM * 1000) / thicknessMm);
}

export function convertMuToSd(mu: number, thicknessMm: number): number {
  return removeRoundingNoise(getSolidSd(thicknessMm, mu));
}
