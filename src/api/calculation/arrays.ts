import { removeRoundingNoise } from './numbers';

export function getSum(values: number[]): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) {
    sum += values[index];
  }
  return sum;
}

export function createZeros(length: number): number[] {
  return new Array<number>(length).fill(0);
}

/** Index of the first highest value; -1 for an empty array. */
export function findMaxIndex(values: number[]): number {
  return values.indexOf(Math.max(...values));
}

/** The multiples of `step` from `step` to `max`, ascending. */
export function listMultiples(step: number, max: number): number[] {
  return Array.from({ length: Math.floor(max / step) }, (_, index) =>
    removeRoundingNoise((index + 1) * step),
  );
}
