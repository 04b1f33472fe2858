import { expect, type Page, test } from '@playwright/test';
import { createWallFromTemplate, getButton } from './openApp';

async function openInstalledApp(page: Page) {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

async function checkWallAtCoordinates(page: Page, coordinates: string) {
  await createWallFromTemplate(page, 'Inside insulation');
  await getButton(page, /^Place: /).click();
  await page.getByRole('tab', { name: 'Coordinates' }).click();
  await page.getByLabel('Latitude').fill(coordinates);
  await getButton(page, 'Use these coordinates').click();
  await page.getByRole('heading', { name: /^near / }).waitFor();
  await getButton(page, 'Back').click();
}

async function downloadPdf(page: Page) {
  await getButton(page, 'Share as PDF').click();
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, /PDF/).click();
  return downloadPromise;
}

test('starts offline and gives a full result for a place that it has not looked up before', async ({
  page,
  context,
}) => {
  await openInstalledApp(page);
  await context.setOffline(true);
  await page.reload();
  await checkWallAtCoordinates(page, '44.98, -93.27');
  await expect(page.getByRole('heading', { name: 'At risk' })).toBeVisible();
  await expect(page.getByText(/^Near Minneapolis, water condenses/)).toBeVisible();
  await expect(getButton(page, /^Apply/)).toBeVisible();
});

test('makes a PDF offline', async ({ page, context }) => {
  await openInstalledApp(page);
  await context.setOffline(true);
  await page.reload();
  await createWallFromTemplate(page, 'Roof');
  const download = await downloadPdf(page);
  expect(download.suggestedFilename()).toMatch(/^Roof.*\.pdf$/);
});

test('requests nothing from another origin', async ({ page, context, baseURL }) => {
  const origins = new Set<string>();
  context.on('request', request => origins.add(new URL(request.url()).origin));
  // The Content-Security-Policy would stop a foreign request before it is reported.
  const policyViolations: string[] = [];
  page.on('console', message => {
    if (message.text().includes('Content Security Policy')) {
      policyViolations.push(message.text());
    }
  });
  await openInstalledApp(page);
  await checkWallAtCoordinates(page, '45.65, 25.61');
  await downloadPdf(page);
  expect([...origins]).toEqual([baseURL]);
  expect(policyViolations).toEqual([]);
});

test('reads the position from the browser and not from a stand-in', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 59.9, longitude: 10.8 });
  await page.goto('/?location=denied');
  await createWallFromTemplate(page, 'Roof');
  await getButton(page, /^Place: /).click();
  await page.getByRole('tab', { name: 'Location' }).click();
  await getButton(page, 'Use my location').click();
  await expect(page.getByRole('heading', { name: 'near Oslo' })).toBeVisible();
});

test('asks for persistent storage', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.hasRequestedPersistence = true);
  });
  await page.goto('/');
  await expect.poll(() => page.evaluate(() => window.hasRequestedPersistence)).toBe(true);
});

test('has a manifest that Chromium accepts', async ({ page, context }) => {
  await openInstalledApp(page);
  const session = await context.newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({ name: 'Dewline', display: 'standalone' });
});

test('tells a second window that the app is open, and opens there once the first is closed', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await createWallFromTemplate(page, 'Roof');
  await getButton(page, 'Save').click();
  await getButton(page, 'New wall').waitFor();

  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Dewline is already open in another window')).toBeVisible();
  await page.close();
  await getButton(secondPage, 'Try again').click();
  await expect(getButton(secondPage, /^Roof/)).toBeVisible();
});

test('keeps the open edit while a new version is installed', async ({ page }) => {
  await openInstalledApp(page);
  await createWallFromTemplate(page, 'Old brick wall');
  await getButton(page, /^Layer 2/).click();
  await page.getByRole('textbox', { name: 'Thickness' }).fill('510');

  // A service worker under another URL is a new version to the browser.
  await page.evaluate(() => navigator.serviceWorker.register('sw.js?version=2'));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await expect(page.getByRole('textbox', { name: 'Thickness' })).toHaveValue('510');

  await page.reload();
  await getButton(page, /^Old brick wall/).click();
  await expect(getButton(page, /^Layer 2/)).toContainText('510');
});
