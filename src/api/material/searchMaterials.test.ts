import { buildCustomMaterial } from '../../../test/builders';
import { BUILT_IN_MATERIALS } from './builtInMaterials';
import { searchMaterials } from './searchMaterials';
import { MATERIAL_SYNONYMS } from './synonyms';

test.each([
  ['BCA', 'aerated_concrete'],
  ['drywall', 'gypsum_board'],
  ['Rigips', 'gypsum_board'],
  ['rock wool', 'stone_wool'],
  ['wool rock', 'stone_wool'],
  ['fiberglass', 'glass_wool'],
  ['R-21', 'glass_wool'],
  ['R21', 'glass_wool'],
  ['2x6', 'glass_wool'],
  ['stud', 'glass_wool'],
  ['Styropor', 'eps'],
  ['EPS', 'eps'],
  ['caramida plina', 'solid_brick'],
  ['holzfaserdaemm', 'wood_fibre_board'],
  ['vapor barrier', 'polyethylene_sheet'],
  ['concrete', 'reinforced_concrete'],
])('ranks first for %j the material %s', (query, expectedId) => {
  expect(searchMaterials(BUILT_IN_MATERIALS, query)[0].id).toBe(expectedId);
});

test('matches every material of a category by its name', () => {
  expect(searchMaterials(BUILT_IN_MATERIALS, 'Mauerwerk')).toEqual(
    BUILT_IN_MATERIALS.filter(({ category }) => category === 'masonry'),
  );
});

test('matches a custom material by its name', () => {
  const material = buildCustomMaterial({ name: 'Klimatherm 031' });
  expect(searchMaterials([...BUILT_IN_MATERIALS, material], '031')).toEqual([material]);
});

test('returns nothing without a match', () => {
  expect(searchMaterials(BUILT_IN_MATERIALS, 'xyzzy')).toEqual([]);
});

test('lists synonyms only for existing materials', () => {
  expect(BUILT_IN_MATERIALS.map(({ id }) => id)).toEqual(
    expect.arrayContaining(Object.keys(MATERIAL_SYNONYMS)),
  );
});
