import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildWall } from '../../../test/builders';
import { pressButton, readStoredWalls, renderEditor } from '../../../test/renderApp';

const WALL = buildWall({ templateId: 'insideInsulation' });
const ASSUMED_WALL = { ...WALL, location: { ...WALL.location, isConfirmed: false } };

function switchToRoof() {
  fireEvent.press(screen.getByRole('radio', { name: 'Roof' }));
}

describe('conditions', () => {
  test('the chips name the place and the room', async () => {
    await renderEditor(WALL);
    expect(screen.getByRole('button', { name: 'Place: Berlin, 40 m' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Room: Bedroom, 20 °C' })).toBeOnTheScreen();
  });

  test("the place chip points out the user's own climate figures", async () => {
    await renderEditor({ ...WALL, climateOverride: WALL.location.monthly });
    expect(screen.getByRole('button', { name: 'Place: Berlin, own climate' })).toBeOnTheScreen();
  });

  test('the air on both sides is that of the coldest month', async () => {
    await renderEditor(WALL);
    expect(screen.getByText('20 °C · 61 %')).toBeOnTheScreen();
    expect(screen.getByText('January · 1.1 °C · 89 %')).toBeOnTheScreen();
  });

  test('the air is that of a summer month when mould grows in summer', async () => {
    await renderEditor(
      buildWall({
        cityId: 'us-miami',
        layers: [['gypsum_board'], ['polyethylene_sheet'], ['stone_wool', 100], ['osb', 11]],
      }),
    );
    expect(screen.getByText(/^(July|August) · /)).toBeOnTheScreen();
  });

  test('a narrow screen shows the chips without their figures', async () => {
    await renderEditor(WALL, { windowWidth: 320 });
    expect(screen.getByRole('button', { name: /^Room: / })).toHaveTextContent('Bedroom');
  });

  test('an assumed place is named', async () => {
    await renderEditor(ASSUMED_WALL);
    expect(screen.getByText('For now, the verdict assumes Berlin.')).toBeOnTheScreen();
  });

  test('confirming the assumed place removes the question', async () => {
    await renderEditor(ASSUMED_WALL);
    await pressButton('That’s right');
    expect(screen.queryByText('Where is this wall?')).toBeNull();
  });
});

describe('result strip', () => {
  test('gives the verdict, the summary and the U-value', async () => {
    await renderEditor(WALL);
    const name = /^Result: At risk, Up to .* of water, 0.33 U-value, W\/m²K$/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('keeps the U-value on a small phone', async () => {
    await renderEditor(WALL, { windowWidth: 320 });
    expect(screen.getByRole('button', { name: /^Result: / })).toHaveTextContent(/^At riskU 0.33Up to/);
  });

  test('follows a change from wall to roof', async () => {
    // 1 / (0.10 + 0.24 / 0.8 + 0.04)
    await renderEditor(buildWall({ layers: [['solid_brick', 240]] }));
    switchToRoof();
    expect(screen.getByRole('button', { name: /^Result: .* 2.27 U-value/ })).toBeOnTheScreen();
  });

  test('asks for a layer instead of judging an empty wall', async () => {
    await renderEditor(buildWall());
    expect(screen.getByRole('status')).toHaveTextContent(/^No verdict yet/);
    expect(screen.queryByRole('button', { name: /^Result: / })).toBeNull();
  });

  test('explains a ventilated gap as the first layer', async () => {
    await renderEditor(buildWall({ layers: [['air_ventilated'], ['solid_brick']] }));
    expect(screen.getByText(/Move the gap outwards/)).toBeOnTheScreen();
  });

  test('explains the limit of framed layers', async () => {
    const framing = { areaFraction: 0.1, lambda: 0.13 };
    await renderEditor(buildWall({ layers: Array(4).fill(['stone_wool', 50, { framing }]) }));
    expect(screen.getByText(/Up to 3 layers can have studs/)).toBeOnTheScreen();
  });

  test('gives way to the whole result in the wide layout', async () => {
    await renderEditor(WALL, { windowWidth: 1024 });
    expect(await screen.findByRole('button', { name: 'Copy report' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Result: / })).toBeNull();
  });
});

describe('saving', () => {
  test('leaving lists an edit without waiting for the autosave', async () => {
    await renderEditor(buildWall({ layers: [['solid_brick', 240]] }));
    switchToRoof();
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    expect(screen.getByText('2.27')).toBeOnTheScreen();
    await screen.findByRole('button', { name: 'New wall' });
  });

  test('a failed write keeps the edit for a retry', async () => {
    const { repositories } = await renderEditor(WALL);
    jest.spyOn(repositories, 'saveWall').mockRejectedValueOnce(new Error('disk full'));
    switchToRoof();
    await pressButton('Try again');
    await waitFor(() => expect(screen.queryAllByText('Your changes are not saved yet').length).toBe(0));
    expect((await readStoredWalls(repositories))[0].kind).toBe('roof');
  });
});
