import type { Coordinates } from './types';

const COVERAGE = { minLat: 24, maxLat: 72, minLon: -170, maxLon: 45 };
const CELL_SIZE_DEGREES = 0.25;
/** The centre of the cell in row 0, column 0. The grid extends one cell beyond the coverage on each side. */
const ORIGIN: Coordinates = { lat: 23.875, lon: -170.125 };
const COLUMN_COUNT = 862;
const ROWS_PER_BAND = 4;

/** Rows count northwards and columns eastwards. Both are integers at a cell centre. */
type GridPosition = { row: number; column: number };

/** The latitude band that holds a cell, and the cell's row-major index in that band. */
export type CellAddress = { bandIndex: number; cellIndex: number };

export function isInCoverage({ lat, lon }: Coordinates): boolean {
  return lat >= COVERAGE.minLat && lat <= COVERAGE.maxLat && lon >= COVERAGE.minLon && lon <= COVERAGE.maxLon;
}

export function getGridPosition({ lat, lon }: Coordinates): GridPosition {
  return { row: (lat - ORIGIN.lat) / CELL_SIZE_DEGREES, column: (lon - ORIGIN.lon) / CELL_SIZE_DEGREES };
}

export function getCellAddress({ row, column }: GridPosition): CellAddress {
  return {
    bandIndex: Math.floor(row / ROWS_PER_BAND),
    cellIndex: (row % ROWS_PER_BAND) * COLUMN_COUNT + column,
  };
}
