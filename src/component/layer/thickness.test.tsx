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

test('the band stays while the thickness changes, even beyond the scale', async () => {
  await renderLayerSheet(3, buildLinedWall());
  await screen.findByText(BAND_TEXT);
  fireEvent.changeText(screen.getByLabelText('Thickness'), '300');
  expect(screen.getByText(BAND_TEXT)).toBeOnTheScreen();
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
