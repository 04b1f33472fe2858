import { fireEvent, screen } from '@testing-library/react-native';
import { buildCustomMaterial, buildWall } from '../../../test/builders';
import { createDeferred } from '../../../test/createDeferred';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';

const SEARCH_LABEL = 'Search by name or place';

/** "Wall 0" is the oldest. */
function buildWalls(wallCount: number) {
  return Array.from({ length: wallCount }, (_, index) =>
    buildWall({ name: `Wall ${index}`, updatedAt: new Date(Date.UTC(2025, 0, 1 + index)).toISOString() }),
  );
}

describe('cards', () => {
  test('an empty list has one button for a new wall', async () => {
    await renderApp();
    expect(screen.getByText('No walls yet')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'New wall' })).toHaveLength(1);
  });

  test('a card gives verdict, U-value, place and date', async () => {
    await renderApp({ walls: [buildWall({ templateId: 'insideInsulation' })] });
    const name = 'North wall, Berlin, Today, At risk, U 0.33 W/m²K';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('a wall without layers says so', async () => {
    await renderApp({ walls: [buildWall()] });
    expect(screen.getByText('No layers yet')).toBeOnTheScreen();
  });

  test('a wall that cannot be assessed asks for a look at its layers', async () => {
    await renderApp({ walls: [buildWall({ layers: [['air_ventilated']] })] });
    expect(screen.getByText('Check the layers')).toBeOnTheScreen();
  });

  test('a name of 60 characters is not truncated', async () => {
    const name = 'W'.repeat(60);
    await renderApp({ walls: [buildWall({ name })] });
    expect(screen.getByText(name)).not.toHaveProp('numberOfLines');
  });

  test('only the newest of hundreds of walls are mounted', async () => {
    await renderApp({ walls: buildWalls(300) });
    expect(screen.getByText('Wall 299')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Wall \d+$/).length).toBeLessThan(30);
  });

  test.each([
    [1, 0],
    [2, 1],
  ])('%i walls give %i compare buttons', async (wallCount, expectedCount) => {
    await renderApp({ walls: buildWalls(wallCount) });
    expect(screen.queryAllByRole('button', { name: 'Compare walls' })).toHaveLength(expectedCount);
  });
});

describe('search', () => {
  test('a short list has no search field', async () => {
    await renderApp({ walls: buildWalls(7) });
    expect(screen.queryByLabelText(SEARCH_LABEL)).toBeNull();
  });

  test('finds a wall that is not loaded yet', async () => {
    const oldestWall = buildWall({ name: 'Cellar', updatedAt: '2020-01-01T00:00:00.000Z' });
    await renderApp({ walls: [oldestWall, ...buildWalls(250)] });
    await fillField(SEARCH_LABEL, 'cellar');
    expect(await screen.findByText('Cellar')).toBeOnTheScreen();
  });

  test('finds a wall by its place, without diacritics', async () => {
    await renderApp({ walls: [buildWall({ name: 'Cabin', cityId: 'ro-brasov' }), ...buildWalls(8)] });
    await fillField(SEARCH_LABEL, 'brasov');
    expect(screen.getByText('Cabin')).toBeOnTheScreen();
    expect(screen.queryByText('Wall 7')).toBeNull();
  });

  test('reports no match only after the last page', async () => {
    await renderApp({ walls: buildWalls(40) });
    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), 'attic');
    expect(screen.getByText('Searching older walls')).toBeOnTheScreen();
    expect(screen.queryByText('No matching walls')).toBeNull();
    expect(await screen.findByText('No matching walls')).toBeOnTheScreen();
  });

  test('shows the loaded matches while it searches the older walls', async () => {
    const { repositories } = await renderApp({ walls: buildWalls(40) });
    jest.spyOn(repositories, 'listWalls').mockReturnValue(createDeferred().promise);
    await fillField(SEARCH_LABEL, 'Wall 15');
    expect(await screen.findByText('Wall 15')).toBeOnTheScreen();
    expect(screen.getByText('Searching older walls')).toBeOnTheScreen();
  });

  test('a page that fails to load can be retried', async () => {
    const { repositories } = await renderApp({ walls: buildWalls(40) });
    jest.spyOn(repositories, 'listWalls').mockRejectedValueOnce(new Error('disk I/O error'));
    await fillField(SEARCH_LABEL, 'Wall 0');
    await screen.findByText(/could not be loaded/);
    await pressButton('Try again');
    expect(await screen.findByText('Wall 0')).toBeOnTheScreen();
  });
});

describe('unreadable data', () => {
  test('an unreadable wall is reported and hides no other wall', async () => {
    const { driver, restartApp } = await renderApp({ walls: buildWalls(2) });
    await driver.executeBatch([{ sql: "UPDATE walls SET name = '' WHERE name = 'Wall 1'" }]);
    await restartApp();
    expect(screen.getByText(/^1 wall could not be read.*Nothing was deleted/)).toBeOnTheScreen();
    expect(screen.getByText('Wall 0')).toBeOnTheScreen();
  });

  test('a first page of unreadable walls does not hide the next page', async () => {
    const { driver, restartApp } = await renderApp({ walls: buildWalls(31) });
    await driver.executeBatch([{ sql: "UPDATE walls SET name = '' WHERE name != 'Wall 0'" }]);
    await restartApp();
    expect(await screen.findByText('Wall 0')).toBeOnTheScreen();
  });

  test('an unreadable material is reported', async () => {
    const { driver, restartApp } = await renderApp({ materials: [buildCustomMaterial()] });
    await driver.executeBatch([{ sql: "UPDATE custom_materials SET name = ''" }]);
    await restartApp();
    expect(screen.getByText(/^1 of your materials could not be read/)).toBeOnTheScreen();
  });

  test('unreadable settings are reported', async () => {
    await renderApp({ services: { keyValueStore: { getItem: async () => '{', setItem: async () => {} } } });
    expect(screen.getByText(/^Some settings could not be read/)).toBeOnTheScreen();
  });
});
