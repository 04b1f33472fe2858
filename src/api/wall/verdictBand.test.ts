import { BUILT_IN_CATALOG, buildWall } from '../../../test/builders';
import { runSearch, type Verdict } from '../calculation';
import { createLocalizer } from '../i18n/createLocalizer';
import type { UnitSystem } from '../units/types';
import { getAssessment } from './assessment';
import { isEqualExcept, withLayerChanges } from './layerVariants';
import { listThicknessStops } from './thicknessScale';
import { describeVerdictBand, searchVerdictBand } from './verdictBand';

const WALL = buildWall({
  layers: [
    ['gypsum_board'],
    ['vapour_retarder', 0.2, { sdOverride: 2 }],
    ['stone_wool', 80],
    ['solid_brick'],
  ],
});
const WOOL_ID = WALL.layers[2].id;

function describeRanges(ranges: [Verdict, number, number][], unitSystem: UnitSystem = 'metric') {
  const band = ranges.map(([verdict, fromMm, toMm]) => ({ verdict, fromMm, toMm }));
  return describeVerdictBand(band, createLocalizer('en', unitSystem)).replace(/\s/g, ' ');
}

test.each(['metric', 'us'] as const)(
  'the wall has the verdict of a %s range at both its ends',
  unitSystem => {
    const stopsMm = listThicknessStops('solid', unitSystem);
    const band = runSearch(searchVerdictBand(WALL, WOOL_ID, stopsMm, BUILT_IN_CATALOG));

    expect(band.length).toBeGreaterThan(2);
    for (const { verdict, fromMm, toMm } of band) {
      for (const thicknessMm of [fromMm, toMm]) {
        const wall = withLayerChanges(WALL, WOOL_ID, { thicknessMm });
        expect(getAssessment(wall, BUILT_IN_CATALOG)?.result.verdict).toBe(verdict);
      }
    }
  },
);

describe('describeVerdictBand', () => {
  test('merges Safe and Acceptable, and names the Safe part', () => {
    expect(
      describeRanges([
        ['AtRisk', 1, 9],
        ['Safe', 10, 20],
        ['Acceptable', 25, 175],
        ['AtRisk', 180, 200],
      ]),
    ).toBe('Acceptable or better from 10 to 175 mm. Safe from 10 to 20 mm.');
  });

  test('lists several ranges, and does not present the end of the scale as a limit', () => {
    expect(
      describeRanges([
        ['Acceptable', 1, 1],
        ['AtRisk', 2, 95],
        ['Acceptable', 100, 200],
      ]),
    ).toBe('Acceptable or better at 1 mm and from 100 to at least 200 mm.');
  });

  test('says that a single passing thickness has no margin', () => {
    expect(
      describeRanges([
        ['AtRisk', 1, 9],
        ['Acceptable', 10, 10],
        ['AtRisk', 11, 200],
      ]),
    ).toBe('Passes only at 10 mm, with no margin.');
  });

  test('does not name a single Safe thickness within a passing range', () => {
    expect(
      describeRanges([
        ['AtRisk', 1, 7],
        ['Safe', 8, 8],
        ['Acceptable', 9, 20],
        ['AtRisk', 25, 200],
      ]),
    ).toBe('Acceptable or better from 8 to 20 mm.');
  });

  test('says when no thickness passes', () => {
    expect(describeRanges([['AtRisk', 1, 200]])).toBe('At risk at every thickness from 1 to 200 mm.');
  });

  test('states eighths of an inch unrounded', () => {
    expect(
      describeRanges(
        [
          ['Safe', 3.175, 15.875],
          ['AtRisk', 19.05, 203.2],
        ],
        'us',
      ),
    ).toBe('Safe from 0.125 to 0.625 in.');
  });
});

describe('isEqualExcept', () => {
  test('ignores the named property of the named layer', () => {
    const editedWall = withLayerChanges(WALL, WOOL_ID, { thicknessMm: 120 });
    expect(isEqualExcept(WALL, editedWall, WOOL_ID, 'thicknessMm')).toBe(true);
  });

  test('does not ignore that property of another layer', () => {
    const editedWall = withLayerChanges(WALL, WALL.layers[0].id, { thicknessMm: 25 });
    expect(isEqualExcept(WALL, editedWall, WOOL_ID, 'thicknessMm')).toBe(false);
  });
});
