import { buildCustomMaterial, BUILT_IN_CATALOG } from '../../../test/builders';
import { getBuiltInMaterial } from './builtInMaterials';
import { createMaterialCatalog, getMaterial, getMaterialName, getShortMaterialName } from './catalog';

test('holds custom materials beside the built-in ones', () => {
  const material = buildCustomMaterial();
  const catalog = createMaterialCatalog([material]);
  expect(getMaterial(catalog, material.id)).toBe(material);
  expect(catalog.size).toBe(68);
});

test('names an unknown id in its error', () => {
  expect(() => getMaterial(BUILT_IN_CATALOG, 'unknown_id')).toThrow('unknown_id');
});

test('names a built-in material in the requested language', () => {
  expect(getMaterialName(getBuiltInMaterial('stone_wool'), 'de')).toBe('Mineralwolle (Steinwolle)');
});

test('drops the bracketed suffix from a short name', () => {
  expect(getShortMaterialName(getBuiltInMaterial('stone_wool'), 'en')).toBe('Mineral wool');
});

test('tells glass wool from stone wool by its English short name', () => {
  expect(getShortMaterialName(getBuiltInMaterial('glass_wool'), 'en')).toBe('Fiberglass');
});

test('never shortens the name of a custom material', () => {
  expect(getShortMaterialName(buildCustomMaterial({ name: 'Board (2026)' }), 'en')).toBe('Board (2026)');
});
