import type { WallKind, WallLayer } from './types';

/** An unventilated air layer's resistance in m²·K/W by thickness (EN ISO 6946). Roofs: upward heat flow. */
const AIR_LAYER_TABLE = [
  { thicknessMm: 0, wall: 0, roof: 0 },
  { thicknessMm: 5, wall: 0.11, roof: 0.11 },
  { thicknessMm: 7, wall: 0.13, roof: 0.13 },
  { thicknessMm: 10, wall: 0.15, roof: 0.15 },
  { thicknessMm: 15, wall: 0.17, roof: 0.16 },
  { thicknessMm: 25, wall: 0.18, roof: 0.16 },
];
const AIR_LAYER_SD_M = 0.01;

/** The most that a layer can store. Searches propose nothing above these. */
export const MAX_LAYER_THICKNESS_MM = 1000;
export const MAX_ENTERED_SD_M = 1500;

function getAirResistance(thicknessMm: number, wallKind: WallKind): number {
  const upperIndex = AIR_LAYER_TABLE.findIndex(row => row.thicknessMm > thicknessMm);
  if (upperIndex === -1) {
    return AIR_LAYER_TABLE[AIR_LAYER_TABLE.length - 1][wallKind];
  }
  const lower = AIR_LAYER_TABLE[upperIndex - 1];
  const upper = AIR_LAYER_TABLE[upperIndex];
  const fraction = (thicknessMm - lower.thicknessMm) / (upper.thicknessMm - lower.thicknessMm);
  return lower[wallKind] + fraction * (upper[wallKind] - lower[wallKind]);
}

/** R = d/λ in m²·K/W, with `lambda` in W/(m·K) (EN ISO 6946). */
export function getSolidResistance(thicknessMm: number, lambda: number): number {
  return thicknessMm / 1000 / lambda;
}

/** sd = μ·d in m (EN ISO 13788). */
export function getSolidSd(thicknessMm: number, mu: number): number {
  return (mu * thicknessMm) / 1000;
}

/** Thermal resistance in m²·K/W. For a framed layer it is that of the bay between the studs. */
export function getLayerResistance(layer: WallLayer, wallKind: WallKind): number {
  switch (layer.kind) {
    case 'solid':
      return getSolidResistance(layer.thicknessMm, layer.lambda);
    case 'air':
      return getAirResistance(layer.thicknessMm, wallKind);
    case 'sheet':
    case 'ventilatedAir':
      return 0;
  }
}

/** Diffusion-equivalent air layer thickness in m. */
export function getLayerSd(layer: WallLayer): number {
  switch (layer.kind) {
    case 'solid':
    case 'sheet':
      return layer.sdM;
    case 'air':
      return AIR_LAYER_SD_M;
    case 'ventilatedAir':
      return 0;
  }
}

export function isTimber(layer: WallLayer): boolean {
  return layer.woodBased || layer.framing !== undefined;
}

export function isMasonryOrConcrete(layer: WallLayer): boolean {
  return layer.category === 'masonry' || layer.category === 'concrete';
}

export function isSheetOrMembrane(layer: WallLayer): boolean {
  return layer.kind === 'sheet' || layer.category === 'membrane';
}

/** A foil, a facing or a retarder, as opposed to a paint or a cladding. */
export function isMembraneSheet(layer: WallLayer): boolean {
  return layer.kind === 'sheet' && layer.category === 'membrane';
}
