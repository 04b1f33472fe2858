export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Removes the floating-point error of a conversion, so that 3.5 in is exactly 88.9 mm wherever it is derived. */
export function removeRoundingNoise(value: number): number {
  return Number(value.toPrecision(14));
}
