import path from 'node:path';
import type { Page } from '@playwright/test';
import type { CustomMaterial } from '../../src/api/material/types';
import type { Settings } from '../../src/api/storage/settings';
import type { Wall } from '../../src/api/wall/types';

type StoredData = { walls?: Wall[]; materials?: CustomMaterial[]; settings?: Partial<Settings> };
type Options = StoredData & { location?: 'denied' | 'timeout' | 'unavailable' };

/** The URL under which the development server serves a file of this project. */
function getModuleUrl(projectPath: string) {
  return path.posix.join('/@fs', path.resolve(__dirname, '../..', projectPath));
}

/** Stores data through the app's own adapters, from a page of its origin that does not start the app. */
async function storeData(page: Page, { walls = [], materials = [], settings = {} }: StoredData) {
  const servicesUrl = getModuleUrl('desktop/services/index.ts');
  const settingsUrl = getModuleUrl('src/api/storage/settings.ts');
  await page.goto(servicesUrl);
  await page.evaluate(`(async () => {
    const { browserServices } = await import(${JSON.stringify(servicesUrl)});
    const { writeSettings } = await import(${JSON.stringify(settingsUrl)});
    await writeSettings(browserServices.keyValueStore, ${JSON.stringify(settings)});
    const repositories = await browserServices.openRepositories();
    await repositories.insertRecords(${JSON.stringify({ walls, materials })});
  })()`);
}

/** Opens the development preview on the list of walls. */
export async function openApp(page: Page, { location, ...storedData }: Options = {}) {
  if (Object.keys(storedData).length > 0) {
    await storeData(page, storedData);
  }
  await page.goto(location ? `/?frame=none&location=${location}` : '/?frame=none');
  await page.getByRole('heading').first().waitFor();
}

/** Opens the preview with `wall` stored, and opens it in the editor. */
export async function openEditor(page: Page, wall: Wall, options: Options = {}) {
  await openApp(page, { ...options, walls: [wall, ...(options.walls ?? [])] });
  await page.getByText(wall.name, { exact: true }).click();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Goes from the list of walls to the editor of a new wall. */
export async function createWallFromTemplate(page: Page, templateName: string) {
  await getButton(page, 'New wall').click();
  await getButton(page, new RegExp(`^${templateName}`)).click();
}
