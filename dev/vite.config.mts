import { defineConfig } from 'vite';
import { createBaseConfig } from '../desktop/createBaseConfig.mts';

export default defineConfig(({ mode }) => ({
  ...createBaseConfig(mode),
  root: import.meta.dirname,
  publicDir: '../desktop/public',
}));
