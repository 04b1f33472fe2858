import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCustomMaterial, buildWall } from '../../../test/builders';
import { createDeferred } from '../../../test/createDeferred';
import { createPickedFile } from '../../../test/fixtures/pickedFile';
import { pressButton, readStoredWalls, renderApp } from '../../../test/renderApp';
import { createBackup } from '../../api/backup/createBackup';
import type { Services } from '../../api/services';
import type { Wall } from '../../api/wall/types';

const board = buildCustomMaterial();
const wall = buildWall({ name: 'Imported wall', layers: [[board.id, 60]] });
const ADD_LABEL = 'Add 1 wall and 1 own material';

function createFileText(walls: Wall[] = [wall]) {
  return createBackup({ walls, materials: [board] }, 'backup', new Date()).content;
}

function createPicker(text = createFileText()): Services['pickFile'] {
  return async () => createPickedFile(text);
}

async function chooseFile(pickFile = createPicker(), storedWalls: Wall[] = []) {
  const materials = storedWalls.length > 0 ? [board] : [];
  const app = await renderApp({ walls: storedWalls, materials, services: { pickFile } });
  await pressButton('Settings');
  await pressButton(/^Backup/);
  const button = await screen.findByRole('button', { name: 'Choose a file' });
  await act(async () => {
    fireEvent.press(button);
  });
  return app;
}

/** Chooses a file whose text arrives only when the test resolves `text`. */
async function chooseSlowFile() {
  const text = createDeferred<string>();
  const app = await chooseFile(async () => ({ ...createPickedFile(''), readText: () => text.promise }));
  return { ...app, text };
}

test('previews the file before anything is stored', async () => {
  const { repositories } = await chooseFile();
  expect(await screen.findByText('Imported wall')).toBeOnTheScreen();
  expect(await readStoredWalls(repositories)).toEqual([]);
});

test('shows progress while it checks the file', async () => {
  await chooseSlowFile();
  expect(screen.getByRole('progressbar', { name: 'Checking the file' })).toBeOnTheScreen();
});

test('returns to the list, which shows the added wall', async () => {
  await chooseFile();
  await pressButton(ADD_LABEL);
  expect(await screen.findByRole('button', { name: 'Options for Imported wall' })).toBeOnTheScreen();
});

test('lists an added material in My materials', async () => {
  await chooseFile();
  await pressButton(ADD_LABEL);
  await pressButton('Settings');
  await pressButton('My materials');
  expect(await screen.findByText(board.name)).toBeOnTheScreen();
});

test('previews a differing wall with a stored id as a copy', async () => {
  await chooseFile(createPicker(), [{ ...wall, kind: 'roof' }]);
  expect(await screen.findByText('Imported wall (2)')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'As a copy' })).toBeOnTheScreen();
});

test('offers nothing to add when everything is already stored', async () => {
  await chooseFile(createPicker(), [wall]);
  expect(await screen.findByText(/Everything in this file is already/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Add / })).toBeNull();
});

test('renders only the first rows of a large file', async () => {
  const walls = Array.from({ length: 200 }, (_, index) => ({ ...wall, id: `wall-${index}` }));
  await chooseFile(createPicker(createFileText(walls)));
  await screen.findByRole('button', { name: 'Add 200 walls and 1 own material' });
  expect(screen.getAllByText('Imported wall').length).toBeLessThan(50);
});

test.each([
  ['a foreign file', createPicker('{"name":"x"}'), /not a Dewline backup/],
  ['a truncated file', createPicker(createFileText().slice(0, 200)), /incomplete or damaged/],
  [
    'a value out of range',
    createPicker(createFileText([{ ...wall, room: { ...wall.room, tempC: 80 } }])),
    /Wall “Imported wall”, room temperature/,
  ],
  ['a failed picker', () => Promise.reject(new Error('No provider')), /file could not be read/],
])('names the cause of %s', async (_case, pickFile, expectedMessage) => {
  await chooseFile(pickFile);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('takes a cancelled picker as no error', async () => {
  await chooseFile(async () => null);
  expect(screen.queryByText('Nothing was imported')).toBeNull();
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('keeps the preview after a failed write, so that it can be retried', async () => {
  const { repositories } = await chooseFile();
  jest.spyOn(repositories, 'insertRecords').mockRejectedValueOnce(new Error('Disk full'));
  await pressButton(ADD_LABEL);
  await screen.findByText(/import could not be saved/);
  await pressButton('OK');
  await pressButton(ADD_LABEL);
  expect(await screen.findByText('Added 1 wall and 1 own material')).toBeOnTheScreen();
});

test('reports the import as done when only the list cannot be reloaded', async () => {
  const { repositories } = await chooseFile();
  await screen.findByText('Imported wall');
  jest.spyOn(repositories, 'listWalls').mockRejectedValueOnce(new Error('I/O error'));
  await pressButton(ADD_LABEL);
  expect(await screen.findByText(/^Added .* Restart Dewline/)).toBeOnTheScreen();
});

test('writes once on a double tap', async () => {
  const { repositories } = await chooseFile();
  const insertRecords = jest.spyOn(repositories, 'insertRecords');
  const button = await screen.findByRole('button', { name: ADD_LABEL });
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText(/^Added /);
  expect(insertRecords).toHaveBeenCalledTimes(1);
});

test('goes back from the preview to the backup screen', async () => {
  await chooseFile();
  await screen.findByText('Imported wall');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('stores nothing when the screen is left during the check', async () => {
  const { repositories, text } = await chooseSlowFile();
  await pressButton('Back');
  await act(async () => text.resolve(createFileText()));
  expect(screen.getByText('Language')).toBeOnTheScreen();
  expect(await readStoredWalls(repositories)).toEqual([]);
});

test('stays on the preview until a running write has finished', async () => {
  const { repositories } = await chooseFile();
  const write = createDeferred();
  jest.spyOn(repositories, 'insertRecords').mockReturnValue(write.promise);
  await pressButton(ADD_LABEL);
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Adding…' })).toBeOnTheScreen();
  await act(async () => write.resolve());
});
