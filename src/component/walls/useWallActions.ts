import { useNavigation } from '@react-navigation/native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { openWall } from '../../api/store/editor';
import { deleteWall, saveWall } from '../../api/store/walls';
import { createCopyName, duplicateWall } from '../../api/wall/createWall';
import type { Wall } from '../../api/wall/types';
import { useExportWall } from '../backup/useExportWall';
import type { MenuItem } from '../common/getAccessibilityActionProps';
import { useShowToast } from '../common/Toast';
import { useLocalizer } from '../common/useLocalizer';
import { useShowDialog } from '../common/useShowDialog';
import { useAppDispatch } from '../common/useStore';

type WallActions = { openEditor(): void; addCopy(): void; confirmDeletion(): void; menuItems: MenuItem[] };

/** All that the list can do with `wall`. */
export function useWallActions(wall: Wall): WallActions {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const exportWall = useExportWall();

  function openEditor(): void {
    // A second tap, while the editor slides in, must not change the open wall.
    if (navigation.isFocused()) {
      dispatch(openWall(wall));
      navigation.navigate('Editor');
    }
  }

  async function addCopy(): Promise<void> {
    const copy = duplicateWall(wall, createCopyName(wall.name, t('walls.copySuffix')));
    if (await dispatch(saveWall(copy))) {
      showToast({ message: t('walls.duplicated', { name: copy.name }) });
    }
  }

  function deleteAndReport(): void {
    dispatch(deleteWall(wall.id)).then(
      () => showToast({ message: t('walls.delete.done', { name: wall.name }) }),
      () => showToast({ message: t('walls.delete.error') }),
    );
  }

  function confirmDeletion(): void {
    showDialog({
      title: t('walls.delete.title', { name: wall.name }),
      message: t('walls.delete.message'),
      actions: [{ label: t('walls.delete.confirm'), isDestructive: true, onPress: deleteAndReport }],
    });
  }

  const menuItems = [
    { label: t('walls.duplicate'), icon: CopyPlus, onPress: addCopy },
    {
      label: t('walls.compare'),
      icon: Columns2,
      onPress: () => navigation.navigate('ComparePicker', { selectedWallIds: [wall.id] }),
    },
    { label: t('walls.export'), icon: Share, onPress: () => exportWall(wall) },
    { label: t('common.delete'), icon: Trash2, isDestructive: true, onPress: confirmDeletion },
  ];

  return { openEditor, addCopy, confirmDeletion, menuItems };
}
