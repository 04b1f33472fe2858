import { findMaxIndex } from './arrays';
import { createBuildUp, getBuildUpProblem } from './buildUp';
import { getColdestMonth } from './calendar';
import {
  findWettestInterface,
  getLimitKind,
  listInterfaces,
  listZones,
  WATER_LIMITS_GM2,
} from './condensationInterfaces';
import { simulateMesh } from './glaser';
import { getMonthConditions } from './indoorClimate';
import { applyNightSkyCooling, createBuildUpMesh } from './mesh';
import { listNotes } from './notes';
import { getSaturationPressure } from './psychrometrics';
import { findSummerMould } from './summerMould';
import { getDampRoom, getRequiredFactor, getTemperatureFactor } from './surfaceMould';
import type { MonthResult, Result, WallInput } from './types';
import { getUValue } from './uValue';
import { getVerdict, listRiskCauses } from './verdict';

/** U-value, mould and condensation checks, and the verdict. Throws when `getBuildUpProblem` finds one. */
export function assessWall(input: WallInput): Result {
  const problem = getBuildUpProblem(input.layers);
  if (problem) {
    throw new RangeError(`input.layers cannot be assessed: ${problem}`);
  }
  const { climate, room } = input;
  const buildUp = createBuildUp(input);
  const { layers } = buildUp;
  const mesh = createBuildUpMesh(buildUp);
  const conditions = climate.map(climateMonth => getMonthConditions(room, climateMonth));
  const coldestMonth = getColdestMonth(climate);
  const hasAirConditioning = conditions.some(month => month.isAirConditioned);

  const fRsi = getTemperatureFactor(mesh.layerResistance, buildUp.rse);
  const requiredFactors = conditions.map(getRequiredFactor);
  const criticalIndex = findMaxIndex(requiredFactors);
  const fRsiMin = Math.max(0, requiredFactors[criticalIndex]);
  const mouldOk = fRsi >= fRsiMin;
  const dampRoom = fRsiMin >= 1 ? getDampRoom(conditions, requiredFactors) : null;

  const interstitialConditions = applyNightSkyCooling(buildUp, conditions);
  const summerMould = hasAirConditioning ? findSummerMould(mesh, layers, interstitialConditions) : null;
  const simulation = simulateMesh(mesh, interstitialConditions);
  const { driesOut } = simulation;
  const interfaces = listInterfaces(mesh, layers, simulation.waterGm2);
  const zones = listZones(interfaces);
  const maxAccumGm2 = Math.max(...simulation.accumGm2);
  const limitKind = getLimitKind(layers, zones);
  const limitGm2 = WATER_LIMITS_GM2[limitKind];

  const months = conditions.map((month, index): MonthResult => {
    const { indoorTempC, outdoorTempC } = month;
    const surfaceTempC = outdoorTempC + fRsi * (indoorTempC - outdoorTempC);
    return {
      month: index + 1,
      outdoorTempC,
      outdoorRh: climate[index].rh,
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

  const riskCauses = listRiskCauses({ mouldOk, dampRoom, summerMould, maxAccumGm2, limitGm2, driesOut });
  return {
    verdict: getVerdict(riskCauses, maxAccumGm2),
    riskCauses,
    uValue: getUValue(buildUp),
    countedLayerCount: layers.length,
    fRsi,
    fRsiMin,
    mouldOk,
    criticalMonth: requiredFactors[criticalIndex] === -Infinity ? coldestMonth : criticalIndex + 1,
    dampRoom,
    hasSummerMould: summerMould !== null,
    summerMould,
    coldestMonth,
    months,
    startMonth: simulation.startMonth,
    maxAccumGm2,
    limitGm2,
    limitKind,
    driesOut,
    yearlyGainGm2: simulation.yearlyGainGm2,
    condensationInterfaces: interfaces,
    condensationZones: zones,
    interfaceIndex: interfaces.length > 0 ? findWettestInterface(interfaces).innerLayerIndex : null,
    notes: listNotes(layers, zones, hasAirConditioning),
  };
}
