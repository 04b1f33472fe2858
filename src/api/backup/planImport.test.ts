import { buildCustomMaterial, buildWall } from '../../../test/builders';
import { createPickedFile } from '../../../test/fixtures/pickedFile';
import { createSqlJsDriver } from '../../../test/sqlJsDriver';
import { openRepositories } from '../storage/openRepositories';
import type { Records, Repositories, SqlDriver } from '../storage/types';
import { createBackup } from './createBackup';
import { parseBackup } from './parseBackup';
import { applyImport, planImport } from './planImport';
import { readAllWalls } from './readAllWalls';

const material = buildCustomMaterial({ id: 'board', name: 'Board' });
const wall = buildWall({ id: 'attic', name: 'Attic', layers: [['board', 60], ['solid_brick']] });
const storedRecords = { walls: [wall], materials: [material] };
const editedWall = { ...wall, layers: wall.layers.slice(0, 1) };
const editedMaterial = { ...material, density: 30 };

let driver: SqlDriver;
let repositories: Repositories;

async function planFile(records: Records, onProgress?: (fraction: number) => void) {
  const file = createPickedFile(createBackup(records, 'Backup', new Date()).content);
  return planImport(await parseBackup(file), repositories, onProgress);
}

async function importFile(records: Records) {
  return applyImport(await planFile(records), repositories);
}

beforeEach(async () => {
  driver = await createSqlJsDriver();
  repositories = await openRepositories(driver);
  await repositories.insertRecords(storedRecords);
});

test('plans to add a new wall and skip identical records', async () => {
  const newWall = buildWall();
  expect(await planFile({ walls: [wall, newWall], materials: [material] })).toEqual({
    walls: [
      { action: 'skip', record: wall },
      { action: 'add', record: newWall },
    ],
    materials: [{ action: 'skip', record: material }],
  });
});

test('writes nothing while planning', async () => {
  await planFile({ walls: [buildWall()], materials: [buildCustomMaterial()] });
  expect(await repositories.listRecordIds()).toEqual({ wallIds: ['attic'], materialIds: ['board'] });
});

test('skips a wall that differs only in its dates', async () => {
  const plan = await planFile({
    ...storedRecords,
    walls: [{ ...wall, updatedAt: '2020-01-01T00:00:00.000Z' }],
  });
  expect(plan.walls[0].action).toBe('skip');
});

test('adds a differing wall as a copy beside the stored one', async () => {
  await importFile({ ...storedRecords, walls: [editedWall] });
  const { walls } = await readAllWalls(repositories);
  expect(walls).toEqual([{ ...editedWall, id: 'attic~2', name: 'Attic (2)' }, wall]);
});

test('points a wall at the copy of its differing material', async () => {
  expect(await importFile({ walls: [wall], materials: [editedMaterial] })).toMatchObject({
    materials: [{ id: 'board~2', name: 'Board (2)', density: 30 }],
    walls: [{ id: 'attic~2', layers: [{ materialId: 'board~2' }, { materialId: 'solid_brick' }] }],
  });
});

test.each([
  ['new records', { walls: [buildWall({ templateId: 'roof' })], materials: [buildCustomMaterial()] }],
  ['a differing wall', { walls: [editedWall], materials: [material] }],
  [
    'a differing wall with the longest name',
    { walls: [{ ...wall, name: '🏠'.repeat(60) }], materials: [material] },
  ],
  ['a differing material', { walls: [wall], materials: [editedMaterial] }],
  [
    'a wall with the id of a copy',
    { walls: [editedWall, buildWall({ id: 'attic~2' })], materials: [material] },
  ],
])('adds nothing on a second import of %s', async (_case, records) => {
  expect((await importFile(records)).walls).toHaveLength(records.walls.length);
  expect(await importFile(records)).toEqual({ walls: [], materials: [] });
});

test('adds another copy once the first copy was edited', async () => {
  const records = { ...storedRecords, walls: [editedWall] };
  const [copy] = (await importFile(records)).walls;
  await repositories.saveWall({ ...copy, layers: [] });
  expect((await importFile(records)).walls).toMatchObject([{ id: 'attic~3', name: 'Attic (3)' }]);
});

test('finds an identical copy after a copy with a lower number was deleted', async () => {
  const records = { ...storedRecords, walls: [editedWall] };
  await importFile({ ...storedRecords, walls: [{ ...wall, layers: [] }] });
  await importFile(records);
  await repositories.deleteWall('attic~2');
  expect((await planFile(records)).walls).toMatchObject([{ action: 'skip', record: { id: 'attic~3' } }]);
});

test('restores records beside their unreadable rows', async () => {
  await driver.executeBatch([{ sql: 'UPDATE custom_materials SET lambda = 0' }]);
  await importFile(storedRecords);
  expect(await readAllWalls(repositories)).toMatchObject({ walls: [{ id: 'attic~2' }], unreadableCount: 1 });
});

test('copies a material that has the id of a built-in one', async () => {
  const records = {
    walls: [buildWall({ layers: [['eps', 0.2]] })],
    materials: [buildCustomMaterial({ id: 'eps', kind: 'sheet' })],
  };
  expect(await importFile(records)).toMatchObject({
    materials: [{ id: 'eps~2' }],
    walls: [{ layers: [{ materialId: 'eps~2' }] }],
  });
});

test('rejects a planned wall that was changed to an invalid one', async () => {
  const plan = await planFile({ walls: [buildWall()], materials: [] });
  const walls = plan.walls.map(entry => ({ ...entry, record: { ...entry.record, name: '' } }));
  await expect(applyImport({ ...plan, walls }, repositories)).rejects.toThrow('Expected a name');
});

test('rejects a planned wall whose material was deleted since', async () => {
  await repositories.deleteWall(wall.id);
  const plan = await planFile(storedRecords);
  await repositories.deleteCustomMaterial(material.id);
  await expect(applyImport(plan, repositories)).rejects.toThrow('missingMaterial');
});

test('reports rising progress that ends at 1', async () => {
  const records = { walls: Array.from({ length: 100 }, () => buildWall()), materials: [] };
  await repositories.insertRecords(records);
  const fractions: number[] = [];
  await planFile(records, fraction => fractions.push(fraction));
  expect(fractions.length).toBeGreaterThan(2);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});
