import fc from 'fast-check';
import { buildWall } from '../../../test/builders';
import { createPickedFile } from '../../../test/fixtures/pickedFile';
import { VERSION_1_RECORDS } from '../../../test/fixtures/version1Records';
import { createSqlJsDriver } from '../../../test/sqlJsDriver';
import { recordsArbitrary } from '../../../test/arbitraries/records';
import { openRepositories } from '../storage/openRepositories';
import { createBackup, createFullBackup, createWallBackup } from './createBackup';
import { MAX_BACKUP_BYTES, MAX_BACKUP_WALL_COUNT } from './format';
import { parseBackup } from './parseBackup';

const NOW = new Date(2026, 2, 10, 12);
const { walls, materials } = VERSION_1_RECORDS;

test('any valid records import as they were exported', async () => {
  const property = fc.asyncProperty(recordsArbitrary, async records => {
    const { content } = createBackup(records, 'Backup', NOW);
    expect(await parseBackup(createPickedFile(content))).toEqual(records);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});

test('exports one wall with only the materials that it uses', async () => {
  const { content } = createWallBackup(walls[0], materials, NOW);
  expect(await parseBackup(createPickedFile(content))).toEqual({
    walls: [walls[0]],
    materials: materials.slice(0, 2),
  });
});

test('names the file of one wall after the wall', () => {
  expect(createWallBackup(walls[1], materials, NOW).name).toBe("Müller's north wall.json");
});

test('throws rather than export a wall without its material', () => {
  expect(() => createWallBackup(walls[0], [], NOW)).toThrow('missingMaterial');
});

test('exports the walls of every page, and unused materials', async () => {
  const repositories = await openRepositories(await createSqlJsDriver());
  await repositories.insertRecords({ walls: Array.from({ length: 120 }, () => buildWall()), materials });
  const { file } = await createFullBackup(repositories, NOW);
  const records = await parseBackup(createPickedFile(file.content));
  expect(records.walls).toHaveLength(120);
  expect(records.materials).toEqual(materials);
});

test('counts the unreadable records that a full backup lacks', async () => {
  const driver = await createSqlJsDriver();
  const repositories = await openRepositories(driver);
  await repositories.insertRecords(VERSION_1_RECORDS);
  await driver.executeBatch([{ sql: "UPDATE custom_materials SET sd_m = -1 WHERE id = 'foil'" }]);
  expect(await createFullBackup(repositories, NOW)).toMatchObject({
    file: { name: 'Dewline 2026-03-10.json' },
    wallCount: 2,
    materialCount: 2,
    unreadableCount: 2,
  });
});

test('fits the maximum count of seven-layer walls with unrounded climates', () => {
  const wall = buildWall({ templateId: 'timberFrame' });
  const monthly = wall.location.monthly.map(({ month }) => ({ month, tempC: -Math.PI, rh: Math.SQRT1_2 }));
  const manyWalls = Array(MAX_BACKUP_WALL_COUNT).fill({ ...wall, location: { ...wall.location, monthly } });
  const { content } = createBackup({ walls: manyWalls, materials }, 'Backup', NOW);
  expect(Buffer.byteLength(content)).toBeLessThanOrEqual(MAX_BACKUP_BYTES);
});

test.each([
  ['too many walls', Array(MAX_BACKUP_WALL_COUNT + 1).fill(buildWall())],
  ['too many bytes', Array(MAX_BACKUP_WALL_COUNT).fill(buildWall({ layers: Array(20).fill(['eps']) }))],
])('refuses an export of %s', (_case, manyWalls) => {
  expect(() => createBackup({ walls: manyWalls, materials: [] }, 'Backup', NOW)).toThrow('exportTooLarge');
});
