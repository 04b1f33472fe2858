import { BUILT_IN_CATALOG, buildWall } from '../../../test/builders';
import { createLocalizer } from '../i18n/createLocalizer';
import { TEMPLATE_IDS } from '../wall/templates';
import { createComparison } from './createComparison';

const EXISTING = buildWall({ templateId: 'oldBrick' });
const PROPOSED = buildWall({ templateId: 'outsideInsulation' });

function compareWalls(...walls) {
  return createComparison(walls, BUILT_IN_CATALOG, createLocalizer('en', 'metric'));
}

function getCells(comparison, id) {
  return comparison.rows.find(row => row.id === id).cells;
}

function getValues(comparison, id) {
  return getCells(comparison, id).map(cell => cell.value);
}

function getRatings(comparison, id) {
  return getCells(comparison, id).map(cell => cell.rating);
}

test('has one cell for each wall', () => {
  expect(getValues(compareWalls(EXISTING, PROPOSED), 'uValue')).toEqual(['1.46', '0.24']);
});

test('gives the saving against the first wall', () => {
  expect(getCells(compareWalls(EXISTING, PROPOSED), 'saving')).toEqual([
    { value: '–' },
    { value: '103', detail: '84\u00a0%' },
  ]);
});

test('gives a negative saving for a wall that loses more heat', () => {
  expect(getValues(compareWalls(PROPOSED, EXISTING), 'saving')[1]).toBe('−103');
});

test.each(['metric', 'us'])(
  'gives the saving as the difference of the printed heat losses in %s units',
  unitSystem => {
    const variants = TEMPLATE_IDS.map(templateId => buildWall({ templateId }));
    const comparison = createComparison(
      [EXISTING, ...variants],
      BUILT_IN_CATALOG,
      createLocalizer('en', unitSystem),
    );
    const [existingLoss, ...losses] = getValues(comparison, 'heatLoss').map(Number);
    const savings = getValues(comparison, 'saving')
      .slice(1)
      .map(text => Number(text.replace('−', '-')));
    expect(savings).toEqual(losses.map(loss => expect.closeTo(existingLoss - loss)));
  },
);

test.each([
  ['climate', { cityId: 'de-munich' }],
  ['room temperature', { room: { ...PROPOSED.room, tempC: 16 } }],
])('gives no saving for a different %s', (_, overrides) => {
  const variant = buildWall({ templateId: 'outsideInsulation', ...overrides });
  expect(getCells(compareWalls(EXISTING, variant), 'saving')[1]).toEqual({
    value: '–',
    detail: 'conditions differ',
  });
});

test('rates a failing figure and the best figure', () => {
  expect(getRatings(compareWalls(EXISTING, PROPOSED), 'fRsi')).toEqual(['failing', 'best']);
});

test('rates no heat loss as the best when the climates differ', () => {
  const variant = buildWall({ templateId: 'roof', cityId: 'de-munich' });
  expect(getRatings(compareWalls(EXISTING, PROPOSED, variant), 'heatLoss')).not.toContain('best');
});

test('rates none of equal figures as the best', () => {
  expect(getRatings(compareWalls(PROPOSED, PROPOSED), 'uValue')).toEqual([undefined, undefined]);
});

test('leaves the cells of a wall without layers empty', () => {
  expect(getValues(compareWalls(EXISTING, buildWall()), 'verdict')).toEqual(['At risk', '–']);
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
