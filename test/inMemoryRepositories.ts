import type { CustomMaterial } from '../src/api/material/types';
import type { Repositories, WallCursor } from '../src/api/storage/types';
import { validateCustomMaterial, validateWall } from '../src/api/storage/validateRecords';
import type { Wall } from '../src/api/wall/types';

/** Code-unit order, as SQLite compares ASCII text. */
function compareText(first: string, second: string) {
  return Number(first > second) - Number(first < second);
}

function compareNewestFirst(first: WallCursor, second: WallCursor) {
  return compareText(second.updatedAt, first.updatedAt) || compareText(second.id, first.id);
}

function compareOldestFirst(first: CustomMaterial, second: CustomMaterial) {
  return compareText(first.createdAt, second.createdAt) || compareText(first.id, second.id);
}

function cloneValue<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

function createExtendedMap<Item extends { id: string }>(map: Map<string, Item>, items: Item[]) {
  const extendedMap = new Map([...map, ...items.map(item => [item.id, item] as const)]);
  if (extendedMap.size !== map.size + items.length) {
    throw new Error('An inserted id already exists');
  }
  return extendedMap;
}

/** Passes the same contract tests as the SQLite repositories. */
export function createInMemoryRepositories(): Repositories {
  let walls = new Map<string, Wall>();
  let materials = new Map<string, CustomMaterial>();

  const getSortedWalls = () => [...walls.values()].sort(compareNewestFirst);
  const getWallsUsingMaterial = (materialId: string) =>
    getSortedWalls().filter(
      wall => materials.has(materialId) && wall.layers.some(layer => layer.materialId === materialId),
    );

  return {
    async listWalls({ limit, cursor }) {
      const remainingWalls = getSortedWalls().filter(wall => !cursor || compareNewestFirst(cursor, wall) < 0);
      const lastWall = remainingWalls[limit - 1];
      return {
        walls: cloneValue(remainingWalls.slice(0, limit)),
        unreadableCount: 0,
        nextCursor: remainingWalls.length > limit ? { updatedAt: lastWall.updatedAt, id: lastWall.id } : null,
      };
    },
    async listWallNamesUsingMaterial(materialId) {
      return getWallsUsingMaterial(materialId).map(wall => wall.name);
    },
    async saveWall(wall) {
      walls.set(wall.id, validateWall(wall, new Set(materials.keys())));
    },
    async deleteWall(wallId) {
      walls.delete(wallId);
    },
    async listCustomMaterials() {
      return { materials: cloneValue([...materials.values()].sort(compareOldestFirst)), unreadableCount: 0 };
    },
    async saveCustomMaterial(material) {
      materials.set(material.id, validateCustomMaterial(material));
    },
    async deleteCustomMaterial(materialId) {
      if (getWallsUsingMaterial(materialId).length > 0) {
        throw new Error(`A layer uses custom material "${materialId}"`);
      }
      materials.delete(materialId);
    },
    async listRecordIds() {
      return { wallIds: [...walls.keys()], materialIds: [...materials.keys()] };
    },
    async insertRecords(records) {
      const nextMaterials = createExtendedMap(materials, records.materials.map(validateCustomMaterial));
      const materialIds = new Set(nextMaterials.keys());
      walls = createExtendedMap(
        walls,
        records.walls.map(wall => validateWall(wall, materialIds)),
      );
      materials = nextMaterials;
    },
  };
}
