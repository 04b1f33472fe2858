import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { createId } from '../../api/createId';
import { selectEditedWall } from '../../api/store/editor';
import { deleteLayer } from '../../api/store/layerList';
import { selectCatalog } from '../../api/store/materials';
import { isPositionCounted } from '../../api/wall/materialChoice';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../common/Banner';
import { Sheet } from '../common/Sheet';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { VerdictFooter } from '../common/VerdictFooter';
import { useUndoToast } from '../editor/useUndoToast';
import { LayerDetails } from './LayerDetails';
import { MaterialChoice } from './MaterialChoice';
import { NewLayerChoice } from './NewLayerChoice';
import { useBackOverride } from './useBackOverride';

/** The material choice is a state of this sheet, because a route opened from a sheet becomes a modal. */
export function LayerSheet({ navigation, route }: ScreenProps<'Layer'>): ReactElement | null {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const [newLayerId] = useState(createId);
  const [isChangingMaterial, setIsChangingMaterial] = useState(false);

  const layerId = route.params.layerId ?? newLayerId;
  // Only primitives are selected, so that an edit of the layer does not render the sheet's frame.
  const layerIndex = useAppSelector(state =>
    selectEditedWall(state).layers.findIndex(({ id }) => id === layerId),
  );
  const layerCount = useAppSelector(state => selectEditedWall(state).layers.length);
  const isCounted = useAppSelector(state =>
    isPositionCounted(selectEditedWall(state).layers, layerIndex, selectCatalog(state)),
  );
  const hasLayer = layerIndex !== -1;
  // Undoing the addition of this sheet's own new layer returns to the choice instead.
  const isLayerRemoved = !hasLayer && layerId !== newLayerId;

  const showDetails = useCallback(() => setIsChangingMaterial(false), []);
  const closeSheet = useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);

  useBackOverride(isChangingMaterial && hasLayer, showDetails);
  useEffect(() => {
    if (isLayerRemoved) {
      closeSheet();
    }
  }, [isLayerRemoved, closeSheet]);

  function deleteAndClose(name: string): void {
    closeSheet();
    dispatch(deleteLayer(layerId));
    showUndoToast(t('editor.layer.deleted', { name }));
  }

  if (isLayerRemoved) {
    return null;
  }
  // Each state mounts its own Sheet, which takes the keyboard focus from the control that is removed.
  if (!hasLayer) {
    return (
      <Sheet
        key="add"
        title={t('layer.choice.addTitle')}
        action={{ label: t('common.cancel'), onPress: closeSheet }}
      >
        <NewLayerChoice layerId={layerId} onChosen={showDetails} />
      </Sheet>
    );
  }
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
      title={t('layer.title', { number: layerIndex + 1, total: layerCount })}
      footer={<VerdictFooter />}
    >
      <LayerDetails
        layerId={layerId}
        isCounted={isCounted}
        onChangeMaterial={() => setIsChangingMaterial(true)}
        onDelete={deleteAndClose}
      />
    </Sheet>
  );
}
