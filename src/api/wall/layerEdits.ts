import type { WallLayer } from '../calculation/types';
import { createId } from '../createId';
import { getMaterial } from '../material/catalog';
import type { Material, MaterialCatalog } from '../material/types';
import type { UnitSystem } from '../units/types';
import { canHaveFraming } from './framing';
import { resolveLayer } from './resolveWall';
import { getInitialThickness } from './thicknessScale';
import type { Layer } from './types';

/** Two sd values that differ by less than this fraction differ only by floating-point rounding. */
const SD_RELATIVE_TOLERANCE = 1e-12;

/**
 * Drops the overrides and the fix mark, which described the previous material. The thickness is kept between
 * materials of one kind and category. Choosing the layer's current material changes nothing.
 */
export function changeLayerMaterial(
  layer: Layer,
  material: Material,
  catalog: MaterialCatalog,
  unitSystem: UnitSystem,
): Layer {
  if (material.id === layer.materialId) {
    return layer;
  }
  const previous = getMaterial(catalog, layer.materialId);
  const isSimilar = previous.kind === material.kind && previous.category === material.category;
  return {
    id: layer.id,
    materialId: material.id,
    thicknessMm: isSimilar ? layer.thicknessMm : getInitialThickness(material, unitSystem),
    ...(layer.framing && canHaveFraming(material) && { framing: layer.framing }),
  };
}

/** The overrides that make `resolved` equal to `proposed`. */
function getRequiredOverrides(resolved: WallLayer, proposed: WallLayer): Partial<Layer> {
  const overrides: Partial<Layer> = {};
  if (resolved.kind === 'solid' && proposed.kind === 'solid' && resolved.lambda !== proposed.lambda) {
    overrides.lambdaOverride = proposed.lambda;
  }
  if (
    'sdM' in resolved &&
    'sdM' in proposed &&
    Math.abs(resolved.sdM - proposed.sdM) > SD_RELATIVE_TOLERANCE * proposed.sdM
  ) {
    overrides.sdOverride = proposed.sdM;
  }
  return overrides;
}

/**
 * Converts the layers that a fix proposes to stored layers, which resolve to `proposed` again. A layer that
 * is already in `layers` keeps its id, overrides and framing dimensions.
 */
export function applyProposedLayers(
  layers: Layer[],
  proposed: WallLayer[],
  catalog: MaterialCatalog,
): Layer[] {
  return proposed.map(proposedLayer => {
    const { layerId, materialId, thicknessMm, framing, fixType } = proposedLayer;
    const existingLayer = layers.find(({ id }) => id === layerId);
    const layer: Layer = {
      ...(existingLayer ?? { id: createId(), ...(framing && { framing }) }),
      materialId,
      thicknessMm,
      ...(fixType && { fixType }),
    };
    return { ...layer, ...getRequiredOverrides(resolveLayer(layer, catalog), proposedLayer) };
  });
}
