import { findMaxIndex, getSum } from './arrays';
import { getLayerSd, getSolidResistance, isMasonryOrConcrete, isSheetOrMembrane, isTimber } from './layers';
import type { BuildUpProblem, WallInput, WallLayer } from './types';

export const MAX_LAYER_COUNT = 20;
export const MAX_FRAMED_LAYER_COUNT = 3;

/** Surface resistances in m²·K/W (EN ISO 6946). Roofs: upward heat flow. */
const INNER_SURFACE_RESISTANCE = { wall: 0.13, roof: 0.1 };
const OUTER_SURFACE_RESISTANCE = 0.04;

/** Barriers whose sd on one side of a layer sums to more than this prevent drying to that side. */
const SEALING_SD_M = 10;

/** The part of a wall that is calculated: the layers inside the first ventilated air layer. */
export type BuildUp = Pick<WallInput, 'kind' | 'layers'> & {
  isVentilated: boolean;
  rsi: number;
  rse: number;
};

/** Why `layers` cannot be assessed; null when they can. */
export function getBuildUpProblem(layers: WallLayer[]): BuildUpProblem | null {
  if (layers.length === 0) {
    return 'noLayers';
  }
  if (layers[0].kind === 'ventilatedAir') {
    return 'ventilatedFirst';
  }
  if (layers.length > MAX_LAYER_COUNT) {
    return 'tooManyLayers';
  }
  return layers.filter(layer => layer.framing).length > MAX_FRAMED_LAYER_COUNT ? 'tooManyFramedLayers' : null;
}

export function getCountedLayers(layers: WallLayer[]): WallLayer[] {
  const ventilatedIndex = layers.findIndex(layer => layer.kind === 'ventilatedAir');
  return ventilatedIndex === -1 ? layers : layers.slice(0, ventilatedIndex);
}

/** Behind a ventilated air layer the air is still, so Rse equals Rsi (EN ISO 6946). */
export function createBuildUp({ kind, layers }: Pick<WallInput, 'kind' | 'layers'>): BuildUp {
  const countedLayers = getCountedLayers(layers);
  const isVentilated = countedLayers.length < layers.length;
  const rsi = INNER_SURFACE_RESISTANCE[kind];
  return {
    kind,
    layers: countedLayers,
    isVentilated,
    rsi,
    rse: isVentilated ? rsi : OUTER_SURFACE_RESISTANCE,
  };
}

/** Index of the insulation layer with the highest resistance; -1 when there is none. */
export function findMainInsulationIndex(countedLayers: WallLayer[]): number {
  const resistances = countedLayers.map(layer =>
    layer.kind === 'solid' && layer.category === 'insulation'
      ? getSolidResistance(layer.thicknessMm, layer.lambda)
      : 0,
  );
  const index = findMaxIndex(resistances);
  return resistances[index] > 0 ? index : -1;
}

/** True when the build-up has masonry or concrete, and all of it lies outside layer `index`. */
export function isInsideMasonry(countedLayers: WallLayer[], index: number): boolean {
  return index < countedLayers.findIndex(isMasonryOrConcrete);
}

/** True when masonry or concrete lies on both sides of layer `index`, as in a panel or a cavity wall. */
export function isEnclosedByMasonry(countedLayers: WallLayer[], index: number): boolean {
  return (
    countedLayers.slice(0, index).some(isMasonryOrConcrete) &&
    countedLayers.slice(index + 1).some(isMasonryOrConcrete)
  );
}

function isSealing(layers: WallLayer[]): boolean {
  const barriers = layers.filter(layer => isSheetOrMembrane(layer) || layer.category === 'cladding');
  return getSum(barriers.map(getLayerSd)) > SEALING_SD_M;
}

/** True when layer `index` is timber that can dry to neither side. */
export function isSealedTimber(countedLayers: WallLayer[], index: number): boolean {
  return (
    isTimber(countedLayers[index]) &&
    isSealing(countedLayers.slice(0, index)) &&
    isSealing(countedLayers.slice(index + 1))
  );
}

export function hasSealedTimber(countedLayers: WallLayer[]): boolean {
  return countedLayers.some((_, index) => isSealedTimber(countedLayers, index));
}
