import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { describeRecordCounts } from '../../api/backup/describeBackup';
import { describeBackupFailure } from '../../api/backup/describeBackupError';
import { countNewRecords } from '../../api/backup/planImport';
import { commitImport } from '../../api/store/backup';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';
import { useShowToast } from '../common/Toast';
import { useAsyncAction } from '../common/useAsyncAction';
import { useLocalizer } from '../common/useLocalizer';
import { useShowDialog } from '../common/useShowDialog';
import { useAppDispatch } from '../common/useStore';
import { ImportPlanList } from './ImportPlanList';
import type { PlannedImport } from './useImportFile';

type Props = PlannedImport & { onClose(): void };

/** Shows what the file would add, and adds it. A successful import leads to the list of walls. */
export function ImportPreview({ fileName, plan, onClose }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation<ScreenProps<'Backup'>['navigation']>();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showDialog = useShowDialog();
  const [isImported, setIsImported] = useState(false);
  const counts = countNewRecords(plan);
  const hasNewRecords = counts.wallCount + counts.materialCount > 0;
  const records = describeRecordCounts(counts, localizer);

  const { isRunning, run } = useAsyncAction(
    async () => {
      const { isLoaded } = await dispatch(commitImport(plan));
      showToast({ message: t(isLoaded ? 'backup.import.done' : 'backup.import.doneNotListed', { records }) });
      setIsImported(true);
    },
    error =>
      showDialog({
        title: t('backup.import.failed'),
        message: describeBackupFailure(error, 'databaseWriteFailed', localizer),
      }),
  );

  // Back closes the preview. A running transaction cannot be cancelled, so its outcome is awaited here.
  usePreventRemove(!isImported, () => {
    if (!isRunning) {
      onClose();
    }
  });

  useEffect(() => {
    if (isImported) {
      navigation.popToTop();
    }
  }, [isImported, navigation]);

  const footer = (
    <Footer>
      {hasNewRecords ? (
        <Button
          label={isRunning ? t('backup.import.adding') : t('backup.import.confirm', { records })}
          isBusy={isRunning}
          isDisabled={isImported}
          onPress={() => run()}
        />
      ) : (
        <Button label={t('common.done')} variant="secondary" onPress={onClose} />
      )}
    </Footer>
  );

  return (
    <Screen header={<Header title={t('backup.import.title')} />} footer={footer}>
      <ImportPlanList fileName={fileName} plan={plan} />
    </Screen>
  );
}
