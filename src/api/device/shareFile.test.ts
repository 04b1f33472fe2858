import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { entries } from '../../../test/native/fileAccessMock';
import { deleteSharedFiles, shareFile } from './shareFile';

jest.mock('react-native-file-access', () => require('../../../test/native/fileAccessMock'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const BACKUP = { name: 'walls.json', mimeType: 'application/json', content: '{"ș":1}', encoding: 'utf8' };

function readSharedFile() {
  const [{ url }] = Share.open.mock.lastCall;
  return entries.get(fileURLToPath(url));
}

function dismissShareSheet() {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true, message: 'CANCELED' };
  });
}

beforeEach(() => {
  entries.clear();
  Share.open.mockResolvedValue({ success: true, message: '' });
});

afterEach(() => jest.restoreAllMocks());

test.each(['North wall.json', 'Baie 🛁 Brașov.json', '100% #1?.json', 'a%20b.json'])(
  'passes a URL that leads to the file %s',
  async name => {
    expect(await shareFile({ ...BACKUP, name })).toBe('shared');
    expect(readSharedFile().toString()).toBe(BACKUP.content);
  },
);

test('decodes base64 content', async () => {
  await shareFile({ name: 'a.pdf', mimeType: 'application/pdf', content: 'JVBERg==', encoding: 'base64' });
  expect(readSharedFile().toString()).toBe('%PDF');
});

test('reports a dismissed share sheet on iOS', async () => {
  dismissShareSheet();
  expect(await shareFile(BACKUP)).toBe('cancelled');
});

test("ignores Android's result, which reads as cancelled after most shares", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  dismissShareSheet();
  expect(await shareFile(BACKUP)).toBe('unknown');
});

test('deletes the previous file before sharing the next', async () => {
  await shareFile(BACKUP);
  await shareFile({ ...BACKUP, name: 'next.json' });
  expect([...entries.keys()]).toEqual(['/cache/shared', '/cache/shared/next.json']);
});

test('deleteSharedFiles leaves no file', async () => {
  await shareFile(BACKUP);
  await deleteSharedFiles();
  expect(entries.size).toBe(0);
});
