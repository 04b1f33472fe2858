import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { buildCustomMaterial, buildWall } from '../../../test/builders';
import {
  buildLinedWall,
  chooseMaterial,
  renderLayerSheet,
  waitForStoredLayers,
  withinFooter,
} from '../../../test/layerSheet';
import { fillField, pressButton, renderEditor } from '../../../test/renderApp';

async function renderMaterialChoice(options?: Parameters<typeof renderEditor>[1]) {
  await renderLayerSheet(3, buildLinedWall(), options);
  await pressButton(/, Change$/);
}

test('a new layer goes outside, and the sheet then shows it', async () => {
  await renderEditor(buildLinedWall());
  await pressButton('Add a layer');
  await chooseMaterial('Graphite EPS');
  expect(await screen.findByText('Layer 7 of 7')).toBeOnTheScreen();
});

test('a new layer goes to the chosen position', async () => {
  const { repositories } = await renderEditor(buildWall({ templateId: 'insideInsulation' }));
  await pressButton('Add a layer');
  await pressButton(/^Position: Outside/);
  await pressButton(/^Between layers 1 and 2/);
  await chooseMaterial('Vapour retarder');
  await waitForStoredLayers(repositories, layers => expect(layers[1].materialId).toBe('vapour_retarder'));
});

test('a ventilated air layer cannot be chosen as the first layer', async () => {
  await renderLayerSheet(1, buildLinedWall());
  await pressButton(/, Change$/);
  await fillField('Search materials', 'air gap');
  expect(await screen.findByRole('button', { name: /ventilated, Cannot be the first layer/ })).toBeDisabled();
});

test('a row shows the verdict and U-value that choosing it gives', async () => {
  await renderMaterialChoice();
  await pressButton(/^Extruded polystyrene.*Safe, U 0\.32/);
  expect(withinFooter().getByText('Safe')).toBeOnTheScreen();
  expect(withinFooter().getByText('0.32')).toBeOnTheScreen();
});

test('the row of the current material speaks "In use" first, as it shows it', async () => {
  await renderMaterialChoice();
  expect(await screen.findByRole('button', { name: /^In use, Mineral wool \(stone\)/ })).toBeOnTheScreen();
});

test('a new layer starts at a round size in US units', async () => {
  await renderEditor(buildLinedWall(), { settings: { unitSystem: 'us' } });
  await pressButton('Add a layer');
  await chooseMaterial('Plasterboard');
  expect(await screen.findByLabelText('Thickness')).toHaveDisplayValue('0.5');
});

test('a search with no match offers the whole library again', async () => {
  await renderMaterialChoice();
  await fillField('Search materials', 'qqq');
  expect(screen.getByText('No material found')).toBeOnTheScreen();
  await pressButton('Show all materials');
  expect(await screen.findByRole('button', { name: /^Graphite EPS/ })).toBeOnTheScreen();
});

test('a category filter lists only that category', async () => {
  await renderMaterialChoice();
  fireEvent.press(screen.getByRole('radio', { name: 'Concrete' }));
  expect(await screen.findAllByRole('button', { name: /, U \d/ })).toHaveLength(3);
});

test('"My materials" says how to make one while there are none', async () => {
  await renderMaterialChoice();
  fireEvent.press(screen.getByRole('radio', { name: 'My materials' }));
  expect(await screen.findByText('No materials of your own yet')).toBeOnTheScreen();
});

test('a custom material can be chosen', async () => {
  await renderMaterialChoice({ materials: [buildCustomMaterial()] });
  await pressButton(/^Data sheet board/);
  expect(await screen.findByRole('button', { name: /^Data sheet board, .*, Change$/ })).toBeOnTheScreen();
});

test('going back from the choice returns to the layer', async () => {
  await renderMaterialChoice();
  if (Platform.OS === 'android') {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  } else {
    await pressButton('Cancel');
  }
  expect(await screen.findByText('Layer 3 of 6')).toBeOnTheScreen();
});
