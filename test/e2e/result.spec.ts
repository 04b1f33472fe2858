import { expect, type Page, test } from '@playwright/test';
import type { Wall } from '../../src/api/wall/types';
import { buildWall } from '../builders';
import { getButton, openApp, openEditor } from './openApp';

async function openResult(page: Page, wall: Wall) {
  await openEditor(page, wall);
  await getButton(page, /^Result: /).click();
}

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

test('Ctrl+Z undoes an applied fix', async ({ page }) => {
  await openResult(page, buildWall({ templateId: 'insideInsulation' }));
  await getButton(page, /^Apply/).dblclick();
  await expect(getHeading(page, 'Acceptable')).toBeVisible();

  await page.keyboard.press('ControlOrMeta+z');

  await expect(getHeading(page, 'At risk')).toBeVisible();
});

test('applying from the end of the screen scrolls to the new verdict', async ({ page }) => {
  const uValueTarget = { kind: 'custom', uValue: 0.2 } as const;
  await openResult(page, buildWall({ templateId: 'outsideInsulation', uValueTarget }));
  await getButton(page, /^U-value target/).click();
  await expect(getHeading(page, 'Safe')).not.toBeInViewport();

  await getButton(page, /^Apply/).click();

  await expect(getHeading(page, 'Safe')).toBeInViewport();
});

test('three walls fit side by side on a phone in German', async ({ page }) => {
  const walls = ['A', 'B', 'C'].map(name => buildWall({ name, templateId: 'outsideInsulation' }));
  await openApp(page, { walls, settings: { language: 'de' } });
  await getButton(page, /vergleichen$/).click();
  for (const { name } of walls) {
    await page.getByRole('checkbox', { name: new RegExp(`^${name},`) }).click();
  }
  await getButton(page, 'Drei Bauteile vergleichen').click();

  await expect(page.getByRole('group', { name: 'C: Unbedenklich' })).toBeInViewport({ ratio: 0.99 });
});
