import type { Fix, WallLayer } from '../calculation';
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

function describeTitle(fix: Fix, catalog: MaterialCatalog, localizer: Localizer): string {
  const { t } = localizer;
  if (fix.type === 'vapourRetarder') {
    return t('verdict.fix.title.vapourRetarder', {
      strength: describeStrength(fix.sdRequiredM ?? 0, localizer),
    });
  }
  const side = fix.position === 'outside' ? 'outside' : 'inside';
  return t(`verdict.fix.title.${fix.type === 'insulation' ? side : fix.type}`, {
    material: formatInlineName(fix.materialId, catalog, localizer),
    thickness: localizer.formatQuantity('thickness', fix.thicknessRequiredMm ?? 0),
  });
}

/** The position of the proposed layers, by the wall's own layers next to them. */
function describeInsertion(fix: Fix, catalog: MaterialCatalog, localizer: Localizer): string {
  const { t } = localizer;
  const proposedFlags = fix.layers.map(isProposed);
  const names = listLayerNames(fix.layers, catalog, localizer);
  const [inner, outer] = [proposedFlags.indexOf(true) - 1, proposedFlags.lastIndexOf(true) + 1].map(index =>
    index in names ? formatLayerName(names, index, localizer) : undefined,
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

function describeDetail(fix: Fix, catalog: MaterialCatalog, localizer: Localizer): string {
  const { t } = localizer;
  if (fix.type === 'barrierRemoval' || fix.type === 'thinnerInsulation') {
    return t(`verdict.fix.${fix.type}`);
  }
  const position = describeInsertion(fix, catalog, localizer);
  const instruction = fix.type === 'vapourRetarder' ? t('verdict.fix.sealed', { position }) : position;
  const companions = describeCompanions(fix, catalog, localizer);
  const replacement = fix.replacesEarlierFix ? [t('verdict.fix.replaces')] : [];
  return [`${instruction}.`, ...companions, ...replacement, describeGoal(fix, localizer)].join(' ');
}

export function describeFix(fix: Fix, catalog: MaterialCatalog, localizer: Localizer): FixDescription {
  return { title: describeTitle(fix, catalog, localizer), detail: describeDetail(fix, catalog, localizer) };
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
