import { useEffect, useState } from 'react';
import { createReport, formatTextReport } from '../../api/report';
import { selectEditedWall } from '../../api/store/editor';
import { selectCatalog } from '../../api/store/materials';
import type { FixFindings } from '../../api/wall/fixFindings';
import { useShowToast } from '../common/Toast';
import { useLocalizer } from '../common/useLocalizer';
import { useServices } from '../common/useServices';
import { useAppSelector } from '../common/useStore';

/** Copies the open wall's report. A request waits for `findings`, so that the report always has its fixes. */
export function useCopyReport(findings: FixFindings | undefined): { isWaiting: boolean; copyReport(): void } {
  const localizer = useLocalizer();
  const services = useServices();
  const showToast = useShowToast();
  const wall = useAppSelector(selectEditedWall);
  const catalog = useAppSelector(selectCatalog);
  const [isRequested, setIsRequested] = useState(false);

  useEffect(() => {
    if (!isRequested || !findings) {
      return;
    }
    setIsRequested(false);
    const report = createReport({ wall, catalog, localizer, now: new Date(), ...findings });
    services.copyText(formatTextReport(report)).then(
      () => showToast({ message: localizer.t('result.copied') }),
      () => showToast({ message: localizer.t('result.copyFailed') }),
    );
  }, [isRequested, findings, wall, catalog, localizer, services, showToast]);

  return { isWaiting: isRequested && !findings, copyReport: () => setIsRequested(true) };
}
