import { buildWall } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { openWall, selectEditedWall } from './editor';
import { openVariant } from './variants';
import { selectWallById, selectWalls } from './walls';

function openUnsavedWall() {
  const context = createTestStore();
  const wall = buildWall({ templateId: 'oldBrick' });
  context.store.dispatch(openWall(wall));
  return { ...context, wall };
}

test('stores both the original and its variant', async () => {
  const { store, listStoredNames } = openUnsavedWall();
  expect(await store.dispatch(openVariant('Variant'))).toBe(true);
  expect((await listStoredNames()).sort()).toEqual(['North wall', 'Variant']);
});

test('opens the variant before the writes finish', async () => {
  const { store } = openUnsavedWall();
  const write = store.dispatch(openVariant('Variant'));
  expect(selectEditedWall(store.getState()).name).toBe('Variant');
  await write;
});

test('applies the changes to the variant only', async () => {
  const { store, wall } = openUnsavedWall();
  await store.dispatch(openVariant('Variant', { kind: 'roof' }));
  expect(selectEditedWall(store.getState()).kind).toBe('roof');
  expect(selectWallById(store.getState(), wall.id)).toEqual(wall);
});

test('gives new ids to layers that the changes take from the original', async () => {
  const { store, wall } = openUnsavedWall();
  await store.dispatch(openVariant('Variant', { layers: [wall.layers[0]] }));
  expect(selectEditedWall(store.getState()).layers[0].id).not.toBe(wall.layers[0].id);
});

test('keeps both walls in memory when the writes fail', async () => {
  const { store, repositories } = openUnsavedWall();
  jest.spyOn(repositories, 'saveWall').mockRejectedValue(new Error('disk full'));
  expect(await store.dispatch(openVariant('Variant'))).toBe(false);
  expect(selectWalls(store.getState())).toHaveLength(2);
});
