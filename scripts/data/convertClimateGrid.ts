import { z } from 'zod';
import { MONTH_COUNT } from '../../src/api/calculation/calendar';
import { getCellAddress, getGridPosition } from '../../src/api/climate/grid';
import { encodeTile, type Tile } from '../../src/api/climate/tile';
import type { Climate } from '../../src/api/climate/types';
import { numberField, readCsv } from './readCsv';

const rowSchema = z.record(z.string(), numberField);

function convertRow(row: Record<string, number>): Climate {
  return {
    elevationM: row.elevation_m,
    monthly: Array.from({ length: MONTH_COUNT }, (_, monthIndex) => {
      const suffix = String(monthIndex + 1).padStart(2, '0');
      return { month: monthIndex + 1, tempC: row[`t${suffix}_c`], rh: row[`rh${suffix}_percent`] / 100 };
    }),
  };
}

/** Returns one tile for each latitude band, from south to north. */
export function convertClimateGrid(filePath: string): Tile[] {
  const bands: Map<number, Climate>[] = [];
  for (const row of readCsv(filePath, rowSchema)) {
    const position = getGridPosition({ lat: row.latitude, lon: row.longitude });
    if (!Number.isInteger(position.row) || !Number.isInteger(position.column)) {
      throw new Error(
        `${filePath}: latitude ${row.latitude}, longitude ${row.longitude} is not a cell centre`,
      );
    }
    const { bandIndex, cellIndex } = getCellAddress(position);
    bands[bandIndex] ??= new Map();
    bands[bandIndex].set(cellIndex, convertRow(row));
  }
  return Array.from(bands, (cells = new Map(), bandIndex) => encodeTile(cells, bandIndex));
}
