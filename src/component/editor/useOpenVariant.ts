import { useStore } from 'react-redux';
import { selectEditedWall } from '../../api/store/editor';
import type { RootState } from '../../api/store/types';
import { openVariant } from '../../api/store/variants';
import { createCopyName } from '../../api/wall/createWall';
import type { Wall } from '../../api/wall/types';
import { useShowToast } from '../common/Toast';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch } from '../common/useStore';

/** Returns the function that opens a variant of the open wall at once, and confirms when both are written. */
export function useOpenVariant(): (changes?: Partial<Wall>) => Promise<void> {
  const { t } = useLocalizer();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  return async changes => {
    const { name } = selectEditedWall(store.getState());
    if (await dispatch(openVariant(createCopyName(name, t('editor.variantSuffix')), changes))) {
      showToast({ message: t('editor.variantOpened') });
    }
  };
}
