import { getBuildUpProblem, getWallUValue, getWallVerdict, type Result, type Search } from '../calculation';
import type { Material, MaterialCatalog } from '../material/types';
import type { UnitSystem } from '../units/types';
import { changeLayerMaterial } from './layerEdits';
import { resolveWall } from './resolveWall';
import { getInitialThickness } from './thicknessScale';
import type { Layer, Wall } from './types';

/** The layer that gets the chosen material, and its index. If no layer has `layerId`, one is inserted there. */
export type LayerSlot = { layerId: string; layerIndex: number };

export type MaterialPreview = Pick<Result, 'verdict' | 'uValue'> & Pick<Layer, 'thicknessMm'>;

/** A ventilated air layer is never the first layer. */
export function canChooseMaterial(material: Material, { layerIndex }: LayerSlot): boolean {
  return material.kind !== 'ventilatedAir' || layerIndex > 0;
}

/** The wall's layers once `material` is chosen for the slot. */
export function applyMaterialChoice(
  layers: Layer[],
  { layerId, layerIndex }: LayerSlot,
  material: Material,
  catalog: MaterialCatalog,
  unitSystem: UnitSystem,
): Layer[] {
  if (layers.some(layer => layer.id === layerId)) {
    return layers.map(layer =>
      layer.id === layerId ? changeLayerMaterial(layer, material, catalog, unitSystem) : layer,
    );
  }
  const newLayer = {
    id: layerId,
    materialId: material.id,
    thicknessMm: getInitialThickness(material, unitSystem),
  };
  return [...layers.slice(0, layerIndex), newLayer, ...layers.slice(layerIndex)];
}

/** The result of each choice by material id. A choice that leaves a build-up problem has no entry. */
export function* searchMaterialPreviews(
  wall: Wall,
  slot: LayerSlot,
  catalog: MaterialCatalog,
  unitSystem: UnitSystem,
): Search<Map<string, MaterialPreview>> {
  const previews = new Map<string, MaterialPreview>();
  for (const material of catalog.values()) {
    const layers = applyMaterialChoice(wall.layers, slot, material, catalog, unitSystem);
    const input = resolveWall({ ...wall, layers }, catalog);
    if (getBuildUpProblem(input.layers) === null) {
      const { thicknessMm } = layers[slot.layerIndex];
      previews.set(material.id, {
        verdict: getWallVerdict(input),
        uValue: getWallUValue(input),
        thicknessMm,
      });
    }
    yield;
  }
  return previews;
}

/** False for a position outside a ventilated air layer, which the calculation leaves out. */
export function isPositionCounted(layers: Layer[], layerIndex: number, catalog: MaterialCatalog): boolean {
  return !layers.slice(0, layerIndex).some(layer => catalog.get(layer.materialId)?.kind === 'ventilatedAir');
}
