import type { CondensationZone, LayerPosition, WallLayer } from '../calculation';
import type { Localizer, TextSegment } from '../i18n/types';
import { getMaterial, getShortMaterialName } from '../material/catalog';
import type { MaterialCatalog } from '../material/types';
import { emphasiseText, fillTemplate, getPlainText } from './segments';

/**
 * A material's name for use inside a sentence. Quotation marks spare it from declension; only a simple
 * built-in English name reads well without them.
 */
export function formatInlineName(materialId: string, catalog: MaterialCatalog, localizer: Localizer): string {
  const material = getMaterial(catalog, materialId);
  const name = getShortMaterialName(material, localizer.language);
  if (localizer.language === 'en' && material.builtIn && !name.includes(',')) {
    return name.replace(/^[A-Z](?=[a-z])/, initial => initial.toLowerCase());
  }
  return localizer.t('verdict.quoted', { name });
}

export function listLayerNames(
  layers: WallLayer[],
  catalog: MaterialCatalog,
  localizer: Localizer,
): string[] {
  return layers.map(layer => formatInlineName(layer.materialId, catalog, localizer));
}

/** Adds the layer's number where another layer has the same name. */
export function formatLayerName(names: string[], layerIndex: number, { t }: Localizer): string {
  const name = names[layerIndex];
  const isUnique = names.indexOf(name) === names.lastIndexOf(name);
  return isUnique ? name : t('verdict.numbered', { name, number: layerIndex + 1 });
}

/** "between the mineral wool and the lime plaster" or "inside the aerated concrete". */
export function describePosition(
  { innerLayerIndex, outerLayerIndex }: LayerPosition,
  names: string[],
  localizer: Localizer,
): TextSegment[] {
  const { t } = localizer;
  const inner = names[innerLayerIndex];
  const outer = names[outerLayerIndex];
  if (inner !== outer) {
    return fillTemplate(t('verdict.position.between'), {
      inner: emphasiseText(inner),
      outer: emphasiseText(outer),
    });
  }
  const layer = emphasiseText(formatLayerName(names, innerLayerIndex, localizer));
  return fillTemplate(t('verdict.position.inside'), { layer });
}

/** Names up to two positions, the wettest first. Zones with the same description count as one. */
export function describeWetPositions(
  zones: CondensationZone[],
  names: string[],
  localizer: Localizer,
): TextSegment[] {
  const groups = new Map<string, { segments: TextSegment[]; waterGm2: number }>();
  for (const zone of zones) {
    const segments = describePosition(zone, names, localizer);
    const key = getPlainText(segments);
    groups.set(key, { segments, waterGm2: (groups.get(key)?.waterGm2 ?? 0) + zone.maxAccumGm2 });
  }
  const [first, second] = [...groups.values()].sort((a, b) => b.waterGm2 - a.waterGm2);
  if (groups.size === 1) {
    return first.segments;
  }
  return groups.size === 2
    ? fillTemplate(localizer.t('verdict.position.two'), { first: first.segments, second: second.segments })
    : fillTemplate(localizer.t('verdict.position.several'), { position: first.segments });
}
