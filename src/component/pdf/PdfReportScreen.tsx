import { type ReactElement, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { selectAssessment, selectEditedWall } from '../../api/store/editor';
import { selectWallsByIds } from '../../api/store/walls';
import type { ScreenProps } from '../../navigation/routes';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { MissingResult } from '../result/MissingResult';
import type { PdfSubject } from './createPdfFile';
import { PdfForm } from './PdfForm';

export function PdfReportScreen({ route }: ScreenProps<'PdfReport'>): ReactElement {
  const { comparedWallIds } = route.params;
  return comparedWallIds ? <ComparisonReport wallIds={comparedWallIds} /> : <OpenWallReport />;
}

function ComparisonReport({ wallIds }: { wallIds: string[] }): ReactElement {
  const walls = useAppSelector(state => selectWallsByIds(state, wallIds), shallowEqual);
  const subject = useMemo<PdfSubject>(() => ({ kind: 'comparison', walls }), [walls]);
  return <PdfForm subject={subject} />;
}

function OpenWallReport(): ReactElement {
  const { t } = useLocalizer();
  const wall = useAppSelector(selectEditedWall);
  const assessment = useAppSelector(selectAssessment);
  const subject = useMemo<PdfSubject>(() => ({ kind: 'wall', wall }), [wall]);
  return assessment ? (
    <PdfForm subject={subject} />
  ) : (
    <Screen header={<Header title={t('pdf.title')} />}>
      <MissingResult />
    </Screen>
  );
}
