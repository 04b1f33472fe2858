import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { getClimate } from '../climate';
import type { Services } from '../services';
import { openRepositories } from '../storage/openRepositories';
import { openDatabase } from './database';
import { readFontBase64 } from './fonts';
import { getDeviceLocale } from './locale';
import { pickFile } from './pickFile';
import { getPosition } from './position';
import { shareFile } from './shareFile';

export { deleteSharedFiles } from './shareFile';

export const deviceServices: Services = {
  openRepositories: async () => openRepositories(await openDatabase()),
  keyValueStore: createAsyncStorage('settings'),
  getClimate,
  getPosition,
  getDeviceLocale,
  copyText: async text => Clipboard.setString(text),
  shareFile,
  pickFile,
  readFontBase64,
};
