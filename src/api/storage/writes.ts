import type { CustomMaterial } from '../material/types';
import type { Wall } from '../wall/types';
import { mapInChunks } from './mapInChunks';
import { encodeMaterial } from './materialRows';
import { selectReadableMaterialIds } from './queries';
import { createInsertStatement, createUpsertStatement } from './rows';
import type { Records, SqlDriver, SqlStatement } from './types';
import { validateCustomMaterial, validateWall } from './validateRecords';
import { createWallInsertStatements } from './wallRows';

function getMaterialIds(wall: Wall): string[] {
  return wall.layers.map(layer => layer.materialId);
}

/** The wall's layers cascade. */
function createWallDeleteStatement(wallId: string): SqlStatement {
  return { sql: 'DELETE FROM walls WHERE id = ?', params: [wallId] };
}

export async function saveWall(driver: SqlDriver, wall: Wall): Promise<void> {
  const validWall = validateWall(wall, await selectReadableMaterialIds(driver, getMaterialIds(wall)));
  await driver.executeBatch([createWallDeleteStatement(wall.id), ...createWallInsertStatements(validWall)]);
}

export function deleteWall(driver: SqlDriver, wallId: string): Promise<void> {
  return driver.executeBatch([createWallDeleteStatement(wallId)]);
}

export async function saveCustomMaterial(driver: SqlDriver, material: CustomMaterial): Promise<void> {
  const row = encodeMaterial(validateCustomMaterial(material));
  await driver.executeBatch([createUpsertStatement('custom_materials', row)]);
}

export function deleteCustomMaterial(driver: SqlDriver, materialId: string): Promise<void> {
  return driver.executeBatch([{ sql: 'DELETE FROM custom_materials WHERE id = ?', params: [materialId] }]);
}

export async function insertRecords(driver: SqlDriver, { walls, materials }: Records): Promise<void> {
  // nitro-sqlite rejects an empty batch.
  if (walls.length === 0 && materials.length === 0) {
    return;
  }
  const storedMaterialIds = await selectReadableMaterialIds(driver, walls.flatMap(getMaterialIds));
  const customMaterialIds = new Set([...storedMaterialIds, ...materials.map(({ id }) => id)]);
  const materialStatements = await mapInChunks(materials, material =>
    createInsertStatement('custom_materials', [encodeMaterial(validateCustomMaterial(material))]),
  );
  const wallStatements = await mapInChunks(walls, wall =>
    createWallInsertStatements(validateWall(wall, customMaterialIds)),
  );
  await driver.executeBatch([...materialStatements, ...wallStatements.flat()]);
}
