import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { useBuildUpProblem } from '../editor/useBuildUpProblem';

/** Says why the open wall has no result. `children` is the next step. */
export function MissingResult({ children }: { children?: ReactNode }): ReactElement | null {
  const problem = useBuildUpProblem();
  return (
    problem && (
      <ScrollContent>
        <EmptyState icon={Layers} title={problem.title} message={problem.message}>
          {children}
        </EmptyState>
      </ScrollContent>
    )
  );
}
