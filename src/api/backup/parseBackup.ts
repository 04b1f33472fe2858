import { z } from 'zod';
import type { PickedFile } from '../services';
import type { ProgressListener } from '../storage/mapInChunks';
import type { Records } from '../storage/types';
import { BackupError } from './errors';
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES, MAX_BACKUP_WALL_COUNT } from './format';
import { parseRecords } from './parseRecords';

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });
const bodySchema = z.object({ walls: z.array(z.unknown()), materials: z.array(z.unknown()) });

async function readText(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError({ cause: 'tooLarge' });
  }
  try {
    return await file.readText();
  } catch (error) {
    throw new BackupError({ cause: 'readFailed' }, error);
  }
}

function parseJson(text: string): unknown {
  // trim() also removes a byte-order mark, which JSON.parse rejects.
  const json = text.trim();
  if (json === '') {
    throw new BackupError({ cause: 'empty' });
  }
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new BackupError({ cause: json.startsWith('{') ? 'truncated' : 'foreign' }, error);
  }
}

/** Reads and validates a whole backup file, or rejects with a `BackupError`. */
export async function parseBackup(file: PickedFile, onProgress?: ProgressListener): Promise<Records> {
  const json = parseJson(await readText(file));
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    throw new BackupError({ cause: 'foreign' });
  }
  if (header.data.version > BACKUP_VERSION) {
    throw new BackupError({ cause: 'newerVersion' });
  }
  const body = bodySchema.safeParse(json);
  if (!body.success) {
    throw new BackupError({ cause: 'truncated' });
  }
  if (body.data.walls.length > MAX_BACKUP_WALL_COUNT) {
    throw new BackupError({ cause: 'tooManyWalls' });
  }
  return parseRecords(body.data, onProgress);
}
