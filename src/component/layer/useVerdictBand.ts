import { useCallback, useMemo } from 'react';
import type { VerdictRange } from '../../api/calculation';
import { selectAssessment } from '../../api/store/editor';
import { selectCatalog } from '../../api/store/materials';
import { clipVerdictBand, searchVerdictBand } from '../../api/wall/verdictBand';
import { useSearch } from '../common/useSearch';
import { useAppSelector } from '../common/useStore';
import { useWallIgnoring } from './useWallIgnoring';

/**
 * The open wall's verdict at each thickness of one layer, up to `endMm`. All of `stopsMm` are assessed, so
 * neither a change of that thickness nor of the scale starts a new search.
 */
export function useVerdictBand(
  layerId: string,
  stopsMm: number[],
  endMm: number,
): VerdictRange[] | undefined {
  const catalog = useAppSelector(selectCatalog);
  const wall = useWallIgnoring(layerId, 'thicknessMm');
  const isAssessable = useAppSelector(state => selectAssessment(state) !== null);
  const createSearch = useCallback(
    () => searchVerdictBand(wall, layerId, stopsMm, catalog),
    [wall, layerId, stopsMm, catalog],
  );
  const band = useSearch(isAssessable ? createSearch : null);
  return useMemo(() => band && clipVerdictBand(band, endMm), [band, endMm]);
}
