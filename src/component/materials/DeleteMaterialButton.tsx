import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { describeWallNames } from '../../api/material/describeWallNames';
import type { CustomMaterial } from '../../api/material/types';
import { deleteCustomMaterial, listWallNamesUsingMaterial } from '../../api/store/materials';
import { Button } from '../common/Button';
import { useShowToast } from '../common/Toast';
import { useAsyncAction } from '../common/useAsyncAction';
import { useLocalizer } from '../common/useLocalizer';
import { useShowDialog } from '../common/useShowDialog';
import { useAppDispatch } from '../common/useStore';

type Props = { material: CustomMaterial; onDeleted(): void };

/** Deletes an unused material after a confirmation. For one in use, it names the walls instead. */
export function DeleteMaterialButton({ material, onDeleted }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const dispatch = useAppDispatch();
  const showDialog = useShowDialog();
  const showToast = useShowToast();

  function showFailure(): void {
    showToast({ message: t('materials.delete.failed') });
  }

  const deletion = useAsyncAction(async () => {
    await dispatch(deleteCustomMaterial(material.id));
    showToast({ message: t('materials.delete.done') });
    onDeleted();
  }, showFailure);

  const request = useAsyncAction(async () => {
    const wallNames = await dispatch(listWallNamesUsingMaterial(material.id));
    if (wallNames.length > 0) {
      showDialog({
        title: t('materials.delete.refusedTitle'),
        message: t('materials.delete.refusedMessage', { walls: describeWallNames(wallNames, localizer) }),
      });
    } else {
      showDialog({
        title: t('materials.delete.title', { name: material.name }),
        message: t('materials.delete.message'),
        actions: [{ label: t('common.delete'), isDestructive: true, onPress: deletion.run }],
      });
    }
  }, showFailure);

  return (
    <Button
      label={t('materials.delete.action')}
      icon={Trash}
      variant="destructive"
      isBusy={deletion.isRunning}
      onPress={request.run}
    />
  );
}
