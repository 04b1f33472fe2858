import type { WallInput } from '../src/api/calculation/types';
import { getCity } from '../src/api/climate/cities';
import { createId } from '../src/api/createId';
import { getBuiltInMaterial } from '../src/api/material/builtInMaterials';
import { createMaterialCatalog } from '../src/api/material/catalog';
import type { CustomMaterial } from '../src/api/material/types';
import { createWall } from '../src/api/wall/createWall';
import { createCityLocation } from '../src/api/wall/location';
import { resolveWall } from '../src/api/wall/resolveWall';
import type { Layer, Wall } from '../src/api/wall/types';

export const BUILT_IN_CATALOG = createMaterialCatalog([]);

/** `thicknessMm` defaults to that of the built-in material; a custom material needs it. */
type LayerOptions = [materialId: string, thicknessMm?: number, extras?: Partial<Layer>];

type WallOptions = Partial<Omit<Wall, 'layers'>> & { cityId?: string; layers?: LayerOptions[] };

function buildLayer([materialId, thicknessMm, extras]: LayerOptions): Layer {
  return {
    id: createId(),
    materialId,
    thicknessMm: thicknessMm ?? getBuiltInMaterial(materialId).defaultThicknessMm,
    ...extras,
  };
}

/** A bedroom wall in Berlin. It has `layers` if given, else those of `templateId`, else none. */
export function buildWall({
  templateId,
  cityId = 'de-berlin',
  layers,
  ...overrides
}: WallOptions = {}): Wall {
  const city = getCity(cityId);
  if (!city) {
    throw new Error(`No city has the id "${cityId}"`);
  }
  const wall = createWall({ templateId, name: 'North wall', location: createCityLocation(city) });
  return { ...wall, layers: layers?.map(buildLayer) ?? wall.layers, ...overrides };
}

export function buildInput(options?: WallOptions): WallInput {
  return resolveWall(buildWall(options), BUILT_IN_CATALOG);
}

/** An insulation board, or a membrane when `overrides.kind` is 'sheet'. */
export function buildCustomMaterial(overrides: Partial<CustomMaterial> = {}): CustomMaterial {
  const common = {
    id: createId(),
    builtIn: false as const,
    createdAt: '2026-01-15T09:00:00.000Z',
    capillaryActive: false,
    woodBased: false,
  };
  if (overrides.kind === 'sheet') {
    return {
      ...common,
      name: 'Data sheet foil',
      category: 'membrane',
      defaultThicknessMm: 0.2,
      sdM: 20,
      ...overrides,
      kind: 'sheet',
    };
  }
  return {
    ...common,
    name: 'Data sheet board',
    category: 'insulation',
    defaultThicknessMm: 60,
    lambda: 0.03,
    mu: 20,
    ...overrides,
    kind: 'solid',
  };
}
