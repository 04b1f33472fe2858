import { expect, test } from '@playwright/test';
import { buildWall } from '../builders';
import { createWallFromTemplate, getButton, openApp, openEditor } from './openApp';

test('a fresh install shows the empty list with a New wall button', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('No walls yet')).toBeVisible();
  await expect(getButton(page, 'New wall')).toBeVisible();
});

test('240 mm of solid brick has a U-value of 2.13', async ({ page }) => {
  await openApp(page);
  await createWallFromTemplate(page, 'Blank');
  await getButton(page, 'Add a layer').tap();
  await getButton(page, /^Solid brick/).tap();
  await page.getByRole('textbox', { name: 'Thickness' }).fill('240');
  await getButton(page, 'Done').tap();
  await expect(getButton(page, /^Result: /)).toContainText('2.13');
});

test('inside insulation without a retarder is at risk, and the reason names the interface and months', async ({
  page,
}) => {
  await openApp(page);
  await createWallFromTemplate(page, 'Inside insulation');
  await getButton(page, /^Result: /).tap();
  await expect(page.getByRole('heading', { name: 'At risk' })).toBeVisible();
  await expect(
    page.getByText(/^In Berlin, .*between the mineral wool and the lime plaster from October to March/),
  ).toBeVisible();
});

test('applying the retarder adds a marked layer and makes the wall acceptable', async ({ page }) => {
  await openEditor(page, buildWall({ templateId: 'insideInsulation' }));
  await getButton(page, /^Result: /).tap();
  await getButton(page, /^Apply.*vapour retarder/).tap();
  await expect(page.getByRole('heading', { name: 'Acceptable' })).toBeVisible();
  await getButton(page, 'Back').tap();
  await expect(getButton(page, /^Layer 2: Vapour retarder/)).toContainText('Added by fix');
});

test('an indoor pool has humidity class 5 and changes the verdict of a safe wall', async ({ page }) => {
  await openEditor(page, buildWall({ templateId: 'aeratedConcrete' }));
  await expect(getButton(page, /^Result: Safe/)).toBeVisible();
  await getButton(page, /^Room: /).tap();
  await page.getByRole('radio', { name: /^Indoor pool/ }).tap();
  await expect(page.getByRole('radio', { name: /Humidity class 5/ })).toBeChecked();
  await getButton(page, 'Done').tap();
  await expect(getButton(page, /^Result: (Acceptable|At risk)/)).toBeVisible();
});

test('a denied location permission opens Coordinates and leaves the wall unchanged', async ({ page }) => {
  await openEditor(page, buildWall({ templateId: 'oldBrick' }), { location: 'denied' });
  await getButton(page, /^Place: /).tap();
  await page.getByRole('tab', { name: 'Location' }).tap();
  await getButton(page, 'Use my location').tap();
  await expect(page.getByRole('tab', { name: 'Coordinates', selected: true })).toBeVisible();
  await getButton(page, 'Back').tap();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a fixed and saved wall is listed with the same verdict after a reload', async ({ page }) => {
  await openApp(page);
  await createWallFromTemplate(page, 'Inside insulation');
  await getButton(page, /^Result: /).tap();
  await getButton(page, /^Apply.*vapour retarder/).tap();
  await getButton(page, 'Save').tap();
  await getButton(page, 'New wall').waitFor();
  await page.reload();
  await expect(getButton(page, /^Inside insulation.*Acceptable/)).toBeVisible();
});
