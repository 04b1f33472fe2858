import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildWall } from '../../../test/builders';
import { fillField, pressButton, readStoredWalls, renderEditor } from '../../../test/renderApp';

async function editRoomTemperature(text) {
  await pressButton(/^Room: /);
  await fillField('Temperature', text);
}

test('writes a pending edit as soon as the app goes to the background', async () => {
  const { repositories } = await renderEditor(buildWall({ templateId: 'oldBrick' }));
  await pressButton(/^Room: /);
  const temperatureField = await screen.findByLabelText('Temperature');
  const [, notifyAppState] = AppState.addEventListener.mock.calls.findLast(([type]) => type === 'change');

  // The autosave timer never fires, so only the change of state can write.
  jest.useFakeTimers();
  await act(async () => {
    temperatureField.props.onChangeText('18');
    notifyAppState('background');
  });
  jest.useRealTimers();

  expect((await readStoredWalls(repositories))[0].room.tempC).toBe(18);
});

test('recovers from an unexpected error with the last edit kept', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const subscribeToShortcuts = jest.fn(() => () => {});
  await renderEditor(buildWall({ templateId: 'oldBrick' }), { services: { subscribeToShortcuts } });
  await editRoomTemperature('18');

  subscribeToShortcuts.mockImplementationOnce(() => {
    throw new Error('Injected fault');
  });
  await pressButton('Done');
  await pressButton('Back to the walls');
  await pressButton(/^North wall/);

  expect(await screen.findByRole('button', { name: /^Room: Bedroom, 18\s°C/ })).toBeOnTheScreen();
  consoleError.mockRestore();
});
