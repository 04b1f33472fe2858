import { createZeros, findMaxIndex, getSum } from './arrays';
import { DAYS_IN_MONTH, MONTH_COUNT, MONTHS } from './calendar';
import { createMesh, type Mesh, type MeshInput } from './mesh';
import type { BoundaryConditions } from './types';
import {
  findHull,
  findVapourProfile,
  hasCondensation,
  listCondensationRates,
  type WetNode,
} from './vapourProfile';

const SECONDS_PER_DAY = 86_400;
const MONTH_INDICES = MONTHS.map(month => month - 1);
const OCTOBER_INDEX = 9;
/** A remainder that grows by less than this in a year does not build up. */
const MIN_YEARLY_GAIN_GM2 = 1;

/** Twelve simulated months. All arrays are January first and describe the end of the month. */
type MoistureYear = {
  /** By month, then from inside to outside. */
  wetNodes: WetNode[][];
  accumGm2: number[];
  /** Net change in each month. */
  condensateGm2: number[];
};

export type Simulation = MoistureYear & {
  startMonth: number | null;
  driesOut: boolean;
  yearlyGainGm2: number;
};

/**
 * The wet nodes after `durationS`. The period is split wherever a node dries, since the fluxes change there.
 * Drying only lowers the profile, so each hull is a subset of the one before and the loop ends.
 */
function simulateMonth(
  mesh: Mesh,
  conditions: BoundaryConditions,
  startNodes: WetNode[],
  durationS: number,
): WetNode[] {
  let profile = findVapourProfile(mesh, conditions, startNodes);
  let remainingS = durationS;
  while (remainingS > 0) {
    const rates = listCondensationRates(profile);
    const lastIndex = profile.length - 1;
    let stepS = remainingS;
    let driedIndex = -1;
    for (let index = 1; index < lastIndex; index++) {
      if (profile[index].waterGm2 + rates[index] * stepS < 0) {
        driedIndex = index;
        stepS = profile[index].waterGm2 / -rates[index];
      }
    }
    for (let index = 1; index < lastIndex; index++) {
      profile[index].waterGm2 = Math.max(0, profile[index].waterGm2 + rates[index] * stepS);
    }
    if (driedIndex !== -1) {
      profile.splice(driedIndex, 1);
      profile = findHull(profile);
    }
    remainingS -= stepS;
  }
  return profile.filter(vertex => vertex.waterGm2 > 0);
}

function getTotalWater(wetNodes: WetNode[]): number {
  return getSum(wetNodes.map(wetNode => wetNode.waterGm2));
}

/** The twelve month indices in calendar order from `startIndex`. */
function listMonthIndices(startIndex: number): number[] {
  return MONTH_INDICES.slice(startIndex).concat(MONTH_INDICES.slice(0, startIndex));
}

/** The first month of the condensation season that holds or follows the coldest month; null without one. */
function findStartIndex(mesh: Mesh, months: BoundaryConditions[]): number | null {
  const coldestIndex = findMaxIndex(months.map(month => -month.outdoorTempC));
  const condensingIndex = listMonthIndices(coldestIndex).find(index => hasCondensation(mesh, months[index]));
  if (condensingIndex === undefined) {
    return null;
  }
  const dryIndex = listMonthIndices(condensingIndex)
    .reverse()
    .find(index => !hasCondensation(mesh, months[index]));
  return dryIndex === undefined ? OCTOBER_INDEX : (dryIndex + 1) % MONTH_COUNT;
}

function createDryYear(): MoistureYear {
  return {
    wetNodes: new Array<WetNode[]>(MONTH_COUNT).fill([]),
    accumGm2: createZeros(MONTH_COUNT),
    condensateGm2: createZeros(MONTH_COUNT),
  };
}

function simulateYear(
  mesh: Mesh,
  months: BoundaryConditions[],
  startIndex: number,
  startNodes: WetNode[],
): MoistureYear {
  const year = createDryYear();
  let wetNodes = startNodes;
  let previousGm2 = getTotalWater(wetNodes);
  for (const index of listMonthIndices(startIndex)) {
    if (wetNodes.length > 0 || hasCondensation(mesh, months[index])) {
      wetNodes = simulateMonth(mesh, months[index], wetNodes, DAYS_IN_MONTH[index] * SECONDS_PER_DAY);
      const totalGm2 = getTotalWater(wetNodes);
      year.wetNodes[index] = wetNodes;
      year.accumGm2[index] = totalGm2;
      year.condensateGm2[index] = totalGm2 - previousGm2;
      previousGm2 = totalGm2;
    }
  }
  return year;
}

function createSimulation(year: MoistureYear, startMonth: number | null, yearlyGainGm2: number): Simulation {
  const { wetNodes, accumGm2, condensateGm2 } = year;
  return { wetNodes, accumGm2, condensateGm2, startMonth, driesOut: yearlyGainGm2 === 0, yearlyGainGm2 };
}

/** The monthly Glaser method (EN ISO 13788). `months` is January first. */
export function simulateMesh(mesh: Mesh, months: BoundaryConditions[]): Simulation {
  const startIndex = findStartIndex(mesh, months);
  if (startIndex === null) {
    return createSimulation(createDryYear(), null, 0);
  }
  const startMonth = startIndex + 1;
  const endIndex = (startIndex + MONTH_COUNT - 1) % MONTH_COUNT;
  const firstYear = simulateYear(mesh, months, startIndex, []);
  if (firstYear.accumGm2[endIndex] === 0) {
    return createSimulation(firstYear, startMonth, 0);
  }
  // A remainder can be a second season that dries later, so only growth in the next year counts.
  const secondYear = simulateYear(mesh, months, startIndex, firstYear.wetNodes[endIndex]);
  const yearlyGainGm2 = secondYear.accumGm2[endIndex] - firstYear.accumGm2[endIndex];
  return yearlyGainGm2 < MIN_YEARLY_GAIN_GM2
    ? createSimulation(secondYear, startMonth, 0)
    : createSimulation(firstYear, startMonth, yearlyGainGm2);
}

/** `simulateMesh` for layers given as resistance and sd, as published reference cases state them. */
export function simulateCondensation(input: MeshInput & { months: BoundaryConditions[] }): Simulation {
  return simulateMesh(createMesh(input), input.months);
}
