import { migrateDatabase, MIGRATIONS } from './migrations';
import {
  selectCustomMaterials,
  selectRecordIds,
  selectWallNamesUsingMaterial,
  selectWallPage,
} from './queries';
import type { Repositories, SqlDriver } from './types';
import { deleteCustomMaterial, deleteWall, insertRecords, saveCustomMaterial, saveWall } from './writes';

type Enqueue = <Value>(operation: () => Promise<Value>) => Promise<Value>;

/** Runs operations one at a time, in call order. */
function createQueue(): Enqueue {
  let tail: Promise<unknown> = Promise.resolve();
  return operation => {
    // The previous operation's rejection goes to its own caller, and must not stop the queue.
    const result = tail.then(operation, operation);
    tail = result;
    return result;
  };
}

/** Migrates the database and returns its repositories. Rejects with `NewerDatabaseError` before any write. */
export async function openRepositories(driver: SqlDriver): Promise<Repositories> {
  await migrateDatabase(driver, MIGRATIONS);
  // An operation can take several driver calls; the queue keeps other operations from running between them.
  const enqueue = createQueue();
  return {
    listWalls: query => enqueue(() => selectWallPage(driver, query)),
    listWallNamesUsingMaterial: materialId => enqueue(() => selectWallNamesUsingMaterial(driver, materialId)),
    saveWall: wall => enqueue(() => saveWall(driver, wall)),
    deleteWall: wallId => enqueue(() => deleteWall(driver, wallId)),
    listCustomMaterials: () => enqueue(() => selectCustomMaterials(driver)),
    saveCustomMaterial: material => enqueue(() => saveCustomMaterial(driver, material)),
    deleteCustomMaterial: materialId => enqueue(() => deleteCustomMaterial(driver, materialId)),
    listRecordIds: () => enqueue(() => selectRecordIds(driver)),
    insertRecords: records => enqueue(() => insertRecords(driver, records)),
  };
}
