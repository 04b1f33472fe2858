import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildWall } from '../../../test/builders';
import { pressButton, renderEditor } from '../../../test/renderApp';
import { MAX_LAYER_COUNT } from '../../api/calculation';

const WALL = buildWall({ templateId: 'insideInsulation' });
const FULL_WALL = buildWall({ layers: Array(MAX_LAYER_COUNT).fill(['lime_plaster']) });

function findRow(layerNumber: number) {
  return screen.findByRole('button', { name: new RegExp(`^Layer ${layerNumber}: `) });
}

async function chooseMenuItem(layerNumber: number, label: string) {
  await pressButton(`Options for layer ${layerNumber}`);
  await pressButton(label);
}

describe('rows', () => {
  test('give material, thickness and figures', async () => {
    await renderEditor(WALL);
    expect(await findRow(4)).toHaveAccessibleName('Layer 4: Solid brick, λ 0.8 · μ 10, 380 mm');
  });

  test('open their layer on a tap before their gestures have mounted', async () => {
    await renderEditor(WALL);
    fireEvent.press(screen.getByText('Solid brick', { includeHiddenElements: true }));
    expect(await screen.findByText('Layer 4 of 5')).toBeOnTheScreen();
  });

  test('give a sheet’s thickness in mil in US units', async () => {
    await renderEditor(buildWall({ layers: [['vapour_retarder', 0.1524], ['solid_brick']] }), {
      settings: { unitSystem: 'us' },
    });
    expect(await findRow(1)).toHaveAccessibleName(/, 6 mil/);
  });

  test('mark the face where water collects', async () => {
    await renderEditor(WALL);
    expect(await findRow(2)).toHaveAccessibleName(/Water collects here, on its outer face$/);
  });

  test('draw one marker for a wet face', async () => {
    await renderEditor(WALL);
    await findRow(5);
    expect(screen.getAllByText('Water collects here', { includeHiddenElements: true })).toHaveLength(1);
  });

  test.each([
    ['oldBrick', 1],
    ['outsideInsulation', 0],
  ] as const)('of the template %s have %i marks of surface mould', async (templateId, expectedCount) => {
    await renderEditor(buildWall({ templateId }));
    expect(screen.queryAllByText('Mould can grow on this surface')).toHaveLength(expectedCount);
  });

  test('of a full wall all appear', async () => {
    await renderEditor(FULL_WALL);
    expect(await findRow(MAX_LAYER_COUNT)).toBeOnTheScreen();
  });

  test('mark a layer with water inside it', async () => {
    await renderEditor(
      buildWall({
        layers: [['aerated_concrete', 365]],
        cityId: 'fi-helsinki',
        room: { ...WALL.room, measuredRh: 0.7 },
      }),
    );
    expect(within(await findRow(1)).getByText('Water collects inside')).toBeOnTheScreen();
  });

  test('mark a layer that a fix added', async () => {
    await renderEditor(buildWall({ layers: [['solid_brick'], ['eps', 100, { fixType: 'insulation' }]] }));
    expect(within(await findRow(2)).getByText('Added by fix')).toBeOnTheScreen();
  });

  test('mark the cladding outside a ventilated gap as not counted', async () => {
    await renderEditor(buildWall({ templateId: 'timberFrame' }));
    expect(within(await findRow(7)).getByText('Not counted')).toBeOnTheScreen();
  });
});

describe('menu', () => {
  test.each([
    ['Move inwards', 1],
    ['Move outwards', 3],
    ['Duplicate', 3],
  ])('"%s" on layer 2 puts its material at layer %i', async (label, expectedNumber) => {
    await renderEditor(WALL);
    await chooseMenuItem(2, label);
    expect(await findRow(expectedNumber)).toHaveAccessibleName(/Mineral wool/);
  });

  test('the first layer cannot move inwards', async () => {
    await renderEditor(WALL);
    await pressButton('Options for layer 1');
    expect(screen.getByRole('button', { name: 'Move inwards' })).toBeDisabled();
  });

  test('a screen reader can move a layer', async () => {
    await renderEditor(WALL);
    fireEvent(await findRow(1), 'accessibilityAction', { nativeEvent: { actionName: 'Move outwards' } });
    expect(await findRow(2)).toHaveAccessibleName(/Plasterboard/);
  });

  test("the toast's undo restores a deleted layer", async () => {
    await renderEditor(WALL);
    await chooseMenuItem(2, 'Delete');
    expect(await findRow(2)).toHaveAccessibleName(/Lime plaster/);
    fireEvent.press(screen.getByText('Undo'));
    expect(await findRow(2)).toHaveAccessibleName(/Mineral wool/);
  });

  test('a later edit withdraws the offer to undo a deletion', async () => {
    await renderEditor(WALL);
    await chooseMenuItem(2, 'Delete');
    await chooseMenuItem(1, 'Move outwards');
    expect(screen.queryByText('Deleted “Mineral wool”')).toBeNull();
  });
});

test('a full wall takes no further layer and says why', async () => {
  await renderEditor(FULL_WALL);
  expect(screen.getByRole('button', { name: 'Add a layer' })).toBeDisabled();
  expect(screen.getByText(/up to 20 layers/)).toBeOnTheScreen();
});
