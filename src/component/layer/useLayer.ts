import { shallowEqual } from 'react-redux';
import { selectEditedWall } from '../../api/store/editor';
import type { RootState } from '../../api/store/types';
import type { Layer } from '../../api/wall/types';
import { useAppSelector } from '../common/useStore';

export type LayerWithoutThickness = Omit<Layer, 'thicknessMm'>;

function selectLayer(state: RootState, layerId: string): Layer {
  const layer = selectEditedWall(state).layers.find(({ id }) => id === layerId);
  if (!layer) {
    throw new Error(`The open wall has no layer with the id "${layerId}"`);
  }
  return layer;
}

/** A layer of the open wall. The caller must unmount when the layer is removed. */
export function useLayer(layerId: string): Layer {
  return useAppSelector(state => selectLayer(state, layerId));
}

/** Like `useLayer`, but a change of the thickness causes no render. */
export function useLayerWithoutThickness(layerId: string): LayerWithoutThickness {
  return useAppSelector(
    state => selectLayer(state, layerId),
    (first, second) => shallowEqual({ ...first, thicknessMm: 0 }, { ...second, thicknessMm: 0 }),
  );
}
