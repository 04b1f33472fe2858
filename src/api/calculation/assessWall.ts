import { findMaxIndex } from './arrays';
import { type BuildUp, createBuildUp, getBuildUpProblem } from './buildUp';
import { getColdestMonth } from './calendar';
import { findWettestInterface, listZones } from './condensationInterfaces';
import { getMonthConditions, type MonthConditions } from './indoorClimate';
import { checkInterstitialMoisture } from './interstitialCheck';
import { listNotes } from './notes';
import { getSaturationPressure } from './psychrometrics';
import { checkSurfaceMould } from './surfaceMould';
import type { MonthResult, Result, Verdict, WallInput } from './types';
import { getUValue } from './uValue';
import { getVerdict, listRiskCauses } from './verdict';

function createModel(input: WallInput): { buildUp: BuildUp; conditions: MonthConditions[] } {
  const problem = getBuildUpProblem(input.layers);
  if (problem) {
    throw new RangeError(`input.layers cannot be assessed: ${problem}`);
  }
  return {
    buildUp: createBuildUp(input),
    conditions: input.climate.map(climateMonth => getMonthConditions(input.room, climateMonth)),
  };
}

/** `assessWall(input).verdict`, without the cost of the figures that only describe it. */
export function getWallVerdict(input: WallInput): Verdict {
  const { buildUp, conditions } = createModel(input);
  const surface = checkSurfaceMould(buildUp, conditions);
  if (!surface.mouldOk) {
    return 'AtRisk';
  }
  const interstitial = checkInterstitialMoisture(buildUp, conditions);
  return getVerdict(listRiskCauses(surface, interstitial), interstitial.maxAccumGm2);
}

/** U-value, mould and condensation checks, and the verdict. Throws when `getBuildUpProblem` finds one. */
export function assessWall(input: WallInput): Result {
  const { buildUp, conditions } = createModel(input);
  const surface = checkSurfaceMould(buildUp, conditions);
  const interstitial = checkInterstitialMoisture(buildUp, conditions);
  const { fRsi, requiredFactors } = surface;
  const { simulation, summerMould, condensationInterfaces, maxAccumGm2 } = interstitial;

  const months = conditions.map((month, index): MonthResult => {
    const { indoorTempC, outdoorTempC } = month;
    const surfaceTempC = outdoorTempC + fRsi * (indoorTempC - outdoorTempC);
    return {
      month: index + 1,
      outdoorTempC,
      outdoorRh: input.climate[index].rh,
      indoorTempC,
      indoorRh: month.indoorRh,
      isAirConditioned: month.isAirConditioned,
      condensateGm2: simulation.condensateGm2[index],
      accumGm2: simulation.accumGm2[index],
      surfaceTempC,
      surfaceRh: Math.min(1, month.indoorPressurePa / getSaturationPressure(surfaceTempC)),
      hasSurfaceMould: fRsi < requiredFactors[index],
    };
  });

  const riskCauses = listRiskCauses(surface, interstitial);
  const coldestMonth = getColdestMonth(input.climate);
  const criticalIndex = findMaxIndex(requiredFactors);
  const zones = listZones(condensationInterfaces);
  const hasAirConditioning = conditions.some(month => month.isAirConditioned);
  return {
    verdict: getVerdict(riskCauses, maxAccumGm2),
    riskCauses,
    uValue: getUValue(buildUp),
    countedLayerCount: buildUp.layers.length,
    fRsi,
    fRsiMin: surface.fRsiMin,
    mouldOk: surface.mouldOk,
    criticalMonth: requiredFactors[criticalIndex] === -Infinity ? coldestMonth : criticalIndex + 1,
    dampRoom: surface.dampRoom,
    hasSummerMould: summerMould !== null,
    summerMould,
    coldestMonth,
    months,
    startMonth: simulation.startMonth,
    maxAccumGm2,
    limitGm2: interstitial.limitGm2,
    limitKind: interstitial.limitKind,
    driesOut: simulation.driesOut,
    yearlyGainGm2: simulation.yearlyGainGm2,
    condensationInterfaces,
    condensationZones: zones,
    interfaceIndex: zones.length > 0 ? findWettestInterface(condensationInterfaces).innerLayerIndex : null,
    notes: listNotes(buildUp.layers, zones, hasAirConditioning),
  };
}
