import type { Search, Verdict } from '../calculation';
import { removeRoundingNoise } from '../calculation/numbers';
import type { MaterialCatalog } from '../material/types';
import { UNITS } from '../units/quantities';
import type { UnitSystem } from '../units/types';
import { getAssessment } from './assessment';
import { withLayerChanges } from './layerVariants';
import type { Wall } from './types';

/** In m or perms, from open to tight. 10, 1 and 0.1 perm are the limits of the US retarder classes. */
const COMMON_VALUES: Record<UnitSystem, number[]> = {
  metric: [0.5, 2, 5, 10, 20, 100],
  us: [10, 5, 1, 0.5, 0.1, 0.05],
};

/** sd values in m that are round in the user's units. */
export function listCommonSdValues(unitSystem: UnitSystem): number[] {
  return COMMON_VALUES[unitSystem].map(value => removeRoundingNoise(UNITS.sd[unitSystem].toSi(value)));
}

/** The wall's verdict with each of `sdValuesM` in layer `layerId`; undefined on a build-up problem. */
export function* searchSdVerdicts(
  wall: Wall,
  layerId: string,
  sdValuesM: number[],
  catalog: MaterialCatalog,
): Search<(Verdict | undefined)[]> {
  const verdicts: (Verdict | undefined)[] = [];
  for (const sdOverride of sdValuesM) {
    verdicts.push(getAssessment(withLayerChanges(wall, layerId, { sdOverride }), catalog)?.result.verdict);
    yield;
  }
  return verdicts;
}
