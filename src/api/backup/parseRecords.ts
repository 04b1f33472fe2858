import { z } from 'zod';
import { customMaterialSchema } from '../material/schema';
import { nameSchema } from '../storage/fieldSchemas';
import { mapInChunks, type ProgressListener } from '../storage/mapInChunks';
import type { Records } from '../storage/types';
import { findLayerProblem, parseImportedWall } from '../storage/validateRecords';
import type { Wall } from '../wall/types';
import { BackupError, type BackupProblem, type RecordReference } from './errors';

const namedRecordSchema = z.object({ name: nameSchema });

function createReference(kind: RecordReference['kind'], index: number, value: unknown): RecordReference {
  return { kind, index, name: namedRecordSchema.safeParse(value).data?.name ?? null };
}

function createIssueProblem(issue: z.core.$ZodIssue, record: RecordReference): BackupProblem {
  const { path } = issue;
  if (issue.code === 'too_big' && issue.origin === 'number') {
    return { cause: 'outOfRange', record, path, limit: Number(issue.maximum) };
  }
  if (issue.code === 'too_small' && issue.origin === 'number') {
    return { cause: 'outOfRange', record, path, limit: Number(issue.minimum) };
  }
  return { cause: 'invalidValue', record, path };
}

/** The returned function also rejects an id that it has parsed before. */
function createRecordParser<Item extends { id: string }>(
  kind: RecordReference['kind'],
  parseValue: (value: unknown) => z.ZodSafeParseResult<Item>,
): (value: unknown, index: number) => Item {
  const parsedIds = new Set<string>();
  return (value, index) => {
    const result = parseValue(value);
    if (!result.success) {
      throw new BackupError(createIssueProblem(result.error.issues[0], createReference(kind, index, value)));
    }
    if (parsedIds.has(result.data.id)) {
      throw new BackupError({ cause: 'duplicateId', record: createReference(kind, index, value) });
    }
    parsedIds.add(result.data.id);
    return result.data;
  };
}

function assertValidLayers(wall: Wall, index: number, customMaterialIds: ReadonlySet<string>): void {
  const problem = findLayerProblem(wall, customMaterialIds);
  if (!problem) {
    return;
  }
  const record = createReference('wall', index, wall);
  const layerPath = ['layers', problem.layerIndex];
  throw new BackupError(
    problem.cause === 'missingMaterial'
      ? { cause: 'missingMaterial', record, path: [...layerPath, 'materialId'] }
      : { cause: 'outOfRange', record, path: [...layerPath, 'thicknessMm'], limit: problem.limitMm },
  );
}

/** Validates the records of a backup, and rejects with a `BackupError` for the first invalid one. */
export async function parseRecords(
  values: { walls: unknown[]; materials: unknown[] },
  onProgress?: ProgressListener,
): Promise<Records> {
  const parseMaterial = createRecordParser('material', value => customMaterialSchema.safeParse(value));
  const materials = await mapInChunks(values.materials, parseMaterial);
  const materialIds = new Set(materials.map(({ id }) => id));
  const parseWall = createRecordParser('wall', parseImportedWall);
  const walls = await mapInChunks(
    values.walls,
    (value, index) => {
      const wall = parseWall(value, index);
      assertValidLayers(wall, index, materialIds);
      return wall;
    },
    onProgress,
  );
  return { walls, materials };
}
