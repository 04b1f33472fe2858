import { fireEvent, screen } from '@testing-library/react-native';
import { buildWall } from '../../../test/builders';
import { fillField, pressButton } from '../../../test/renderApp';
import { renderResult, waitForSearches } from '../../../test/renderResult';

const TARGET_FIELD = 'Or type your own target';

// Without its 140 mm of EPS (λ 0.04) this wall has R 0.673, so U 0.2 needs 173 mm.
async function openTarget(overrides = {}, options = {}) {
  await renderResult(buildWall({ templateId: 'outsideInsulation', ...overrides }), options);
  await pressButton(/^U-value target/);
  await waitForSearches();
}

function buildCustomTarget(uValue) {
  return { uValueTarget: { kind: 'custom', uValue } };
}

test('shows a chosen reference value with its caveat', async () => {
  await openTarget();
  await pressButton('Choose a reference value');
  await pressButton(/^Germany, BEG/);
  await waitForSearches();

  expect(screen.getByText(/^0\.20 W\/m²K · U is 0\.04 W\/m²K above it/)).toBeOnTheScreen();
  expect(screen.getByText(/Check the current funding terms/)).toBeOnTheScreen();
});

test('proposes the thickness that reaches a typed target', async () => {
  await openTarget();
  await fillField(TARGET_FIELD, '0,2');

  expect(await screen.findByText('Increase the expanded polystyrene to 180 mm')).toBeOnTheScreen();
});

test('keeps the chosen reference value when typing ends in an invalid target', async () => {
  await openTarget({ uValueTarget: { kind: 'reference', referenceId: 'germanyBeg' } });
  fireEvent.changeText(screen.getByLabelText(TARGET_FIELD), '0.3');
  await fillField(TARGET_FIELD, '0.3x');

  expect(await screen.findByText(/Check the current funding terms/)).toBeOnTheScreen();
});

test('keeps the typed text while the result is recalculated', async () => {
  await openTarget();
  fireEvent.changeText(screen.getByLabelText(TARGET_FIELD), '0,2');
  await waitForSearches();

  expect(screen.getByLabelText(TARGET_FIELD)).toHaveDisplayValue('0,2');
});

test('proposes half inches in US units', async () => {
  await openTarget(buildCustomTarget(0.21), { settings: { unitSystem: 'us' } });

  expect(await screen.findByText('Increase the expanded polystyrene to 6.5 in')).toBeOnTheScreen();
});

test('proposes outside insulation for a wall without any', async () => {
  await openTarget({ templateId: 'oldBrick', ...buildCustomTarget(0.24) });

  expect(await screen.findByText('Add 130 mm of mineral wool outside')).toBeOnTheScreen();
});

test('says that the studs get deeper with a framed layer', async () => {
  await openTarget({ templateId: 'timberFrame', ...buildCustomTarget(0.15) });

  expect(await screen.findByText(/The studs or rafters get that much deeper/)).toBeOnTheScreen();
});

test('reaches the target with one tap', async () => {
  await openTarget(buildCustomTarget(0.2));
  await pressButton(/^Apply/);
  await screen.findByText('Change applied');

  expect(await screen.findByText(/^0\.20 W\/m²K · Reached/)).toBeOnTheScreen();
});

test('says when no thickness reaches the target', async () => {
  await openTarget(buildCustomTarget(0.05));

  expect(await screen.findByText(/^No practical thickness/)).toBeOnTheScreen();
});

test('keeps the reference value when the typed text is invalid', async () => {
  await openTarget({ uValueTarget: { kind: 'reference', referenceId: 'austriaOib' } });
  await fillField(TARGET_FIELD, 'abc');

  expect(screen.getByText(/^This is not a number/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Austria/ })).toBeOnTheScreen();
});

test('removes the target', async () => {
  await openTarget(buildCustomTarget(0.3));
  await pressButton('Remove the target');
  await waitForSearches();

  expect(screen.getByText('None set')).toBeOnTheScreen();
});
