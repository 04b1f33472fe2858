import type { Localizer } from '../i18n/types';
import { getMaterial } from '../material/catalog';
import type { Material, MaterialCatalog } from '../material/types';
import { canHaveFraming } from '../wall/framing';
import type { Quantity } from '../units/types';
import type { Layer } from '../wall/types';
import { joinWithoutBreak, SEPARATOR } from './formatFigures';

type Overrides = Pick<Layer, 'lambdaOverride' | 'muOverride' | 'sdOverride'>;

/** "λ 0.035" or "R-4.12/in". */
function formatLambda(lambda: number, { unitSystem, formatValue }: Localizer): string {
  const value = formatValue('lambda', lambda);
  return unitSystem === 'us' ? `R-${value}/in` : joinWithoutBreak('λ', value);
}

/** "μ 1" or "138 perm-in". */
function formatMu(mu: number, { unitSystem, formatQuantity }: Localizer): string {
  const quantity = formatQuantity('mu', mu);
  return unitSystem === 'us' ? quantity : joinWithoutBreak('μ', quantity);
}

/** "sd 2 m" or "1.7 perm". */
export function formatSd(sdM: number, { unitSystem, formatQuantity }: Localizer): string {
  const quantity = formatQuantity('sd', sdM);
  return unitSystem === 'us' ? quantity : joinWithoutBreak('sd', quantity);
}

/** "λ 0.035 · μ 1" for a solid and "sd 2 m" for a sheet. */
export function describeMaterialFigures(
  material: Material,
  localizer: Localizer,
  { lambdaOverride, muOverride, sdOverride }: Overrides = {},
): string {
  switch (material.kind) {
    case 'solid': {
      const vapourResistance =
        sdOverride === undefined
          ? formatMu(muOverride ?? material.mu, localizer)
          : formatSd(sdOverride, localizer);
      return formatLambda(lambdaOverride ?? material.lambda, localizer) + SEPARATOR + vapourResistance;
    }
    case 'sheet':
      return formatSd(sdOverride ?? material.sdM, localizer);
    case 'air':
    case 'ventilatedAir':
      return localizer.t(`verdict.figures.${material.kind}`);
  }
}

/** "15 % timber" */
export function describeFraming(areaFraction: number, { t, formatQuantity }: Localizer): string {
  return t('verdict.figures.framing', { fraction: formatQuantity('percentage', areaFraction) });
}

/** The material's figures with the layer's overrides and studs: "λ 0.035 · μ 1 · 15 % timber". */
export function describeLayerFigures(layer: Layer, catalog: MaterialCatalog, localizer: Localizer): string {
  const material = getMaterial(catalog, layer.materialId);
  const figures = describeMaterialFigures(material, localizer, layer);
  return layer.framing && canHaveFraming(material)
    ? figures + SEPARATOR + describeFraming(layer.framing.areaFraction, localizer)
    : figures;
}

/** A sheet's thickness reads in mil in US units, as it is sold. */
export function getThicknessQuantity(kind: Material['kind']): Quantity {
  return kind === 'sheet' ? 'sheetThickness' : 'thickness';
}
