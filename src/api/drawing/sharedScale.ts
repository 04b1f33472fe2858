import type { WallLayer } from '../calculation/types';
import { getLayerSpans } from './layerSpans';

/** The scale at which each build-up fits `width`, including the minimum widths of its thin layers. */
export function getSharedMmPerPoint(buildUps: WallLayer[][], width: number): number {
  const spans = buildUps.flatMap(layers => getLayerSpans(layers, 0, width));
  return Math.max(...spans.map(span => span.thicknessMm / span.width));
}
