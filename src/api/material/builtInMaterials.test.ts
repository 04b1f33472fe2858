import { THICKNESS_LIMITS_MM } from '../wall/limits';
import { BUILT_IN_MATERIALS, getBuiltInMaterial } from './builtInMaterials';
import { MATERIAL_CATEGORIES } from './categories';

test('bundles 67 materials with distinct ids', () => {
  expect(new Set(BUILT_IN_MATERIALS.map(({ id }) => id)).size).toBe(67);
});

test('lists the materials in category order', () => {
  expect([...new Set(BUILT_IN_MATERIALS.map(({ category }) => category))]).toEqual(MATERIAL_CATEGORIES);
});

test('holds every property of a solid', () => {
  expect(getBuiltInMaterial('wood_fibre_board')).toEqual({
    id: 'wood_fibre_board',
    builtIn: true,
    names: { en: 'Wood-fibre insulation', de: 'Holzfaserdämmplatte', ro: 'Izolație din fibră de lemn' },
    category: 'insulation',
    kind: 'solid',
    lambda: 0.04,
    mu: 5,
    density: 160,
    defaultThicknessMm: 60,
    capillaryActive: true,
    woodBased: true,
  });
});

test('gives a sheet its sd', () => {
  expect(getBuiltInMaterial('polyethylene_sheet')).toMatchObject({ kind: 'sheet', sdM: 50 });
});

test('omits a density that the source leaves empty', () => {
  expect(getBuiltInMaterial('vapour_retarder')).not.toHaveProperty('density');
});

test('distinguishes ventilated from unventilated air', () => {
  expect(getBuiltInMaterial('air_ventilated').kind).toBe('ventilatedAir');
  expect(getBuiltInMaterial('air_unventilated').kind).toBe('air');
});

test('keeps every default thickness within the limits of its kind', () => {
  for (const { kind, defaultThicknessMm } of BUILT_IN_MATERIALS) {
    expect(defaultThicknessMm).toBeGreaterThanOrEqual(THICKNESS_LIMITS_MM[kind].min);
    expect(defaultThicknessMm).toBeLessThanOrEqual(THICKNESS_LIMITS_MM[kind].max);
  }
});

test('names an unknown id in its error', () => {
  expect(() => getBuiltInMaterial('unknown_id')).toThrow('unknown_id');
});
