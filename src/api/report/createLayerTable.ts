import { getLayerResistance, getLayerSd, type WallKind, type WallLayer } from '../calculation';
import type { Localizer } from '../i18n/types';
import { getMaterial, getMaterialName } from '../material/catalog';
import type { MaterialCatalog } from '../material/types';
import type { Assessment } from '../wall/assessment';
import { convertSdToMu } from '../wall/layerFigures';
import type { Layer, Wall } from '../wall/types';
import { describeFraming } from './describeLayerFigures';
import { EMPTY_CELL } from './formatFigures';
import type { Table, TableRow } from './types';

const OWN_FIGURE_MARK = '*';
const QUANTITIES = ['thickness', 'lambda', 'mu', 'resistance', 'sd'] as const;

type LayerQuantity = (typeof QUANTITIES)[number];

/** In US units, λ, μ and sd appear as their reciprocals, which have other names. */
function getColumnLabel(quantity: LayerQuantity, { t, unitSystem }: Localizer): string {
  return t(`report.layers.${unitSystem}.${quantity}`);
}

function getFigures(
  layer: WallLayer,
  kind: WallKind,
  isCounted: boolean,
): Partial<Record<LayerQuantity, number>> {
  return {
    thickness: layer.thicknessMm,
    ...(layer.kind === 'solid' && { lambda: layer.lambda, mu: convertSdToMu(layer.sdM, layer.thicknessMm) }),
    ...(isCounted && layer.kind !== 'sheet' && { resistance: getLayerResistance(layer, kind) }),
    ...(isCounted && { sd: getLayerSd(layer) }),
  };
}

/** The figures that the user entered. The strength of a retarder that a fix added is the app's own. */
function findOwnQuantities(layer: Layer, resolved: WallLayer, isCustomMaterial: boolean): LayerQuantity[] {
  if (resolved.kind === 'sheet') {
    return isCustomMaterial || (layer.sdOverride !== undefined && !layer.fixType) ? ['sd'] : [];
  }
  const quantities: LayerQuantity[] = [];
  if (isCustomMaterial || layer.lambdaOverride !== undefined) {
    quantities.push('lambda');
  }
  if (layer.sdOverride !== undefined) {
    quantities.push('sd');
  } else if (isCustomMaterial || layer.muOverride !== undefined) {
    quantities.push('mu');
  }
  return quantities;
}

function describeStuds({ framing }: Layer, localizer: Localizer): string[] {
  if (!framing) {
    return [];
  }
  const { t, formatQuantity } = localizer;
  const fraction = describeFraming(framing.areaFraction, localizer);
  if (!framing.dimensions) {
    return [fraction];
  }
  const width = formatQuantity('thickness', framing.dimensions.widthMm);
  const spacing = formatQuantity('thickness', framing.dimensions.spacingMm);
  return [t('report.layers.studs', { fraction, width, spacing })];
}

function createLayerRow(
  layer: Layer,
  layerIndex: number,
  { input, result }: Assessment,
  catalog: MaterialCatalog,
  localizer: Localizer,
): TableRow {
  const { t, unitSystem, formatQuantity, formatValue } = localizer;
  const resolved = input.layers[layerIndex];
  const material = getMaterial(catalog, layer.materialId);
  const isCounted = layerIndex < result.countedLayerCount;
  const figures = getFigures(resolved, input.kind, isCounted);
  // US sheets are sold by their thickness in mil.
  const hasMilRemark = unitSystem === 'us' && resolved.kind === 'sheet';
  const ownQuantities = findOwnQuantities(layer, resolved, !material.builtIn);
  return {
    label: `${formatValue('count', layerIndex + 1)}. ${getMaterialName(material, localizer.language)}`,
    cells: QUANTITIES.map(quantity => {
      const value = figures[quantity];
      const mark = ownQuantities.includes(quantity) ? OWN_FIGURE_MARK : '';
      return value === undefined ? EMPTY_CELL : formatValue(quantity, value) + mark;
    }),
    remarks: [
      ...(hasMilRemark ? [formatQuantity('sheetThickness', layer.thicknessMm)] : []),
      ...(resolved.framing ? describeStuds(layer, localizer) : []),
      ...(layer.fixType ? [t('report.layers.addedByFix')] : []),
      ...(isCounted ? [] : [t('report.layers.notCounted')]),
    ],
  };
}

/** One row for each layer, inside to outside, labelled "1. Plasterboard". */
export function createLayerTable(
  wall: Wall,
  assessment: Assessment,
  catalog: MaterialCatalog,
  localizer: Localizer,
): Table {
  const { t } = localizer;
  const rows = wall.layers.map((layer, index) =>
    createLayerRow(layer, index, assessment, catalog, localizer),
  );
  const hasOwnFigures = rows.some(row => row.cells.some(cell => cell.endsWith(OWN_FIGURE_MARK)));
  return {
    title: t('report.layers.title'),
    rowHeading: t('report.layers.layer'),
    columns: QUANTITIES.map(quantity => ({
      id: quantity,
      label: getColumnLabel(quantity, localizer),
      unit: localizer.getUnit(quantity),
    })),
    rows,
    footnotes: [
      hasOwnFigures
        ? t('report.layers.ownFigures', { mark: OWN_FIGURE_MARK })
        : t('report.layers.typicalFigures'),
      ...(assessment.input.layers.some(layer => layer.framing) ? [t('report.layers.framingNote')] : []),
      ...(assessment.result.countedLayerCount < rows.length ? [t('report.layers.notCountedNote')] : []),
    ],
  };
}
