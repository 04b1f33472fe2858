import type { Language } from '../i18n/language';
import { BUILT_IN_MATERIALS } from './builtInMaterials';
import type { CustomMaterial, Material, MaterialCatalog } from './types';

const BRACKETED_SUFFIX = / \([^()]*\)$/;

export function createMaterialCatalog(customMaterials: readonly CustomMaterial[]): MaterialCatalog {
  return new Map([...BUILT_IN_MATERIALS, ...customMaterials].map(material => [material.id, material]));
}

export function getMaterial(catalog: MaterialCatalog, id: string): Material {
  const material = catalog.get(id);
  if (!material) {
    throw new Error(`The catalog has no material with the id "${id}"`);
  }
  return material;
}

export function getMaterialName(material: Material, language: Language): string {
  return material.builtIn ? material.names[language] : material.name;
}

/** "Mineral wool" for "Mineral wool (stone)". A custom material keeps its name as the user typed it. */
export function getShortMaterialName(material: Material, language: Language): string {
  return material.builtIn ? material.names[language].replace(BRACKETED_SUFFIX, '') : material.name;
}
