import { decodeMaterial } from './materialRows';
import type { CustomMaterialList, RecordIds, SqlDriver, SqlRow, WallPage, WallQuery } from './types';
import { decodeWall } from './wallRows';

/** Matches the values of one parameter that holds a JSON array, whatever their count. */
const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

/** Those of `materialIds` that belong to a readable custom material. */
export async function selectReadableMaterialIds(
  driver: SqlDriver,
  materialIds: unknown[],
): Promise<Set<string>> {
  const rows = await driver.queryRows({
    sql: `SELECT * FROM custom_materials WHERE id ${IN_JSON_ARRAY}`,
    params: [JSON.stringify([...new Set(materialIds)])],
  });
  return new Set(rows.flatMap(row => decodeMaterial(row)?.id ?? []));
}

export async function selectCustomMaterials(driver: SqlDriver): Promise<CustomMaterialList> {
  const rows = await driver.queryRows({ sql: 'SELECT * FROM custom_materials ORDER BY created_at, id' });
  const materials = rows.flatMap(row => decodeMaterial(row) ?? []);
  return { materials, unreadableCount: rows.length - materials.length };
}

function selectWallRows(driver: SqlDriver, { limit, cursor }: WallQuery): Promise<SqlRow[]> {
  const filter = cursor ? 'WHERE (updated_at, id) < (?, ?)' : '';
  return driver.queryRows({
    sql: `SELECT * FROM walls ${filter} ORDER BY updated_at DESC, id DESC LIMIT ?`,
    params: cursor ? [cursor.updatedAt, cursor.id, limit] : [limit],
  });
}

/** Runs three queries, so the caller must not write until it settles. */
export async function selectWallPage(driver: SqlDriver, { limit, cursor }: WallQuery): Promise<WallPage> {
  // The extra row tells whether another page follows.
  const rows = await selectWallRows(driver, { limit: limit + 1, cursor });
  const wallRows = rows.slice(0, limit);
  const layerRows = await driver.queryRows({
    sql: `SELECT * FROM layers WHERE wall_id ${IN_JSON_ARRAY} ORDER BY wall_id, position`,
    params: [JSON.stringify(wallRows.map(row => row.id))],
  });
  const customMaterialIds = await selectReadableMaterialIds(
    driver,
    layerRows.map(row => row.custom_material_id),
  );

  const layerRowsByWallId = new Map<unknown, SqlRow[]>(wallRows.map(row => [row.id, []]));
  layerRows.forEach(row => layerRowsByWallId.get(row.wall_id)?.push(row));
  const walls = wallRows.flatMap(
    row => decodeWall(row, layerRowsByWallId.get(row.id) ?? [], customMaterialIds) ?? [],
  );
  const lastRow = wallRows[limit - 1];
  return {
    walls,
    unreadableCount: wallRows.length - walls.length,
    nextCursor:
      rows.length > limit ? { updatedAt: String(lastRow.updated_at), id: String(lastRow.id) } : null,
  };
}

export async function selectWallNamesUsingMaterial(driver: SqlDriver, materialId: string): Promise<string[]> {
  const rows = await driver.queryRows({
    sql: `SELECT name FROM walls WHERE id IN (SELECT wall_id FROM layers WHERE custom_material_id = ?)
      ORDER BY updated_at DESC, id DESC`,
    params: [materialId],
  });
  return rows.map(row => String(row.name));
}

export async function selectRecordIds(driver: SqlDriver): Promise<RecordIds> {
  const wallRows = await driver.queryRows({ sql: 'SELECT id FROM walls' });
  const materialRows = await driver.queryRows({ sql: 'SELECT id FROM custom_materials' });
  return {
    wallIds: wallRows.map(row => String(row.id)),
    materialIds: materialRows.map(row => String(row.id)),
  };
}
