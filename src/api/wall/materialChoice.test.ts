import { BUILT_IN_CATALOG, buildWall } from '../../../test/builders';
import { runSearch } from '../calculation';
import { getBuiltInMaterial } from '../material/builtInMaterials';
import { applyMaterialChoice, isPositionCounted, searchMaterialPreviews } from './materialChoice';

const WALL = buildWall({ layers: [['gypsum_board'], ['solid_brick']] });
const NEW_SLOT = { layerId: 'new', layerIndex: 1 };
const EPS = getBuiltInMaterial('eps');

test('a new layer is inserted at the index of the slot', () => {
  const layers = applyMaterialChoice(WALL.layers, NEW_SLOT, EPS, BUILT_IN_CATALOG, 'metric');
  expect(layers.map(layer => layer.materialId)).toEqual(['gypsum_board', 'eps', 'solid_brick']);
});

test('a second choice for the same slot adds no second layer', () => {
  const layers = applyMaterialChoice(WALL.layers, NEW_SLOT, EPS, BUILT_IN_CATALOG, 'metric');
  expect(applyMaterialChoice(layers, NEW_SLOT, EPS, BUILT_IN_CATALOG, 'metric')).toEqual(layers);
});

test.each([
  ['a new layer', NEW_SLOT],
  ['a layer that changes its category', { layerId: WALL.layers[1].id, layerIndex: 1 }],
])('%s gets a round size in US units', (_description, slot) => {
  expect(applyMaterialChoice(WALL.layers, slot, EPS, BUILT_IN_CATALOG, 'us')[1].thicknessMm).toBe(101.6);
});

test('a preview has the U-value of the wall with that material', () => {
  const wall = buildWall({ layers: [['sandstone', 240]] });
  const slot = { layerId: wall.layers[0].id, layerIndex: 0 };
  const preview = runSearch(searchMaterialPreviews(wall, slot, BUILT_IN_CATALOG, 'metric')).get(
    'solid_brick',
  );
  expect(preview?.uValue).toBeCloseTo(1 / (0.13 + 0.24 / 0.8 + 0.04), 10);
});

test('only the ventilated air layer has no preview as the first layer', () => {
  const previews = runSearch(
    searchMaterialPreviews(WALL, { layerId: 'new', layerIndex: 0 }, BUILT_IN_CATALOG, 'metric'),
  );
  expect([...BUILT_IN_CATALOG.keys()].filter(id => !previews.has(id))).toEqual(['air_ventilated']);
});

test('positions outside a ventilated air layer are not counted', () => {
  const { layers } = buildWall({ layers: [['solid_brick'], ['air_ventilated']] });
  expect([0, 1, 2].map(index => isPositionCounted(layers, index, BUILT_IN_CATALOG))).toEqual([
    true,
    true,
    false,
  ]);
});
