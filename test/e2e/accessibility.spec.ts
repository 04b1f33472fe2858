import { expect, type Page, test } from '@playwright/test';
import axe from 'axe-core';
import { buildCustomMaterial, buildWall } from '../builders';
import { getButton, openApp, openEditor } from './openApp';

const WALL = buildWall({ templateId: 'insideInsulation' });
const OTHER_WALL = buildWall({ name: 'South wall', templateId: 'outsideInsulation' });

/** Each test audits many screens after one page load. */
test.describe.configure({ timeout: 300_000 });

async function findSeriousViolations(page: Page) {
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run({ resultTypes: ["violations"] })');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Runs all of axe's default rules in both colour schemes, once the heading `title` is visible. */
async function auditScreen(page: Page, title: string | RegExp) {
  await page.getByRole('heading', { name: title, exact: true }).first().waitFor();
  await expect(page.locator('[aria-busy="true"]').filter({ visible: true })).toHaveCount(0);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    // The change of the media query is reported, and then rendered, in the following frames.
    await page.evaluate(
      'new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)))',
    );
    expect.soft(await findSeriousViolations(page), `${title}, ${colorScheme}`).toEqual([]);
  }
}

async function openAndAudit(page: Page, buttonName: string | RegExp, title: string | RegExp) {
  await getButton(page, buttonName).click();
  await auditScreen(page, title);
}

async function expandAllRows(page: Page) {
  const collapsedRows = page.getByRole('button', { expanded: false });
  while ((await collapsedRows.count()) > 0) {
    await collapsedRows.first().click();
  }
}

async function goBack(page: Page) {
  await getButton(page, 'Back').click();
}

test.beforeEach(({ page }) => page.addInitScript(axe.source));

test('the first start, the editor and its sheets have no serious violation', async ({ page }) => {
  await openApp(page);
  await auditScreen(page, 'No walls yet');
  await openAndAudit(page, 'New wall', 'New wall');
  await openAndAudit(page, /^Old brick wall/, /^Rename/);
  await openAndAudit(page, /^Room: /, 'Room');
  await getButton(page, 'Done').click();
  await openAndAudit(page, 'Add a layer', 'Add a layer');
  await page.getByRole('textbox', { name: 'Search materials' }).fill('mineral wool');
  await getButton(page, /^Mineral wool/)
    .first()
    .click();
  await page.getByRole('switch', { name: 'Between studs or rafters' }).click();
  await expandAllRows(page);
  await auditScreen(page, /^Layer \d of/);
  await getButton(page, 'Done').click();
  await openAndAudit(page, 'Options for layer 1', /^Layer 1: /);
});

test('the place screens and the discard dialog have no serious violation', async ({ page }) => {
  await openEditor(page, WALL);
  await openAndAudit(page, /^Place: /, 'Place');
  for (const name of ['Location', 'Coordinates']) {
    await page.getByRole('tab', { name }).click();
    await auditScreen(page, 'Place');
  }
  await expandAllRows(page);
  await openAndAudit(page, 'Enter your own figures', 'Own climate figures');
  await page
    .getByRole('textbox', { name: /January/ })
    .first()
    .fill('cold');
  await openAndAudit(page, 'Back', 'Discard what you typed?');
});

test('the result, the PDF form and the wide layout have no serious violation', async ({ page }) => {
  await openEditor(page, WALL);
  await getButton(page, /^Result: /).click();
  await getButton(page, /^Apply/)
    .first()
    .waitFor();
  await expandAllRows(page);
  await auditScreen(page, 'At risk');
  await openAndAudit(page, 'Share as PDF', 'PDF report');
  await goBack(page);
  await goBack(page);
  await page.setViewportSize({ width: 1440, height: 900 });
  await getButton(page, /^Apply/)
    .first()
    .click();
  await auditScreen(page, 'Acceptable');
  await openAndAudit(page, /^Layer 2: /, /^Layer 2 of/);
});

test('the list, the comparison and the settings have no serious violation', async ({ page }) => {
  await openApp(page, { walls: [WALL, OTHER_WALL], materials: [buildCustomMaterial()] });
  await auditScreen(page, 'Walls');
  await getButton(page, 'Compare walls').click();
  await page.getByRole('checkbox', { name: /^North wall/ }).click();
  await page.getByRole('checkbox', { name: /^South wall/ }).click();
  await auditScreen(page, 'Compare walls');
  await openAndAudit(page, 'Compare two walls', /^Compar/);
  await goBack(page);
  await goBack(page);
  await openAndAudit(page, 'Settings', 'Settings');
  await openAndAudit(page, /^My materials/, 'My materials');
  await openAndAudit(page, 'New material', 'New material');
  await goBack(page);
  await goBack(page);
  await openAndAudit(page, /^Backup/, 'Backup');
  await goBack(page);
  await openAndAudit(page, /^About Dewline/, 'About Dewline');
  await getButton(page, /^Licences/).click();
  await page.getByRole('button', { name: /MIT$/ }).first().click();
  await auditScreen(page, 'Licences');
});
