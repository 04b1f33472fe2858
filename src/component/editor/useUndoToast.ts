import { useStore } from 'react-redux';
import { undoEdit } from '../../api/store/editor';
import type { RootState } from '../../api/store/types';
import { useShowToast } from '../common/Toast';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch } from '../common/useStore';

/** Returns the function that offers to undo the edit that was just made. */
export function useUndoToast(): (message: string) => void {
  const { t } = useLocalizer();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  return message => {
    const editedWall = store.getState().editor.wall;
    const toast = { message, action: { label: t('common.undo'), onPress: () => dispatch(undoEdit()) } };
    showToast(toast);
    // After any further edit the button would undo that edit instead.
    const unsubscribe = store.subscribe(() => {
      if (store.getState().editor.wall !== editedWall) {
        unsubscribe();
        showToast(shownToast => (shownToast === toast ? null : shownToast));
      }
    });
  };
}
