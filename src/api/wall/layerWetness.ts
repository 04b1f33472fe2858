import type { CondensationZone, WallLayer } from '../calculation';
import { getTotalThicknessMm } from '../report/formatFigures';

export type LayerWetness = {
  /** Water collects between this layer and the next. */
  hasWetOuterFace: boolean;
  /** The wet part inside the layer, as fractions of its thickness from the inner face. */
  wetRange: { from: number; to: number } | null;
};

/** Where `zones` lie relative to the layer at `layerIndex`. */
export function getLayerWetness(
  layers: Pick<WallLayer, 'thicknessMm'>[],
  layerIndex: number,
  zones: CondensationZone[],
): LayerWetness {
  const layerZones = zones.filter(zone => zone.innerLayerIndex === layerIndex);
  const innerZone = layerZones.find(zone => zone.outerLayerIndex === layerIndex);
  const faceDepthMm = getTotalThicknessMm(layers.slice(0, layerIndex));
  const getFraction = (depthMm: number): number => (depthMm - faceDepthMm) / layers[layerIndex].thicknessMm;
  return {
    hasWetOuterFace: layerZones.some(zone => zone.outerLayerIndex > layerIndex),
    wetRange: innerZone
      ? { from: getFraction(innerZone.fromDepthMm), to: getFraction(innerZone.toDepthMm) }
      : null,
  };
}
