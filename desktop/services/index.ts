import { getClimate } from '../../src/api/climate';
import type { Services } from '../../src/api/services';
import { openRepositories } from '../../src/api/storage/openRepositories';
import { openDatabase } from './database';
import { pickFile, saveFile } from './files';
import { readFontBase64 } from './fonts';
import { getDeviceLocale } from './locale';
import { getPosition } from './position';
import { subscribeToShortcuts } from './shortcuts';

export const browserServices: Services = {
  openRepositories: async () => openRepositories(await openDatabase()),
  keyValueStore: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
  },
  getClimate,
  getPosition,
  getDeviceLocale,
  copyText: async text => navigator.clipboard.writeText(text),
  shareFile: saveFile,
  pickFile,
  readFontBase64,
  subscribeToShortcuts,
};
