import { expect, type Locator, type Page, test } from '@playwright/test';
import { buildWall } from '../builders';
import { getButton, openApp, openEditor } from './openApp';

const WALL = buildWall({ templateId: 'insideInsulation' });
const MAX_TAB_COUNT = 60;

test.use({ viewport: { width: 1440, height: 900 }, hasTouch: false });

function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

/** Presses Tab until `control` has the focus. */
async function tabTo(control: Locator) {
  await control.waitFor();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await control.evaluate(element => element.matches(':focus'))) {
      return;
    }
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${control} has no focus after ${MAX_TAB_COUNT} presses of Tab.`);
}

async function tabToAndPress(control: Locator, key: 'Enter' | 'Space') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

test('a wall is created, changed, fixed and saved without a mouse', async ({ page }) => {
  await openApp(page);
  await tabToAndPress(getButton(page, 'New wall'), 'Enter');
  await tabToAndPress(getButton(page, /^Inside insulation/), 'Space');
  await tabToAndPress(getButton(page, /^Layer 2: /), 'Enter');
  await tabTo(page.getByRole('textbox', { name: 'Thickness' }));
  await page.keyboard.type('100');
  await page.keyboard.press('Escape');
  await expect(getButton(page, /^Layer 2: Mineral wool, .*, 100\smm/)).toBeFocused();
  await tabToAndPress(getButton(page, /^Apply/).first(), 'Enter');
  await tabToAndPress(getButton(page, 'Save'), 'Enter');

  await expect(getButton(page, /^Inside insulation, .*Acceptable/)).toBeVisible();
});

test.describe('in the editor', () => {
  test.beforeEach(({ page }) => openEditor(page, WALL));

  test('the result stands beside the layers and follows an edit', async ({ page }) => {
    const layerBox = (await getButton(page, /^Layer 2: /).boundingBox())!;
    const verdictBox = (await getHeading(page, 'At risk').boundingBox())!;
    expect(verdictBox.x).toBeGreaterThan(layerBox.x + layerBox.width);

    await getButton(page, /^Apply/)
      .first()
      .click();

    await expect(page.getByRole('status').getByRole('heading', { name: 'Acceptable' })).toBeInViewport();
  });

  test('a control shows hover and focus', async ({ page }) => {
    const roomChip = getButton(page, /^Room: /);
    await expect(roomChip).toHaveCSS('background-image', 'none');
    await roomChip.hover();
    await expect(roomChip).toHaveCSS('background-image', /linear-gradient/);
    await tabTo(roomChip);
    await expect(roomChip).toHaveCSS('outline', /solid 2px/);
  });

  test('Tab goes from the title through the conditions to the layers', async ({ page }) => {
    await getButton(page, /^Layer 2/).waitFor();
    await expect(getHeading(page, 'Rename: North wall')).toBeFocused();
    for (const name of [
      /^Rename/,
      'Wall options',
      /^Place/,
      /^Room/,
      /^Layer 1/,
      'Options for layer 1',
      /^Layer 2/,
    ]) {
      await page.keyboard.press('Tab');
      await expect(getButton(page, name)).toBeFocused();
    }
  });

  test('Space and the arrow keys select an option', async ({ page }) => {
    await page.getByRole('radio', { name: 'Roof' }).press('Space');
    await expect(page.getByRole('radio', { name: 'Roof' })).toBeChecked();
    await page.keyboard.press('ArrowLeft');
    await expect(page.getByRole('radio', { name: 'Wall' })).toBeChecked();
  });

  test('Escape closes the dialog, the sheet and the screen in turn, and focuses each opener', async ({
    page,
  }) => {
    await getButton(page, /^Layer 2: /).press('Space');
    await getButton(page, 'Figures from a data sheet').press('Enter');
    const termButton = getButton(page, /^Explain: /).first();
    await termButton.press('Enter');
    await getButton(page, 'OK').waitFor();

    for (const opener of [termButton, getButton(page, /^Layer 2: /), getButton(page, /^North wall, /)]) {
      await page.keyboard.press('Escape');
      await expect(opener).toBeFocused();
    }
  });

  test('Shift+Tab does not reach the editor below a sheet', async ({ page }) => {
    await getButton(page, /^Room: /).press('Enter');
    await getButton(page, 'Done').press('Shift+Tab');
    await expect(page.locator('main').filter({ hasText: 'Add a layer' }).locator(':focus')).toHaveCount(0);
  });

  test('Tab wraps around in a dialog', async ({ page }) => {
    await getButton(page, 'Wall options').press('Enter');
    await getButton(page, 'Cancel').press('Tab');
    await page.keyboard.press('Shift+Tab');
    await expect(getButton(page, 'Cancel')).toBeFocused();
  });

  test('the focus moves to another layer when its own is deleted', async ({ page }) => {
    await getButton(page, 'Options for layer 2').press('Enter');
    await getButton(page, 'Delete').press('Enter');
    await expect(getButton(page, /^Layer 1: /)).toBeFocused();
  });

  test('Escape cancels a renaming and stays in the editor', async ({ page }) => {
    await getButton(page, 'Rename: North wall').press('Enter');
    await page.getByRole('textbox', { name: 'Name' }).fill('Attic');
    await page.keyboard.press('Escape');
    await expect(getButton(page, 'Rename: North wall')).toBeFocused();
  });

  test('Escape clears a search before it leaves the screen', async ({ page }) => {
    await getButton(page, /^Place: /).click();
    const searchField = page.getByRole('textbox', { name: /^Search for a city/ });
    await searchField.fill('Oslo');
    await page.keyboard.press('Escape');
    await expect(searchField).toHaveValue('');
    await page.keyboard.press('Escape');
    await expect(getButton(page, /^Place: /)).toBeFocused();
  });

  test('Escape opens the discard question, and a second one returns to the field', async ({ page }) => {
    await getButton(page, /^Place: /).click();
    await page.getByRole('tab', { name: 'Coordinates' }).click();
    const latitudeField = page.getByRole('textbox', { name: /^Latitude/ });
    await latitudeField.fill('north');
    await page.keyboard.press('Escape');
    await expect(getButton(page, 'Keep editing')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(latitudeField).toBeFocused();
  });

  test('Ctrl+Z undoes a change on the place screen', async ({ page }) => {
    await getButton(page, /^Place: /).click();
    await page.getByRole('textbox', { name: /^Search for a city/ }).fill('Oslo');
    await page.getByRole('radio', { name: /^Oslo/ }).click();
    await page.keyboard.press('ControlOrMeta+z');
    await getButton(page, 'Done').click();
    await expect(getButton(page, /^Place: Berlin/)).toBeVisible();
  });

  test('Ctrl+Z changes nothing below a dialog', async ({ page }) => {
    await page.getByRole('radio', { name: 'Roof' }).click();
    await getButton(page, 'Wall options').click();
    await getButton(page, 'Cancel').press('ControlOrMeta+z');
    await getButton(page, 'Cancel').click();
    await expect(page.getByRole('radio', { name: 'Roof' })).toBeChecked();
  });
});
