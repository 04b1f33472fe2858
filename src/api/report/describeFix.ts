import { type Fix, getLayerSd, isMembraneSheet, type WallLayer } from '../calculation';
import { getSum } from '../calculation/arrays';
import type { Localizer } from '../i18n/types';
import type { MaterialCatalog } from '../material/types';
import { formatSd } from './describeLayerFigures';
import { formatInlineName, formatLayerName, listLayerNames } from './describePosition';
import type { FixDescription } from './types';

/** The classes of the US building codes, with their highest permeance in perms. */
const US_RETARDER_CLASSES = [
  { name: 'I', maxPermeance: 0.1 },
  { name: 'II', maxPermeance: 1 },
  { name: 'III', maxPermeance: 10 },
];

function isProposed(layer: WallLayer): boolean {
  return layer.layerId === undefined && layer.fixType !== undefined;
}

/** "sd 2 m" or "1.7 perm (Class III)". */
function describeStrength(sdM: number, localizer: Localizer): string {
  const figure = formatSd(sdM, localizer);
  const retarderClass =
    localizer.unitSystem === 'us' &&
    US_RETARDER_CLASSES.find(({ maxPermeance }) => localizer.toDisplayValue('sd', sdM) <= maxPermeance);
  return retarderClass
    ? localizer.t('verdict.fix.retarderClass', { permeance: figure, retarderClass: retarderClass.name })
    : figure;
}

/** The wall's own sheets that a proposed retarder adds to: those before it or directly behind it. */
function listKeptSheets({ type, layers }: Fix): WallLayer[] {
  if (type !== 'vapourRetarder') {
    return [];
  }
  const retarderIndex = layers.findIndex(layer => isProposed(layer) && isMembraneSheet(layer));
  const substrateIndex = layers.findIndex((layer, index) => index > retarderIndex && !isMembraneSheet(layer));
  return layers
    .slice(0, substrateIndex === -1 ? layers.length : substrateIndex)
    .filter(layer => isMembraneSheet(layer) && !isProposed(layer));
}

/** A second sheet can be weaker than the first, so its title gives the strength of both together. */
function describeRetarderTitle(fix: Fix, localizer: Localizer): string {
  const keptSheets = listKeptSheets(fix);
  const totalSdM = (fix.sdRequiredM ?? 0) + getSum(keptSheets.map(getLayerSd));
  return keptSheets.length === 0
    ? localizer.t('verdict.fix.title.vapourRetarder', { strength: describeStrength(totalSdM, localizer) })
    : localizer.t('verdict.fix.title.secondRetarder', { strength: formatSd(totalSdM, localizer) });
}

function describeTitle(fix: Fix, catalog: MaterialCatalog, localizer: Localizer): string {
  const { t } = localizer;
  if (fix.type === 'vapourRetarder') {
    return describeRetarderTitle(fix, localizer);
  }
  const side = fix.position === 'outside' ? 'outside' : 'inside';
  return t(`verdict.fix.title.${fix.type === 'insulation' ? side : fix.type}`, {
    material: formatInlineName(fix.materialId, catalog, localizer, { isEmphasised: true }),
    thickness: localizer.formatQuantity('thickness', fix.thicknessRequiredMm ?? 0),
  });
}

/** The position of the proposed layers, by their neighbours' names and numbers in `currentLayers`. */
function describeInsertion(
  fix: Fix,
  currentLayers: WallLayer[],
  catalog: MaterialCatalog,
  localizer: Localizer,
): string {
  const { t } = localizer;
  const proposedFlags = fix.layers.map(isProposed);
  const names = listLayerNames(currentLayers, catalog, localizer);
  const neighbours: (WallLayer | undefined)[] = [
    fix.layers[proposedFlags.indexOf(true) - 1],
    fix.layers[proposedFlags.lastIndexOf(true) + 1],
  ];
  const [inner, outer] = neighbours.map(
    neighbour =>
      neighbour &&
      formatLayerName(
        names,
        currentLayers.findIndex(({ layerId }) => layerId === neighbour.layerId),
        localizer,
      ),
  );
  if (inner === undefined) {
    return outer === undefined
      ? t('verdict.fix.position.alone')
      : t('verdict.fix.position.roomSide', { outer });
  }
  if (outer === undefined) {
    return t('verdict.fix.position.outerSide', { inner });
  }
  return fix.type === 'vapourRetarder'
    ? t('verdict.fix.position.behind', { inner })
    : t('verdict.fix.position.between', { inner, outer });
}

/** The proposed layers other than the one in the title, such as a board over a retarder. */
function describeCompanions(fix: Fix, catalog: MaterialCatalog, localizer: Localizer): string[] {
  const names = fix.layers
    .filter(layer => isProposed(layer) && layer.materialId !== fix.materialId)
    .map(layer => {
      const figure =
        layer.kind === 'sheet'
          ? formatSd(layer.sdM, localizer)
          : localizer.formatQuantity('thickness', layer.thicknessMm);
      return `${formatInlineName(layer.materialId, catalog, localizer)} (${figure})`;
    });
  return names.length > 0
    ? [localizer.t('verdict.fix.alsoAdds', { layers: localizer.formatList(names) })]
    : [];
}

/** What a retarder does to the layers that are already there. */
function describeRetarderEffects(fix: Fix, catalog: MaterialCatalog, localizer: Localizer): string[] {
  const { t } = localizer;
  const effects: string[] = [];
  const keptNames = listLayerNames(listKeptSheets(fix), catalog, localizer);
  if (keptNames.length > 0) {
    const strength = formatSd(fix.sdRequiredM ?? 0, localizer);
    effects.push(t('verdict.fix.keepsSheets', { sheets: localizer.formatList(keptNames), strength }));
  }
  if (fix.blockedMaterialId !== undefined) {
    const material = formatInlineName(fix.blockedMaterialId, catalog, localizer);
    effects.push(t('verdict.fix.blocksDrying', { material }));
  }
  return effects;
}

function describeGoal(fix: Fix, { t, formatQuantity }: Localizer): string {
  switch (fix.goal) {
    case 'minimum':
      return t(fix.type === 'vapourRetarder' ? 'verdict.fix.goal.weakest' : 'verdict.fix.goal.thinnest');
    case 'safeVerdict':
      return t('verdict.fix.goal.safeVerdict');
    case 'lowUValue':
      return t('verdict.fix.goal.lowUValue', { uValue: formatQuantity('uValue', fix.result.uValue) });
  }
}

function describeDetail(
  fix: Fix,
  currentLayers: WallLayer[],
  catalog: MaterialCatalog,
  localizer: Localizer,
): string {
  const { t } = localizer;
  if (fix.type === 'barrierRemoval' || fix.type === 'thinnerInsulation') {
    return t(`verdict.fix.${fix.type}`);
  }
  const position = describeInsertion(fix, currentLayers, catalog, localizer);
  const instruction = fix.type === 'vapourRetarder' ? t('verdict.fix.sealed', { position }) : position;
  const companions = describeCompanions(fix, catalog, localizer);
  const effects = describeRetarderEffects(fix, catalog, localizer);
  const replacement = fix.replacesEarlierFix ? [t('verdict.fix.replaces')] : [];
  return [`${instruction}.`, ...companions, ...replacement, describeGoal(fix, localizer), ...effects].join(
    ' ',
  );
}

/** `currentLayers` is the build-up that `fix` was found for. */
export function describeFix(
  fix: Fix,
  currentLayers: WallLayer[],
  catalog: MaterialCatalog,
  localizer: Localizer,
): FixDescription {
  return {
    title: describeTitle(fix, catalog, localizer),
    detail: describeDetail(fix, currentLayers, catalog, localizer),
  };
}

/** "No simple fix found". `detail` names `maxPassingRh` (0 to 1), and is empty when that is null. */
export function describeMissingFix(maxPassingRh: number | null, localizer: Localizer): FixDescription {
  const { t, formatQuantity } = localizer;
  return {
    title: t('verdict.fix.none'),
    detail:
      maxPassingRh === null
        ? ''
        : t('verdict.fix.passesUpTo', { humidity: formatQuantity('percentage', maxPassingRh) }),
  };
}
