import { getBuiltInMaterial } from '../material/builtInMaterials';
import { getCountedLayers } from './buildUp';
import { getLayerSd, getSolidSd, isMasonryOrConcrete, isMembraneSheet, MAX_ENTERED_SD_M } from './layers';
import type { FixType, WallInput, WallKind, WallLayer } from './types';

export const THICKNESS_STEP_MM = 10;
export const MAX_ADDED_INSULATION_MM = 400;

/** A cladding up to this sd lets insulation behind it dry outwards. */
const MAX_OPEN_CLADDING_SD_M = 10;

/** A changed build-up, with the material that the change is about. */
export type Proposal = { materialId: string; layers: WallLayer[] };

function createFixLayer(materialId: string, fixType: FixType, thicknessMm?: number): WallLayer {
  const material = getBuiltInMaterial(materialId);
  const { category, woodBased, capillaryActive } = material;
  const common = {
    fixType,
    materialId,
    category,
    woodBased,
    capillaryActive,
    thicknessMm: thicknessMm ?? material.defaultThicknessMm,
  };
  switch (material.kind) {
    case 'solid':
      return {
        ...common,
        kind: 'solid',
        lambda: material.lambda,
        sdM: getSolidSd(common.thicknessMm, material.mu),
      };
    case 'sheet':
      return { ...common, kind: 'sheet', sdM: material.sdM };
    default:
      throw new RangeError(`materialId ${materialId} is neither a solid nor a sheet`);
  }
}

function createRetarderLayer(fixType: FixType, sdM: number): WallLayer {
  return { ...createFixLayer('vapour_retarder', fixType), kind: 'sheet', sdM };
}

function insertLayers(layers: WallLayer[], index: number, added: WallLayer[]): WallLayer[] {
  return [...layers.slice(0, index), ...added, ...layers.slice(index)];
}

export function hasEarlierFix({ layers }: WallInput, type: FixType): boolean {
  return layers.some(layer => layer.fixType === type);
}

export function removeEarlierFix(input: WallInput, type: FixType): WallInput {
  return { ...input, layers: input.layers.filter(layer => layer.fixType !== type) };
}

/** A retarder never goes inside a cavity wall or a panel; on a roof it can lie on the deck. */
function isRetarderSubstrate(layer: WallLayer, kind: WallKind): boolean {
  return (
    layer.category === 'insulation' ||
    (kind === 'wall' && (isMasonryOrConcrete(layer) || layer.category === 'cladding'))
  );
}

/** The first index of the sheets directly before layer `index`, such as a batt's facing; else `index`. */
function findFacingIndex(layers: WallLayer[], index: number): number {
  let facingIndex = index;
  while (facingIndex > 0 && isMembraneSheet(layers[facingIndex - 1])) {
    facingIndex--;
  }
  return facingIndex;
}

/** A retarder on the room side of its substrate, or behind a new board where plaster covers that. */
export function proposeRetarder({ kind, layers }: WallInput, sdM: number): Proposal {
  const retarder = createRetarderLayer('vapourRetarder', sdM);
  const index = getCountedLayers(layers).findIndex(layer => isRetarderSubstrate(layer, kind));
  const needsBoard = index === -1 || (index > 0 && layers[index - 1].category === 'plaster');
  return {
    materialId: retarder.materialId,
    layers: needsBoard
      ? [createFixLayer('gypsum_board', 'vapourRetarder'), retarder, ...layers]
      : insertLayers(layers, findFacingIndex(layers, index), [retarder]),
  };
}

/** The index of the ventilated air layer or of an open outermost cladding; -1 when there is neither. */
function findCoverIndex(layers: WallLayer[]): number {
  const countedLayerCount = getCountedLayers(layers).length;
  if (countedLayerCount < layers.length) {
    return countedLayerCount;
  }
  const index = layers.length - 1;
  const isOpenCladding =
    index >= 0 &&
    layers[index].category === 'cladding' &&
    getLayerSd(layers[index]) <= MAX_OPEN_CLADDING_SD_M;
  return isOpenCladding ? index : -1;
}

/** Stone wool behind an existing cover; otherwise rendered stone wool on a wall and XPS on a roof. */
export function proposeOutsideInsulation({ kind, layers }: WallInput, thicknessMm: number): Proposal {
  const coverIndex = findCoverIndex(layers);
  const materialId = coverIndex === -1 && kind === 'roof' ? 'xps' : 'stone_wool';
  const insulation = createFixLayer(materialId, 'insulation', thicknessMm);
  if (coverIndex !== -1) {
    return { materialId, layers: insertLayers(layers, coverIndex, [insulation]) };
  }
  const finish = kind === 'wall' ? [createFixLayer('etics_base_coat', 'insulation')] : [];
  return { materialId, layers: [...layers, insulation, ...finish] };
}

export function proposeCalciumSilicate({ layers }: WallInput, thicknessMm: number): Proposal {
  const board = createFixLayer('calcium_silicate', 'insulation', thicknessMm);
  return { materialId: board.materialId, layers: [board, ...layers] };
}

/** Plasterboard, a retarder of `sdM` and stone wool, on the room side. */
export function proposeInsideLining({ layers }: WallInput, thicknessMm: number, sdM: number): Proposal {
  const wool = createFixLayer('stone_wool', 'insulation', thicknessMm);
  return {
    materialId: wool.materialId,
    layers: [
      createFixLayer('gypsum_board', 'insulation'),
      createRetarderLayer('insulation', sdM),
      wool,
      ...layers,
    ],
  };
}

export function proposeRemoval({ layers }: WallInput, index: number): Proposal {
  return { materialId: layers[index].materialId, layers: layers.filter((_, other) => other !== index) };
}

/** An sd that could be the user's own entry stays within the range that a layer can store. */
function scaleSd(sdM: number, factor: number): number {
  return sdM <= MAX_ENTERED_SD_M ? Math.min(sdM * factor, MAX_ENTERED_SD_M) : sdM * factor;
}

/** Layer `index` at another thickness. A solid keeps its λ and μ, so its sd scales. */
export function proposeThickness({ layers }: WallInput, index: number, thicknessMm: number): Proposal {
  const layer = layers[index];
  const resized: WallLayer =
    layer.kind === 'solid'
      ? { ...layer, thicknessMm, sdM: scaleSd(layer.sdM, thicknessMm / layer.thicknessMm) }
      : { ...layer, thicknessMm };
  return {
    materialId: layer.materialId,
    layers: layers.map((other, otherIndex) => (otherIndex === index ? resized : other)),
  };
}
