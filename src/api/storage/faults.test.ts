import { buildWall } from '../../../test/builders';
import { readFixture } from '../../../test/fixtures/readFixture';
import { VERSION_1_RECORDS } from '../../../test/fixtures/version1Records';
import { createSqlJsDriver, type SqlJsDriver } from '../../../test/sqlJsDriver';
import { NewerDatabaseError } from './errors';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { openRepositories } from './openRepositories';
import type { Repositories, SqlDriver, SqlStatement } from './types';

const FIRST_PAGE = { limit: 100, cursor: null };
const [roof, brickWall, blankWall] = VERSION_1_RECORDS.walls;

async function createFilledDriver() {
  const driver = await createSqlJsDriver();
  await (await openRepositories(driver)).insertRecords(VERSION_1_RECORDS);
  return driver;
}

/** Replaces the statement at `failingIndex`, counted over all calls, with one that SQLite rejects. */
function createFailingDriver(driver: SqlDriver, failingIndex: number) {
  let statementCount = 0;
  const injectFault = (statement: SqlStatement) =>
    statementCount++ === failingIndex ? { sql: 'SELECT * FROM injected_fault' } : statement;
  return {
    queryRows: (statement: SqlStatement) => driver.queryRows(injectFault(statement)),
    executeBatch: (statements: SqlStatement[]) => driver.executeBatch(statements.map(injectFault)),
    getStatementCount: () => statementCount,
  };
}

/** Fails each statement of `operation` in turn, and expects a rejection and a byte-identical database. */
async function expectAtomicFailures(file: Uint8Array, operation: (driver: SqlDriver) => Promise<unknown>) {
  const countingDriver = createFailingDriver(await createSqlJsDriver(file.slice()), -1);
  await operation(countingDriver);
  expect(countingDriver.getStatementCount()).toBeGreaterThan(3);

  for (let failingIndex = 0; failingIndex < countingDriver.getStatementCount(); failingIndex++) {
    const driver = await createSqlJsDriver(file.slice());
    await expect(operation(createFailingDriver(driver, failingIndex))).rejects.toThrow('injected_fault');
    expect(Buffer.compare(driver.exportFile(), file)).toBe(0);
  }
}

test('opens a version 1 database whole', async () => {
  const repositories = await openRepositories(await createSqlJsDriver(readFixture('database-v1.sqlite')));
  const { walls } = await repositories.listWalls(FIRST_PAGE);
  const { materials } = await repositories.listCustomMaterials();
  expect({ walls, materials }).toStrictEqual(VERSION_1_RECORDS);
});

describe('a failing statement', () => {
  test('undoes a save', async () => {
    await expectAtomicFailures((await createFilledDriver()).exportFile(), async driver =>
      (await openRepositories(driver)).saveWall({ ...roof, name: 'Edited', layers: roof.layers.slice(1) }),
    );
  });

  test('undoes an import', async () => {
    const emptyDriver = await createSqlJsDriver();
    await openRepositories(emptyDriver);
    await expectAtomicFailures(emptyDriver.exportFile(), async driver =>
      (await openRepositories(driver)).insertRecords(VERSION_1_RECORDS),
    );
  });

  test('undoes the first migration', async () => {
    const emptyFile = (await createSqlJsDriver()).exportFile();
    await expectAtomicFailures(emptyFile, driver => migrateDatabase(driver, MIGRATIONS.slice(0, 1)));
  });

  test('undoes a later migration with its version number', async () => {
    const nextMigration = ['ALTER TABLE walls ADD COLUMN note TEXT', "UPDATE walls SET note = 'migrated'"];
    await expectAtomicFailures((await createFilledDriver()).exportFile(), driver =>
      migrateDatabase(driver, [...MIGRATIONS, nextMigration]),
    );
  });
});

test('rejects a newer database and leaves it untouched', async () => {
  const driver = await createFilledDriver();
  await driver.queryRows({ sql: `PRAGMA user_version = ${MIGRATIONS.length + 1}` });
  const expectedFile = driver.exportFile();
  await expect(openRepositories(driver)).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(Buffer.compare(driver.exportFile(), expectedFile)).toBe(0);
});

describe('with stored records', () => {
  let driver: SqlJsDriver;
  let repositories: Repositories;

  beforeEach(async () => {
    driver = await createFilledDriver();
    repositories = await openRepositories(driver);
  });

  describe('on a full disk', () => {
    // The long layer id makes the wall need new pages.
    const largeWall = { ...roof, layers: [{ ...roof.layers[0], id: 'x'.repeat(50_000) }] };

    // SQLite raises a smaller maximum to the current page count.
    beforeEach(() => driver.queryRows({ sql: 'PRAGMA max_page_count = 1' }));

    test('a save rejects and keeps the stored wall', async () => {
      await expect(repositories.saveWall(largeWall)).rejects.toThrow('disk is full');
      expect((await repositories.listWalls(FIRST_PAGE)).walls).toEqual(VERSION_1_RECORDS.walls);
    });

    test('an import rejects and adds nothing', async () => {
      const walls = Array.from({ length: 40 }, () => buildWall({ templateId: 'roof' }));
      await expect(repositories.insertRecords({ walls, materials: [] })).rejects.toThrow('disk is full');
      expect((await repositories.listWalls(FIRST_PAGE)).walls).toEqual(VERSION_1_RECORDS.walls);
    });

    test('a retry succeeds once there is space', async () => {
      await expect(repositories.saveWall(largeWall)).rejects.toThrow();
      await driver.queryRows({ sql: 'PRAGMA max_page_count = 1000' });
      await repositories.saveWall(largeWall);
      expect((await repositories.listWalls(FIRST_PAGE)).walls).toContainEqual(largeWall);
    });
  });

  test.each([
    ['a value out of range', "UPDATE walls SET lat = 200 WHERE id = 'roof'"],
    ['an invalid flag', "UPDATE walls SET is_location_confirmed = 2 WHERE id = 'roof'"],
    ['an invalid date', "UPDATE walls SET updated_at = 'x' WHERE id = 'roof'"],
    ['truncated climate JSON', "UPDATE walls SET climate_override_json = '[{' WHERE id = 'roof'"],
    ['null as climate JSON', "UPDATE walls SET climate_override_json = 'null' WHERE id = 'roof'"],
    ['its last layer missing', "DELETE FROM layers WHERE id = 'gap'"],
    ['all layers missing', "DELETE FROM layers WHERE wall_id = 'roof'"],
    ['incomplete framing', "UPDATE layers SET framing_area_fraction = NULL WHERE id = 'battens'"],
    ['an unknown material', "UPDATE layers SET built_in_material_id = 'unknown' WHERE id = 'lining'"],
    ['an unreadable material', "UPDATE custom_materials SET sd_m = NULL WHERE id = 'foil'"],
  ])('counts a wall with %s as unreadable, and keeps its row', async (_case, sql) => {
    await driver.executeBatch([{ sql }]);
    expect(await repositories.listWalls(FIRST_PAGE)).toEqual({
      walls: [brickWall, blankWall],
      unreadableCount: 1,
      nextCursor: null,
    });
    expect((await repositories.listRecordIds()).wallIds).toContain('roof');
  });

  test('continues after a page that holds only an unreadable wall', async () => {
    await driver.executeBatch([{ sql: "UPDATE walls SET name = '' WHERE id = 'roof'" }]);
    const { nextCursor } = await repositories.listWalls({ limit: 1, cursor: null });
    expect((await repositories.listWalls({ limit: 1, cursor: nextCursor })).walls).toEqual([brickWall]);
  });

  describe('of which one material is unreadable', () => {
    beforeEach(() => driver.executeBatch([{ sql: "UPDATE custom_materials SET mu = 0 WHERE id = 'board'" }]));

    test('lists the other materials', async () => {
      expect(await repositories.listCustomMaterials()).toEqual({
        materials: VERSION_1_RECORDS.materials.slice(1),
        unreadableCount: 1,
      });
    });

    test('rejects a wall that uses it', async () => {
      await expect(repositories.saveWall(buildWall({ layers: [['board', 60]] }))).rejects.toThrow(
        'missingMaterial',
      );
    });
  });
});
