import type { MaterialCategory } from '../calculation/types';
import { MATERIAL_CATEGORIES } from './categories';
import type { Material } from './types';

export type MaterialSectionId = MaterialCategory | 'custom';

export const MATERIAL_SECTION_IDS: readonly MaterialSectionId[] = ['custom', ...MATERIAL_CATEGORIES];

type MaterialSection = { id: MaterialSectionId; materials: Material[] };

function getSectionId(material: Material): MaterialSectionId {
  return material.builtIn ? material.category : 'custom';
}

/** The user's materials, then the library by category, with that of `currentMaterial` first. */
export function groupMaterials(materials: Material[], currentMaterial?: Material): MaterialSection[] {
  const leadingIds: MaterialSectionId[] = currentMaterial ? ['custom', currentMaterial.category] : [];
  return [...new Set([...leadingIds, ...MATERIAL_SECTION_IDS])]
    .map(id => ({ id, materials: materials.filter(material => getSectionId(material) === id) }))
    .filter(section => section.materials.length > 0);
}
