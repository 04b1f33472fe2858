import Share from 'lucide-react-native/icons/share';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { memo, type ReactElement } from 'react';
import { describeLastBackup } from '../../api/backup/describeBackup';
import { selectSettings } from '../../api/store/settings';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { TaskCard } from './TaskCard';
import { useFullBackup } from './useFullBackup';

const NO_BACKUP_APPEARANCE = { icon: ShieldAlert, color: 'acceptable', tint: 'acceptableTint' } as const;
const BACKUP_APPEARANCE = { icon: ShieldCheck, color: 'safe', tint: 'safeTint' } as const;

/** Memoised, since its screen renders again at each step of an import's progress. */
export const ExportCard = memo(function ExportCardView({
  isDisabled,
}: {
  isDisabled: boolean;
}): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { lastBackupAt } = useAppSelector(selectSettings);
  const { isRunning, errorMessage, startBackup } = useFullBackup();
  return (
    <TaskCard
      {...(lastBackupAt === null ? NO_BACKUP_APPEARANCE : BACKUP_APPEARANCE)}
      title={describeLastBackup(lastBackupAt, localizer)}
      description={t('backup.noCloud')}
    >
      {errorMessage !== null && (
        <Banner tone="error" title={t('backup.export.failed')} message={errorMessage} />
      )}
      <Button
        label={t('backup.export.all')}
        icon={Share}
        isBusy={isRunning}
        isDisabled={isDisabled}
        onPress={startBackup}
      />
      <Text variant="caption" color="secondaryText">
        {t('backup.export.wallHint')}
      </Text>
    </TaskCard>
  );
});
