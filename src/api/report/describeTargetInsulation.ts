import type { TargetInsulation, WallLayer } from '../calculation';
import type { Localizer } from '../i18n/types';
import type { MaterialCatalog } from '../material/types';
import { describeFix } from './describeFix';
import { formatInlineName } from './describePosition';
import type { FixDescription } from './types';

/** The change that reaches a U-value target, in the words of a fix. */
export function describeTargetInsulation(
  insulation: Extract<TargetInsulation, { status: 'found' }>,
  currentLayers: WallLayer[],
  catalog: MaterialCatalog,
  localizer: Localizer,
): FixDescription {
  const { t, formatQuantity } = localizer;
  const { change, materialId, thicknessMm, addedThicknessMm, isFramed, replacesEarlierFix, layers, result } =
    insulation;
  if (change === 'thicken') {
    return {
      title: t('result.target.thicken', {
        material: formatInlineName(materialId, catalog, localizer, { isEmphasised: true }),
        thickness: formatQuantity('thickness', thicknessMm),
      }),
      detail: t(isFramed ? 'result.target.addedFramedThickness' : 'result.target.addedThickness', {
        thickness: formatQuantity('thickness', addedThicknessMm),
      }),
    };
  }
  return describeFix(
    {
      type: 'insulation',
      position: 'outside',
      goal: 'lowUValue',
      replacesEarlierFix,
      thicknessRequiredMm: thicknessMm,
      materialId,
      layers,
      result,
    },
    currentLayers,
    catalog,
    localizer,
  );
}
