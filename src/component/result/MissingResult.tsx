import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement, ReactNode } from 'react';
import { getBuildUpProblem, MAX_FRAMED_LAYER_COUNT, MAX_LAYER_COUNT } from '../../api/calculation';
import { selectEditedWall } from '../../api/store/editor';
import { selectCatalog } from '../../api/store/materials';
import { resolveWall } from '../../api/wall/resolveWall';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';

const LAYER_LIMITS = { maxLayerCount: MAX_LAYER_COUNT, maxFramedLayerCount: MAX_FRAMED_LAYER_COUNT };

/** Says why the open wall has no result. `children` is the next step. */
export function MissingResult({ children }: { children?: ReactNode }): ReactElement | null {
  const { t } = useLocalizer();
  const problem = useAppSelector(state =>
    getBuildUpProblem(resolveWall(selectEditedWall(state), selectCatalog(state)).layers),
  );
  return (
    problem && (
      <ScrollContent>
        <EmptyState
          icon={Layers}
          title={t(`editor.problem.${problem}.title`)}
          message={t(`editor.problem.${problem}.message`, LAYER_LIMITS)}
        >
          {children}
        </EmptyState>
      </ScrollContent>
    )
  );
}
