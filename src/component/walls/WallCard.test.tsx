import { fireEvent, screen } from '@testing-library/react-native';
import { buildWall } from '../../../test/builders';
import { pressButton, readStoredWalls, renderApp } from '../../../test/renderApp';

const WALL = buildWall({ templateId: 'oldBrick' });

function getCard() {
  return screen.getByRole('button', { name: /^North wall, / });
}

async function chooseMenuItem(label: string) {
  const app = await renderApp({ walls: [WALL] });
  await pressButton('Options for North wall');
  await pressButton(label);
  return app;
}

test('a long press stores a copy', async () => {
  const { repositories } = await renderApp({ walls: [WALL] });
  fireEvent(getCard(), 'longPress');
  await screen.findByText('Added “North wall (copy)”');
  expect((await readStoredWalls(repositories)).map(wall => wall.name)).toEqual([
    'North wall (copy)',
    'North wall',
  ]);
});

test('a screen reader can duplicate a wall', async () => {
  await renderApp({ walls: [WALL] });
  fireEvent(getCard(), 'accessibilityAction', { nativeEvent: { actionName: 'Duplicate' } });
  expect(await screen.findByText('Added “North wall (copy)”')).toBeOnTheScreen();
});

test('a confirmed deletion removes the wall', async () => {
  const { repositories } = await chooseMenuItem('Delete');
  await pressButton('Delete wall');
  await screen.findByText('No walls yet');
  expect(await readStoredWalls(repositories)).toEqual([]);
});

test('a cancelled deletion keeps the wall', async () => {
  const { repositories } = await chooseMenuItem('Delete');
  await pressButton('Cancel');
  expect(await readStoredWalls(repositories)).toEqual([WALL]);
});

test('a failed deletion is reported and keeps the wall listed', async () => {
  const { repositories } = await chooseMenuItem('Delete');
  jest.spyOn(repositories, 'deleteWall').mockRejectedValue(new Error('disk I/O error'));
  await pressButton('Delete wall');
  expect(await screen.findByText(/could not be deleted/)).toBeOnTheScreen();
  expect(getCard()).toBeOnTheScreen();
});

test('compare opens the picker with the wall selected', async () => {
  await renderApp({ walls: [WALL, buildWall({ name: 'South wall', templateId: 'oldBrick' })] });
  await pressButton('Options for North wall');
  await pressButton('Compare');
  expect(await screen.findByRole('checkbox', { name: /North wall/ })).toBeChecked();
});

test('export says that the file holds coordinates before it shares', async () => {
  const { services } = await chooseMenuItem('Export this wall');
  expect(await screen.findByText(/coordinates/)).toBeOnTheScreen();
  expect(services.shareFile).not.toHaveBeenCalled();
});
