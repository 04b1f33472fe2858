/** A record of a backup file. `name` is null when the file gives no valid one. */
export type RecordReference = { kind: 'wall' | 'material'; index: number; name: string | null };

/** The keys and array indices that lead from a record to one of its values. */
export type ValuePath = readonly PropertyKey[];

/** The step at which the device failed. */
export type DeviceFailure = 'readFailed' | 'shareFailed' | 'databaseReadFailed' | 'databaseWriteFailed';

export type BackupProblem =
  | {
      cause:
        | DeviceFailure
        | 'unwrittenEdits'
        | 'empty'
        | 'truncated'
        | 'foreign'
        | 'newerVersion'
        | 'tooLarge'
        | 'tooManyWalls'
        | 'exportTooLarge';
    }
  | { cause: 'duplicateId'; record: RecordReference }
  | { cause: 'invalidValue' | 'missingMaterial'; record: RecordReference; path: ValuePath }
  /** `limit` is the violated bound, in SI units. */
  | { cause: 'outOfRange'; record: RecordReference; path: ValuePath; limit: number };

/** An import or export was refused before anything changed. `describeBackupError` words it for the user. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, sourceError?: unknown) {
    const details = sourceError === undefined ? '' : ` (${String(sourceError)})`;
    super(`Backup refused: ${JSON.stringify(problem)}${details}`);
    this.problem = problem;
  }
}
