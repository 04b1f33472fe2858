import { getSum } from '../calculation/arrays';
import { isSheetOrMembrane } from '../calculation/layers';
import { clampValue } from '../calculation/numbers';
import type { WallLayer } from '../calculation/types';

/** Where a layer lies in the wall and in the drawing. */
export type LayerSpan = { depthMm: number; thicknessMm: number; x: number; width: number };

const MIN_SHEET_WIDTH = 4.5;
const MIN_LAYER_WIDTH = 2.5;

function getMinWidth(layer: WallLayer): number {
  return isSheetOrMembrane(layer) ? MIN_SHEET_WIDTH : MIN_LAYER_WIDTH;
}

/** The points per mm at which the layers fill `width`, once the thin ones have their minimum width. */
function getFittingScale(layers: WallLayer[], width: number): number {
  const scale = width / getSum(layers.map(layer => layer.thicknessMm));
  const thinLayers = layers.filter(layer => layer.thicknessMm * scale < getMinWidth(layer));
  if (thinLayers.length === 0 || thinLayers.length === layers.length) {
    return scale;
  }
  const otherLayers = layers.filter(layer => !thinLayers.includes(layer));
  return getFittingScale(otherLayers, width - getSum(thinLayers.map(getMinWidth)));
}

/** Lays the layers out from `left`, to scale. They fill `maxWidth`, or less of it at `mmPerPoint`. */
export function getLayerSpans(
  layers: WallLayer[],
  left: number,
  maxWidth: number,
  mmPerPoint = 0,
): LayerSpan[] {
  const scale = Math.min(getFittingScale(layers, maxWidth), 1 / mmPerPoint);
  const widths = layers.map(layer => Math.max(layer.thicknessMm * scale, getMinWidth(layer)));
  // In a small thumbnail the minimum widths alone can exceed `maxWidth`.
  const shrinkFactor = Math.min(1, maxWidth / getSum(widths));
  let x = left;
  let depthMm = 0;
  return layers.map(({ thicknessMm }, index) => {
    const span = { depthMm, thicknessMm, x, width: widths[index] * shrinkFactor };
    x += span.width;
    depthMm += thicknessMm;
    return span;
  });
}

export function getXAtDepth(spans: LayerSpan[], depthMm: number): number {
  const widths = spans.map(
    span => span.width * clampValue((depthMm - span.depthMm) / span.thicknessMm, 0, 1),
  );
  return spans[0].x + getSum(widths);
}

/** The depth at `x`, limited to the surfaces of `spans`. */
export function getDepthAtX(spans: LayerSpan[], x: number): number {
  return getSum(spans.map(span => span.thicknessMm * clampValue((x - span.x) / span.width, 0, 1)));
}
