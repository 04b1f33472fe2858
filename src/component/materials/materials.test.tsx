import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildCustomMaterial, buildWall } from '../../../test/builders';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';

const BOARD = buildCustomMaterial({ lambda: 0.0347123, mu: 7.77777, density: 33.333 });
const WALL = buildWall({ name: 'Attic wall', layers: [[BOARD.id, 100]] });

type Options = Parameters<typeof renderApp>[0];

async function renderMaterials(options?: Options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  await pressButton(/^My materials/);
  return { ...app, readMaterials: async () => (await app.repositories.listCustomMaterials()).materials };
}

async function renderBoardForm(options?: Options) {
  const app = await renderMaterials({ materials: [BOARD], ...options });
  await pressButton(/^Data sheet board/);
  await screen.findByLabelText('Name');
  return app;
}

async function renderFilledForm() {
  const app = await renderMaterials();
  await pressButton('New material');
  await fillField('Name', 'Cork board');
  await fillField('Thermal conductivity λ', '0,04');
  await fillField('Vapour resistance factor μ', '10');
  await fillField('Thickness', '6 cm');
  return app;
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'New material' });
}

test('the empty list says what own materials are for', async () => {
  await renderMaterials();
  expect(await screen.findByText('No materials of your own yet')).toBeOnTheScreen();
});

describe('a new material', () => {
  test('is listed after saving', async () => {
    await renderFilledForm();
    await saveForm();
    expect(
      screen.getByRole('button', { name: /^Cork board, Insulation · λ\s0\.04 · μ\s10/ }),
    ).toBeOnTheScreen();
  });

  test('stores its category and switches', async () => {
    const { readMaterials } = await renderFilledForm();
    if (Platform.OS === 'ios') {
      await pressButton('Category, Insulation');
    }
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'board');
    fireEvent(screen.getByLabelText('Wood-based'), 'valueChange', true);
    await saveForm();
    expect(await readMaterials()).toMatchObject([
      { category: 'board', woodBased: true, capillaryActive: false },
    ]);
  });

  test('needs only sd as a sheet', async () => {
    const { readMaterials } = await renderMaterials();
    await pressButton('New material');
    await fillField('Name', 'Foil');
    fireEvent.press(screen.getByRole('radio', { name: 'Sheet' }));
    await fillField('sd value', '18');
    await saveForm();
    expect(await readMaterials()).toMatchObject([{ kind: 'sheet', sdM: 18, category: 'membrane' }]);
  });

  test('takes sd at a stated thickness in place of μ', async () => {
    const { readMaterials } = await renderFilledForm();
    fireEvent.press(screen.getByRole('radio', { name: 'sd' }));
    await fillField('sd value', '3');
    await saveForm();
    expect(await readMaterials()).toMatchObject([{ mu: 50, statedSdM: 3 }]);
  });

  test.each([
    ['kind', 'Sheet', 'Solid'],
    ['vapour figure', 'sd', 'μ'],
  ])('keeps the typed μ when the %s is changed and changed back', async (_, otherOption, initialOption) => {
    await renderFilledForm();
    fireEvent.press(screen.getByRole('radio', { name: otherOption }));
    fireEvent.press(screen.getByRole('radio', { name: initialOption }));
    expect(screen.getByLabelText('Vapour resistance factor μ')).toHaveDisplayValue('10');
  });

  test('asks before discarding figures that the chosen kind hides', async () => {
    await renderFilledForm();
    fireEvent.press(screen.getByRole('radio', { name: 'Sheet' }));
    await pressButton('Back');
    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
  });

  test('is not stored while a field is invalid', async () => {
    const { readMaterials } = await renderFilledForm();
    await fillField('Thermal conductivity λ', '35');
    await pressButton('Save');
    expect(await screen.findByText(/Enter a value from 0.01 to 5 W\/mK/)).toBeOnTheScreen();
    expect(await readMaterials()).toEqual([]);
  });

  test('is stored once on a double tap', async () => {
    const { readMaterials } = await renderFilledForm();
    const button = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByRole('button', { name: 'New material' });
    expect(await readMaterials()).toHaveLength(1);
  });

  test('can be saved again after a failed write', async () => {
    const { driver, readMaterials } = await renderFilledForm();
    jest.spyOn(driver, 'executeBatch').mockRejectedValueOnce(new Error('database or disk is full'));
    await pressButton('Save');
    await screen.findByText(/The material could not be saved/);
    await saveForm();
    expect(await readMaterials()).toMatchObject([{ name: 'Cork board' }]);
  });
});

describe('leaving a form with typed text', () => {
  test('keeps the text on "Keep editing"', async () => {
    await renderFilledForm();
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cork board');
  });

  test('returns to the list on "Discard"', async () => {
    await renderFilledForm();
    await pressButton('Back');
    await pressButton('Discard');
    expect(await screen.findByText('No materials of your own yet')).toBeOnTheScreen();
  });
});

describe('a stored material', () => {
  test('closes without a question while it is unchanged', async () => {
    await renderBoardForm();
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: 'New material' })).toBeOnTheScreen();
  });

  test('keeps its SI values when it is saved unchanged in US units', async () => {
    const { readMaterials } = await renderBoardForm({ settings: { unitSystem: 'us' } });
    await saveForm();
    expect(await readMaterials()).toEqual([BOARD]);
  });

  test('is deleted after a confirmation', async () => {
    const { readMaterials } = await renderBoardForm();
    await pressButton('Delete material');
    await pressButton('Delete');
    await screen.findByText('No materials of your own yet');
    expect(await readMaterials()).toEqual([]);
  });

  test('reports a failed deletion', async () => {
    const { driver } = await renderBoardForm();
    jest.spyOn(driver, 'executeBatch').mockRejectedValue(new Error('disk I/O error'));
    await pressButton('Delete material');
    await pressButton('Delete');
    expect(await screen.findByText(/could not be deleted/)).toBeOnTheScreen();
  });
});

describe('a material in use', () => {
  test('cannot be deleted, and the refusal names the wall', async () => {
    await renderBoardForm({ walls: [WALL] });
    await pressButton('Delete material');
    expect(await screen.findByText('To delete it, first replace it in “Attic wall”.')).toBeOnTheScreen();
  });

  test('cannot change its kind', async () => {
    await renderBoardForm({ walls: [WALL] });
    expect(screen.getByText(/The type cannot change/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Sheet' })).toBeNull();
  });

  test('recalculates the wall when it is edited', async () => {
    await renderBoardForm({ walls: [WALL] });
    await fillField('Thermal conductivity λ', '0.1');
    await saveForm();
    await pressButton('Back');
    await pressButton('Back');
    // 1 / (0.13 + 0.1 / 0.1 + 0.04)
    expect(await screen.findByText('0.85')).toBeOnTheScreen();
  });
});
