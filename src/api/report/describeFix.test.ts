import { BUILT_IN_CATALOG, buildInput } from '../../../test/builders';
import { findFixes } from '../calculation';
import { createLocalizer } from '../i18n/createLocalizer';
import { describeFix, describeMissingFix } from './describeFix';

const english = createLocalizer('en', 'metric');

function describeFixes(options, localizer = english) {
  const input = buildInput(options);
  return findFixes(input).map(fix => {
    const { title, detail } = describeFix(fix, input.layers, BUILT_IN_CATALOG, localizer);
    return `${title} | ${detail}`.replace(/\u00a0/g, ' ');
  });
}

test('names a retarder’s strength, position and goal', () => {
  expect(describeFixes({ templateId: 'insideInsulation' }).slice(0, 2)).toEqual([
    'Add a vapour retarder, sd 2 m | Behind the plasterboard, sealed at every joint. The least resistance that is enough.',
    'Add a vapour retarder, sd 10 m | Behind the plasterboard, sealed at every joint. Strong enough for no condensation at all.',
  ]);
});

test.each([
  [0.5, '7 perm (Class III)'],
  [5, '0.7 perm (Class II)'],
  [50, '0.07 perm (Class I)'],
])('names the US class of a retarder with sd %p m', (sdRequiredM, expected) => {
  const input = buildInput({ templateId: 'insideInsulation' });
  const [fix] = findFixes(input);
  const { title } = describeFix(
    { ...fix, sdRequiredM },
    input.layers,
    BUILT_IN_CATALOG,
    createLocalizer('en', 'us'),
  );
  expect(title.replace(/\u00a0/g, ' ')).toContain(expected);
});

test('names the further layers that a fix adds', () => {
  expect(describeFixes({ templateId: 'oldBrick' })[0]).toContain('Also adds adhesive and base coat (5 mm).');
});

test('names the U-value that the thicker insulation reaches', () => {
  expect(describeFixes({ templateId: 'oldBrick' })[1]).toMatch(/Brings the U-value down to 0\.2\d W\/m²K\.$/);
});

test('numbers a neighbouring layer whose material occurs twice', () => {
  const layers = [
    ['osb', 18],
    ['stone_wool', 200],
    ['osb', 18],
  ];
  expect(describeFixes({ layers })[0]).toContain('Behind the OSB (layer 1)');
});

test('numbers a neighbouring layer as it stands before the fix', () => {
  const layers = [
    ['stone_wool', 60],
    ['osb', 15],
    ['stone_wool', 60],
    ['reinforced_concrete', 150],
  ];
  expect(describeFixes({ layers })[0]).toContain('On the room side of the mineral wool (layer 1)');
});

test('gives the total strength of a retarder that adds to a facing', () => {
  const layers = [
    ['gypsum_board'],
    ['kraft_paper', 0.2, { sdOverride: 1.2 }],
    ['stone_wool', 80],
    ['solid_brick', 380],
  ];
  expect(describeFixes({ layers })[0]).toMatch(
    /^Add a second retarder, for sd 1\.7 m in total \| .* has sd 0\.5 m and adds to the kraft facing, which must stay/,
  );
});

test('says that a retarder stops a capillary-active board from drying', () => {
  const layers = [
    ['calcium_silicate', 50],
    ['solid_brick', 380],
  ];
  expect(describeFixes({ layers }).at(-1)).toContain(
    'It stops the calcium silicate board from drying towards the room.',
  );
});

test('names the barrier to remove', () => {
  const studs = { framing: { areaFraction: 0.23, lambda: 0.13 } };
  const layers = [['gypsum_board'], ['polyethylene_sheet'], ['glass_wool', 140, studs], ['osb', 11]];
  expect(describeFixes({ cityId: 'us-miami', layers })[0]).toMatch(/^Remove the polyethylene sheet \|/);
});

test('names the thickness of a thinner board', () => {
  const layers = [['calcium_silicate', 120], ['lime_plaster'], ['solid_brick', 510]];
  expect(describeFixes({ cityId: 'fr-nantes', layers })[0]).toMatch(
    /^Reduce the calcium silicate board to \d+ mm/,
  );
});

test('names the highest passing humidity when there is no fix', () => {
  expect(describeMissingFix(0.45, english).detail).toContain('45\u00a0%');
});
