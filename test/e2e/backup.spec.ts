import { readFile } from 'node:fs/promises';
import { expect, type Page, test } from '@playwright/test';
import { buildCustomMaterial, buildWall } from '../builders';
import { getButton, openApp, openEditor } from './openApp';

async function openBackupScreen(page: Page) {
  await getButton(page, 'Settings').click();
  await getButton(page, /^Backup/).click();
}

async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return download;
}

test('a downloaded backup restores its wall in a fresh browser', async ({ page, browser }) => {
  const board = buildCustomMaterial();
  const wall = buildWall({ name: 'Țiglă "<b>" {{x}} 🧱', layers: [[board.id, 60]] });
  await openApp(page, { walls: [wall], materials: [board] });
  await openBackupScreen(page);
  await getButton(page, 'Back up everything').click();
  const backup = await downloadFile(page, 'Export file');

  const freshPage = await browser.newPage();
  await openApp(freshPage);
  await openBackupScreen(freshPage);
  const fileChooser = freshPage.waitForEvent('filechooser');
  await getButton(freshPage, 'Choose a file').click();
  await (await fileChooser).setFiles(await backup.path());
  await getButton(freshPage, 'Add 1 wall and 1 own material').click();
  await freshPage.getByText('Added 1 wall and 1 own material').waitFor();
  await freshPage.reload();

  await expect(freshPage.getByText(wall.name, { exact: true })).toBeVisible();
  await freshPage.close();
});

test('downloads the open wall as a PDF with its author', async ({ page }) => {
  await openEditor(page, buildWall({ templateId: 'insideInsulation' }));
  await getButton(page, /^Result/).click();
  await getButton(page, 'Share as PDF').click();
  await page.getByLabel('Prepared by').fill('Energy office');
  const pdf = await downloadFile(page, 'Share PDF');

  expect(pdf.suggestedFilename()).toBe('North wall.pdf');
  expect(await readFile(await pdf.path(), 'latin1')).toMatch(/^%PDF-.*\/Author \(.*%%EOF\s*$/s);
});

test('loads neither the PDF generator nor the licences at start-up', async ({ page }) => {
  const urls: string[] = [];
  page.on('request', request => urls.push(request.url()));
  await openApp(page);
  expect(urls.filter(url => /jspdf|api\/report\/pdf|licences\.json/.test(url))).toEqual([]);
});
