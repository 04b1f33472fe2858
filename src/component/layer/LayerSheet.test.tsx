import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildWall } from '../../../test/builders';
import {
  buildLinedWall,
  chooseMaterial,
  renderLayerSheet,
  waitForStoredLayers,
  withinFooter,
} from '../../../test/layerSheet';
import { fillField, pressButton, renderEditor } from '../../../test/renderApp';

function createKeyboard() {
  const listeners = new Set<(shortcut: 'undo') => void>();
  return {
    services: {
      subscribeToShortcuts(listener: (shortcut: 'undo') => void) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    pressUndo: () => act(() => [...listeners].forEach(listener => listener('undo'))),
  };
}

async function renderSaveMaterialForm() {
  const app = await renderLayerSheet(3, buildLinedWall({ lambdaOverride: 0.02 }));
  await pressButton('Save as my material');
  await fillField('Material name', 'Super batt');
  return app;
}

test('deleting the layer closes the sheet', async () => {
  const { repositories } = await renderLayerSheet(3, buildLinedWall());
  await pressButton('Delete layer');
  await waitForStoredLayers(repositories, layers => expect(layers).toHaveLength(5));
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
});

test('a layer of a wall that cannot be assessed can still be edited', async () => {
  const framedLayer = ['stone_wool', 60, { framing: { areaFraction: 0.15, lambda: 0.13 } }];
  await renderLayerSheet(1, buildWall({ layers: Array(4).fill(framedLayer) }));
  fireEvent(screen.getByLabelText('Between studs or rafters'), 'valueChange', false);
  expect(await screen.findByRole('status', { name: /U \d/ })).toBeOnTheScreen();
});

test('the material card speaks its visible text in order', async () => {
  await renderLayerSheet(3, buildLinedWall({ lambdaOverride: 0.02 }));
  expect(screen.getByRole('button', { name: /, Change$/ })).toHaveAccessibleName(
    /^Mineral wool \(stone\), λ\s0\.02\s·\sμ\s1, Your own figures, Change$/,
  );
});

describe('the undo shortcut', () => {
  test('undoes one edit in the sheet', async () => {
    const { services, pressUndo } = createKeyboard();
    await renderLayerSheet(3, buildLinedWall(), { services });
    await pressButton('Thicker');
    await pressButton('Thicker');
    pressUndo();
    expect(screen.getByLabelText('Thickness')).toHaveDisplayValue('85');
  });

  test('returns to the material choice when it removes the layer just added', async () => {
    const { services, pressUndo } = createKeyboard();
    await renderEditor(buildLinedWall(), { services });
    await pressButton('Add a layer');
    await chooseMaterial('Graphite EPS');
    pressUndo();
    expect(await screen.findByLabelText('Search materials')).toBeOnTheScreen();
  });

  test('closes the sheet when it removes a layer added earlier', async () => {
    const { services, pressUndo } = createKeyboard();
    await renderEditor(buildLinedWall(), { services });
    await pressButton('Add a layer');
    await chooseMaterial('Graphite EPS');
    await pressButton('Done');
    await pressButton(/^Layer 7:/);
    pressUndo();
    expect(await screen.findByRole('button', { name: /^Layer 6:/ })).toBeOnTheScreen();
  });

  test('leaves no way to add a layer once it has restored the twentieth', async () => {
    const { services, pressUndo } = createKeyboard();
    await renderLayerSheet(1, buildWall({ layers: Array(20).fill(['osb']) }), { services });
    await pressButton('Delete layer');
    await pressButton('Add a layer');
    pressUndo();
    expect(await screen.findByText('No room for another layer')).toBeOnTheScreen();
  });
});

describe('"Save as my material"', () => {
  test('makes the layer use the new material with the same result', async () => {
    await renderSaveMaterialForm();
    expect(withinFooter().getByText('0.21')).toBeOnTheScreen();
    await pressButton('Save material');
    await screen.findByRole('button', { name: /^Super batt, .*, Change$/ });
    expect(withinFooter().getByText('0.21')).toBeOnTheScreen();
  });

  test('stores one material on a double tap', async () => {
    const { repositories } = await renderSaveMaterialForm();
    const button = screen.getByRole('button', { name: 'Save material' });
    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Saved to My materials');
    expect((await repositories.listCustomMaterials()).materials).toHaveLength(1);
  });

  test('asks for a name', async () => {
    await renderSaveMaterialForm();
    await fillField('Material name', ' ');
    await pressButton('Save material');
    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  test('shows a failed write and keeps the name', async () => {
    const { driver } = await renderSaveMaterialForm();
    jest.spyOn(driver, 'executeBatch').mockRejectedValue(new Error('database or disk is full'));
    await pressButton('Save material');
    expect(await screen.findByText(/The material could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Material name')).toHaveDisplayValue('Super batt');
  });
});
