import { createZeros } from './arrays';
import { getNodeTemp, type Mesh } from './mesh';
import { getSaturationPressure } from './psychrometrics';
import type { BoundaryConditions } from './types';

/** Vapour permeability of still air in g/(m·s·Pa): 2·10⁻¹⁰ kg/(m·s·Pa) (EN ISO 13788). */
const AIR_PERMEABILITY = 2e-7;
/** A smaller excess over saturation is a rounding error. */
const PRESSURE_TOLERANCE_PA = 1e-6;

/** An inner node that holds water. */
export type WetNode = { node: number; waterGm2: number };

/** A surface or a saturated node. Between two vertices the vapour pressure is linear in sd. */
export type Vertex = WetNode & { sdM: number; pressurePa: number };

/** Saturation pressure in Pa at `node`. */
export function getNodeSaturation(mesh: Mesh, conditions: BoundaryConditions, node: number): number {
  return getSaturationPressure(getNodeTemp(mesh, conditions, node));
}

/** Both surfaces, each at the vapour pressure of its air, capped at the surface's saturation. */
export function getSurfaceVertices(
  mesh: Mesh,
  conditions: BoundaryConditions,
): { inner: Vertex; outer: Vertex } {
  const lastNode = mesh.cumulativeSdM.length - 1;
  const innerPa = Math.min(conditions.indoorPressurePa, getNodeSaturation(mesh, conditions, 0));
  const outerPa = Math.min(conditions.outdoorPressurePa, getNodeSaturation(mesh, conditions, lastNode));
  return {
    inner: { node: 0, waterGm2: 0, sdM: 0, pressurePa: innerPa },
    outer: { node: lastNode, waterGm2: 0, sdM: mesh.cumulativeSdM[lastNode], pressurePa: outerPa },
  };
}

/** Pressure gradient in Pa per m of sd. */
function getGradient(inner: Vertex, outer: Vertex): number {
  return (outer.pressurePa - inner.pressurePa) / (outer.sdM - inner.sdM);
}

/** Vapour pressure in Pa at `sdM` on the straight line from `inner` to `outer`. */
export function interpolatePressure(inner: Vertex, outer: Vertex, sdM: number): number {
  return inner.pressurePa + getGradient(inner, outer) * (sdM - inner.sdM);
}

/** The coldest node at which the straight line from `inner` to `outer` exceeds saturation, if there is one. */
function findSupersaturatedVertex(
  mesh: Mesh,
  conditions: BoundaryConditions,
  inner: Vertex,
  outer: Vertex,
): Vertex | null {
  const { cumulativeSdM } = mesh;
  const step = conditions.outdoorTempC < conditions.indoorTempC ? -1 : 1;
  const cold = step === 1 ? inner : outer;
  const { node: warmNode, pressurePa: warmPa } = step === 1 ? outer : inner;
  const gradient = getGradient(inner, outer);
  const interceptPa = inner.pressurePa - gradient * inner.sdM;
  // Saturation rises towards the warm end, so its last value is a lower bound for the remaining nodes.
  let minSaturationPa = cold.pressurePa;
  for (let node = cold.node + step; node !== warmNode && minSaturationPa < warmPa; node += step) {
    const linePa = interceptPa + gradient * cumulativeSdM[node];
    if (linePa > minSaturationPa) {
      minSaturationPa = getNodeSaturation(mesh, conditions, node);
      if (linePa > minSaturationPa + PRESSURE_TOLERANCE_PA) {
        return { node, waterGm2: 0, sdM: cumulativeSdM[node], pressurePa: minSaturationPa };
      }
    }
  }
  return null;
}

/** True when water condenses in a dry build-up. */
export function hasCondensation(mesh: Mesh, conditions: BoundaryConditions): boolean {
  const { indoorTempC, indoorPressurePa, outdoorTempC, outdoorPressurePa } = conditions;
  const minSaturationPa = getSaturationPressure(Math.min(indoorTempC, outdoorTempC));
  // Air that does not saturate at the lowest temperature saturates nowhere, as in most summer months.
  if (indoorPressurePa <= minSaturationPa && outdoorPressurePa <= minSaturationPa) {
    return false;
  }
  const { inner, outer } = getSurfaceVertices(mesh, conditions);
  return findSupersaturatedVertex(mesh, conditions, inner, outer) !== null;
}

function isConvex(previous: Vertex, vertex: Vertex, next: Vertex): boolean {
  return getGradient(vertex, next) > getGradient(previous, vertex);
}

/**
 * The lower convex hull of the ascending `vertices`, by Andrew's monotone chain. A vertex with stored water
 * stays saturated, so it is kept even where the hull is concave.
 */
export function findHull(vertices: Vertex[]): Vertex[] {
  const hull: Vertex[] = [];
  for (const next of vertices) {
    let top = hull.length - 1;
    while (top > 0 && hull[top].waterGm2 === 0 && !isConvex(hull[top - 1], hull[top], next)) {
      hull.pop();
      top--;
    }
    hull.push(next);
  }
  return hull;
}

/**
 * The vapour pressure profile from the inner to the outer surface. The surfaces and the ascending `wetNodes`
 * have a known pressure. The hull lies on or below the lines between them, so a node can be a vertex only
 * where such a line exceeds its saturation.
 */
export function findVapourProfile(mesh: Mesh, conditions: BoundaryConditions, wetNodes: WetNode[]): Vertex[] {
  const { inner, outer } = getSurfaceVertices(mesh, conditions);
  const candidates = [inner];

  /** Appends the nodes that can be vertices between the last candidate and `end`, and then `end`. */
  function appendCandidates(end: Vertex): void {
    const start = candidates[candidates.length - 1];
    const middle = end.node > start.node + 1 ? findSupersaturatedVertex(mesh, conditions, start, end) : null;
    if (middle) {
      appendCandidates(middle);
      appendCandidates(end);
    } else {
      candidates.push(end);
    }
  }

  for (const { node, waterGm2 } of wetNodes) {
    const pressurePa = getNodeSaturation(mesh, conditions, node);
    appendCandidates({ node, waterGm2, sdM: mesh.cumulativeSdM[node], pressurePa });
  }
  appendCandidates(outer);
  return findHull(candidates);
}

/** By vertex: inflow minus outflow in g/(m²·s). It is negative while drying, and 0 at the surfaces. */
export function listCondensationRates(profile: Vertex[]): number[] {
  const rates = createZeros(profile.length);
  let innerGradient = getGradient(profile[0], profile[1]);
  for (let index = 1; index < profile.length - 1; index++) {
    const outerGradient = getGradient(profile[index], profile[index + 1]);
    rates[index] = AIR_PERMEABILITY * (outerGradient - innerGradient);
    innerGradient = outerGradient;
  }
  return rates;
}
