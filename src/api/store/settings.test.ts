import { createTestStore } from '../../../test/createTestStore';
import { loadSettings, selectLanguage, selectUnitSystem, updateSettings } from './settings';

function createStoreOnDevice(languageCodes, countryCode) {
  return createTestStore({ getDeviceLocale: () => ({ languageCodes, countryCode }) });
}

test.each([
  [['ro', 'en'], 'ro'],
  [['fr', 'de'], 'de'],
  [['fr'], 'en'],
])('chooses the language for the device languages %j', (languageCodes, expectedLanguage) => {
  const { store } = createStoreOnDevice(languageCodes, null);
  expect(selectLanguage(store.getState())).toBe(expectedLanguage);
});

test.each([
  ['US', 'us'],
  ['CA', 'metric'],
])('chooses the units for a device in %s', (countryCode, expectedUnitSystem) => {
  const { store } = createStoreOnDevice(['en'], countryCode);
  expect(selectUnitSystem(store.getState())).toBe(expectedUnitSystem);
});

test('prefers the chosen language to that of the device', async () => {
  const { store } = createStoreOnDevice(['ro'], 'RO');
  await store.dispatch(updateSettings({ language: 'de' }));
  expect(selectLanguage(store.getState())).toBe('de');
});

test('keeps the other settings when one stored value is corrupt', async () => {
  const { store, services } = createTestStore();
  await services.keyValueStore.setItem('settings.language', '{"de');
  await services.keyValueStore.setItem('settings.unitSystem', '"us"');
  await store.dispatch(loadSettings());
  expect(store.getState().settings).toMatchObject({
    values: { language: null, unitSystem: 'us' },
    hasReadError: true,
  });
});
