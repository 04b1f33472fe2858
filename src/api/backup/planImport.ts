import { BUILT_IN_MATERIALS } from '../material/builtInMaterials';
import type { CustomMaterial } from '../material/types';
import { mapInChunks, type ProgressListener } from '../storage/mapInChunks';
import type { Records, Repositories } from '../storage/types';
import { appendNameSuffix } from '../wall/createWall';
import type { Layer, Wall } from '../wall/types';
import type { RecordCounts } from './describeBackup';
import { readAllWalls } from './readAllWalls';

export const PLAN_ACTIONS = ['add', 'copy', 'skip'] as const;
export type PlanAction = (typeof PLAN_ACTIONS)[number];

/** `record` is what will be stored, or for `skip` what already is: a copy has its own id and name. */
type PlanEntry<Item> = { action: PlanAction; record: Item };

/** One entry for each record of the file, in the file's order. */
export type ImportPlan = { walls: PlanEntry<Wall>[]; materials: PlanEntry<CustomMaterial>[] };

type NamedRecord = { id: string; name: string };

const FIRST_COPY_NUMBER = 2;
/** The id that `createCopy` gives: the original's id, then the copy number. */
const COPY_ID = /^(.+)~(\d+)$/;
/** Reading the stored walls takes most of the time of planning. */
const READ_PROGRESS_SHARE = 0.75;

/** Both records have passed the same schema, which gives their keys the same order. */
function hasSameContent(first: NamedRecord, second: NamedRecord): boolean {
  const noTimestamps = { createdAt: null, updatedAt: null };
  return JSON.stringify({ ...first, ...noTimestamps }) === JSON.stringify({ ...second, ...noTimestamps });
}

/** Deterministic and free of translated text, so that a later import of the same record finds this copy. */
function createCopy<Item extends NamedRecord>(record: Item, copyNumber: number): Item {
  return {
    ...record,
    id: `${record.id}~${copyNumber}`,
    name: appendNameSuffix(record.name, `(${copyNumber})`),
  };
}

/** The numbers of the copies among `records`, by the id of their original. */
function groupCopyNumbers(records: NamedRecord[]): Map<string, number[]> {
  const copyNumbersById = new Map<string, number[]>();
  for (const { id } of records) {
    const match = COPY_ID.exec(id);
    if (match) {
      const [, originalId, copyNumber] = match;
      copyNumbersById.set(originalId, [...(copyNumbersById.get(originalId) ?? []), Number(copyNumber)]);
    }
  }
  return copyNumbersById;
}

/** `occupiedIds` also holds ids that have no readable record in `storedRecords`. */
function createPlanner<Item extends NamedRecord>(
  fileRecords: Item[],
  storedRecords: Item[],
  occupiedIds: string[],
): (record: Item) => PlanEntry<Item> {
  const storedRecordsById = new Map(storedRecords.map(record => [record.id, record]));
  const copyNumbersById = groupCopyNumbers(storedRecords);
  const occupiedIdSet = new Set(occupiedIds);
  const fileIds = new Set(fileRecords.map(({ id }) => id));

  function createUnusedCopy(record: Item): Item {
    for (let copyNumber = FIRST_COPY_NUMBER; ; copyNumber++) {
      const copy = createCopy(record, copyNumber);
      if (!occupiedIdSet.has(copy.id) && !fileIds.has(copy.id)) {
        return copy;
      }
    }
  }

  function isStored(record: Item): boolean {
    const storedRecord = storedRecordsById.get(record.id);
    return storedRecord !== undefined && hasSameContent(storedRecord, record);
  }

  return record => {
    if (!occupiedIdSet.has(record.id)) {
      return { action: 'add', record };
    }
    if (isStored(record)) {
      return { action: 'skip', record };
    }
    // Any stored copy can be the identical one, since a copy with a lower number may have been deleted.
    const storedCopy = copyNumbersById
      .get(record.id)
      ?.map(copyNumber => createCopy(record, copyNumber))
      .find(isStored);
    return storedCopy
      ? { action: 'skip', record: storedCopy }
      : { action: 'copy', record: createUnusedCopy(record) };
  };
}

/** Returns `wall` itself when no id changes, which spares it a second validation. */
function replaceMaterialIds(wall: Wall, plannedIds: ReadonlyMap<string, string>): Wall {
  const getPlannedId = ({ materialId }: Layer): string => plannedIds.get(materialId) ?? materialId;
  if (wall.layers.every(layer => getPlannedId(layer) === layer.materialId)) {
    return wall;
  }
  return { ...wall, layers: wall.layers.map(layer => ({ ...layer, materialId: getPlannedId(layer) })) };
}

/** Decides what importing `backup`, the result of `parseBackup`, would add. Writes nothing. */
export async function planImport(
  backup: Records,
  repositories: Repositories,
  onProgress?: ProgressListener,
): Promise<ImportPlan> {
  const { wallIds, materialIds } = await repositories.listRecordIds();
  const { materials: storedMaterials } = await repositories.listCustomMaterials();
  const occupiedMaterialIds = [...materialIds, ...BUILT_IN_MATERIALS.map(({ id }) => id)];
  const materials = await mapInChunks(
    backup.materials,
    createPlanner(backup.materials, storedMaterials, occupiedMaterialIds),
  );
  const plannedIds = new Map(backup.materials.map(({ id }, index) => [id, materials[index].record.id]));

  const { walls: storedWalls } = await readAllWalls(repositories, rowCount =>
    onProgress?.((READ_PROGRESS_SHARE * rowCount) / wallIds.length),
  );
  const planWall = createPlanner(backup.walls, storedWalls, wallIds);
  const walls = await mapInChunks(
    backup.walls,
    wall => planWall(replaceMaterialIds(wall, plannedIds)),
    fraction => onProgress?.(READ_PROGRESS_SHARE + (1 - READ_PROGRESS_SHARE) * fraction),
  );
  return { walls, materials };
}

function getNewRecords<Item>(entries: PlanEntry<Item>[]): Item[] {
  return entries.filter(({ action }) => action !== 'skip').map(({ record }) => record);
}

export function countNewRecords({ walls, materials }: ImportPlan): RecordCounts {
  return { wallCount: getNewRecords(walls).length, materialCount: getNewRecords(materials).length };
}

/** Adds the plan's new records in one transaction, and returns them. On a rejection nothing has changed. */
export async function applyImport(plan: ImportPlan, repositories: Repositories): Promise<Records> {
  const records = { walls: getNewRecords(plan.walls), materials: getNewRecords(plan.materials) };
  await repositories.insertRecords(records);
  return records;
}
