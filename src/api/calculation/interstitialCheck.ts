import type { BuildUp } from './buildUp';
import { getLimitKind, listInterfaces, WATER_LIMITS_GM2 } from './condensationInterfaces';
import { simulateMesh, type Simulation } from './glaser';
import type { MonthConditions } from './indoorClimate';
import { applyNightSkyCooling, createBuildUpMesh } from './mesh';
import { findSummerMould } from './summerMould';
import type { Result } from './types';

export type InterstitialCheck = Pick<
  Result,
  'summerMould' | 'condensationInterfaces' | 'maxAccumGm2' | 'limitKind' | 'limitGm2'
> & { simulation: Simulation };

/** Summer mould and condensation inside the build-up. */
export function checkInterstitialMoisture(
  buildUp: BuildUp,
  conditions: MonthConditions[],
): InterstitialCheck {
  const { layers } = buildUp;
  const mesh = createBuildUpMesh(buildUp);
  const months = applyNightSkyCooling(buildUp, conditions);
  const simulation = simulateMesh(mesh, months);
  const condensationInterfaces = listInterfaces(mesh, layers, simulation.wetNodes);
  const limitKind = getLimitKind(layers, condensationInterfaces);
  return {
    summerMould: findSummerMould(mesh, layers, months),
    simulation,
    condensationInterfaces,
    maxAccumGm2: Math.max(...simulation.accumGm2),
    limitKind,
    limitGm2: WATER_LIMITS_GM2[limitKind],
  };
}
