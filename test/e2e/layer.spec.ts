import { expect, type Page, test } from '@playwright/test';
import { buildWall } from '../builders';
import { getButton, openEditor } from './openApp';

function getSlider(page: Page) {
  return page.getByRole('slider', { name: 'Layer thickness' });
}

function getThicknessField(page: Page) {
  return page.getByRole('textbox', { name: 'Thickness', exact: true });
}

/** The point of the slider that stands for `thicknessMm` on its 200 mm scale. */
async function getSliderPoint(page: Page, thicknessMm: number) {
  const thumbSize = 28;
  const { x, y, width, height } = await getSlider(page).evaluate(slider =>
    slider.getBoundingClientRect().toJSON(),
  );
  return { x: x + thumbSize / 2 + ((width - thumbSize) * thicknessMm) / 200, y: y + height / 2 };
}

async function performSwipe(page: Page, from: { x: number; y: number }, to: { x: number; y: number }) {
  const stepCount = 12;
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let step = 1; step <= stepCount; step++) {
    const fraction = step / stepCount;
    const point = { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ page }) => {
  await openEditor(page, buildWall({ templateId: 'insideInsulation' }));
  await getButton(page, /^Layer 2:/).click();
  await expect(getThicknessField(page)).toHaveValue('80');
});

test('a touch drag sets the thickness, and Ctrl+Z undoes all of it', async ({ page }) => {
  await performSwipe(page, await getSliderPoint(page, 80), await getSliderPoint(page, 150));
  await expect(getThicknessField(page)).toHaveValue('150');
  await page.keyboard.press('Control+z');
  await expect(getThicknessField(page)).toHaveValue('80');
});

test('a click on the track sets the thickness', async ({ page }) => {
  const { x, y } = await getSliderPoint(page, 40);
  await page.mouse.click(x, y);
  await expect(getThicknessField(page)).toHaveValue('40');
});

test('a vertical swipe from the slider scrolls the sheet and keeps the thickness', async ({ page }) => {
  await getButton(page, 'Figures from a data sheet').click();
  const from = await getSliderPoint(page, 150);
  await performSwipe(page, from, { x: from.x + 6, y: from.y - 150 });
  await expect.poll(async () => (await getSliderPoint(page, 150)).y).toBeLessThan(from.y - 50);
  await expect(getThicknessField(page)).toHaveValue('80');
});

test('the arrow keys step the slider', async ({ page }) => {
  await getSlider(page).press('ArrowRight');
  await expect(getThicknessField(page)).toHaveValue('85');
});

test('Escape returns from the material choice to the layer, then closes the sheet', async ({ page }) => {
  await getButton(page, /, Change$/).click();
  await page.getByRole('textbox', { name: 'Search materials' }).press('Escape');
  await expect(page.getByRole('dialog', { name: 'Layer 2 of 5' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the search field keeps the focus while it filters a scrolled list', async ({ page }) => {
  await getButton(page, /, Change$/).click();
  await getButton(page, /^Phenolic foam/).scrollIntoViewIfNeeded();
  const searchField = page.getByRole('textbox', { name: 'Search materials' });
  await searchField.pressSequentially('drywall', { delay: 30 });
  await expect(searchField).toBeFocused();
  await expect(getButton(page, /^Plasterboard/)).toBeInViewport();
});
