import { useMemo } from 'react';
import type { Assessment } from '../../api/wall/assessment';
import { type FixFindings, searchFixFindings } from '../../api/wall/fixFindings';
import { useSearch } from '../common/useSearch';

/** Undefined while the search runs, and without an assessment. */
export function useFixFindings(assessment: Assessment | null): FixFindings | undefined {
  return useSearch(useMemo(() => assessment && (() => searchFixFindings(assessment)), [assessment]));
}
