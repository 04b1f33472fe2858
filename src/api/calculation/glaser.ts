import { findMaxIndex, getSum } from './arrays';
import { DAYS_IN_MONTH, MONTH_COUNT } from './calendar';
import { createMesh, type Mesh, type MeshInput } from './mesh';
import type { BoundaryConditions } from './types';
import { findHull, getCondensationRate, getPressureLimits, hasCondensation } from './vapourProfile';

const SECONDS_PER_DAY = 86_400;
const OCTOBER_INDEX = 9;
/** A remainder that grows by less than this in a year does not build up. */
const MIN_YEARLY_GAIN_GM2 = 1;

/** Twelve simulated months. All arrays are January first and describe the end of the month. */
type MoistureYear = {
  /** By month, then by node. Empty for a build-up without condensation. */
  waterGm2: number[][];
  accumGm2: number[];
  /** Net change in each month. */
  condensateGm2: number[];
};

type Simulation = MoistureYear & {
  startMonth: number | null;
  driesOut: boolean;
  yearlyGainGm2: number;
};

function createZeros(length: number): number[] {
  return new Array<number>(length).fill(0);
}

/**
 * The stored water by node after `durationS`. The period is split wherever a plane dries, since the fluxes
 * change there. Drying only lowers the profile, so each hull is a subset of the one before and the loop ends.
 */
function simulateMonth(
  mesh: Mesh,
  conditions: BoundaryConditions,
  startGm2: number[],
  durationS: number,
): number[] {
  const limitsPa = getPressureLimits(mesh, conditions);
  const waterGm2 = startGm2.slice();
  let candidateNodes = mesh.nodes;
  let remainingS = durationS;
  while (remainingS > 0) {
    const hull = findHull(mesh, limitsPa, waterGm2, candidateNodes);
    const { nodes } = hull;
    let stepS = remainingS;
    let driedNode = -1;
    for (let index = 1; index < nodes.length - 1; index++) {
      const rate = getCondensationRate(hull, index);
      if (waterGm2[nodes[index]] + rate * stepS < 0) {
        driedNode = nodes[index];
        stepS = waterGm2[driedNode] / -rate;
      }
    }
    for (let index = 1; index < nodes.length - 1; index++) {
      const node = nodes[index];
      waterGm2[node] =
        node === driedNode ? 0 : Math.max(0, waterGm2[node] + getCondensationRate(hull, index) * stepS);
    }
    candidateNodes = nodes.filter(node => node !== driedNode);
    remainingS -= stepS;
  }
  return waterGm2;
}

/** The first month of the condensation season that holds or follows the coldest month. */
function findStartIndex(months: BoundaryConditions[], isCondensing: boolean[]): number {
  if (!isCondensing.includes(false)) {
    return OCTOBER_INDEX;
  }
  let index = findMaxIndex(months.map(month => -month.outdoorTempC));
  while (!isCondensing[index]) {
    index = (index + 1) % MONTH_COUNT;
  }
  while (isCondensing[getPreviousIndex(index)]) {
    index = getPreviousIndex(index);
  }
  return index;
}

function getPreviousIndex(monthIndex: number): number {
  return (monthIndex + MONTH_COUNT - 1) % MONTH_COUNT;
}

/** The monthly Glaser method (EN ISO 13788). `months` is January first. */
export function simulateMesh(mesh: Mesh, months: BoundaryConditions[]): Simulation {
  const isCondensing = months.map(month => hasCondensation(mesh, month));
  if (!isCondensing.includes(true)) {
    const zeros = createZeros(MONTH_COUNT);
    return {
      waterGm2: [],
      accumGm2: zeros,
      condensateGm2: zeros,
      startMonth: null,
      driesOut: true,
      yearlyGainGm2: 0,
    };
  }
  const startIndex = findStartIndex(months, isCondensing);
  const endIndex = getPreviousIndex(startIndex);

  function simulateYear(startGm2: number[]): MoistureYear {
    const year: MoistureYear = {
      waterGm2: new Array<number[]>(MONTH_COUNT),
      accumGm2: createZeros(MONTH_COUNT),
      condensateGm2: createZeros(MONTH_COUNT),
    };
    let waterGm2 = startGm2;
    let totalGm2 = getSum(waterGm2);
    for (let offset = 0; offset < MONTH_COUNT; offset++) {
      const index = (startIndex + offset) % MONTH_COUNT;
      const previousTotalGm2 = totalGm2;
      if (totalGm2 > 0 || isCondensing[index]) {
        waterGm2 = simulateMonth(mesh, months[index], waterGm2, DAYS_IN_MONTH[index] * SECONDS_PER_DAY);
        totalGm2 = getSum(waterGm2);
      }
      year.waterGm2[index] = waterGm2;
      year.accumGm2[index] = totalGm2;
      year.condensateGm2[index] = totalGm2 - previousTotalGm2;
    }
    return year;
  }

  const startMonth = startIndex + 1;
  const firstYear = simulateYear(createZeros(mesh.nodes.length));
  if (firstYear.accumGm2[endIndex] === 0) {
    return { ...firstYear, startMonth, driesOut: true, yearlyGainGm2: 0 };
  }
  // A remainder can be a second season that dries later, so only growth in the next year counts.
  const secondYear = simulateYear(firstYear.waterGm2[endIndex]);
  const yearlyGainGm2 = secondYear.accumGm2[endIndex] - firstYear.accumGm2[endIndex];
  return yearlyGainGm2 < MIN_YEARLY_GAIN_GM2
    ? { ...secondYear, startMonth, driesOut: true, yearlyGainGm2: 0 }
    : { ...firstYear, startMonth, driesOut: false, yearlyGainGm2 };
}

/** `simulateMesh` for layers given as resistance and sd, as published reference cases state them. */
export function simulateCondensation(input: MeshInput & { months: BoundaryConditions[] }): Simulation {
  return simulateMesh(createMesh(input), input.months);
}
