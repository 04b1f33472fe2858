import { findMaxIndex } from './arrays';
import type { MonthConditions } from './indoorClimate';
import { isTimber } from './layers';
import { getNodePosition, getNodeTemp, type Mesh } from './mesh';
import { getSaturationPressure } from './psychrometrics';
import type { Result, WallLayer } from './types';
import { getLinearPressures } from './vapourProfile';

const CRITICAL_RH = 0.95;

function isMouldSensitive(layer: WallLayer): boolean {
  return isTimber(layer) || layer.category === 'board';
}

/** The inner nodes that lie in or touch a mould-sensitive layer. A node between two is listed twice. */
function listSensitiveNodes({ nodes, outerNodes }: Mesh, layers: WallLayer[]): number[] {
  const outerSurfaceNode = nodes.length - 1;
  return layers.flatMap((layer, index) =>
    isMouldSensitive(layer)
      ? nodes.slice(
          index === 0 ? 1 : outerNodes[index - 1],
          Math.min(outerNodes[index] + 1, outerSurfaceNode),
        )
      : [],
  );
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
  const nodes = listSensitiveNodes(mesh, layers);
  const peaks = months.flatMap((conditions, monthIndex) => {
    if (!conditions.isAirConditioned) {
      return [];
    }
    const pressuresPa = getLinearPressures(mesh, conditions);
    const rhs = nodes.map(
      node => pressuresPa[node] / getSaturationPressure(getNodeTemp(mesh, conditions, node)),
    );
    const peakIndex = findMaxIndex(rhs);
    return peakIndex !== -1 && rhs[peakIndex] > CRITICAL_RH
      ? [{ month: monthIndex + 1, node: nodes[peakIndex], rh: rhs[peakIndex] }]
      : [];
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
