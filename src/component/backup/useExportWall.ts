import { createWallBackup } from '../../api/backup/createBackup';
import { describeBackupFailure } from '../../api/backup/describeBackupError';
import { selectCustomMaterials } from '../../api/store/materials';
import type { Wall } from '../../api/wall/types';
import { useAsyncAction } from '../common/useAsyncAction';
import { useLocalizer } from '../common/useLocalizer';
import { useServices } from '../common/useServices';
import { useShowDialog } from '../common/useShowDialog';
import { useAppSelector } from '../common/useStore';

/** Returns the function that says what one wall's file holds, and shares it once the user agrees. */
export function useExportWall(): (wall: Wall) => void {
  const localizer = useLocalizer();
  const { t } = localizer;
  const services = useServices();
  const showDialog = useShowDialog();
  const customMaterials = useAppSelector(selectCustomMaterials);

  const shareWall = useAsyncAction(
    async (wall: Wall) => {
      await services.shareFile(createWallBackup(wall, customMaterials, new Date()));
    },
    error =>
      showDialog({
        title: t('backup.export.failed'),
        message: describeBackupFailure(error, 'shareFailed', localizer),
      }),
  );

  return wall =>
    showDialog({
      title: t('backup.export.wallTitle', { name: wall.name }),
      message: t('backup.export.wallCoordinates'),
      actions: [{ label: t('backup.export.confirm'), onPress: () => shareWall.run(wall) }],
    });
}
