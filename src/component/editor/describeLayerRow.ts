import type { Localizer } from '../../api/i18n/types';
import { getMaterial, getShortMaterialName } from '../../api/material/catalog';
import type { MaterialCatalog } from '../../api/material/types';
import { describeLayerFigures, getThicknessQuantity } from '../../api/report';
import type { LayerState } from '../../api/wall/layerStates';
import type { LayerTagKind } from './LayerTag';

export type LayerRowTexts = {
  name: string;
  figures: string;
  thickness: string;
  unit: string;
  tagKinds: LayerTagKind[];
};

/** The texts that a row both shows and speaks. */
export function describeLayerRow(
  { layer, isCounted, wetRange }: LayerState,
  catalog: MaterialCatalog,
  localizer: Localizer,
): LayerRowTexts {
  const material = getMaterial(catalog, layer.materialId);
  const quantity = getThicknessQuantity(material.kind);
  const tags = [layer.fixType && 'addedByFix', !isCounted && 'notCounted', wetRange && 'wetCore'] as const;
  return {
    name: getShortMaterialName(material, localizer.language),
    figures: describeLayerFigures(layer, catalog, localizer),
    thickness: localizer.formatValue(quantity, layer.thicknessMm),
    unit: localizer.getUnit(quantity),
    tagKinds: tags.filter(kind => typeof kind === 'string'),
  };
}
