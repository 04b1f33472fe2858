import { buildWall } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { MAX_LAYER_COUNT } from '../calculation';
import type { Wall } from '../wall/types';
import { flushEdits, openWall, selectCanUndo, selectEditedWall } from './editor';
import { deleteLayer, duplicateLayer, moveLayer } from './layerList';
import type { AppThunk } from './types';

const WALL = buildWall({
  layers: [['lime_plaster'], ['solid_brick'], ['eps', 100, { fixType: 'insulation' }]],
});
const [PLASTER, BRICK, EPS] = WALL.layers;

async function applyEdit(edit: AppThunk, wall: Wall = WALL) {
  const { store } = createTestStore();
  store.dispatch(openWall(wall));
  store.dispatch(edit);
  await store.dispatch(flushEdits());
  return { layers: selectEditedWall(store.getState()).layers, canUndo: selectCanUndo(store.getState()) };
}

test('moves a layer outwards', async () => {
  expect((await applyEdit(moveLayer(PLASTER.id, 2))).layers).toEqual([BRICK, EPS, PLASTER]);
});

test('moves a layer inwards', async () => {
  expect((await applyEdit(moveLayer(EPS.id, 1))).layers).toEqual([PLASTER, EPS, BRICK]);
});

test('adds no undo step for a layer dropped at its own index', async () => {
  expect((await applyEdit(moveLayer(BRICK.id, 1))).canUndo).toBe(false);
});

test('inserts a duplicate with a new id outside its original', async () => {
  const { layers } = await applyEdit(duplicateLayer(BRICK.id));
  expect(layers).toEqual([PLASTER, BRICK, { ...BRICK, id: expect.not.stringContaining(BRICK.id) }, EPS]);
});

test('does not mark a duplicate as added by a fix', async () => {
  expect((await applyEdit(duplicateLayer(EPS.id))).layers[3].fixType).toBeUndefined();
});

test('does not duplicate beyond MAX_LAYER_COUNT', async () => {
  const wall = buildWall({ layers: Array(MAX_LAYER_COUNT).fill(['lime_plaster']) });
  expect((await applyEdit(duplicateLayer(wall.layers[0].id), wall)).layers).toEqual(wall.layers);
});

test('deletes a layer', async () => {
  expect((await applyEdit(deleteLayer(BRICK.id))).layers).toEqual([PLASTER, EPS]);
});
