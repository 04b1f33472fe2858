import { removeRoundingNoise } from '../calculation/numbers';
import type { Material, MaterialKind } from '../material/types';
import { UNITS } from '../units/quantities';
import type { UnitSystem } from '../units/types';
import { THICKNESS_LIMITS_MM } from './limits';

/** In mm or inches. Each step applies from the previous `upTo`. */
const STEPS: Record<UnitSystem, { step: number; upTo: number }[]> = {
  metric: [
    { step: 1, upTo: 20 },
    { step: 5, upTo: 200 },
    { step: 10, upTo: 500 },
    { step: 20, upTo: 1000 },
  ],
  us: [
    { step: 1 / 8, upTo: 1 },
    { step: 1 / 4, upTo: 6 },
    { step: 1 / 2, upTo: 16 },
    { step: 1, upTo: 39 },
  ],
};

/** In mm or inches. Each is a stop of `STEPS`. */
const SCALE_ENDS: Record<UnitSystem, number[]> = {
  metric: [10, 30, 60, 100, 200, 400, 600],
  us: [1, 2, 4, 8, 12, 24],
};

/** A scale spans at least this multiple of the material's default thickness. */
const MIN_SCALE_FACTOR = 1.5;

/** Below this many inches the stops are too coarse for a default thickness, which goes by sixteenths. */
const THIN_LAYER_INCHES = 3 / 8;

function convertToMm(displayValue: number, unitSystem: UnitSystem): number {
  return removeRoundingNoise(UNITS.thickness[unitSystem].toSi(displayValue));
}

function createStops(unitSystem: UnitSystem): number[] {
  const stopsMm: number[] = [];
  let displayValue = 0;
  for (const { step, upTo } of STEPS[unitSystem]) {
    while (displayValue < upTo) {
      displayValue += step;
      stopsMm.push(convertToMm(displayValue, unitSystem));
    }
  }
  return stopsMm;
}

const STOPS_MM: Record<UnitSystem, number[]> = { metric: createStops('metric'), us: createStops('us') };

/** The round thicknesses in mm, ascending, that the steppers and the slider set. */
export function listThicknessStops(kind: MaterialKind, unitSystem: UnitSystem): number[] {
  return STOPS_MM[unitSystem].filter(stopMm => stopMm <= THICKNESS_LIMITS_MM[kind].max);
}

/** The stops that the slider covers when it ends at `endMm`. */
export function listScaleStops(stopsMm: number[], endMm: number): number[] {
  return stopsMm.filter(stopMm => stopMm <= endMm);
}

/** The next stop above (`direction` 1) or below (-1) `thicknessMm`; undefined at the end. */
export function findAdjacentStop(
  stopsMm: number[],
  thicknessMm: number,
  direction: 1 | -1,
): number | undefined {
  return direction === 1
    ? stopsMm.find(stopMm => stopMm > thicknessMm)
    : stopsMm.filter(stopMm => stopMm < thicknessMm).at(-1);
}

export function findNearestStop(stopsMm: number[], thicknessMm: number): number {
  return stopsMm.reduce((nearestMm, stopMm) =>
    Math.abs(stopMm - thicknessMm) < Math.abs(nearestMm - thicknessMm) ? stopMm : nearestMm,
  );
}

/**
 * The thickness in mm of a new layer. In US units a built-in material's metric default becomes a round
 * size in inches. A sheet is too thin for that, and a custom material keeps the thickness that was entered.
 */
export function getInitialThickness(material: Material, unitSystem: UnitSystem): number {
  const { builtIn, kind, defaultThicknessMm } = material;
  if (unitSystem === 'metric' || !builtIn || kind === 'sheet') {
    return defaultThicknessMm;
  }
  const inches = UNITS.thickness.us.fromSi(defaultThicknessMm);
  return inches < THIN_LAYER_INCHES
    ? convertToMm(Math.round(inches * 16) / 16, unitSystem)
    : findNearestStop(listThicknessStops(kind, unitSystem), defaultThicknessMm);
}

/** The stop in mm at which the slider ends. It lies above `thicknessMm`, unless that is at the limit. */
export function getScaleEnd(material: Material, thicknessMm: number, unitSystem: UnitSystem): number {
  const lastStopMm = Math.max(...listThicknessStops(material.kind, unitSystem));
  const suitableEndsMm = SCALE_ENDS[unitSystem]
    .map(end => convertToMm(end, unitSystem))
    .filter(endMm => endMm > thicknessMm && endMm >= MIN_SCALE_FACTOR * material.defaultThicknessMm);
  return Math.min(lastStopMm, ...suitableEndsMm);
}
