import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildWall } from '../../../test/builders';
import { fillField, pressButton, readStoredWalls, renderEditor } from '../../../test/renderApp';

const WALL = buildWall({ templateId: 'oldBrick' });

/** Changes the field's text once for each of `texts`, and stays in the field. */
async function typeName(...texts: string[]) {
  await pressButton(/^Rename: /);
  texts.forEach(text => fireEvent.changeText(screen.getByLabelText('Name'), text));
}

async function chooseMenuItem(name: RegExp) {
  await pressButton('Wall options');
  await pressButton(name);
}

describe('name', () => {
  test('is stored trimmed, without leaving the field', async () => {
    const { repositories } = await renderEditor(WALL);
    await typeName(' Attic ');
    await waitFor(async () => expect((await readStoredWalls(repositories))[0].name).toBe('Attic'));
  });

  test.each([' ', 'x'.repeat(61)])('"%s" shows an error and keeps the old name', async text => {
    await renderEditor(WALL);
    await typeName('x', text);
    expect(screen.getByText('Enter a name of 1 to 60 characters.')).toBeOnTheScreen();
    await pressButton('Back');
    expect(await screen.findByText('North wall')).toBeOnTheScreen();
  });

  test('stays in the field while it is too long', async () => {
    await renderEditor(WALL);
    await pressButton(/^Rename: /);
    await fillField('Name', 'x'.repeat(61));
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('x'.repeat(61));
  });

  test('is one undo step for all its keystrokes', async () => {
    await renderEditor(WALL);
    await typeName('A', 'At', 'Attic');
    await pressButton('Undo');
    expect(screen.getByRole('button', { name: 'Rename: North wall' })).toBeOnTheScreen();
  });
});

test('undo is disabled before the first edit', async () => {
  await renderEditor(WALL);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('revert returns to the wall as it was opened', async () => {
  await renderEditor(WALL);
  await typeName('Attic');
  fireEvent.press(screen.getByRole('radio', { name: 'Roof' }));
  await chooseMenuItem(/^Revert/);
  expect(screen.getByRole('button', { name: 'Rename: North wall' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Wall' })).toBeChecked();
});

test('a variant opens as a copy of the wall', async () => {
  await renderEditor(WALL);
  await chooseMenuItem(/^Duplicate as variant/);
  await screen.findByText(/^Original saved/);
  expect(screen.getByRole('button', { name: 'Rename: North wall (variant)' })).toBeOnTheScreen();
});

test('compare opens the picker with the wall selected', async () => {
  await renderEditor(WALL, { walls: [buildWall({ name: 'South wall', templateId: 'oldBrick' })] });
  await chooseMenuItem(/^Compare/);
  expect(await screen.findByRole('checkbox', { name: /North wall/ })).toBeChecked();
});
