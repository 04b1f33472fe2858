import type { WallKind } from '../calculation/types';
import { createId } from '../createId';
import { getBuiltInMaterial } from '../material/builtInMaterials';
import { TIMBER_LAMBDA } from './framing';
import type { Layer, TemplateId } from './types';

/** Without `thicknessMm`, the layer takes its material's default thickness. */
type TemplateLayer = { materialId: string; thicknessMm?: number; framingFraction?: number };

/** In the order in which the template picker lists them. */
export const TEMPLATE_IDS = [
  'oldBrick',
  'insideInsulation',
  'outsideInsulation',
  'aeratedConcrete',
  'concretePanel',
  'timberFrame',
  'roof',
] as const satisfies readonly TemplateId[];

/** Inside to outside. */
const TEMPLATE_LAYERS: Record<TemplateId, TemplateLayer[]> = {
  oldBrick: [
    { materialId: 'lime_plaster', thicknessMm: 15 },
    { materialId: 'solid_brick', thicknessMm: 380 },
    { materialId: 'lime_cement_render', thicknessMm: 20 },
  ],
  insideInsulation: [
    { materialId: 'gypsum_board' },
    { materialId: 'stone_wool', thicknessMm: 80 },
    { materialId: 'lime_plaster', thicknessMm: 15 },
    { materialId: 'solid_brick', thicknessMm: 380 },
    { materialId: 'lime_plaster', thicknessMm: 20 },
  ],
  outsideInsulation: [
    { materialId: 'lime_plaster', thicknessMm: 15 },
    { materialId: 'solid_brick', thicknessMm: 380 },
    { materialId: 'eps', thicknessMm: 140 },
    { materialId: 'etics_base_coat' },
    { materialId: 'synthetic_render' },
  ],
  aeratedConcrete: [
    { materialId: 'gypsum_plaster', thicknessMm: 15 },
    { materialId: 'aerated_concrete', thicknessMm: 365 },
    { materialId: 'lime_plaster', thicknessMm: 20 },
  ],
  concretePanel: [
    { materialId: 'reinforced_concrete', thicknessMm: 150 },
    { materialId: 'eps', thicknessMm: 50 },
    { materialId: 'reinforced_concrete', thicknessMm: 60 },
  ],
  timberFrame: [
    { materialId: 'gypsum_board' },
    { materialId: 'vapour_retarder' },
    { materialId: 'stone_wool', thicknessMm: 160, framingFraction: 0.15 },
    { materialId: 'wood_fibre_board', thicknessMm: 60 },
    { materialId: 'breather_membrane' },
    { materialId: 'air_ventilated' },
    { materialId: 'softwood' },
  ],
  roof: [
    { materialId: 'gypsum_board' },
    { materialId: 'vapour_retarder' },
    { materialId: 'glass_wool', thicknessMm: 220, framingFraction: 0.1 },
    { materialId: 'breather_membrane' },
    { materialId: 'air_ventilated' },
    { materialId: 'clay_roof_tile' },
  ],
};

export function getTemplateKind(id: TemplateId): WallKind {
  return id === 'roof' ? 'roof' : 'wall';
}

/** The layers of a template, with new ids on each call. */
export function createTemplateLayers(id: TemplateId): Layer[] {
  return TEMPLATE_LAYERS[id].map(({ materialId, thicknessMm, framingFraction }) => ({
    id: createId(),
    materialId,
    thicknessMm: thicknessMm ?? getBuiltInMaterial(materialId).defaultThicknessMm,
    ...(framingFraction !== undefined && {
      framing: { areaFraction: framingFraction, lambda: TIMBER_LAMBDA },
    }),
  }));
}
