import { useNavigation } from '@react-navigation/native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import {
  revertEdits,
  saveEditedWall,
  selectCanRevert,
  selectCanUndo,
  selectEditedWall,
  undoEdit,
} from '../../api/store/editor';
import { IconButton } from '../common/IconButton';
import { useLocalizer } from '../common/useLocalizer';
import { useShowDialog } from '../common/useShowDialog';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { useOpenVariant } from './useOpenVariant';
import { useUndoToast } from './useUndoToast';
import { WallNameHeader } from './WallNameHeader';

export function EditorHeader(): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector(selectCanUndo);
  const undoLastEdit = (): void => dispatch(undoEdit());

  return (
    <WallNameHeader
      actions={
        <>
          <IconButton label={t('common.undo')} icon={Undo2} isDisabled={!canUndo} onPress={undoLastEdit} />
          <WallMenuButton />
        </>
      }
    />
  );
}

function WallMenuButton(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const showDialog = useShowDialog();
  const openVariant = useOpenVariant();
  const showUndoToast = useUndoToast();
  const wallId = useAppSelector(state => selectEditedWall(state).id);
  const name = useAppSelector(state => selectEditedWall(state).name);
  const canRevert = useAppSelector(selectCanRevert);

  function compareWall(): void {
    // The picker lists saved walls only.
    dispatch(saveEditedWall());
    navigation.navigate('ComparePicker', { selectedWallIds: [wallId] });
  }

  function revertWall(): void {
    dispatch(revertEdits());
    showUndoToast(t('editor.reverted'));
  }

  function showMenu(): void {
    showDialog({
      title: name,
      menuItems: [
        {
          label: t('editor.menu.variant'),
          description: t('editor.menu.variantDescription'),
          icon: CopyPlus,
          onPress: () => openVariant(),
        },
        {
          label: t('editor.menu.compare'),
          description: t('editor.menu.compareDescription'),
          icon: Columns2,
          onPress: compareWall,
        },
        {
          label: t('editor.menu.revert'),
          description: t('editor.menu.revertDescription'),
          icon: RotateCcw,
          isDisabled: !canRevert,
          onPress: revertWall,
        },
      ],
    });
  }

  return <IconButton label={t('editor.menu.label')} icon={Ellipsis} onPress={showMenu} />;
}
