import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { AccessibilityInfo } from 'react-native';
import { selectEditedWall } from '../../api/store/editor';
import { deleteLayer, duplicateLayer, moveLayer, selectCanAddLayer } from '../../api/store/layerList';
import type { MenuItem } from '../common/getAccessibilityActionProps';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { useUndoToast } from './useUndoToast';

type LayerActions = { deleteWithUndo(): void; menuItems: MenuItem[] };

/** All that the editor's list can do with the layer at `layerIndex`, whose material is `materialName`. */
export function useLayerActions(layerId: string, layerIndex: number, materialName: string): LayerActions {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const layerCount = useAppSelector(state => selectEditedWall(state).layers.length);
  const canAddLayer = useAppSelector(selectCanAddLayer);

  function moveToIndex(targetIndex: number): void {
    dispatch(moveLayer(layerId, targetIndex));
    AccessibilityInfo.announceForAccessibility(
      t('editor.layer.moved', { number: targetIndex + 1, total: layerCount }),
    );
  }

  function deleteWithUndo(): void {
    dispatch(deleteLayer(layerId));
    showUndoToast(t('editor.layer.deleted', { name: materialName }));
  }

  const menuItems = [
    {
      label: t('editor.layer.moveInward'),
      icon: ArrowUp,
      isDisabled: layerIndex === 0,
      onPress: () => moveToIndex(layerIndex - 1),
    },
    {
      label: t('editor.layer.moveOutward'),
      icon: ArrowDown,
      isDisabled: layerIndex === layerCount - 1,
      onPress: () => moveToIndex(layerIndex + 1),
    },
    {
      label: t('editor.layer.duplicate'),
      icon: CopyPlus,
      isDisabled: !canAddLayer,
      onPress: () => dispatch(duplicateLayer(layerId)),
    },
    { label: t('common.delete'), icon: Trash2, isDestructive: true, onPress: deleteWithUndo },
  ];

  return { deleteWithUndo, menuItems };
}
