import { fireEvent, screen } from '@testing-library/react-native';
import { TAB_ROLE } from '../src/component/common/SegmentedControl';
import { buildWall } from './builders';
import { fillField, pressButton, renderApp, renderEditor } from './renderApp';

async function createWallFromTemplate(templateName) {
  await pressButton('New wall');
  await pressButton(new RegExp(`^${templateName}`));
}

async function openInsideInsulationResult() {
  const app = await renderApp();
  await createWallFromTemplate('Inside insulation');
  await pressButton(/^Result: /);
  return app;
}

async function openClimateTab(tabName) {
  await renderEditor(buildWall({ templateId: 'oldBrick' }));
  await pressButton(/^Place: /);
  fireEvent.press(await screen.findByRole(TAB_ROLE, { name: tabName }));
}

async function chooseOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

async function submitElevation(elevationM) {
  await fillField('Elevation (optional)', elevationM);
  await pressButton('Use these coordinates');
  await screen.findByText(new RegExp(`· ${Number(elevationM).toLocaleString('en')}\\sm$`));
  const januaryLabel = screen.getByLabelText(/^January: /).props['aria-label'];
  return parseFloat(januaryLabel.replace('January: ', '').replace('−', '-'));
}

test('a fresh install shows the empty list with a New wall button', async () => {
  await renderApp();
  expect(screen.getByText('No walls yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New wall' })).toBeOnTheScreen();
});

test('240 mm of solid brick has a U-value of 2.13', async () => {
  await renderApp();
  await createWallFromTemplate('Blank');
  await pressButton('Add a layer');
  await pressButton(/^Solid brick/);
  await fillField('Thickness', '240');
  await pressButton('Done');
  expect(await screen.findByRole('button', { name: /^Result: .* 2\.13 U-value/ })).toBeOnTheScreen();
});

test('inside insulation without a retarder is at risk, and the reason names the interface and months', async () => {
  await openInsideInsulationResult();
  expect(await screen.findByRole('heading', { name: 'At risk' })).toBeOnTheScreen();
  expect(
    screen.getByText(/^In Berlin, .*between the mineral wool and the lime plaster from October to March/),
  ).toBeOnTheScreen();
});

test('applying the retarder adds a marked layer and makes the wall acceptable', async () => {
  await openInsideInsulationResult();
  await pressButton(/^Apply.*vapour retarder/);
  expect(await screen.findByRole('heading', { name: 'Acceptable' })).toBeOnTheScreen();
  await pressButton('Back');
  expect(
    await screen.findByRole('button', { name: /^Layer 2: Vapour retarder.*Added by fix/ }),
  ).toBeOnTheScreen();
});

test('an indoor pool has humidity class 5 and changes the verdict of a safe wall', async () => {
  await renderEditor(buildWall({ templateId: 'aeratedConcrete' }));
  await screen.findByRole('button', { name: /^Result: Safe/ });
  await pressButton(/^Room: /);
  await chooseOption(/^Indoor pool/);
  expect(screen.getByRole('radio', { name: /Humidity class 5/ })).toBeChecked();
  await pressButton('Done');
  expect(await screen.findByRole('button', { name: /^Result: (Acceptable|At risk)/ })).toBeOnTheScreen();
});

test('a denied location permission opens Coordinates and leaves the wall unchanged', async () => {
  await openClimateTab('Location');
  await pressButton('Use my location');
  expect(await screen.findByRole(TAB_ROLE, { name: 'Coordinates', selected: true })).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('coordinates outside the coverage have no climate data', async () => {
  await openClimateTab('Coordinates');
  await fillField('Latitude', '−33');
  await fillField('Longitude', '151');
  await pressButton('Use these coordinates');
  expect(await screen.findByText('No climate data for this place')).toBeOnTheScreen();
});

test('1,000 m more elevation shows January 6.5 K colder', async () => {
  await openClimateTab('Coordinates');
  const lowTempC = await submitElevation('100');
  const highTempC = await submitElevation('1100');
  expect(lowTempC - highTempC).toBeCloseTo(6.5, 5);
});

test('a saved wall is listed with the same verdict after a restart', async () => {
  const { restartApp } = await openInsideInsulationResult();
  await pressButton('Save');
  await screen.findByRole('button', { name: 'New wall' });
  await restartApp();
  expect(await screen.findByRole('button', { name: /^Inside insulation.*At risk/ })).toBeOnTheScreen();
});

test('US units and German show German labels and inches', async () => {
  await renderApp({ walls: [buildWall({ name: 'Nordwand', layers: [['solid_brick', 254]] })] });
  await pressButton('Settings');
  await chooseOption(/^US units/);
  await chooseOption(/^Deutsch/);
  await pressButton('Zurück');
  await pressButton(/^Nordwand/);
  expect(
    await screen.findByRole('button', { name: /^Schicht 1: Vollziegel, .*, 10\sin$/ }),
  ).toBeOnTheScreen();
});

test('the copied report holds layers, climate, U-value, verdict, month table and fixes', async () => {
  const { services } = await openInsideInsulationResult();
  await pressButton('Copy report');
  await screen.findByText('Report copied');
  const [report] = services.copyText.mock.calls[0];
  expect(report).toMatch(/Solid brick: d 380\smm/);
  expect(report).toMatch(/Place: Berlin/);
  expect(report).toMatch(/U-value: 0\.33/);
  expect(report).toMatch(/^At risk$/m);
  expect(report).toMatch(/^January: Outside 1\.1\s°C/m);
  expect(report).toMatch(/Add a vapour retarder, sd\s2\sm/);
});
