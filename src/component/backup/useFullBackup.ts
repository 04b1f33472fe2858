import { useState } from 'react';
import type { FullBackup } from '../../api/backup/createBackup';
import { describeRecordCounts } from '../../api/backup/describeBackup';
import { describeBackupFailure } from '../../api/backup/describeBackupError';
import type { DeviceFailure } from '../../api/backup/errors';
import { prepareFullBackup } from '../../api/store/backup';
import { updateSettings } from '../../api/store/settings';
import { useShowToast } from '../common/Toast';
import { useAsyncAction } from '../common/useAsyncAction';
import { useLocalizer } from '../common/useLocalizer';
import { useServices } from '../common/useServices';
import { useShowDialog } from '../common/useShowDialog';
import { useAppDispatch } from '../common/useStore';

type FullBackupFlow = { isRunning: boolean; errorMessage: string | null; startBackup(): void };

/** Creates the backup, says what it holds, and shares it once the user agrees. */
export function useFullBackup(): FullBackupFlow {
  const localizer = useLocalizer();
  const { t, formatValue } = localizer;
  const dispatch = useAppDispatch();
  const services = useServices();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function showFailure(error: unknown, defaultCause: DeviceFailure): void {
    setErrorMessage(describeBackupFailure(error, defaultCause, localizer));
  }

  function saveBackupDate(): void {
    dispatch(updateSettings({ lastBackupAt: new Date().toISOString() })).then(
      () => showToast({ message: t('backup.export.done') }),
      () => showToast({ message: t('backup.export.dateNotSaved') }),
    );
  }

  const shareBackup = useAsyncAction(
    async ({ file }: FullBackup) => {
      const outcome = await services.shareFile(file);
      if (outcome === 'shared') {
        saveBackupDate();
      } else if (outcome === 'unknown') {
        // A false date would suggest that a backup exists.
        showDialog({
          title: t('backup.export.outcome.title'),
          message: t('backup.export.outcome.message'),
          actions: [{ label: t('backup.export.outcome.yes'), onPress: saveBackupDate }],
          dismissLabel: t('backup.export.outcome.no'),
        });
      }
    },
    error => showFailure(error, 'shareFailed'),
  );

  function confirmBackup(backup: FullBackup): void {
    const { wallCount, materialCount, unreadableCount } = backup;
    const unreadableNotice =
      unreadableCount > 0
        ? t('backup.export.unreadable', {
            count: unreadableCount,
            number: formatValue('count', unreadableCount),
          })
        : null;
    if (wallCount + materialCount === 0) {
      showDialog({
        title: t('backup.export.emptyTitle'),
        message: unreadableNotice ?? t('backup.export.emptyMessage'),
      });
      return;
    }
    showDialog({
      title: t('backup.export.allTitle', { records: describeRecordCounts(backup, localizer) }),
      message: [unreadableNotice, t('backup.export.allCoordinates')].filter(Boolean).join('\n\n'),
      actions: [{ label: t('backup.export.confirm'), onPress: () => shareBackup.run(backup) }],
    });
  }

  const prepareBackup = useAsyncAction(
    async () => {
      setErrorMessage(null);
      confirmBackup(await dispatch(prepareFullBackup()));
    },
    error => showFailure(error, 'databaseReadFailed'),
  );

  function startBackup(): void {
    if (!shareBackup.isRunning) {
      prepareBackup.run();
    }
  }

  return { isRunning: prepareBackup.isRunning || shareBackup.isRunning, errorMessage, startBackup };
}
