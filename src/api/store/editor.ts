import { createSelector, createSlice, lruMemoize, type PayloadAction } from '@reduxjs/toolkit';
import { getAssessment } from '../wall/assessment';
import { withLayerChanges } from '../wall/layerVariants';
import type { Layer, Wall } from '../wall/types';
import { selectCatalog } from './materials';
import type { AppThunk, RootState } from './types';
import { saveWall, writeUnwrittenWalls } from './walls';

export const MAX_UNDO_STEP_COUNT = 100;

export type EditorState = {
  /** Null until a wall has been opened. It stays set while the editor's screens close. */
  wall: Wall | null;
  openedWall: Wall | null;
  undoStack: Wall[];
  lastUndoKey: string | null;
  /** True from an edit until the wall is handed to `saveWall`. */
  isDirty: boolean;
};

const initialState: EditorState = {
  wall: null,
  openedWall: null,
  undoStack: [],
  lastUndoKey: null,
  isDirty: false,
};

function hasSameContent(first: Wall, second: Wall): boolean {
  return JSON.stringify({ ...first, updatedAt: '' }) === JSON.stringify({ ...second, updatedAt: '' });
}

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    wallOpened(_state, { payload: wall }: PayloadAction<Wall>) {
      return { ...initialState, wall, openedWall: wall };
    },
    wallEdited(state, { payload }: PayloadAction<Pick<EditorState, 'wall' | 'undoStack' | 'lastUndoKey'>>) {
      Object.assign(state, payload, { isDirty: true });
    },
    editsFlushed(state) {
      state.isDirty = false;
    },
  },
});

export const { wallEdited } = editorSlice.actions;
const { wallOpened, editsFlushed } = editorSlice.actions;

export function selectEditedWall({ editor }: RootState): Wall {
  if (editor.wall === null) {
    throw new Error('editor.wall is null: dispatch openWall before navigating to the editor.');
  }
  return editor.wall;
}

/** The one result that the editor, the result screen and the reports read. */
export const selectAssessment = createSelector([selectEditedWall, selectCatalog], getAssessment, {
  // The default cache would keep a result for every wall in the undo history.
  memoize: lruMemoize,
});

export function selectCanUndo(state: RootState): boolean {
  return state.editor.undoStack.length > 0;
}

export const selectCanRevert = createSelector(
  [selectEditedWall, (state: RootState) => state.editor.openedWall],
  (wall, openedWall) => openedWall !== null && !hasSameContent(wall, openedWall),
);

/** A new wall is stored only once it is edited or saved. */
export function openWall(wall: Wall): AppThunk {
  return dispatch => {
    dispatch(flushEdits());
    dispatch(wallOpened(wall));
  };
}

function replaceWall(wall: Wall, undoStack: Wall[], lastUndoKey: string | null): AppThunk {
  return dispatch => {
    dispatch(wallEdited({ wall: { ...wall, updatedAt: new Date().toISOString() }, undoStack, lastUndoKey }));
  };
}

/** Consecutive edits with one `undoKey`, such as those of one drag, form one undo step. */
export function editWall(changes: Partial<Wall>, undoKey?: string): AppThunk {
  return (dispatch, getState) => {
    const { undoStack, lastUndoKey } = getState().editor;
    const wall = selectEditedWall(getState());
    const editedWall = { ...wall, ...changes };
    if (hasSameContent(wall, editedWall)) {
      return;
    }
    const steps = undoKey === lastUndoKey ? undoStack : [...undoStack, wall];
    if (hasSameContent(editedWall, steps[steps.length - 1])) {
      // The step has returned to its start, so there is nothing to undo.
      dispatch(replaceWall(editedWall, steps.slice(0, -1), null));
    } else {
      dispatch(replaceWall(editedWall, steps.slice(-MAX_UNDO_STEP_COUNT), undoKey ?? null));
    }
  };
}

export function editLayer(layerId: string, changes: Partial<Layer>, undoKey?: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(editWall(withLayerChanges(selectEditedWall(getState()), layerId, changes), undoKey));
  };
}

export function undoEdit(): AppThunk {
  return (dispatch, getState) => {
    const { undoStack } = getState().editor;
    const previousWall = undoStack.at(-1);
    if (previousWall) {
      dispatch(replaceWall(previousWall, undoStack.slice(0, -1), null));
    }
  };
}

/** Returns to the wall as it was opened. This is itself an undo step. */
export function revertEdits(): AppThunk {
  return (dispatch, getState) => {
    const { openedWall, undoStack } = getState().editor;
    if (openedWall) {
      const steps = [...undoStack, selectEditedWall(getState())];
      dispatch(replaceWall(openedWall, steps.slice(-MAX_UNDO_STEP_COUNT), null));
    }
  };
}

/** Writes the open wall, edited or not. Resolves to false when the write fails. */
export function saveEditedWall(): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    dispatch(editsFlushed());
    return dispatch(saveWall(selectEditedWall(getState())));
  };
}

/** Writes all that is pending: the open wall's last edits, and earlier writes that failed. */
export function flushEdits(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { editor, walls } = getState();
    if (editor.isDirty) {
      return dispatch(saveEditedWall());
    }
    return walls.unwrittenIds.length === 0 || dispatch(writeUnwrittenWalls());
  };
}
