import { findMaxIndex, getSum } from './arrays';
import type { BuildUp } from './buildUp';
import type { MonthConditions } from './indoorClimate';
import { getLayerResistance } from './layers';
import { getDewPoint } from './psychrometrics';
import type { DampRoom, Result } from './types';

/** Inner surface resistance in m²·K/W for corners and behind furniture (EN ISO 13788). */
const MOULD_SURFACE_RESISTANCE = 0.25;
/** Mould can grow above this monthly mean surface humidity (EN ISO 13788). */
const CRITICAL_SURFACE_RH = 0.8;
/** Below this indoor-outdoor difference the temperature factor says nothing about the build-up. */
const MIN_TEMP_DIFFERENCE_K = 3;

export type SurfaceCheck = Pick<Result, 'fRsi' | 'fRsiMin' | 'mouldOk' | 'dampRoom'> & {
  /** By month: the lowest fRsi without mould. */
  requiredFactors: number[];
};

/** fRsi = 1 − 0.25/(0.25 + ΣR + Rse), with resistances in m²·K/W (EN ISO 13788). */
function getTemperatureFactor({ kind, layers, rse }: BuildUp): number {
  const layerResistance = getSum(layers.map(layer => getLayerResistance(layer, kind)));
  return 1 - MOULD_SURFACE_RESISTANCE / (MOULD_SURFACE_RESISTANCE + layerResistance + rse);
}

/** fRsi,min = (θsi,min − θe)/(θi − θe) (EN ISO 13788); -Infinity for a month that is not checked. */
function getRequiredFactor({ indoorTempC, outdoorTempC, indoorPressurePa }: MonthConditions): number {
  const differenceK = indoorTempC - outdoorTempC;
  return differenceK < MIN_TEMP_DIFFERENCE_K
    ? -Infinity
    : (getDewPoint(indoorPressurePa / CRITICAL_SURFACE_RH) - outdoorTempC) / differenceK;
}

/** Describes the months that require an fRsi of 1 or more, of which there must be one. */
function getDampRoom(months: MonthConditions[], requiredFactors: number[]): DampRoom {
  const dampIndices = months.map((_, index) => index).filter(index => requiredFactors[index] >= 1);
  const worstIndex = dampIndices[findMaxIndex(dampIndices.map(index => months[index].indoorRh))];
  const maxPressurePa = Math.max(...dampIndices.map(index => months[index].uncappedPressurePa));
  return {
    months: dampIndices.map(index => index + 1),
    month: worstIndex + 1,
    rh: months[worstIndex].indoorRh,
    tempC: months[worstIndex].indoorTempC,
    rhLimit: CRITICAL_SURFACE_RH,
    minTempC: getDewPoint(maxPressurePa / CRITICAL_SURFACE_RH),
  };
}

/** Mould on the inner surface. */
export function checkSurfaceMould(buildUp: BuildUp, months: MonthConditions[]): SurfaceCheck {
  const fRsi = getTemperatureFactor(buildUp);
  const requiredFactors = months.map(getRequiredFactor);
  const fRsiMin = Math.max(0, ...requiredFactors);
  const dampRoom = fRsiMin >= 1 ? getDampRoom(months, requiredFactors) : null;
  return { fRsi, fRsiMin, mouldOk: fRsi >= fRsiMin, dampRoom, requiredFactors };
}
