import { getNodeTemp, type Mesh } from './mesh';
import { getDewPoint, getSaturationPressure } from './psychrometrics';
import type { BoundaryConditions } from './types';

/** Vapour permeability of still air in g/(m·s·Pa): 2·10⁻¹⁰ kg/(m·s·Pa) (EN ISO 13788). */
const AIR_PERMEABILITY = 2e-7;
/** A smaller excess over saturation is a rounding error. */
const PRESSURE_TOLERANCE_PA = 1e-6;

/** Vapour pressures in Pa at the inner and outer surface: the air's, capped at the surface's saturation. */
function getSurfacePressures(
  mesh: Mesh,
  conditions: BoundaryConditions,
): { innerPa: number; outerPa: number } {
  const innerTempC = getNodeTemp(mesh, conditions, 0);
  const outerTempC = getNodeTemp(mesh, conditions, mesh.cumulativeSdM.length - 1);
  return {
    innerPa: Math.min(conditions.indoorPressurePa, getSaturationPressure(innerTempC)),
    outerPa: Math.min(conditions.outdoorPressurePa, getSaturationPressure(outerTempC)),
  };
}

/** By node: the vapour pressure in Pa without condensation, linear in sd between the surfaces. */
export function getLinearPressures(mesh: Mesh, conditions: BoundaryConditions): number[] {
  const { innerPa, outerPa } = getSurfacePressures(mesh, conditions);
  const gradient = (outerPa - innerPa) / mesh.cumulativeSdM[mesh.cumulativeSdM.length - 1];
  return mesh.cumulativeSdM.map(sdM => innerPa + gradient * sdM);
}

/** True when the linear pressure of a dry build-up exceeds saturation at an inner node. */
export function hasCondensation(mesh: Mesh, conditions: BoundaryConditions): boolean {
  const { indoorTempC, outdoorTempC } = conditions;
  // No node warmer than this can saturate, which skips most nodes and most summer months.
  const maxDewPointC = getDewPoint(Math.max(conditions.indoorPressurePa, conditions.outdoorPressurePa));
  if (indoorTempC >= maxDewPointC && outdoorTempC >= maxDewPointC) {
    return false;
  }
  const { resistanceFractions, cumulativeSdM } = mesh;
  const lastNode = cumulativeSdM.length - 1;
  const { innerPa, outerPa } = getSurfacePressures(mesh, conditions);
  const gradient = (outerPa - innerPa) / cumulativeSdM[lastNode];
  const tempDifferenceK = outdoorTempC - indoorTempC;
  for (let node = lastNode - 1; node > 0; node--) {
    const tempC = indoorTempC + tempDifferenceK * resistanceFractions[node];
    if (
      tempC < maxDewPointC &&
      innerPa + gradient * cumulativeSdM[node] > getSaturationPressure(tempC) + PRESSURE_TOLERANCE_PA
    ) {
      return true;
    }
  }
  return false;
}

/** By node: the highest possible vapour pressure in Pa. That is saturation, except at the two surfaces. */
export function getPressureLimits(mesh: Mesh, conditions: BoundaryConditions): number[] {
  const { indoorTempC, outdoorTempC } = conditions;
  const tempDifferenceK = outdoorTempC - indoorTempC;
  const limitsPa = mesh.resistanceFractions.map(fraction =>
    getSaturationPressure(indoorTempC + tempDifferenceK * fraction),
  );
  const lastNode = limitsPa.length - 1;
  limitsPa[0] = Math.min(limitsPa[0], conditions.indoorPressurePa);
  limitsPa[lastNode] = Math.min(limitsPa[lastNode], conditions.outdoorPressurePa);
  return limitsPa;
}

/** The vapour pressure profile as a polyline through the nodes that are at their pressure limit. */
export type Hull = {
  nodes: number[];
  /** Pressure gradient in Pa per m of sd, from `nodes[index]` to `nodes[index + 1]`. */
  gradients: number[];
};

/**
 * The lower convex hull of the points (sd, pressure limit) of the ascending `candidateNodes`, by Andrew's
 * monotone chain. A node with stored water stays saturated, so it is kept even where the hull is concave.
 */
export function findHull(mesh: Mesh, limitsPa: number[], waterGm2: number[], candidateNodes: number[]): Hull {
  const { cumulativeSdM } = mesh;
  // Two stacks, allocated at full size; `top` is the index of the last vertex.
  const nodes = candidateNodes.slice();
  const gradients = new Array<number>(nodes.length);
  let top = 0;
  for (let index = 1; index < candidateNodes.length; index++) {
    const node = candidateNodes[index];
    let previous = nodes[top];
    let gradient = (limitsPa[node] - limitsPa[previous]) / (cumulativeSdM[node] - cumulativeSdM[previous]);
    while (top > 0 && gradient <= gradients[top - 1] && waterGm2[previous] === 0) {
      top--;
      previous = nodes[top];
      gradient = (limitsPa[node] - limitsPa[previous]) / (cumulativeSdM[node] - cumulativeSdM[previous]);
    }
    gradients[top] = gradient;
    top++;
    nodes[top] = node;
  }
  return { nodes: nodes.slice(0, top + 1), gradients: gradients.slice(0, top) };
}

/** Inflow minus outflow in g/(m²·s) at the inner vertex `hull.nodes[index]`; negative while drying. */
export function getCondensationRate(hull: Hull, index: number): number {
  return AIR_PERMEABILITY * (hull.gradients[index] - hull.gradients[index - 1]);
}
