import { catalog as german } from '../i18n/de/catalog';
import { catalog as english } from '../i18n/en/catalog';
import { catalog as romanian } from '../i18n/ro/catalog';
import { createSearch, type SearchTexts } from '../search';
import { MATERIAL_SYNONYMS } from './synonyms';
import type { Material } from './types';

function getSearchTexts(material: Material): SearchTexts {
  return {
    names: material.builtIn
      ? [...Object.values(material.names), ...(MATERIAL_SYNONYMS[material.id] ?? [])]
      : [material.name],
    keywords: [english, german, romanian].map(strings => strings.category[material.category]),
  };
}

/** `searchMaterials(materials, query)` matches names and categories in every language, best match first. */
export const searchMaterials = createSearch(getSearchTexts);
