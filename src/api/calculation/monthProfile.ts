import { createBuildUp } from './buildUp';
import { getMonthConditions } from './indoorClimate';
import { applyNightSkyCooling, createBuildUpMesh, getNodePosition, getNodeTemp, type Mesh } from './mesh';
import { clampValue } from './numbers';
import { getDewPoint, getSaturationPressure } from './psychrometrics';
import type { MonthProfile, ProfilePoint, Result, WallInput } from './types';
import { findVapourProfile, interpolatePressure, listCondensationRates, type Vertex } from './vapourProfile';

/** The dew point is curved between nodes, so points are added until it changes by at most this. */
const MAX_DEW_POINT_STEP_K = 2;

/** Pressure above saturation is capped, so the dew point never exceeds the temperature. */
function getAirState(tempC: number, pressurePa: number): Omit<ProfilePoint, 'depthMm'> {
  return {
    tempC,
    dewPointC: Math.min(tempC, getDewPoint(pressurePa)),
    rh: Math.min(1, pressurePa / getSaturationPressure(tempC)),
  };
}

/** Temperature and vapour pressure are both linear in depth between two points of one layer. */
function interpolatePoints(inner: ProfilePoint, outer: ProfilePoint, fraction: number): ProfilePoint {
  const interpolate = (from: number, to: number): number => from + (to - from) * fraction;
  return {
    depthMm: interpolate(inner.depthMm, outer.depthMm),
    ...getAirState(
      interpolate(inner.tempC, outer.tempC),
      interpolate(getSaturationPressure(inner.dewPointC), getSaturationPressure(outer.dewPointC)),
    ),
  };
}

function addIntermediatePoints(nodePoints: MonthProfile['points']): MonthProfile['points'] {
  const points = [nodePoints[0]];
  for (let node = 1; node < nodePoints.length; node++) {
    const inner = nodePoints[node - 1];
    const outer = nodePoints[node];
    const stepCount = Math.ceil(Math.abs(outer.dewPointC - inner.dewPointC) / MAX_DEW_POINT_STEP_K);
    for (let step = 1; step < stepCount; step++) {
      points.push({ ...interpolatePoints(inner, outer, step / stepCount), layerIndex: outer.layerIndex });
    }
    points.push(outer);
  }
  return points;
}

function getNodePressure(mesh: Mesh, profile: Vertex[], node: number): number {
  const outerIndex = profile.findIndex(vertex => vertex.node >= node);
  const outer = profile[outerIndex];
  return outer.node === node
    ? outer.pressurePa
    : interpolatePressure(profile[outerIndex - 1], outer, mesh.cumulativeSdM[node]);
}

/** The state through the wall at the end of `month` (1 to 12). `result` is `assessWall(input)`. */
export function getMonthProfile(input: WallInput, result: Result, month: number): MonthProfile {
  const buildUp = createBuildUp(input);
  const mesh = createBuildUpMesh(buildUp);
  const [conditions] = applyNightSkyCooling(buildUp, [
    getMonthConditions(input.room, input.climate[month - 1]),
  ]);
  const positions = mesh.cumulativeSdM.map((_, node) => getNodePosition(mesh, buildUp.layers, node));
  const wetNodes = positions.flatMap(({ depthMm }, node) => {
    const plane = result.condensationInterfaces.find(other => other.depthMm === depthMm);
    const waterGm2 = plane?.accumGm2[month - 1] ?? 0;
    return waterGm2 > 0 ? [{ node, waterGm2 }] : [];
  });
  const profile = findVapourProfile(mesh, conditions, wetNodes);
  const rates = listCondensationRates(profile);

  const nodePoints = positions.map(({ depthMm, innerLayerIndex }, node) => ({
    depthMm,
    layerIndex: innerLayerIndex,
    ...getAirState(getNodeTemp(mesh, conditions, node), getNodePressure(mesh, profile, node)),
  }));
  return {
    month,
    indoorAir: getAirState(conditions.indoorTempC, conditions.indoorPressurePa),
    outdoorAir: getAirState(conditions.outdoorTempC, conditions.outdoorPressurePa),
    points: addIntermediatePoints(nodePoints),
    wetPoints: wetNodes.map(({ node, waterGm2 }) => ({
      ...positions[node],
      tempC: nodePoints[node].tempC,
      accumGm2: waterGm2,
      isCondensing: rates[profile.findIndex(vertex => vertex.node === node)] > 0,
    })),
  };
}

/** The state at `depthMm`, which is clamped to the counted layers. */
export function getProfilePointAt({ points }: MonthProfile, depthMm: number): ProfilePoint {
  const clampedMm = clampValue(depthMm, 0, points[points.length - 1].depthMm);
  const outerIndex = points.findIndex((point, index) => index > 0 && point.depthMm >= clampedMm);
  const inner = points[outerIndex - 1];
  const outer = points[outerIndex];
  return interpolatePoints(inner, outer, (clampedMm - inner.depthMm) / (outer.depthMm - inner.depthMm));
}
