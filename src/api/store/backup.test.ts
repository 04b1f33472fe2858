import { buildWall } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { createPickedFile } from '../../../test/fixtures/pickedFile';
import { createBackup } from '../backup/createBackup';
import { prepareFullBackup, prepareImport } from './backup';
import { editWall, openWall } from './editor';

const wall = buildWall({ templateId: 'oldBrick' });
const file = createPickedFile(createBackup({ walls: [wall], materials: [] }, 'backup', new Date()).content);
const UNWRITTEN_EDITS_ERROR = { problem: { cause: 'unwrittenEdits' } };

function createStoreWithPendingEdit() {
  const testStore = createTestStore();
  testStore.store.dispatch(openWall(wall));
  testStore.store.dispatch(editWall({ name: 'Edited wall' }));
  return testStore;
}

test('a backup holds an edit that was still pending', async () => {
  const { store } = createStoreWithPendingEdit();
  expect((await store.dispatch(prepareFullBackup())).file.content).toContain('Edited wall');
});

test('a backup is refused while an edit cannot be written', async () => {
  const { store, repositories } = createStoreWithPendingEdit();
  jest.spyOn(repositories, 'saveWall').mockRejectedValue(new Error('Disk full'));
  await expect(store.dispatch(prepareFullBackup())).rejects.toMatchObject(UNWRITTEN_EDITS_ERROR);
});

test('an import is planned against an edit that was still pending', async () => {
  const { store } = createStoreWithPendingEdit();
  expect((await store.dispatch(prepareImport(file, () => {}))).walls[0].action).toBe('copy');
});

test('an import is refused while an edit cannot be written', async () => {
  const { store, repositories } = createStoreWithPendingEdit();
  jest.spyOn(repositories, 'saveWall').mockRejectedValue(new Error('Disk full'));
  await expect(store.dispatch(prepareImport(file, () => {}))).rejects.toMatchObject(UNWRITTEN_EDITS_ERROR);
});
