import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCustomMaterial, buildWall } from '../../../test/builders';
import { pressButton, renderApp } from '../../../test/renderApp';
import type { Services } from '../../api/services';

const board = buildCustomMaterial();
const northWall = buildWall({ layers: [[board.id, 60]] });
const southWall = buildWall({ name: 'South wall', templateId: 'oldBrick' });
const RECORDS = { walls: [northWall, southWall], materials: [board] };

function readSharedBackup(services: Services) {
  return JSON.parse(jest.mocked(services.shareFile).mock.calls[0][0].content);
}

async function openBackupScreen(options: Parameters<typeof renderApp>[0] = RECORDS) {
  const app = await renderApp(options);
  await pressButton('Settings');
  await pressButton(/^Backup/);
  return app;
}

async function pressAndSettle(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function confirmExport() {
  await pressAndSettle('Export file');
}

async function exportEverything() {
  await pressButton('Back up everything');
  await confirmExport();
}

describe('a full backup', () => {
  test('names the coordinates before anything is shared', async () => {
    const { services } = await openBackupScreen();
    await pressButton('Back up everything');
    expect(await screen.findByText(/exact coordinates/)).toBeOnTheScreen();
    expect(services.shareFile).not.toHaveBeenCalled();
  });

  test('counts what it holds', async () => {
    await openBackupScreen();
    await pressButton('Back up everything');
    expect(await screen.findByText('Back up 2 walls and 1 own material?')).toBeOnTheScreen();
  });

  test('shares every wall and material', async () => {
    const { services } = await openBackupScreen();
    await exportEverything();
    const { walls, materials } = readSharedBackup(services);
    expect({ walls, materials }).toEqual({
      walls: expect.arrayContaining(RECORDS.walls),
      materials: [board],
    });
  });

  test('sets the date of the last backup', async () => {
    await openBackupScreen();
    await exportEverything();
    expect(screen.getByRole('heading', { name: /^Last backup: / })).toBeOnTheScreen();
  });

  test.each([
    ['Yes, I did', /^Last backup: /],
    ['No', 'No backup yet'],
  ])('with an unknown outcome follows the answer %p', async (answer, expectedHeading) => {
    await openBackupScreen({ ...RECORDS, services: { shareFile: async () => 'unknown' } });
    await exportEverything();
    await pressAndSettle(answer);
    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  test('that is cancelled sets no date and is no error', async () => {
    await openBackupScreen({ ...RECORDS, services: { shareFile: async () => 'cancelled' } });
    await exportEverything();
    expect(screen.getByRole('heading', { name: 'No backup yet' })).toBeOnTheScreen();
    expect(screen.queryByText('Nothing was exported')).toBeNull();
  });

  test('that cannot be shared says so and sets no date', async () => {
    await openBackupScreen({
      ...RECORDS,
      services: { shareFile: () => Promise.reject(new Error('Disk full')) },
    });
    await exportEverything();
    expect(screen.getByText(/could not be created or passed on/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'No backup yet' })).toBeOnTheScreen();
  });

  test('says when its date cannot be saved', async () => {
    const { services } = await openBackupScreen();
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));
    await exportEverything();
    expect(screen.getByText(/its date could not be saved/)).toBeOnTheScreen();
  });

  test('says when the database cannot be read', async () => {
    const { repositories } = await openBackupScreen();
    jest.spyOn(repositories, 'listWalls').mockRejectedValue(new Error('I/O error'));
    await pressButton('Back up everything');
    expect(await screen.findByText(/walls on this device could not be read/)).toBeOnTheScreen();
  });

  test('says that an unreadable wall is not in the file', async () => {
    const { driver } = await openBackupScreen();
    await driver.executeBatch([
      { sql: "UPDATE walls SET updated_at = 'x' WHERE id = ?", params: [southWall.id] },
    ]);
    await pressButton('Back up everything');
    expect(await screen.findByText(/1 stored entry cannot be read and is not in the file/)).toBeOnTheScreen();
  });

  test('is not offered without walls or materials', async () => {
    await openBackupScreen({});
    await pressButton('Back up everything');
    expect(await screen.findByText('Nothing to back up yet')).toBeOnTheScreen();
  });
});

describe('the export of one wall', () => {
  async function startWallExport(services: Partial<Services> = {}) {
    const app = await renderApp({ ...RECORDS, services });
    await pressButton('Options for North wall');
    await pressButton('Export this wall');
    return app;
  }

  test('names the coordinates before anything is shared', async () => {
    const { services } = await startWallExport();
    expect(await screen.findByText(/exact coordinates/)).toBeOnTheScreen();
    expect(services.shareFile).not.toHaveBeenCalled();
  });

  test('shares that wall with its own materials', async () => {
    const { services } = await startWallExport();
    await confirmExport();
    expect(readSharedBackup(services)).toMatchObject({ walls: [northWall], materials: [board] });
  });

  test('does not count as a backup', async () => {
    await startWallExport();
    await confirmExport();
    await pressButton('Settings');
    expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
  });

  test('says when it fails', async () => {
    await startWallExport({ shareFile: () => Promise.reject(new Error('Disk full')) });
    await confirmExport();
    expect(screen.getByText('Nothing was exported')).toBeOnTheScreen();
  });
});
