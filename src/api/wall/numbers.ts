import type { Range } from './limits';

export function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

/** Rounds as `parseQuantity` does, so that a derived value equals the same value when typed. */
export function removeRoundingNoise(value: number): number {
  return Number(value.toPrecision(14));
}
