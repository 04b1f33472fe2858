import { fireEvent, screen } from '@testing-library/react-native';
import { buildWall } from '../../../test/builders';
import { fillField, pressButton, renderEditor } from '../../../test/renderApp';

async function openRoomSheet(options = {}) {
  await renderEditor(buildWall({ templateId: 'outsideInsulation' }), options);
  await pressButton(/^Room: /);
}

function chooseRoom(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

test('shows the class and the winter humidity of each room', async () => {
  await openRoomSheet();
  expect(screen.getByRole('radio', { name: /^Bedroom, Humidity class 3 · 20\s°C, 61\s%/ })).toBeChecked();
});

test('puts the humidity beside the temperature on a small phone', async () => {
  await openRoomSheet({ windowWidth: 320 });
  expect(screen.getByRole('radio', { name: /^Bedroom, Humidity class 3\s20\s°C · 61\s%/ })).toBeChecked();
});

test('sets the default temperature of the chosen room', async () => {
  await openRoomSheet();
  chooseRoom(/^Bathroom/);
  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('22');
});

test('keeps a typed temperature when the room changes', async () => {
  await openRoomSheet();
  await fillField('Temperature', '18,5');
  chooseRoom(/^Bathroom/);
  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('18.5');
});

test('recalculates with a measured humidity', async () => {
  await openRoomSheet();
  await fillField('Measured humidity', '85');
  expect(screen.getByRole('status')).toHaveTextContent(/At risk/);
});

test('returns to the class when the measured humidity is emptied', async () => {
  await openRoomSheet();
  await fillField('Measured humidity', '85');
  await fillField('Measured humidity', '');
  expect(screen.getByText(/^Humidity class 3 gives 61/)).toBeOnTheScreen();
});

test('keeps the last temperature when typing passes through a valid one to an invalid one', async () => {
  await openRoomSheet();
  fireEvent.changeText(screen.getByLabelText('Temperature'), '25');
  await fillField('Temperature', '250');
  expect(await screen.findByText(/^Out of range/)).toBeOnTheScreen();
  await pressButton('Done');
  expect(await screen.findByRole('button', { name: /^Room: Bedroom, 20\s°C/ })).toBeOnTheScreen();
});
