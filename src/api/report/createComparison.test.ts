import { BUILT_IN_CATALOG, buildWall } from '../../../test/builders';
import { createLocalizer } from '../i18n/createLocalizer';
import { createComparison } from './createComparison';

const EXISTING = buildWall({ templateId: 'oldBrick' });
const PROPOSED = buildWall({ templateId: 'outsideInsulation' });

function compareWalls(...walls) {
  return createComparison(walls, BUILT_IN_CATALOG, createLocalizer('en', 'metric'));
}

function getCells(comparison, id) {
  return comparison.rows.find(row => row.id === id).cells;
}

test('has one cell for each wall', () => {
  expect(getCells(compareWalls(EXISTING, PROPOSED), 'uValue')).toEqual(['1.46', '0.24']);
});

test('gives the saving against the first wall', () => {
  expect(getCells(compareWalls(EXISTING, PROPOSED), 'saving')).toEqual(['–', '103 (84\u00a0%)']);
});

test('gives a negative saving for a wall that loses more heat', () => {
  expect(getCells(compareWalls(PROPOSED, EXISTING), 'saving')[1]).toMatch(/^−103 /);
});

test('leaves the cells of a wall without layers empty', () => {
  expect(getCells(compareWalls(EXISTING, buildWall()), 'verdict')).toEqual(['At risk', '–']);
});

test('has no notice when climate and room agree', () => {
  expect(compareWalls(EXISTING, PROPOSED).notices).toEqual([]);
});

test.each([
  ['location', { cityId: 'de-munich' }, /^The climates differ: Berlin .* and Munich/],
  [
    'climate override',
    { climateOverride: buildWall({ cityId: 'de-munich' }).location.monthly },
    /entered figures/,
  ],
  [
    'room',
    { room: { typeId: 'bathroom', tempC: 22, isTempEntered: false } },
    /^The rooms differ: Bedroom .* Bathroom/,
  ],
])('points out a different %s', (_, overrides, expected) => {
  const variant = buildWall({ templateId: 'oldBrick', ...overrides });
  expect(compareWalls(EXISTING, variant).notices).toEqual([expect.stringMatching(expected)]);
});

test('names a climate that two walls share once', () => {
  const [notice] = compareWalls(EXISTING, PROPOSED, buildWall({ cityId: 'de-munich' })).notices;
  expect(notice).toMatch(/^The climates differ: Berlin \([^)]+\) and Munich \([^)]+\)\./);
});

test('tells two entered climates of one place apart by their walls', () => {
  const walls = [
    buildWall({ name: 'Mild', climateOverride: buildWall({ cityId: 'de-munich' }).location.monthly }),
    buildWall({ name: 'Cold', climateOverride: buildWall({ cityId: 'fi-helsinki' }).location.monthly }),
  ];
  expect(compareWalls(...walls).notices[0]).toContain(
    'Berlin (entered figures) for “Mild” and Berlin (entered figures) for “Cold”',
  );
});
