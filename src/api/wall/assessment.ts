import { assessWall, getBuildUpProblem, type Result, type WallInput } from '../calculation';
import type { MaterialCatalog } from '../material/types';
import { resolveWall } from './resolveWall';
import type { Wall } from './types';

export type Assessment = { input: WallInput; result: Result };

/** Null when `getBuildUpProblem` rejects the wall's layers. */
export function getAssessment(wall: Wall, catalog: MaterialCatalog): Assessment | null {
  const input = resolveWall(wall, catalog);
  return getBuildUpProblem(input.layers) ? null : { input, result: assessWall(input) };
}
