import { render, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { createInMemoryRepositories } from '../../../test/inMemoryRepositories';
import { pressButton, renderApp } from '../../../test/renderApp';
import { DatabaseLockedError, NewerDatabaseError } from '../../api/storage/errors';
import { App } from '../../App';

test('shows the splash while the database opens', async () => {
  const services = createTestServices(createInMemoryRepositories(), {
    openRepositories: () => new Promise(() => {}),
  });
  render(<App services={services} />);
  expect(await screen.findByRole('progressbar', { name: 'Opening Dewline' })).toBeOnTheScreen();
});

test.each([
  [new Error('disk I/O error'), 'Your walls could not be opened'],
  [new DatabaseLockedError(), 'Dewline is already open in another window'],
  [new NewerDatabaseError(), 'Update Dewline to open your walls'],
])('names the cause when opening the database rejects with %p', async (error, expectedTitle) => {
  await renderApp({ services: { openRepositories: () => Promise.reject(error) } });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('opens the list when a retry succeeds', async () => {
  const openRepositories = jest
    .fn()
    .mockRejectedValueOnce(new Error('disk I/O error'))
    .mockResolvedValue(createInMemoryRepositories());
  await renderApp({ services: { openRepositories } });
  await pressButton('Try again');
  expect(await screen.findByText('Walls')).toBeOnTheScreen();
});
