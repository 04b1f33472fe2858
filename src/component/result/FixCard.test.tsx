import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildWall } from '../../../test/builders';
import { pressButton, readStoredWalls } from '../../../test/renderApp';
import { findHeading, renderResult, waitForSearches } from '../../../test/renderResult';

const WALL = buildWall({ templateId: 'insideInsulation' });

async function tryAsVariant() {
  await pressButton(/^Try as a variant/);
  await screen.findByText(/You are now editing the variant/);
}

async function readLayerCounts(repositories) {
  const walls = await readStoredWalls(repositories);
  return Object.fromEntries(walls.map(({ name, layers }) => [name, layers.length]));
}

test('shows the first fix with its verified verdict and water', async () => {
  await renderResult(WALL);

  expect(await screen.findByText('Add a vapour retarder, sd 2 m')).toBeOnTheScreen();
  expect(screen.getByText('Acceptable')).toBeOnTheScreen();
  expect(screen.getByText('Up to 350 g/m² of water')).toBeOnTheScreen();
});

test('shows the other fixes on demand', async () => {
  await renderResult(WALL);
  await pressButton('2 more fixes');

  expect(screen.getAllByRole('button', { name: /^Apply/ })).toHaveLength(3);
});

test('shows the new verdict after Apply', async () => {
  await renderResult(WALL);
  await pressButton(/^Apply/);
  await screen.findByText('Change applied');

  expect(await findHeading('Acceptable')).toBeOnTheScreen();
});

test('undoes an applied fix from the toast', async () => {
  await renderResult(WALL);
  await pressButton(/^Apply/);
  await pressButton('Undo');
  await waitForSearches();

  expect(await findHeading('At risk')).toBeOnTheScreen();
});

test('a double tap on Apply is one undo step', async () => {
  await renderResult(WALL);
  const button = await screen.findByRole('button', { name: /^Apply/ });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await pressButton('Undo');
  await waitForSearches();

  expect(await findHeading('At risk')).toBeOnTheScreen();
});

test('a variant takes the fix and leaves the original unchanged', async () => {
  const { repositories } = await renderResult(WALL);
  await tryAsVariant();

  expect(await readLayerCounts(repositories)).toEqual({ 'North wall': 5, 'North wall (variant)': 6 });
});

test('a variant leads to the comparison with the original', async () => {
  await renderResult(WALL);
  await tryAsVariant();

  expect(await screen.findByLabelText('North wall: At risk')).toBeOnTheScreen();
  expect(screen.getByLabelText('North wall (variant): Acceptable')).toBeOnTheScreen();
});

describe('room air too damp', () => {
  const wall = buildWall({ templateId: 'outsideInsulation', room: { ...WALL.room, measuredRh: 0.86 } });

  test('has no simple fix, and names the humidity at which the wall passes', async () => {
    await renderResult(wall);

    expect(await findHeading('No simple fix found')).toBeOnTheScreen();
    expect(screen.getByText(/winter humidity stays at or below \d+ %/)).toBeOnTheScreen();
  });

  test('points to the room and not to the layers', async () => {
    await renderResult(wall);

    expect(await screen.findByText(/^No layer can solve this/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Change the room' })).toBeOnTheScreen();
  });
});
