import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import type { WallLayer } from '../../api/calculation';
import { editWall, selectAssessment, selectEditedWall } from '../../api/store/editor';
import { selectCatalog } from '../../api/store/materials';
import type { RootState } from '../../api/store/types';
import type { Assessment } from '../../api/wall/assessment';
import { applyProposedLayers } from '../../api/wall/layerEdits';
import type { Layer } from '../../api/wall/types';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch } from '../common/useStore';
import { useOpenVariant } from '../editor/useOpenVariant';
import { useUndoToast } from '../editor/useUndoToast';

/** The toast's Undo can appear where Apply was, so it waits until a double tap is over. */
const UNDO_TOAST_DELAY_MS = 350;

export type ProposalActions = {
  applyProposal(proposed: WallLayer[]): void;
  applyToVariant(proposed: WallLayer[]): void;
};

/**
 * The two ways to accept layers that were proposed for `assessment`. Both do nothing once the open wall
 * has changed, so a double tap applies once and a proposal never overwrites a later edit.
 */
export function useProposalActions(assessment: Assessment, onApplied: () => void): ProposalActions {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const openVariant = useOpenVariant();
  const showUndoToast = useUndoToast();

  function createLayers(proposed: WallLayer[]): Layer[] | null {
    const state = store.getState();
    return selectAssessment(state) === assessment
      ? applyProposedLayers(selectEditedWall(state).layers, proposed, selectCatalog(state))
      : null;
  }

  function applyProposal(proposed: WallLayer[]): void {
    const layers = createLayers(proposed);
    if (layers) {
      dispatch(editWall({ layers }));
      onApplied();
      const editedWall = selectEditedWall(store.getState());
      setTimeout(() => {
        if (selectEditedWall(store.getState()) === editedWall) {
          showUndoToast(t('result.proposal.applied'));
        }
      }, UNDO_TOAST_DELAY_MS);
    }
  }

  function applyToVariant(proposed: WallLayer[]): void {
    const layers = createLayers(proposed);
    if (layers) {
      const original = selectEditedWall(store.getState());
      openVariant({ layers });
      onApplied();
      navigation.navigate('Compare', { wallIds: [original.id, selectEditedWall(store.getState()).id] });
    }
  }

  return { applyProposal, applyToVariant };
}
