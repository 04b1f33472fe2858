import type { MonthProfile } from '../../calculation/types';

export type WetPoint = MonthProfile['wetPoints'][number];

const SATURATED_RH = 0.999;

function liesInsideLayer(point: WetPoint): boolean {
  return point.innerLayerIndex === point.outerLayerIndex;
}

/** True when a subdivided layer is saturated between the points. The faces of a thin layer stay separate. */
function areContiguous(profile: MonthProfile, inner: WetPoint, outer: WetPoint): boolean {
  const isSaturatedBetween = profile.points
    .filter(({ depthMm }) => depthMm > inner.depthMm && depthMm < outer.depthMm)
    .every(({ rh }) => rh >= SATURATED_RH);
  return isSaturatedBetween && (liesInsideLayer(inner) || liesInsideLayer(outer));
}

/** Groups the wet points, inside to outside. A group of one is a plane. */
export function getWetZones(profile: MonthProfile): WetPoint[][] {
  const zones: WetPoint[][] = [];
  profile.wetPoints.forEach((point, index) => {
    if (index > 0 && areContiguous(profile, profile.wetPoints[index - 1], point)) {
      zones[zones.length - 1].push(point);
    } else {
      zones.push([point]);
    }
  });
  return zones;
}

/** The point with the most water, among those that are condensing if there are any. */
export function findMainWetPoint(wetPoints: WetPoint[]): WetPoint | undefined {
  return [...wetPoints].sort(
    (a, b) => Number(b.isCondensing) - Number(a.isCondensing) || b.accumGm2 - a.accumGm2,
  )[0];
}
