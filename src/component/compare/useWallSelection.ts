import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';
import { selectCatalog } from '../../api/store/materials';
import type { RootState } from '../../api/store/types';
import { selectWallById } from '../../api/store/walls';
import { getAssessment } from '../../api/wall/assessment';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 3;

type WallSelection = { wallIds: string[]; toggleWall(wallId: string): void; clearSelection(): void };

function hasResult(state: RootState, wallId: string): boolean {
  const wall = selectWallById(state, wallId);
  return wall !== undefined && getAssessment(wall, selectCatalog(state)) !== null;
}

/** The walls to compare, in the order of choice. Those of `initialWallIds` without a result are left out. */
export function useWallSelection(initialWallIds: string[]): WallSelection {
  const store = useStore<RootState>();
  const [wallIds, setWallIds] = useState(() => initialWallIds.filter(id => hasResult(store.getState(), id)));

  const toggleWall = useCallback((wallId: string) => {
    setWallIds(ids =>
      ids.includes(wallId) ? ids.filter(id => id !== wallId) : [...ids, wallId].slice(0, MAX_COMPARED_COUNT),
    );
  }, []);

  return { wallIds, toggleWall, clearSelection: () => setWallIds([]) };
}
