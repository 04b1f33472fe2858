import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { AccessibilityInfo } from 'react-native';
import { getMaterial, getShortMaterialName } from '../../api/material/catalog';
import { selectEditedWall } from '../../api/store/editor';
import {
  deleteLayer,
  duplicateLayer,
  moveLayer,
  selectCanAddLayer,
  selectLayerState,
} from '../../api/store/layerList';
import { selectCatalog } from '../../api/store/materials';
import type { MenuItem } from '../common/getAccessibilityActionProps';
import { useLocalizer } from '../common/useLocalizer';
import { useShowDialog } from '../common/useShowDialog';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { useUndoToast } from './useUndoToast';

type LayerActions = { deleteWithUndo(): void; showMenu(): void; menuItems: MenuItem[] };

/** All that the editor's list can do with the layer at `layerIndex`. */
export function useLayerActions(layerId: string, layerIndex: number): LayerActions {
  const { t, language } = useLocalizer();
  const showDialog = useShowDialog();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const layerCount = useAppSelector(state => selectEditedWall(state).layers.length);
  const canAddLayer = useAppSelector(selectCanAddLayer);
  const name = useAppSelector(state => {
    const layer = selectLayerState(state, layerId)?.layer;
    return layer ? getShortMaterialName(getMaterial(selectCatalog(state), layer.materialId), language) : '';
  });

  function moveToIndex(targetIndex: number): void {
    dispatch(moveLayer(layerId, targetIndex));
    AccessibilityInfo.announceForAccessibility(
      t('editor.layer.moved', { number: targetIndex + 1, total: layerCount }),
    );
  }

  function deleteWithUndo(): void {
    dispatch(deleteLayer(layerId));
    showUndoToast(t('editor.layer.deleted', { name }));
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

  function showMenu(): void {
    showDialog({ title: t('editor.layer.label', { number: layerIndex + 1, name }), menuItems });
  }

  return { deleteWithUndo, showMenu, menuItems };
}
