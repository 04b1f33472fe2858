import { Platform } from 'react-native';
import { pick, releaseSecureAccess } from '@react-native-documents/picker';
import { entries } from '../../../test/native/fileAccessMock';
import { pickFile } from './pickFile';

jest.mock('react-native-file-access', () => require('../../../test/native/fileAccessMock'));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  releaseSecureAccess: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  types: { json: 'public.json', allFiles: '*/*' },
}));

const RESPONSE = { uri: 'content://documents/7', name: 'walls.json', size: 2 };

beforeEach(() => {
  entries.set(RESPONSE.uri, Buffer.from('{}'));
  pick.mockResolvedValue([RESPONSE]);
  releaseSecureAccess.mockImplementation(async ([uri]) => entries.delete(uri));
});

afterEach(() => jest.restoreAllMocks());

test('gives the name and size without reading the file', async () => {
  entries.clear();
  expect(await pickFile()).toMatchObject({ name: 'walls.json', sizeBytes: 2 });
});

test('gives the text again after access has been released', async () => {
  const file = await pickFile();
  expect(await file.readText()).toBe('{}');
  expect(entries.has(RESPONSE.uri)).toBe(false);
  expect(await file.readText()).toBe('{}');
});

test('measures the text when the provider reports no size', async () => {
  pick.mockResolvedValue([{ ...RESPONSE, size: null }]);
  expect(await pickFile()).toMatchObject({ sizeBytes: 2 });
});

test('offers files of every type on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await pickFile();
  expect(pick).toHaveBeenLastCalledWith({ mode: 'open', type: '*/*' });
});

test('resolves to null when the user cancels', async () => {
  // On iOS the rejection is a plain object.
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pickFile()).toBeNull();
});

test('rejects on any other failure', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
  await expect(pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
