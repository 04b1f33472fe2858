import { createEntityAdapter, createSlice, type EntityState, type PayloadAction } from '@reduxjs/toolkit';
import type { WallCursor, WallPage } from '../storage/types';
import type { Wall } from '../wall/types';
import type { AppThunk, RootState } from './types';

export const WALL_PAGE_SIZE = 30;

export type WallsState = EntityState<Wall, string> & {
  /** Null when all stored walls are loaded. */
  nextCursor: WallCursor | null;
  unreadableCount: number;
  /** Walls whose latest version is not in the database yet. */
  unwrittenIds: string[];
  hasWriteError: boolean;
};

/** Newest first. ISO 8601 dates sort as strings, and Hermes's localeCompare is slow. */
function compareWalls(first: Wall, second: Wall): number {
  return Number(first.updatedAt < second.updatedAt) - Number(first.updatedAt > second.updatedAt);
}

const adapter = createEntityAdapter<Wall>({ sortComparer: compareWalls });

const initialState: WallsState = adapter.getInitialState({
  nextCursor: null,
  unreadableCount: 0,
  unwrittenIds: [],
  hasWriteError: false,
});

function markWritten(state: WallsState, wallId: string): void {
  state.unwrittenIds = state.unwrittenIds.filter(id => id !== wallId);
  state.hasWriteError &&= state.unwrittenIds.length > 0;
}

export const wallsSlice = createSlice({
  name: 'walls',
  initialState,
  reducers: {
    pageLoaded(state, { payload }: PayloadAction<WallPage & { isFirstPage: boolean }>) {
      // addMany keeps a loaded wall, which may be newer than its stored version.
      adapter.addMany(state, payload.walls);
      state.nextCursor = payload.nextCursor;
      state.unreadableCount = payload.unreadableCount + (payload.isFirstPage ? 0 : state.unreadableCount);
    },
    wallChanged(state, { payload: wall }: PayloadAction<Wall>) {
      adapter.setOne(state, wall);
      if (!state.unwrittenIds.includes(wall.id)) {
        state.unwrittenIds.push(wall.id);
      }
    },
    wallWritten(state, { payload: wallId }: PayloadAction<string>) {
      markWritten(state, wallId);
    },
    writeFailed(state) {
      state.hasWriteError = state.unwrittenIds.length > 0;
    },
    wallDeleted(state, { payload: wallId }: PayloadAction<string>) {
      adapter.removeOne(state, wallId);
      markWritten(state, wallId);
    },
  },
});

const { pageLoaded, wallChanged, wallWritten, writeFailed, wallDeleted } = wallsSlice.actions;

/** The loaded walls, most recently updated first. */
export const {
  selectAll: selectWalls,
  selectById: selectWallById,
  selectTotal: selectLoadedWallCount,
} = adapter.getSelectors((state: RootState) => state.walls);

/** Returns a new array on each call, so compare its result with `shallowEqual`. */
export function selectWallsByIds(state: RootState, wallIds: string[]): Wall[] {
  return wallIds.map(id => selectWallById(state, id));
}

export function selectUnwrittenWalls({ walls }: RootState): Wall[] {
  return walls.unwrittenIds.map(id => walls.entities[id]);
}

export function loadFirstWallPage(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { getRepositories }) => {
    const repositories = await getRepositories();
    const page = await repositories.listWalls({ limit: WALL_PAGE_SIZE, cursor: null });
    dispatch(pageLoaded({ ...page, isFirstPage: true }));
  };
}

export function loadNextWallPage(limit: number = WALL_PAGE_SIZE): AppThunk<Promise<void>> {
  return async (dispatch, getState, { getRepositories }) => {
    const cursor = getState().walls.nextCursor;
    if (cursor === null) {
      return;
    }
    const repositories = await getRepositories();
    const page = await repositories.listWalls({ limit, cursor });
    // A concurrent call may have added this page already.
    if (getState().walls.nextCursor === cursor) {
      dispatch(pageLoaded({ ...page, isFirstPage: false }));
    }
  };
}

/** Resolves to false when a write fails. That wall stays in memory for the next call. */
export function writeUnwrittenWalls(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { getRepositories }) => {
    const repositories = await getRepositories();
    const outcomes = await Promise.allSettled(
      selectUnwrittenWalls(getState()).map(async wall => {
        await repositories.saveWall(wall);
        if (selectWallById(getState(), wall.id) === wall) {
          dispatch(wallWritten(wall.id));
        }
      }),
    );
    const isWritten = outcomes.every(outcome => outcome.status === 'fulfilled');
    if (!isWritten) {
      dispatch(writeFailed());
    }
    return isWritten;
  };
}

/** Lists the wall at once and writes it. Resolves to false when the write fails. */
export function saveWall(wall: Wall): AppThunk<Promise<boolean>> {
  return dispatch => {
    dispatch(wallChanged(wall));
    return dispatch(writeUnwrittenWalls());
  };
}

/** Rejects when the database refuses; the wall then stays listed. */
export function deleteWall(wallId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { getRepositories }) => {
    const repositories = await getRepositories();
    await repositories.deleteWall(wallId);
    dispatch(wallDeleted(wallId));
  };
}
