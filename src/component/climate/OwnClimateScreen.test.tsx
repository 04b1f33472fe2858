import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildWall } from '../../../test/builders';
import { fillField, pressButton, readStoredWalls, renderEditor } from '../../../test/renderApp';

const PASTED_ROWS =
  '-4,5\t-2\t3\t9\t14\t17\t19\t18\t14\t9\t3\t-2\r\n88\t84\t76\t70\t70\t72\t71\t72\t76\t80\t86\t90\r\n';
const OWN_CLIMATE = Array.from({ length: 12 }, (_, index) => ({
  month: index + 1,
  tempC: index + 0.123456,
  rh: 0.8,
}));

async function openClimate(wallOptions = {}, options = {}) {
  const app = await renderEditor(buildWall({ templateId: 'oldBrick', ...wallOptions }), options);
  await pressButton(/^Place: /);
  return app;
}

test('uses a typed figure', async () => {
  await openClimate();
  await pressButton('Enter your own figures');
  await fillField('January, temperature', '−7,5');
  await pressButton('Use these figures');
  expect(await screen.findByLabelText(/^January: −7\.5\s°C/)).toBeOnTheScreen();
  expect(screen.getByText(/^Your own monthly/)).toBeOnTheScreen();
});

test('uses two rows pasted from a spreadsheet', async () => {
  await openClimate();
  await pressButton('Enter your own figures');
  await fillField('Paste from a spreadsheet', PASTED_ROWS);
  await pressButton('Use these figures');
  expect(await screen.findByLabelText(/^January: −4\.5\s°C, 88\s%/)).toBeOnTheScreen();
});

test('names the cause when the pasted text is no table', async () => {
  await openClimate();
  await pressButton('Enter your own figures');
  await fillField('Paste from a spreadsheet', '1 2 3');
  expect(await screen.findByRole('alert')).toHaveTextContent(/twelve/);
});

test('stays open while a figure is invalid', async () => {
  await openClimate();
  await pressButton('Enter your own figures');
  await fillField('March, humidity', '120');
  await pressButton('Use these figures');
  expect(await screen.findByText('Correct the marked figures first.')).toBeOnTheScreen();
  expect(screen.getByText(/^Out of range/)).toBeOnTheScreen();
});

test('keeps the stored value of a figure that was not retyped in US units', async () => {
  const { repositories } = await openClimate(
    { climateOverride: OWN_CLIMATE },
    { settings: { unitSystem: 'us' } },
  );
  await pressButton('Edit your figures');
  await fillField('February, temperature', '41');
  await pressButton('Use these figures');
  await waitFor(async () => {
    const [{ climateOverride }] = await readStoredWalls(repositories);
    expect(climateOverride.slice(0, 2).map(month => month.tempC)).toEqual([0.123456, 5]);
  });
});

test('resets to the bundled figures', async () => {
  await openClimate({ climateOverride: OWN_CLIMATE });
  await pressButton('Reset to Dewline’s figures');
  expect(await screen.findByLabelText(/^January: 1\.1\s°C/)).toBeOnTheScreen();
});

test.each([
  ['January, temperature', '−7'],
  ['Paste from a spreadsheet', '1 2 3'],
])('asks before discarding the text in "%s"', async (label, text) => {
  await openClimate();
  await pressButton('Enter your own figures');
  await fillField(label, text);
  await pressButton('Back');
  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

test.each([
  ['table', 390],
  ['list', 280],
])('shows the error of an invalid month once in the %s layout', async (_layout, windowWidth) => {
  await openClimate({}, { windowWidth });
  await pressButton('Enter your own figures');
  await fillField('December, temperature', '500');
  await pressButton('Use these figures');
  expect(await screen.findAllByText(/^Out of range/)).toHaveLength(1);
});

test('keeps a typed figure when a rotation changes the layout', async () => {
  await openClimate({}, { windowWidth: 280 });
  await pressButton('Enter your own figures');
  await fillField('January, temperature', '7');
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width: 600 } }));
  await screen.findByText('Humidity', { includeHiddenElements: true });
  await pressButton('Use these figures');
  expect(await screen.findByLabelText(/^January: 7\.0\s°C/)).toBeOnTheScreen();
});
