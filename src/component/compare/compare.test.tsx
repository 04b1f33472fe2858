import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildWall } from '../../../test/builders';
import { pressButton, renderApp } from '../../../test/renderApp';

const BRICK = buildWall({ name: 'Brick', templateId: 'oldBrick', createdAt: '2026-01-01T00:00:00.000Z' });
const EPS = buildWall({
  name: 'EPS',
  templateId: 'outsideInsulation',
  createdAt: '2026-01-02T00:00:00.000Z',
});
const TIMBER = buildWall({
  name: 'Timber',
  templateId: 'timberFrame',
  createdAt: '2026-01-03T00:00:00.000Z',
});
const BLANK = buildWall({ name: 'Blank' });

function getWallCheckbox(name) {
  return screen.getByRole('checkbox', { name: new RegExp(`^${name},`) });
}

async function chooseWalls(walls, names, options = {}) {
  await renderApp({ walls, ...options });
  await pressButton('Compare walls');
  names.forEach(name => fireEvent.press(getWallCheckbox(name)));
}

async function compareWalls(walls, options = {}) {
  await chooseWalls(
    walls,
    walls.map(wall => wall.name),
    options,
  );
  await pressButton(/^Compare (two|three) walls/);
}

async function openPickerFromMenu(walls) {
  await renderApp({ walls });
  await pressButton(`Options for ${walls[0].name}`);
  await pressButton('Compare');
}

describe('picker', () => {
  test('needs two walls', async () => {
    await chooseWalls([BRICK, EPS], ['Brick']);

    expect(screen.getByRole('button', { name: 'Choose one more' })).toBeDisabled();
  });

  test('takes no fourth wall', async () => {
    const roof = buildWall({ name: 'Roof', templateId: 'roof' });
    await chooseWalls([BRICK, EPS, TIMBER, roof], ['Brick', 'EPS', 'Timber']);

    expect(getWallCheckbox('Roof')).toBeDisabled();
  });

  test('does not offer a wall without a result', async () => {
    await chooseWalls([BRICK, BLANK], []);

    expect(getWallCheckbox('Blank')).toBeDisabled();
  });

  test('makes the next wall the existing one when the oldest is deselected', async () => {
    await chooseWalls([BRICK, EPS], ['Brick', 'EPS', 'Brick']);

    expect(screen.getByText('Existing: EPS')).toBeOnTheScreen();
  });

  test('starts with the wall whose menu opened it', async () => {
    await openPickerFromMenu([EPS, BRICK]);

    expect(getWallCheckbox('EPS')).toBeChecked();
  });

  test('takes the original as existing when its newer variant opened the picker', async () => {
    await openPickerFromMenu([EPS, BRICK]);
    fireEvent.press(getWallCheckbox('Brick'));

    expect(screen.getByText('Existing: Brick')).toBeOnTheScreen();
  });

  test('does not start with a wall without a result', async () => {
    await openPickerFromMenu([BLANK, BRICK]);

    expect(getWallCheckbox('Blank')).not.toBeChecked();
  });

  test('opens a variant of the only wall', async () => {
    await openPickerFromMenu([BRICK]);
    await pressButton('Duplicate as variant');

    expect(await screen.findByRole('button', { name: /Brick \(variant\)/ })).toBeOnTheScreen();
  });

  test('finds a wall beyond the first page', async () => {
    const newerWalls = Array.from({ length: 35 }, () => buildWall({ templateId: 'oldBrick' }));
    await chooseWalls([...newerWalls, { ...EPS, updatedAt: '2020-01-01T00:00:00.000Z' }], []);
    fireEvent.changeText(screen.getByLabelText('Search by name or place'), 'eps');

    expect(await screen.findByRole('checkbox', { name: /^EPS,/ })).toBeOnTheScreen();
  });
});

describe('comparison', () => {
  test('shows three walls oldest first', async () => {
    await compareWalls([EPS, TIMBER, BRICK]);

    expect(
      screen.getByLabelText('U-value W/m²K, Brick: 1.46, EPS: 0.24, Timber: 0.19 (best)'),
    ).toBeOnTheScreen();
  });

  test('stacks three walls at a width of 320, and names the role beside each figure', async () => {
    await compareWalls([BRICK, EPS, TIMBER], { windowWidth: 320 });

    expect(screen.getByLabelText(/^U-value/)).toHaveTextContent(/Existing1.46Proposal 10.24Proposal 20.19$/);
  });

  test.each([
    [390, [BRICK, EPS, TIMBER]],
    [320, [BRICK, EPS]],
  ])('keeps the columns at a width of %i when they fit', async (windowWidth, walls) => {
    await compareWalls(walls, { windowWidth });

    expect(within(screen.getByLabelText(/^U-value/)).queryByText('Existing')).toBeNull();
  });

  test('makes the chosen wall the existing one', async () => {
    await compareWalls([BRICK, EPS]);
    await pressButton('Change the existing wall');
    await pressButton('EPS, Proposed');

    expect(screen.getByLabelText(/^Saving .*, EPS: –, Brick: −\d+/)).toBeOnTheScreen();
  });

  test('gives the saving against the existing wall', async () => {
    await compareWalls([BRICK, EPS]);

    expect(screen.getByLabelText(/^Saving .*, Brick: –, EPS: \d+ \(84\s%\)/)).toBeOnTheScreen();
  });

  test.each([
    [
      'place',
      buildWall({ name: 'EPS', templateId: 'outsideInsulation', cityId: 'ro-brasov' }),
      /climates differ/,
    ],
    ['room', { ...EPS, room: { ...EPS.room, typeId: 'office' } }, /rooms differ/],
  ])('points out a differing %s', async (_, wall, notice) => {
    await compareWalls([BRICK, wall]);

    expect(screen.getByText(notice)).toBeOnTheScreen();
  });

  test('gives no notice for equal conditions', async () => {
    await compareWalls([BRICK, EPS]);

    expect(screen.queryByText('Not like for like')).toBeNull();
  });

  test('explains fRsi on demand', async () => {
    await compareWalls([BRICK, EPS]);
    await pressButton('Explain: fRsi');

    expect(screen.getByText(/^fRsi is how warm the inner surface stays/)).toBeOnTheScreen();
  });

  test('lists a wall’s layers on demand', async () => {
    await compareWalls([BRICK, EPS]);
    await pressButton(/^EPS, /);

    expect(screen.getByText('Expanded polystyrene')).toBeOnTheScreen();
  });
});
