import { buildWall } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import {
  editLayer,
  editWall,
  flushEdits,
  MAX_UNDO_STEP_COUNT,
  openWall,
  revertEdits,
  saveEditedWall,
  selectAssessment,
  selectCanRevert,
  selectCanUndo,
  selectEditedWall,
  undoEdit,
} from './editor';

function openEditor() {
  const { store, repositories, listStoredNames } = createTestStore();
  const wall = buildWall({ name: 'Opened', layers: [['solid_brick', 380]] });
  store.dispatch(openWall(wall));
  const getName = () => selectEditedWall(store.getState()).name;
  return { store, repositories, listStoredNames, wall, getName };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('recalculates the result after an edit', () => {
  const { store, wall } = openEditor();
  store.dispatch(editLayer(wall.layers[0].id, { thicknessMm: 240 }));
  expect(selectAssessment(store.getState()).result.uValue).toBeCloseTo(2.13, 2);
});

test('undoes one edit at a time', () => {
  const { store, getName } = openEditor();
  store.dispatch(editWall({ name: 'First' }));
  store.dispatch(editWall({ name: 'Second' }));
  store.dispatch(undoEdit());
  expect(getName()).toBe('First');
});

test('undoes consecutive edits with one undo key together', () => {
  const { store, getName } = openEditor();
  store.dispatch(editWall({ name: 'First' }, 'typing'));
  store.dispatch(editWall({ name: 'Second' }, 'typing'));
  store.dispatch(undoEdit());
  expect(getName()).toBe('Opened');
});

test('records no undo step for edits that return to their start', () => {
  const { store } = openEditor();
  store.dispatch(editWall({ name: 'First' }, 'typing'));
  store.dispatch(editWall({ name: 'Opened' }, 'typing'));
  expect(selectCanUndo(store.getState())).toBe(false);
});

test('bounds the undo history', () => {
  const { store } = openEditor();
  for (let index = 0; index < MAX_UNDO_STEP_COUNT + 20; index++) {
    store.dispatch(editWall({ name: `Edit ${index}` }));
  }
  expect(store.getState().editor.undoStack).toHaveLength(MAX_UNDO_STEP_COUNT);
});

test('reverts to the wall as it was opened', () => {
  const { store, getName } = openEditor();
  store.dispatch(editWall({ name: 'First' }));
  store.dispatch(editWall({ name: 'Second' }));
  store.dispatch(revertEdits());
  expect(getName()).toBe('Opened');
  expect(selectCanRevert(store.getState())).toBe(false);
});

test('undoes a revert', () => {
  const { store, getName } = openEditor();
  store.dispatch(editWall({ name: 'First' }));
  store.dispatch(revertEdits());
  store.dispatch(undoEdit());
  expect(getName()).toBe('First');
});

test('writes an edit without an explicit save', async () => {
  const { store, listStoredNames } = openEditor();
  store.dispatch(editWall({ name: 'First' }));
  await jest.runAllTimersAsync();
  expect(await listStoredNames()).toEqual(['First']);
});

test('does not store a new wall that is neither edited nor saved', async () => {
  const { store, listStoredNames } = openEditor();
  await store.dispatch(flushEdits());
  expect(await listStoredNames()).toEqual([]);
});

test('stores an unedited wall on an explicit save', async () => {
  const { store, listStoredNames } = openEditor();
  await store.dispatch(saveEditedWall());
  expect(await listStoredNames()).toEqual(['Opened']);
});

test('writes a pending edit when another wall is opened', async () => {
  const { store, listStoredNames } = openEditor();
  store.dispatch(editWall({ name: 'First' }));
  store.dispatch(openWall(buildWall()));
  await jest.runAllTimersAsync();
  expect(await listStoredNames()).toEqual(['First']);
});

test('writes a failed edit on retry, even after another wall was opened', async () => {
  const { store, repositories, listStoredNames } = openEditor();
  const saveWallSpy = jest.spyOn(repositories, 'saveWall').mockRejectedValue(new Error('disk full'));
  store.dispatch(editWall({ name: 'First' }));
  store.dispatch(openWall(buildWall()));
  await jest.runAllTimersAsync();
  expect(store.getState().walls.hasWriteError).toBe(true);

  saveWallSpy.mockRestore();
  await store.dispatch(flushEdits());
  expect(await listStoredNames()).toEqual(['First']);
  expect(store.getState().walls.hasWriteError).toBe(false);
});
