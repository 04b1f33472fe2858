import { expect, test } from '@playwright/test';
import { buildWall } from '../builders';
import { performTouch } from './gestures';
import { getButton, openApp } from './openApp';

const WALL = buildWall({ templateId: 'oldBrick' });
const CARD_NAME = /^North wall, /;

test('a swipe deletes a wall after a confirmation', async ({ page }) => {
  await openApp(page, { walls: [WALL] });
  await performTouch(getButton(page, CARD_NAME), { deltaX: -160 });
  await getButton(page, 'Delete wall').tap();
  await expect(page.getByText('No walls yet')).toBeVisible();
});

test('a wall still opens after its deletion is cancelled', async ({ page }) => {
  await openApp(page, { walls: [WALL] });
  await performTouch(getButton(page, CARD_NAME), { deltaX: -160 });
  await getButton(page, 'Cancel').tap();
  await getButton(page, CARD_NAME).tap();
  await expect(getButton(page, 'Add a layer')).toBeVisible();
});

test('a long press duplicates a wall without opening it', async ({ page }) => {
  await openApp(page, { walls: [WALL] });
  await performTouch(getButton(page, CARD_NAME), { holdMs: 900 });
  await expect(getButton(page, /^North wall \(copy\), /)).toBeVisible();
  await expect(getButton(page, 'Add a layer')).toBeHidden();
});

test('a tap on the menu button opens the menu and leaves it open', async ({ page }) => {
  await openApp(page, { walls: [WALL] });
  await getButton(page, 'Options for North wall').tap();
  await getButton(page, 'Duplicate').tap();
  await expect(getButton(page, /^North wall \(copy\), /)).toBeVisible();
});

test('Enter opens the focused wall', async ({ page }) => {
  await openApp(page, { walls: [WALL] });
  await getButton(page, CARD_NAME).press('Enter', { delay: 50 });
  await expect(getButton(page, 'Add a layer')).toBeVisible();
});

test('a double click on a template opens one editor', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'New wall').click();
  await getButton(page, /^Old brick wall/).dblclick({ position: { x: 80, y: 4 } });
  await getButton(page, 'Back').click();
  await expect(page.getByText('No walls yet')).toBeVisible();
});

test('the list is marked busy only until it matches the typed query', async ({ page }) => {
  const walls = Array.from({ length: 8 }, (_, index) => buildWall({ name: `Wall ${index}` }));
  await openApp(page, { walls });
  // The busy state lasts a few frames, which polling could miss.
  const busyStates = await page.locator('[aria-busy]', { hasText: 'Wall 0' }).evaluateHandle(list => {
    const states = [];
    new MutationObserver(() =>
      states.push({ isBusy: list.ariaBusy === 'true', hasCards: list.textContent.includes('Wall 0') }),
    ).observe(list, { attributeFilter: ['aria-busy'] });
    return states;
  });
  await page.getByLabel('Search by name or place').fill('attic');
  await page.getByText('No matching walls').waitFor();
  expect(await busyStates.jsonValue()).toEqual([
    { isBusy: true, hasCards: true },
    { isBusy: false, hasCards: false },
  ]);
});

test('scrolling reaches walls beyond the first page', async ({ page }) => {
  const walls = Array.from({ length: 45 }, (_, index) =>
    buildWall({ name: `Wall ${index}`, updatedAt: new Date(Date.UTC(2026, 0, 1 + index)).toISOString() }),
  );
  await openApp(page, { walls });
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Wall 0', { exact: true })).toBeVisible({ timeout: 300 });
  }).toPass();
});
