import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildWall } from '../../../test/builders';
import { pressButton, readStoredWalls, renderEditor } from '../../../test/renderApp';
import { findHeading, renderResult } from '../../../test/renderResult';
import { TAB_ROLE } from '../common/SegmentedControl';

const STUDS = { framing: { areaFraction: 0.15, lambda: 0.13 } };
const INSIDE_INSULATION = buildWall({ templateId: 'insideInsulation' });
const SUMMER_MOULD_WALL = buildWall({
  cityId: 'us-miami',
  layers: [['gypsum_board'], ['polyethylene_sheet'], ['glass_wool', 140, STUDS], ['osb', 11]],
});
const SAFE_WALL = buildWall({ templateId: 'outsideInsulation' });

describe('verdict', () => {
  test.each([
    ['no finding', SAFE_WALL, 'Safe', /finds no condensation/],
    [
      'little water',
      buildWall({ templateId: 'concretePanel' }),
      'Acceptable',
      /stays within Dewline’s limit/,
    ],
    ['too much water', INSIDE_INSULATION, 'At risk', /between the mineral wool and the lime plaster/],
    [
      'surface mould',
      buildWall({ templateId: 'oldBrick' }),
      'At risk',
      /mould can grow on the inner surface/,
    ],
    [
      'mould and water',
      buildWall({
        layers: [
          ['stone_wool', 5],
          ['reinforced_concrete', 100],
        ],
      }),
      'At risk',
      /^In addition, water condenses/,
    ],
    ['summer mould', SUMMER_MOULD_WALL, 'At risk', /Air conditioning cools that spot/],
    [
      'several wet planes',
      buildWall({
        layers: [
          ['stone_wool', 60],
          ['osb', 15],
          ['stone_wool', 60],
          ['reinforced_concrete', 150],
        ],
      }),
      'At risk',
      /as well as between/,
    ],
    [
      'water that never dries',
      buildWall({
        cityId: 'de-hamburg',
        layers: [['plywood', 7], ['polyethylene_sheet'], ['xps', 60], ['steel_sheet']],
      }),
      'At risk',
      /Summer does not dry it out/,
    ],
  ])('gives the verdict and reason for %s', async (_, wall, verdict, reason) => {
    await renderResult(wall);

    expect(await findHeading(verdict)).toBeOnTheScreen();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  test('shows a caution without opening anything', async () => {
    await renderResult(INSIDE_INSULATION);

    expect(screen.getByText(/driving rain, joist ends/)).toBeOnTheScreen();
  });

  test('asks for the place while it is assumed', async () => {
    await renderResult({ ...SAFE_WALL, location: { ...SAFE_WALL.location, isConfirmed: false } });

    expect(screen.getByText('Where is this wall?')).toBeOnTheScreen();
  });

  test('says why there is no result when undo restores a build-up problem', async () => {
    const listeners = new Set<(shortcut: 'undo') => void>();
    const subscribeToShortcuts = listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    };
    const wall = buildWall({ layers: [['air_ventilated'], ['solid_brick']] });
    await renderEditor(wall, { services: { subscribeToShortcuts } });
    await pressButton('Options for layer 1');
    await pressButton('Delete');
    await pressButton(/^Result: /);

    act(() => listeners.forEach(listener => listener('undo')));

    expect(await findHeading('Nothing to check yet')).toBeOnTheScreen();
  });
});

describe('month', () => {
  test('starts at the coldest month', async () => {
    await renderResult(INSIDE_INSULATION);

    expect(screen.getByRole('img', { name: /through the layers in January/ })).toBeOnTheScreen();
  });

  test('starts in summer for a wall with summer mould', async () => {
    await renderResult(SUMMER_MOULD_WALL);

    expect(screen.getByRole('img', { name: /through the layers in (July|August)/ })).toBeOnTheScreen();
  });

  test('steps back from January to December', async () => {
    await renderResult(INSIDE_INSULATION);
    await pressButton('Previous month');

    expect(screen.getByRole('img', { name: /through the layers in December/ })).toBeOnTheScreen();
  });

  test('follows a tap on the water chart', async () => {
    await renderResult(INSIDE_INSULATION);
    await pressButton(/^May: /);

    expect(screen.getByRole('img', { name: /through the layers in May/ })).toBeOnTheScreen();
  });
});

describe('details', () => {
  test('shows R beside the U-value', async () => {
    await renderResult(buildWall({ layers: [['solid_brick', 240, { lambdaOverride: 0.8 }]] }));

    expect(screen.getByText('2.13')).toBeOnTheScreen();
    expect(screen.getByText('R 0.47 m²K/W')).toBeOnTheScreen();
  });

  test('explains fRsi on a tap', async () => {
    await renderResult(SAFE_WALL);
    await pressButton('Explain: Surface mould');

    expect(screen.getByText(/^fRsi is how warm/)).toBeOnTheScreen();
  });

  test('lists the water of each month', async () => {
    await renderResult(INSIDE_INSULATION);
    await pressButton('Month by month');

    expect(screen.getAllByLabelText(/, Surface .*, Change .*, Water /)).toHaveLength(12);
  });

  test('lists the air of each month on its own tab', async () => {
    await renderResult(INSIDE_INSULATION);
    await pressButton('Month by month');
    fireEvent.press(screen.getByRole(TAB_ROLE, { name: 'Air' }));

    expect(screen.getByLabelText(/^January, Outside .*, Room 20\.0 °C, Room 61 %/)).toBeOnTheScreen();
  });

  test('notes that the method is conservative for a capillary-active board', async () => {
    await renderResult(
      buildWall({
        layers: [
          ['calcium_silicate', 80],
          ['solid_brick', 380],
        ],
      }),
    );

    expect(screen.getByText(/ignores liquid transport/)).toBeOnTheScreen();
  });

  test('names summer mould above the water chart', async () => {
    await renderResult(SUMMER_MOULD_WALL);

    expect(screen.getByText(/^Mould needs no liquid water/)).toBeOnTheScreen();
  });

  test('shows the method on demand', async () => {
    await renderResult(SAFE_WALL);
    await pressButton('Method');

    expect(screen.getByText(/^Calculated with Dewline/)).toBeOnTheScreen();
  });

  test('lists what the check leaves out', async () => {
    await renderResult(SAFE_WALL);
    await pressButton('What this check leaves out');

    expect(screen.getByText('Rain that soaks in from outside')).toBeOnTheScreen();
  });

  test('names the source of the bundled climate', async () => {
    await renderResult(SAFE_WALL);
    await pressButton(/^Climate and room/);

    expect(screen.getByText(/TerraClimate/)).toBeOnTheScreen();
  });

  test('says when the climate figures are the user’s own', async () => {
    await renderResult({ ...SAFE_WALL, climateOverride: SAFE_WALL.location.monthly });

    expect(screen.getByText('Your own climate figures · Bedroom')).toBeOnTheScreen();
  });
});

describe('footer', () => {
  test('copies a report with its fixes when tapped during the search', async () => {
    const { services } = await renderEditor(INSIDE_INSULATION);
    fireEvent.press(await screen.findByRole('button', { name: /^Result: / }));
    expect(screen.getByText('Looking for a fix…')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Copy report' }));

    expect(await screen.findByText('Report copied')).toBeOnTheScreen();
    expect(services.copyText).toHaveBeenCalledWith(expect.stringContaining('Add a vapour retarder'));
  });

  test('says when copying fails', async () => {
    await renderResult(SAFE_WALL, { services: { copyText: () => Promise.reject(new Error('denied')) } });
    await pressButton('Copy report');

    expect(await screen.findByText(/could not be copied/)).toBeOnTheScreen();
  });

  test('saves, confirms and returns to the list', async () => {
    const { repositories } = await renderResult(SAFE_WALL);
    await repositories.deleteWall(SAFE_WALL.id);
    await pressButton('Save');

    expect(await findHeading('Walls')).toBeOnTheScreen();
    expect(screen.getByText('“North wall” saved')).toBeOnTheScreen();
    expect(await readStoredWalls(repositories)).toHaveLength(1);
  });

  test('stays on the result when saving fails', async () => {
    const { repositories } = await renderResult(SAFE_WALL);
    jest.spyOn(repositories, 'saveWall').mockRejectedValue(new Error('disk full'));
    await pressButton('Save');

    expect(await screen.findByText('Your changes are not saved yet')).toBeOnTheScreen();
    expect(await findHeading('Result')).toBeOnTheScreen();
  });
});

test('the wide layout shows the result beside the layers', async () => {
  await renderEditor(INSIDE_INSULATION, { windowWidth: 1024 });

  expect(await screen.findByRole('button', { name: /^Apply/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share as PDF' })).toBeOnTheScreen();
});
