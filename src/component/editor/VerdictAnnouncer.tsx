import { useEffect, useRef } from 'react';
import { selectAssessment } from '../../api/store/editor';
import { queueAnnouncement } from '../common/queueAnnouncement';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';

/**
 * Speaks each change of the open wall's verdict on a phone, where `role="status"` announces nothing.
 * The editor stays mounted below every route that edits the wall, so one instance serves them all.
 */
export function VerdictAnnouncer(): null {
  const { t } = useLocalizer();
  const verdict = useAppSelector(state => selectAssessment(state)?.result.verdict);
  const previousVerdictRef = useRef(verdict);

  useEffect(() => {
    if (verdict && verdict !== previousVerdictRef.current) {
      queueAnnouncement(t('editor.result', { value: t(`verdict.name.${verdict}`) }));
    }
    previousVerdictRef.current = verdict;
  }, [verdict, t]);

  return null;
}
