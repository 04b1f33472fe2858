import { listMultiples } from './arrays';
import {
  findMainInsulationIndex,
  getBuildUpProblem,
  getCountedLayers,
  hasSealedTimber,
  isInsideMasonry,
} from './buildUp';
import {
  hasEarlierFix,
  MAX_ADDED_INSULATION_MM,
  proposeCalciumSilicate,
  proposeInsideLining,
  proposeOutsideInsulation,
  proposeRemoval,
  proposeRetarder,
  proposeThickness,
  removeEarlierFix,
  THICKNESS_STEP_MM,
  type Proposal,
} from './proposals';
import { assessStep, getVerdictStep, runSearch } from './search';
import type { Fix, Result, Search, ThicknessOptions, Verdict, WallInput } from './types';
import { getWallUValue } from './uValue';
import { isPassing } from './verdict';

const STANDARD_RETARDER_SD_M = [0.5, 2, 5, 10, 20, 50, 100, 1500];
const MAX_CALCIUM_SILICATE_MM = 100;
const MAX_LINING_MM = 200;
/** W/(m²·K). The second outside insulation fix reaches it. */
const LOW_U_VALUE = 0.24;

/** A proposal that passes, with the searched value that produced it. */
type Match = Proposal & { value: number; result: Result };

/** Assesses the proposal for each of `values` in order, until one passes and satisfies `isAccepted`. */
function* findFirstMatch(
  input: WallInput,
  values: number[],
  createProposal: (value: number) => Proposal,
  isAccepted: (proposal: Proposal, verdict: Verdict) => boolean = () => true,
): Search<Match | null> {
  for (const value of values) {
    const proposal = createProposal(value);
    const proposed = { ...input, layers: proposal.layers };
    if (getBuildUpProblem(proposal.layers) === null) {
      const verdict = yield* getVerdictStep(proposed);
      if (isPassing(verdict) && isAccepted(proposal, verdict)) {
        return { ...proposal, value, result: yield* assessStep(proposed) };
      }
    }
  }
  return null;
}

function createFix(
  input: WallInput,
  { materialId, layers, result }: Match,
  details: Omit<Fix, keyof Match | 'replacesEarlierFix'>,
): Fix {
  const replacesEarlierFix = hasEarlierFix(input, details.type);
  return { ...details, materialId, replacesEarlierFix, layers, result };
}

function isUnsealed({ layers }: Proposal): boolean {
  return !hasSealedTimber(getCountedLayers(layers));
}

function* searchBarrierRemoval(input: WallInput, { summerMould }: Result): Search<Fix[]> {
  if (!summerMould) {
    return [];
  }
  const insulationIndex = findMainInsulationIndex(getCountedLayers(input.layers));
  const sheetIndices = input.layers
    .slice(0, insulationIndex === -1 ? summerMould.outerLayerIndex : insulationIndex)
    .flatMap((layer, index) => (layer.kind === 'sheet' && layer.category !== 'cladding' ? [index] : []));
  const match = yield* findFirstMatch(input, sheetIndices, index => proposeRemoval(input, index));
  return match
    ? [createFix(input, match, { type: 'barrierRemoval', position: 'inside', goal: 'minimum' })]
    : [];
}

/** Every standard value is tried, since in a hot climate a stronger retarder can fail again. */
function* searchRetarders(input: WallInput): Search<Fix[]> {
  const base = removeEarlierFix(input, 'vapourRetarder');
  const createProposal = (sdM: number): Proposal => proposeRetarder(base, sdM);
  const toFix = (match: Match, goal: Fix['goal']): Fix =>
    createFix(input, match, { type: 'vapourRetarder', position: 'warmSide', goal, sdRequiredM: match.value });

  const minimum = yield* findFirstMatch(base, STANDARD_RETARDER_SD_M, createProposal, isUnsealed);
  if (!minimum) {
    return [];
  }
  const strongerSdM =
    minimum.result.verdict === 'Safe' ? [] : STANDARD_RETARDER_SD_M.filter(sdM => sdM > minimum.value);
  const safe = yield* findFirstMatch(
    base,
    strongerSdM,
    createProposal,
    (proposal, verdict) => verdict === 'Safe' && isUnsealed(proposal),
  );
  return [toFix(minimum, 'minimum'), ...(safe ? [toFix(safe, 'safeVerdict')] : [])];
}

function* searchOutsideInsulation(input: WallInput, stepMm: number): Search<Fix[]> {
  const base = removeEarlierFix(input, 'insulation');
  const createProposal = (thicknessMm: number): Proposal => proposeOutsideInsulation(base, thicknessMm);
  const toFix = (match: Match, goal: Fix['goal']): Fix =>
    createFix(input, match, {
      type: 'insulation',
      position: 'outside',
      goal,
      thicknessRequiredMm: match.value,
    });

  const thicknessesMm = listMultiples(stepMm, MAX_ADDED_INSULATION_MM);
  const minimum = yield* findFirstMatch(base, thicknessesMm, createProposal);
  if (!minimum) {
    return [];
  }
  const lowUFromMm = thicknessesMm.find(
    thicknessMm =>
      getWallUValue({ kind: base.kind, layers: createProposal(thicknessMm).layers }) <= LOW_U_VALUE,
  );
  const lowUThicknessesMm =
    lowUFromMm === undefined || lowUFromMm <= minimum.value
      ? []
      : thicknessesMm.filter(thicknessMm => thicknessMm >= lowUFromMm);
  const lowU = yield* findFirstMatch(base, lowUThicknessesMm, createProposal);
  return [toFix(minimum, 'minimum'), ...(lowU ? [toFix(lowU, 'lowUValue')] : [])];
}

function* searchInsideInsulation(input: WallInput, stepMm: number): Search<Fix[]> {
  const base = removeEarlierFix(input, 'insulation');
  const details = { type: 'insulation', position: 'inside', goal: 'minimum' } as const;
  const board = yield* findFirstMatch(base, listMultiples(stepMm, MAX_CALCIUM_SILICATE_MM), thicknessMm =>
    proposeCalciumSilicate(base, thicknessMm),
  );
  if (board) {
    return [createFix(input, board, { ...details, thicknessRequiredMm: board.value })];
  }
  for (const thicknessMm of listMultiples(stepMm, MAX_LINING_MM)) {
    const createProposal = (sdM: number): Proposal => proposeInsideLining(base, thicknessMm, sdM);
    const lining = yield* findFirstMatch(base, STANDARD_RETARDER_SD_M, createProposal, isUnsealed);
    if (lining) {
      return [
        createFix(input, lining, { ...details, thicknessRequiredMm: thicknessMm, sdRequiredM: lining.value }),
      ];
    }
  }
  return [];
}

/** The thickest unframed capillary-active layer inside masonry or concrete; -1 when there is none. */
function findCapillaryBoardIndex({ layers }: WallInput): number {
  const countedLayers = getCountedLayers(layers);
  const boards = countedLayers.filter(
    (layer, index) =>
      layer.kind === 'solid' &&
      layer.capillaryActive &&
      !layer.framing &&
      isInsideMasonry(countedLayers, index),
  );
  boards.sort((first, second) => second.thicknessMm - first.thicknessMm);
  return countedLayers.indexOf(boards[0]);
}

function* searchThinnerBoard(input: WallInput, index: number, stepMm: number): Search<Fix[]> {
  const currentMm = input.layers[index].thicknessMm;
  const thicknessesMm = listMultiples(stepMm, currentMm)
    .filter(thicknessMm => thicknessMm < currentMm)
    .reverse();
  const match = yield* findFirstMatch(input, thicknessesMm, thicknessMm =>
    proposeThickness(input, index, thicknessMm),
  );
  const details = { type: 'thinnerInsulation', position: 'inside', goal: 'minimum' } as const;
  return match ? [createFix(input, match, { ...details, thicknessRequiredMm: match.value })] : [];
}

/** The fixes for a wall at risk, in display order. Each one passes. */
export function* searchFixes(
  input: WallInput,
  { stepMm = THICKNESS_STEP_MM }: ThicknessOptions = {},
): Search<Fix[]> {
  const result = yield* assessStep(input);
  if (isPassing(result.verdict) || result.dampRoom) {
    return [];
  }
  const removal = yield* searchBarrierRemoval(input, result);
  const retarders = yield* searchRetarders(input);
  const outside = yield* searchOutsideInsulation(input, stepMm);
  const inside = result.mouldOk ? [] : yield* searchInsideInsulation(input, stepMm);

  const boardIndex = findCapillaryBoardIndex(input);
  if (boardIndex === -1) {
    return [...removal, ...retarders, ...outside, ...inside];
  }
  // A retarder stops a capillary-active board from drying to the room, so it is the last resort.
  const thinner = yield* searchThinnerBoard(input, boardIndex, stepMm);
  return [...thinner, ...removal, ...outside, ...inside, ...retarders].map(fix =>
    fix.sdRequiredM === undefined ? fix : { ...fix, blockedMaterialId: input.layers[boardIndex].materialId },
  );
}

export function findFixes(input: WallInput, options?: ThicknessOptions): Fix[] {
  return runSearch(searchFixes(input, options));
}
