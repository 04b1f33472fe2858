import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { createId } from '../../api/createId';
import { getMaterial, getShortMaterialName } from '../../api/material/catalog';
import { selectEditedWall, undoEdit } from '../../api/store/editor';
import { deleteLayer } from '../../api/store/layerList';
import { selectCatalog } from '../../api/store/materials';
import { isPositionCounted } from '../../api/wall/materialChoice';
import type { Layer } from '../../api/wall/types';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../common/Banner';
import { Sheet } from '../common/Sheet';
import { useLocalizer } from '../common/useLocalizer';
import { useShortcut } from '../common/useShortcut';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { VerdictFooter } from '../common/VerdictFooter';
import { useUndoToast } from '../editor/useUndoToast';
import { LayerDetails } from './LayerDetails';
import { MaterialChoice } from './MaterialChoice';
import { NewLayerChoice } from './NewLayerChoice';
import { useBackOverride } from './useBackOverride';

/** The material choice is a state of this sheet, because a route opened from a sheet becomes a modal. */
export function LayerSheet({ navigation, route }: ScreenProps<'Layer'>): ReactElement | null {
  const { t, language } = useLocalizer();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const { layers } = useAppSelector(selectEditedWall);
  const catalog = useAppSelector(selectCatalog);
  const [newLayerId] = useState(createId);
  const [isChangingMaterial, setIsChangingMaterial] = useState(false);

  const layerId = route.params.layerId ?? newLayerId;
  const layerIndex = layers.findIndex(({ id }) => id === layerId);
  const layer: Layer | undefined = layers[layerIndex];
  // Undoing the addition of this sheet's own new layer returns to the choice instead.
  const isLayerRemoved = !layer && layerId !== newLayerId;

  const showDetails = useCallback(() => setIsChangingMaterial(false), []);
  const closeSheet = useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);

  useShortcut(
    'undo',
    useCallback(() => dispatch(undoEdit()), [dispatch]),
  );
  useBackOverride(isChangingMaterial && layer !== undefined, showDetails);
  useEffect(() => {
    if (isLayerRemoved) {
      closeSheet();
    }
  }, [isLayerRemoved, closeSheet]);

  function deleteAndClose({ id, materialId }: Layer): void {
    closeSheet();
    dispatch(deleteLayer(id));
    const name = getShortMaterialName(getMaterial(catalog, materialId), language);
    showUndoToast(t('editor.layer.deleted', { name }));
  }

  if (isLayerRemoved) {
    return null;
  }
  // Each state mounts its own Sheet, which takes the keyboard focus from the control that is removed.
  if (!layer) {
    return (
      <Sheet
        key="add"
        title={t('layer.choice.addTitle')}
        action={{ label: t('common.cancel'), onPress: closeSheet }}
      >
        <NewLayerChoice layerId={layerId} layers={layers} onChosen={showDetails} />
      </Sheet>
    );
  }
  const isCounted = isPositionCounted(layers, layerIndex, catalog);
  if (isChangingMaterial) {
    return (
      <Sheet
        key="change"
        title={t('layer.choice.changeTitle')}
        action={{ label: t('common.cancel'), onPress: showDetails }}
      >
        <MaterialChoice
          layerId={layerId}
          layerIndex={layerIndex}
          header={!isCounted && <Banner tone="info" message={t('layer.notCounted')} />}
          onChosen={showDetails}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      key="details"
      title={t('layer.title', { number: layerIndex + 1, total: layers.length })}
      footer={<VerdictFooter />}
    >
      <LayerDetails
        layer={layer}
        isCounted={isCounted}
        onChangeMaterial={() => setIsChangingMaterial(true)}
        onDelete={() => deleteAndClose(layer)}
      />
    </Sheet>
  );
}
