import { format } from 'date-fns/format';
import type { CustomMaterial } from '../material/types';
import type { OutgoingFile } from '../services';
import type { Records, Repositories } from '../storage/types';
import { validateWall } from '../storage/validateRecords';
import type { Wall } from '../wall/types';
import { BackupError } from './errors';
import { createFileName } from './fileName';
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES, MAX_BACKUP_WALL_COUNT } from './format';
import { readAllWalls } from './readAllWalls';

// Hermes implements TextEncoder, but React Native's types do not declare it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export type FullBackup = {
  file: OutgoingFile;
  wallCount: number;
  materialCount: number;
  /** Stored walls and materials that are unreadable, and so are not in the file. */
  unreadableCount: number;
};

/** Throws a `BackupError` rather than write a file that is over the limits of `parseBackup`. */
export function createBackup({ walls, materials }: Records, name: string, now: Date): OutgoingFile {
  const content = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    materials,
    walls,
  });
  if (walls.length > MAX_BACKUP_WALL_COUNT || new TextEncoder().encode(content).length > MAX_BACKUP_BYTES) {
    throw new BackupError({ cause: 'exportTooLarge' });
  }
  return { name: createFileName(name, 'json'), mimeType: 'application/json', content, encoding: 'utf8' };
}

/** One wall, with those of `customMaterials` that its layers use. */
export function createWallBackup(wall: Wall, customMaterials: CustomMaterial[], now: Date): OutgoingFile {
  const materials = customMaterials.filter(({ id }) => wall.layers.some(layer => layer.materialId === id));
  const validWall = validateWall(wall, new Set(materials.map(({ id }) => id)));
  return createBackup({ walls: [validWall], materials }, wall.name, now);
}

/** Every readable wall and custom material. */
export async function createFullBackup(repositories: Repositories, now: Date): Promise<FullBackup> {
  const { walls, unreadableCount: unreadableWallCount } = await readAllWalls(repositories);
  const { materials, unreadableCount: unreadableMaterialCount } = await repositories.listCustomMaterials();
  return {
    file: createBackup({ walls, materials }, `Dewline ${format(now, 'yyyy-MM-dd')}`, now),
    wallCount: walls.length,
    materialCount: materials.length,
    unreadableCount: unreadableWallCount + unreadableMaterialCount,
  };
}
