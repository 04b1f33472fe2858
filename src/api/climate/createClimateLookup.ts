import { getSum } from '../calculation/arrays';
import { MONTH_COUNT } from '../calculation/calendar';
import { type CellAddress, getCellAddress, getGridPosition, isInCoverage } from './grid';
import { isValidTile, readCell, type Tile } from './tile';
import type { Climate, ClimateLookup, Coordinates } from './types';

const LAPSE_RATE_K_PER_M = 0.0065;

/** Resolves to the unvalidated tile of a latitude band. */
type TileLoader = (bandIndex: number) => Promise<unknown>;

type Corner = CellAddress & { weight: number };
type WeightedCell = { cell: Climate; weight: number };

/** The one to four cells around `coordinates` whose bilinear weight is above 0. */
function getCorners(coordinates: Coordinates): Corner[] {
  const position = getGridPosition(coordinates);
  const rows = [Math.floor(position.row), Math.floor(position.row) + 1];
  const columns = [Math.floor(position.column), Math.floor(position.column) + 1];
  return rows
    .flatMap(row =>
      columns.map(column => ({
        ...getCellAddress({ row, column }),
        weight: (1 - Math.abs(position.row - row)) * (1 - Math.abs(position.column - column)),
      })),
    )
    .filter(corner => corner.weight > 0);
}

/** Resolves to null when the tile is missing or corrupt, which the lookup reports as "no climate". */
async function loadValidTile(loadTile: TileLoader, bandIndex: number): Promise<Tile | null> {
  try {
    const tile = await loadTile(bandIndex);
    return isValidTile(tile, bandIndex) ? tile : null;
  } catch {
    return null;
  }
}

/** The land cells among `corners`; null when one of their tiles is unusable. */
async function loadCells(loadTile: TileLoader, corners: Corner[]): Promise<WeightedCell[] | null> {
  const cells: WeightedCell[] = [];
  for (const bandIndex of new Set(corners.map(corner => corner.bandIndex))) {
    const tile = await loadValidTile(loadTile, bandIndex);
    if (!tile) {
      return null;
    }
    for (const { cellIndex, weight } of corners.filter(corner => corner.bandIndex === bandIndex)) {
      const cell = readCell(tile, cellIndex);
      if (cell) {
        cells.push({ cell, weight });
      }
    }
  }
  return cells;
}

/** Dividing by the total weight renormalises the weights where sea cells are absent. */
function getWeightedMean(cells: WeightedCell[], getValue: (cell: Climate) => number): number {
  const totalWeight = getSum(cells.map(({ weight }) => weight));
  return getSum(cells.map(({ cell, weight }) => weight * getValue(cell))) / totalWeight;
}

/** The elevation correction changes the temperature and keeps the relative humidity. */
function interpolateClimate(cells: WeightedCell[], requestedElevationM: number | undefined): Climate {
  const gridElevationM = getWeightedMean(cells, cell => cell.elevationM);
  const elevationM = requestedElevationM ?? gridElevationM;
  const correctionK = -LAPSE_RATE_K_PER_M * (elevationM - gridElevationM);
  return {
    elevationM,
    monthly: Array.from({ length: MONTH_COUNT }, (_, monthIndex) => ({
      month: monthIndex + 1,
      tempC: getWeightedMean(cells, cell => cell.monthly[monthIndex].tempC) + correctionK,
      rh: getWeightedMean(cells, cell => cell.monthly[monthIndex].rh),
    })),
  };
}

/** A lookup that loads the one or two tiles around each query and caches nothing. */
export function createClimateLookup(loadTile: TileLoader): ClimateLookup {
  return async query => {
    if (!isInCoverage(query)) {
      return null;
    }
    const cells = await loadCells(loadTile, getCorners(query));
    return cells && cells.length > 0 ? interpolateClimate(cells, query.elevationM) : null;
  };
}
