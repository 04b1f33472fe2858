import { Platform } from 'react-native';
import { entries } from '../../../test/native/fileAccessMock';
import { readFontBase64 } from './fonts';

jest.mock('react-native-file-access', () => require('../../../test/native/fileAccessMock'));

const FONT = Buffer.from([0, 1, 0, 0, 255]);

beforeEach(() => entries.clear());
afterEach(() => jest.restoreAllMocks());

test('reads the font from the app bundle on iOS', async () => {
  entries.set('/Dewline.app/Inter-Regular.ttf', FONT);
  expect(await readFontBase64('Inter-Regular.ttf')).toBe(FONT.toString('base64'));
});

test('reads the font from the assets on Android, and leaves no copy', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  entries.set('asset:fonts/Inter-Regular.ttf', FONT);
  expect(await readFontBase64('Inter-Regular.ttf')).toBe(FONT.toString('base64'));
  expect(entries.size).toBe(1);
});
