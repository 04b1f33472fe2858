import {
  type BuildUpProblem,
  getBuildUpProblem,
  MAX_FRAMED_LAYER_COUNT,
  MAX_LAYER_COUNT,
} from '../../api/calculation';
import { selectAssessment, selectEditedWall } from '../../api/store/editor';
import { selectCatalog } from '../../api/store/materials';
import { resolveWall } from '../../api/wall/resolveWall';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';

const LAYER_LIMITS = { maxLayerCount: MAX_LAYER_COUNT, maxFramedLayerCount: MAX_FRAMED_LAYER_COUNT };

export type ProblemDescription = { problem: BuildUpProblem; title: string; message: string };

/** Why the open wall has no verdict; null when it has one. */
export function useBuildUpProblem(): ProblemDescription | null {
  const { t } = useLocalizer();
  const problem = useAppSelector(state =>
    selectAssessment(state)
      ? null
      : getBuildUpProblem(resolveWall(selectEditedWall(state), selectCatalog(state)).layers),
  );
  return (
    problem && {
      problem,
      title: t(`editor.problem.${problem}.title`),
      message: t(`editor.problem.${problem}.message`, LAYER_LIMITS),
    }
  );
}
