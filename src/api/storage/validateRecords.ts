import type { z } from 'zod';
import { createMaterialCatalog } from '../material/catalog';
import { customMaterialSchema } from '../material/schema';
import type { CustomMaterial } from '../material/types';
import { THICKNESS_LIMITS_MM } from '../wall/limits';
import { wallSchema } from '../wall/schema';
import type { Wall } from '../wall/types';

const BUILT_IN_CATALOG = createMaterialCatalog([]);

/** The outputs of `parseImportedWall`. Walls are immutable, so a changed wall is another object. */
const parsedWalls = new WeakSet<Wall>();

type LayerProblem = { layerIndex: number } & (
  | { cause: 'missingMaterial' }
  | { cause: 'thicknessOutOfRange'; limitMm: number }
);

export function isBuiltInMaterialId(id: string): boolean {
  return BUILT_IN_CATALOG.has(id);
}

/** The checks that `wallSchema` cannot make, because they depend on which materials exist. */
export function findLayerProblem(wall: Wall, customMaterialIds: ReadonlySet<string>): LayerProblem | null {
  for (const [layerIndex, { materialId, thicknessMm }] of wall.layers.entries()) {
    if (customMaterialIds.has(materialId)) {
      continue;
    }
    const material = BUILT_IN_CATALOG.get(materialId);
    if (!material) {
      return { layerIndex, cause: 'missingMaterial' };
    }
    const { min, max } = THICKNESS_LIMITS_MM[material.kind];
    if (thicknessMm < min || thicknessMm > max) {
      return { layerIndex, cause: 'thicknessOutOfRange', limitMm: thicknessMm < min ? min : max };
    }
  }
  return null;
}

/** `wallSchema.safeParse`, whose output `validateWall` does not parse a second time. */
export function parseImportedWall(value: unknown): z.ZodSafeParseResult<Wall> {
  const result = wallSchema.safeParse(value);
  if (result.success) {
    parsedWalls.add(result.data);
  }
  return result;
}

/** Returns `wall` as it will be read back, and throws if it would be unreadable. */
export function validateWall(wall: Wall, customMaterialIds: ReadonlySet<string>): Wall {
  const validWall = parsedWalls.has(wall) ? wall : wallSchema.parse(wall);
  const problem = findLayerProblem(validWall, customMaterialIds);
  if (problem) {
    throw new Error(`Layer ${problem.layerIndex} of wall "${wall.id}" is invalid: ${problem.cause}`);
  }
  return validWall;
}

/** Returns `material` as it will be read back, and throws if it would be unreadable. */
export function validateCustomMaterial(material: CustomMaterial): CustomMaterial {
  if (isBuiltInMaterialId(material.id)) {
    throw new Error(`Custom material id "${material.id}" is the id of a built-in material`);
  }
  return customMaterialSchema.parse(material);
}
