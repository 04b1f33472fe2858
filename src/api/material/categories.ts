import type { MaterialCategory } from '../calculation/types';

/** In the order in which the library lists them. */
export const MATERIAL_CATEGORIES = [
  'masonry',
  'concrete',
  'plaster',
  'board',
  'timber',
  'insulation',
  'membrane',
  'finish',
  'cladding',
  'air',
] as const satisfies readonly MaterialCategory[];
