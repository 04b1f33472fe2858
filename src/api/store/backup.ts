import { createFullBackup, type FullBackup } from '../backup/createBackup';
import { BackupError } from '../backup/errors';
import { parseBackup } from '../backup/parseBackup';
import { applyImport, type ImportPlan, planImport } from '../backup/planImport';
import type { PickedFile } from '../services';
import type { ProgressListener } from '../storage/mapInChunks';
import { flushEdits } from './editor';
import { loadLibrary } from './library';
import type { AppThunk } from './types';

const PARSE_PROGRESS_SHARE = 0.6;

/** Backups and import plans read the database, so it must hold every edit. */
function requireWrittenEdits(): AppThunk<Promise<void>> {
  return async dispatch => {
    if (!(await dispatch(flushEdits()))) {
      throw new BackupError({ cause: 'unwrittenEdits' });
    }
  };
}

export function prepareFullBackup(): AppThunk<Promise<FullBackup>> {
  return async (dispatch, _getState, { getRepositories }) => {
    await dispatch(requireWrittenEdits());
    return createFullBackup(await getRepositories(), new Date());
  };
}

/** Validates `file` and decides what importing it would add. Imports nothing. */
export function prepareImport(file: PickedFile, onProgress: ProgressListener): AppThunk<Promise<ImportPlan>> {
  return async (dispatch, _getState, { getRepositories }) => {
    const records = await parseBackup(file, fraction => onProgress(PARSE_PROGRESS_SHARE * fraction));
    await dispatch(requireWrittenEdits());
    return planImport(records, await getRepositories(), fraction =>
      onProgress(PARSE_PROGRESS_SHARE + (1 - PARSE_PROGRESS_SHARE) * fraction),
    );
  };
}

/** Rejects only when nothing was stored. `isLoaded` is false when the stored records could not be listed. */
export function commitImport(plan: ImportPlan): AppThunk<Promise<{ isLoaded: boolean }>> {
  return async (dispatch, _getState, { getRepositories }) => {
    await applyImport(plan, await getRepositories());
    const [outcome] = await Promise.allSettled([dispatch(loadLibrary())]);
    return { isLoaded: outcome.status === 'fulfilled' };
  };
}
