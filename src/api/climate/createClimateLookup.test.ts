import { TILE_IMPORTS } from '../../../assets/climate';
import { createClimateLookup } from './createClimateLookup';

const BERLIN = { lat: 52.52, lon: 13.41 };

async function loadBundledTile(bandIndex) {
  return (await TILE_IMPORTS[bandIndex]()).default;
}

test.each([
  ['one tile within a band', BERLIN, [28]],
  ['two tiles between bands', { lat: 45.75, lon: 24.15 }, [21, 22]],
  ['no tile outside the coverage', { lat: -33, lon: 151 }, []],
])('loads %s', async (_, query, expectedBandIndices) => {
  const loadTile = jest.fn(loadBundledTile);
  await createClimateLookup(loadTile)(query);
  expect(loadTile.mock.calls.flat()).toEqual(expectedBandIndices);
});

test.each([
  ['undefined', () => undefined],
  ['null', () => null],
  ['without records', ({ checksum }) => ({ checksum })],
  ['truncated', tile => ({ ...tile, records: tile.records.slice(0, -40) })],
  ['changed in one character', tile => ({ ...tile, records: tile.records.replace('a', 'b') })],
  ['from another band', () => loadBundledTile(27)],
])('returns null when the tile is %s', async (_, corruptTile) => {
  const getClimate = createClimateLookup(async bandIndex => corruptTile(await loadBundledTile(bandIndex)));
  expect(await getClimate(BERLIN)).toBeNull();
});

test('returns null when one of two tiles is missing', async () => {
  const getClimate = createClimateLookup(async bandIndex =>
    bandIndex === 21 ? loadBundledTile(21) : undefined,
  );
  expect(await getClimate({ lat: 45.75, lon: 24.15 })).toBeNull();
});

test('loads a tile again after a failed load', async () => {
  const getClimate = createClimateLookup(
    jest.fn(loadBundledTile).mockRejectedValueOnce(new Error('Load failed')),
  );
  expect(await getClimate(BERLIN)).toBeNull();
  expect(await getClimate(BERLIN)).not.toBeNull();
});
