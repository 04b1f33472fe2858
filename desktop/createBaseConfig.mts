import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { Plugin, UserConfig } from 'vite';

// React Native libraries ship their browser implementations as `*.web.*` files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const SCRIPT_PATH = /\.[jt]sx?$/;
const NATIVE_LIBRARY_PATH = /\/node_modules\/react-native-(?!web\/)/;
const WORKLET_SOURCE = /worklet|react-native-reanimated|react-native-gesture-handler|useAnimated/;

/** Reanimated needs the worklets Babel plugin in the browser too, also for code in node_modules. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      const [filename] = id.split('?');
      const isInScope = !filename.includes('/node_modules/') || NATIVE_LIBRARY_PATH.test(filename);
      if (!isInScope || !SCRIPT_PATH.test(filename) || !WORKLET_SOURCE.test(code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        compact: false,
        sourceMaps: true,
        parserOpts: { plugins: /\.tsx?$/.test(filename) ? ['typescript', 'jsx'] : ['jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  };
}

/** The Vite configuration that the desktop build and the development preview share. */
export function createBaseConfig(mode: string): UserConfig {
  return {
    define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
    optimizeDeps: {
      // Pre-bundling separates sqlite-wasm from its .wasm file.
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, plugins: [createWorkletsPlugin()] },
    },
    worker: { format: 'es' },
    server: { host: '127.0.0.1' },
    preview: { host: '127.0.0.1' },
    plugins: [createWorkletsPlugin(), react()],
  };
}
