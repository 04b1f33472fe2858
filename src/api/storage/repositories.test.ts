import fc from 'fast-check';
import { buildCustomMaterial, buildWall } from '../../../test/builders';
import { createInMemoryRepositories } from '../../../test/inMemoryRepositories';
import { createSqlJsDriver } from '../../../test/sqlJsDriver';
import { recordsArbitrary } from '../../../test/arbitraries/records';
import { openRepositories } from './openRepositories';
import type { Repositories } from './types';

describe.each([
  ['SQLite', async () => openRepositories(await createSqlJsDriver())],
  ['in-memory', async () => createInMemoryRepositories()],
])('%s repositories', (_name, createRepositories) => {
  const material = buildCustomMaterial();
  const wall = buildWall({ templateId: 'timberFrame' });
  const wallWithMaterial = buildWall({
    name: 'Attic',
    layers: [
      [material.id, 60],
      [material.id, 40],
    ],
  });
  let repositories: Repositories;

  const listWalls = async () => (await repositories.listWalls({ limit: 100, cursor: null })).walls;
  const listMaterials = async () => (await repositories.listCustomMaterials()).materials;

  beforeEach(async () => {
    repositories = await createRepositories();
  });

  test('start with one empty page', async () => {
    const page = await repositories.listWalls({ limit: 10, cursor: null });
    expect(page).toEqual({ walls: [], unreadableCount: 0, nextCursor: null });
  });

  test('read back any valid wall and its materials', async () => {
    const property = fc.asyncProperty(recordsArbitrary, async ({ walls, materials }) => {
      repositories = await createRepositories();
      await Promise.all(materials.map(repositories.saveCustomMaterial));
      await repositories.saveWall(walls[0]);
      expect(await listWalls()).toEqual(walls);
      expect(await listMaterials()).toEqual(expect.arrayContaining(materials));
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });

  test('replace the layers of a wall that is saved again', async () => {
    const editedWall = { ...wall, layers: wall.layers.slice(0, 2).reverse() };
    await repositories.saveWall(wall);
    await repositories.saveWall(editedWall);
    expect(await listWalls()).toEqual([editedWall]);
  });

  test('store SQL in a name as text', async () => {
    const name = `'); DROP TABLE walls; -- ? "x"`;
    await repositories.saveWall({ ...wall, name });
    expect(await listWalls()).toEqual([{ ...wall, name }]);
  });

  test('delete only the given wall', async () => {
    const otherWall = buildWall({ templateId: 'roof' });
    await repositories.insertRecords({ walls: [wall, otherWall], materials: [] });
    await repositories.deleteWall(wall.id);
    expect(await listWalls()).toEqual([otherWall]);
  });

  test('apply unawaited writes in call order', async () => {
    await Promise.all([repositories.saveWall(wall), repositories.deleteWall(wall.id)]);
    expect(await listWalls()).toEqual([]);
  });

  test('read a page from one state while a save is requested', async () => {
    await repositories.saveWall(wall);
    const [walls] = await Promise.all([listWalls(), repositories.saveWall({ ...wall, layers: [] })]);
    expect(walls).toEqual([wall]);
  });

  test('page by updatedAt, then id, both descending', async () => {
    const walls = [
      buildWall({ id: 'a', updatedAt: '2026-02-01T00:00:00.000Z' }),
      buildWall({ id: 'b', updatedAt: '2026-01-01T00:00:00.000Z' }),
      buildWall({ id: 'c', updatedAt: '2026-01-01T00:00:00.000Z' }),
      buildWall({ id: 'd', updatedAt: '2025-01-01T00:00:00.000Z' }),
    ];
    await repositories.insertRecords({ walls, materials: [] });
    const firstPage = await repositories.listWalls({ limit: 2, cursor: null });
    const secondPage = await repositories.listWalls({ limit: 2, cursor: firstPage.nextCursor });
    expect(firstPage.walls.map(({ id }) => id)).toEqual(['a', 'c']);
    expect(secondPage).toMatchObject({ walls: [{ id: 'b' }, { id: 'd' }], nextCursor: null });
  });

  test.each([
    ['an empty name', { ...wall, name: '' }],
    ['an unknown material', buildWall({ layers: [['unknown', 10]] })],
    ['a NaN thickness', buildWall({ layers: [['eps', NaN]] })],
    ['a thickness outside the range of its material', buildWall({ layers: [['vapour_retarder', 100]] })],
  ])('keep the stored wall when a save has %s', async (_case, invalidWall) => {
    await repositories.saveWall(wall);
    await expect(repositories.saveWall({ ...invalidWall, id: wall.id })).rejects.toThrow();
    expect(await listWalls()).toEqual([wall]);
  });

  test.each([
    ['a value out of range', { ...material, lambda: 0 }],
    ['the id of a built-in material', { ...material, id: 'eps' }],
  ])('reject a material with %s', async (_case, invalidMaterial) => {
    await expect(repositories.saveCustomMaterial(invalidMaterial)).rejects.toThrow();
    expect(await listMaterials()).toEqual([]);
  });

  describe('with a material in use', () => {
    beforeEach(() => repositories.insertRecords({ walls: [wall, wallWithMaterial], materials: [material] }));

    test('name each wall that uses it once', async () => {
      expect(await repositories.listWallNamesUsingMaterial(material.id)).toEqual(['Attic']);
    });

    test('refuse to delete it', async () => {
      await expect(repositories.deleteCustomMaterial(material.id)).rejects.toThrow();
      expect(await listMaterials()).toEqual([material]);
    });

    test('delete it after its last wall', async () => {
      await repositories.deleteWall(wallWithMaterial.id);
      await repositories.deleteCustomMaterial(material.id);
      expect(await listMaterials()).toEqual([]);
    });

    test('keep its walls readable when it changes to a sheet', async () => {
      const sheet = buildCustomMaterial({ id: material.id, kind: 'sheet' });
      await repositories.saveCustomMaterial(sheet);
      expect(await listMaterials()).toEqual([sheet]);
      expect(await listWalls()).toContainEqual(wallWithMaterial);
    });

    test('insert nothing when one id exists', async () => {
      const records = { walls: [buildWall(), wall], materials: [buildCustomMaterial()] };
      await expect(repositories.insertRecords(records)).rejects.toThrow();
      const { wallIds, materialIds } = await repositories.listRecordIds();
      expect(wallIds.sort()).toEqual([wall.id, wallWithMaterial.id].sort());
      expect(materialIds).toEqual([material.id]);
    });
  });

  test('insert nothing when one wall is invalid', async () => {
    const walls = [wall, buildWall({ layers: [['eps', NaN]] })];
    await expect(repositories.insertRecords({ walls, materials: [] })).rejects.toThrow();
    expect(await listWalls()).toEqual([]);
  });

  test('accept an insert of no records', async () => {
    await expect(repositories.insertRecords({ walls: [], materials: [] })).resolves.toBeUndefined();
  });
});
