import { buildWall } from '../../../test/builders';
import { MAX_LAYER_COUNT } from '../calculation';
import { CITIES } from '../climate/cities';
import { wallSchema } from './schema';

const wall = buildWall({ templateId: 'oldBrick' });
const arcticClimate = wall.location.monthly.map(month => ({ ...month, tempC: -69, rh: 0.02 }));
const framing = { areaFraction: 0.1, lambda: 0.13 };

test.each([
  ['no layers', buildWall()],
  ['a ventilated layer first', buildWall({ layers: [['air_ventilated'], ['softwood']] })],
  ['four framed layers', buildWall({ layers: Array(4).fill(['stone_wool', 60, { framing }]) })],
  ['a name of 60 emoji', { ...wall, name: '🏠'.repeat(60) }],
  [
    'a bundled climate beyond the typed limits',
    { ...wall, location: { ...wall.location, monthly: arcticClimate } },
  ],
  [
    'a bundled elevation beyond the typed limits',
    { ...wall, location: { ...wall.location, elevationM: -369 } },
  ],
])('accepts a wall with %s', (_case, validWall) => {
  expect(wallSchema.parse(validWall)).toEqual(validWall);
});

test('accepts a wall in every city', () => {
  expect(CITIES.filter(({ id }) => !wallSchema.safeParse(buildWall({ cityId: id })).success)).toEqual([]);
});

test.each([
  ['a blank name', { name: '  ' }],
  ['a name of 61 characters', { name: 'a'.repeat(61) }],
  ['too many layers', { layers: buildWall({ layers: Array(MAX_LAYER_COUNT + 1).fill(['eps']) }).layers }],
  ['a repeated layer id', { layers: [wall.layers[0], wall.layers[0]] }],
  ['a typed climate beyond its limits', { climateOverride: arcticClimate }],
  ['eleven months', { climateOverride: wall.location.monthly.slice(0, 11) }],
  ['months out of order', { climateOverride: [...wall.location.monthly].reverse() }],
  [
    'a typed elevation beyond its limits',
    { location: { ...wall.location, isElevationEntered: true, elevationM: -369 } },
  ],
])('rejects a wall with %s', (_case, overrides) => {
  expect(wallSchema.safeParse({ ...wall, ...overrides }).success).toBe(false);
});

test('removes the characters of a name that SQLite cannot return', () => {
  expect(wallSchema.parse({ ...wall, name: '\uFEFFNorth\0 🏠\uDFE0\uD83C' }).name).toBe('North 🏠');
});
