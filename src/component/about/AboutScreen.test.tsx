import { screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { pressButton, renderApp } from '../../../test/renderApp';

beforeEach(async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('About Dewline');
});

test('shows the version of package.json', async () => {
  expect(await screen.findByText(`Version ${version}`)).toBeOnTheScreen();
});

test('says that the method is no formal proof', async () => {
  expect(await screen.findByText(/formal proof under building law/)).toBeOnTheScreen();
});

test('says that the translations are model-labelled', async () => {
  await pressButton('Typical values and translations');
  expect(screen.getByText(/model-labelled/)).toBeOnTheScreen();
});

test.each(['GeoNames', 'Deutscher Wetterdienst'])('credits %s, as its licence requires', async source => {
  await pressButton('Data sources');
  expect(screen.getByText(new RegExp(source))).toBeOnTheScreen();
});

test('shows the licence text of a chosen entry', async () => {
  await pressButton('Licences');
  await pressButton(/^Inter,/);
  expect(screen.getByText(/The Inter Project Authors/)).toBeOnTheScreen();
});
