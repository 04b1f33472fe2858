import { screen } from '@testing-library/react-native';
import { pressButton, readStoredWalls, renderApp } from '../../../test/renderApp';

async function renderTemplates() {
  const app = await renderApp();
  await pressButton('New wall');
  return app;
}

test('offers seven templates and a blank wall', async () => {
  await renderTemplates();
  expect(screen.getAllByRole('button', { name: /^(?!Back$)./ })).toHaveLength(8);
});

test('gives a verdict on the second tap', async () => {
  await renderTemplates();
  await pressButton(/^Inside insulation/);
  expect(await screen.findByRole('button', { name: /^Result: At risk/ })).toBeOnTheScreen();
});

test('opens the roof template as a roof', async () => {
  await renderTemplates();
  await pressButton(/^Roof/);
  expect(await screen.findByRole('radio', { name: 'Roof' })).toBeChecked();
});

test('opens the blank template without layers', async () => {
  await renderTemplates();
  await pressButton(/^Blank/);
  expect(await screen.findByText('No layers yet')).toBeOnTheScreen();
});

test('returns from the editor to the list, and discards a wall that was not edited', async () => {
  const { repositories } = await renderTemplates();
  await pressButton(/^Old brick wall/);
  await pressButton('Back');
  expect(await screen.findByText('No walls yet')).toBeOnTheScreen();
  expect(await readStoredWalls(repositories)).toEqual([]);
});
