import { loadCustomMaterials } from './materials';
import type { AppThunk } from './types';
import { loadFirstWallPage } from './walls';

/** Loads the custom materials and the first page of walls: at start-up, and again after an import. */
export function loadLibrary(): AppThunk<Promise<void>> {
  return async dispatch => {
    // Materials first, because a listed wall resolves its layers against them.
    await dispatch(loadCustomMaterials());
    await dispatch(loadFirstWallPage());
  };
}
