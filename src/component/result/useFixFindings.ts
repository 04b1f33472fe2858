import { useMemo } from 'react';
import { isPassing } from '../../api/calculation';
import type { Assessment } from '../../api/wall/assessment';
import { type FixFindings, NO_FIX_FINDINGS, searchFixFindings } from '../../api/wall/fixFindings';
import { useLocalizer } from '../common/useLocalizer';
import { useSearch } from '../common/useSearch';

/** Undefined while the search runs. Only a wall at risk needs one. */
export function useFixFindings(assessment: Assessment | null): FixFindings | undefined {
  const { unitSystem } = useLocalizer();
  const createSearch = useMemo(
    () =>
      assessment && !isPassing(assessment.result.verdict)
        ? () => searchFixFindings(assessment, unitSystem)
        : null,
    [assessment, unitSystem],
  );
  const findings = useSearch(createSearch);
  return createSearch ? findings : NO_FIX_FINDINGS;
}
