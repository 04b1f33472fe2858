import { useCallback, useEffect, useState } from 'react';
import { searchSafetyMargin } from '../../api/calculation';
import { createReport, formatTextReport } from '../../api/report';
import { selectEditedWall } from '../../api/store/editor';
import { selectCatalog } from '../../api/store/materials';
import type { FixFindings } from '../../api/wall/fixFindings';
import { resolveWall } from '../../api/wall/resolveWall';
import { useShowToast } from '../common/Toast';
import { useLocalizer } from '../common/useLocalizer';
import { useSearch } from '../common/useSearch';
import { useServices } from '../common/useServices';
import { useAppSelector } from '../common/useStore';

/** Copies the open wall's report. A request waits for `findings` and for the safety margin. */
export function useCopyReport(findings: FixFindings | undefined): { isWaiting: boolean; copyReport(): void } {
  const localizer = useLocalizer();
  const services = useServices();
  const showToast = useShowToast();
  const wall = useAppSelector(selectEditedWall);
  const catalog = useAppSelector(selectCatalog);
  const [isRequested, setIsRequested] = useState(false);
  const searchMargin = useCallback(() => searchSafetyMargin(resolveWall(wall, catalog)), [wall, catalog]);
  const margin = useSearch(isRequested && findings ? searchMargin : null);

  useEffect(() => {
    if (!isRequested || !findings || !margin) {
      return;
    }
    setIsRequested(false);
    const report = createReport({ wall, catalog, localizer, now: new Date(), margin, ...findings });
    services.copyText(formatTextReport(report)).then(
      () => showToast({ message: localizer.t('result.copied') }),
      () => showToast({ message: localizer.t('result.copyFailed') }),
    );
  }, [isRequested, findings, margin, wall, catalog, localizer, services, showToast]);

  return { isWaiting: isRequested && !margin, copyReport: () => setIsRequested(true) };
}
