import { expect, type Page, test } from '@playwright/test';
import { buildWall } from '../builders';
import { performTouch } from './gestures';
import { getButton, openEditor } from './openApp';

const WALL = buildWall({ templateId: 'insideInsulation' });

async function deleteSecondLayer(page: Page) {
  await getButton(page, 'Options for layer 2').tap();
  await getButton(page, 'Delete').tap();
  await expect(getButton(page, /^Layer 2: Lime plaster/)).toBeVisible();
}

async function getGapAfterFirstRow(page: Page) {
  const firstBox = (await getButton(page, /^Layer 1: /).boundingBox())!;
  const secondBox = (await getButton(page, /^Layer 2: /).boundingBox())!;
  return secondBox.y - firstBox.y - firstBox.height;
}

test('a finger drags a layer to a new position', async ({ page }) => {
  await openEditor(page, WALL);
  await performTouch(getButton(page, 'Options for layer 2'), { deltaY: 300, holdMs: 400 });
  await expect(getButton(page, /^Layer 5: Mineral wool/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the first drag scrolls the list when it rests at the lower edge', async ({ page }) => {
  await openEditor(page, buildWall({ layers: [['stone_wool'], ...Array(11).fill(['gypsum_board'])] }));
  await getButton(page, 'Options for layer 12').waitFor();
  const grip = getButton(page, 'Options for layer 1');
  const deltaY = (await getButton(page, /^Result: /).boundingBox())!.y - (await grip.boundingBox())!.y - 50;
  await performTouch(grip, { deltaY, holdMs: 400, restMs: 2500 });
  await expect(getButton(page, /^Layer 12: Mineral wool/)).toBeInViewport();
});

test('a mouse drags a layer without holding it first', async ({ page }) => {
  await openEditor(page, WALL);
  await getButton(page, 'Options for layer 1').hover();
  const { x, y } = (await getButton(page, 'Options for layer 1').boundingBox())!;
  await page.mouse.down();
  for (let offset = 30; offset <= 110; offset += 5) {
    await page.mouse.move(x + 22, y + offset);
    await page.waitForTimeout(25);
  }
  await page.mouse.up();
  await expect(getButton(page, /^Layer 2: Plasterboard/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a swipe deletes a layer without opening it', async ({ page }) => {
  await openEditor(page, WALL);
  await performTouch(getButton(page, /^Layer 2: /), { deltaX: -150 });
  await expect(getButton(page, /^Layer 2: Lime plaster/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a short swipe keeps the layer', async ({ page }) => {
  await openEditor(page, WALL);
  await performTouch(getButton(page, /^Layer 2: /), { deltaX: -40 });
  await expect(getButton(page, /^Layer 2: Mineral wool/)).toBeVisible();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a tap on a layer opens its sheet and leaves it open', async ({ page }) => {
  await openEditor(page, WALL);
  await getButton(page, /^Layer 1: /).tap();
  await getButton(page, 'Done').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Ctrl+Z restores a deleted layer', async ({ page }) => {
  await openEditor(page, WALL);
  await deleteSecondLayer(page);
  await page.keyboard.press('ControlOrMeta+z');
  await expect(getButton(page, /^Layer 2: Mineral wool/)).toBeVisible();
});

test('the rows close up after a layer is deleted', async ({ page }) => {
  await openEditor(page, WALL);
  await deleteSecondLayer(page);
  await expect.poll(() => getGapAfterFirstRow(page)).toBeCloseTo(1, 0);
});

test('typing replaces the name, and Enter ends the edit', async ({ page }) => {
  await openEditor(page, WALL);
  await getButton(page, 'Rename: North wall').tap();
  await expect(page.getByLabel('Name', { exact: true })).toBeFocused();
  await page.keyboard.type('Attic', { delay: 30 });
  await page.keyboard.press('Enter');
  await expect(getButton(page, 'Rename: Attic')).toBeVisible();
});
