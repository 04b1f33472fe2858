import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { createSearch } from '../../api/search';
import { loadNextWallPage, selectWalls, WALL_PAGE_SIZE } from '../../api/store/walls';
import { getLocationLabel } from '../../api/wall/location';
import type { Wall } from '../../api/wall/types';
import { useAsyncAction } from '../common/useAsyncAction';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch, useAppSelector } from '../common/useStore';

/** Large enough to reach 2,000 walls quickly, small enough to validate between two keystrokes. */
const SEARCH_PAGE_SIZE = 100;

export type PagingStatus = 'complete' | 'incomplete' | 'failed';

type WallListState = {
  walls: Wall[];
  /** Of all loaded walls, whether they match or not. */
  loadedCount: number;
  isSearching: boolean;
  /** True while `walls` still matches an earlier query. */
  isStale: boolean;
  pagingStatus: PagingStatus;
  loadNextPage(): void;
};

/** The loaded walls that match `query`. While there is a query, the remaining pages load one by one. */
export function useWallList(query: string): WallListState {
  const localizer = useLocalizer();
  const dispatch = useAppDispatch();
  const loadedWalls = useAppSelector(selectWalls);
  const nextCursor = useAppSelector(state => state.walls.nextCursor);
  const [hasFailed, setHasFailed] = useState(false);
  const isSearching = query.trim() !== '';

  const { run: loadNextPage, isRunning } = useAsyncAction(
    () => {
      setHasFailed(false);
      return dispatch(loadNextWallPage(isSearching ? SEARCH_PAGE_SIZE : WALL_PAGE_SIZE));
    },
    () => setHasFailed(true),
  );

  // An empty list, after a page of unreadable walls, has no end for scrolling to reach.
  const needsAllPages = isSearching || loadedWalls.length === 0;
  const shouldLoad = needsAllPages && nextCursor !== null && !hasFailed && !isRunning;
  useEffect(() => {
    if (!shouldLoad) {
      return undefined;
    }
    // The timer lets a keystroke through between two pages.
    const timer = setTimeout(loadNextPage, 0);
    return () => clearTimeout(timer);
  }, [shouldLoad, loadNextPage]);

  const searchWalls = useMemo(
    () =>
      createSearch((wall: Wall) => ({
        names: [wall.name],
        keywords: [getLocationLabel(wall.location, localizer)],
      })),
    [localizer],
  );
  const deferredQuery = useDeferredValue(query);
  const walls = useMemo(
    () => searchWalls(loadedWalls, deferredQuery),
    [searchWalls, loadedWalls, deferredQuery],
  );

  const pendingStatus = hasFailed ? 'failed' : 'incomplete';
  return {
    walls,
    loadedCount: loadedWalls.length,
    isSearching,
    isStale: deferredQuery !== query,
    pagingStatus: nextCursor === null ? 'complete' : pendingStatus,
    loadNextPage,
  };
}
