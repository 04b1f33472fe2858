import { createId } from '../createId';
import { convertSdToMu } from '../wall/layerFigures';
import { clampToRange, LIMITS } from '../wall/limits';
import type { Layer } from '../wall/types';
import type { CustomMaterial, Material } from './types';

export type SolidOrSheet = Extract<Material, { kind: 'solid' | 'sheet' }>;

type Extraction = {
  material: CustomMaterial;
  /** Makes the layer use `material`, with the same result. */
  layerChanges: Partial<Layer>;
};

/** Creates a custom material from `source` with the overrides of `layer`. */
export function createMaterialFromLayer(layer: Layer, source: SolidOrSheet, name: string): Extraction {
  const { thicknessMm, lambdaOverride, muOverride, sdOverride } = layer;
  const common = {
    id: createId(),
    builtIn: false as const,
    createdAt: new Date().toISOString(),
    name,
    category: source.category,
    density: source.density,
    capillaryActive: source.capillaryActive,
    woodBased: source.woodBased,
    defaultThicknessMm: thicknessMm,
  };
  const layerChanges = {
    materialId: common.id,
    lambdaOverride: undefined,
    muOverride: undefined,
    sdOverride: undefined,
  };
  if (source.kind === 'sheet') {
    return { material: { ...common, kind: 'sheet', sdM: sdOverride ?? source.sdM }, layerChanges };
  }

  const solid = { ...common, kind: 'solid' as const, lambda: lambdaOverride ?? source.lambda };
  if (sdOverride === undefined) {
    return { material: { ...solid, mu: muOverride ?? source.mu }, layerChanges };
  }
  const mu = convertSdToMu(sdOverride, thicknessMm);
  const validMu = clampToRange(mu, LIMITS.mu);
  // No valid μ gives an extreme sd at this thickness, so the layer then keeps that override.
  return mu === validMu
    ? { material: { ...solid, mu, statedSdM: sdOverride }, layerChanges }
    : { material: { ...solid, mu: validMu }, layerChanges: { ...layerChanges, sdOverride } };
}
