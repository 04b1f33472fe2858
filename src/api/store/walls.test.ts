import { buildWall } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import {
  deleteWall,
  loadFirstWallPage,
  loadNextWallPage,
  saveWall,
  selectWalls,
  WALL_PAGE_SIZE,
} from './walls';

async function loadStoreWithWalls(wallCount) {
  const testStore = createTestStore();
  const walls = Array.from({ length: wallCount }, () => buildWall({ updatedAt: '2026-01-01T00:00:00.000Z' }));
  await testStore.repositories.insertRecords({ walls, materials: [] });
  await testStore.store.dispatch(loadFirstWallPage());
  return { ...testStore, walls };
}

test('loads only the first page at start-up', async () => {
  const { store } = await loadStoreWithWalls(WALL_PAGE_SIZE + 5);
  expect(selectWalls(store.getState())).toHaveLength(WALL_PAGE_SIZE);
});

test('adds the remaining walls with the next page', async () => {
  const { store } = await loadStoreWithWalls(WALL_PAGE_SIZE + 5);
  await store.dispatch(loadNextWallPage());
  expect(selectWalls(store.getState())).toHaveLength(WALL_PAGE_SIZE + 5);
});

test('lists the most recently updated wall first', async () => {
  const { store, walls } = await loadStoreWithWalls(3);
  await store.dispatch(saveWall({ ...walls[1], updatedAt: '2026-02-01T00:00:00.000Z' }));
  expect(selectWalls(store.getState())[0].id).toBe(walls[1].id);
});

test('reports a failed write although an earlier write of the same wall succeeds', async () => {
  const { store, repositories, walls } = await loadStoreWithWalls(1);
  jest
    .spyOn(repositories, 'saveWall')
    .mockImplementation(async wall =>
      wall.name === 'Second' ? Promise.reject(new Error('disk full')) : undefined,
    );
  await Promise.all([
    store.dispatch(saveWall({ ...walls[0], name: 'First' })),
    store.dispatch(saveWall({ ...walls[0], name: 'Second' })),
  ]);
  expect(store.getState().walls.hasWriteError).toBe(true);
});

test('keeps a wall listed when its deletion fails', async () => {
  const { store, repositories, walls } = await loadStoreWithWalls(1);
  jest.spyOn(repositories, 'deleteWall').mockRejectedValue(new Error('disk I/O error'));
  await expect(store.dispatch(deleteWall(walls[0].id))).rejects.toThrow('disk I/O error');
  expect(selectWalls(store.getState())).toHaveLength(1);
});
