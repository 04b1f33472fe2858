import type { Language } from '../i18n/language';
import { BUILT_IN_MATERIALS } from './builtInMaterials';
import type { CustomMaterial, Material, MaterialCatalog } from './types';

const BRACKETED_SUFFIX = / \([^()]*\)$/;

/** By material id, where the name without its suffix would mislead: US "mineral wool" is only stone wool. */
const SHORT_NAMES: Partial<Record<string, Partial<Record<Language, string>>>> = {
  glass_wool: { en: 'Fiberglass' },
};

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
  if (!material.builtIn) {
    return material.name;
  }
  return SHORT_NAMES[material.id]?.[language] ?? material.names[language].replace(BRACKETED_SUFFIX, '');
}
