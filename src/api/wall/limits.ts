import { MAX_ENTERED_SD_M, MAX_LAYER_THICKNESS_MM } from '../calculation/layers';
import { clampValue } from '../calculation/numbers';
import type { MaterialKind } from '../material/types';

/** Inclusive bounds in SI units. */
export type Range = { min: number; max: number };

export const MAX_NAME_LENGTH = 60;

/** The valid range of each input. Forms, storage and import all validate against these. */
export const LIMITS = {
  lambda: { min: 0.01, max: 5 },
  mu: { min: 1, max: 1_000_000 },
  sdM: { min: 0, max: MAX_ENTERED_SD_M },
  density: { min: 1, max: 20_000 },
  framingFraction: { min: 0.01, max: 0.9 },
  framingWidthMm: { min: 10, max: 400 },
  framingSpacingMm: { min: 50, max: 3000 },
  lat: { min: -90, max: 90 },
  lon: { min: -180, max: 180 },
  elevationM: { min: -100, max: 5000 },
  roomTempC: { min: 12, max: 35 },
  measuredRh: { min: 0.2, max: 0.9 },
  outdoorTempC: { min: -60, max: 45 },
  outdoorRh: { min: 0.05, max: 1 },
  uValueTarget: { min: 0.05, max: 5 },
} satisfies Record<string, Range>;

export const THICKNESS_LIMITS_MM: Record<MaterialKind, Range> = {
  solid: { min: 1, max: MAX_LAYER_THICKNESS_MM },
  sheet: { min: 0.01, max: 10 },
  air: { min: 1, max: 300 },
  ventilatedAir: { min: 1, max: MAX_LAYER_THICKNESS_MM },
};

export function clampToRange(value: number, { min, max }: Range): number {
  return clampValue(value, min, max);
}

/** The length is counted in code points, so that an emoji does not count twice. */
export function isWithinNameLength(name: string): boolean {
  return Array.from(name).length <= MAX_NAME_LENGTH;
}
