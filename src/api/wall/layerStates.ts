import type { Result } from '../calculation';
import type { Layer } from './types';

/** The wet part inside a layer, as fractions of its thickness from its inner face. */
export type WetRange = { from: number; to: number };

/** What a result says about one layer. */
export type LayerState = {
  layer: Layer;
  /** False for a ventilated air layer and the layers outside it. */
  isCounted: boolean;
  /** Water collects between the previous layer and this one. */
  hasWetInnerFace: boolean;
  /** Water collects between this layer and the next. */
  hasWetOuterFace: boolean;
  wetRange: WetRange | null;
};

/** Without a `result`, all layers are counted and dry. */
export function getLayerStates(layers: Layer[], result: Result | undefined): LayerState[] {
  const zones = result?.condensationZones ?? [];
  const isOuterFaceWet = (layerIndex: number): boolean =>
    zones.some(zone => zone.innerLayerIndex === layerIndex && zone.outerLayerIndex > layerIndex);
  let outerFaceDepthMm = 0;
  return layers.map((layer, layerIndex) => {
    const innerFaceDepthMm = outerFaceDepthMm;
    outerFaceDepthMm += layer.thicknessMm;
    const getFraction = (depthMm: number): number => (depthMm - innerFaceDepthMm) / layer.thicknessMm;
    const coreZone = zones.find(
      zone => zone.innerLayerIndex === layerIndex && zone.outerLayerIndex === layerIndex,
    );
    return {
      layer,
      isCounted: layerIndex < (result?.countedLayerCount ?? layers.length),
      hasWetInnerFace: isOuterFaceWet(layerIndex - 1),
      hasWetOuterFace: isOuterFaceWet(layerIndex),
      wetRange: coreZone
        ? { from: getFraction(coreZone.fromDepthMm), to: getFraction(coreZone.toDepthMm) }
        : null,
    };
  });
}
