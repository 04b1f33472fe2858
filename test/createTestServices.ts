import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getClimate } from '../src/api/climate';
import type { Services } from '../src/api/services';
import type { Repositories } from '../src/api/storage/types';

const FONT_DIRECTORY = path.join(__dirname, '../assets/fonts');

/** The services of an English phone in Germany. Device calls are Jest mocks. */
export function createTestServices(repositories: Repositories, overrides: Partial<Services> = {}): Services {
  const storedValues = new Map<string, string>();
  return {
    openRepositories: async () => repositories,
    keyValueStore: {
      getItem: async key => storedValues.get(key) ?? null,
      setItem: async (key, value) => {
        storedValues.set(key, value);
      },
    },
    getClimate,
    getPosition: jest.fn(async () => ({ status: 'denied' })),
    getDeviceLocale: () => ({ languageCodes: ['en'], countryCode: 'DE' }),
    copyText: jest.fn(async () => {}),
    shareFile: jest.fn(async () => 'shared'),
    pickFile: jest.fn(async () => null),
    readFontBase64: fileName => readFile(path.join(FONT_DIRECTORY, fileName), 'base64'),
    ...overrides,
  };
}
