import { BUILT_IN_CATALOG, buildWall } from '../../../test/builders';
import { getLayerResistance, getLayerSd } from '../calculation';
import { resolveLayer } from '../wall/resolveWall';
import { getBuiltInMaterial } from './builtInMaterials';
import { createMaterialCatalog } from './catalog';
import { createMaterialFromLayer, type SolidOrSheet } from './materialFromLayer';
import { customMaterialSchema } from './schema';

describe.each([
  ['λ and μ overrides', 'stone_wool', 80, { lambdaOverride: 0.032, muOverride: 3 }],
  ['an sd override', 'osb', 15, { sdOverride: 2 }],
  ['an sd below that of still air', 'stone_wool', 100, { sdOverride: 0.01 }],
  ['an sd above the highest μ', 'bitumen_membrane', 1, { sdOverride: 1500 }],
  ['an sd override on a sheet', 'vapour_retarder', 0.2, { sdOverride: 20 }],
])('a layer with %s', (_description, materialId, thicknessMm, overrides) => {
  const [layer] = buildWall({ layers: [[materialId, thicknessMm, overrides]] }).layers;
  const source = getBuiltInMaterial(materialId) as SolidOrSheet;
  const { material, layerChanges } = createMaterialFromLayer(layer, source, 'Product');

  test('gives a material that can be stored', () => {
    expect(customMaterialSchema.safeParse(material).success).toBe(true);
  });

  test('keeps its resistance and sd with that material', () => {
    const before = resolveLayer(layer, BUILT_IN_CATALOG);
    const after = resolveLayer({ ...layer, ...layerChanges }, createMaterialCatalog([material]));
    expect(getLayerResistance(after, 'wall')).toBe(getLayerResistance(before, 'wall'));
    expect(getLayerSd(after)).toBeCloseTo(getLayerSd(before), 10);
  });
});
