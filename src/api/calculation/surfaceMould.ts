import { findMaxIndex, getSum } from './arrays';
import { createBuildUp } from './buildUp';
import { getMonthConditions, type MonthConditions } from './indoorClimate';
import { getLayerResistance } from './layers';
import { getDewPoint } from './psychrometrics';
import type { DampRoom, WallInput } from './types';

/** Inner surface resistance in m²·K/W for corners and behind furniture (EN ISO 13788). */
const MOULD_SURFACE_RESISTANCE = 0.25;
/** Mould can grow above this monthly mean surface humidity (EN ISO 13788). */
const CRITICAL_SURFACE_RH = 0.8;
/** Below this indoor-outdoor difference the temperature factor says nothing about the build-up. */
const MIN_TEMP_DIFFERENCE_K = 3;

/** fRsi = 1 − 0.25/(0.25 + ΣR + Rse), with resistances in m²·K/W (EN ISO 13788). */
export function getTemperatureFactor(layerResistance: number, rse: number): number {
  return 1 - MOULD_SURFACE_RESISTANCE / (MOULD_SURFACE_RESISTANCE + layerResistance + rse);
}

/** fRsi,min = (θsi,min − θe)/(θi − θe) (EN ISO 13788); -Infinity for a month that is not checked. */
export function getRequiredFactor({ indoorTempC, outdoorTempC, indoorPressurePa }: MonthConditions): number {
  const differenceK = indoorTempC - outdoorTempC;
  return differenceK < MIN_TEMP_DIFFERENCE_K
    ? -Infinity
    : (getDewPoint(indoorPressurePa / CRITICAL_SURFACE_RH) - outdoorTempC) / differenceK;
}

/** The surface mould check of `assessWall` alone, at a fraction of its cost. */
export function hasSurfaceMould(input: WallInput): boolean {
  const { kind, layers, rse } = createBuildUp(input);
  const fRsi = getTemperatureFactor(getSum(layers.map(layer => getLayerResistance(layer, kind))), rse);
  return input.climate.some(month => fRsi < getRequiredFactor(getMonthConditions(input.room, month)));
}

/** Describes the months that require an fRsi of 1 or more, of which there must be one. */
export function getDampRoom(months: MonthConditions[], requiredFactors: number[]): DampRoom {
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
