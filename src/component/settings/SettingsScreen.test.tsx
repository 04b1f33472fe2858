import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/renderApp';

const GERMAN_DEVICE = { getDeviceLocale: () => ({ languageCodes: ['de'], countryCode: 'DE' }) };

async function chooseOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
  await waitFor(() => expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(2));
}

test('follows the device language until one is chosen', async () => {
  await renderApp({ services: GERMAN_DEVICE });
  await pressButton('Einstellungen');
  expect(await screen.findByRole('radio', { name: 'Wie das Gerät, Deutsch' })).toBeChecked();
});

test('keeps a chosen language after a restart', async () => {
  const { restartApp } = await renderApp();
  await pressButton('Settings');
  await chooseOption('Română');
  await restartApp();
  expect(await screen.findByRole('button', { name: 'Setări' })).toBeOnTheScreen();
});

test('can follow the device language again', async () => {
  await renderApp({ settings: { language: 'en' }, services: GERMAN_DEVICE });
  await pressButton('Settings');
  await chooseOption(/^Same as the device/);
  expect(await screen.findByText('Einheiten')).toBeOnTheScreen();
});

test('starts with US units on a US device', async () => {
  await renderApp({ services: { getDeviceLocale: () => ({ languageCodes: ['en'], countryCode: 'US' }) } });
  await pressButton('Settings');
  expect(await screen.findByRole('radio', { name: /^US units/ })).toBeChecked();
});

test('keeps the chosen units after a restart', async () => {
  const { restartApp } = await renderApp();
  await pressButton('Settings');
  await chooseOption(/^US units/);
  await restartApp();
  await pressButton('Settings');
  expect(await screen.findByRole('radio', { name: /^US units/ })).toBeChecked();
});

test('shows the date of the last backup', async () => {
  await renderApp({ settings: { lastBackupAt: '2026-03-04T12:00:00.000Z' } });
  await pressButton('Settings');
  expect(await screen.findByText('Last backup: 4 Mar 2026')).toBeOnTheScreen();
});

describe('when a setting cannot be written', () => {
  async function failToChooseUnits() {
    const { services } = await renderApp();
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await pressButton('Settings');
    await chooseOption(/^US units/);
    return services.keyValueStore;
  }

  test('says so', async () => {
    await failToChooseUnits();
    expect(await screen.findByText('This setting is not saved')).toBeOnTheScreen();
  });

  test('writes it on a retry', async () => {
    const keyValueStore = await failToChooseUnits();
    await pressButton('Try again');
    await waitFor(() => expect(screen.queryAllByText('This setting is not saved').length).toBe(0));
    expect(await keyValueStore.getItem('settings.unitSystem')).toBe('"us"');
  });
});
