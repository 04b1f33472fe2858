import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildWall } from '../../../test/builders';
import { fillField, pressButton, renderEditor } from '../../../test/renderApp';
import { createClimateLookup } from '../../api/climate/createClimateLookup';
import { TAB_ROLE } from '../common/SegmentedControl';

const SIBIU_POSITION = { status: 'found', lat: 45.79831, lon: 24.12558 };

async function selectTab(name) {
  fireEvent.press(await screen.findByRole(TAB_ROLE, { name }));
}

async function openClimateTab(tabName, { wall = buildWall({ templateId: 'oldBrick' }), ...options } = {}) {
  const app = await renderEditor(wall, options);
  await pressButton(/^Place: /);
  await selectTab(tabName);
  return app;
}

async function submitCoordinates(lat, lon) {
  await fillField('Latitude', lat);
  await fillField('Longitude', lon);
  await pressButton('Use these coordinates');
}

async function chooseCity(query, rowName) {
  await fillField('Search for a city or country', query);
  fireEvent.press(await screen.findByRole('radio', { name: rowName }));
}

function createPendingPosition() {
  let resolvePosition;
  const position = new Promise(resolve => (resolvePosition = resolve));
  return {
    getPosition: jest.fn(() => position),
    deliver: () => act(async () => resolvePosition(SIBIU_POSITION)),
  };
}

describe('City tab', () => {
  test('shows the monthly means and their period', async () => {
    await openClimateTab('City');
    expect(screen.getByLabelText(/^January: 1\.1\s°C, 89\s%/)).toBeOnTheScreen();
    expect(screen.getByText(/1991–2020/)).toBeOnTheScreen();
  });

  test('moves the wall to a city found without its diacritics', async () => {
    await openClimateTab('City');
    await chooseCity('brasov', /^Brașov/);
    await pressButton('Done');
    expect(await screen.findByRole('button', { name: /^Place: Brașov/ })).toBeOnTheScreen();
  });

  test('offers coordinates when no city matches', async () => {
    await openClimateTab('City');
    await fillField('Search for a city or country', 'Atlantis');
    await pressButton('Enter coordinates');
    expect(screen.getByRole(TAB_ROLE, { name: 'Coordinates' })).toBeSelected();
  });

  test('asks whether own figures outlast a change of location', async () => {
    const wall = buildWall({ templateId: 'oldBrick' });
    await openClimateTab('City', { wall: { ...wall, climateOverride: wall.location.monthly } });
    await chooseCity('oslo', /^Oslo/);
    await pressButton('Use the new place’s climate');
    expect(screen.getByText(/1991–2020/)).toBeOnTheScreen();
  });
});

describe('Location tab', () => {
  test('fills in the coordinates of the reading, rounded to two decimals', async () => {
    await openClimateTab('Location', { services: { getPosition: async () => SIBIU_POSITION } });
    await pressButton('Use my location');
    await screen.findByText('near Sibiu');
    await selectTab('Coordinates');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('24.13');
  });

  test('takes one reading for a double tap, and shows that it is locating', async () => {
    const { getPosition } = createPendingPosition();
    await openClimateTab('Location', { services: { getPosition } });
    await pressButton('Use my location');
    await pressButton('Finding your location…');
    expect(getPosition).toHaveBeenCalledTimes(1);
  });

  test.each([
    [{ status: 'denied' }, 'Location access was not allowed'],
    [{ status: 'timeout' }, 'Finding your location took too long'],
    [{ status: 'unavailable' }, 'Location is switched off'],
    [{ status: 'found', lat: -33, lon: 151 }, 'No climate data for this place'],
  ])('opens Coordinates with a message after the reading %j', async (position, expectedTitle) => {
    await openClimateTab('Location', { services: { getPosition: async () => position } });
    await pressButton('Use my location');
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole(TAB_ROLE, { name: 'Coordinates' })).toBeSelected();
    expect(screen.getByRole('heading', { name: 'Berlin' })).toBeOnTheScreen();
  });

  test('ignores a reading that arrives after the screen was left', async () => {
    const { getPosition, deliver } = createPendingPosition();
    await openClimateTab('Location', { services: { getPosition } });
    await pressButton('Use my location');
    await pressButton('Done');
    await deliver();
    expect(screen.getByRole('button', { name: /^Place: Berlin/ })).toBeOnTheScreen();
  });

  test('ignores a reading that arrives after another tab was chosen', async () => {
    const { getPosition, deliver } = createPendingPosition();
    await openClimateTab('Location', { services: { getPosition } });
    await pressButton('Use my location');
    await selectTab('Coordinates');
    await deliver();
    expect(screen.getByRole('heading', { name: 'Berlin' })).toBeOnTheScreen();
  });
});

describe('Coordinates tab', () => {
  test.each(['45.65, 25.6', '45°39′N 25°36′E'])('splits %s pasted into the latitude', async pastedText => {
    await openClimateTab('Coordinates');
    fireEvent.changeText(screen.getByLabelText('Latitude'), pastedText);
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('45.65');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('25.6');
  });

  test('names the cause beside an invalid coordinate and keeps the location', async () => {
    await openClimateTab('Coordinates');
    await submitCoordinates('95', '13');
    expect(await screen.findByText(/^Out of range/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Berlin' })).toBeOnTheScreen();
  });

  test('has no climate for open sea', async () => {
    await openClimateTab('Coordinates');
    await submitCoordinates('45', '−30');
    expect(await screen.findByText('No climate data for this place')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Berlin' })).toBeOnTheScreen();
  });

  test('has no climate where the tile is corrupt', async () => {
    await openClimateTab('Coordinates', {
      services: { getClimate: createClimateLookup(async () => 'corrupt') },
    });
    await submitCoordinates('45,65', '25,61');
    expect(await screen.findByText('No climate data for this place')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Berlin' })).toBeOnTheScreen();
  });

  test('asks before discarding coordinates that were typed but not used', async () => {
    await openClimateTab('Coordinates');
    await fillField('Latitude', '48');
    await pressButton('Back');
    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
  });

  test.each(['48', ''])('keeps the typed latitude %p while another tab is shown', async text => {
    await openClimateTab('Coordinates');
    await fillField('Latitude', text);
    await selectTab('City');
    await selectTab('Coordinates');
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue(text);
  });

  test('asks about unused coordinates when the screen is closed from another tab', async () => {
    await openClimateTab('Coordinates');
    await fillField('Latitude', '48');
    await selectTab('City');
    await pressButton('Back');
    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
  });

  test('closes without a question once a city has replaced the typed coordinates', async () => {
    await openClimateTab('Coordinates');
    await fillField('Latitude', '48');
    await selectTab('City');
    await chooseCity('oslo', /^Oslo/);
    await pressButton('Done');
    expect(await screen.findByRole('button', { name: /^Place: Oslo/ })).toBeOnTheScreen();
  });

  test('explains a denied permission although the typed coordinates are invalid', async () => {
    await openClimateTab('Coordinates');
    await fillField('Latitude', 'abc');
    await selectTab('Location');
    await pressButton('Use my location');
    expect(await screen.findByText('Location access was not allowed')).toBeOnTheScreen();
  });

  test('removes an earlier problem when invalid coordinates are submitted', async () => {
    await openClimateTab('Coordinates');
    await submitCoordinates('45', '−30');
    await screen.findByText('No climate data for this place');
    await submitCoordinates('95', '13');
    expect(screen.queryByText('No climate data for this place')).toBeNull();
  });

  test('closes without a question once the coordinates are used', async () => {
    await openClimateTab('Coordinates');
    await submitCoordinates('45,80', '24,15');
    await screen.findByText('near Sibiu');
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: /^Place: near Sibiu/ })).toBeOnTheScreen();
  });
});
