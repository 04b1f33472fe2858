import { useState } from 'react';
import { describeBackupFailure } from '../../api/backup/describeBackupError';
import { BackupError } from '../../api/backup/errors';
import type { ImportPlan } from '../../api/backup/planImport';
import { prepareImport } from '../../api/store/backup';
import { useAsyncAction } from '../common/useAsyncAction';
import { useLocalizer } from '../common/useLocalizer';
import { useServices } from '../common/useServices';
import { useAppDispatch } from '../common/useStore';

export type PlannedImport = { fileName: string; plan: ImportPlan };

export type ImportFileState =
  | { status: 'idle' }
  | { status: 'checking'; progress: number }
  | { status: 'refused'; message: string }
  | ({ status: 'planned' } & PlannedImport);

type ImportFileFlow = { state: ImportFileState; chooseFile(): void; reset(): void };

/** Picks a file and plans its import. Nothing is stored, so the screen can close at any step. */
export function useImportFile(): ImportFileFlow {
  const localizer = useLocalizer();
  const dispatch = useAppDispatch();
  const services = useServices();
  const [state, setState] = useState<ImportFileState>({ status: 'idle' });

  const { run } = useAsyncAction(
    async () => {
      setState({ status: 'idle' });
      const file = await services.pickFile().catch(error => {
        throw new BackupError({ cause: 'readFailed' }, error);
      });
      if (file === null) {
        return;
      }
      setState({ status: 'checking', progress: 0 });
      const plan = await dispatch(
        prepareImport(file, progress => setState({ status: 'checking', progress })),
      );
      setState({ status: 'planned', fileName: file.name, plan });
    },
    error =>
      setState({ status: 'refused', message: describeBackupFailure(error, 'databaseReadFailed', localizer) }),
  );

  return { state, chooseFile: () => run(), reset: () => setState({ status: 'idle' }) };
}
