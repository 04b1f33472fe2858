import type { CondensationZone, LayerPosition, WallLayer } from '../calculation';
import type { Localizer, TextSegment } from '../i18n/types';
import { getMaterial, getShortMaterialName } from '../material/catalog';
import type { MaterialCatalog } from '../material/types';
import { emphasiseText, fillTemplate, getPlainText } from './segments';

type NameOptions = { isEmphasised?: boolean };

/**
 * A material's name for use inside a sentence. Quotation marks spare it from declension; a simple built-in
 * name needs none in English or where emphasis sets it off.
 */
export function formatInlineName(
  materialId: string,
  catalog: MaterialCatalog,
  localizer: Localizer,
  { isEmphasised = false }: NameOptions = {},
): string {
  const material = getMaterial(catalog, materialId);
  const name = getShortMaterialName(material, localizer.language);
  const isSimple = material.builtIn && !name.includes(',');
  if (isSimple && localizer.language === 'en') {
    return name.replace(/^[A-Z](?=[a-z])/, initial => initial.toLowerCase());
  }
  return isSimple && isEmphasised ? name : localizer.t('verdict.quoted', { name });
}

export function listLayerNames(
  layers: WallLayer[],
  catalog: MaterialCatalog,
  localizer: Localizer,
  options?: NameOptions,
): string[] {
  return layers.map(layer => formatInlineName(layer.materialId, catalog, localizer, options));
}

/** Adds the layer's number where another layer has the same name. */
export function formatLayerName(names: string[], layerIndex: number, { t }: Localizer): string {
  const name = names[layerIndex];
  const isUnique = names.indexOf(name) === names.lastIndexOf(name);
  return isUnique ? name : t('verdict.numbered', { name, number: layerIndex + 1 });
}

/** How many boundaries lie between two layers with these names, in either order. */
function countBoundaries(names: string[], first: string, second: string): number {
  return names.filter((name, index) => {
    const nextName = names[index + 1];
    return (name === first && nextName === second) || (name === second && nextName === first);
  }).length;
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
    const isAmbiguous = countBoundaries(names, inner, outer) > 1;
    return fillTemplate(t('verdict.position.between'), {
      inner: emphasiseText(isAmbiguous ? formatLayerName(names, innerLayerIndex, localizer) : inner),
      outer: emphasiseText(isAmbiguous ? formatLayerName(names, outerLayerIndex, localizer) : outer),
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
