import { buildWall } from '../../../test/builders';
import { getTargetUValue } from './uValueTargets';

test.each([
  ['germanyGeg', 0.24, 0.24],
  ['germanyBeg', 0.2, 0.14],
  ['austriaOib', 0.35, 0.2],
  ['romaniaRenovation', 0.33, 0.2],
  ['romaniaNew', 0.25, 0.15],
  ['englandPartL', 0.18, 0.15],
  ['usZones4To8', 0.26, 0.14],
  ['usZone3', 0.34, 0.15],
])(
  'reference %s is %d for a wall and %d for a roof',
  (referenceId, expectedWallUValue, expectedRoofUValue) => {
    const uValueTarget = { kind: 'reference', referenceId };
    expect(getTargetUValue(buildWall({ kind: 'wall', uValueTarget }))).toBe(expectedWallUValue);
    expect(getTargetUValue(buildWall({ kind: 'roof', uValueTarget }))).toBe(expectedRoofUValue);
  },
);

test('returns a custom target', () => {
  expect(getTargetUValue(buildWall({ uValueTarget: { kind: 'custom', uValue: 0.17 } }))).toBe(0.17);
});

test.each([
  ['without a target', undefined],
  ['for an unknown reference', { kind: 'reference', referenceId: 'unknownId' }],
])('returns null %s', (_, uValueTarget) => {
  expect(getTargetUValue(buildWall({ uValueTarget }))).toBeNull();
});
