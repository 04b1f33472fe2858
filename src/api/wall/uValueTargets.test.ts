import { buildWall } from '../../../test/builders';
import { createLocalizer } from '../i18n/createLocalizer';
import { getTargetUValue, listUValueReferences } from './uValueTargets';

test.each([
  ['germanyGeg', 0.24, 0.24],
  ['germanyBeg', 0.2, 0.14],
  ['austriaOib', 0.35, 0.2],
  ['romaniaRenovation', 0.33, 0.2],
  ['romaniaNew', 0.25, 0.15],
  ['englandPartL', 0.18, 0.15],
])(
  'reference %s is %d for a wall and %d for a roof',
  (referenceId, expectedWallUValue, expectedRoofUValue) => {
    const uValueTarget = { kind: 'reference', referenceId };
    expect(getTargetUValue(buildWall({ kind: 'wall', uValueTarget }))).toBe(expectedWallUValue);
    expect(getTargetUValue(buildWall({ kind: 'roof', uValueTarget }))).toBe(expectedRoofUValue);
  },
);

test.each([
  ['usZones4To8', 'wall', '0.045'],
  ['usZones4To8', 'roof', '0.024'],
  ['usZone3', 'wall', '0.060'],
  ['usZone3', 'roof', '0.026'],
])('reference %s for a %s reads %s in US units', (referenceId, kind, expected) => {
  const uValue = getTargetUValue(buildWall({ kind, uValueTarget: { kind: 'reference', referenceId } }));

  expect(createLocalizer('en', 'us').formatValue('uValue', uValue)).toBe(expected);
});

test('lists the references of the given country first', () => {
  expect(
    listUValueReferences('US')
      .map(({ id }) => id)
      .slice(0, 3),
  ).toEqual(['usZones4To8', 'usZone3', 'germanyGeg']);
});

test('returns a custom target', () => {
  expect(getTargetUValue(buildWall({ uValueTarget: { kind: 'custom', uValue: 0.17 } }))).toBe(0.17);
});

test.each([
  ['without a target', undefined],
  ['for an unknown reference', { kind: 'reference', referenceId: 'unknownId' }],
])('returns null %s', (_, uValueTarget) => {
  expect(getTargetUValue(buildWall({ uValueTarget }))).toBeNull();
});
