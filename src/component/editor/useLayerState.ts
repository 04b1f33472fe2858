import { selectLayerState } from '../../api/store/layerList';
import type { LayerState } from '../../api/wall/layerStates';
import { useAppSelector } from '../common/useStore';

/** What a row shows. It keeps its identity through edits that leave the row as it is. */
export function useLayerState(layerId: string): LayerState | undefined {
  return useAppSelector(
    state => selectLayerState(state, layerId),
    (first, second) => JSON.stringify(first) === JSON.stringify(second),
  );
}
