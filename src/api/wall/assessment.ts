import { assessWall, getBuildUpProblem, type Result, type WallInput, type WallLayer } from '../calculation';
import { findMaxIndex } from '../calculation/arrays';
import type { MaterialCatalog } from '../material/types';
import { resolveWall } from './resolveWall';
import type { Wall } from './types';

export type Assessment = { input: WallInput; result: Result };

/** Null when `getBuildUpProblem` rejects the wall's layers. */
export function getAssessment(wall: Wall, catalog: MaterialCatalog): Assessment | null {
  const input = resolveWall(wall, catalog);
  return getBuildUpProblem(input.layers) ? null : { input, result: assessWall(input) };
}

/** The thickest counted capillary-active layer, for a result with the note `capillaryActive`. */
export function getCapillaryLayer({ input, result }: Assessment): WallLayer {
  const layers = input.layers.slice(0, result.countedLayerCount).filter(layer => layer.capillaryActive);
  return layers[findMaxIndex(layers.map(layer => layer.thicknessMm))];
}
