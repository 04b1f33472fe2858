import { createSelector } from '@reduxjs/toolkit';
import { MAX_LAYER_COUNT } from '../calculation';
import { createId } from '../createId';
import { getLayerStates, type LayerState } from '../wall/layerStates';
import type { Layer } from '../wall/types';
import { editWall, selectAssessment, selectEditedWall } from './editor';
import type { AppThunk, RootState } from './types';

const selectLayerStates = createSelector([selectEditedWall, selectAssessment], (wall, assessment) =>
  getLayerStates(wall.layers, assessment?.result),
);

/** Undefined once the layer is deleted: its row stays mounted for one more render. */
export function selectLayerState(state: RootState, layerId: string): LayerState | undefined {
  return selectLayerStates(state).find(({ layer }) => layer.id === layerId);
}

export function selectCanAddLayer(state: RootState): boolean {
  return selectEditedWall(state).layers.length < MAX_LAYER_COUNT;
}

function editLayerList(getEditedLayers: (layers: Layer[]) => Layer[]): AppThunk {
  return (dispatch, getState) => {
    dispatch(editWall({ layers: getEditedLayers(selectEditedWall(getState()).layers) }));
  };
}

/** `targetIndex` is the layer's index after the move. */
export function moveLayer(layerId: string, targetIndex: number): AppThunk {
  return editLayerList(layers => {
    const otherLayers = layers.filter(({ id }) => id !== layerId);
    otherLayers.splice(targetIndex, 0, ...layers.filter(({ id }) => id === layerId));
    return otherLayers;
  });
}

/** Inserts a copy on the layer's outer side, unless the wall has `MAX_LAYER_COUNT` layers. */
export function duplicateLayer(layerId: string): AppThunk {
  return editLayerList(layers =>
    layers.flatMap(layer =>
      layer.id === layerId && layers.length < MAX_LAYER_COUNT
        ? [layer, { ...layer, id: createId(), fixType: undefined }]
        : layer,
    ),
  );
}

export function deleteLayer(layerId: string): AppThunk {
  return editLayerList(layers => layers.filter(({ id }) => id !== layerId));
}
