import { listMultiples } from './arrays';
import { createBuildUp, findMainInsulationIndex, getBuildUpProblem } from './buildUp';
import { MAX_LAYER_THICKNESS_MM } from './layers';
import {
  MAX_ADDED_INSULATION_MM,
  proposeOutsideInsulation,
  proposeThickness,
  THICKNESS_STEP_MM,
} from './proposals';
import { assessStep } from './search';
import type { Search, TargetInsulation, ThicknessOptions, WallInput } from './types';
import { getUValue } from './uValue';

/**
 * The smallest multiple of `stepMm` at which the main insulation layer, or new outside insulation if there
 * is none, reaches `targetUValue` with at most 400 mm added. The wall need not pass there: see `result`.
 */
export function* searchTargetInsulation(
  input: WallInput,
  targetUValue: number,
  { stepMm = THICKNESS_STEP_MM }: ThicknessOptions = {},
): Search<TargetInsulation> {
  const buildUp = createBuildUp(input);
  if (getUValue(buildUp) <= targetUValue) {
    return { status: 'alreadyMet' };
  }
  const index = findMainInsulationIndex(buildUp.layers);
  const change = index === -1 ? 'add' : 'thicken';
  const currentMm = change === 'add' ? 0 : input.layers[index].thicknessMm;
  const maxMm = Math.min(currentMm + MAX_ADDED_INSULATION_MM, MAX_LAYER_THICKNESS_MM);

  for (const thicknessMm of listMultiples(stepMm, maxMm).filter(multipleMm => multipleMm > currentMm)) {
    const { materialId, layers } =
      change === 'add'
        ? proposeOutsideInsulation(input, thicknessMm)
        : proposeThickness(input, index, thicknessMm);
    const changed = { ...input, layers };
    if (getBuildUpProblem(layers) === null && getUValue(createBuildUp(changed)) <= targetUValue) {
      const result = yield* assessStep(changed);
      const addedThicknessMm = thicknessMm - currentMm;
      return { status: 'found', change, materialId, thicknessMm, addedThicknessMm, layers, result };
    }
  }
  return { status: 'unreachable' };
}
