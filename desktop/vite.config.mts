import { defineConfig, mergeConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { createBaseConfig } from './createBaseConfig.mts';

const BACKGROUND_COLOR = '#F5F4F0';
const MAX_FILE_SIZE_KB = 8000;

const offlinePlugin = VitePWA({
  // Nothing prompts or reloads: a new version downloads in the background and waits until every window is closed.
  registerType: 'prompt',
  injectRegister: 'script-defer',
  includeManifestIcons: false,
  manifest: {
    name: 'Dewline',
    short_name: 'Dewline',
    categories: ['productivity', 'utilities'],
    theme_color: BACKGROUND_COLOR,
    background_color: BACKGROUND_COLOR,
    // Only one window can hold the database.
    launch_handler: { client_mode: 'focus-existing' },
    icons: [
      { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
      { src: 'icon-maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
    ],
  },
  workbox: {
    globPatterns: ['**/*.{html,css,js,json,wasm,ttf,png,svg}'],
    maximumFileSizeToCacheInBytes: MAX_FILE_SIZE_KB * 1000,
    // The first visit can go offline without a reload.
    clientsClaim: true,
  },
});

export default defineConfig(({ mode }) =>
  mergeConfig(createBaseConfig(mode), {
    root: import.meta.dirname,
    base: './',
    plugins: [offlinePlugin],
    worker: { rolldownOptions: { checks: { bundlerTimings: false } } },
    build: {
      outDir: '../dist',
      emptyOutDir: true,
      chunkSizeWarningLimit: MAX_FILE_SIZE_KB,
      rolldownOptions: {
        // jsPDF imports these only for its HTML and SVG renderers, which the app does not call.
        external: ['canvg', 'dompurify', 'html2canvas'],
        checks: { bundlerTimings: false },
      },
    },
  }),
);
