import materials from '../../../assets/materials.json';
import type { BuiltInMaterial } from './types';

/** Grouped by category, in the order of `MATERIAL_CATEGORIES`. */
export const BUILT_IN_MATERIALS: readonly BuiltInMaterial[] = materials;

const MATERIALS_BY_ID = new Map(materials.map(material => [material.id, material]));

export function getBuiltInMaterial(id: string): BuiltInMaterial {
  const material = MATERIALS_BY_ID.get(id);
  if (!material) {
    throw new Error(`No built-in material has the id "${id}"`);
  }
  return material;
}
