import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const PREVIEW_PORT = 5183;
const DESKTOP_PORT = 5184;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
const DESKTOP_URL = `http://127.0.0.1:${DESKTOP_PORT}`;
const DESKTOP_SPEC = 'desktop.spec.ts';

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  use: {
    locale: 'en-DE',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    {
      name: 'phone',
      testIgnore: DESKTOP_SPEC,
      use: { baseURL: PREVIEW_URL, viewport: { width: 390, height: 844 }, hasTouch: true },
    },
    {
      name: 'desktop',
      testMatch: DESKTOP_SPEC,
      use: { baseURL: DESKTOP_URL, viewport: { width: 1440, height: 900 } },
    },
  ],
  webServer: [
    {
      command: `npm run dev -- --port ${PREVIEW_PORT} --strictPort`,
      url: PREVIEW_URL,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `npm run build:desktop && npm run preview:desktop -- --port ${DESKTOP_PORT} --strictPort`,
      url: DESKTOP_URL,
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
  ],
});
