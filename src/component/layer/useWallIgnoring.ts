import { selectEditedWall } from '../../api/store/editor';
import { isEqualExcept } from '../../api/wall/layerVariants';
import type { Layer, Wall } from '../../api/wall/types';
import { useAppSelector } from '../common/useStore';

/** The open wall, for a search that varies `property`: it keeps its identity while only that changes. */
export function useWallIgnoring(layerId: string, property: keyof Layer): Wall {
  return useAppSelector(selectEditedWall, (first, second) => isEqualExcept(first, second, layerId, property));
}
