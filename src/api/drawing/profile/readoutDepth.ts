import type { Assessment } from '../../wall/assessment';
import { getDepthAtX, type LayerSpan } from '../layerSpans';

const SNAP_DISTANCE = 4;

/** The depths that the readout's buttons visit: the faces and the middle of each counted layer. */
export function getReadoutStops({ input, result }: Assessment): number[] {
  const stops = [0];
  for (const { kind, thicknessMm } of input.layers.slice(0, result.countedLayerCount)) {
    const innerDepthMm = stops[stops.length - 1];
    if (kind !== 'sheet') {
      stops.push(innerDepthMm + thicknessMm / 2);
    }
    stops.push(innerDepthMm + thicknessMm);
  }
  return stops;
}

/** The depth for a tap at `x`. A finger cannot hit an interface exactly, so a tap near one snaps to it. */
export function getReadoutDepth(spans: LayerSpan[], x: number): number {
  const nearest = spans.reduce((a, b) => (Math.abs(b.x - x) < Math.abs(a.x - x) ? b : a));
  return Math.abs(nearest.x - x) <= SNAP_DISTANCE ? nearest.depthMm : getDepthAtX(spans, x);
}
