import { duplicateWall } from '../wall/createWall';
import type { Wall } from '../wall/types';
import { openWall, saveEditedWall, selectEditedWall } from './editor';
import type { AppThunk } from './types';

/**
 * Saves the open wall as it is, then opens and saves a copy with `name` and `changes`. The copy is open
 * when the call returns. Resolves to false when a write fails; both walls then stay in memory.
 */
export function openVariant(name: string, changes: Partial<Wall> = {}): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const variant = duplicateWall({ ...selectEditedWall(getState()), ...changes }, name);
    const originalWrite = dispatch(saveEditedWall());
    dispatch(openWall(variant));
    const outcomes = await Promise.all([originalWrite, dispatch(saveEditedWall())]);
    return outcomes.every(Boolean);
  };
}
