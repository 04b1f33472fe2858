import { useCallback } from 'react';
import type { VerdictRange } from '../../api/calculation';
import { selectAssessment } from '../../api/store/editor';
import { selectCatalog } from '../../api/store/materials';
import { listScaleStops } from '../../api/wall/thicknessScale';
import { searchVerdictBand } from '../../api/wall/verdictBand';
import { useSearch } from '../common/useSearch';
import { useAppSelector } from '../common/useStore';
import { useWallIgnoring } from './useWallIgnoring';

/** The open wall's verdict at each stop of one layer up to `endMm`. A change of its thickness starts no search. */
export function useVerdictBand(
  layerId: string,
  stopsMm: number[],
  endMm: number,
): VerdictRange[] | undefined {
  const catalog = useAppSelector(selectCatalog);
  const wall = useWallIgnoring(layerId, 'thicknessMm');
  const isAssessable = useAppSelector(state => selectAssessment(state) !== null);
  const createSearch = useCallback(
    () => searchVerdictBand(wall, layerId, listScaleStops(stopsMm, endMm), catalog),
    [wall, layerId, stopsMm, endMm, catalog],
  );
  return useSearch(isAssessable ? createSearch : null);
}
