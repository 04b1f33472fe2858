import { TILE_IMPORTS } from '../../../assets/climate';
import { encodeTile, isValidTile, readCell } from './tile';

function buildCell(elevationM, tempC, rh) {
  return { elevationM, monthly: Array.from({ length: 12 }, (_, index) => ({ month: index + 1, tempC, rh })) };
}

const CELLS = new Map([
  [3447, buildCell(3528, -36.8, 1)],
  [0, buildCell(-369, 40.5, 0.02)],
  [900, buildCell(0, -0.1, 0.57)],
]);

test.each([...CELLS])('round-trips the cell at index %d', (cellIndex, expectedCell) => {
  expect(readCell(encodeTile(CELLS, 0), cellIndex)).toEqual(expectedCell);
});

test('returns null for a cell without a record', () => {
  expect(readCell(encodeTile(CELLS, 0), 901)).toBeNull();
});

test('refuses to encode an elevation that the record cannot hold', () => {
  expect(() => encodeTile(new Map([[0, buildCell(3596, 0, 0.5)]]), 0)).toThrow(RangeError);
});

test('bundles 80,103 records of 40 characters in valid tiles', async () => {
  const tiles = await Promise.all(TILE_IMPORTS.map(async importTile => (await importTile()).default));
  const validRecords = tiles.filter(isValidTile).map(({ records }) => records);
  expect(validRecords.join('').length).toBe(80103 * 40);
});
