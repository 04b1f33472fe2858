import { listMultiples } from './arrays';
import { findMainInsulationIndex, getBuildUpProblem, getCountedLayers, isEnclosedByMasonry } from './buildUp';
import { MAX_LAYER_THICKNESS_MM } from './layers';
import {
  hasEarlierFix,
  MAX_ADDED_INSULATION_MM,
  proposeOutsideInsulation,
  proposeThickness,
  removeEarlierFix,
  THICKNESS_STEP_MM,
} from './proposals';
import { assessStep } from './search';
import type { Search, TargetInsulation, ThicknessOptions, WallInput, WallLayer } from './types';
import { getWallUValue } from './uValue';
import { isPassing } from './verdict';

type FoundInsulation = Extract<TargetInsulation, { status: 'found' }>;
type Target = { uValue: number; stepMm: number };

function reachesTarget({ kind }: WallInput, layers: WallLayer[], { uValue }: Target): boolean {
  return getBuildUpProblem(layers) === null && getWallUValue({ kind, layers }) <= uValue;
}

/** The main insulation among the layers that masonry or concrete does not enclose; -1 when there is none. */
function findAccessibleInsulationIndex(countedLayers: WallLayer[]): number {
  const accessibleLayers = countedLayers.filter((_, index) => !isEnclosedByMasonry(countedLayers, index));
  return countedLayers.indexOf(accessibleLayers[findMainInsulationIndex(accessibleLayers)]);
}

/** The least thickness of layer `index` that reaches `target`, whatever its verdict. */
function* searchThickening(input: WallInput, index: number, target: Target): Search<FoundInsulation | null> {
  const { thicknessMm: currentMm, framing } = input.layers[index];
  const maxMm = Math.min(currentMm + MAX_ADDED_INSULATION_MM, MAX_LAYER_THICKNESS_MM);
  const thicknessMm = listMultiples(target.stepMm, maxMm).find(
    multipleMm =>
      multipleMm > currentMm &&
      reachesTarget(input, proposeThickness(input, index, multipleMm).layers, target),
  );
  if (thicknessMm === undefined) {
    return null;
  }
  const proposal = proposeThickness(input, index, thicknessMm);
  return {
    ...proposal,
    status: 'found',
    change: 'thicken',
    thicknessMm,
    addedThicknessMm: thicknessMm - currentMm,
    isFramed: framing !== undefined,
    replacesEarlierFix: false,
    result: yield* assessStep({ ...input, layers: proposal.layers }),
  };
}

/** The least outside insulation that reaches `target` and passes; if none passes, the least that reaches it. */
function* searchAddition(input: WallInput, target: Target): Search<FoundInsulation | null> {
  const base = removeEarlierFix(input, 'insulation');
  let thinnest: FoundInsulation | null = null;
  for (const thicknessMm of listMultiples(target.stepMm, MAX_ADDED_INSULATION_MM)) {
    const proposal = proposeOutsideInsulation(base, thicknessMm);
    if (reachesTarget(input, proposal.layers, target)) {
      const addition: FoundInsulation = {
        ...proposal,
        status: 'found',
        change: 'add',
        thicknessMm,
        addedThicknessMm: thicknessMm,
        isFramed: false,
        replacesEarlierFix: hasEarlierFix(input, 'insulation'),
        result: yield* assessStep({ ...input, layers: proposal.layers }),
      };
      if (isPassing(addition.result.verdict)) {
        return addition;
      }
      thinnest ??= addition;
    }
  }
  return thinnest;
}

/**
 * The insulation that reaches `targetUValue`, in multiples of `stepMm` with at most 400 mm added. It thickens
 * the main accessible insulation, and adds outside insulation where there is none or where only that passes.
 * The wall need not pass: see `result`.
 */
export function* searchTargetInsulation(
  input: WallInput,
  targetUValue: number,
  { stepMm = THICKNESS_STEP_MM }: ThicknessOptions = {},
): Search<TargetInsulation> {
  if (getWallUValue(input) <= targetUValue) {
    return { status: 'alreadyMet' };
  }
  const target = { uValue: targetUValue, stepMm };
  const index = findAccessibleInsulationIndex(getCountedLayers(input.layers));
  if (index === -1) {
    return (yield* searchAddition(input, target)) ?? { status: 'unreachable' };
  }
  const thickening = yield* searchThickening(input, index, target);
  if (!thickening || isPassing(thickening.result.verdict)) {
    return thickening ?? { status: 'unreachable' };
  }
  const addition = yield* searchAddition(input, target);
  return addition && isPassing(addition.result.verdict) ? addition : thickening;
}
