import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { buildWall } from '../../../test/builders';
import {
  buildLinedWall,
  renderLayerSheet,
  waitForStoredLayers,
  withinFooter,
} from '../../../test/layerSheet';
import { fillField, pressButton } from '../../../test/renderApp';

const BAND_TEXT = /^Acceptable or better from 10 to 175 mm/;

function getSlider() {
  return screen.getByRole('adjustable', { name: 'Layer thickness' });
}

/** With the thumb's 28 points, one point is one millimetre of a 200 mm scale. */
function startDrag() {
  fireEvent(getSlider(), 'layout', { nativeEvent: { layout: { width: 228 } } });
  const pan = createGestureController('thickness-pan');
  act(() => pan.begin());
  act(() => pan.activate());
  return {
    moveTo: (positionMm: number) => act(() => pan.update({ x: 14 + positionMm })),
    release: () => act(() => pan.end()),
  };
}

test('a typed thickness updates the verdict in the footer', async () => {
  await renderLayerSheet(3, buildLinedWall());
  await fillField('Thickness', '19 cm');
  expect(withinFooter().getByText('At risk')).toBeOnTheScreen();
});

test('an invalid thickness shows the range and leaves the result', async () => {
  await renderLayerSheet(3, buildLinedWall());
  await fillField('Thickness', '1500');
  expect(await screen.findByText(/Enter a value from 1 to 1000 mm/)).toBeOnTheScreen();
  expect(withinFooter().getByText('0.33')).toBeOnTheScreen();
});

test('a stepper goes to the next round thickness in inches', async () => {
  const { repositories } = await renderLayerSheet(3, buildLinedWall(), { settings: { unitSystem: 'us' } });
  await pressButton('Thicker');
  await waitForStoredLayers(repositories, layers => expect(layers[2].thicknessMm).toBe(82.55));
});

test('the band states the passing range in words', async () => {
  await renderLayerSheet(3, buildLinedWall());
  expect(await screen.findByText(BAND_TEXT)).toBeOnTheScreen();
});

test('the band stays while the thickness changes within the scale', async () => {
  await renderLayerSheet(3, buildLinedWall());
  await screen.findByText(BAND_TEXT);
  fireEvent.changeText(screen.getByLabelText('Thickness'), '120');
  expect(screen.getByText(BAND_TEXT)).toBeOnTheScreen();
});

test('the band covers the larger scale of a thickness beyond it', async () => {
  await renderLayerSheet(1, buildWall({ layers: [['solid_brick'], ['eps', 100]] }));
  await screen.findByText(/600 mm\.$/);
  await fillField('Thickness', '700');
  expect(await screen.findByText(/1,000 mm\.$/)).toBeOnTheScreen();
});

test('the band names a capillary-active layer that makes it too cautious', async () => {
  await renderLayerSheet(1, buildWall({ layers: [['calcium_silicate', 50], ['solid_brick']] }));
  expect(screen.getByText(/^Likely too cautious: “Calcium silicate board”/)).toBeOnTheScreen();
});

test('the band has no such note for a dry wall', async () => {
  await renderLayerSheet(2, buildWall({ layers: [['solid_brick'], ['mineral_foam', 120]] }));
  expect(screen.queryByText(/^Likely too cautious/)).toBeNull();
});

test('a step from a thickness between two stops can be reversed', async () => {
  await renderLayerSheet(1, buildLinedWall(), { settings: { unitSystem: 'us' } });
  await fillField('Thickness', '7/16');
  await pressButton('Thicker');
  await pressButton('Thinner');
  expect(screen.getByLabelText('Thickness')).toHaveDisplayValue('0.4375');
});

test('opening and leaving the field in US units keeps the stored thickness', async () => {
  const { repositories } = await renderLayerSheet(3, buildLinedWall(), { settings: { unitSystem: 'us' } });
  fireEvent(screen.getByLabelText('Thickness'), 'focus');
  fireEvent(screen.getByLabelText('Thickness'), 'blur');
  fireEvent(screen.getByLabelText('Between studs or rafters'), 'valueChange', true);
  await waitForStoredLayers(repositories, layers =>
    expect(layers[2]).toMatchObject({ thicknessMm: 80, framing: expect.anything() }),
  );
});

test('a thickness edit renders no control that does not show the thickness', async () => {
  await renderLayerSheet(3, buildLinedWall());
  const labels = ['Done', /, Change$/, 'Between studs or rafters', 'Save as my material'];
  const previousProps = labels.map(label => screen.getByLabelText(label).props);
  await pressButton('Thicker');
  expect(
    labels.filter((label, index) => screen.getByLabelText(label).props !== previousProps[index]),
  ).toEqual([]);
});

test('a screen reader adjusts the slider by one step', async () => {
  await renderLayerSheet(3, buildLinedWall());
  fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(getSlider()).toHaveAccessibilityValue({ text: /^75\smm, Acceptable$/ });
});

test('a drag updates the verdict before the finger lifts', async () => {
  await renderLayerSheet(3, buildLinedWall());
  startDrag().moveTo(16);
  expect(withinFooter().getByText('Safe')).toBeOnTheScreen();
});

test('the scale grows only after a drag to its end is released', async () => {
  await renderLayerSheet(3, buildLinedWall());
  const drag = startDrag();
  drag.moveTo(260);
  expect(getSlider()).toHaveAccessibilityValue({ now: 200, max: 200 });
  drag.release();
  expect(getSlider()).toHaveAccessibilityValue({ now: 200, max: 400 });
});

test('a drag is one undo step', async () => {
  await renderLayerSheet(3, buildLinedWall());
  const drag = startDrag();
  [100, 120, 140].forEach(drag.moveTo);
  drag.release();
  await pressButton('Done');
  await pressButton('Undo');
  expect(await screen.findByRole('button', { name: /^Layer 3:.*80\smm/ })).toBeOnTheScreen();
});

test.each([
  ['a sheet', 2, /Only for the drawing/],
  ['a ventilated air layer', 6, /Outdoor air flows through this gap/],
  ['a layer outside the ventilated air layer', 7, /it lies outside the ventilated air gap/],
])('%s has an explanation in place of the slider', async (_description, layerNumber, explanation) => {
  await renderLayerSheet(layerNumber, buildWall({ templateId: 'timberFrame' }));
  expect(screen.getByText(explanation)).toBeOnTheScreen();
  expect(screen.queryByRole('adjustable')).toBeNull();
});
