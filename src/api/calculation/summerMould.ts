import { findMaxIndex } from './arrays';
import type { MonthConditions } from './indoorClimate';
import { isTimber } from './layers';
import { getNodePosition, type Mesh } from './mesh';
import type { Result, WallLayer } from './types';
import { getNodeSaturation, getSurfaceVertices, interpolatePressure } from './vapourProfile';

const CRITICAL_RH = 0.95;

type NodeHumidity = { node: number; rh: number };

function isMouldSensitive(layer: WallLayer): boolean {
  return isTimber(layer) || layer.category === 'board';
}

/** The inner nodes that lie in or touch a mould-sensitive layer. A node between two is listed twice. */
function listSensitiveNodes({ outerNodes }: Mesh, layers: WallLayer[]): number[] {
  const lastInnerNode = outerNodes[outerNodes.length - 1] - 1;
  const nodes: number[] = [];
  layers.forEach((layer, index) => {
    if (isMouldSensitive(layer)) {
      const lastNode = Math.min(outerNodes[index], lastInnerNode);
      for (let node = index === 0 ? 1 : outerNodes[index - 1]; node <= lastNode; node++) {
        nodes.push(node);
      }
    }
  });
  return nodes;
}

/** The first of `nodes` with the highest humidity on the straight vapour pressure line. */
function findDampestNode(mesh: Mesh, conditions: MonthConditions, nodes: number[]): NodeHumidity {
  const { inner, outer } = getSurfaceVertices(mesh, conditions);
  const rhs = nodes.map(
    node =>
      interpolatePressure(inner, outer, mesh.cumulativeSdM[node]) / getNodeSaturation(mesh, conditions, node),
  );
  const index = findMaxIndex(rhs);
  return { node: nodes[index], rh: rhs[index] };
}

/**
 * The dampest mould-sensitive node above 95 % humidity in an air-conditioned month, when vapour moves
 * inwards and stops at a cooled barrier. Stored water is ignored.
 */
export function findSummerMould(
  mesh: Mesh,
  layers: WallLayer[],
  months: MonthConditions[],
): Result['summerMould'] {
  const nodes = months.some(month => month.isAirConditioned) ? listSensitiveNodes(mesh, layers) : [];
  if (nodes.length === 0) {
    return null;
  }
  const peaks: (NodeHumidity & { month: number })[] = [];
  months.forEach((conditions, monthIndex) => {
    if (conditions.isAirConditioned) {
      const { node, rh } = findDampestNode(mesh, conditions, nodes);
      if (rh > CRITICAL_RH) {
        peaks.push({ month: monthIndex + 1, node, rh });
      }
    }
  });
  if (peaks.length === 0) {
    return null;
  }
  const { node, rh } = peaks[findMaxIndex(peaks.map(peak => peak.rh))];
  return {
    ...getNodePosition(mesh, layers, node),
    months: peaks.map(peak => peak.month),
    maxRh: Math.min(rh, 1),
  };
}
