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

/** A variant is newer than its original, so the oldest wall is most likely the existing one. */
function sortOldestFirst(state: RootState, wallIds: string[]): string[] {
  const getCreationTime = (id: string): number => Date.parse(selectWallById(state, id).createdAt);
  return [...wallIds].sort((a, b) => getCreationTime(a) - getCreationTime(b));
}

/** The walls to compare, oldest first. Those of `initialWallIds` without a result are left out. */
export function useWallSelection(initialWallIds: string[]): WallSelection {
  const store = useStore<RootState>();
  const [wallIds, setWallIds] = useState(() => initialWallIds.filter(id => hasResult(store.getState(), id)));

  const toggleWall = useCallback(
    (wallId: string) => {
      setWallIds(ids =>
        ids.includes(wallId)
          ? ids.filter(id => id !== wallId)
          : sortOldestFirst(store.getState(), [...ids, wallId].slice(0, MAX_COMPARED_COUNT)),
      );
    },
    [store],
  );

  return { wallIds, toggleWall, clearSelection: () => setWallIds([]) };
}
